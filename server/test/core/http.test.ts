import { addDays, HOUR_MS, seoulDay } from "@memorial/domain";
import { expect, test } from "vitest";
import { fileUrl } from "../../src/lib/signed-url";
import { storeBytes } from "../../src/lib/storage";
import { newPhone, serverForThisFile } from "../support";

const server = await serverForThisFile();
const today = seoulDay(new Date());
const hallForm = () => ({
  deceasedName: "홍길동",
  room: "1호실",
  startDate: today,
  endDate: addDays(today, 2),
  chiefMournerPhone: newPhone(),
});

test("a repeated Idempotency-Key returns the first answer, also when the repeats arrive together", async () => {
  const admin = await server.newAdmin();
  const form = hallForm();
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => admin.post("/halls", form, { "idempotency-key": "k" })));
  expect(answers.map((answer) => answer.status)).toEqual([201, 201, 201, 201, 201]);
  expect(new Set(answers.map((answer) => answer.body.id)).size).toBe(1);
  expect((await admin.get("/halls")).body.items).toHaveLength(1);
  expect((await admin.post("/halls", hallForm(), { "idempotency-key": "k" })).status).toBe(409);

  const colleague = await server.newAdmin();
  expect((await colleague.post("/halls", form, { "idempotency-key": "k" })).body.id).not.toBe(answers[0].body.id);
});

test("a refusal names each field, in the caller's language", async () => {
  const admin = await server.newAdmin();
  const form = { ...hallForm(), deceasedName: " ", chiefMournerPhone: "02-345-6789" };
  const korean = await admin.post("/halls", form);
  expect(korean.status).toBe(400);
  expect(korean.body.error.fields).toEqual({ deceasedName: "입력해 주세요.", chiefMournerPhone: expect.any(String) });
  const english = await admin.post("/halls", form, { "accept-language": "en-US" });
  expect(english.body.error.fields.deceasedName).toBe("This is required.");
});

test("a name that shows nothing is blank, and a word processor's line break stays a break", async () => {
  const admin = await server.newAdmin();
  const named = async (deceasedName) => (await admin.post("/halls", { ...hallForm(), deceasedName })).body;
  for (const blank of ["\u200B", "\u3164 \u3164", "\u2800\uFE0F"]) {
    expect((await named(blank)).error?.fields).toEqual({ deceasedName: "입력해 주세요." });
  }
  const { id, deceasedName } = await named("Mary\vO'Neil");
  expect(deceasedName).toBe("Mary O'Neil");
  const changes = { message: "하나\v둘\u2028셋 👨‍👩‍👧" };
  expect((await admin.patch(`/halls/${id}/notice`, { changes })).body.message).toBe("하나\n둘\n셋 👨‍👩‍👧");

  await server.db.updateTable("halls").set({ room: "\u3164" }).where("id", "=", id).execute();
  expect((await admin.get(`/halls/${id}/notice`)).body.room).toBe("\u3164");
});

test("a refusal says what is wrong with a date, a field's name or a body's type", async () => {
  const { admin, hall } = await server.newHall();
  const reason = async (path, body) => (await admin.patch(`/halls/${hall.id}${path}`, body)).body.error.message;
  expect(await reason("", { endDate: "2027-02-29" })).toContain("달력에 있는 날짜");
  expect(await reason("/notice", { changes: { mesage: "" } })).toContain("mesage");
  expect(await reason("", new FormData())).toContain("multipart");
});

test("a browser that opens a wrong address gets a page, and a program gets JSON", async () => {
  const accept = "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8";
  const page = await server.nobody.get("/n/link/cut/short", { accept });
  expect([page.status, page.body]).toEqual([404, expect.stringContaining("열 수 없는 주소입니다")]);
  expect((await server.nobody.get("/n/link/cut/short")).body.error.code).toBe("not_found");
});

test("broken, oversized and deeply nested bodies are refused", async () => {
  const { token } = await server.newAdmin();
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
  const statusOf = async (body) => (await fetch(`${server.url}/halls`, { method: "POST", headers, body })).status;
  expect(await statusOf("{")).toBe(400);
  expect(await statusOf(JSON.stringify({ room: "x".repeat(600_000) }))).toBe(413);
  expect(await statusOf(`{"room":${"[".repeat(100_000)}${"]".repeat(100_000)}}`)).toBe(400);
});

test("a server that is not public refuses what came through a proxy", async () => {
  expect((await server.nobody.get("/health")).status).toBe(200);
  expect((await server.nobody.get("/health", { "x-forwarded-for": "203.0.113.9" })).status).toBe(403);
});

test("OpenAPI is generated from the routes", async () => {
  const { body } = await server.nobody.get("/openapi.json");
  const form = body.paths["/halls"].post.requestBody.content["application/json"].schema;
  expect(form.required).toContain("chiefMournerPhone");
});

test("a hall's stream carries its own changes and no other hall's", async () => {
  const [ours, theirs] = [await server.newHall(), await server.newHall()];
  const stream = await ours.family.listen(`/halls/${ours.hall.id}/events`);
  await theirs.admin.patch(`/halls/${theirs.hall.id}`, { room: "2호실" });
  await ours.admin.patch(`/halls/${ours.hall.id}`, { room: "3호실" });
  await expect.poll(() => stream.events).toContainEqual({ name: "change", hallId: ours.hall.id, topic: "hall" });
  expect(stream.events.filter((event) => event.hallId === theirs.hall.id)).toEqual([]);
  stream.close();
});

test("a signed link serves its file with Range, until it is altered or expires", async () => {
  const url = fileUrl(server.services, await storeBytes(server.services, Buffer.from("0123456789"), "mp4"));
  const part = await server.nobody.get(url, { range: "bytes=2-4" });
  expect([part.status, String(part.body), part.headers.get("content-type")]).toEqual([206, "234", "video/mp4"]);
  expect((await server.nobody.get(url.replace("expires=", "expires=9"))).status).toBe(404);
  server.clock.advance(13 * HOUR_MS);
  expect((await server.nobody.get(url)).status).toBe(404);
});
