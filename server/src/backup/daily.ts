import { seoulDay } from "@memorial/domain";
import { existsSync } from "node:fs";
import { readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Context } from "../lib/context";
import { flush } from "../lib/durable";
import type { Queue } from "../lib/jobs";
import { flushTree } from "./flush-tree";
import { takeSnapshot, withUpkeepLock } from "./snapshot";
import { sweepFiles } from "./sweep";

const DAILY_BACKUPS_KEPT = 14;

const backupsFolder = ({ dataDir }: { dataDir: string }) => join(dataDir, "backups");

/** The dates of the daily backups, oldest first. */
export async function dailyBackups(settings: { dataDir: string }): Promise<string[]> {
  const folder = backupsFolder(settings);
  return existsSync(folder) ? (await readdir(folder)).filter((name) => /^\d{4}-\d\d-\d\d$/.test(name)).sort() : [];
}

/** Takes today's backup unless there is one, then clears out what is no longer needed. */
export function takeDailyBackup(ctx: Context, signal?: AbortSignal): Promise<void> {
  const home = backupsFolder(ctx.settings);
  return withUpkeepLock(ctx, async (client) => {
    const today = seoulDay(ctx.clock.now());
    const earlier = await dailyBackups(ctx.settings);
    if (earlier.includes(today)) return;

    const previous = earlier.map((date) => join(home, date)).at(-1);
    const folder = join(home, "draft");
    await rm(folder, { recursive: true, force: true });
    const { files, damage } = await takeSnapshot(ctx, folder, { client, signal, previous });
    await flushTree(folder);
    await rename(folder, join(home, today));
    await flush(home);
    ctx.log.info({ date: today, files }, "daily backup taken");

    // An older backup may hold the only copy of what is missing, so none is dropped until that is mended.
    if (damage.length > 0) return ctx.log.error({ missing: damage.length }, "stored files are missing: run check");
    for (const date of earlier.slice(0, 1 - DAILY_BACKUPS_KEPT)) {
      await rename(join(home, date), folder);
      await rm(folder, { recursive: true });
    }
    await sweepFiles(ctx);
  });
}

/** It looks every hour, so that a computer which is off at night still gets its backup. */
export const dailyBackupQueue: Queue = {
  name: "daily-backup",
  cron: "37 * * * *",
  retries: 0,
  run: (ctx, _data, { signal }) => takeDailyBackup(ctx, signal),
};
