import excel from "exceljs";
import { describe, expect, test } from "vitest";
import { serverForThisFile } from "../support";
import { ADDRESS, giftsOn } from "./gifts";

const server = await serverForThisFile();
const { nobody, vendor } = server;
const { newOrder, orderToShip } = giftsOn(server);
const funeral = await server.newHall();
const { hall, family, admin } = funeral;

const form = (fields) => new URLSearchParams(fields);
const statusesOf = (order) => order.history.map((step) => step.status);
const toShip = async (id) => (await vendor.get("/vendor/orders?limit=300")).body.items.find((order) => order.id === id);

describe("the recipient", () => {
  test("gives an address, corrects it until it ships, and then follows the delivery", async () => {
    const order = await newOrder(funeral);
    expect((await nobody.get(order.path)).body).toContain('autoComplete="shipping postal-code"');
    expect(await order.read()).toMatchObject({ status: "address_pending" });
    expect(await toShip(order.id)).toBeUndefined();

    expect((await nobody.post(order.path, form({ ...ADDRESS, consent: "on" }))).status).toBe(303);
    await nobody.post(order.path, { ...ADDRESS, postalCode: "５４３２１" });
    expect(await toShip(order.id)).toMatchObject({
      postalCode: "54321",
      address: ADDRESS.address,
      addressCorrectedAt: expect.any(String),
    });

    await order.report("shipped", { carrier: "우체국택배", trackingNumber: "6000123" });
    expect((await nobody.post(order.path, ADDRESS)).status).toBe(409);
    expect((await nobody.post(`${order.path}/decline`, form({}))).body).toContain("이미 발송되어");
    expect((await nobody.get(order.path)).body).toMatch(/배송 중[^]*우체국택배[^]*6000123/);
    expect(statusesOf(await order.read())).toEqual(["address_pending", "ordered", "shipped"]);
  });

  test("is told what is wrong beside the field, and keeps what they typed", async () => {
    const order = await newOrder(funeral);
    const page = await nobody.post(order.path, form({ name: "받는이", postalCode: "123", address: '"예시로" 1' }));
    expect(page.status).toBe(400);
    for (const words of ["우편번호 5자리를", "동의가 필요합니다", "&quot;예시로&quot; 1"])
      expect(page.body).toContain(words);
    expect((await nobody.post(order.path, { ...ADDRESS, consent: false })).body.error.fields).toHaveProperty("consent");
    expect((await order.read()).status).toBe("address_pending");
    expect((await nobody.get("/g/unknown")).status).toBe(404);
  });

  test("can decline, which takes the gift off the bill", async () => {
    const own = await server.newHall();
    const order = await newOrder(own);
    const charged = async () => JSON.stringify((await own.family.get(`/halls/${own.hall.id}/charges`)).body);
    expect(await charged()).toContain("15000");
    await nobody.post(`${order.path}/decline`, form({}));
    expect(await order.read()).toMatchObject({ status: "cancelled", cancelReason: "declined" });
    expect(await charged()).not.toContain("15000");
  });

  test("has an address that only the vendor ever sees", async () => {
    const order = await orderToShip(funeral);
    const paths = [
      `/orders/${order.id}`,
      `/halls/${hall.id}/orders`,
      `/halls/${hall.id}/cards`,
      `/halls/${hall.id}/thanks`,
      "/sales",
    ];
    const answers = await Promise.all(paths.map(async (path) => (await admin.get(path)).body));
    const page = (await nobody.get(order.path)).body;
    const rows = await server.db.selectFrom("giftOrders").selectAll().execute();
    expect(JSON.stringify([answers, page, rows])).not.toMatch(/예시로 77|받는이/);
    expect(page).not.toContain(order.phone.slice(-8));
  });
});

