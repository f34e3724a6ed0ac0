import { damagedFile, frameTooLarge, isClipTooLong, notMedia, tooLong } from "@memorial/domain";
import type { ClipFacts } from "../../lib/database/tables/video";
import { ffmpeg, ffprobe, options, ToolError, uploadedInput } from "../ffmpeg";

const MOST_FRAME_PIXELS = 8192 * 4352;
const SILENCE_LUFS = -60;
// How far a clip's picture may end before its header says, without counting as cut short.
const END_TOLERANCE_SECONDS = 1;

interface ProbedStream {
  index: number;
  codec_type?: string;
  codec_name?: string;
  width?: number;
  height?: number;
  duration?: string;
  sample_aspect_ratio?: string;
  field_order?: string;
  color_space?: string;
  color_primaries?: string;
  color_transfer?: string;
  disposition?: { attached_pic?: number };
  side_data_list?: { rotation?: number }[];
}

interface Probed {
  streams: ProbedStream[];
  format: { format_name: string; start_time?: string; duration?: string; tags?: Record<string, string> };
}

function shownSize({ width = 0, height = 0, sample_aspect_ratio, side_data_list }: ProbedStream) {
  const [across, down] = (sample_aspect_ratio ?? "").split(":").map(Number);
  const wide = across && down ? Math.round((width * across) / down) : width;
  const isTurned = side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isTurned ? { width: height, height: wide } : { width: wide, height };
}

/** An untagged clip is BT.709, unless it has the size of an old camcorder's or feature phone's. */
function matrixOf({ color_space, height = 0 }: ProbedStream): string {
  if (color_space?.startsWith("bt2020")) return "bt2020";
  if (color_space === "bt470bg" || color_space === "smpte170m") return "bt601";
  return color_space !== "bt709" && [144, 240, 288, 480, 576].includes(height) ? "bt601" : "bt709";
}

/** Where the picture really ends. A header may lack the length, or promise more than a cut-off file holds. */
async function lastPictureSecond(path: string, stream: number): Promise<number> {
  const entries = options("-show_entries packet=pts_time,dts_time,duration_time,flags -of csv=p=0");
  const packets = await ffprobe([...entries, "-select_streams", `${stream}`, ...uploadedInput(path)]);
  return packets.split("\n").reduce((last, packet) => {
    const [shownAt, decodedAt, length, flags] = packet.split(",");
    // A trim on the phone may leave packets in the file, marked to be discarded.
    if (flags?.includes("D")) return last;
    return Math.max(last, (Number(shownAt) || Number(decodedAt) || 0) + (Number(length) || 0));
  }, 0);
}

/** The first sound track that can be decoded, with its loudness. New iPhones add one that can't. */
async function findSound(path: string, streams: ProbedStream[]): Promise<ClipFacts["sound"]> {
  for (const { index } of streams.filter((stream) => stream.codec_type === "audio" && stream.codec_name)) {
    const meter = options(
      `-map 0:${index} -t 61 -af aformat=channel_layouts=stereo,ebur128=framelog=verbose -f null -`,
    );
    try {
      const { log } = await ffmpeg(["-v", "info", ...uploadedInput(path), ...meter]);
      const lufs = Number([...log.matchAll(/\bI:\s+(-?[\d.]+) LUFS/g)].at(-1)?.[1]);
      return lufs > SILENCE_LUFS ? { stream: index, lufs } : null;
    } catch (error) {
      if (!(error instanceof ToolError)) throw error;
    }
  }
  return null;
}

function takenAtOf({ tags = {} }: Probed["format"]): Date | null {
  const time = Date.parse(tags["com.apple.quicktime.creationdate"] ?? tags.creation_time ?? "");
  return time > 0 ? new Date(time) : null;
}

/** Reads a clip's facts, or refuses it by name. */
export async function inspectClip(path: string, name: string): Promise<{ facts: ClipFacts; takenAt: Date | null }> {
  const probed = await ffprobe([...options("-show_streams -show_format -of json"), ...uploadedInput(path)]);
  const { streams, format } = JSON.parse(probed) as Probed;
  const picture = streams.find((stream) => stream.codec_type === "video" && !stream.disposition?.attached_pic);
  if (!picture) throw notMedia(name);
  const { width, height } = shownSize(picture);
  if (!width || !height) throw damagedFile(name);
  if (width * height > MOST_FRAME_PIXELS) throw frameTooLarge(name);
  const promised = Number(picture.duration) || 0;
  if (isClipTooLong(promised || Number(format.duration) || 0)) throw tooLong(name);

  const [end, sound] = await Promise.all([lastPictureSecond(path, picture.index), findSound(path, streams)]);
  const found = end - (Number(format.start_time) || 0);
  const isMp4 = format.format_name.startsWith("mov");
  if (found <= 0 || (isMp4 && found < promised - END_TOLERANCE_SECONDS)) throw damagedFile(name);
  if (isClipTooLong(found)) throw tooLong(name);

  const facts: ClipFacts = {
    stream: picture.index,
    seconds: found,
    width,
    height,
    matrix: matrixOf(picture),
    primaries: picture.color_primaries ?? "unknown",
    transfer: picture.color_transfer ?? "unknown",
    interlaced: /^[tb]{2}$/.test(picture.field_order ?? ""),
    indexed: !format.format_name.startsWith("mpeg"),
    sound,
  };
  return { facts, takenAt: takenAtOf(format) };
}
