import { DAY_MS, LIMITS } from "@memorial/domain";
import { sql } from "kysely";
import { gzipSync } from "node:zlib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { storeBytes } from "../../src/lib/storage";
import { FUNERAL_HOME, serverForThisFile } from "../support";
import { anAccount, MOURNER, newNotice } from "./support";

const server = await serverForThisFile();
const { nobody } = server;

const REACHABLE = { accounts: [anAccount()], mourners: [{ ...MOURNER, phone: "010-5555-0001" }] };
const MESSAGE = { kind: "message", name: "김조문", body: "편히 쉬세요." };

async function newPage(changes = {}) {
  const parts = await newNotice(server);
  const notice = await parts.publish(changes);
  const url = notice.publicUrl;
  return {
    ...parts,
    notice,
    url,
    html: async () => (await nobody.get(url)).body,
    post: (body) => nobody.post(`${url}/condolences`, body),
    postForm: (fields) => nobody.post(`${url}/condolences`, new URLSearchParams(fields)),
    records: async () => (await parts.family.get(`/halls/${parts.hall.id}/condolences?limit=300`)).body.items,
  };
}

describe("the link", () => {
  test("a draft opens only by its signed preview", async () => {
    const { read } = await newNotice(server);
    const { publicSlug, previewUrl } = await read();
    for (const rest of ["", "/preview", "/messages", "/card.jpg", "/departure.ics"])
      expect((await nobody.get(`/n/${publicSlug}${rest}`)).status, rest).toBe(404);
    expect((await nobody.post(`/n/${publicSlug}/condolences`, MESSAGE)).status).toBe(404);
    expect((await nobody.get(previewUrl)).body).toContain("故 홍길동");
    expect((await nobody.get("/n/a%00b")).status).toBe(404);
  });

  test("taking it down and replacing it work at once", async () => {
    const { url, family, path } = await newPage();
    expect((await nobody.get(url)).status).toBe(200);
    await family.post(`${path}/unpublish`);
    expect((await nobody.get(url)).status).toBe(404);
    await family.post(`${path}/publish`);
    expect((await nobody.get(url)).status).toBe(200);
    const { publicUrl } = (await family.post(`${path}/replace-link`)).body;
    expect([(await nobody.get(url)).status, (await nobody.get(publicUrl)).status]).toEqual([404, 200]);
  });

  test("has a chat preview with an 800×400 card and no time on it", async () => {
    const { html, notice, edit } = await newPage({ departure: { day: "2027-01-08", time: "07:00" } });
    const [head] = (await html()).split("<body>");
    expect(head).toContain(`<meta property="og:image" content="${notice.cardUrl}"/>`);
    expect(head).toContain("noindex");
    expect(head).not.toContain("7시");
    expect(await sharp((await nobody.get(notice.cardUrl)).body).metadata()).toMatchObject({ width: 800, height: 400 });
    expect((await edit({ deceasedName: "홍길순" })).body.cardUrl).not.toBe(notice.cardUrl);
  });
});

