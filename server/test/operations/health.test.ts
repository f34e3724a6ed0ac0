import { renameSync } from "node:fs";
import { statfs } from "node:fs/promises";
import pg from "pg";
import { expect, test, vi } from "vitest";
import { mediaFolder } from "../../src/lib/storage";
import { serverForThisFile } from "../support";

vi.mock("node:fs/promises", { spy: true });

const server = await serverForThisFile({ worker: false });

test("health tells of a disk that is nearly full", async () => {
  vi.mocked(statfs).mockResolvedValueOnce({ bavail: 1000, bsize: 4096 });
  expect(await server.nobody.get("/health")).toMatchObject({
    status: 200,
    body: { status: "degraded", disk: { status: "low", freeBytes: 4_096_000 } },
  });
});

test("health is 503 while the media folder is gone", async () => {
  const media = mediaFolder(server.services.settings);
  renameSync(media, `${media}.away`);
  const during = await server.nobody.get("/health");
  renameSync(`${media}.away`, media);
  expect(during).toMatchObject({ status: 503, body: { status: "down", disk: { status: "down" } } });
});

test("health tells of a backlog that no worker takes", async () => {
  await server.services.jobStore.createQueue("unattended");
  await server.services.jobStore.send("unattended", {}, { startAfter: new Date(Date.now() - 3_600_000) });
  const { status, body } = await server.nobody.get("/health");
  expect(status).toBe(200);
  expect(body).toMatchObject({ status: "degraded", database: { status: "ok" }, jobs: { status: "stalled" } });
  expect(body.disk.freeBytes).toBeGreaterThan(0);
});

test("health is 503 while the database is out of reach, and recovers by itself", async () => {
  const [{ name }] = (await server.services.pool.query("select current_database() as name")).rows;
  const cluster = new pg.Client(process.env.TEST_CLUSTER_URL);
  await cluster.connect();
  await cluster.query(`alter database ${name} allow_connections false`);
  await cluster.query("select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1", [name]);
  const during = await server.nobody.get("/health");
  await cluster.query(`alter database ${name} allow_connections true`);
  await cluster.end();

  expect(during).toMatchObject({ status: 503, body: { status: "down", database: { status: "down" } } });
  await expect.poll(async () => (await server.nobody.get("/health")).status).toBe(200);
});
