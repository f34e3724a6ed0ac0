import { LIMITS } from "@memorial/domain";
import { expect, test } from "vitest";
import { serverForThisFile } from "../support";
import { batchFor, giftsOn, numbers } from "../thanks/gifts";

const server = await serverForThisFile();
const { nobody, vendor } = server;

const desk = async (fields = {}) =>
  (await nobody.post("/vendor", new URLSearchParams({ key: vendor.token, ...fields }))).body;
const idsOn = (html) => [...html.matchAll(/type="checkbox" name="([\w-]{36})"/g)].map(([, id]) => id);
const cursorsOn = (html) => [...html.matchAll(/name="cursor" value="(\d+)"/g)].map(([, cursor]) => cursor);

test("the vendor's page goes on to a second page, and stays there while its orders are marked", async () => {
  const { hall, family } = await server.newHall();
  for (const count of [100, 100, 100, 2]) await family.post(`/halls/${hall.id}/gift-batches`, batchFor(numbers(count)));
  await server.db.updateTable("giftOrders").set({ status: "ordered" }).execute();

  const first = await desk();
  const [cursor] = cursorsOn(first);
  const second = await desk({ cursor });
  expect([idsOn(first).length, idsOn(second).length]).toEqual([LIMITS.pageSize.max, 2]);
  expect(new Set([...idsOn(first), ...idsOn(second)]).size).toBe(302);
  expect([first.includes("다음 쪽</button>"), second.includes("다음 쪽</button>")]).toEqual([true, false]);

  const [shipped, left] = idsOn(second);
  expect(idsOn(await desk({ cursor: cursorsOn(second)[0], action: "shipped", [shipped]: "on" }))).toEqual([left]);
  expect(idsOn(await desk({ view: "shipped" }))).toEqual([shipped]);

  const wholePage = Object.fromEntries(idsOn(first).map((id) => [`tracking-${id}`, "1234"]));
  expect(idsOn(await desk({ action: "shipped", ...wholePage }))).toEqual([left]);
});

test("a guest's Idempotency-Key doesn't use up the vendor's", async () => {
  const order = await giftsOn(server).orderToShip(await server.newHall());
  const headers = { "idempotency-key": "1" };
  await nobody.post("/auth/code", { identifier: order.phone }, headers);
  expect((await vendor.post(`/vendor/orders/${order.id}/status`, { status: "shipped" }, headers)).status).toBe(200);
});
