import { ffmpeg, options, uploadedInput } from "../ffmpeg";
import { FADE_FRAMES, FPS, SAMPLE_RATE } from "./format";
import type { Music, Soundtrack } from "./plan";

/** The built-in tracks are mastered to this, and clips are brought near it. */
export const LOUDNESS_LUFS = -20;
// A clip that holds only room noise must not be lifted to the level of speech.
const MOST_LIFT_DB = 10;
const DIPPED_VOLUME = 0.18;
const FADE_OUT_SECONDS = 4;
const CLIP_EDGE_SECONDS = 0.25;
const STEREO = `aformat=sample_fmts=fltp:sample_rates=${SAMPLE_RATE}:channel_layouts=stereo`;

type Voice = Soundtrack["voices"][number];

const samplesOf = (frames: number) => (frames * SAMPLE_RATE) / FPS;
const secondsOf = (frames: number) => (frames / FPS).toFixed(4);

function voiceChain({ stream, lufs, start, frames }: Voice, input: number): string {
  return [
    // Fills gaps and a late start with silence, which keeps the sound with its picture.
    `[${input}:${stream}]aresample=${SAMPLE_RATE}:async=1:first_pts=0:min_hard_comp=0.02,${STEREO}`,
    `atrim=end_sample=${samplesOf(frames)},volume=${Math.min(LOUDNESS_LUFS - lufs, MOST_LIFT_DB).toFixed(1)}dB`,
    `afade=in:d=${CLIP_EDGE_SECONDS},afade=out:d=${CLIP_EDGE_SECONDS}:st=${(frames / FPS - CLIP_EDGE_SECONDS).toFixed(4)}`,
    `adelay=${samplesOf(start)}S:all=1[voice${input}]`,
  ].join(",");
}

/** The music goes down as a clip fades in and comes back as it fades out. It stays down between two clips. */
function dip(voices: Voice[]): string {
  const fade = secondsOf(FADE_FRAMES);
  const presence = voices.map(
    ({ start, frames }) => `clip(min(t-${secondsOf(start)},${secondsOf(start + frames)}-t)/${fade},0,1)`,
  );
  return `asetnsamples=480,volume='1-${1 - DIPPED_VOLUME}*min(1,${["0", ...presence].join("+")})':eval=frame`;
}

function musicChain({ loop }: Music, { frames, voices }: Soundtrack): string {
  return [
    `[0:a]${STEREO},asplit[first][again];[first]atrim=end_sample=${loop.start}[lead];` +
      `[again]atrim=start_sample=${loop.start}:end_sample=${loop.start + loop.length},asetpts=N/SR/TB`,
    `aloop=-1:${loop.length}[loop];[lead][loop]concat=v=0:a=1,asetpts=N/SR/TB,${dip(voices)}`,
    `afade=out:d=${FADE_OUT_SECONDS}:st=${secondsOf(frames - FADE_OUT_SECONDS * FPS)}:curve=hsin`,
  ].join(",");
}

export async function encodeSound(soundtrack: Soundtrack, output: string): Promise<void> {
  const { music, voices, frames } = soundtrack;
  const bed = music ? musicChain(music, soundtrack) : `[0:a]${STEREO}`;
  const graph = [
    `${bed},atrim=end_sample=${samplesOf(frames)}[bed]`,
    ...voices.map((voice, index) => voiceChain(voice, index + 1)),
    `[bed]${voices.map((_, index) => `[voice${index + 1}]`).join("")}` +
      `amix=inputs=${voices.length + 1}:duration=first:normalize=0,alimiter=limit=0.85:attack=1:level=0`,
  ];
  await ffmpeg([
    ...(music ? ["-i", music.file] : options(`-f lavfi -i anullsrc=r=${SAMPLE_RATE}`)),
    ...voices.flatMap((voice) => ["-vn", ...uploadedInput(voice.file)]),
    ...["-filter_complex_threads", "1", "-filter_complex", graph.join(";")],
    ...options("-c:a aac -aac_coder fast -b:a 128k -map_metadata -1 -map_chapters -1 -f mp4"),
    output,
  ]);
}
