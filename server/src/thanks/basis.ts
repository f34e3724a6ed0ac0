import { fellThrough, normalisePhone, orderStatusSchema, type NewGiftBatch, type ThanksBasis } from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../lib/context";
import { readNotice } from "../notice";

const guestRecords = ({ db }: Context, hallId: string) =>
  db
    .selectFrom("condolences")
    .where("hallId", "=", hallId)
    .select(["id", "kind", "name", "phone", "phoneFromGuest", "hidden"])
    .orderBy("seq");

/** The records that `addresseesOf` needs for these entries: those that they name, and those with their numbers. */
export function recordsBehind(ctx: Context, hallId: string, entries: NewGiftBatch["recipients"]) {
  const ids = entries.flatMap(({ condolenceId }) => condolenceId ?? []);
  const phones = entries.flatMap(({ phone }) => normalisePhone(phone) ?? []);
  return guestRecords(ctx, hallId)
    .where(sql<boolean>`(id = any(${ids}) or phone = any(${phones}))`)
    .execute();
}

export async function readThanksBasis(ctx: Context, hallId: string): Promise<ThanksBasis> {
  const standingGifts = ctx.db
    .selectFrom("giftOrders")
    .where("hallId", "=", hallId)
    .where("status", "not in", orderStatusSchema.options.filter(fellThrough))
    .select("cardId");
  const [notice, guests, notified, thanked] = await Promise.all([
    readNotice(ctx, hallId),
    guestRecords(ctx, hallId).execute(),
    ctx.db
      .selectFrom("noticeSends")
      .where("hallId", "=", hallId)
      .where("name", "!=", "")
      .where("phone", "!=", "")
      .select(["name", "phone"])
      .distinct()
      .$narrowType<{ name: string; phone: string }>()
      .execute(),
    ctx.db
      .selectFrom("thankYouCards")
      .where("hallId", "=", hallId)
      .select(({ eb }) => ["phone", "condolenceId", eb("id", "in", standingGifts).$castTo<boolean>().as("withGift")])
      .execute(),
  ]);
  const mournerNames = notice.mourners.map((mourner) => mourner.name);
  return { ...notice, mournerNames, publicUrl: ctx.settings.publicUrl, guests, notified, thanked };
}
