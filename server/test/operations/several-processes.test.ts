import { once } from "node:events";
import { afterAll, expect, test, vi } from "vitest";
import { transact } from "../../src/lib/context";
import { enqueue, registerQueues, startWorker } from "../../src/lib/jobs";
import { queueMessages } from "../../src/lib/outgoing";
import { openServices } from "../../src/lib/services";
import { readSettings } from "../../src/lib/settings";
import { createClient, newPhone, peopleOn } from "../support";
import { databasePid, killOutright, stillRunning, withDescendants } from "../support/processes";
import { create, download, finished, flat, uploaded } from "../video/support";
import { scratchForThisFile } from "./scratch";

const scratch = scratchForThisFile();
const settings = { DATA_DIR: scratch.path("shared") };
const workers = [scratch.start(["worker"], settings), scratch.start(["worker"], settings)];
const servers = await Promise.all([scratch.serve(settings, ["--no-worker"]), scratch.serve(settings, ["--no-worker"])]);
await Promise.all(workers.map((worker) => worker.printed(/running/)));
const services = await openServices(readSettings({ ...settings, LOG_LEVEL: "silent" }));
afterAll(() => services.close());

const people = peopleOn(servers[0].url, services);
const { hall, admin, family } = await people.newHall();
const familyElsewhere = createClient(servers[1].url, family.token);

async function expectChangeToCross(room) {
  const stream = await familyElsewhere.listen(`/halls/${hall.id}/events`);
  const heardBefore = stream.events.length;
  expect((await admin.patch(`/halls/${hall.id}`, { room })).status).toBe(200);
  const heard = () => stream.events.slice(heardBefore).some(({ topic }) => topic === "hall");
  await expect.poll(() => heard() || stream.ended).toBe(true);
  expect(heard()).toBe(true);
  expect((await familyElsewhere.get(`/halls/${hall.id}`)).body.room).toBe(room);
  stream.close();
}

async function expectEachTextOnce(count) {
  const phones = Array.from({ length: count }, newPhone);
  const ids = await transact(services, (tx) =>
    queueMessages(
      tx,
      phones.map((to) => ({ to, text: "부고" })),
    ),
  );
  const unsent = services.db.selectFrom("outgoingMessages").where("id", "in", ids).where("status", "!=", "sent");
  await expect.poll(() => unsent.select("status").execute()).toEqual([]);
  expect(
    people
      .outbox()
      .flatMap(({ to }) => (phones.includes(to) ? [to] : []))
      .sort(),
  ).toEqual(phones);
  return phones;
}

test("a change through one server is heard live through the other", () => expectChangeToCross("2호실"));

test("two workers share 300 texts, and send each once", async () => {
  const phones = await expectEachTextOnce(300);
  for (const worker of workers) expect(phones.some((phone) => worker.output().includes(phone))).toBe(true);
});

test("a video asked of one server is rendered once, and played from the other", { timeout: 300_000 }, async () => {
  await services.pool.query(`
    create table finishes (video_id uuid);
    create function note_finish() returns trigger language plpgsql as 'begin insert into finishes values (new.id); return new; end';
    create trigger note_finish after update of output_key on memorial_videos for each row execute function note_finish()`);
  const photo = await uploaded(family, hall.id, await flat("teal").jpeg().toBuffer());
  const { id } = (await create(family, hall.id, [photo])).body;
  const video = await finished(familyElsewhere, id);
  expect((await download(video.url)).length).toBeGreaterThan(10_000);

  const runs = "select state, retry_count from pgboss.job where name = 'video-render'";
  await expect
    .poll(async () => (await services.pool.query(runs)).rows)
    .toEqual([{ state: "completed", retry_count: 0 }]);
  expect((await services.pool.query("select video_id from finishes")).rows).toEqual([{ video_id: id }]);
});

test.each([
  ["a restart", (pid) => process.kill(pid, "SIGINT")],
  ["kill -9", (pid) => killOutright(withDescendants([pid]))],
])("all four processes survive %s of PostgreSQL", async (name, end) => {
  const stream = await familyElsewhere.listen(`/halls/${hall.id}/events`);
  const before = databasePid(settings.DATA_DIR);
  end(before);
  // An ended stream tells the app to read afresh.
  await expect.poll(() => stream.ended).toBe(true);
  await expect.poll(() => databasePid(settings.DATA_DIR) ?? before).not.toBe(before);
  for (const { url } of servers)
    await expect.poll(async () => (await createClient(url).get("/health")).status).toBe(200);

  // A stream opened before the server listens to the database again is ended too, and the app opens another.
  let tries = 0;
  await vi.waitFor(() => expectChangeToCross(`${name} ${++tries}`), 30_000);
  await expectEachTextOnce(20);
});

test("a worker that stops hands its job to another, without using up a try", async () => {
  const taken = [];
  const queue = {
    name: "long-job",
    retries: 0,
    async run(_ctx, _data, { signal }) {
      if (taken.push(signal) === 1) await once(signal, "abort");
      signal.throwIfAborted();
    },
  };
  await registerQueues(services, [queue]);
  await enqueue(services, queue, [{}]);
  const first = startWorker(services, [queue]);
  await expect.poll(() => taken).toHaveLength(1);
  const second = startWorker(services, [queue]);
  await first.stop();
  await expect.poll(() => taken).toHaveLength(2);
  await second.stop();
});

test("workers that are stopped amid a render hand it back, and another ends it", { timeout: 300_000 }, async () => {
  const photo = await uploaded(family, hall.id, await flat("plum").jpeg().toBuffer());
  const { id } = (await create(family, hall.id, [photo])).body;
  await expect.poll(async () => (await family.get(`/videos/${id}`)).body.state, { interval: 10 }).toBe("rendering");
  // A worker may be the one that brought the database back.
  const started = withDescendants(workers.map(({ pid }) => pid));
  const database = withDescendants([databasePid(settings.DATA_DIR)]);
  const endings = await Promise.all(workers.map((worker) => worker.stop()));
  expect(endings.map(({ code }) => code)).toEqual([0, 0]);
  const held = "select id from pgboss.job where name = 'video-render' and (state = 'active' or retry_count > 0)";
  expect((await services.pool.query(held)).rows).toEqual([]);
  await expect.poll(() => stillRunning(started).filter((pid) => !database.includes(pid))).toEqual([]);

  workers.push(scratch.start(["worker"], settings));
  expect((await finished(family, id)).state).toBe("ready");
});

test("each stops cleanly, and the last one stops the database", async () => {
  await services.close();
  const endings = await Promise.all([...servers, ...workers].map((command) => command.stop()));
  expect(endings.map(({ code }) => code)).toEqual([0, 0, 0, 0, 0]);
  expect(databasePid(settings.DATA_DIR)).toBeUndefined();
});
