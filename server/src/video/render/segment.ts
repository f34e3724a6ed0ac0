import { ffmpeg, startFfmpeg } from "../ffmpeg";
import type { PieceCache } from "./cache";
import { clipPicture } from "./clip-picture";
import { blameClip, RenderFault } from "./faults";
import { ENCODER, PLAIN_FRAMES, RAW_FRAMES } from "./format";
import { decodesInTurn } from "./memory";
import type { ClipShot, Segment } from "./plan";
import { ShotPlayer } from "./shots";

/** A run of a clip with nothing drawn on it goes from decoder to encoder in one process. */
async function encodePlainRun(
  { file, clip }: ClipShot,
  { start, frames }: Segment,
  threads: number,
  encoder: string[],
) {
  const args = ["-progress", "pipe:1", ...clipPicture(file, clip, start, frames, threads), ...encoder];
  const { output } = await ffmpeg(args).catch(blameClip(file));
  if (!output.includes(`frame=${frames}\n`)) throw new RenderFault("damaged_item", "Frames are missing", file);
}

/** Encodes segments, one at a time. */
export class SegmentEncoder {
  private readonly outgoing: ShotPlayer;
  private readonly incoming: ShotPlayer;

  constructor(cache: PieceCache) {
    this.outgoing = new ShotPlayer(cache);
    this.incoming = new ShotPlayer(cache);
  }

  async encode(segment: Segment, output: string, threads: number): Promise<void> {
    const { shot, next } = segment;
    const encoding = [...ENCODER, "-threads", `${threads}`, output];
    if (shot.type === "clip" && !shot.caption && !next) return encodePlainRun(shot, segment, threads, encoding);

    const input = [...RAW_FRAMES, "-i", "pipe:0", "-filter_threads", "1", "-vf", PLAIN_FRAMES];
    const { process: encoder, finished } = startFfmpeg([...input, ...encoding]);
    try {
      for await (const frame of this.frames(segment)) {
        // The frame's memory is used again, so each write must have left before the next frame is drawn.
        const failure = await new Promise((resolve) => encoder.stdin.write(frame, resolve));
        if (failure) break;
      }
      encoder.stdin.end();
      await finished;
    } finally {
      encoder.kill("SIGKILL");
    }
  }

  private async *frames(segment: Segment): AsyncGenerator<Uint8Array> {
    const { shot, start, frames, next } = segment;
    const playing = this.outgoing.play(shot, start, frames);
    const outgoing = decodesInTurn(segment) ? await this.outgoing.record(playing) : playing;
    const incoming = next && this.incoming.play(next, 0, frames);
    try {
      for (let count = 0; count < frames; count++) {
        await Promise.all([outgoing.next(), incoming?.next()]);
        if (incoming) this.outgoing.frame.fadeTowards(this.incoming.frame, (count + 1) / frames);
        yield this.outgoing.frame.bytes;
      }
    } finally {
      await Promise.all([outgoing.return(null), incoming?.return(null)]);
    }
  }
}
