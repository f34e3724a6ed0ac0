import { expect, test } from "vitest";
import { addAdmin, setupLink } from "../../src/settings";
import { createClient, FUNERAL_HOME, newPhone, serverForThisFile } from "../support";
import { codeSentTo } from "../support/codes";

const server = await serverForThisFile();
const manager = await server.newAdmin("오실장");
const setActive = (colleague, active) => manager.patch(`/staff/${colleague.user.id}`, { active });
const askForCode = ({ phone }) => server.nobody.post("/auth/code", { identifier: phone });

const [unused, fromCommandLine] = [await serverForThisFile(), await serverForThisFile()];

test("the set-up link works once, and signs in an admin who manages staff", async () => {
  const token = new URL(await setupLink(unused.services)).searchParams.get("token");
  const setUp = (given) => unused.nobody.post("/setup", { token: given, funeralHome: FUNERAL_HOME, phone: newPhone() });
  expect((await unused.nobody.get("/installation")).body.awaitingSetup).toBe(true);
  expect((await setUp(token.slice(1))).status).toBe(403);

  const answers = await Promise.all([setUp(token), setUp(token)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  const admin = createClient(unused.url, answers.find(({ status }) => status === 201).body.token);
  expect((await admin.get("/staff")).body.items).toMatchObject([{ managesStaff: true }]);
  expect((await admin.get("/installation")).body).toMatchObject({ funeralHome: FUNERAL_HOME, awaitingSetup: false });
  expect(await setupLink(unused.services)).toBeNull();
});

test("an admin from the command line works before the funeral home has any details", async () => {
  const phone = newPhone();
  await addAdmin(fromCommandLine.services, { phone, email: "desk@home.example" });
  const admin = await fromCommandLine.signedIn(phone);
  const { family } = await fromCommandLine.newHall({}, admin);
  await expect.poll(() => fromCommandLine.outbox(family.phone)[0]?.text).toMatch(/^\[장례식장\] 故 홍길동/);
  expect((await admin.put("/funeral-home", { ...FUNERAL_HOME, phone: "(031) 0000000" })).body.phone).toBe(
    "031-000-0000",
  );
  await expect(addAdmin(fromCommandLine.services, { phone: newPhone(), email: "desk@home.example" })).rejects.toThrow(
    "already has",
  );
  expect((await admin.get("/staff")).body.items).toHaveLength(1);
});

test("the first admin adds colleagues, who manage staff only once they are allowed to", async () => {
  const phone = newPhone();
  expect((await manager.post("/staff", { phone, name: "정야간" })).body).toMatchObject({
    active: true,
    managesStaff: false,
  });
  await expect.poll(() => server.outbox(phone)).toHaveLength(1);
  const colleague = await server.signedIn(phone);
  expect((await colleague.post("/staff", { phone: newPhone() })).status).toBe(403);
  await manager.patch(`/staff/${colleague.user.id}`, { managesStaff: true });
  expect((await colleague.post("/staff", { phone: newPhone() })).status).toBe(201);
  expect((await setActive(manager, false)).status).toBe(409);
});

test("someone who has left loses everything at once, and their halls are reassigned", async () => {
  const { hall, admin: leaver, family } = await server.newHall();
  const heir = await server.newAdmin();
  const reassign = () => manager.post(`/staff/${leaver.user.id}/reassign`, { toUserId: heir.user.id });
  expect((await reassign()).status).toBe(409);
  const stream = await leaver.listen(`/halls/${hall.id}/events`);
  const code = await codeSentTo(server, leaver.phone, () => askForCode(leaver));

  expect((await setActive(leaver, false)).body).toMatchObject({ active: false, hallCount: 1 });
  await expect.poll(() => stream.ended).toBe(true);
  expect((await leaver.get("/halls")).status).toBe(401);
  expect((await server.nobody.post("/auth/verify", { identifier: leaver.phone, code })).status).toBe(400);
  expect((await manager.get(`/halls/${hall.id}`)).status).toBe(404);

  expect((await reassign()).body).toEqual({ reassigned: 1 });
  expect((await heir.get(`/halls/${hall.id}/members`)).body.items[1]).toMatchObject({
    userId: heir.user.id,
    inCharge: true,
  });
  expect((await family.get(`/halls/${hall.id}/history`)).body.items[0].by).toBe("오실장");
});

test("someone who has left can still be bereaved, and gets their halls back on returning", async () => {
  const { hall: worked, admin: leaver } = await server.newHall();
  await setActive(leaver, false);
  const { hall: own } = await server.newHall({ chiefMournerPhone: leaver.phone });
  const code = await codeSentTo(server, leaver.phone, () => askForCode(leaver));
  const { body } = await server.nobody.post("/auth/verify", { identifier: leaver.phone, code });
  expect([body.role, body.user.hallIds]).toEqual(["family", [own.id]]);
  await setActive(leaver, true);
  expect((await createClient(server.url, body.token).get(`/halls/${worked.id}`)).body.standing).toBe("admin");
});

test("a colleague's lock is lifted by whoever manages staff", async () => {
  const colleague = await server.newAdmin();
  const guess = () => server.nobody.post("/auth/verify", { identifier: colleague.phone, code: "111111" });
  for (let tries = 0; tries < 5; tries++) await guess();
  expect((await guess()).status).toBe(429);
  await manager.post(`/staff/${colleague.user.id}/unlock`);
  expect((await guess()).status).toBe(400);
});
