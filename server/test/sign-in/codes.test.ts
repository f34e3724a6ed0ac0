import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from "@memorial/domain";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { spend } from "../../src/lib/allowance";
import { CODE_CEILINGS } from "../../src/sign-in/challenges";
import { staleChallengesQueue } from "../../src/sign-in/sweep";
import { createClient, newPhone, serverForThisFile } from "../support";
import { codeSentTo, otherThan } from "../support/codes";

const server = await serverForThisFile();
const ask = (identifier) => server.nobody.post("/auth/code", { identifier });
const verify = (identifier, code) =>
  server.nobody.post("/auth/verify", { identifier, code }, { "accept-language": "en" });
const codeFor = (phone, typed = phone) => codeSentTo(server, phone, () => ask(typed));
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const statuses = (answers) => answers.map((answer) => answer.status).sort();
const newMember = async () => (await server.signedIn(newPhone())).phone;

test("a number signs in however it is spelt, and the answer names the role and the halls", async () => {
  const { hall, admin, family } = await server.newHall();
  const [middle, last] = [family.phone.slice(3, 7), family.phone.slice(7)];
  for (const typed of [`010-${middle}-${last}`, `+82 10 ${middle} ${last}`, ` ０１０.${middle}.${last} `]) {
    const { status, body } = await verify(typed, await codeFor(family.phone, typed));
    expect([status, body.role, body.user.phone, body.user.hallIds]).toEqual([200, "family", family.phone, [hall.id]]);
    expect((await createClient(server.url, body.token).get(`/halls/${hall.id}`)).status).toBe(200);
  }
  expect((await verify(admin.phone, await codeFor(admin.phone))).body.role).toBe("admin");
  expect((await ask("02-345-6789")).body.error.fields).toHaveProperty("identifier");
});

test("a code works once, for its own number, and only until a newer one is sent", async () => {
  const [phone, other] = [await newMember(), await newMember()];
  const old = await codeFor(phone);
  let code = await codeFor(phone);
  while ([old, "000000"].includes(code)) code = await codeFor(phone);
  expect(statuses([await verify(phone, old), await verify(phone, "000000"), await verify(other, code)])).toEqual([
    400, 400, 400,
  ]);
  expect(statuses(await times(2, () => verify(phone, code)))).toEqual([200, 400]);
});

test("a code expires after 10 minutes", async () => {
  const [early, late] = [await newMember(), await newMember()];
  const codes = [await codeFor(early), await codeFor(late)];
  server.clock.advance(9 * MINUTE_MS);
  expect((await verify(early, codes[0])).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await verify(late, codes[1])).body.error.code).toBe("code_expired");
});

test("five wrong tries lock for 15 minutes, across new codes, and leave live sessions alone", async () => {
  const person = await server.signedIn(newPhone());
  const { phone } = person;
  const answers = [];
  for (let tries = 0; tries < 5; tries++) answers.push(await verify(phone, otherThan(await codeFor(phone))));
  expect(answers[3].body.error.message).toContain("1 try is left");
  expect(answers[4].body.error).toMatchObject({ code: "wrong_code", retryAfterSeconds: 900 });

  server.clock.advance(14 * MINUTE_MS);
  const code = await codeFor(phone);
  const locked = await verify(phone, code);
  expect([locked.status, locked.body.error.message]).toEqual([429, expect.stringContaining("1 minute")]);
  expect(Number(locked.headers.get("retry-after"))).toBeLessThanOrEqual(60);
  expect((await person.get("/me")).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await verify(phone, code)).status).toBe(200);
});

test("twenty parallel wrong codes count as five", async () => {
  const phone = await newMember();
  const code = await codeFor(phone);
  const answers = await times(20, () => verify(phone, otherThan(code)));
  expect(statuses(answers)).toEqual([...Array(5).fill(400), ...Array(15).fill(429)]);
  expect((await verify(phone, code)).status).toBe(429);
});

test("slow guessing is locked out until its week ends, even if the owner signs in meanwhile", async () => {
  const phone = await newMember();
  for (let wrong = 0; wrong < LIMITS.signInTriesAWeek; wrong += 4) {
    expect((await verify(phone, await codeFor(phone))).status).toBe(200);
    expect(statuses(await times(4, () => verify(phone, "123456")))).toEqual([400, 400, 400, 400]);
    server.clock.advance(6 * HOUR_MS);
  }
  await staleChallengesQueue.run(server.services, {}, undefined);
  const locked = await verify(phone, await codeFor(phone));
  expect([locked.status, locked.body.error.message]).toEqual([429, expect.stringContaining("5 days")]);
  server.clock.advance(5 * DAY_MS);
  expect((await verify(phone, await codeFor(phone))).status).toBe(200);
});