describe("the vendor", () => {
  test("needs its key, which opens nothing else", async () => {
    const order = await orderToShip(funeral);
    for (const caller of [nobody, admin]) {
      expect((await caller.get("/vendor/orders")).status).toBe(401);
      expect((await caller.post(`/vendor/orders/${order.id}/status`, { status: "shipped" })).status).toBe(401);
    }
    expect((await vendor.get(`/orders/${order.id}`)).status).toBe(401);
    expect((await vendor.post("/vendor/orders/nothing/status", { status: "shipped" })).status).toBe(404);
    const refused = await nobody.post("/vendor", form({ key: "wrong", action: "failed", [order.id]: "on" }));
    expect(refused).toMatchObject({ status: 401, body: expect.not.stringContaining(ADDRESS.address) });
    expect((await order.read()).status).toBe("ordered");
  });

  test("never moves an order back, and the family is alerted once", async () => {
    const order = await orderToShip(funeral);
    const stream = await family.listen(`/halls/${hall.id}/events`);
    for (const status of ["delivered", "delivered", "shipped"]) {
      const details = status === "shipped" ? { trackingNumber: "late" } : {};
      expect(await order.report(status, details)).toMatchObject({ status: 200, body: { status: "delivered" } });
    }
    expect((await order.report("failed")).status).toBe(409);
    expect(await order.read()).toMatchObject({ trackingNumber: "late" });
    expect(statusesOf(await order.read())).toEqual(["address_pending", "ordered", "shipped", "delivered"]);
    const alerts = () => stream.events.filter((event) => event.id === order.id).map((event) => event.alert);
    await expect.poll(alerts).toEqual(["gift_delivered", undefined, undefined]);
    stream.close();
    expect((await (await newOrder(funeral)).report("shipped")).status).toBe(409);
  });

  test("races a cancel, and exactly one wins", async () => {
    const orders = await Promise.all(Array.from({ length: 8 }, () => orderToShip(funeral)));
    for (const order of orders) {
      const [cancel, ship] = await Promise.all([family.post(`/orders/${order.id}/cancel`), order.report("shipped")]);
      expect([cancel.status, ship.status].sort()).toEqual([200, 409]);
      expect(statusesOf(await order.read()).slice(2)).toEqual([cancel.status === 200 ? "cancelled" : "shipped"]);
    }
  });

  test("marks many on its page, where one cancelled order holds up no other", async () => {
    const [ticked, typed, cancelled, untouched] = await Promise.all([1, 2, 3, 4].map(() => orderToShip(funeral)));
    await family.post(`/orders/${cancelled.id}/cancel`);
    const fields = {
      [ticked.id]: "on",
      [cancelled.id]: "on",
      [`tracking-${typed.id}`]: "555",
      [`tracking-${untouched.id}`]: "",
    };
    const page = await nobody.post(
      "/vendor",
      form({ key: vendor.token, action: "shipped", carrier: "한진택배", ...fields }),
    );
    expect(page.body).toMatch(/2건을[^]*이미 취소된 주문/);
    expect(await Promise.all([ticked, typed, untouched].map((order) => order.read()))).toMatchObject([
      { status: "shipped", carrier: "한진택배", trackingNumber: null },
      { status: "shipped", trackingNumber: "555" },
      { status: "ordered" },
    ]);
  });

  test("gets a spreadsheet in which everything stays text", async () => {
    const order = await orderToShip(funeral, "", { name: "=1+1" });
    for (const answer of [
      await vendor.get("/vendor/orders.xlsx"),
      await nobody.post("/vendor", form({ key: vendor.token, action: "spreadsheet" })),
    ]) {
      const [sheet] = (await new excel.Workbook().xlsx.load(answer.body)).worksheets;
      const row = sheet.getSheetValues().find((cells) => cells?.includes(order.id));
      expect(row.slice(1, 5)).toEqual(["=1+1", expect.stringMatching(/^010-/), "01234", ADDRESS.address]);
    }
  });
});

test("the tracker counts, filters and searches, and an archived hall still finishes its orders", async () => {
  const own = await server.newHall();
  const [waiting, ready] = [await newOrder(own, "김영희"), await orderToShip(own, "박100%")];
  const found = async (query) =>
    (await own.family.get(`/halls/${own.hall.id}/orders?${query}`)).body.items.map((order) => order.id);
  expect(await found("status=ordered")).toEqual([ready.id]);
  expect(await found("q=영희")).toEqual([waiting.id]);
  expect(await found("q=%25")).toEqual([ready.id]);
  expect(await found(`q=${ready.phone.replace(/(\d{4})$/, "-$1")}`)).toEqual([ready.id]);
  expect((await own.family.get(`/halls/${own.hall.id}/deliveries`)).body).toMatchObject({
    orders: { address_pending: 1, ordered: 1, shipped: 0 },
    remindable: 1,
  });
  expect((await family.post(`/orders/${ready.id}/cancel`)).status).toBe(404);

  for (const status of ["closed", "archived"]) await own.admin.patch(`/halls/${own.hall.id}`, { status });
  expect((await nobody.post(waiting.path, ADDRESS)).status).toBe(200);
  expect((await own.family.post(`/orders/${waiting.id}/cancel`)).body.status).toBe("cancelled");
  expect((await ready.report("delivered")).body.status).toBe("delivered");
});
