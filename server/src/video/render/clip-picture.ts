import { uploadedInput } from "../ffmpeg";
import type { ClipFacts } from "../../lib/database/tables/video";
import { FPS, FRAME, PLAIN_FRAMES, type Size } from "./format";

const HDR_TRANSFERS = ["arib-std-b67", "smpte2084"];
const WIDE_PRIMARIES = ["bt2020", "smpte432"];
// A clip this close to 16:9 is stretched to it rather than framed by slivers.
const ASPECT_TOLERANCE = 0.02;
// A file without an index is entered this much earlier, to meet a key frame in time.
const RUN_UP_SECONDS = 5;
const STILL_SECONDS = 0.4;

const TONE_MAP = "tonemap=mobius:param=0.7:peak=4.93:desat=0";
const BLURRED_FILL =
  "scale=160:90:force_original_aspect_ratio=increase:force_divisible_by=2:flags=area,crop=160:90,gblur=sigma=4:steps=2," +
  `lutyuv=y=16+(val-16)*0.6:u=128+(val-128)*0.6:v=128+(val-128)*0.6,scale=${FRAME.width}:${FRAME.height}:flags=bilinear`;

/** The clip's size inside the frame: whole, and as large as fits. */
function fittedSize({ width, height }: Size): Size {
  if (Math.abs(width / height / (FRAME.width / FRAME.height) - 1) < ASPECT_TOLERANCE) return FRAME;
  const scale = Math.min(FRAME.width / width, FRAME.height / height);
  const even = (length: number) => Math.max(2, Math.round((length * scale) / 2) * 2);
  return { width: even(width), height: even(height) };
}

const isHdr = ({ transfer }: ClipFacts) => HDR_TRANSFERS.includes(transfer);
const needsConversion = (clip: ClipFacts) => isHdr(clip) || WIDE_PRIMARIES.includes(clip.primaries);

/** About what a clip's decoder and filters hold: some ten frames, of 10 bits in HDR, and three more as floats. */
export const decodingMegabytes = (clip: ClipFacts): number =>
  ((clip.width * clip.height) / 1e6) * (isHdr(clip) ? 27 : 16) + (needsConversion(clip) ? 65 : 0);

/** Scales to `size` and converts to 8-bit BT.709. Scaling comes first, since tone-mapping is dear. */
function toStandardColours(clip: ClipFacts, { width, height }: Size): string {
  const { matrix, primaries, transfer } = clip;
  const scale = `scale=${width}:${height}:in_color_matrix=${matrix}:out_range=tv`;
  if (!needsConversion(clip)) return `${scale}:out_color_matrix=bt709`;
  const tags = [
    `colorspace=${{ bt2020: "bt2020nc", bt601: "smpte170m" }[matrix] ?? "bt709"}`,
    `color_primaries=${WIDE_PRIMARIES.includes(primaries) ? primaries : "bt2020"}`,
    `color_trc=${isHdr(clip) ? transfer : "bt709"}`,
  ];
  return [
    `${scale}:out_color_matrix=${matrix},setparams=${tags.join(":")}`,
    "zscale=t=linear:npl=203:p=bt709,format=gbrpf32le",
    ...(isHdr(clip) ? [TONE_MAP] : []),
    "zscale=t=bt709:m=bt709:r=tv",
  ].join(",");
}

/** The ffmpeg input and filters that give exactly `frames` frames of a clip, from frame `start`, as the film shows it. */
export function clipPicture(file: string, clip: ClipFacts, start: number, frames: number, threads = 1): string[] {
  // Past the clip's end there is nothing to seek to: enter before it, and hold its last frame.
  const entry = Math.max(
    0,
    Math.min(start, Math.floor(clip.seconds * FPS) - 1) - (clip.indexed ? 0 : RUN_UP_SECONDS * FPS),
  );
  // Frames before the entry are kept, with negative times, so that `fps` knows which one shows at that moment.
  const seek = entry > 0 ? ["-noaccurate_seek", "-ss", (entry / FPS).toFixed(6)] : [];
  const size = fittedSize(clip);
  const steps = [
    ...(clip.interlaced ? ["yadif"] : []),
    `fps=${FPS}:start_time=0:eof_action=pass,tpad=stop=-1:stop_mode=clone`,
    `trim=start_frame=${start - entry}:end_frame=${start - entry + frames},setpts=PTS-STARTPTS`,
    `${toStandardColours(clip, size)},format=yuv420p,sidedata=delete`,
    ...(size === FRAME
      ? []
      : [`split[whole][behind];[behind]${BLURRED_FILL}[fill];[fill][whole]overlay=(W-w)/2:(H-h)/2`]),
    PLAIN_FRAMES,
  ];
  const graph = `[0:${clip.stream}]${steps.join(",")}[picture]`;
  return [
    // Each further thread of the decoder would hold more frames.
    ...["-threads", "1", "-filter_complex_threads", `${threads}`, ...seek, ...uploadedInput(file)],
    ...["-filter_complex", graph, "-map", "[picture]", "-frames:v", `${frames}`],
  ];
}

/** The ffmpeg input and filters that give one RGB picture from near a clip's start, in the clip's own shape. */
export function clipStill(file: string, clip: ClipFacts, size: Size): string[] {
  // The very first frame is often dark or still out of focus.
  const later = `select='gte(t,${Math.min(STILL_SECONDS, clip.seconds / 4)})+eq(n,0)',trim=end_frame=2,reverse`;
  const steps = `${later},${toStandardColours(clip, size)},${PLAIN_FRAMES},scale,format=rgb24,sidedata=delete`;
  return ["-threads", "1", ...uploadedInput(file), "-map", `0:${clip.stream}`, "-vf", steps, "-frames:v", "1"];
}
