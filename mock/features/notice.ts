import {
  accountDifferences,
  BANKS,
  detailsUntilOf,
  extendedDetailsUntil,
  extendNotice,
  getNotice,
  hallFactsSchema,
  listAccountChanges,
  listBanks,
  mergeNotice,
  nameOrNumber,
  publishNotice,
  refusalForNotice,
  removePortrait,
  replaceNoticeLink,
  seoulDay,
  unpublishNotice,
  updateNotice,
  uploadPortrait,
  videoNotReady,
  wholeList,
  type Notice,
} from "@memorial/domain";
import { randomUUID } from "node:crypto";
import { keepPicture } from "../files";
import { routesAbout, type HallCall } from "../route";
import { byId, newRow, now, page, refuseIf, type Hall } from "../store";

const route = routesAbout("notice");

export function noticeOf({ store, hall }: HallCall): Notice {
  const link = `${store.url}/n/${hall.notice.publicSlug}`;
  return {
    ...hall.notice,
    ...hallFactsSchema.parse(hall),
    hallId: hall.id,
    funeralHome: store.funeralHome,
    publicUrl: hall.notice.state === "published" ? link : null,
    cardUrl: null,
    previewUrl: link,
    detailsUntil: detailsUntilOf(hall.endDate, hall.notice.extendedUntil),
    replaced: [],
  };
}

function save(call: HallCall, changes: Partial<Hall["notice"]>): Notice {
  Object.assign(call.hall.notice, changes, { updatedAt: now() });
  return noticeOf(call);
}

export const noticeRoutes = [
  route(listBanks, "anyone", () => wholeList([...BANKS])),
  route(getNotice, "hall.read", noticeOf),
  route(updateNotice, "notice.edit", (call) => {
    const {
      hall,
      person,
      body: { changes, ageMs, sourceId },
    } = call;
    if (changes.videoId && byId(hall.videos, changes.videoId).state !== "ready") throw videoNotReady();
    const before = noticeOf(call);
    const edit = { at: Date.now() - ageMs, userId: person.id, sourceId };
    const { content, stamps } = mergeNotice({ content: before, stamps: hall.notice.stamps }, changes, edit, randomUUID);
    refuseIf(refusalForNotice(content, before.state));
    for (const difference of accountDifferences(before.accounts, content.accounts)) {
      hall.accountChanges.unshift({ ...difference, seq: newRow().seq, by: nameOrNumber(person), at: now() });
    }
    Object.assign(hall, hallFactsSchema.parse(content));
    call.store.publish(hall, "video");
    return save(call, { ...content, stamps });
  }),
  route(publishNotice, "notice.edit", (call) => {
    refuseIf(refusalForNotice(noticeOf(call), "published"));
    return save(call, { state: "published" });
  }),
  route(unpublishNotice, "notice.edit", (call) => save(call, { state: "draft" })),
  route(replaceNoticeLink, "notice.edit", (call) => save(call, { publicSlug: randomUUID() })),
  route(extendNotice, "notice.edit", (call) => save(call, { extendedUntil: extendedDetailsUntil(seoulDay(now())) })),
  route(uploadPortrait, "notice.edit", async (call) =>
    save(call, { portraitUrl: await keepPicture(call.store, call.request) }),
  ),
  route(removePortrait, "notice.edit", (call) => save(call, { portraitUrl: null })),
  route(listAccountChanges, "hall.read", ({ hall, query }) => page(hall.accountChanges, query)),
];
