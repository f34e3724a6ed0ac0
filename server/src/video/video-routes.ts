import {
  createVideo,
  explainRenderFailure,
  getVideo,
  getVideoPrice,
  LIMITS,
  listVideos,
  notFailed,
  notFound,
  onsiteInFilm,
  pageOf,
  refusalForCount,
  refusalForPrice,
  retryVideo,
  runningSeconds,
  tooOften,
  type MemorialVideo,
} from "@memorial/domain";
import type { Selectable } from "kysely";
import { isDeepStrictEqual } from "node:util";
import type { Tables } from "../lib/database";
import { publish } from "../lib/events";
import { route, type HallContext } from "../lib/http";
import { enqueue } from "../lib/jobs";
import { fileUrl } from "../lib/signed-url";
import { priceDue } from "../sales";
import { readNoticeFacts, snapshotOf } from "./contents";
import { renderQueue } from "./jobs";
import { mediaOfHall } from "./media";

const BUSY_SECONDS = 30;

type VideoRow = Selectable<Tables["memorialVideos"]>;

const videosOfHall = ({ db, hall }: HallContext) => db.selectFrom("memorialVideos").where("hallId", "=", hall.id);

const arrangementOf = (items: { id: string; caption: string | null }[]) =>
  items.map(({ id, caption }) => [id, caption]);

/** Returns what turns this hall's rows into answers, by holding them against the hall as it is now. */
async function presenter(ctx: HallContext): Promise<(row: VideoRow) => MemorialVideo> {
  const { opening, noticeVideoId } = await readNoticeFacts(ctx, ctx.hall.id);
  const items = await mediaOfHall(ctx, ctx.hall.id).clearSelect().select(["id", "caption"]).execute();
  return (row) => ({
    ...row,
    error: row.error && explainRenderFailure(row.error)[ctx.language],
    failedItemId: row.error?.item?.id ?? null,
    url: fileUrl(ctx, row.outputKey),
    posterUrl: fileUrl(ctx, row.posterKey),
    durationSec: runningSeconds(row.items.map(({ clip }) => ({ durationSec: clip?.seconds }))),
    isNoticeVideo: row.id === noticeVideoId,
    openingOutdated: !isDeepStrictEqual(row.opening, opening),
    itemsOutdated: !isDeepStrictEqual(arrangementOf(row.items), arrangementOf(items)),
  });
}

async function holdSources({ db }: HallContext, { id, items, opening }: VideoRow): Promise<void> {
  const keys = new Set([...items.map(({ key }) => key), opening.portraitKey]);
  const sources = [...keys].flatMap((fileKey) => (fileKey ? [{ videoId: id, fileKey }] : []));
  await db.insertInto("videoSources").values(sources).execute();
}

async function queueRender(ctx: HallContext, row: VideoRow): Promise<MemorialVideo> {
  const unfinished = await videosOfHall(ctx).where("state", "in", ["queued", "rendering"]).select("id").execute();
  if (unfinished.length > LIMITS.unfinishedVideos) throw tooOften(BUSY_SECONDS);
  await enqueue(ctx, renderQueue, [{ videoId: row.id }]);
  await publish(ctx, { hallId: row.hallId, topic: "video", id: row.id });
  return (await presenter(ctx))(row);
}

export const videoRoutes = [
  route(
    createVideo,
    "video.edit",
    async (ctx) => {
      const { itemIds, musicId } = ctx.body;
      const hallId = ctx.hall.id;
      const rows = await ctx.db.selectFrom("mediaItems").where("id", "in", itemIds).selectAll().execute();
      const items = itemIds.flatMap((id) => rows.find((row) => row.id === id) ?? []);
      if (items.length < itemIds.length) throw notFound();
      const refusal = items.some(({ kind }) => kind === "onsite") ? onsiteInFilm() : refusalForCount(items);
      if (refusal) throw refusal;
      const price = await priceDue(ctx.db, hallId, "video");
      const dearer = refusalForPrice(price, ctx.body.expectedPrice);
      if (dearer) throw dearer;

      const row = await ctx.db
        .insertInto("memorialVideos")
        .values({
          hallId,
          itemIds,
          musicId,
          items: JSON.stringify(items.map(snapshotOf)),
          opening: JSON.stringify((await readNoticeFacts(ctx, hallId)).opening),
          price,
          createdAt: ctx.clock.now(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await holdSources(ctx, row);
      return queueRender(ctx, row);
    },
    { bodyIds: ({ hallId, itemIds }) => ({ halls: hallId, media: itemIds }) },
  ),

  route(getVideo, "hall.read", async (ctx) => {
    const row = await videosOfHall(ctx).where("id", "=", ctx.params.id).selectAll().executeTakeFirstOrThrow(notFound);
    return (await presenter(ctx))(row);
  }),

  route(retryVideo, "video.edit", async (ctx) => {
    const row = await ctx.db
      .updateTable("memorialVideos")
      .set({ state: "queued", progress: 0, error: null })
      .where("id", "=", ctx.params.id)
      .where("state", "=", "failed")
      .returningAll()
      .executeTakeFirstOrThrow(notFailed);
    return queueRender(ctx, row);
  }),

  route(listVideos, "hall.read", async (ctx) => {
    const { limit, cursor } = ctx.query;
    const rows = await videosOfHall(ctx)
      .$if(cursor !== undefined, (query) => query.where("seq", "<", Number(cursor)))
      .selectAll()
      .orderBy("seq", "desc")
      .limit(limit + 1)
      .execute();
    const page = pageOf(rows, limit);
    return { ...page, items: page.items.map(await presenter(ctx)) };
  }),

  route(getVideoPrice, "hall.read", async (ctx) => {
    const ready = await videosOfHall(ctx).where("state", "=", "ready").select("id").executeTakeFirst();
    return { price: await priceDue(ctx.db, ctx.hall.id, "video"), charged: ready !== undefined };
  }),
];
