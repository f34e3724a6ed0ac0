import { startFfmpeg } from "../ffmpeg";
import { CAPTION_BAND, drawCaption, drawCard, pixelsOf } from "./artwork";
import type { PieceCache } from "./cache";
import { clipPicture } from "./clip-picture";
import { blameClip, RenderFault } from "./faults";
import { FADE_FRAMES, FRAME, RAW_FRAMES } from "./format";
import { Picture } from "./kernel";
import { PhotoPainter } from "./photo";
import { captionSpanOf, type ClipShot, type Shot } from "./plan";

const CAPTION_FADE_FRAMES = FADE_FRAMES / 2;

function captionOpacity(shot: Shot, frame: number): number {
  const { from, to } = captionSpanOf(shot);
  return Math.max(0, Math.min(1, Math.min(frame - from, to - frame) / CAPTION_FADE_FRAMES));
}

/** Plays one shot at a time into its `frame`. A cross-fade takes two. */
export class ShotPlayer {
  readonly frame = new Picture(FRAME);
  private readonly photos: PhotoPainter;
  private readonly caption = new Picture(CAPTION_BAND);
  private readonly captionAlpha = new Picture(CAPTION_BAND);

  constructor(cache: PieceCache) {
    this.photos = new PhotoPainter(cache);
  }

  /** Yields each time that `frame` holds the next frame. The caller may draw over it. */
  async *play(shot: Shot, start: number, frames: number): AsyncGenerator<void> {
    const caption = "caption" in shot ? shot.caption : null;
    if (caption) this.caption.paint(pixelsOf(drawCaption(caption)), this.captionAlpha);
    let position = start;
    for await (const frame of this.bareFrames(shot, start, frames)) {
      // After the motion, so that the words stand still.
      if (caption) frame.overlayBottom(this.caption, this.captionAlpha, captionOpacity(shot, position++));
      yield;
    }
  }

  /** Runs one of its own plays to the end, which frees the decoder, and returns a replay from memory. */
  async record(playing: AsyncGenerator<void>): Promise<Generator<void>> {
    const recorded: Uint8Array[] = [];
    while (!(await playing.next()).done) recorded.push(this.frame.bytes.slice());
    return this.replay(recorded);
  }

  private *replay(recorded: Uint8Array[]): Generator<void> {
    for (const bytes of recorded) yield this.frame.bytes.set(bytes);
  }

  private async *bareFrames(shot: Shot, start: number, frames: number): AsyncGenerator<Picture> {
    if (shot.type === "clip") return yield* this.clipFrames(shot, start, frames);
    if (shot.type === "photo") {
      const draw = await this.photos.open(shot.file);
      for (let position = start; position < start + frames; position++) {
        draw(this.frame, position / shot.frames);
        yield this.frame;
      }
      return;
    }
    this.frame.paint(pixelsOf(await drawCard(shot)));
    const card = this.frame.bytes.slice();
    for (let count = 0; count < frames; count++) {
      this.frame.bytes.set(card);
      yield this.frame;
    }
  }

  private async *clipFrames({ file, clip }: ClipShot, start: number, frames: number): AsyncGenerator<Picture> {
    // From version 7 the filters forget the rate, and ffmpeg would drop frames to reach its default.
    const decoder = startFfmpeg([...clipPicture(file, clip, start, frames), ...RAW_FRAMES, "pipe:1"]);
    const { bytes } = this.frame;
    let [filled, missing] = [0, frames];
    try {
      for await (let chunk of decoder.process.stdout as AsyncIterable<Buffer>) {
        while (chunk.length > 0) {
          const copied = chunk.copy(bytes, filled);
          chunk = chunk.subarray(copied);
          filled = (filled + copied) % bytes.length;
          if (filled > 0) continue;
          missing--;
          yield this.frame;
        }
      }
      await decoder.finished.catch(blameClip(file));
      if (missing > 0) throw new RenderFault("damaged_item", `${missing} frames could not be decoded`, file);
    } finally {
      decoder.process.kill("SIGKILL");
    }
  }
}
