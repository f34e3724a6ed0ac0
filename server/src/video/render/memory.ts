import { decodingMegabytes } from "./clip-picture";
import type { Piece } from "./plan";

/** For the ffmpeg processes of all running pieces. With the server, its children and uploads, that stays under 2 GB. */
export const RENDER_MEGABYTES = 1120;
const ENCODER_MEGABYTES = 155;

export function megabytesOf(piece: Piece): number {
  const shots = piece.type === "segment" ? [piece.shot, piece.next] : [];
  return shots.reduce(
    (sum, shot) => sum + (shot?.type === "clip" ? decodingMegabytes(shot.clip) : 0),
    ENCODER_MEGABYTES,
  );
}
