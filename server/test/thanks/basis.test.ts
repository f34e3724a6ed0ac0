import { expect, test } from "vitest";
import { newNotice } from "../notice/support";
import { serverForThisFile } from "../support";
import { batchFor, numbers } from "./gifts";

const server = await serverForThisFile();
const { hall, admin, family, publish } = await newNotice(server);
const path = `/halls/${hall.id}`;
const named = (count) => numbers(count).map((person, index) => ({ ...person, name: `조문객${index}` }));
await publish();
await admin.post(`${path}/condolences/batch`, { visits: named(4) });
await family.post(`${path}/notice/sends`, { recipients: named(7) });
await family.post(`${path}/gift-batches`, batchFor(numbers(1)));

async function pagesOf(address) {
  const pages = [(await family.get(`${address}?limit=2`)).body];
  while (pages.at(-1).nextCursor)
    pages.push((await family.get(`${address}?limit=2&cursor=${pages.at(-1).nextCursor}`)).body);
  return pages;
}

test("pages of the basis add up to the whole, though its lists differ in length", async () => {
  const [whole, pages] = [(await family.get(`${path}/thanks`)).body, await pagesOf(`${path}/thanks`)];
  expect([pages.length, whole.nextCursor]).toEqual([4, null]);
  for (const [list, length] of Object.entries({ guests: 4, notified: 7, thanked: 1 })) {
    expect(whole[list]).toHaveLength(length);
    expect(pages.flatMap((page) => page[list])).toEqual(whole[list]);
  }
});

test("pages of guests add up to the whole", async () => {
  const { items } = (await family.get(`${path}/condolences/guests`)).body;
  expect((await pagesOf(`${path}/condolences/guests`)).map((page) => page.items)).toEqual([
    items.slice(0, 2),
    items.slice(2),
  ]);
});

test("a search of cards and orders finds a number in any spelling", async () => {
  const [{ phone }] = (await family.get(`${path}/orders`)).body.items;
  for (const list of ["cards", "orders"]) {
    const { items } = (await family.get(`${path}/${list}?q=${encodeURIComponent(`+82 ${phone.slice(1)}`)}`)).body;
    expect(items).toMatchObject([{ phone }]);
  }
});
