import { HOUR_MS } from "@memorial/domain";
import { expect, test } from "vitest";
import { serverForThisFile } from "../support";
import { batchFor, numbers } from "../thanks/gifts";
import { newScene } from "./scene";
import { AUDIENCES, CALLERS, IN, ROUTES, WRITES_WHEN_ARCHIVED } from "./table";

const server = await serverForThisFile({ worker: false });
const manager = await server.newAdmin();
const other = await server.newHall();
const scene = () => newScene(server, manager.phone);

async function send(caller, { method, path, body }) {
  if (!path.endsWith("/events")) return caller.request(method, path, body);
  const stream = await caller.listen(path);
  stream.close();
  return stream;
}

test("the table has a line for every route in OpenAPI, and no other", async () => {
  const { paths } = (await server.nobody.get("/openapi.json")).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`),
  );
  const choices = Object.keys(AUDIENCES).join(" | ");
  const toAdd = served.filter((route) => !(route in ROUTES)).map((route) => `  "${route}": "<${choices}>",`);
  if (toAdd.length > 0)
    expect.fail(`Add to ROUTES in server/test/access/table.ts, choosing who may call it:\n${toAdd.join("\n")}`);
  expect(
    Object.keys(ROUTES).filter((route) => !served.includes(route)),
    "lines for routes that are gone",
  ).toEqual([]);
});

test.each(Object.entries(ROUTES))("%s is for: %s", async (route, audience) => {
  const { hall, admin, chief, invite, pairDisplay, requestFor } = await scene();
  const [relative, removed] = [
    await server.signedIn((await invite()).phone),
    await server.signedIn((await invite()).phone),
  ];
  await admin.delete(`/halls/${hall.id}/members/${removed.user.id}`);
  const [otherFamily, otherAdmin] = [
    await server.signedIn(other.family.phone),
    await server.signedIn(other.admin.phone),
  ];
  const callers = { ...server, display: await pairDisplay(), otherFamily, removed, otherAdmin, relative, chief, admin };

  const seen = {};
  for (const name of CALLERS) {
    const { status } = await send(callers[name], await requestFor(route, callers[name]));
    if (status >= 500) seen[name] = status;
    else if (audience === "byLink") seen[name] = status >= 400 ? "refused" : status;
    else seen[name] = [401, 403, 404].includes(status) ? status : IN;
  }
  expect(seen).toEqual(Object.fromEntries(CALLERS.map((name, index) => [name, AUDIENCES[audience][index]])));
});

test("an archived hall refuses every write but the listed few, and no read", async () => {
  const { hall, admin, requestFor } = await scene();
  const inHall = Object.keys(ROUTES).filter((route) =>
    ["members", "chiefAndStaff", "hallStaff"].includes(ROUTES[route]),
  );
  const requests = [];
  for (const route of inHall) requests.push({ route, ...(await requestFor(route)) });
  await admin.patch(`/halls/${hall.id}`, { status: "archived" });

  const taken = [];
  for (const request of requests) {
    if ((await send(admin, request)).body?.error?.code !== "hall_archived") taken.push(request.route);
  }
  expect(taken.sort()).toEqual([...inHall.filter((route) => route.startsWith("GET")), ...WRITES_WHEN_ARCHIVED].sort());
});

test("another hall's ids inside a body are refused, even from an admin of both", async () => {
  const [ours, theirs] = [await scene(), await scene()];
  const inHall = `/halls/${ours.hall.id}`;
  const statusesWith = async (caller, { things }) => {
    const recipients = [{ ...numbers(1)[0], condolenceId: await things.condolences() }];
    const answers = [
      await caller.post("/videos", { hallId: ours.hall.id, itemIds: [await things.media()], musicId: "quiet-morning" }),
      await caller.patch(`${inHall}/notice`, { changes: { videoId: await things.videos() } }),
      await caller.post(`${inHall}/gift-batches`, batchFor(recipients)),
    ];
    return answers.map(({ status }) => status);
  };
  expect(await statusesWith(ours.chief, ours)).not.toContain(404);
  for (const caller of [ours.chief, ours.admin]) expect(await statusesWith(caller, theirs)).toEqual([404, 404, 404]);

  // Arranging skips ids that the hall doesn't have, since a sibling may just have removed one.
  const before = (await theirs.admin.get(`/halls/${theirs.hall.id}/media`)).body.items;
  const itemIds = before.map(({ id }) => id).reverse();
  const arranged = await ours.chief.put(`${inHall}/media/order`, { itemIds });
  expect(arranged.body.items.filter(({ id }) => itemIds.includes(id))).toEqual([]);
  const orderOf = (items) => items.map(({ id, order }) => [id, order]);
  expect(orderOf((await theirs.admin.get(`/halls/${theirs.hall.id}/media`)).body.items)).toEqual(orderOf(before));
});

test("a photo's link works until it is altered or expires, and opens no other photo", async () => {
  const [{ url, storageKey }, another] = [await (await scene()).photo(), await (await scene()).photo()];
  const statusOf = async (link) => (await other.family.get(link)).status;
  expect(await statusOf(url)).toBe(200);
  const altered = [
    url.split("?")[0],
    url.slice(0, -1),
    url.replace("expires=", "expires=1"),
    url.replace(storageKey, another.storageKey),
  ];
  for (const link of altered) expect(await statusOf(link), link).toBe(404);
  server.clock.advance(12 * HOUR_MS);
  expect(await statusOf(url)).toBe(404);
});
