import { constants, copyFile, link, mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type pg from "pg";
import { z } from "zod";
import type { Context } from "../lib/context";
import { flush } from "../lib/durable";
import { SECRETS_FILE } from "../lib/secrets";
import { checksumOf, storedPath } from "../lib/storage";
import type { Damage, FileReport } from "./check";
import { runPostgresTool } from "./postgres-tools";

export const DUMP_FILE = "database.dump";
export const MANIFEST_FILE = "manifest.json";

export const manifestSchema = z.object({
  format: z.literal(1),
  takenAt: z.string(),
  checksums: z.object({ [DUMP_FILE]: z.string(), [SECRETS_FILE]: z.string() }),
});

const UPKEEP_LOCK = 4301;

/** Backups and the sweep take turns, so that no file goes between a backup's listing it and keeping it. */
export async function withUpkeepLock<Result>({ pool }: Context, work: (client: pg.PoolClient) => Promise<Result>) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [UPKEEP_LOCK]);
    return await work(client);
  } finally {
    client.release(true);
  }
}

/** Stored files never change, so a second name for one is a copy that takes no space. */
async function keep(source: string, target: string, earlierCopy?: string) {
  await mkdir(dirname(target), { recursive: true });
  try {
    await link(source, target);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") throw error;
    // The backups are on another disk. Each file is copied there once, and later backups share that copy.
    const copy = () => copyFile(source, target, constants.COPYFILE_FICLONE).then(() => flush(target));
    await (earlierCopy ? link(earlierCopy, target).catch(copy) : copy());
  }
}

interface SnapshotOptions {
  client: pg.PoolClient;
  signal?: AbortSignal;
  /** An earlier backup's folder. */
  previous?: string;
}

/**
 * Makes a backup in a new folder. The dump and the list of files come from one database snapshot, so they agree whatever
 * is written meanwhile. The caller holds the upkeep lock.
 */
export async function takeSnapshot(
  { settings, databaseUrl, clock }: Context,
  folder: string,
  { client, signal, previous }: SnapshotOptions,
): Promise<FileReport> {
  await mkdir(join(folder, "media"), { recursive: true, mode: 0o700 });

  await client.query("begin isolation level repeatable read read only");
  const { rows: exported } = await client.query<{ id: string }>("select pg_export_snapshot() as id");
  const takenAt = clock.now().toISOString();
  const { rows: files } = await client.query<{ key: string }>("select key from files");
  const args = [
    "--format=custom",
    "--compress=1",
    `--snapshot=${exported[0]?.id}`,
    `--file=${join(folder, DUMP_FILE)}`,
  ];
  await runPostgresTool("pg_dump", args, { url: databaseUrl, client, signal });
  await client.query("commit");

  const damage: Damage[] = [];
  for (const { key } of files) {
    signal?.throwIfAborted();
    const path = storedPath(settings, key);
    const earlierCopy = previous && storedPath({ dataDir: previous }, key);
    await keep(path, storedPath({ dataDir: folder }, key), earlierCopy).catch((error: NodeJS.ErrnoException) => {
      // One lost photo is no reason to go without a backup of everything else.
      if (error.code !== "ENOENT") throw error;
      damage.push({ path, problem: "missing" });
    });
  }

  await copyFile(join(settings.dataDir, SECRETS_FILE), join(folder, SECRETS_FILE));
  const checksums = {
    [DUMP_FILE]: await checksumOf(join(folder, DUMP_FILE)),
    [SECRETS_FILE]: await checksumOf(join(folder, SECRETS_FILE)),
  };
  const manifest: z.infer<typeof manifestSchema> = { format: 1, takenAt, checksums };
  await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
  return { files: files.length, damage };
}
