import { addDays, isRefundDue, seoulDay, seoulInstant } from "@memorial/domain";
import { expect, test } from "vitest";
import { newPhone, serverForThisFile } from "../support";
import { giftsOn } from "../thanks/gifts";

const server = await serverForThisFile();
const NONE = { count: 0, sum: 0 };

async function sendGifts({ hall, family }, count) {
  const recipients = Array.from({ length: count }, () => ({ phone: newPhone() }));
  const batch = { templateId: "chrysanthemum", greeting: "감사합니다", itemId: "towels", recipients };
  await family.post(`/halls/${hall.id}/gift-batches`, batch);
  return (await family.get(`/halls/${hall.id}/orders`)).body.items;
}

async function pairDisplay({ hall, admin }, body?) {
  const { pairCode } = (await admin.post(`/halls/${hall.id}/displays`, body)).body;
  return () => server.nobody.post("/display/pair", { pairCode });
}

test("prices are 0 until they are set", async () => {
  const admin = await server.newAdmin();
  expect((await admin.get("/prices")).body).toEqual({ video: 0, monitor: 0 });
  expect((await admin.put("/prices", { video: -1, monitor: 0.5 })).status).toBe(400);
});

test("cancelled and refunded orders are not billed, to the admin or to the family", async () => {
  const funeral = await server.newHall();
  const { hall, admin, family } = funeral;
  const [cancelled, refunded, settled] = await sendGifts(funeral, 4);
  await family.post(`/orders/${cancelled.id}/cancel`);
  await admin.post(`/orders/${refunded.id}/settlement`, { settlement: "refunded" });
  await admin.post(`/orders/${settled.id}/settlement`, { settlement: "settled" });
  expect((await admin.post(`/orders/${cancelled.id}/settlement`, { settlement: "settled" })).status).toBe(409);

  const { price } = settled;
  const charges = { video: NONE, gifts: { count: 2, sum: 2 * price }, monitor: NONE, total: 2 * price, open: price };
  expect((await admin.get("/sales")).body).toMatchObject({ ...charges, halls: [{ hallId: hall.id, ...charges }] });
  expect((await family.get(`/halls/${hall.id}/charges`)).body).toEqual(charges);
  expect((await admin.get("/sales/orders")).body.items.map((sale) => sale.settlement)).toEqual([
    "open",
    "refunded",
    "settled",
    "open",
  ]);
});

test("the monitor is sold once, at the price that the admin confirmed", async () => {
  const funeral = await server.newHall();
  const { hall, admin } = funeral;
  const monitor = async () => (await admin.get("/sales")).body.monitor;
  await admin.put("/prices", { video: 0, monitor: 50_000 });
  expect((await admin.post(`/halls/${hall.id}/displays`, { expectedPrice: 0 })).body.error.code).toBe("price_changed");

  const pair = await pairDisplay(funeral, { expectedPrice: 50_000 });
  expect(await monitor()).toEqual(NONE);
  await admin.put("/prices", { video: 0, monitor: 90_000 });
  await pair();
  await (
    await pairDisplay(funeral, { expectedPrice: 0 })
  )();
  expect(await monitor()).toEqual({ count: 1, sum: 50_000 });

  const [sale] = (await admin.get("/sales/orders")).body.items;
  await admin.post(`/sales/${sale.id}/settlement`, { settlement: "refunded" });
  expect(await monitor()).toEqual(NONE);
});

test("the list pages through orders and add-ons together, of the caller's halls alone", async () => {
  const funeral = await server.newHall();
  await sendGifts(funeral, 3);
  await (
    await pairDisplay(funeral)
  )();
  await sendGifts(await server.newHall(), 2);
  await sendGifts(funeral, 1);

  const kinds = [];
  for (let cursor = ""; cursor !== null;) {
    const { body } = await funeral.admin.get(`/sales/orders?limit=2${cursor && `&cursor=${cursor}`}`);
    kinds.push(...body.items.map((sale) => sale.kind));
    cursor = body.nextCursor;
  }
  expect(kinds).toEqual(["gifts", "monitor", "gifts", "gifts", "gifts"]);
});

test("the totals and the pages of halls add up to the whole report, without another admin's", async () => {
  const funeral = await server.newHall();
  const { admin } = funeral;
  await sendGifts(funeral, 3);
  await (
    await pairDisplay(funeral)
  )();
  await sendGifts(await server.newHall(), 2);
  for (const count of [1, 4]) await sendGifts(await server.newHall({}, admin), count);
  await admin.post(`/orders/${(await admin.get("/sales/orders")).body.items[0].id}/settlement`, {
    settlement: "refunded",
  });

  const { halls, ...totals } = (await admin.get("/sales")).body;
  expect(totals).toMatchObject({ gifts: { count: 7 }, monitor: { count: 1 } });
  expect((await admin.get("/sales/totals")).body).toEqual(totals);
  const first = (await admin.get("/sales/halls?limit=2")).body;
  const rest = (await admin.get(`/sales/halls?limit=2&cursor=${first.nextCursor}`)).body;
  expect([first.items, rest]).toEqual([halls.slice(0, 2), { items: [halls[2]], nextCursor: null }]);
});

test("a day runs from midnight to midnight in Seoul", async () => {
  const day = addDays(seoulDay(new Date()), 1);
  const funeral = await server.newHall();
  server.clock.advance(seoulInstant(day, "00:30").getTime() - Date.now());
  await sendGifts(funeral, 1);
  const countOn = async (date) => (await funeral.admin.get(`/sales?from=${date}&to=${date}`)).body.gifts.count;
  expect([await countOn(addDays(day, -1)), await countOn(day), await countOn(addDays(day, 1))]).toEqual([0, 1, 0]);
  expect((await funeral.admin.get(`/sales?from=${day}&to=${addDays(day, -1)}`)).status).toBe(400);
});

test("a refund cancels a gift that has not shipped, and leaves one that has", async () => {
  const funeral = await server.newHall();
  const { newOrder, orderToShip } = giftsOn(server);
  const [waiting, packed, shipped] = [await newOrder(funeral), await orderToShip(funeral), await orderToShip(funeral)];
  await shipped.report("shipped");
  const refund = async ({ id }) =>
    (await funeral.admin.post(`/orders/${id}/settlement`, { settlement: "refunded" })).body;
  const sales = [await refund(waiting), await refund(packed), await refund(shipped)];
  expect(sales.map(({ status }) => status)).toEqual(["cancelled", "cancelled", "shipped"]);
  expect((await packed.report("shipped")).status).toBe(409);
  expect((await funeral.admin.get("/sales")).body.total).toBe(0);
});

test("money that was settled before its order fell through is due back, until it is refunded", async () => {
  const funeral = await server.newHall();
  const [{ id }] = await sendGifts(funeral, 1);
  const isDue = async () => isRefundDue((await funeral.admin.get("/sales/orders")).body.items[0]);
  await funeral.admin.post(`/orders/${id}/settlement`, { settlement: "settled" });
  expect(await isDue()).toBe(false);
  await funeral.family.post(`/orders/${id}/cancel`);
  expect(await isDue()).toBe(true);
  await funeral.admin.post(`/orders/${id}/settlement`, { settlement: "refunded" });
  expect(await isDue()).toBe(false);
});

test("a range may be as wide as a caller likes, or start in the future", async () => {
  const funeral = await server.newHall();
  await sendGifts(funeral, 1);
  const countIn = async (range) => (await funeral.admin.get(`/sales?${range}`)).body.gifts?.count;
  expect([await countIn("from=0001-01-01&to=9999-12-31"), await countIn("from=2100-01-01")]).toEqual([1, 0]);
});
