import { expect, test } from "vitest";
import { transact } from "../../src/lib/context";
import { outgoingQueue, queueMessages } from "../../src/lib/outgoing";
import { newPhone, serverForThisFile } from "../support";

const scripts = new Map();
const handed = [];
const sms = {
  async send({ to }) {
    handed.push(to);
    return { outcome: scripts.get(to)?.shift() ?? "sent" };
  },
};
const server = await serverForThisFile({ gateways: { sms } });
const read = (id) => server.db.selectFrom("outgoingMessages").where("id", "=", id).selectAll().executeTakeFirst();
const timesHanded = (to) => handed.filter((number) => number === to).length;

async function queue(...outcomes) {
  const to = newPhone();
  scripts.set(to, outcomes);
  const [id] = await queueMessages(server.services, [{ to, text: "인증번호 123456" }]);
  return { id, to };
}

test("a gateway that was down is tried again", async () => {
  const { id, to } = await queue("down");
  await expect.poll(() => read(id)).toMatchObject({ status: "sent" });
  expect(timesHanded(to)).toBe(2);
  expect(JSON.stringify(await read(id))).not.toContain("인증번호");
});

test("a text that went stale while the gateway was down is not sent late", async () => {
  const to = newPhone();
  scripts.set(to, Array(20).fill("down"));
  const staleAt = new Date(server.clock.now().getTime() + 600_000);
  const [id] = await queueMessages(server.services, [{ to, text: "인증번호 123456" }], { staleAt });
  await expect.poll(() => timesHanded(to)).toBeGreaterThan(0);
  server.clock.advance(600_001);
  await expect.poll(() => read(id)).toMatchObject({ status: "failed", failure: "unreachable" });
});

test("a refusal fails the message, which is not tried again", async () => {
  const { id, to } = await queue("refused");
  await expect.poll(() => read(id)).toMatchObject({ status: "failed", failure: "refused" });
  expect(timesHanded(to)).toBe(1);
});

test("a text that the gateway may have taken before a crash is unconfirmed, and not sent again", async () => {
  const to = newPhone();
  const id = await transact(server.services, async (ctx) => {
    const [id] = await queueMessages(ctx, [{ to, text: "부고" }]);
    await ctx.db.updateTable("outgoingMessages").set({ handedOverAt: new Date() }).where("id", "=", id).execute();
    return id;
  });
  await expect.poll(() => read(id)).toMatchObject({ status: "failed", failure: "unconfirmed" });
  expect(timesHanded(to)).toBe(0);
});

test("a rolled-back transaction leaves no job", async () => {
  const waiting = () => server.services.jobStore.getQueueSize(outgoingQueue.name, { before: "completed" });
  await expect.poll(waiting).toBe(0);
  const work = transact(server.services, async (ctx) => {
    await queueMessages(ctx, [{ to: newPhone(), text: "부고" }]);
    throw new Error("refused");
  });
  await expect(work).rejects.toThrow("refused");
  expect(await waiting()).toBe(0);
});
