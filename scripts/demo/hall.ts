import { readFile } from "node:fs/promises";
import { join } from "node:path";
import * as api from "@memorial/domain";
import { SECRETS_FILE } from "../../server/src/lib/secrets";
import { callerOn, readText, uploadOf, waitFor, type Caller, type Site } from "./client";
import { drawAlbum } from "./album";
import { drawPortrait } from "./portrait";
import { CHIEF_MOURNER, DELIVERY, FUNERAL_HOME, GUESTS, hallOn, noticeOn, PARCEL, STAFF } from "./story";

interface Funeral {
  site: Site;
  params: { id: string };
  staff: Caller;
  family: Caller;
  stranger: Caller;
}

async function openHall(site: Site, setupToken: string, today: string): Promise<Funeral> {
  const stranger = callerOn(site);
  const first = await stranger(api.completeSetup, { body: { token: setupToken, funeralHome: FUNERAL_HOME, ...STAFF } });
  const staff = callerOn(site, first.token);
  await staff(api.setAddOnPrices, { body: { video: 100_000, monitor: 50_000 } });
  const { id } = await staff(api.createHall, { body: hallOn(today) });

  const identifier = CHIEF_MOURNER.phone;
  await stranger(api.requestCode, { body: { identifier } });
  const code = await readText(site, identifier, /^인증번호 (\d{6})/);
  const family = callerOn(site, (await stranger(api.verifyCode, { body: { identifier, code } })).token);
  await family(api.updateMe, { body: { name: CHIEF_MOURNER.name } });
  return { site, params: { id }, staff, family, stranger };
}

async function announce({ params, family }: Funeral, today: string) {
  await family(api.updateNotice, { params, body: { changes: noticeOn(today) } });
  await family(api.uploadPortrait, { params }, uploadOf(await drawPortrait()));
  const notice = await family(api.publishNotice, { params });
  const recipients = GUESTS.map(({ name, phone }) => ({ name, phone }));
  await family(api.sendNotice, { params, body: { recipients, sender: CHIEF_MOURNER } });
  return notice;
}

async function makeVideo({ site, params, family }: Funeral) {
  const itemIds: string[] = [];
  for (const [order, { photo, caption }] of (await drawAlbum()).entries()) {
    const fields = { hallId: params.id, kind: "photo", order: String(order), caption };
    itemIds.push((await family(api.uploadMedia, {}, uploadOf(photo, fields))).id);
  }
  const { id } = await family(api.createVideo, { body: { hallId: params.id, itemIds, musicId: api.DEFAULT_MUSIC_ID } });
  await waitFor(site, "the video", async () => {
    const { state, error } = await family(api.getVideo, { params: { id } });
    if (state === "failed") throw new Error(`The demo's video failed: ${error}`);
    return state === "ready";
  });
  await family(api.updateNotice, { params, body: { changes: { videoId: id } } });
}

async function condole({ params, staff, stranger }: Funeral, slug: string) {
  for (const { kind, gift: _gift, ...guest } of GUESTS) {
    if (kind === "inperson") await staff(api.addVisit, { params, body: guest });
    else await stranger(api.postGuestCondolence, { params: { slug }, body: { kind, ...guest, consent: true } });
  }
}

async function sendGifts({ site, params, family, stranger }: Funeral) {
  const records = (await family(api.listCondolences, { params })).items;
  const thanked = GUESTS.filter(({ gift }) => gift);
  const recipients = thanked.map(({ name, phone }) => ({
    name,
    phone,
    condolenceId: records.find((record) => record.phone === phone)?.id,
  }));
  const card = { templateId: "chrysanthemum", ...api.usualGreetings("none") } as const;
  await family(api.createGiftBatch, { params, body: { ...card, itemId: "tea", recipients } });

  const vendor = callerOn(site, JSON.parse(await readFile(join(site.dataDir, SECRETS_FILE), "utf8")).vendorKey);
  const orders = (await family(api.listOrders, { params })).items;
  for (const { name, phone, gift } of thanked) {
    const order = { params: { id: orders.find((each) => each.phone === phone)?.id ?? "" } };
    const token = await readText(site, phone, /\/g\/(\w+)/);
    if (gift === "cancelled") await stranger(api.declineGift, { params: { token } });
    if (gift === "cancelled" || gift === "address_pending") continue;
    await stranger(api.giveAddress, { params: { token }, body: { name, ...DELIVERY } });
    if (gift !== "ordered") await vendor(api.reportOrderStatus, { ...order, body: { status: "shipped", ...PARCEL } });
    if (gift === "delivered") await vendor(api.reportOrderStatus, { ...order, body: { status: "delivered" } });
  }
}

/** Takes a new server through a funeral's first two days over HTTP, and returns the notice's link. */
export async function fillHall(site: Site, setupToken: string): Promise<string> {
  const today = api.seoulDay(new Date());
  const funeral = await openHall(site, setupToken, today);
  const { publicSlug, publicUrl } = await announce(funeral, today);
  await condole(funeral, publicSlug);
  await sendGifts(funeral);
  await makeVideo(funeral);
  for (const caller of [funeral.staff, funeral.family]) await caller(api.signOut, {});
  return publicUrl ?? "";
}
