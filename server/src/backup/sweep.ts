import { DAY_MS } from "@memorial/domain";
import { sql } from "kysely";
import { readdir, rename, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import type { Context } from "../lib/context";
import { scratchFolder, scratchPath, storedPath } from "../lib/storage";

const UNUSED_DAYS = 7;
const ABANDONED_DAYS = 1;

/** Whether any row refers to the file. The foreign keys say where to look, so a new table can't be forgotten. */
async function inUse({ db }: Context) {
  const { rows } = await sql<{ source: string; field: string }>`
    select conrelid::regclass::text as source, attname as field
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'files'::regclass`.execute(db);
  const keys = rows.map(({ source, field }) => sql`select ${sql.id(field)} as key from ${sql.raw(source)}`);
  return sql`exists (select from (${sql.join(keys, sql` union all `)}) uses where uses.key = files.key)`;
}

const modifiedBefore = async (path: string, limit: Date) => (await stat(path)).mtime < limit;

function unlessAbsent(error: NodeJS.ErrnoException) {
  if (error.code !== "ENOENT") throw error;
}

/** The same content may be uploaded again this very moment, so the file is moved aside first, and a new one put back. */
async function discard({ settings }: Context, key: string, limit: Date) {
  const [path, aside] = [storedPath(settings, key), scratchPath(settings)];
  await rename(path, aside);
  await ((await modifiedBefore(aside, limit)) ? rm(aside) : rename(aside, path));
}

/** Removes stored files that no row has referred to for a week, and what interrupted uploads and renders left. */
export async function sweepFiles(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const daysAgo = (days: number) => new Date(now.getTime() - days * DAY_MS);
  const [used, limit] = [await inUse(ctx), daysAgo(UNUSED_DAYS)];

  await sql`update files set unused_since = null where unused_since is not null and ${used}`.execute(ctx.db);
  await sql`update files set unused_since = ${now} where unused_since is null and not ${used}`.execute(ctx.db);
  const { rows } = await sql<{ key: string }>`
    delete from files where unused_since < ${limit} and stored_at < ${limit} and not ${used} returning key`.execute(
    ctx.db,
  );
  for (const { key } of rows) await discard(ctx, key, limit).catch(unlessAbsent);

  const scratch = scratchFolder(ctx.settings);
  for (const path of (await readdir(scratch)).map((name) => join(scratch, name))) {
    if (await modifiedBefore(path, daysAgo(ABANDONED_DAYS)).catch(unlessAbsent)) await rm(path, { recursive: true });
  }
}