describe("the page", () => {
  test("shows each edit and each hiding as soon as its call returns, even while others read", async () => {
    const { html, edit, post, records, family } = await newPage();
    for (let round = 0; round < 15; round++) {
      await Promise.all([html(), edit({ message: `고친 글 ${round}.` }), html()]);
      expect(await html()).toContain(`고친 글 ${round}.`);
    }
    await post(MESSAGE);
    expect(await html()).toContain(MESSAGE.body);
    await family.patch(`/condolences/${(await records())[0].id}`, { hidden: true });
    expect(await html()).not.toContain(MESSAGE.body);
  });

  test("stays fresh while live events are interrupted", async () => {
    const { html, edit } = await newPage();
    await html();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(server.db);
    await edit({ message: "끊긴 사이에 고친 글" });
    expect(await html()).toContain("끊긴 사이에 고친 글");
  });

  test("answers a browser that has it with 304", async () => {
    const { url } = await newPage();
    const { headers } = await nobody.get(url);
    expect(headers.get("content-encoding")).toBe("gzip");
    expect((await nobody.get(url, { "if-none-match": headers.get("etag") })).status).toBe(304);
    expect((await nobody.get(url, { "accept-encoding": "identity" })).headers.get("content-encoding")).toBeNull();
  });

  test("follows the family's faith and wishes", async () => {
    const wishes = { faith: "protestant", title: "권사", declinesMoney: true, declinesWreaths: true };
    const page = await (await newPage({ ...wishes, ...REACHABLE })).html();
    expect(page).toContain("故 홍길동 권사님께서 소천하셨기에 삼가 알려드립니다.");
    expect(page).toContain("부의금과 화환은 정중히 사양합니다.");
    expect(page).not.toMatch(new RegExp(`명복|조의를|謹弔|${anAccount().number}`));
  });

  test("shows markup in any field as text", async () => {
    const markup = '"><i onclick=x>&';
    const texts = ["deceasedName", "room", "title", "restingPlace", "schedule", "message"];
    const { html, post, postForm } = await newPage({
      ...Object.fromEntries(texts.map((field) => [field, markup])),
      mourners: [{ name: markup, relation: markup }],
      accounts: [{ ...anAccount(), holder: markup }],
    });
    await post({ kind: "message", name: markup, relation: markup, body: markup });
    const refused = await postForm({ kind: "message", name: markup, body: markup, phone: markup });
    for (const page of [await html(), refused.body]) {
      expect(page).toContain("&quot;&gt;&lt;i onclick=x&gt;&amp;");
      expect(page).not.toContain("<i ");
    }
  });

  test("is under 25 KB compressed with every field full and long messages, which page back in full", async () => {
    let seed = 1;
    const noise = (length) =>
      Array.from({ length }, () => String.fromCharCode(0xac00 + ((seed = (seed * 48271) % 2147483647) % 11172))).join(
        "",
      );
    const { html, post } = await newPage({
      message: noise(1000),
      schedule: noise(1000),
      accounts: [0, 1, 2, 3, 4].map(anAccount),
      mourners: Array.from({ length: 30 }, () => ({ name: noise(3), relation: "손자" })),
    });
    for (let index = 0; index < 25; index++) await post({ ...MESSAGE, name: `조문객${index}`, body: noise(1000) });

    let page = await html();
    expect(gzipSync(page).length).toBeLessThan(25_000);
    expect(page).not.toContain("@font-face");
    const names = [];
    while (page) {
      names.push(...page.match(/조문객\d+/g));
      const next = /href="([^"]+cursor=\d+)"/.exec(page)?.[1];
      page = next && (await nobody.get(next)).body;
    }
    expect(names).toEqual(Array.from({ length: 25 }, (_, index) => `조문객${24 - index}`));
  });

  test("plays only a finished video of its own hall", async () => {
    const [{ edit, html, hall, url }, other] = [await newPage(), await newPage()];
    const outputKey = await storeBytes(server.services, Buffer.from("a film's bytes"), "mp4");
    const video = { hallId: hall.id, itemIds: [], musicId: "none", createdAt: new Date(), outputKey };
    const { id } = await server.db.insertInto("memorialVideos").values(video).returning("id").executeTakeFirst();
    expect((await edit({ videoId: id })).status).toBe(409);
    await server.db.updateTable("memorialVideos").set({ state: "ready" }).where("id", "=", id).execute();
    expect((await other.edit({ videoId: id })).status).toBe(404);
    expect((await nobody.get(`${url}/files/${outputKey}`)).status).toBe(404);

    await edit({ videoId: id });
    const source = /<video src="([^"]+)"/.exec(await html())[1];
    expect((await nobody.get(source, { range: "bytes=0-3" })).status).toBe(206);
  });

  test("offers the departure to a calendar", async () => {
    const { url } = await newPage({
      departure: { day: "2027-01-08", time: "07:30" },
      restingPlace: "승화원; 추모공원".repeat(5),
    });
    const { body } = await nobody.get(`${url}/departure.ics`);
    expect(body).toContain("DTSTART:20270107T223000Z\r\n");
    expect(body.replaceAll("\r\n ", "")).toContain("승화원\\; 추모공원".repeat(5));
    for (const line of body.split("\r\n")) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  });
});

