import { guestCondolenceSchema, searchCondolences } from "@memorial/domain";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { listPublicMessages, recordGuestCondolence } from "../../src/condolences";
import { serverForThisFile } from "../support";

const server = await serverForThisFile();

async function newHall() {
  const people = await server.newHall();
  const path = `/halls/${people.hall.id}/condolences`;
  const posted = (fields = {}) =>
    recordGuestCondolence(
      server.services,
      people.hall.id,
      guestCondolenceSchema.parse({ kind: "message", name: "김철수", body: "삼가 고인의 명복을 빕니다.", ...fields }),
    );
  const names = async (query) =>
    (await people.family.get(`${path}?${new URLSearchParams(query)}`)).body.items.map((item) => item.name);
  return { ...people, path, posted, names };
}

describe("visits", () => {
  test("the admin records one, and the family reads it but can't record one", async () => {
    const { admin, family, path } = await newHall();
    const added = await admin.post(path, { name: " 박영희 ", phone: "+82 10-1234-5678", relation: "", body: "화환" });
    expect(added.status).toBe(201);
    expect(added.body).toMatchObject({ kind: "inperson", name: "박영희", phone: "01012345678", relation: null });
    expect((await family.get(path)).body).toEqual({ items: [added.body], nextCursor: null });
    expect((await family.post(path, { name: "누구" })).status).toBe(403);
  });

  test("a bad one names its fields, and a bad list adds nothing", async () => {
    const { admin, path, names } = await newHall();
    const refused = await admin.post(path, { name: " ", phone: "02-123-4567" });
    expect(Object.keys(refused.body.error.fields)).toEqual(["name", "phone"]);
    expect((await admin.post(`${path}/batch`, { visits: [{ name: "가" }, { name: "" }] })).status).toBe(400);
    expect(await names({})).toEqual([]);
  });

  test("a list made in one transaction pages completely, and a repeat adds nothing", async () => {
    const { admin, path } = await newHall();
    const visits = Array.from({ length: 2000 }, (_, n) => ({ name: `조문객${n}`, relation: "친구", body: "메모" }));
    const send = () => admin.post(`${path}/batch`, { visits }, { "idempotency-key": "list" });
    expect([(await send()).body, (await send()).body]).toEqual([{ added: 2000 }, { added: 2000 }]);
    const seen = [];
    for (let cursor = ""; cursor !== null;) {
      const { body } = await admin.get(`${path}?limit=300${cursor && `&cursor=${cursor}`}`);
      seen.push(...body.items.map((item) => item.name));
      cursor = body.nextCursor;
    }
    expect(seen.reverse()).toEqual(visits.map((visit) => visit.name));
    expect((await admin.get(`${path}/guests`)).body.items).toHaveLength(2000);
  });

  test("one can be corrected, leaving the other fields alone", async () => {
    const { admin, path } = await newHall();
    const { body: visit } = await admin.post(path, { kind: "remote", name: "박영히", relation: "친구", body: "전화" });
    const { body } = await admin.patch(`/condolences/${visit.id}`, { name: "박영희", body: "" });
    expect(body).toEqual({ ...visit, name: "박영희", body: null });
  });
});

