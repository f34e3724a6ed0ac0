import { randomInt } from "node:crypto";
import { recordAddOnSale } from "../../src/sales";
import { createClient, FUNERAL_HOME, newPhone, type TestServer } from "../support";
import { batchFor, numbers } from "../thanks/gifts";
import { create, flat, uploaded } from "../video/support";

const newPicture = () =>
  flat({ r: randomInt(256), g: randomInt(256), b: randomInt(256) }, 320, 240)
    .jpeg()
    .toBuffer();

/** A new hall of the given admin's, and ways to make one of each thing that a path or a body can name. */
export async function newScene(server: TestServer, adminPhone: string) {
  const { hall, admin, family: chief } = await server.newHall({}, await server.signedIn(adminPhone));
  const inHall = `/halls/${hall.id}`;
  const invite = async () => (await admin.post(`${inHall}/members`, { phone: newPhone() })).body;
  const newest = async (table) =>
    (
      await server.db
        .selectFrom(table)
        .where("hallId", "=", hall.id)
        .select("id")
        .orderBy("seq", "desc")
        .executeTakeFirstOrThrow()
    ).id;
  const thanked = (table) => async () => {
    await admin.post(`${inHall}/gift-batches`, batchFor(numbers(1)));
    return newest(table);
  };
  const photo = async () => uploaded(admin, hall.id, await newPicture());

  // One is enough, and a hall may queue only a few.
  let videoId: string | undefined;

  async function pairDisplay() {
    const { pairCode } = (await admin.post(`${inHall}/displays`)).body;
    return createClient(server.url, (await server.nobody.post("/display/pair", { pairCode })).body.token);
  }

  /** By the word before the parameter in a path. */
  const things = {
    halls: () => hall.id,
    members: async () => (await invite()).userId,
    staff: async () => (await server.newAdmin()).user.id,
    media: async () => (await photo()).id,
    videos: async () => (videoId ??= (await create(admin, hall.id, [await photo()])).body.id),
    condolences: async () => (await admin.post(`${inHall}/condolences`, { name: "이조문" })).body.id,
    orders: thanked("giftOrders"),
    cards: thanked("thankYouCards"),
    "gift-items": () => "towels",
    async sales() {
      await recordAddOnSale(server.db, hall.id, "video", new Date(), 0);
      return newest("addOnSales");
    },
    async displays() {
      await admin.post(`${inHall}/displays`);
      return (
        await server.db.selectFrom("displays").where("hallId", "=", hall.id).select("id").executeTakeFirstOrThrow()
      ).id;
    },
    async sessions(caller) {
      return (await caller.get("/me/sessions")).body.items?.[0].id ?? hall.id;
    },
    music: async () => (await admin.get("/music")).body.items[0].url.split("/").at(-1),
    pictures: async () => (await admin.get("/gift-items")).body.items[0].imageUrl.split("/").at(-1),
  };

  /** For the routes whose access is judged only once the body has been read. */
  const bodies = {
    async "POST /media"() {
      const form = new FormData();
      form.set("hallId", hall.id);
      form.set("kind", "photo");
      form.set("file", new Blob([await newPicture()]), "photo.jpg");
      return form;
    },
    "POST /videos": async () => ({ hallId: hall.id, itemIds: [await things.media()], musicId: "quiet-morning" }),
    "POST /staff": () => ({ phone: newPhone() }),
    "POST /staff/:userId/reassign": () => ({ toUserId: admin.user.id }),
    "POST /setup": () => ({ token: "wrong", funeralHome: FUNERAL_HOME, phone: newPhone() }),
  };

  async function requestFor(route: string, caller = admin) {
    const [method, template] = route.split(" ");
    let path = template;
    for (const [, word, parameter] of template.matchAll(/([\w-]+)\/(:\w+)/g)) {
      path = path.replace(parameter, (await things[word]?.(caller)) ?? "wrong");
    }
    return { method, path, body: await bodies[route]?.() };
  }

  return { hall, admin, chief, invite, pairDisplay, photo, things, requestFor };
}
