import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { newPhone, serverForThisFile } from "../support";
import { batchFor, giftsOn, numbers } from "./gifts";

const server = await serverForThisFile();
const { textTo } = giftsOn(server);

async function newFuneral() {
  const funeral = await server.newHall();
  const { hall, family, admin } = funeral;
  return {
    ...funeral,
    send: (recipients, fields?, headers?) =>
      family.post(`/halls/${hall.id}/gift-batches`, batchFor(recipients, fields), headers),
    orders: async (query = "limit=300") => (await family.get(`/halls/${hall.id}/orders?${query}`)).body,
    addGift: async (price) => (await admin.post("/gift-items", { name: "곶감", price })).body,
  };
}

test("101 recipients are refused; 100 make 100 orders, listed whole at any page size", async () => {
  const { send, orders } = await newFuneral();
  const people = numbers(101);
  expect(await send(people)).toMatchObject({ status: 400, body: { error: { code: "too_many_recipients" } } });
  expect((await orders()).items).toEqual([]);

  expect(await send([...people.slice(1), people[1]])).toMatchObject({
    status: 201,
    body: { count: 100, total: 1_500_000 },
  });
  for (const limit of [1, 7, 50, 99, 100, 300]) {
    const phones = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await orders(`limit=${limit}${cursor && `&cursor=${cursor}`}`);
      phones.push(...page.items.map((order) => order.phone));
      cursor = page.nextCursor;
    }
    expect(phones.sort()).toEqual(people.slice(1).map((one) => one.phone));
  }
});

