import { rm } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import type { Context } from "../../lib/context";
import { scratchPath, storeFile } from "../../lib/storage";
import { PieceCache } from "./cache";
import { joinPieces } from "./join";
import { megabytesOf, RENDER_MEGABYTES } from "./memory";
import { cacheNameOf, costOf, type Cut, type Piece } from "./plan";
import { Scheduler, type Wish } from "./scheduler";
import { Workers } from "./workers";

// Memory sets this limit. Cores beyond it go to each encoder's threads.
const MOST_SLOTS = 4;
const MOST_THREADS = 4;
export const CACHE_BYTES = 4 * 1024 ** 3;

export const cacheFolder = ({ dataDir }: { dataDir: string }): string => join(dataDir, "video-cache");

/** One process's means of rendering: the cache, the child processes, and whose turn it is. */
export class Studio {
  readonly cache: PieceCache;
  private readonly scheduler: Scheduler;
  private readonly inUse = new Set<Piece[]>();

  constructor(folder: string, closing: AbortSignal) {
    const cores = availableParallelism();
    const slots = Math.min(cores, MOST_SLOTS);
    function threadsFor(piece: Piece, idleSlots: number) {
      const sideBySide = Math.min(slots, Math.floor(RENDER_MEGABYTES / megabytesOf(piece)) || 1);
      // A cross-fade is too short to gain from idle slots, and each thread costs memory.
      const borrowed = piece.type === "segment" && !piece.next ? idleSlots : 0;
      return Math.min(MOST_THREADS, Math.ceil(cores / sideBySide) + borrowed);
    }
    const workers = new Workers(folder, closing);
    this.cache = new PieceCache(folder);
    this.scheduler = new Scheduler({
      slots,
      has: (name) => this.cache.has(name),
      make: (piece, idleSlots) => workers.make({ piece, threads: threadsFor(piece, idleSlots) }),
    });
  }

  pathOf(piece: Piece): string {
    return this.cache.pathOf(cacheNameOf(piece));
  }

  /** Makes the pieces that are missing, in this order, and keeps them all in the cache until `use` is done. */
  async withPieces<Result>(pieces: Piece[], wish: Wish, use: () => Promise<Result>): Promise<Result> {
    this.inUse.add(pieces);
    try {
      await this.scheduler.provide(pieces, wish);
      return await use();
    } finally {
      this.inUse.delete(pieces);
      await this.trim(CACHE_BYTES);
    }
  }

  /** Renders a cut into the file store, and returns its key. */
  render(ctx: Context, { segments, sound }: Cut, wish: Wish): Promise<string> {
    // Long pieces first, so that the cores finish together.
    const pieces = [sound, ...segments.toSorted((a, b) => costOf(b) - costOf(a))];
    return this.withPieces(pieces, wish, async () => {
      const output = scratchPath(ctx.settings);
      try {
        const parts = segments.map((segment) => ({ path: this.pathOf(segment), frames: segment.frames }));
        await joinPieces(parts, this.pathOf(sound), output);
        return await storeFile(ctx, output, "mp4");
      } finally {
        await rm(output, { force: true });
      }
    });
  }

  trim(mostBytes: number): Promise<void> {
    return this.cache.trim(mostBytes, () => new Set([...this.inUse].flat().map(cacheNameOf)));
  }
}

const studios = new WeakMap<Context["settings"], Studio>();

/** The running server's studio. Its processes end when `closing` is aborted. */
export function studioOf({ settings }: Context, closing: AbortSignal): Studio {
  const studio = studios.get(settings) ?? new Studio(cacheFolder(settings), closing);
  studios.set(settings, studio);
  return studio;
}
