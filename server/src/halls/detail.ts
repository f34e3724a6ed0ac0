import type { HallDetail } from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../lib/context";
import type { HallAccess } from "../lib/http";
import { fileUrl } from "../lib/signed-url";

const counts = sql<HallDetail["counts"]>`json_build_object(
  'noticesSent', (
    select count(distinct phone) from notice_sends join outgoing_messages on outgoing_messages.id = message_id
    where notice_sends.hall_id = halls.id and status = 'sent'),
  'mediaItems', (select count(*) from media_items where hall_id = halls.id and kind <> 'onsite'),
  'messages', (select count(*) from condolences where hall_id = halls.id and kind = 'message'),
  'visits', (select count(*) from condolences where hall_id = halls.id and kind <> 'message'),
  'thanked', (select count(distinct coalesce(phone, id::text)) from thank_you_cards where hall_id = halls.id),
  'gifts', (select count(*) from gift_orders where hall_id = halls.id and status not in ('cancelled', 'failed')),
  'giftsDelivered', (select count(*) from gift_orders where hall_id = halls.id and status = 'delivered'),
  'displays', (select count(*) from displays where hall_id = halls.id and token_hash is not null)
)`.as("counts");

export async function readHallDetail(
  ctx: Context,
  { id, standing }: Pick<HallAccess, "id" | "standing">,
): Promise<HallDetail> {
  const hall = await ctx.db
    .selectFrom("halls")
    .innerJoin("notices", "notices.hallId", "halls.id")
    .where("halls.id", "=", id)
    .selectAll("halls")
    .select(({ selectFrom }) => [
      "notices.portraitKey",
      "notices.state as noticeState",
      "notices.videoId",
      selectFrom("memorialVideos")
        .whereRef("memorialVideos.hallId", "=", "halls.id")
        .orderBy("memorialVideos.seq", "desc")
        .limit(1)
        .select("memorialVideos.state")
        .as("videoState"),
      counts,
    ])
    .executeTakeFirstOrThrow();
  return { ...hall, standing, noticeHasVideo: hall.videoId !== null, portraitUrl: fileUrl(ctx, hall.portraitKey) };
}