test("the total is always the sum of the orders' prices, one order a distinct valid number", async () => {
  const spellings = [(n) => `0105000${n}`, (n) => `010-5000-${n}`, (n) => `+82 10 5000 ${n}`];
  const entries = fc.array(fc.tuple(fc.integer({ min: 1000, max: 1012 }), fc.constantFrom(...spellings)), {
    minLength: 1,
    maxLength: 25,
  });
  const { send, orders, addGift } = await newFuneral();
  const property = fc.asyncProperty(entries, fc.integer({ min: 0, max: 10_000_000 }), async (typed, price) => {
    const recipients = [...typed.map(([n, spell]) => ({ phone: spell(n) })), { phone: "02-123-4567" }];
    const { body: batch } = await send(recipients, { itemId: (await addGift(price)).id });
    const made = (await orders()).items.filter((order) => order.batchId === batch.id);
    expect(made).toHaveLength(new Set(typed.map(([n]) => n)).size);
    expect(batch).toMatchObject({ count: made.length, invalid: ["02-123-4567"] });
    expect(batch.total).toBe(made.reduce((sum, order) => sum + order.price, 0));
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});

test("a retry, even at the same moment, makes no second batch", async () => {
  const { send, orders } = await newFuneral();
  const people = numbers(3);
  const answers = await Promise.all([1, 2, 3].map(() => send(people, {}, { "idempotency-key": "once" })));
  expect(new Set(answers.map((answer) => answer.body.id)).size).toBe(1);
  expect((await orders()).items).toHaveLength(3);
});

test("a changed price or a retired gift is asked about again, and past orders keep theirs", async () => {
  const { send, orders, addGift, admin, family } = await newFuneral();
  const { id: itemId } = await addGift(10_000);
  await send(numbers(1), { itemId, expectedTotal: 10_000 });
  await admin.patch(`/gift-items/${itemId}`, { name: "상주 곶감", price: 12_000 });
  const changed = await send(numbers(2), { itemId, expectedTotal: 20_000 });
  expect(changed).toMatchObject({ status: 409, body: { error: { message: expect.stringContaining("24,000원") } } });

  await admin.patch(`/gift-items/${itemId}`, { active: false });
  expect((await send(numbers(1), { itemId })).body.error.code).toBe("gift_retired");
  expect((await family.get("/gift-items")).body.items.map((item) => item.id)).not.toContain(itemId);
  expect((await orders()).items).toMatchObject([{ itemName: "곶감", price: 10_000 }]);
});

test("each guest gets the right greeting, by name, in a text that says who sends it", async () => {
  const { send, hall, admin, family } = await newFuneral();
  await family.patch(`/halls/${hall.id}/notice`, { changes: { mourners: [{ name: "홍철수", relation: "아들" }] } });
  const [came, afar] = [newPhone(), newPhone()];
  await admin.post(`/halls/${hall.id}/condolences`, { name: "김영희", phone: came });
  const record = { hallId: hall.id, kind: "remote", name: "박멀리", createdAt: new Date() };
  const { id } = await server.db.insertInto("condolences").values(record).returning("id").executeTakeFirst();
  await send([{ phone: came }, { phone: afar, condolenceId: id }], { remoteGreeting: "마음 감사합니다." });

  const [first, second] = [await textTo(came), await textTo(afar)];
  for (const words of [
    "故 홍길동 님",
    "김영희 님께",
    "와 주셔서",
    "홍철수 올림",
    "늘푸른장례식장",
    "02-000-0000",
    "순면 수건 세트",
  ]) {
    expect(first.text).toContain(words);
  }
  for (const words of [second.text, (await server.nobody.get(second.path)).body]) {
    expect(words).toMatch(/박멀리 님께[^]*마음 감사합니다/);
    expect(words).not.toContain("와 주셔서");
  }
  expect((await family.get(`/halls/${hall.id}/thanks`)).body.thanked).toContainEqual({
    phone: afar,
    condolenceId: id,
    withGift: true,
  });
});

test("a card with no gift is free, makes no order and asks for no address", async () => {
  const { send, orders } = await newFuneral();
  const [one] = numbers(1);
  expect((await send([{ ...one, name: "<b>이름</b>" }], { itemId: undefined })).body).toMatchObject({
    count: 1,
    total: 0,
  });
  expect((await orders()).items).toEqual([]);
  const { text, path } = await textTo(one.phone);
  expect(text).not.toContain("답례품");
  const page = (await server.nobody.get(path)).body;
  expect(page).toContain("&lt;b&gt;이름&lt;/b&gt; 님께");
  expect(page).not.toContain("<form");
  expect((await server.nobody.post(`${path}/decline`)).status).toBe(404);
});

test("bad batches are refused by their cause, and another hall's things look absent", async () => {
  const [{ send, orders, hall, admin }, other] = [await newFuneral(), await newFuneral()];
  const theirs = await other.admin.post(`/halls/${other.hall.id}/condolences`, { name: "남" });
  expect((await send([{ phone: newPhone(), condolenceId: theirs.body.id }])).status).toBe(404);
  expect((await other.family.get(`/halls/${hall.id}/thanks`)).status).toBe(404);
  expect((await send([{ phone: "1234" }])).body.error.code).toBe("no_recipients");
  for (const wrong of [
    { itemId: "nothing" },
    { templateId: "nothing" },
    { greeting: " " },
    { greeting: "가".repeat(501) },
  ]) {
    expect(Object.keys((await send(numbers(1), wrong)).body.error.fields)).toEqual(Object.keys(wrong));
  }
  for (const status of ["closed", "archived"]) await admin.patch(`/halls/${hall.id}`, { status });
  expect((await send(numbers(1))).body.error.code).toBe("hall_archived");
  expect((await orders()).items).toEqual([]);
});

test("every template and starting gift has its picture, and only an admin changes the catalogue", async () => {
  const { family, admin, addGift } = await newFuneral();
  const gift = await addGift(1000);
  const lists = await Promise.all(["/card-templates", "/gift-items"].map((path) => family.get(path)));
  expect(lists[0].body.items.length).toBeGreaterThanOrEqual(4);
  for (const { imageUrl } of lists.flatMap((list) => list.body.items)) {
    expect((await server.nobody.get(imageUrl)).headers.get("content-type")).toBe("image/jpeg");
  }

  const picturePath = `/gift-items/${gift.id}/picture`;
  const formOf = (bytes) => {
    const form = new FormData();
    form.set("file", new Blob([bytes]), "gift.png");
    return form;
  };
  const png = await sharp({ create: { width: 2000, height: 1000, channels: 3, background: "tan" } })
    .png()
    .toBuffer();
  const { imageUrl } = (await admin.post(picturePath, formOf(png))).body;
  expect(await sharp((await server.nobody.get(imageUrl)).body).metadata()).toMatchObject({
    format: "jpeg",
    width: 960,
  });
  expect((await admin.post(picturePath, formOf("words"))).status).toBe(415);

  const tries = [
    family.post("/gift-items", gift),
    family.patch(`/gift-items/${gift.id}`, { price: 0 }),
    family.post(picturePath, formOf(png)),
    family.get("/gift-items?include=retired"),
  ];
  expect((await Promise.all(tries)).map((answer) => answer.status)).toEqual([403, 403, 403, 403]);
});
