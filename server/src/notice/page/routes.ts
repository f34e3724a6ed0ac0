import {
  getDepartureEvent,
  getGuestBookPage,
  getNoticeCard,
  getNoticeFile,
  getNoticePage,
  getNoticePreview,
  notFound,
} from "@memorial/domain";
import { fileAnswer, route } from "../../lib/http";
import { isSigned } from "../../lib/signed-url";
import { storedPath } from "../../lib/storage";
import { pageAnswer, refusalPage } from "../../pages";
import { noticeOf, previewPathOf } from "../read";
import { cachedPageAnswer } from "./cache";
import { departureEvent } from "./calendar";
import { cardOf } from "./card";
import { guestPostRoute } from "./guest-post";
import { guestBookPage, noticePage } from "./notice-page";
import { messagePage, publishedRow, rowOfSlug, videoFilesOf, viewOf } from "./view";

const AS_PAGE = { whenRefused: refusalPage };

export const pageRoutes = [
  route(getNoticePage, "anyone", (ctx) => cachedPageAnswer(ctx, ctx.params.slug), AS_PAGE),

  route(
    getNoticePreview,
    "anyone",
    async (ctx) => {
      if (!isSigned(ctx, previewPathOf(ctx.params.slug), ctx.query)) throw notFound();
      return pageAnswer(ctx, noticePage(await viewOf(ctx, await rowOfSlug(ctx, ctx.params.slug))));
    },
    AS_PAGE,
  ),

  route(
    getGuestBookPage,
    "anyone",
    async (ctx) => {
      const row = await publishedRow(ctx, ctx.params.slug);
      return pageAnswer(ctx, guestBookPage(row, await messagePage(ctx, row.hallId, ctx.query.cursor)));
    },
    AS_PAGE,
  ),

  route(getNoticeCard, "anyone", async (ctx) => {
    const card = await cardOf(ctx, await publishedRow(ctx, ctx.params.slug));
    ctx.reply.type("image/jpeg").header("cache-control", "private, max-age=300");
    return card;
  }),

  route(getNoticeFile, "anyone", async (ctx) => {
    const { slug, key } = ctx.params;
    const row = await publishedRow(ctx, slug);
    const isShown = key === row.portraitKey || Object.values((await videoFilesOf(ctx, row)) ?? {}).includes(key);
    if (!isShown) throw notFound();
    return fileAnswer(ctx, storedPath(ctx.settings, key), "private, max-age=86400, immutable");
  }),

  route(
    getDepartureEvent,
    "anyone",
    async (ctx) => {
      const notice = await noticeOf(ctx, await publishedRow(ctx, ctx.params.slug));
      if (!notice.departure) throw notFound();
      ctx.reply.type("text/calendar; charset=utf-8");
      return departureEvent(notice, notice.departure);
    },
    AS_PAGE,
  ),

  guestPostRoute,
];
