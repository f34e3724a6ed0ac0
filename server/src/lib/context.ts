import type pg from "pg";
import type { Logger } from "pino";
import type { Database } from "./database";
import type { Events } from "./events";
import type { Gateways } from "./gateways";
import type { JobStore } from "./jobs/store";
import type { Secrets } from "./secrets";
import type { Settings } from "./settings";

export interface Clock {
  now(): Date;
}

/** What every handler and job works with. Inside a transaction, `db` is that transaction. */
export interface Context {
  settings: Settings;
  db: Database;
  pool: pg.Pool;
  databaseUrl: string;
  clock: Clock;
  log: Logger;
  secrets: Secrets;
  events: Events;
  jobStore: JobStore;
  gateways: Gateways;
}

/** Runs `work` in the transaction under way, or in a new one. */
export function transact<Given extends Context, Result>(ctx: Given, work: (ctx: Given) => Promise<Result>) {
  return ctx.db.isTransaction ? work(ctx) : ctx.db.transaction().execute((db) => work({ ...ctx, db }));
}
