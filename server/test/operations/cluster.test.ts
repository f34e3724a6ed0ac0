import { spawn } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { afterAll, describe, expect, test, vi } from "vitest";
import { openPrivateCluster } from "../../src/lib/cluster";
import { databasePid, killOutright, stillRunning, withDescendants } from "../support/processes";

const scratch = mkdtempSync(join(tmpdir(), "memorial-cluster-"));
const dataDir = join(scratch, "장례식장 자료, ".repeat(8));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

async function query(url, text) {
  const client = new pg.Client(url);
  client.on("error", () => {});
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

describe("the private cluster, in a long Korean path inside a private folder", { timeout: 120_000 }, () => {
  test("is created once by processes that start together, and stopped by the last to leave", async () => {
    const [first, second] = await Promise.all([openPrivateCluster(dataDir), openPrivateCluster(dataDir)]);
    await query(first.url, "create table kept as select '삼가 고인의 명복을 빕니다' as words");
    const processes = withDescendants([databasePid(dataDir)]);

    await first.close();
    expect(await query(second.url, "select length(words) from kept")).toEqual([{ length: 14 }]);
    await second.close();

    expect(stillRunning(processes)).toEqual([]);
    expect(statSync(scratch).mode & 0o777).toBe(0o700);
  });

  test("is durable, speaks UTF-8 and opens no port", async () => {
    const cluster = await openPrivateCluster(dataDir);
    const names = "'fsync', 'synchronous_commit', 'listen_addresses', 'server_encoding', 'data_checksums'";
    const rows = await query(cluster.url, `select name, setting from pg_settings where name in (${names})`);
    await cluster.close();
    expect(Object.fromEntries(rows.map(({ name, setting }) => [name, setting]))).toEqual({
      fsync: "on",
      synchronous_commit: "on",
      listen_addresses: "",
      server_encoding: "UTF8",
      data_checksums: "on",
    });
  });

  test.each([
    ["its main process", (pid) => [pid]],
    ["all its processes", (pid) => withDescendants([pid])],
  ])("comes back under a running user after kill -9 of %s", async (_, victims) => {
    const cluster = await openPrivateCluster(dataDir);
    const before = databasePid(dataDir);
    killOutright(victims(before));
    await vi.waitFor(async () => {
      expect(databasePid(dataDir)).not.toBe(before);
      expect(await query(cluster.url, "select from kept")).toHaveLength(1);
    }, 60_000);
    await cluster.close();
    expect(databasePid(dataDir)).toBeUndefined();
  });

  test("starts although another program now has the id in its old lock file", async () => {
    const lockFile = join(dataDir, "postgres/data/postmaster.pid");
    const cluster = await openPrivateCluster(dataDir);
    const lock = readFileSync(lockFile, "utf8");
    const { uid, gid } = statSync(lockFile);
    await cluster.close();

    const stranger = spawn("sleep", ["120"], { uid, gid, cwd: "/" });
    try {
      writeFileSync(lockFile, lock.replace(/^\d+/, `${stranger.pid}`), { mode: 0o644 });
      await (await openPrivateCluster(dataDir)).close();
      expect(stillRunning([stranger.pid])).toEqual([stranger.pid]);
    } finally {
      stranger.kill();
    }
  });
});
