// Makes pieces for the scheduler, one at a time, away from the process that answers requests.
import { access, writeFile } from "node:fs/promises";
import { getPriority, setPriority } from "node:os";
import sharp from "sharp";
import { drawCard } from "./artwork";
import { PieceCache } from "./cache";
import { faultOf, RenderFault } from "./faults";
import { cacheNameOf, type Piece } from "./plan";
import { SegmentEncoder } from "./segment";
import { encodeSound } from "./sound";
import type { PieceReply, PieceRequest } from "./workers";

const POSTER_QUALITY = 88;
// Requests get the processor first. ffmpeg inherits this.
const COURTESY = 3;
const LOWEST_PRIORITY = 19;

setPriority(Math.min(LOWEST_PRIORITY, getPriority() + COURTESY));
sharp.cache(false);
sharp.concurrency(1);

const cache = new PieceCache(process.argv[2] ?? "");
const segments = new SegmentEncoder(cache);

function uploadsIn(piece: Piece): string[] {
  const parts = piece.type === "segment" ? [piece.shot, piece.next] : piece.type === "sound" ? piece.voices : [];
  return parts.flatMap((part) => (part && "file" in part ? [part.file] : []));
}

async function produce({ piece, threads }: PieceRequest, path: string): Promise<void> {
  for (const file of uploadsIn(piece)) {
    await access(file).catch((error: unknown) => Promise.reject(new RenderFault("missing_item", String(error), file)));
  }
  if (piece.type === "segment") return segments.encode(piece, path, threads);
  if (piece.type === "sound") return encodeSound(piece, path);
  const poster = await drawCard({ type: "opening", card: piece.card });
  return writeFile(path, await poster.encode("jpeg", POSTER_QUALITY));
}

async function answer(request: PieceRequest): Promise<PieceReply> {
  try {
    await cache.write(cacheNameOf(request.piece), (path) => produce(request, path));
    return {};
  } catch (error) {
    const { reason, message, file } = faultOf(error);
    return { fault: { reason, message, file } };
  }
}

process.on("message", (request: PieceRequest) => void answer(request).then((reply) => process.send?.(reply)));
// The server ended, perhaps by kill -9. Exiting also ends this process's ffmpeg.
process.on("disconnect", () => process.exit());
// A signal to the whole group is the server's to act on.
process.on("SIGINT", () => {}).on("SIGTERM", () => {});
