import { everyPage } from "./every-page";

test("follows the cursors to the last page", async () => {
  const pages = { first: { nextCursor: "b" }, b: { nextCursor: "c" }, c: { nextCursor: null } };
  expect(await everyPage(async ({ cursor = "first" }) => pages[cursor as "first"])).toEqual(Object.values(pages));
});
