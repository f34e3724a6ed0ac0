import { LIMITS } from "@memorial/domain";
import { expect, test } from "vitest";
import { serverForThisFile } from "../support";

Object.assign(LIMITS, { writesAMinute: 3 });
const { nobody } = await serverForThisFile();

test("writes past the ceiling are told when to come back, and reads go on", async () => {
  const write = () => nobody.post("/auth/code", {}, { "accept-language": "en" });
  for (let count = 0; count < LIMITS.writesAMinute; count++) expect((await write()).status).toBe(400);
  const { status, headers, body } = await write();
  expect([status, body.error.code]).toEqual([429, "too_often"]);
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
  expect((await nobody.get("/installation")).status).toBe(200);
});
