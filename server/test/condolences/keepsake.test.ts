import { formatPhone } from "@memorial/domain";
import excel from "exceljs";
import JSZip from "jszip";
import { execFileSync } from "node:child_process";
import { rm } from "node:fs/promises";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { storeBytes, storedPath } from "../../src/lib/storage";
import { serverForThisFile } from "../support";
import { addSampleRecords } from "./samples";

const server = await serverForThisFile();

const AWKWARD = [
  { name: "=1+1", relation: "@SUM(A1)", body: '=HYPERLINK("x")\n+둘째 줄 _x0041_' },
  { name: "<b>굵게</b>", body: "<script>alert(1)</script> <template></template> ) Tj (" },
  { name: "金哲洙", body: "謹弔 삼가 冥福을 빕니다 🙏🏻 🕯️ 👨‍👩‍👧 🇰🇷 さようなら Прощайте" },
  { name: "긴글", body: "가나다라마바사아자차".repeat(100) },
  { name: "가족만", body: "가족에게만 드리는 말씀", familyOnly: true },
  { name: "숨긴이", body: "숨겨진 글입니다", hidden: true },
  { name: "멀리서", kind: "remote", body: "멀리서 마음을 전합니다" },
  { name: "방문객", kind: "inperson", body: "직원의 메모" },
];

