import { BLANK_FEED, DISPLAY_MESSAGES, secondsOnDisplay, type DisplayFeed } from "@memorial/domain";
import { listPublicMessages } from "../condolences";
import type { Context } from "../lib/context";
import { qrDataUrl } from "../lib/qr";
import { fileUrl } from "../lib/signed-url";
import { publicUrlOf } from "../notice";

async function playlistOf(
  ctx: Context,
  hallId: string,
  noticeVideoId: string | null,
): Promise<DisplayFeed["playlist"]> {
  // The film that the family put on the notice, or else their newest.
  const film = await ctx.db
    .selectFrom("memorialVideos")
    .where("hallId", "=", hallId)
    .where("state", "=", "ready")
    .$if(noticeVideoId !== null, (videos) => videos.where("id", "=", noticeVideoId))
    .orderBy("seq", "desc")
    .select(["id", "outputKey"])
    .limit(1)
    .executeTakeFirst();
  const footage = await ctx.db
    .selectFrom("mediaItems")
    .where("hallId", "=", hallId)
    .where("kind", "=", "onsite")
    .orderBy("order")
    .orderBy("seq")
    .select(["id", "storageKey", "durationSec"])
    .execute();
  const entries = [
    { id: film?.id, kind: "memorial", key: film?.outputKey } as const,
    ...footage.map(
      ({ id, storageKey: key, durationSec }) => ({ id, kind: durationSec === null ? "photo" : "clip", key }) as const,
    ),
  ];
  return entries.flatMap(({ id, kind, key }) => (id && key ? { id, kind, url: fileUrl(ctx, key) } : []));
}

export async function readFeed(ctx: Context, hallId: string): Promise<DisplayFeed> {
  const hall = await ctx.db
    .selectFrom("halls")
    .innerJoin("notices", "notices.hallId", "halls.id")
    .where("halls.id", "=", hallId)
    .select(["deceasedName", "room", "status", "endDate", "portraitKey", "videoId", "state", "publicSlug"])
    .executeTakeFirstOrThrow();
  const secondsLeft = secondsOnDisplay(hall, ctx.clock.now());
  if (secondsLeft === 0) return BLANK_FEED;

  const { deceasedName, room } = hall;
  const publicUrl = publicUrlOf(ctx, hall);
  const noticeQr = publicUrl && (await qrDataUrl(publicUrl));
  const playlist = await playlistOf(ctx, hallId, hall.videoId);
  const { items } = await listPublicMessages(ctx, hallId, { limit: DISPLAY_MESSAGES });
  return {
    hall: { deceasedName, room, portraitUrl: fileUrl(ctx, hall.portraitKey), noticeQr, secondsLeft },
    playlist,
    messages: items.map(({ id, name, relation, body }) => ({ id, name, relation, body })),
  };
}
