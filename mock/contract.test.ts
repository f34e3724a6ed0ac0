import * as domain from "@memorial/domain";
import { execFileSync } from "node:child_process";
import sharp from "sharp";
import { afterAll, describe, expect, test, vi } from "vitest";
import { createClient, newPhone, serverForThisFile } from "../server/test/support";
import { codeSentTo } from "../server/test/support/codes";
import { EMAILS, PHONES } from "./canned";
import { CODE } from "./features/sign-in";
import { startMock } from "./server";

const real = await serverForThisFile();
const mock = await startMock({ stepMs: 200 });
afterAll(() => mock.close());

const SERVERS = [
  {
    name: "the real server",
    url: real.url,
    adminPhone: (await real.newAdmin()).phone,
    codeFor: (phone, ask) => codeSentTo(real, phone, ask),
  },
  { name: "the mock", url: mock.url, adminPhone: PHONES.admin, codeFor: (_phone, ask) => ask().then(() => CODE) },
];

const today = domain.seoulDay(new Date());
const MOURNER = { name: "홍상주", relation: "아들" };
const ACCOUNT = { bank: "004", number: "0000-0000-0000", holder: "홍상주" };
const clipOf = (seconds) =>
  execFileSync("ffmpeg", [
    ..."-v error -f lavfi -i color=size=64x48:rate=1 -f mp4 -movflags frag_keyframe+empty_moov -t".split(" "),
    `${seconds}`,
    "-",
  ]);
const verdict = ({ status, body }) => `${status} ${body.error?.code ?? "ok"}`;