describe("the guest book", () => {
  test("a double tap posts once, and leads back to the message", async () => {
    const { postForm, records } = await newPage();
    const [first, second] = await Promise.all([postForm(MESSAGE), postForm(MESSAGE)]);
    expect([first.status, second.status]).toEqual([303, 303]);
    expect((await nobody.get(first.headers.get("location"))).body).toContain(MESSAGE.body);
    expect(await records()).toHaveLength(1);
  });

  test("a refused form keeps what was typed", async () => {
    const { postForm, records } = await newPage();
    const { status, body } = await postForm({ ...MESSAGE, phone: "010-5555-0002" });
    expect(status).toBe(400);
    for (const kept of [MESSAGE.name, MESSAGE.body, "010-5555-0002", "동의해 주세요"]) expect(body).toContain(kept);
    expect(await records()).toEqual([]);
  });

  test("numbers, private messages and remote condolences reach the family alone", async () => {
    const { post, postForm, html, records } = await newPage();
    await postForm({ ...MESSAGE, body: "가족께만", familyOnly: "true" });
    await post({ kind: "remote", name: "먼곳", body: "멀리서만" });
    await postForm({ ...MESSAGE, phone: "010-5555-0002", consent: "on" });
    expect(await html()).not.toMatch(/가족께만|먼곳|멀리서만|5555/);
    expect(await records()).toMatchObject([{ phone: "01055550002" }, { kind: "remote" }, { familyOnly: true }]);
  });

  test("a whole room on one address gets through, up to the ceiling", async () => {
    const { post, postForm, records } = await newPage();
    await Promise.all(Array.from({ length: 120 }, (_, index) => post({ ...MESSAGE, name: `조문객${index}` })));
    expect(await records()).toHaveLength(120);
    await server.db
      .updateTable("allowances")
      .set({ spent: LIMITS.guestPostsAnHour })
      .where("spent", "=", 120)
      .execute();
    const { status, body } = await postForm(MESSAGE);
    expect(status).toBe(429);
    expect(body).toContain(MESSAGE.body);
  });
});

describe("after the funeral", () => {
  const DETAILS = new RegExp(`${anAccount().number}|5555-?0001`);

  test("a closed hall says so and still takes messages; an archived one drops details and takes none", async () => {
    const { html, post, admin, hall } = await newPage(REACHABLE);
    expect(await html()).not.toContain("장례를 마쳤습니다");
    await admin.patch(`/halls/${hall.id}`, { status: "closed" });
    expect((await post(MESSAGE)).status).toBe(201);
    expect(await html()).toContain("장례를 마쳤습니다");
    expect(await html()).toMatch(DETAILS);

    await admin.patch(`/halls/${hall.id}`, { status: "archived" });
    expect(await html()).not.toMatch(DETAILS);
    expect(await html()).toContain(MESSAGE.body);
    expect((await post({ ...MESSAGE, name: "늦은이" })).status).toBe(409);
  });

  test("accounts and numbers leave 30 days after the end, unless the family extends that", async () => {
    const { html, family, path } = await newPage(REACHABLE);
    server.clock.advance(32 * DAY_MS);
    expect(await html()).toMatch(DETAILS);
    server.clock.advance(DAY_MS);
    expect(await html()).not.toMatch(DETAILS);
    await (await server.signedIn(family.phone)).post(`${path}/extend`);
    expect(await html()).toMatch(DETAILS);
  });
});

test("a change to the funeral home's details shows on a kept page at once", async () => {
  const { admin, html } = await newPage();
  for (const name of ["새이름장례식장", FUNERAL_HOME.name]) {
    await html();
    await admin.put("/funeral-home", { ...FUNERAL_HOME, name });
    expect(await html()).toContain(name);
  }
});
