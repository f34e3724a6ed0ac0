import {
  fellThrough,
  normalisePhone,
  orderStatusSchema,
  type BriefListQuery,
  type NewGiftBatch,
  type ThanksBasis,
} from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../lib/context";
import { readNotice } from "../notice";

const guestRecords = ({ db }: Context, hallId: string) =>
  db
    .selectFrom("condolences")
    .where("hallId", "=", hallId)
    .select(["id", "kind", "name", "phone", "phoneFromGuest", "hidden", "seq"])
    .orderBy("seq");

/** The records that `addresseesOf` needs for these entries: those that they name, and those with their numbers. */
export function recordsBehind(ctx: Context, hallId: string, entries: NewGiftBatch["recipients"]) {
  const ids = entries.flatMap(({ condolenceId }) => condolenceId ?? []);
  const phones = entries.flatMap(({ phone }) => normalisePhone(phone) ?? []);
  return guestRecords(ctx, hallId)
    .where(sql<boolean>`(id = any(${ids}) or phone = any(${phones}))`)
    .execute();
}

/** Each list is paged by itself, and the cursor holds the three places. */
export async function readThanksBasis(
  ctx: Context,
  hallId: string,
  { limit, cursor }: BriefListQuery,
): Promise<ThanksBasis> {
  const { db } = ctx;
  const places = (cursor ?? "0-0-0").split("-").map(Number) as [guests: number, sends: number, cards: number];
  const most = limit ? limit + 1 : null;
  const standingGifts = db
    .selectFrom("giftOrders")
    .where("hallId", "=", hallId)
    .where("status", "not in", orderStatusSchema.options.filter(fellThrough))
    .select("cardId");
  const [notice, ...lists] = await Promise.all([
    readNotice(ctx, hallId),
    guestRecords(ctx, hallId).where("seq", ">", places[0]).limit(most).execute(),
    db
      .selectFrom("noticeSends")
      .where("hallId", "=", hallId)
      .where("seq", ">", places[1])
      .where("name", "!=", "")
      .where("phone", "!=", "")
      .where(
        sql<boolean>`batch_id not in (select id from notice_batches where hall_id = ${hallId} and kind = 'correction')`,
      )
      .select(["name", "phone", "seq"])
      .$narrowType<{ name: string }>()
      .orderBy("seq")
      .limit(most)
      .execute(),
    db
      .selectFrom("thankYouCards")
      .where("hallId", "=", hallId)
      .where("seq", ">", places[2])
      .select(({ eb }) => [
        "phone",
        "condolenceId",
        "seq",
        eb("id", "in", standingGifts).$castTo<boolean>().as("withGift"),
      ])
      .orderBy("seq")
      .limit(most)
      .execute(),
  ]);
  const goesOn = lists.some((rows) => rows.length > (limit ?? Infinity));
  const lastSeqs = lists.map((rows, index) => rows.slice(0, limit).at(-1)?.seq ?? places[index]);
  const [guests, notified, thanked] = lists;
  return {
    ...notice,
    mournerNames: notice.mourners.map((mourner) => mourner.name),
    publicUrl: ctx.settings.publicUrl,
    guests: guests.slice(0, limit),
    notified: [...new Map(notified.slice(0, limit).map((one) => [one.phone + one.name, one])).values()],
    thanked: thanked.slice(0, limit),
    nextCursor: goesOn ? lastSeqs.join("-") : null,
  };
}