describe.each(SERVERS)("$name", async ({ url, adminPhone, codeFor }) => {
  const nobody = createClient(url);

  async function signIn(identifier) {
    const code = await codeFor(identifier, () => nobody.post("/auth/code", { identifier }));
    return createClient(url, (await nobody.post("/auth/verify", { identifier, code })).body.token);
  }
  const admin = await signIn(adminPhone);

  async function newHall() {
    const chiefMournerPhone = newPhone();
    const form = { deceasedName: "홍길동", room: "1호실", startDate: today, endDate: today, chiefMournerPhone };
    const { id } = (await admin.post("/halls", form)).body;
    const [family, path] = [await signIn(chiefMournerPhone), `/halls/${id}`];
    const edit = (changes, ageMs = 0) => family.patch(`${path}/notice`, { changes, ageMs });
    const publish = () => edit({ mourners: [MOURNER] }).then(() => family.post(`${path}/notice/publish`));
    return { id, path, family, edit, publish };
  }

  test("locks sign-in after five wrong codes", async () => {
    const identifier = newPhone();
    const tries = [];
    while (tries.length < 6) tries.push(verdict(await nobody.post("/auth/verify", { identifier, code: "111111" })));
    expect(tries).toEqual([...Array(5).fill("400 wrong_code"), "429 sign_in_locked"]);
  });

  test("signs in with an e-mail address that its owner has proved", async () => {
    const { id, family } = await newHall();
    const email = `${id}@example.com`;
    const code = await codeFor(email, () => family.post("/me/email/code", { email }));
    expect(verdict(await family.post("/me/email", { email, code }))).toBe("200 ok");
    expect((await (await signIn(email)).get("/me")).body).toMatchObject({ email, hallIds: [id] });
  });

  test("pages a short list only when it is asked to, and reads a blank value as none", async () => {
    const banks = async (query) => (await nobody.get(`/banks?${query}`)).body;
    const [whole, first] = [await banks("limit=&cursor="), await banks("limit=20")];
    const rest = await banks(`limit=20&cursor=${first.nextCursor}`);
    expect([first.items.length, rest.nextCursor, whole.nextCursor]).toEqual([20, null, null]);
    expect([...first.items, ...rest.items]).toEqual(whole.items);
    expect(verdict(await nobody.get("/banks?limit=301"))).toBe("400 invalid_input");
    expect(verdict(await admin.get("/halls?q=&status=&limit=&cursor="))).toBe("200 ok");
  });

  test("answers every read of a hall in its declared shape", async () => {
    const { id } = await newHall();
    const reads = Object.values(domain).filter(
      (each) => each.method === "GET" && each.response && each.path.startsWith("/halls/:id"),
    );
    expect(reads.length).toBeGreaterThan(15);
    for (const { path, response } of reads) {
      const { status, body } = await admin.get(domain.fillPath(path, { id }));
      expect({ path, status, body }).toEqual({ path, status: 200, body: response.safeParse(body).data });
    }
  });

  test("enforces roles, ownership and the archive", async () => {
    const [{ family, path, edit }, other] = [await newHall(), await newHall()];
    expect(verdict(await nobody.get(path))).toBe("401 sign_in_needed");
    expect(verdict(await family.get("/sales"))).toBe("403 forbidden");
    expect(verdict(await family.get(other.path))).toBe("404 not_found");
    await admin.patch(path, { status: "archived" });
    expect(verdict(await edit({ message: "늦은 글" }))).toBe("409 hall_archived");
  });

  test("keeps the last edit of a notice, and refuses what can't stand", async () => {
    const { family, path, edit, publish } = await newHall();
    await edit({ message: "나중 글", accounts: [ACCOUNT] });
    expect((await edit({ message: "먼저 쓴 글", room: "2호실" }, 60_000)).body).toMatchObject({
      message: "나중 글",
      accounts: [{ number: "000000000000" }],
    });
    expect(verdict(await edit({ accounts: Array(6).fill(ACCOUNT) }))).toBe("400 invalid_input");
    expect(verdict(await family.post(`${path}/notice/publish`))).toBe("400 invalid_input");
    expect((await publish()).body).toMatchObject({ state: "published", publicUrl: expect.stringContaining("/n/") });
  });

  test("sends a published notice once to each number", async () => {
    const { family, path, publish } = await newHall();
    const recipients = ["010-0000-0101", "01000000101", "123"].map((phone) => ({ phone }));
    const send = () => family.post(`${path}/notice/sends`, { recipients });
    expect(verdict(await send())).toBe("409 notice_not_published");
    await publish();
    expect((await send()).body.items).toHaveLength(2);
    await expect
      .poll(async () => (await family.get(`${path}/notice/sends/summary`)).body.counts)
      .toEqual({ queued: 0, sent: 1, failed: 0, invalid: 1 });
  });

  test("announces a guest's message, and keeps its words", async () => {
    const { family, path, publish } = await newHall();
    const { publicSlug } = (await publish()).body;
    const stream = await family.listen(`${path}/events`);
    const { latest } = (await family.get("/me/alerts")).body;
    await nobody.post(`/n/${publicSlug}/condolences`, { kind: "message", name: "성춘향", body: "명복을 빕니다." });
    await expect
      .poll(() => stream.events)
      .toContainEqual(expect.objectContaining({ name: "change", alert: "new_condolence" }));
    stream.close();
    expect((await family.get(`/me/alerts?after=${latest}`)).body.alerts).toMatchObject([{ alert: "new_condolence" }]);
    const [{ id }] = (await family.get(`${path}/condolences?q=ㅅㅊㅎ`)).body.items;
    expect(verdict(await family.patch(`/condolences/${id}`, { body: "고친 글" }))).toBe("409 words_are_permanent");
    expect((await family.patch(`/condolences/${id}`, { hidden: true })).body.hidden).toBe(true);
  });

  test("takes a photo, and makes a video of it", async () => {
    const { id: hallId, family } = await newHall();
    const upload = (bytes) => {
      const form = new FormData();
      form.append("hallId", hallId);
      form.append("kind", "photo");
      form.append("file", new Blob([bytes]), "photo.jpg");
      return family.post("/media", form);
    };
    expect(verdict(await upload("just words"))).toBe("415 not_media");
    expect(verdict(await upload(clipOf(90)))).toBe("400 video_too_long");
    expect((await upload(clipOf(3))).body).toMatchObject({ kind: "video", durationSec: 3, width: 64, height: 48 });
    const { body: photo } = await upload(
      await sharp({ create: { width: 640, height: 480, channels: 3, background: "#789" } })
        .jpeg()
        .toBuffer(),
    );
    expect(photo).toMatchObject({ kind: "photo", width: 640, height: 480 });
    const create = (expectedPrice) =>
      family.post("/videos", { hallId, itemIds: [photo.id], musicId: "arirang", expectedPrice });
    await admin.put("/prices", { video: 100_000, monitor: 0 });
    expect(verdict(await create(0))).toBe("409 price_changed");
    const { body: video } = await create(100_000);
    await expect
      .poll(async () => (await family.get(`/videos/${video.id}`)).body)
      .toMatchObject({ state: "ready", progress: 100, url: expect.any(String) });
    expect(verdict(await family.post(`/videos/${video.id}/retry`))).toBe("409 video_not_failed");
  });

  test("bills a repeated gift batch once, and not after a refund", async () => {
    const { id, family, path } = await newHall();
    const batch = (count) => ({
      templateId: "lily",
      greeting: "감사합니다",
      itemId: "towels",
      recipients: Array.from({ length: count }, () => ({ phone: newPhone() })),
    });
    expect(verdict(await family.post(`${path}/gift-batches`, batch(101)))).toBe("400 too_many_recipients");
    const two = batch(2);
    const order = () => family.post(`${path}/gift-batches`, two, { "idempotency-key": id });
    expect((await order()).body).toEqual((await order()).body);
    const { items } = (await family.get(`${path}/orders`)).body;
    expect(items.map(({ history }) => history[0].status)).toEqual(["address_pending", "address_pending"]);
    await admin.post(`/orders/${items[0].id}/settlement`, { settlement: "refunded" });
    const { halls } = (await admin.get("/sales")).body;
    expect(halls.find(({ hallId }) => hallId === id).gifts).toEqual({ count: 1, sum: 15_000 });
  });

  test("feeds a paired display, until a message is hidden or the display is unpaired", async () => {
    const { path, publish } = await newHall();
    const { publicSlug } = (await publish()).body;
    const { pairCode } = (await admin.post(`${path}/displays`, {})).body;
    const display = createClient(url, (await nobody.post("/display/pair", { pairCode })).body.token);
    const stream = await display.listen("/display/events");
    const showing = () => stream.events.findLast(({ name }) => name === "feed").messages;
    await nobody.post(`/n/${publicSlug}/condolences`, { kind: "message", name: "성춘향", body: "편히 쉬세요" });
    await expect
      .poll(showing)
      .toEqual([{ id: expect.any(String), name: "성춘향", relation: null, body: "편히 쉬세요" }]);
    await admin.patch(`/condolences/${showing()[0].id}`, { hidden: true });
    await expect.poll(showing).toEqual([]);
    expect((await display.get("/display/feed")).body).toMatchObject({ hall: { room: "1호실" }, messages: [] });

    await admin.delete(`/displays/${(await admin.get(`${path}/monitor`)).body.displays[0].id}`);
    await expect.poll(() => stream.ended).toBe(true);
    expect(verdict(await display.get("/display/feed"))).toBe("401 sign_in_needed");
  });

  test("marks an example price until an admin saves it", async () => {
    const honey = async () => (await admin.get("/gift-items")).body.items.find(({ id }) => id === "honey");
    await admin.patch("/gift-items/honey", { active: true });
    expect((await honey()).examplePrice).toBe(true);
    await admin.patch("/gift-items/honey", { price: (await honey()).price });
    expect((await honey()).examplePrice).toBe(false);
  });

  test("takes a pairing code once", async () => {
    const { path } = await newHall();
    const { pairCode } = (await admin.post(`${path}/displays`, {})).body;
    expect(verdict(await nobody.post("/display/pair", { pairCode }))).toBe("200 ok");
    expect(verdict(await nobody.post("/display/pair", { pairCode }))).toBe("400 wrong_pair_code");
    expect((await admin.get(`${path}/monitor`)).body.displays).toMatchObject([{ online: true }]);
  });
});

