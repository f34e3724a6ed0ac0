import { DAY_MS, LIMITS } from "@memorial/domain";
import { expect, test } from "vitest";
import { serverForThisFile } from "../support";

const server = await serverForThisFile();

test("a person lists their sessions and ends one, with its stream, and nobody else's", async () => {
  const { hall, admin, family } = await server.newHall();
  const tablet = await server.signedIn(family.phone);
  const [kept, cut] = [
    await family.listen(`/halls/${hall.id}/events`),
    await tablet.listen(`/halls/${hall.id}/events`),
  ];
  const { items } = (await family.get("/me/sessions")).body;
  expect(items.map((session) => session.current)).toEqual([true, false]);

  expect((await admin.delete(`/me/sessions/${items[1].id}`)).status).toBe(404);
  expect((await family.delete("/me/sessions/not-an-id")).status).toBe(404);
  expect((await family.delete(`/me/sessions/${items[1].id}`)).status).toBe(200);
  await expect.poll(() => cut.ended).toBe(true);
  expect([(await tablet.get("/me")).status, kept.ended]).toEqual([401, false]);

  await family.post("/auth/sign-out");
  await expect.poll(() => kept.ended).toBe(true);
  expect((await family.get("/me")).status).toBe(401);
});

test("a session expires", async () => {
  const admin = await server.newAdmin();
  server.clock.advance((LIMITS.sessionDays - 1) * DAY_MS);
  expect((await admin.get("/me")).status).toBe(200);
  server.clock.advance(DAY_MS);
  expect((await admin.get("/me")).status).toBe(401);
});
