import { DAY_MS } from "@memorial/domain";
import { expect, test } from "vitest";
import { retentionQueue } from "../../src/deliveries/retention";
import { concludeMessage } from "../../src/lib/outgoing";
import { serverForThisFile } from "../support";
import { ADDRESS, batchFor, giftsOn, numbers } from "./gifts";

const server = await serverForThisFile();
const { db, services } = server;
const { newOrder, orderToShip, textTo } = giftsOn(server);

const rowOf = ({ id }) => db.selectFrom("giftOrders").where("id", "=", id).selectAll().executeTakeFirst();

async function daysPass(days) {
  server.clock.advance(days * DAY_MS);
  await retentionQueue.run(services, {}, {});
}

test("a reminder repeats the link, once a day and three times at most", async () => {
  const funeral = await server.newHall();
  const [order, answered] = [await newOrder(funeral), await orderToShip(funeral)];
  const remind = async ({ id }) => (await funeral.family.post(`/orders/${id}/remind`)).status;
  const remindAll = async () => (await funeral.family.post(`/halls/${funeral.hall.id}/gift-reminders`)).body.reminded;

  expect([await remind(order), await remind(order), await remind(answered), await remindAll()]).toEqual([
    200, 429, 409, 0,
  ]);
  expect(await textTo(order.phone, 1)).toEqual({ path: order.path, text: expect.stringContaining("답례품 안내") });
  for (const reminded of [1, 1, 0]) {
    await daysPass(1);
    expect(await remindAll()).toBe(reminded);
  }
});

test("a failed text shows, also for a card with no gift, and is sent again once", async () => {
  const { hall, family } = await server.newHall();
  const [{ phone }] = numbers(1);
  await family.post(`/halls/${hall.id}/gift-batches`, batchFor([{ phone }], { itemId: null }));
  await textTo(phone);
  const texts = db.selectFrom("outgoingMessages").where("recipient", "=", phone).select("id");
  await concludeMessage(services, (await texts.executeTakeFirst()).id, "undelivered");

  const failed = async () => (await family.get(`/halls/${hall.id}/cards?only=failed`)).body.items;
  const [card] = await failed();
  expect(card).toMatchObject({ phone, orderId: null, textError: "받는 분께 전달되지 않았습니다." });
  expect((await family.get(`/halls/${hall.id}/deliveries`)).body).toMatchObject({
    failedTexts: 1,
    cardsWithoutGift: 1,
  });
  await Promise.all([1, 2].map(() => family.post(`/cards/${card.id}/resend`)));
  expect(await textTo(phone, 1)).toEqual(await textTo(phone, 0));
  expect(await texts.execute()).toHaveLength(2);
  expect(await failed()).toEqual([]);
});

test("an erased number is gone from cards, orders and texts, and so is an ended order's address", async () => {
  const funeral = await server.newHall();
  const [ended, underWay] = [await orderToShip(funeral), await orderToShip(funeral)];
  await ended.report("delivered");
  for (const { phone } of [ended, underWay])
    await funeral.family.post(`/halls/${funeral.hall.id}/erased-numbers`, { phone });

  const tables = ["giftOrders", "thankYouCards", "outgoingMessages"];
  const stored = JSON.stringify(await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute())));
  for (const { phone } of [ended, underWay]) expect(stored).not.toContain(phone);
  expect((await rowOf(ended)).sealedAddress).toBeNull();
  expect((await underWay.report("delivered")).body).toMatchObject({ phone: "", address: ADDRESS.address });
  await daysPass(0);
  expect((await rowOf(underWay)).sealedAddress).toBeNull();
});

test("an order lapses after 30 days with no address, and an address is erased 90 days after its order ends", async () => {
  const funeral = await server.newHall();
  const [silent, delivered, slow] = [await newOrder(funeral), await orderToShip(funeral), await orderToShip(funeral)];
  await daysPass(29);
  await delivered.report("delivered");
  expect((await rowOf(silent)).status).toBe("address_pending");
  await daysPass(2);
  expect(await rowOf(silent)).toMatchObject({ status: "cancelled", cancelReason: "lapsed" });
  expect((await server.nobody.post(silent.path, ADDRESS)).status).toBe(409);

  await daysPass(87);
  expect((await delivered.report("delivered")).body.address).toBe(ADDRESS.address);
  await daysPass(2);
  expect((await rowOf(delivered)).sealedAddress).toBeNull();
  expect((await slow.report("shipped")).body.address).toBe(ADDRESS.address);
});
