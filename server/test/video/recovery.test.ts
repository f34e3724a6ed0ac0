import { spawnSync } from "node:child_process";
import { mkdirSync, renameSync, rmSync, statfsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { sweepFiles } from "../../src/backup/sweep";
import { mediaFolder, scratchFolder, storedPath } from "../../src/lib/storage";
import { serverForThisFile } from "../support";
import { startCommand } from "../support/command";
import { create, download, finished, flat, probe, saved, SLOW, upload, uploaded } from "./support";

const server = await serverForThisFile({ worker: false });
const { settings, databaseUrl } = server.services;
const slow = { timeout: SLOW.timeout };

function startWorker() {
  const worker = startCommand(["worker"], { DATA_DIR: settings.dataDir, DATABASE_URL: databaseUrl });
  onTestFinished(async () => void (await worker.stop()));
  return worker;
}

async function hallWithPhoto(colour) {
  const { hall, family } = await server.newHall();
  const item = await uploaded(family, hall.id, await flat(colour).jpeg().toBuffer(), { name: "칠순.jpg" });
  return { hall, family, item };
}

test("a worker killed mid-render ends in ready after a restart", slow, async () => {
  const { hall, family, item } = await hallWithPhoto("navy");
  const { body: video } = await create(family, hall.id, [item]);
  const read = async () => (await family.get(`/videos/${video.id}`)).body;
  const worker = startWorker();
  await expect.poll(async () => (await read()).state, { ...SLOW, interval: 20 }).toBe("rendering");
  await worker.stop("SIGKILL");
  expect((await read()).state).toBe("rendering");
  startWorker();
  const { url } = await finished(family, video.id);
  expect((await probe(await saved(await download(url)))).streams[0].nb_frames).toBe("360");
});

test("a failure names the item, keeps the media, and can be retried", slow, async () => {
  const { hall, family, item } = await hallWithPhoto("olive");
  const path = storedPath(settings, item.storageKey);
  renameSync(path, `${path}.away`);
  startWorker();
  const { body: video } = await create(family, hall.id, [item]);
  const error = expect.stringContaining("Item 1 (칠순.jpg)");
  expect(await finished(family, video.id)).toMatchObject({ state: "failed", failedItemId: item.id, error });
  renameSync(`${path}.away`, path);
  expect((await family.post(`/videos/${video.id}/retry`)).body).toMatchObject({ state: "queued", error: null });
  expect((await finished(family, video.id)).state).toBe("ready");
  expect((await family.post(`/videos/${video.id}/retry`)).status).toBe(409);
});

test("the sweep keeps what an unfinished video needs, though the hall removed it", slow, async () => {
  const { hall, family, item } = await hallWithPhoto("maroon");
  const { body: video } = await create(family, hall.id, [item]);
  expect((await family.delete(`/media/${item.id}`)).status).toBe(200);
  for (const days of [10, 20]) {
    await sweepFiles({ ...server.services, clock: { now: () => new Date(Date.now() + days * 86_400_000) } });
  }
  startWorker();
  expect((await finished(family, video.id)).state).toBe("ready");
});

test("a full disk fails clearly and loses no upload", slow, async ({ skip }) => {
  const media = mediaFolder(settings);
  skip(spawnSync("mount", ["-t", "tmpfs", "-o", "size=8m", "tmpfs", media]).status !== 0, "needs the right to mount");
  onTestFinished(() => void spawnSync("umount", ["-l", media]));
  mkdirSync(scratchFolder(settings));
  const { hall, family, item } = await hallWithPhoto("teal");
  const { bavail, bsize } = statfsSync(media);
  writeFileSync(join(media, "filler"), Buffer.alloc(bavail * bsize));

  const refused = await upload(family, hall.id, Buffer.alloc(5_000_000));
  expect([refused.status, refused.body.error.code]).toEqual([507, "disk_full"]);
  startWorker();
  const { body: video } = await create(family, hall.id, [item]);
  expect(await finished(family, video.id)).toMatchObject({ error: expect.stringContaining("disk is full") });
  rmSync(join(media, "filler"));
  await family.post(`/videos/${video.id}/retry`);
  expect((await finished(family, video.id)).state).toBe("ready");
});
