import { once } from "node:events";
import { createServer } from "node:http";
import { request } from "node:https";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";
import { newDatabaseUrl } from "../support";
import { startBuiltServer } from "../support/built-server";
import { largestUpload } from "../support/largest-upload";
import { scratchForThisFile } from "./scratch";
import { freePort, startTlsFront } from "./tls-front";

const scratch = scratchForThisFile();
const gateway = createServer((_request, response) => response.writeHead(202).end("0: Accepted for delivery"));
await once(gateway.listen(0, "127.0.0.1"), "listening");
const server = await startBuiltServer({
  env: {
    PUBLIC_URL: "https://memorial.example.com",
    TRUST_PROXY: "127.0.0.1",
    SMS_URL: `http://127.0.0.1:${gateway.address().port}/cgi-bin/sendsms?username=u&password=gateway-secret`,
    DATABASE_URL: await newDatabaseUrl(),
  },
});
const port = await freePort();
const front = await startTlsFront(scratch.path("nginx"), port, new URL(server.url).host);
afterAll(async () => {
  await front.close();
  await server.close();
  gateway.close();
});
const { hall, admin, family } = await server.newHall({ deceasedName: "남궁가상" });

/** A call over TLS, through nginx. */
async function throughFront(path, form?: FormData) {
  const body = form && new Response(form);
  const headers = { authorization: `Bearer ${family.token}`, ...Object.fromEntries(body?.headers ?? []) };
  const call = request({ host: "127.0.0.1", port, path, ca: front.ca, method: form ? "POST" : "GET", headers });
  if (body) Readable.fromWeb(body.body).pipe(call);
  else call.end();
  return (await once(call, "response"))[0];
}

test("events pass through nginx as they happen", async () => {
  const stream = await throughFront(`/halls/${hall.id}/events`);
  let heard = "";
  stream.on("data", (chunk) => (heard += chunk));
  expect(stream.headers["strict-transport-security"]).toMatch(/max-age/);
  await expect.poll(() => heard).toContain("event: ready");
  await admin.patch(`/halls/${hall.id}`, { room: "2호실" });
  await expect.poll(() => heard).toContain('"topic":"hall"');
  stream.destroy();
});

test("a 500 MB clip passes through nginx", { timeout: 300_000 }, async () => {
  const form = await largestUpload(scratch.path("clip.mp4"), hall.id);
  const answer = await throughFront("/media", form);
  expect([answer.statusCode, await json(answer)]).toEqual([201, expect.objectContaining({ kind: "video" })]);
});

test("the log is one JSON object a line, with no name, number, words or key", async () => {
  const visit = { name: "제갈조문", phone: "01098765432", body: "편히 쉬소서" };
  expect((await admin.post(`/halls/${hall.id}/condolences`, visit)).status).toBe(201);
  await admin.get(`/halls/${hall.id}/condolences?q=${visit.phone}`);
  await server.nobody.post("/auth/code", { identifier: family.phone });
  await server.nobody.get("/g/a-private-card-token");
  await server.nobody.get("/openapi.json");
  await expect.poll(server.output).toContain("/openapi.json");

  const entries = server
    .output()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ route: "/halls/:id/condolences", status: 201 }));
  const secrets = [
    ...Object.values(visit),
    "남궁가상",
    family.phone,
    family.token,
    "a-private-card-token",
    "gateway-secret",
  ];
  expect(secrets.filter((secret) => server.output().includes(secret))).toEqual([]);
});
