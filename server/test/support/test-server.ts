import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { readSettings } from "../../src/lib/settings";
import { startServer } from "../../src/server";
import { peopleOn } from "./people";

/** A new database in the run's shared cluster. */
export async function newDatabaseUrl() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(process.env.TEST_CLUSTER_URL);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return process.env.TEST_CLUSTER_URL?.replace(/\/\w+(?=\?|$)/, `/${name}`);
}

/** The real time, plus whatever a test has skipped. */
function skippableClock() {
  let skipped = 0;
  return { now: () => new Date(Date.now() + skipped), advance: (ms: number) => void (skipped += ms) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free port, with its own folder and database: in the shared cluster if there is one. */
export async function startTestServer({ env = {}, trial = false, ...parts } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "memorial-"));
  const DATABASE_URL = process.env.TEST_CLUSTER_URL && (await newDatabaseUrl());
  const LOG_LEVEL = process.env.LOG_LEVEL ?? "silent";
  const settings = readSettings({ PORT: "0", DATA_DIR: dataDir, DATABASE_URL, LOG_LEVEL, ...env }, { trial });
  const clock = skippableClock();
  const { url, services, close } = await startServer(settings, { clock, ...parts });
  return {
    url,
    services,
    db: services.db,
    clock,
    ...peopleOn(url, services),
    async close() {
      await close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
