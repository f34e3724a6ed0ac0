import { sql } from "kysely";
import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { packagePath } from "../../src/lib/package-path";
import { serverForThisFile } from "../support";
import { batchFor, numbers } from "../thanks/gifts";

const server = await serverForThisFile();
const { hall, admin, family } = await server.newHall();
for (const count of [7, 5]) await family.post(`/halls/${hall.id}/gift-batches`, batchFor(numbers(count)));
const orders = (await family.get(`/halls/${hall.id}/orders`)).body.items;

async function expectTalliesToAddUp(db) {
  const groups = sql`created_at, hall_id, status, settlement`;
  const kept = await sql`select * from gift_tallies where count <> 0 order by ${groups}`.execute(db);
  const counted = await sql`select ${groups}, count(*), sum(price) from gift_orders
    group by ${groups} order by ${groups}`.execute(db);
  expect(kept.rows).toEqual(counted.rows);
  expect(kept.rows.length).toBeGreaterThan(2);
}

test("the tallies follow cancellations and settlements that race", async () => {
  const answers = await Promise.all(
    orders.flatMap(({ id }, index) => [
      admin.post(`/orders/${id}/settlement`, { settlement: ["settled", "refunded", "open"][index % 3] }),
      index % 2 ? family.post(`/orders/${id}/cancel`) : admin.post(`/orders/${id}/settlement`, { settlement: "open" }),
    ]),
  );
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  await expectTalliesToAddUp(server.db);
});

test("the upgrade tallies the orders that were there before", async () => {
  const migration = await readFile(packagePath("server/migrations/022_large_homes.sql"), "utf8");
  const db = await server.db.startTransaction().execute();
  try {
    await sql`drop table gift_tallies; drop function tally_new_orders, tally_changed_order cascade`.execute(db);
    await sql.raw(migration.slice(migration.indexOf("create table gift_tallies"))).execute(db);
    await expectTalliesToAddUp(db);
  } finally {
    await db.rollback().execute();
  }
});

test("pages of sales give each order once, newest first, though a batch's orders share their time", async () => {
  const ids = [];
  for (let cursor = ""; cursor !== null;) {
    const { items, nextCursor } = (await admin.get(`/sales/orders?limit=5${cursor && `&cursor=${cursor}`}`)).body;
    ids.push(...items.map(({ id }) => id));
    cursor = nextCursor;
  }
  expect(ids).toEqual(orders.map(({ id }) => id));
});
