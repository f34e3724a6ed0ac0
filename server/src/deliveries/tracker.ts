import {
  cancelOrder,
  getDeliverySummary,
  getOrder,
  listOrders,
  orderStatusSchema,
  pageOf,
  remindAllRecipients,
  reminderRefusal,
  reminderText,
  remindRecipient,
  type DeliverySummary,
} from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../lib/context";
import { publish } from "../lib/events";
import { route, type HallContext } from "../lib/http";
import { awaitsResending, giftPictureUrl, recipientMatches, textErrorOf, writeAgain } from "../thanks";
import { lockOrder, withdraw, type OrderRow } from "./progress";

const trackedRows = ({ db }: Context) =>
  db
    .selectFrom("giftOrders as orders")
    .innerJoin("thankYouCards as cards", "cards.id", "orders.cardId")
    .innerJoin("outgoingMessages as messages", "messages.id", "cards.messageId")
    .innerJoin("giftItems as items", "items.id", "orders.itemId")
    .selectAll("orders")
    .select(["messages.status as textStatus", "messages.failure", "items.pictureKey", "items.drawing"]);

async function readTracked(ctx: HallContext, rows: ReturnType<typeof trackedRows>) {
  const orders = await rows.execute();
  return orders.map((row) => ({
    ...row,
    imageUrl: giftPictureUrl(ctx, row),
    textError: textErrorOf(row, ctx.language),
  }));
}

const readOrder = async (ctx: HallContext, id: string) =>
  (await readTracked(ctx, trackedRows(ctx).where("orders.id", "=", id)))[0]!;

const awaitingAddress = ({ db, hall }: HallContext) =>
  db
    .selectFrom("giftOrders")
    .where("hallId", "=", hall.id)
    .where("status", "=", "address_pending")
    .select(["id", "cardId", "status", "phone", "reminders", "remindedAt"]);

async function summarise(ctx: HallContext): Promise<DeliverySummary> {
  const { db, hall } = ctx;
  const orders = db.selectFrom("giftOrders").where("hallId", "=", hall.id);
  const [groups, cards] = await Promise.all([
    // Orders that are alike in all that a reminder depends on.
    orders
      .select(({ fn }) => [
        "status",
        "reminders",
        "remindedAt",
        fn.max("phone").as("phone"),
        fn.countAll<number>().as("count"),
      ])
      .groupBy(["status", "reminders", "remindedAt", sql`phone = ''`])
      .execute(),
    db
      .selectFrom("thankYouCards as cards")
      .where("hallId", "=", hall.id)
      .select(({ fn, eb }) => [
        fn
          .countAll<number>()
          .filterWhere(eb("id", "not in", orders.select("cardId")))
          .as("cardsWithoutGift"),
        fn.countAll<number>().filterWhere(awaitsResending(hall.id)).as("failedTexts"),
      ])
      .executeTakeFirstOrThrow(),
  ]);
  const countWhere = (test: (group: (typeof groups)[number]) => boolean) =>
    groups.filter(test).reduce((sum, { count }) => sum + count, 0);
  const counts = orderStatusSchema.options.map((status) => [status, countWhere((group) => group.status === status)]);
  return {
    orders: Object.fromEntries(counts) as DeliverySummary["orders"],
    ...cards,
    remindable: countWhere((group) => !reminderRefusal(group, ctx.clock.now())),
  };
}

async function remind(ctx: HallContext, orders: Pick<OrderRow, "cardId">[]): Promise<void> {
  if (orders.length === 0) return;
  const cardIds = orders.map((order) => order.cardId);
  await writeAgain(ctx, ctx.hall.id, cardIds, reminderText);
  await ctx.db
    .updateTable("giftOrders")
    .set((eb) => ({ reminders: eb("reminders", "+", 1), remindedAt: ctx.clock.now() }))
    .where("cardId", "in", cardIds)
    .execute();
  await publish(ctx, { hallId: ctx.hall.id, topic: "orders" });
}

export const trackerRoutes = [
  route(listOrders, "hall.read", async (ctx) => {
    const { status, q, cursor, limit } = ctx.query;
    let orders = trackedRows(ctx).where("orders.hallId", "=", ctx.hall.id);
    if (status) orders = orders.where("orders.status", "=", status);
    if (q) orders = orders.where(recipientMatches("orders", q));
    if (cursor) orders = orders.where("orders.seq", "<", Number(cursor));
    return pageOf(await readTracked(ctx, orders.orderBy("orders.seq", "desc").limit(limit + 1)), limit);
  }),

  route(getDeliverySummary, "hall.read", summarise),

  route(getOrder, "hall.read", (ctx) => readOrder(ctx, ctx.params.id)),

  route(cancelOrder, "orders.finish", async (ctx) => {
    const order = await lockOrder(ctx, ctx.params.id);
    await withdraw(ctx, order);
    return readOrder(ctx, order.id);
  }),

  route(remindRecipient, "orders.finish", async (ctx) => {
    const order = await lockOrder(ctx, ctx.params.id);
    const refusal = reminderRefusal(order, ctx.clock.now());
    if (refusal) throw refusal;
    await remind(ctx, [order]);
    return readOrder(ctx, order.id);
  }),

  route(remindAllRecipients, "orders.finish", async (ctx) => {
    const waiting = await awaitingAddress(ctx).orderBy("id").forUpdate().execute();
    const due = waiting.filter((order) => !reminderRefusal(order, ctx.clock.now()));
    await remind(ctx, due);
    return { reminded: due.length };
  }),
];
