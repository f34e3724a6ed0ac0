import type pg from "pg";
import PgBoss from "pg-boss";
import type { Logger } from "pino";
import { withSchemaLock } from "../database";

export type JobStore = PgBoss;

export async function openJobStore(pool: pg.Pool, log: Logger): Promise<JobStore> {
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on("error", (err) => log.warn({ err }, "job store"));
  await withSchemaLock(pool, async () => void (await boss.start()));
  return boss;
}
