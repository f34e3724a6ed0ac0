import { decodingMegabytes } from "./clip-picture";
import { bytesOf, FADE_FRAMES, FRAME } from "./format";
import type { Piece, Segment, Shot } from "./plan";

/** For the ffmpeg processes of all running pieces. With the server, its children and uploads, that stays under 2 GB. */
export const RENDER_MEGABYTES = 1120;
const ENCODER_MEGABYTES = 155;
const HELD_FADE_MEGABYTES = (FADE_FRAMES * bytesOf(FRAME)) / 1e6;

const decoderOf = (shot?: Shot) => (shot?.type === "clip" ? decodingMegabytes(shot.clip) : 0);
const withBothDecoders = ({ shot, next }: Segment) => ENCODER_MEGABYTES + decoderOf(shot) + decoderOf(next);

/** Two 8K decoders don't fit side by side, so their cross-fade holds the first clip's frames before it opens the second. */
export const decodesInTurn = (segment: Segment): boolean =>
  segment.next?.type === "clip" && withBothDecoders(segment) > RENDER_MEGABYTES;

export function megabytesOf(piece: Piece): number {
  if (piece.type !== "segment") return ENCODER_MEGABYTES;
  if (!decodesInTurn(piece)) return withBothDecoders(piece);
  return ENCODER_MEGABYTES + HELD_FADE_MEGABYTES + Math.max(decoderOf(piece.shot), decoderOf(piece.next));
}
