import { createHash, randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { mkdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { Context } from "./context";
import { flush } from "./durable";

type Folder = Pick<Context["settings"], "dataDir">;

export const FILE_KEY = /^[0-9a-f]{64}\.[a-z0-9]{2,5}$/;

export const mediaFolder = ({ dataDir }: Folder): string => join(dataDir, "media");

/** For files under way. It is inside the media folder, so that a rename is enough to keep one. */
export const scratchFolder = (settings: Folder): string => join(mediaFolder(settings), "incoming");

export const scratchPath = (settings: Folder, extension = "tmp"): string =>
  join(scratchFolder(settings), `${randomUUID()}.${extension}`);

export const storedPath = (settings: Folder, key: string): string => join(mediaFolder(settings), key.slice(0, 2), key);

export async function prepareStorage(settings: Folder): Promise<void> {
  await mkdir(scratchFolder(settings), { recursive: true, mode: 0o700 });
}

export async function checksumOf(path: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash);
  return hash.digest("hex");
}

/**
 * Moves a scratch file into the store, durably, and returns its key. Equal content is stored once. The extension decides
 * the type that it is served as. Pass the checksum if it was taken while the file was written.
 */
export async function storeFile(ctx: Context, scratch: string, extension: string, checksum?: string): Promise<string> {
  const [sha256, { size: bytes }] = await Promise.all([checksum ?? checksumOf(scratch), stat(scratch), flush(scratch)]);
  const key = `${sha256}.${extension}`;
  const path = storedPath(ctx.settings, key);
  if (await mkdir(dirname(path), { recursive: true })) await flush(mediaFolder(ctx.settings));
  await rename(scratch, path);
  await flush(dirname(path));
  const storedAt = ctx.clock.now();
  await ctx.db
    .insertInto("files")
    .values({ key, sha256, bytes, storedAt })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ storedAt }))
    .execute();
  return key;
}

export async function storeBytes(ctx: Context, bytes: Uint8Array, extension: string): Promise<string> {
  const scratch = scratchPath(ctx.settings);
  try {
    await writeFile(scratch, bytes);
    return await storeFile(ctx, scratch, extension);
  } finally {
    await rm(scratch, { force: true });
  }
}
