import { mkdir } from "node:fs/promises";
import { openPrivateCluster } from "./cluster";
import type { Clock, Context } from "./context";
import { connectDatabase, migrate } from "./database";
import { openEvents } from "./events";
import { openGateways, type Gateways } from "./gateways";
import { openJobStore } from "./jobs/store";
import { createLog } from "./log";
import { openSecrets } from "./secrets";
import type { Settings } from "./settings";
import { prepareStorage } from "./storage";

export interface Services extends Context {
  close(): Promise<void>;
}

export interface Replacements {
  clock?: Clock;
  gateways?: Partial<Gateways>;
}

/** Opens the data folder and the database, up to date with this version. */
export async function openServices(settings: Settings, replacements: Replacements = {}): Promise<Services> {
  const closers: (() => Promise<unknown>)[] = [];
  const close = async () => {
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  };
  async function openCluster() {
    const cluster = await openPrivateCluster(settings.dataDir);
    closers.push(() => cluster.close());
    return cluster.url;
  }

  try {
    const log = createLog(settings.logLevel);
    const clock = replacements.clock ?? { now: () => new Date() };
    await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
    await prepareStorage(settings);
    const secrets = await openSecrets(settings);
    const databaseUrl = settings.databaseUrl ?? (await openCluster());
    const { db, pool } = connectDatabase(databaseUrl, log);
    closers.push(() => pool.end());
    await migrate(pool);
    const jobStore = await openJobStore(pool, log);
    closers.push(() => jobStore.stop({ graceful: false }));
    const events = await openEvents(databaseUrl, log);
    closers.push(() => events.close());
    const gateways = { ...openGateways({ settings, secrets, clock }), ...replacements.gateways };
    return { settings, db, pool, databaseUrl, clock, log, secrets, events, jobStore, gateways, close };
  } catch (error) {
    await close();
    throw error;
  }
}
