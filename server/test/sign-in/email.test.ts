import { SMTPServer } from "smtp-server";
import { text } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";
import { newPhone, serverForThisFile } from "../support";
import { codeSentTo, otherThan } from "../support/codes";

const mailbox = [];
const smtp = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    const [head, body] = (await text(stream)).split(/\r\n\r\n(.*)/s);
    const decoded = /encoding: base64/i.test(head) ? String(Buffer.from(body, "base64")) : body;
    mailbox.push({ to: envelope.rcptTo[0].address, text: decoded.replaceAll("\r", "") });
    done();
  },
});
await new Promise((listening) => smtp.listen(0, "127.0.0.1", listening));
afterAll(() => new Promise((closed) => smtp.close(closed)));

const server = await serverForThisFile({ env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` } });
const withoutMail = await serverForThisFile({
  env: { PUBLIC_URL: "https://memorial.example", SMS_URL: `${server.url}/unused` },
  worker: false,
});
const mailed = (to, ask) => codeSentTo({ outbox: () => mailbox.filter((mail) => mail.to === to) }, to, ask);
const proofFor = (person, email) => mailed(email.toLowerCase(), () => person.post("/me/email/code", { email }));

test("an address is added by its code, over SMTP, and then signs in in any letter case", async () => {
  const person = await server.signedIn(newPhone());
  const email = "Sister@Abroad.example";
  const code = await proofFor(person, email);
  expect((await person.post("/me/email", { email, code: otherThan(code) })).status).toBe(400);
  expect((await server.nobody.post("/auth/verify", { identifier: email, code })).status).toBe(400);
  expect((await person.get("/me")).body.email).toBeNull();
  expect((await person.post("/me/email", { email, code })).body.email).toBe("sister@abroad.example");

  const ask = () => server.nobody.post("/auth/code", { identifier: " SISTER@abroad.example" });
  const grant = await server.nobody.post("/auth/verify", {
    identifier: email,
    code: await mailed("sister@abroad.example", ask),
  });
  expect(grant.body.user.id).toBe(person.user.id);
  expect(server.outbox()).toEqual([]);

  const pending = await mailed("sister@abroad.example", ask);
  await person.delete("/me/email");
  expect((await server.nobody.post("/auth/verify", { identifier: email, code: pending })).status).toBe(400);
});

test("a code proves an address for its asker alone, and an address has one account", async () => {
  const [first, second] = [await server.signedIn(newPhone()), await server.signedIn(newPhone())];
  const email = "shared@home.example";
  const code = await proofFor(first, email);
  expect((await second.post("/me/email", { email, code })).status).toBe(400);
  await first.post("/me/email", { email, code });
  expect((await second.post("/me/email", { email, code: await proofFor(second, email) })).body.error.code).toBe(
    "email_taken",
  );
});

test("a public server with no mail server offers no e-mail sign-in", async () => {
  expect((await withoutMail.nobody.get("/installation")).body.emailSignIn).toBe(false);
  const { status, body } = await withoutMail.nobody.post("/auth/code", { identifier: "a@b.example" });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ["identifier"]]);
});
