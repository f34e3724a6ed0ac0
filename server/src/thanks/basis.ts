import { fellThrough, type ThanksBasis } from "@memorial/domain";
import type { Context } from "../lib/context";
import { readNotice } from "../notice";

export const guestRecords = ({ db }: Context, hallId: string) =>
  db
    .selectFrom("condolences")
    .where("hallId", "=", hallId)
    .select(["id", "kind", "name", "phone", "phoneFromGuest", "hidden"])
    .orderBy("seq");

export async function readThanksBasis(ctx: Context, hallId: string): Promise<ThanksBasis> {
  const [notice, guests, notified, cards] = await Promise.all([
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
      .selectFrom("thankYouCards as cards")
      .leftJoin("giftOrders as orders", "orders.cardId", "cards.id")
      .where("cards.hallId", "=", hallId)
      .select(["cards.phone", "cards.condolenceId", "orders.status"])
      .execute(),
  ]);
  return {
    ...notice,
    mournerNames: notice.mourners.map((mourner) => mourner.name),
    publicUrl: ctx.settings.publicUrl,
    guests,
    notified,
    thanked: cards.map(({ status, ...card }) => ({ ...card, withGift: status !== null && !fellThrough(status) })),
  };
}
