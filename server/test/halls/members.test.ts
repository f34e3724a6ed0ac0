import { formatPhone, LIMITS } from "@memorial/domain";
import { expect, test } from "vitest";
import { newPhone, serverForThisFile } from "../support";

const server = await serverForThisFile();
const membersOf = async (person, hall) => (await person.get(`/halls/${hall.id}/members`)).body.items;
const reaches = async (person, hall) => (await person.get(`/halls/${hall.id}`)).status === 200;
const seat = (hall, person) => `/halls/${hall.id}/members/${person.user.id}`;

async function invite(inviter, hall, fields = {}) {
  const phone = newPhone();
  await inviter.post(`/halls/${hall.id}/members`, { phone, ...fields });
  return server.signedIn(phone);
}

async function lockOut({ phone }) {
  for (let tries = 0; tries < 5; tries++)
    await server.nobody.post("/auth/verify", { identifier: phone, code: "111111" });
}

test("the chief mourner invites once by text, and a removal ends the relative's open stream", async () => {
  const { hall, family } = await server.newHall();
  const phone = newPhone();
  const answers = await Promise.all(
    [phone, formatPhone(phone)].map((typed) =>
      family.post(`/halls/${hall.id}/members`, { phone: typed, name: "홍서연" }),
    ),
  );
  for (const { body } of answers) expect(body).toMatchObject({ phone, role: "family", name: "홍서연" });
  await expect.poll(() => server.outbox(phone)).toHaveLength(1);
  expect(server.outbox(phone)[0].text).toMatch(/늘푸른장례식장.*故 홍길동 님[^]*\/app\/[^]*02-000-0000/);

  const relative = await server.signedIn(phone);
  expect((await relative.get(`/halls/${hall.id}`)).body.standing).toBe("relative");
  expect((await relative.get("/me")).body.name).toBe("홍서연");
  const stream = await relative.listen(`/halls/${hall.id}/events`);
  expect((await family.delete(seat(hall, relative))).status).toBe(200);
  await expect.poll(() => stream.ended).toBe(true);
  expect(await reaches(relative, hall)).toBe(false);
  expect((await relative.get("/halls")).body.items).toEqual([]);
});

test("inviting a number doesn't reveal its holder's name", async () => {
  const { hall, family } = await server.newHall();
  const { phone } = await server.newAdmin("비밀");
  expect((await family.post(`/halls/${hall.id}/members`, { phone })).body).toMatchObject({
    name: null,
    role: "family",
  });
});

test("nobody removes the chief mourner or the admin in charge, and a family removes no staff", async () => {
  const { hall, admin, family } = await server.newHall();
  expect((await admin.delete(seat(hall, family))).body.error.code).toBe("chief_stays");
  expect((await admin.delete(seat(hall, admin))).body.error.code).toBe("in_charge_stays");
  expect((await family.delete(seat(hall, admin))).status).toBe(403);
  expect((await family.delete(`/halls/${hall.id}/members/nobody`)).status).toBe(404);
});

test("a corrected number shuts out the wrong person and whomever they let in", async () => {
  const { hall, admin, family: wrong } = await server.newHall();
  const [friend, relative] = [await invite(wrong, hall), await invite(admin, hall)];
  const stream = await wrong.listen(`/halls/${hall.id}/events`);
  const phone = newPhone();
  const { body } = await admin.patch(`/halls/${hall.id}`, { chiefMournerPhone: phone });
  const right = await server.signedIn(phone);
  expect(body.ownerUserId).toBe(right.user.id);
  await expect.poll(() => stream.ended).toBe(true);
  expect(await Promise.all([wrong, friend, relative, right].map((one) => reaches(one, hall)))).toEqual([
    false,
    false,
    true,
    true,
  ]);

  await admin.post(`${seat(hall, right)}/invitation`);
  await expect.poll(() => server.outbox(phone)).toHaveLength(2);
  await admin.patch(`/halls/${hall.id}`, { chiefMournerPhone: relative.phone, keepPreviousChief: true });
  expect((await right.get(`/halls/${hall.id}`)).body.standing).toBe("relative");
  expect((await relative.get(`/halls/${hall.id}`)).body.standing).toBe("chief");
});

test("the admin sees and lifts a family's lock a few times a day, but never a colleague's", async () => {
  const { hall, admin, family } = await server.newHall();
  await lockOut(family);
  expect((await membersOf(admin, hall))[0].signInLocked).toBe(true);
  expect((await membersOf(family, hall))[0].signInLocked).toBe(false);
  const lifts = [];
  for (let lift = 0; lift < 6; lift++) lifts.push((await admin.post(`${seat(hall, family)}/unlock`)).status);
  expect(lifts).toEqual([200, 200, 200, 200, 200, 429]);
  expect((await server.nobody.post("/auth/code", { identifier: family.phone })).body.lockedForSeconds).toBe(0);

  const colleague = await server.newAdmin();
  await admin.post(`/halls/${hall.id}/members`, { phone: colleague.phone });
  expect((await admin.post(`${seat(hall, colleague)}/unlock`)).status).toBe(403);
});

test("the admin in charge shares a hall, takes it back and hands it over", async () => {
  const { hall, admin, family } = await server.newHall();
  const [night, weekend] = [await server.newAdmin(), await server.newAdmin()];
  const share = (by, { user }) => by.post(`/halls/${hall.id}/staff`, { userId: user.id });
  expect(await reaches(night, hall)).toBe(false);
  expect((await share(admin, family)).status).toBe(404);
  await share(admin, night);
  expect((await night.patch(`/halls/${hall.id}`, { room: "2호실" })).status).toBe(200);
  expect((await share(night, weekend)).status).toBe(403);
  await admin.delete(seat(hall, night));
  expect(await reaches(night, hall)).toBe(false);

  await admin.post(`/halls/${hall.id}/handover`, { userId: night.user.id, keepAccess: true });
  expect([await reaches(admin, hall), (await share(admin, weekend)).status]).toEqual([true, 403]);
  await night.post(`/halls/${hall.id}/handover`, { userId: weekend.user.id });
  expect([await reaches(night, hall), await reaches(weekend, hall)]).toEqual([false, true]);
});

test("an admin who is the chief mourner has both parts, and keeps the family's after handing over", async () => {
  const [admin, colleague] = [await server.newAdmin(), await server.newAdmin()];
  const { hall } = await server.newHall({ chiefMournerPhone: admin.phone }, admin);
  expect(await membersOf(admin, hall)).toMatchObject([
    { role: "admin", isChief: true, inCharge: true, isFamily: true },
  ]);
  await admin.post(`/halls/${hall.id}/handover`, { userId: colleague.user.id });
  expect((await admin.get(`/halls/${hall.id}`)).body.standing).toBe("chief");
  expect((await admin.patch(`/halls/${hall.id}`, { status: "closed" })).status).toBe(403);
});

test("a family has a largest size, also when invitations arrive together", async () => {
  const { hall, family } = await server.newHall();
  const invitation = () => family.post(`/halls/${hall.id}/members`, { phone: newPhone() });
  const answers = await Promise.all(Array.from({ length: LIMITS.familyMembers }, invitation));
  expect(answers.filter(({ status }) => status !== 201).map(({ body }) => body.error.code)).toEqual(["family_full"]);
});