test("a stranger gets a member's answers at every step, and no text", async () => {
  const [member, stranger] = [await newMember(), newPhone()];
  async function story(phone) {
    const answers = [await verify(phone, "111111"), await ask(phone)];
    server.clock.advance(11 * MINUTE_MS);
    answers.push(await verify(phone, "111111"), await ask(phone));
    for (let tries = 0; tries < 6; tries++) answers.push(await verify(phone, "111111"));
    return answers.map(({ status, body }) => [status, body.error?.code, body.error?.message ?? body]);
  }
  expect(await story(stranger)).toEqual(await story(member));
  expect(
    await server.db.selectFrom("outgoingMessages").where("recipient", "=", stranger).selectAll().execute(),
  ).toEqual([]);
  expect(await server.db.selectFrom("users").where("phone", "=", stranger).selectAll().execute()).toEqual([]);
});

test("each number has a ceiling, a stranger's too, which a room on one address stays clear of", async () => {
  for (const phone of [await newMember(), newPhone()]) {
    const answers = await times(CODE_CEILINGS.hourly.most + 2, () => ask(phone));
    expect(statuses(answers).filter((status) => status !== 202)).toEqual([429, 429]);
  }
  expect(new Set(statuses(await times(200, () => ask(newPhone()))))).toEqual(new Set([202]));
});

test("neither a code nor a token can be read from the database", async () => {
  const phone = await newMember();
  const { token } = (await verify(phone, await codeFor(phone))).body;
  const code = await codeFor(phone);
  const tables = ["code_challenges", "sessions", "outgoing_messages", "idempotency_keys", "allowances"];
  for (const table of tables) {
    const dump = JSON.stringify((await sql`select * from ${sql.table(table)}`.execute(server.db)).rows);
    expect(dump).not.toContain(token);
    expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
  }
});

test("a stranger's request does the same work as a member's, and keeps no number", async () => {
  const queued = () => server.db.selectFrom("outgoingMessages").select(["id", "recipient", "status"]).execute();
  const [before, stranger] = [new Set((await queued()).map(({ id }) => id)), newPhone()];
  await ask(stranger);
  await expect
    .poll(async () => (await queued()).filter(({ id }) => !before.has(id)))
    .toMatchObject([{ recipient: "", status: "failed" }]);
  expect(server.outbox().filter(({ to }) => ["", stranger].includes(to))).toEqual([]);
});

const behindProxy = await serverForThisFile({
  env: { PUBLIC_URL: "https://memorial.example", TRUST_PROXY: "127.0.0.1" },
  trial: true,
});

test("an IPv6 subscriber's whole /64 shares one ceiling, for codes and for pairing", async () => {
  const from = async (address, path, body) =>
    (await behindProxy.nobody.post(path, body, { "x-forwarded-for": address })).status;
  const askFrom = (address) => from(address, "/auth/code", { identifier: newPhone() });
  await spend(behindProxy.services, CODE_CEILINGS.address, "2001:db8:1:2::", CODE_CEILINGS.address.most);
  expect([await askFrom("2001:db8:1:2::abcd"), await askFrom("2001:db8:1:3::abcd")]).toEqual([429, 202]);

  const guess = (_, host) => from(`2001:db8:1:2::${host}`, "/display/pair", { pairCode: "000000" });
  expect((await times(21, guess)).filter((status) => status === 429)).toHaveLength(1);
});

const behindNoProxy = await serverForThisFile({ env: { PUBLIC_URL: "https://memorial.example" }, trial: true });

test("an address has a ceiling, and a forwarding header from an untrusted peer doesn't move it", async () => {
  const { address } = CODE_CEILINGS;
  await spend(behindNoProxy.services, address, "127.0.0.1", address.most - 1);
  const askAs = (claimed) =>
    behindNoProxy.nobody.post("/auth/code", { identifier: newPhone() }, { "x-forwarded-for": claimed });
  expect((await askAs("203.0.113.1")).status).toBe(202);
  expect((await askAs("203.0.113.2")).status).toBe(429);
  behindNoProxy.clock.advance(HOUR_MS);
  expect((await askAs("203.0.113.2")).status).toBe(202);
});
