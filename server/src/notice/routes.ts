import {
  BANKS,
  dismissReplacedEdits,
  extendedDetailsUntil,
  extendNotice,
  getNotice,
  listAccountChanges,
  listBanks,
  nameOrNumber,
  pageOf,
  publishNotice,
  refusalForNotice,
  removePortrait,
  replaceNoticeLink,
  seoulDay,
  unpublishNotice,
  updateNotice,
  uploadPortrait,
  wholeList,
  type Notice,
  type Wording,
} from "@memorial/domain";
import type { Updateable } from "kysely";
import type { Tables } from "../lib/database";
import { publish } from "../lib/events";
import { recordDeed } from "../lib/history";
import { commitOnce, route, type HallContext } from "../lib/http";
import { receiveUpload } from "../video";
import { newSlug } from "./draft";
import { editNotice, lockNotice } from "./edit";
import { storePortrait } from "./portrait";
import { readNotice } from "./read";
import { forgetLostEdits, readReplacedEdits } from "./replaced";

async function noticeForCaller(ctx: HallContext): Promise<Notice> {
  const notice = await readNotice(ctx, ctx.hall.id);
  return { ...notice, replaced: await readReplacedEdits(ctx, ctx.hall.id, ctx.actor.userId) };
}

async function announceChange(ctx: HallContext): Promise<Notice> {
  await publish(ctx, { hallId: ctx.hall.id, topic: "notice" });
  // The notice decides which video is set, and whether an opening card is outdated.
  await publish(ctx, { hallId: ctx.hall.id, topic: "video" });
  return noticeForCaller(ctx);
}

async function setColumns(ctx: HallContext, columns: Updateable<Tables["notices"]>, deed?: Wording): Promise<Notice> {
  const { hallId } = await lockNotice(ctx);
  await ctx.db
    .updateTable("notices")
    .set({ ...columns, updatedAt: ctx.clock.now() })
    .where("hallId", "=", hallId)
    .execute();
  if (deed) await recordDeed(ctx, { hallId, userId: ctx.actor.userId, subject: "publishing", summary: deed });
  return announceChange(ctx);
}

export const noticeRoutes = [
  route(listBanks, "anyone", () => wholeList([...BANKS])),

  route(getNotice, "hall.read", noticeForCaller),

  route(
    updateNotice,
    "notice.edit",
    async (ctx) => {
      await editNotice(ctx, ctx.body);
      return announceChange(ctx);
    },
    { bodyIds: ({ changes }) => ({ videos: changes.videoId }) },
  ),

  route(publishNotice, "notice.edit", async (ctx) => {
    const row = await lockNotice(ctx);
    if (row.state === "published") return noticeForCaller(ctx);
    const refusal = refusalForNotice(row, "published");
    if (refusal) throw refusal;
    const columns = { state: "published", firstPublishedAt: row.firstPublishedAt ?? ctx.clock.now() } as const;
    return setColumns(ctx, columns, { ko: "부고를 게시했습니다", en: "Published the notice" });
  }),

  route(unpublishNotice, "notice.edit", async (ctx) =>
    (await lockNotice(ctx)).state === "draft"
      ? noticeForCaller(ctx)
      : setColumns(ctx, { state: "draft" }, { ko: "부고를 내렸습니다", en: "Took the notice down" }),
  ),

  route(replaceNoticeLink, "notice.edit", (ctx) =>
    setColumns(ctx, { publicSlug: newSlug() }, { ko: "부고 링크를 바꾸었습니다", en: "Replaced the notice's link" }),
  ),

  route(extendNotice, "notice.edit", (ctx) =>
    setColumns(
      ctx,
      { extendedUntil: extendedDetailsUntil(seoulDay(ctx.clock.now())) },
      { ko: "계좌와 연락처의 표시 기간을 늘렸습니다", en: "Extended how long accounts and numbers show" },
    ),
  ),

  route(
    uploadPortrait,
    "notice.edit",
    (ctx) =>
      receiveUpload(ctx, {
        async use(file) {
          const portraitKey = await storePortrait(ctx, file);
          return commitOnce(ctx, file.sha256, (tx) => setColumns(tx, { portraitKey }));
        },
      }),
    { upload: true },
  ),

  route(removePortrait, "notice.edit", (ctx) => setColumns(ctx, { portraitKey: null })),

  route(dismissReplacedEdits, "notice.edit", async (ctx) => {
    await forgetLostEdits(ctx);
    return noticeForCaller(ctx);
  }),

  route(listAccountChanges, "hall.read", async ({ db, hall, query: { cursor, limit } }) => {
    const rows = await db
      .selectFrom("accountChanges")
      .innerJoin("users", "users.id", "accountChanges.userId")
      .where("hallId", "=", hall.id)
      .$if(cursor !== undefined, (changes) => changes.where("accountChanges.seq", "<", Number(cursor)))
      .select(["accountChanges.seq", "before", "after", "at", "name", "phone"])
      .orderBy("accountChanges.seq", "desc")
      .limit(limit + 1)
      .execute();
    return pageOf(
      rows.map((row) => ({ ...row, by: nameOrNumber(row) })),
      limit,
    );
  }),
];
