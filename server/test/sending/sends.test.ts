import { DAY_MS, formatPhone, LIMITS } from "@memorial/domain";
import { expect, test } from "vitest";
import { spend } from "../../src/lib/allowance";
import { queueMessages } from "../../src/lib/outgoing";
import { HALL_CEILING } from "../../src/sending/dispatch";
import { newPhone, serverForThisFile } from "../support";
import { publishedFuneral } from "./published";

const refusing = new Set();
const delivered = [];
const sms = {
  async send({ to, text }) {
    if (refusing.has(to)) return { outcome: "refused", detail: "403" };
    delivered.push({ to, text });
    return { outcome: "sent" };
  },
};
const server = await serverForThisFile({ gateways: { sms } });
const textsTo = (phone) => delivered.filter(({ to }) => to === phone).map(({ text }) => text);
const phones = (count) => Array.from({ length: count }, newPhone);

test("each distinct entry gets a row, and an invalid one says why and is not sent", async () => {
  const { send, rows, statuses, notice, family, hall } = await publishedFuneral(server);
  const [first, second] = phones(2);
  const stream = await family.listen(`/halls/${hall.id}/events`);
  const { body } = await send([first, "02-345-6789", formatPhone(second), `+82 ${first.slice(1)}`]);
  expect(body.items).toMatchObject([
    { phone: first, status: "queued", error: null },
    { phone: "02-345-6789", status: "invalid", error: expect.stringContaining("휴대전화 번호가 아닙니다") },
    { phone: second, status: "queued", error: null },
  ]);
  await expect.poll(statuses).toEqual(["sent", "invalid", "sent"]);
  expect(await rows("?status=invalid")).toEqual([body.items[1]]);
  expect(textsTo(first)).toEqual([expect.stringContaining(notice.publicUrl)]);
  await expect.poll(() => stream.events.filter(({ topic }) => topic === "sends").length).toBeGreaterThanOrEqual(3);
  stream.close();
});

test("a draft is not sent, nor a text that differs from the one that was shown", async () => {
  const { send, rows, family, path } = await publishedFuneral(server);
  expect((await send(phones(1), { expectedText: "어제의 부고" })).body.error.code).toBe("text_changed");
  await family.post(`${path}/unpublish`);
  expect((await send(phones(1))).body.error.code).toBe("notice_not_published");
  expect(await rows()).toEqual([]);
});

test("a repeated request sends once", async () => {
  const { family, path, statuses } = await publishedFuneral(server);
  const phone = newPhone();
  const post = () => family.post(`${path}/sends`, { recipients: [{ phone }] }, { "idempotency-key": "once" });
  const [first, second] = await Promise.all([post(), post()]);
  expect(second.body).toEqual(first.body);
  await expect.poll(statuses).toEqual(["sent"]);
  expect(textsTo(phone)).toHaveLength(1);
});

test("each member sends under their own name and relation, which is remembered", async () => {
  const { send, admin, family, hall, path, statuses } = await publishedFuneral(server);
  const [inLawPhone, ...guests] = phones(5);
  await family.post(`/halls/${hall.id}/members`, { phone: inLawPhone, name: "박민수" });
  await send([guests[0]], { sender: { name: "홍철수", relation: "아들" } });
  const inLaw = await server.signedIn(inLawPhone);
  await inLaw.get(`/halls/${hall.id}`);
  await send([guests[1]], {}, inLaw);
  await send([guests[2]], {}, admin);
  await send([guests[3]]);
  await expect.poll(statuses).toEqual(Array(4).fill("sent"));
  expect(guests.map((phone) => textsTo(phone)[0].split("\n")[0])).toEqual([
    "[부고] 홍철수 부친상",
    "[부고] 박민수 빙부상",
    "[부고] 故 홍길동 님",
    "[부고] 홍철수 부친상",
  ]);
  expect((await admin.get(`${path}/sends/summary`)).body.told).toContainEqual({
    senderName: "박민수",
    phones: [guests[1]],
  });
});

