import { noticeText } from "@memorial/domain";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { kannelGateway, reportSignature } from "../../src/lib/gateways/kannel";
import { newPhone, serverForThisFile } from "../support";
import { BARRED_PREFIX, FAKESMSC, OFFLINE_PREFIX, prepareKannel } from "./kannel";
import { publishedFuneral } from "./published";

const kannel = await prepareKannel();
afterAll(() => kannel.close());
const server = await serverForThisFile({ env: { SMS_URL: kannel.sendsmsUrl() }, trial: true });
const handOver = (url, text = "부고", to = newPhone()) =>
  kannelGateway(url, server.services).send({ id: randomUUID(), channel: "sms", to, subject: null, text });

// Kannel is packaged for Linux alone, where `npm test` installs it.
describe.runIf(process.platform === "linux" || existsSync(FAKESMSC))("with the real Kannel", () => {
  test("a long Korean text waits while the gateway is down, then arrives whole and once", async () => {
    const schedule = "추모 예배는 저녁 7시 (1+1 & 100%) 지하 1층에서 드립니다. ".repeat(10).trim();
    const { send, statuses, notice, family } = await publishedFuneral(server, { schedule });
    const [phone, sender] = [newPhone(), { name: "홍철수", relation: "아들" }];
    await send([phone], { sender });
    const retries = "select max(retry_count) as most from pgboss.job where name = 'outgoing'";
    await expect.poll(async () => (await server.services.pool.query(retries)).rows[0].most).toBeGreaterThan(0);
    expect(await statuses()).toEqual(["queued"]);

    await kannel.start();
    const { text, bytes } = noticeText(notice, sender, family.phone);
    expect(bytes).toBeGreaterThan(900);
    await expect.poll(() => kannel.textFor(phone)).toBe(text);
    await expect.poll(statuses).toEqual(["sent"]);
  });

  test.each(["가나다라".repeat(250), "a".repeat(2000)])("the longest text is not cut (%#)", async (text) => {
    const phone = newPhone();
    expect(await handOver(kannel.sendsmsUrl(), text, phone)).toEqual({ outcome: "sent" });
    await expect.poll(() => kannel.textFor(phone)).toBe(text);
  });

  test("a number that no SMSC takes shows as failed, with its reason", async () => {
    const { send, rows } = await publishedFuneral(server);
    await send([`${BARRED_PREFIX}0000000`]);
    await expect.poll(rows).toMatchObject([{ status: "failed", error: expect.stringContaining("Not routable") }]);
  });

  test("a text that Kannel accepts and later gives up on fails by its delivery report", async () => {
    const { send, rows, statuses } = await publishedFuneral(server);
    await send([`${OFFLINE_PREFIX}0000000`]);
    await expect.poll(statuses).toEqual(["sent"]);
    await kannel.removeOfflineSmsc();
    await expect.poll(rows).toMatchObject([{ status: "failed", error: "문자 발송 서버가 거절했습니다." }]);
  });

  test("a wrong password is a refusal", async () => {
    expect(await handOver(kannel.sendsmsUrl("wrong"))).toEqual({
      outcome: "refused",
      detail: "403 Authorization failed for sendsms",
    });
  });

  test("a report of non-delivery fails a sent text, but only with its signature", async () => {
    const { send, rows, statuses, hall } = await publishedFuneral(server);
    await send([newPhone()]);
    await expect.poll(statuses).toEqual(["sent"]);
    const { messageId } = await server.db
      .selectFrom("noticeSends")
      .where("hallId", "=", hall.id)
      .select("messageId")
      .executeTakeFirst();
    const report = (signedFor, status) =>
      server.nobody.get(
        `/gateway/report?message=${messageId}&signature=${reportSignature(server.services, signedFor)}&status=${status}`,
      );
    expect((await report(randomUUID(), 2)).status).toBe(403);
    await report(messageId, 1);
    expect(await statuses()).toEqual(["sent"]);
    await report(messageId, 2);
    expect(await rows()).toMatchObject([{ status: "failed", error: "받는 분께 전달되지 않았습니다.", sentAt: null }]);
  });
});

test.each([
  ["unconfirmed", (response) => response.destroy()],
  ["down", (response) => response.writeHead(503).end()],
])("a gateway that breaks off or is busy is told apart: %s", async (outcome, answer) => {
  const standIn = createServer((_request, response) => answer(response)).listen(0, "127.0.0.1");
  onTestFinished(() => void standIn.close());
  await once(standIn, "listening");
  expect(await handOver(`http://127.0.0.1:${standIn.address().port}/`)).toMatchObject({ outcome });
});
