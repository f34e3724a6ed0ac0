import { DAY_MS, LIMITS, MINUTE_MS } from "@memorial/domain";
import { setTimeout as pause } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { recordGuestCondolence } from "../../src/condolences";
import { transact } from "../../src/lib/context";
import { publish } from "../../src/lib/events";
import { createClient, serverForThisFile } from "../support";

const server = await serverForThisFile();
const pair = (pairCode) => server.nobody.post("/display/pair", { pairCode });

async function pairedHall() {
  const funeral = await server.newHall();
  const newCode = async () => (await funeral.admin.post(`/halls/${funeral.hall.id}/displays`)).body.pairCode;
  const display = createClient(server.url, (await pair(await newCode())).body.token);
  const monitor = async () => (await funeral.admin.get(`/halls/${funeral.hall.id}/monitor`)).body;
  return { ...funeral, display, newCode, monitor, feed: async () => (await display.get("/display/feed")).body };
}

const write = (hall, fields) =>
  recordGuestCondolence(server.services, hall.id, { kind: "message", name: "이조문", body: "편히 쉬세요", ...fields });

test("a code has no look-alikes, is read however it is typed, and works once within ten minutes", async () => {
  const { newCode } = await pairedHall();
  const replaced = await newCode();
  const code = await newCode();
  expect(code).toMatch(/^[^0OQD1IL2Z5S6G8BUV]{6}$/);
  expect((await pair(replaced)).status).toBe(400);
  const answers = await Promise.all([1, 2].map(() => pair(` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase())));
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 400]);

  const late = await newCode();
  server.clock.advance(10 * MINUTE_MS);
  expect((await pair(late)).body.error.code).toBe("wrong_pair_code");
});

test("guessing stops at the ceiling, also when the guesses come together", async () => {
  server.clock.advance(11 * MINUTE_MS);
  const { newCode } = await pairedHall();
  const answers = await Promise.all(Array.from({ length: 30 }, () => pair("000000")));
  expect(answers.filter((answer) => answer.status === 400)).toHaveLength(20);
  expect((await pair(await newCode())).status).toBe(429);
  server.clock.advance(11 * MINUTE_MS);
});

test("the feed has its own hall's public messages alone, with no number", async () => {
  const [ours, theirs] = [await pairedHall(), await pairedHall()];
  await write(ours.hall, { phone: "01023456789", consent: true });
  await write(ours.hall, { body: "가족에게만", familyOnly: true });
  await write(ours.hall, { kind: "remote", body: "멀리서" });
  await ours.admin.post(`/halls/${ours.hall.id}/condolences`, { name: "박방문", body: "메모" });
  await write(theirs.hall, { body: "다른 빈소" });
  expect((await ours.feed()).messages).toEqual([
    { id: expect.any(String), name: "이조문", relation: null, body: "편히 쉬세요" },
  ]);
});

test("the stream follows a message and its hiding, and ends when the display is unpaired", async () => {
  const { hall, admin, display, monitor } = await pairedHall();
  const stream = await display.listen("/display/events");
  const showing = () => stream.events.findLast((event) => event.name === "feed").messages;
  await write(hall, {});
  await expect.poll(showing).toHaveLength(1);
  await admin.patch(`/condolences/${showing()[0].id}`, { hidden: true });
  await expect.poll(showing).toHaveLength(0);

  await admin.delete(`/displays/${(await monitor()).displays[0].id}`);
  await expect.poll(() => stream.ended).toBe(true);
  expect((await display.get("/display/feed")).status).toBe(401);
});

test("of codes that are asked for together, one works", async () => {
  const { newCode } = await pairedHall();
  const codes = await Promise.all([1, 2, 3, 4, 5, 6].map(newCode));
  const answers = await Promise.all(codes.map(pair));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("a burst of messages costs the stream a few feeds, not one each", async () => {
  const { hall, display } = await pairedHall();
  const stream = await display.listen("/display/events");
  await transact(server.services, async (ctx) => {
    for (let count = 0; count < 40; count++) {
      await recordGuestCondolence(ctx, hall.id, { kind: "message", name: "이조문", body: "편히 쉬세요" });
    }
  });
  await expect.poll(() => stream.events.at(-1).messages).toHaveLength(40);
  await server.db.deleteFrom("displays").where("hallId", "=", hall.id).execute();
  await publish(server.services, { hallId: hall.id, topic: "monitor" });
  await expect.poll(() => stream.ended).toBe(true);
  expect(stream.events.length).toBeLessThan(20);
});

test("a display unseen for more than two minutes is offline", async () => {
  const { monitor, feed } = await pairedHall();
  const online = async () => (await monitor()).displays[0].online;
  server.clock.advance(MINUTE_MS);
  expect(await online()).toBe(true);
  server.clock.advance(MINUTE_MS + 1000);
  expect(await online()).toBe(false);
  await feed();
  expect(await online()).toBe(true);
});

test("an open stream keeps a display online, unless the display has been polling and stops", async () => {
  const { display, monitor, feed } = await pairedHall();
  vi.useFakeTimers({ toFake: ["setInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const stream = await display.listen("/display/events");
  async function onlineAfterSilence() {
    const heard = stream.events.length;
    server.clock.advance(3 * MINUTE_MS);
    vi.advanceTimersByTime(LIMITS.heartbeatMs);
    while (stream.events.length === heard) await pause(5);
    return (await monitor()).displays[0].online;
  }
  expect(await onlineAfterSilence()).toBe(true);
  server.clock.advance(MINUTE_MS);
  await feed();
  expect(await onlineAfterSilence()).toBe(false);
  stream.close();
});

test("a hall that is closed, or past its last day, goes blank", async () => {
  const [closed, forgotten] = [await pairedHall(), await pairedHall()];
  const blank = { hall: null, playlist: [], messages: [] };
  await write(closed.hall, {});
  await closed.admin.patch(`/halls/${closed.hall.id}`, { status: "closed" });
  expect(await closed.feed()).toEqual(blank);

  server.clock.advance(DAY_MS);
  expect((await forgotten.feed()).hall.deceasedName).toBe("홍길동");
  server.clock.advance(2 * DAY_MS);
  expect(await forgotten.feed()).toEqual(blank);
});