describe("a guest's words", () => {
  test.each(["message", "remote"])("in a %s are changed by no call, but its number can be set", async (kind) => {
    const { admin, family, posted } = await newHall();
    const { id } = await posted({ kind, phone: "01011112222", consent: true });
    for (const change of [{ body: "다른 글" }, { body: null }, { name: "다른 이름" }, { relation: "친구" }]) {
      expect((await admin.patch(`/condolences/${id}`, change)).body.error.code).toBe("words_are_permanent");
    }
    expect((await admin.delete(`/condolences/${id}`)).status).toBe(404);
    expect((await family.patch(`/condolences/${id}`, {})).body.phoneFromGuest).toBe(true);
    const { body } = await family.patch(`/condolences/${id}`, { phone: "010-3333-4444" });
    expect(body).toMatchObject({ phone: "01033334444", phoneFromGuest: false, body: "삼가 고인의 명복을 빕니다." });
  });

  test.each([
    "delete from condolences",
    "truncate condolences cascade",
    "update condolences set body = 'x'",
    "update condolences set name = 'x'",
    "update condolences set kind = 'inperson'",
    "update condolences set family_only = not family_only",
    "update condolences set created_at = '2000-01-01'",
  ])("are kept by the database against: %s", async (statement) => {
    await (await newHall()).posted();
    await expect(sql.raw(statement).execute(server.db)).rejects.toThrow("Condolences are permanent");
  });

  test("are public only as a message that is neither hidden nor for the family alone", async () => {
    const { hall, admin, family, path, posted, names } = await newHall();
    const { id } = await posted({ name: "공개", phone: "01011112222", consent: true });
    await posted({ name: "가족만", familyOnly: true });
    await posted({ name: "원격", kind: "remote" });
    await admin.post(path, { name: "방문", body: "메모" });
    const shown = async () => (await listPublicMessages(server.services, hall.id, { limit: 50 })).items;
    expect(await shown()).toEqual([
      { id, name: "공개", relation: null, body: "삼가 고인의 명복을 빕니다.", createdAt: expect.any(String) },
    ]);

    await family.patch(`/condolences/${id}`, { hidden: true });
    expect(await shown()).toEqual([]);
    expect(await names({ kind: "message" })).toEqual(["가족만", "공개"]);
    expect(await names({ kind: "visit" })).toEqual(["방문", "원격"]);
    await admin.patch(`/condolences/${id}`, { hidden: false });
    expect(await shown()).toHaveLength(1);
    const deeds = server.db.selectFrom("hallHistory").where("hallId", "=", hall.id).where("subject", "=", "hiding");
    expect(await deeds.select("userId").orderBy("seq").execute()).toEqual(
      [family, admin].map(({ user }) => ({ userId: user.id })),
    );
  });

  test("reach the hall live, and no other hall's people", async () => {
    const { hall, family, path, posted } = await newHall();
    const stream = await family.listen(`/halls/${hall.id}/events`);
    const { id } = await posted();
    await expect.poll(() => stream.events).toContainEqual(expect.objectContaining({ id, alert: "new_condolence" }));
    stream.close();
    const stranger = await server.newAdmin();
    expect((await stranger.get(path)).status).toBe(404);
    expect((await stranger.patch(`/condolences/${id}`, { hidden: true })).status).toBe(404);
  });
});

describe("search", async () => {
  const { admin, path, posted, names } = await newHall();
  await posted({ name: "김철수".normalize("NFD"), relation: "고교 동창", body: "늘 따뜻하셨습니다. Rest in Peace" });
  await posted({ name: "金영희", body: "100% 진심으로" });
  await admin.post(path, { name: "박 민준", phone: "010-1234-5678" });
  const { items } = (await admin.get(path)).body;
  const namesOnDevice = (q) => searchCondolences(items, q).map((item) => item.name);

  test.each([
    ["철수", "김철수"],
    ["철수".normalize("NFD"), "김철수"],
    ["ㄱㅊㅅ", "김철수"],
    ["김철ㅅ", "김철수"],
    ["동창 따뜻", "김철수"],
    ["rest IN", "김철수"],
    ["\uF90A영희", "金영희"],
    ["%", "金영희"],
    ["박민준", "박 민준"],
    ["5678", "박 민준"],
    ["010-1234", "박 민준"],
    ["+82 10 1234 5678", "박 민준"],
  ])("%s finds %s", async (q, name) => {
    expect([await names({ q }), namesOnDevice(q)]).toEqual([[name], [name]]);
  });

  test.each(["_", "\\", "(ㄱ", "' or 1=1 --", "철수 민준"])("%s finds nothing", async (q) => {
    expect([await names({ q }), namesOnDevice(q)]).toEqual([[], []]);
  });
});

test("what is new is counted for each person and each list", async () => {
  const { admin, family, path, posted } = await newHall();
  await posted();
  const [{ seq }] = (await family.get(path)).body.items;
  await family.put(`${path}/seen`, { tab: "message", seq });
  await family.put(`${path}/seen`, { tab: "message", seq: 0 });
  await posted();
  await posted({ kind: "remote" });
  expect((await family.get(`${path}/summary`)).body).toEqual({
    message: { count: 2, unseen: 1, seenSeq: seq },
    visit: { count: 1, unseen: 1, seenSeq: 0 },
  });
  expect((await admin.get(`${path}/summary`)).body.message.unseen).toBe(2);
});