const picture = (background) =>
  sharp({ create: { width: 30, height: 40, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function fullHall() {
  const { hall, admin, family } = await server.newHall();
  const [hallId, createdAt] = [hall.id, new Date()];
  const changes = { message: "와 주셔서 고맙습니다.", mourners: [{ name: "홍상주", relation: "아들" }] };
  await family.patch(`/halls/${hallId}/notice`, { changes });
  const awkward = AWKWARD.map((fields) => ({ hallId, createdAt, kind: "message", ...fields }));
  await server.db.insertInto("condolences").values(awkward).execute();
  const records = [...awkward, ...(await addSampleRecords(server.db, hallId, { messages: 320, visits: 40 }))];

  const files = { portrait: await picture("navy"), photo: await picture("gray"), video: Buffer.from(`film ${hallId}`) };
  const portraitKey = await storeBytes(server.services, files.portrait, "jpg");
  await server.db.updateTable("notices").set({ portraitKey }).where("hallId", "=", hallId).execute();
  const storageKey = await storeBytes(server.services, files.photo, "jpg");
  const photo = { hallId, kind: "photo", order: 0, caption: "칠순 잔치", storageKey, createdAt };
  const upload = { thumbnailKey: storageKey, uploadSha256: "", fileName: "a.jpg", width: 30, height: 40 };
  await server.db
    .insertInto("mediaItems")
    .values({ ...photo, ...upload })
    .execute();
  const outputKey = await storeBytes(server.services, files.video, "mp4");
  const video = { hallId, itemIds: [], musicId: "none", state: "ready", outputKey, createdAt };
  await server.db.insertInto("memorialVideos").values(video).execute();

  await server.db.updateTable("halls").set({ status: "archived" }).where("id", "=", hallId).execute();
  const download = (format, person = family, headers?) =>
    person.get(`/halls/${hallId}/export?format=${format}`, headers);
  return { admin, records, files, download };
}

const textOf = (pdf) => execFileSync("pdftotext", ["-raw", "-", "-"], { input: pdf, encoding: "utf8" });
const squeezed = (text) => text.replace(/[\s\uFE0F]/g, "");

describe("an archived hall's keepsake", async () => {
  const { admin, records, files, download } = await fullHall();

  test("as a spreadsheet holds every record, and nothing but text", async () => {
    const { body, headers } = await download("xlsx");
    expect(decodeURIComponent(headers.get("content-disposition"))).toContain("故 홍길동 님 조문객 명단.xlsx");
    const [visits, messages] = (await new excel.Workbook().xlsx.load(body)).worksheets;
    const read = (sheet, bodyColumn) =>
      sheet.getRows(2, sheet.rowCount - 1).map((row) => [1, 2, 3, bodyColumn].map((n) => row.getCell(n).value));
    const cellsOf = (isMessage) =>
      records
        .filter(({ kind }) => (kind === "message") === isMessage)
        .map(({ name, relation = null, phone, body }) => [name, relation, phone ? formatPhone(phone) : null, body]);
    expect(read(messages, 6)).toEqual(cellsOf(true));
    expect(read(visits, 7)).toEqual(cellsOf(false));
    expect(messages.getCell("C10").numFmt).toBe("@");
    for (const sheet of (await JSZip.loadAsync(body)).file(/worksheets\/sheet/)) {
      expect(await sheet.async("string")).not.toMatch(/<f[ >]|<hyperlink/);
    }
  });

  test("as a spreadsheet follows the reader's language", async () => {
    const { body } = await download("xlsx", admin, { "accept-language": "en" });
    const { worksheets } = await new excel.Workbook().xlsx.load(body);
    expect(worksheets.map((sheet) => sheet.name)).toEqual(["Visit records", "Messages"]);
  });

  test("as a book holds the portrait, the notice and every word not hidden, and no number or note", async () => {
    const { body } = await download("pdf");
    expect(body.includes(files.portrait)).toBe(true);
    const book = squeezed(textOf(body).replace(/^\f?(\d+ +故.*추모록|故.*추모록 +\d+)$/gm, ""));
    for (const words of ["故 홍길동 님께서 별세", "아들 홍상주", "와 주셔서 고맙습니다."]) {
      expect(book).toContain(squeezed(words));
    }
    for (const { kind, name, relation, body: words, familyOnly } of records.filter((record) => !record.hidden)) {
      const signature = [familyOnly && "가족에게", relation, name].filter(Boolean).join("·");
      expect(book).toContain(squeezed(kind === "inperson" ? name : words + signature));
    }
    expect(book).not.toMatch(/숨긴이|숨겨진|직원의메모|010-?2000|□/);
  });

  test("as a ZIP holds a page that needs no server, the media and every record", async () => {
    const zip = await JSZip.loadAsync((await download("zip", admin)).body, { checkCRC32: true });
    const json = await zip.file("records.json").async("string");
    expect(JSON.parse(json).condolences).toMatchObject(records.map(({ createdAt: _, ...fields }) => fields));
    expect(await zip.file("portrait.jpg").async("nodebuffer")).toEqual(files.portrait);

    const page = await zip.file("index.html").async("string");
    expect(page.match(/<article>/g)).toHaveLength(records.length);
    expect(page).toContain("&lt;script&gt;alert(1)&lt;/script&gt;");
    expect(page + json).not.toContain(server.url);
    expect(page).not.toContain("<script");
    const sources = new Set([...page.matchAll(/src="([^"]+)"/g)].map(([, source]) => source));
    expect([...sources]).toEqual(["portrait.jpg", "memorial-video.mp4", "photos/001.jpg"]);
    for (const source of sources) expect(zip.file(source)).not.toBeNull();
  });

  test("is for the hall's own people, in a known format", async () => {
    expect((await download("zip", server.nobody)).status).toBe(401);
    expect((await download("zip", await server.newAdmin())).status).toBe(404);
    expect((await download("csv")).body.error.fields.format).toContain("xlsx");
  });
});

test("a hall with no records still makes all three", async () => {
  const { hall, family } = await server.newHall();
  const download = async (format) => (await family.get(`/halls/${hall.id}/export?format=${format}`)).body;
  const [pdf, xlsx, zip] = await Promise.all(["pdf", "xlsx", "zip"].map(download));
  expect(textOf(pdf)).toContain("홍길동");
  expect((await new excel.Workbook().xlsx.load(xlsx)).worksheets.map((sheet) => sheet.rowCount)).toEqual([1, 1]);
  const json = await (await JSZip.loadAsync(zip)).file("records.json").async("string");
  expect(JSON.parse(json).condolences).toEqual([]);
});

test("the book owns up to a character that no font has", async () => {
  const { hall, family } = await server.newHall();
  const message = { hallId: hall.id, kind: "message", name: "솜차이", body: "ሰ 𝐑𝐈𝐏\u200B", createdAt: new Date() };
  await server.db.insertInto("condolences").values(message).execute();
  const book = textOf((await family.get(`/halls/${hall.id}/export?format=pdf`)).body);
  expect(book).toContain("□ RIP");
  expect(book).toContain("글꼴에 없는 글자");
});

test("the book prints Chinese, Thai, Khmer, Nepali and Arabic", async () => {
  const { hall, family } = await server.newHall();
  const bodies = ["节哀顺变，我们永远怀念您", "ขอแสดงความเสียใจด้วยค่ะ", "សូមចូលរួមរំលែកទុក្ខ", "हार्दिक श्रद्धाञ्जली", "رحمه الله"];
  const messages = bodies.map((body) => ({
    hallId: hall.id,
    kind: "message",
    name: "손님",
    body,
    createdAt: new Date(),
  }));
  await server.db.insertInto("condolences").values(messages).execute();
  const book = textOf((await family.get(`/halls/${hall.id}/export?format=pdf`)).body);
  expect(book).not.toContain("□");
  for (const words of [bodies[0], "ขอแสดง", "رحمه"]) expect(book).toContain(words);
});

test("a lost file is named, and doesn't hold back the words", async () => {
  const { hall, family } = await server.newHall();
  const portraitKey = await storeBytes(server.services, await picture("olive"), "jpg");
  await server.db.updateTable("notices").set({ portraitKey }).where("hallId", "=", hall.id).execute();
  await rm(storedPath(server.services.settings, portraitKey));
  const zip = await JSZip.loadAsync((await family.get(`/halls/${hall.id}/export?format=zip`)).body);
  expect(JSON.parse(await zip.file("records.json").async("string")).missingFiles).toEqual(["portrait.jpg"]);
});

test("a writer that fails never gives a file that looks whole", async () => {
  const { hall, family } = await server.newHall();
  const portraitKey = await storeBytes(server.services, Buffer.from("not a picture"), "jpg");
  await server.db.updateTable("notices").set({ portraitKey }).where("hallId", "=", hall.id).execute();
  const outcome = await family.get(`/halls/${hall.id}/export?format=pdf`).catch(() => ({ status: "cut off" }));
  expect([500, "cut off"]).toContain(outcome.status);
});

test("downloads that are abandoned free their places", async () => {
  const { hall, family } = await server.newHall();
  const portraitKey = await storeBytes(server.services, Buffer.alloc(64 * 1024 * 1024), "jpg");
  await server.db.updateTable("notices").set({ portraitKey }).where("hallId", "=", hall.id).execute();
  const path = `/halls/${hall.id}/export?format=`;
  const start = () => fetch(`${server.url}${path}zip`, { headers: { authorization: `Bearer ${family.token}` } });
  const unread = await Promise.all([start(), start(), start()]);
  expect((await family.get(`${path}xlsx`)).status).toBe(429);
  for (const answer of unread) await answer.body.cancel();
  await expect.poll(async () => (await family.get(`${path}xlsx`)).status, { timeout: 20_000 }).toBe(200);
});