describe("the mock alone", async () => {
  const nobody = createClient(mock.url);
  const { token, user } = (await nobody.post("/auth/verify", { identifier: PHONES.pastFamily, code: CODE })).body;
  const family = createClient(mock.url, token);
  const path = `/halls/${user.hallIds[0]}`;

  test("delivers an order by its timer", async () => {
    const steps = async () => (await family.get(`${path}/orders`)).body.items[0].history.map(({ status }) => status);
    await expect.poll(steps).toEqual(["address_pending", "ordered", "shipped", "delivered"]);
  });

  test("signs its canned people in by e-mail, with a code that lasts ten minutes", async () => {
    const verify = () => nobody.post("/auth/verify", { identifier: EMAILS.admin, code: CODE });
    await nobody.post("/auth/code", { identifier: EMAILS.admin });
    vi.setSystemTime(Date.now() + domain.LIMITS.signInCodeMs);
    const late = await verify().finally(vi.useRealTimers);
    expect([verdict(late), (await verify()).body.role]).toEqual(["400 code_expired", "admin"]);
  });

  test("fails the named call as often as it was asked to", async () => {
    await nobody.post("/mock/faults", { fault: 500, path: "/me", times: 1 });
    const verdicts = [await family.get(path), await family.get("/me"), await family.get("/me")].map(verdict);
    expect(verdicts).toEqual(["200 ok", "500 server_fault", "200 ok"]);
  });

  test("says so where it can't do a thing", async () => {
    expect(verdict(await family.get(`${path}/export?format=zip`))).toBe("409 not_in_mock");
  });
});
