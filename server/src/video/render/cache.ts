import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat, utimes } from "node:fs/promises";
import { join } from "node:path";
import { HOUR_MS } from "@memorial/domain";

const UNFINISHED = ".part";

/** A folder of rendered pieces, shared by all processes. Anything in it can be made again. */
export class PieceCache {
  constructor(readonly folder: string) {}

  pathOf(name: string): string {
    return join(this.folder, name);
  }

  /** Also marks the piece as just used. */
  has(name: string): Promise<boolean> {
    const now = new Date();
    return utimes(this.pathOf(name), now, now).then(
      () => true,
      () => false,
    );
  }

  /** A piece appears under its name only when it is whole, whatever stops the writer. */
  async write(name: string, produce: (path: string) => Promise<unknown>): Promise<void> {
    await mkdir(this.folder, { recursive: true });
    const unfinished = this.pathOf(randomUUID() + UNFINISHED);
    try {
      await produce(unfinished);
      const file = await open(unfinished, "r+");
      await file.datasync().finally(() => file.close());
      await rename(unfinished, this.pathOf(name));
    } finally {
      await rm(unfinished, { force: true });
    }
  }

  /** Removes the pieces that were used longest ago, but none that is needed, until the rest fit in `mostBytes`. */
  async trim(mostBytes: number, neededNow: () => ReadonlySet<string>): Promise<void> {
    const files = [];
    for (const name of await readdir(this.folder).catch(() => [])) {
      const facts = await stat(this.pathOf(name)).catch(() => null);
      if (facts) files.push({ name, bytes: facts.size, usedAt: facts.mtimeMs });
    }
    const needed = neededNow();
    let total = files.reduce((sum, file) => sum + file.bytes, 0);
    for (const { name, bytes, usedAt } of files.sort((a, b) => a.usedAt - b.usedAt)) {
      const isSpare = name.endsWith(UNFINISHED)
        ? usedAt < Date.now() - HOUR_MS
        : total > mostBytes && !needed.has(name);
      if (!isSpare) continue;
      await rm(this.pathOf(name), { force: true });
      total -= bytes;
    }
  }
}