test("a test goes to the caller alone, and counts as no send", async () => {
  const { family, path } = await publishedFuneral(server);
  await family.post(`${path}/sends/test`);
  const summary = async () => (await family.get(`${path}/sends/summary`)).body;
  await expect.poll(summary).toMatchObject({ test: { status: "sent" }, told: [], counts: { sent: 0 } });
  expect(textsTo(family.phone).at(-1)).toContain("삼가 알려드립니다");
});

test("a retry goes once, only to those that failed, with the notice as it is now", async () => {
  const { send, edit, rows, statuses, family, admin, path } = await publishedFuneral(server);
  const [reached, missed] = phones(2);
  refusing.add(missed);
  await send([reached, missed], { sender: { name: "홍철수", relation: "아들" } });
  await expect.poll(statuses).toEqual(["sent", "failed"]);
  expect((await rows())[1].error).toBe("문자 발송 서버가 거절했습니다. (403)");
  expect((await family.get(`${path}/sends/summary`)).body.told).toEqual([{ senderName: "홍철수", phones: [reached] }]);

  refusing.delete(missed);
  await edit({ room: "3호실" });
  await Promise.all([admin, family].map((member) => member.post(`${path}/sends/retry`)));
  await expect.poll(statuses).toEqual(["sent", "sent"]);
  expect(textsTo(reached)).toHaveLength(1);
  expect(textsTo(missed)).toEqual([expect.stringMatching(/홍철수 부친상.*3호실/s)]);
});

test("a changed time or place offers one correction, to those who were told the old one", async () => {
  const { send, edit, statuses, family, admin, hall, path } = await publishedFuneral(server);
  const offer = async () => (await family.get(`${path}/correction`)).body;
  const [early, missed, late] = phones(3);
  refusing.add(missed);
  await send([early, missed, "1234"]);
  await expect.poll(statuses).toEqual(["sent", "failed", "invalid"]);
  await edit({ message: "감사합니다." });
  expect(await offer()).toEqual({ count: 0, changed: [], text: null });

  await edit({ departure: { day: hall.endDate, time: "09:00" } });
  await send([late]);
  const { text, ...due } = await offer();
  expect(due).toEqual({ count: 1, changed: ["발인"] });
  expect(text).toMatch(/발인\(변경\): .* 오전 9시\n/);
  const answers = await Promise.all(
    [family, admin].map((one) => one.post(`${path}/correction`, { expectedText: text })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  await expect.poll(() => textsTo(early).slice(1)).toEqual([text]);
  expect((await offer()).count).toBe(0);
});

test("every text is queued as a carrier will deliver it", async () => {
  const to = newPhone();
  await queueMessages(server.services, [{ to, text: "김똠 님 — 감사합니다 🙏" }]);
  await expect.poll(() => textsTo(to)).toEqual(["김또ㅁ 님 - 감사합니다"]);
  await expect(queueMessages(server.services, [{ to, text: "가".repeat(1001) }])).rejects.toThrow("2002 bytes");
});

test("the limit of 300 counts after merging, and the list pages through them", async () => {
  const { send, family, path } = await publishedFuneral(server);
  const list = phones(LIMITS.noticeRecipients);
  expect((await send([...list, newPhone()])).body.error.code).toBe("too_many_recipients");
  expect((await send([...list, ...list.map(formatPhone), "010"])).body.items).toHaveLength(301);
  const { body: page } = await family.get(`${path}/sends?limit=300`);
  expect(page.items.map(({ phone }) => phone)).toEqual(list);
  expect((await family.get(`${path}/sends?cursor=${page.nextCursor}`)).body.items).toMatchObject([{ phone: "010" }]);
});

test("a send that would pass the hall's ceiling is refused whole", async () => {
  const { send, rows, hall, family } = await publishedFuneral(server);
  await spend(server.services, HALL_CEILING, hall.id, LIMITS.noticeTextsAHall - 1);
  expect(await send(phones(2))).toMatchObject({ status: 429, body: { error: { code: "sending_ceiling" } } });
  expect(await rows()).toEqual([]);
  expect((await send(phones(1))).status).toBe(200);
  server.clock.advance(LIMITS.noticeTextDays * DAY_MS);
  expect((await send(phones(2), {}, await server.signedIn(family.phone))).status).toBe(200);
});
