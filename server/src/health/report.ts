import { LIMITS } from "@memorial/domain";
import { sql } from "kysely";
import { statfs } from "node:fs/promises";
import { z } from "zod";
import { dailyBackups } from "../backup";
import type { Context } from "../lib/context";
import { mediaFolder } from "../lib/storage";

/** Room for a few of the largest uploads and a render. */
const LOW_DISK_BYTES = 4 * LIMITS.uploadBytes;
/** Longer than renders wait for one another, so probably no worker is running. */
const STALLED_JOB_SECONDS = 15 * 60;

export const healthSchema = z.object({
  status: z.enum(["ok", "degraded", "down"]),
  database: z.object({ status: z.enum(["ok", "down"]) }),
  disk: z.object({ status: z.enum(["ok", "low", "down"]), freeBytes: z.number().optional() }),
  jobs: z.object({
    status: z.enum(["ok", "stalled", "unknown"]),
    waiting: z.number().optional(),
    longestWaitSeconds: z.number().optional(),
  }),
  lastDailyBackup: z.string().nullable(),
});
type Health = z.infer<typeof healthSchema>;

async function diskHealth({ settings }: Context): Promise<Health["disk"]> {
  const disk = await statfs(mediaFolder(settings)).catch(() => undefined);
  if (!disk) return { status: "down" };
  const freeBytes = disk.bavail * disk.bsize;
  return { status: freeBytes < LOW_DISK_BYTES ? "low" : "ok", freeBytes };
}

async function jobHealth({ db }: Context): Promise<Health["jobs"]> {
  const backlog = await sql<{ waiting: number; longestWaitSeconds: number }>`
    select count(*) as waiting, coalesce(extract(epoch from now() - min(start_after)), 0)::int as longest_wait_seconds
    from pgboss.job where state < 'active' and start_after <= now() and not starts_with(name, '__pgboss')`
    .execute(db)
    .then(({ rows }) => rows[0])
    .catch(() => undefined);
  if (!backlog) return { status: "unknown" };
  return { status: backlog.longestWaitSeconds > STALLED_JOB_SECONDS ? "stalled" : "ok", ...backlog };
}

export async function readHealth(ctx: Context): Promise<Health> {
  const [disk, jobs, backups] = await Promise.all([diskHealth(ctx), jobHealth(ctx), dailyBackups(ctx.settings)]);
  const database = { status: jobs.status === "unknown" ? "down" : "ok" } as const;
  const statuses = [database, disk, jobs].map(({ status }) => status);
  const status = statuses.includes("down") ? "down" : statuses.every((one) => one === "ok") ? "ok" : "degraded";
  return { status, database, disk, jobs, lastDailyBackup: backups.at(-1) ?? null };
}
