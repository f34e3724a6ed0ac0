import { expect, test } from "vitest";
import { insertMany } from "../../src/lib/database";
import { serverForThisFile } from "../support";

const { db, newHall } = await serverForThisFile();

test("more rows than a statement has parameters for go in whole, in order and as text", async () => {
  const { hall } = await newHall();
  const rows = Array.from({ length: 14_000 }, (_, n) => ({
    name: `"${n}' \\ {a,b} 😀`,
    ...(n % 2 && { body: "null" }),
  }));
  const shared = { hallId: hall.id, kind: "inperson", createdAt: new Date(), familyOnly: undefined } as const;
  await insertMany(db, "condolences", rows, shared);
  const stored = await db.selectFrom("condolences").select(["name", "body", "familyOnly"]).orderBy("seq").execute();
  expect(stored).toEqual(rows.map((row) => ({ body: null, familyOnly: false, ...row })));
});
