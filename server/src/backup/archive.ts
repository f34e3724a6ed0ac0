import { createReadStream } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import { basename, dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import type { Context } from "../lib/context";
import { flush } from "../lib/durable";
import { SECRETS_FILE } from "../lib/secrets";
import { StartupError } from "../lib/startup-error";
import { FILE_KEY, scratchPath } from "../lib/storage";
import type { FileReport } from "./check";
import { DUMP_FILE, MANIFEST_FILE, takeSnapshot, withUpkeepLock } from "./snapshot";

const CHUNK_BYTES = 1 << 20;

/** The manifest is last, so that an archive which was cut short has none. */
export const BACKUP_CONTENTS = [DUMP_FILE, SECRETS_FILE, "media", MANIFEST_FILE];

/** Writes a backup as one plain tar file, which appears under its name only when it is whole. */
export async function writeBackup(ctx: Context, file: string, signal?: AbortSignal): Promise<FileReport> {
  const tar = await import("tar");
  const partial = `${file}.partial`;
  const folder = scratchPath(ctx.settings, "backup");
  return withUpkeepLock(ctx, async (client) => {
    await rm(partial, { force: true });
    const output = await open(partial, "wx", 0o600);
    try {
      const report = await takeSnapshot(ctx, folder, { client, signal });
      const archive = tar.create(
        { cwd: folder, portable: true, strict: true, maxReadSize: CHUNK_BYTES },
        BACKUP_CONTENTS,
      );
      await pipeline(archive, output.createWriteStream(), { signal });
      await flush(partial);
      await rename(partial, file);
      await flush(dirname(file));
      return report;
    } finally {
      await output.close();
      await rm(folder, { recursive: true, force: true });
      await rm(partial, { force: true });
    }
  });
}

const belongsInBackup = (path: string) =>
  BACKUP_CONTENTS.includes(path) || (/^media\/\w\w\/[^/]+$/.test(path) && FILE_KEY.test(basename(path)));

/** Unpacks only the plain files that a backup is made of. */
export async function unpackBackup(file: string, folder: string, signal?: AbortSignal): Promise<void> {
  const tar = await import("tar");
  const unpack = tar.extract({
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (path, entry) => "type" in entry && entry.type === "File" && belongsInBackup(path),
  });
  try {
    await pipeline(createReadStream(file, { highWaterMark: CHUNK_BYTES }), unpack, { signal });
  } catch (error) {
    const unreadable = /^(TAR|Z)_/.test((error as NodeJS.ErrnoException).code ?? "");
    throw unreadable ? new StartupError(`${file} is not a backup, or it is damaged or cut short.`) : error;
  }
}
