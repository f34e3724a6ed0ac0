import { existsSync } from "node:fs";
import { chmod, constants, cp, mkdir, readdir, readFile, rename, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";
import { openPrivateCluster } from "../lib/cluster";
import { flush } from "../lib/durable";
import { SECRETS_FILE } from "../lib/secrets";
import { openServices } from "../lib/services";
import type { Settings } from "../lib/settings";
import { StartupError } from "../lib/startup-error";
import { checksumOf, mediaFolder } from "../lib/storage";
import { BACKUP_CONTENTS, unpackBackup } from "./archive";
import { checkFiles, type FileReport } from "./check";
import { flushTree } from "./flush-tree";
import { runPostgresTool } from "./postgres-tools";
import { DUMP_FILE, MANIFEST_FILE, manifestSchema } from "./snapshot";

// A freshly made file system is empty but for lost+found.
const contentsOf = async (folder: string) => (await readdir(folder)).filter((name) => name !== "lost+found");

async function copyDailyBackup(source: string, folder: string) {
  for (const name of BACKUP_CONTENTS.filter((part) => existsSync(join(source, part))))
    await cp(join(source, name), join(folder, name), { recursive: true, mode: constants.COPYFILE_FICLONE });
}

async function verifiedManifest(folder: string, source: string) {
  const manifest = await readFile(join(folder, MANIFEST_FILE), "utf8")
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => undefined);
  if (!manifest) throw new StartupError(`${source} is not a backup, or it is damaged or cut short.`);
  for (const [name, checksum] of Object.entries(manifest.checksums)) {
    if (checksum !== (await checksumOf(join(folder, name)).catch(() => undefined)))
      throw new StartupError(`${source} is damaged: its ${name} does not match its checksum.`);
  }
  return manifest;
}

async function loadDatabase(url: string, dump: string, signal?: AbortSignal) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    const { rowCount } = await client.query("select from pg_tables where schemaname in ('public', 'pgboss')");
    if (rowCount) throw new StartupError("The database at DATABASE_URL is not empty. Restore takes only an empty one.");
    await runPostgresTool("pg_restore", ["--single-transaction", "--no-comments", dump], { url, client, signal });
    // Texts that were waiting have probably gone out since. They end as unconfirmed, for a person to retry.
    await client.query("update outgoing_messages set handed_over_at = now() where status = 'queued'; analyze");
  } finally {
    await client.end();
  }
}

async function fill(settings: Settings, source: string, signal?: AbortSignal) {
  const folder = join(settings.dataDir, "restoring");
  await mkdir(mediaFolder({ dataDir: folder }), { recursive: true, mode: 0o700 });
  await ((await stat(source)).isDirectory() ? copyDailyBackup(source, folder) : unpackBackup(source, folder, signal));
  const { takenAt } = await verifiedManifest(folder, source);
  await flushTree(folder);

  const database = settings.databaseUrl ? { url: settings.databaseUrl } : await openPrivateCluster(settings.dataDir);
  try {
    await loadDatabase(database.url, join(folder, DUMP_FILE), signal);
    await rename(mediaFolder({ dataDir: folder }), mediaFolder(settings));
    await chmod(join(folder, SECRETS_FILE), 0o600);
    await rename(join(folder, SECRETS_FILE), join(settings.dataDir, SECRETS_FILE));
    await rm(folder, { recursive: true });
    await flush(settings.dataDir);
    const services = await openServices(settings);
    return { takenAt, ...(await checkFiles(services, signal).finally(() => services.close())) };
  } finally {
    if ("close" in database) await database.close();
  }
}

/** Fills an empty data folder from a backup file or a daily backup's folder. A failure leaves it empty again. */
export async function restoreBackup(
  settings: Settings,
  source: string,
  signal?: AbortSignal,
): Promise<FileReport & { takenAt: string }> {
  const { dataDir } = settings;
  await stat(source);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if ((await contentsOf(dataDir)).length > 0)
    throw new StartupError(`${dataDir} is not empty. Restore takes only an empty DATA_DIR, so that nothing is lost.`);
  try {
    return await fill(settings, source, signal);
  } catch (error) {
    for (const name of ["restoring", "postgres", "media", SECRETS_FILE])
      await rm(join(dataDir, name), { recursive: true, force: true });
    throw error;
  }
}
