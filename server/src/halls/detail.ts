import type { HallDetail } from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../lib/context";
import type { HallAccess } from "../lib/http";
import { messagesThatAre } from "../lib/outgoing";
import { fileUrl } from "../lib/signed-url";

/** Each table is read once. */
const countsOf = (id: string) => sql<HallDetail["counts"]>`(select to_json(counts) from (select * from
  (select count(distinct phone collate "C") as "noticesSent" from notice_sends where hall_id = ${id}
    and message_id not in ${messagesThatAre("queued", id)} and message_id not in ${messagesThatAre("failed", id)}
    and message_id is not null) sends,
  (select count(*) as "mediaItems" from media_items where hall_id = ${id} and kind <> 'onsite') media,
  (select count(*) filter (where kind = 'message') as messages, count(*) filter (where kind <> 'message') as visits
    from condolences where hall_id = ${id}) records,
  (select count(distinct coalesce(phone, id::text) collate "C") as thanked from thank_you_cards where hall_id = ${id}) cards,
  (select count(*) filter (where status not in ('cancelled', 'failed')) as gifts,
    count(*) filter (where status = 'delivered') as "giftsDelivered" from gift_orders where hall_id = ${id}) orders,
  (select count(*) as displays from displays where hall_id = ${id} and token_hash is not null) paired
) counts)`;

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
      countsOf(id).as("counts"),
    ])
    .executeTakeFirstOrThrow();
  return { ...hall, standing, noticeHasVideo: hall.videoId !== null, portraitUrl: fileUrl(ctx, hall.portraitKey) };
}
