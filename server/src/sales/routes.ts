import {
  addOnPricesSchema,
  addOnSchema,
  addUpCharges,
  canCancel,
  getAddOnPrices,
  getHallCharges,
  getSales,
  getSalesTotals,
  listHallSales,
  listSales,
  pageOf,
  refusalToSettle,
  salesPeriod,
  setAddOnPrices,
  settleAddOn,
  settleOrder,
  type Sale,
} from "@memorial/domain";
import { sql } from "kysely";
import { lockOrder, withdraw } from "../deliveries";
import { publish } from "../lib/events";
import { route, type HandlerContext } from "../lib/http";
import { ledger, salesGroups, salesRows } from "./ledger";
import { isWithin, ownHallIds, readHallSales, readReport, readTotals } from "./report";

async function settle(
  ctx: HandlerContext<typeof settleOrder | typeof settleAddOn, "sales.settle">,
  table: "giftOrders" | "addOnSales",
): Promise<Sale> {
  const { id } = ctx.params;
  // Updating first locks the row, so that a cancellation can't slip in between the check and the write.
  await ctx.db.updateTable(table).set(ctx.body).where("id", "=", id).execute();
  const sale = await salesRows(ledger(ctx.db).where("sales.id", "=", id)).executeTakeFirstOrThrow();
  const refusal = refusalToSettle(sale, sale.settlement);
  if (refusal) throw refusal;
  await publish(ctx, { hallId: sale.hallId, topic: "orders", id });
  return sale;
}

export const salesRoutes = [
  route(getSales, "admin", (ctx) => readReport(ctx, salesPeriod(ctx.query, ctx.clock.now()))),
  route(getSalesTotals, "admin", (ctx) => readTotals(ctx, salesPeriod(ctx.query, ctx.clock.now()))),
  route(listHallSales, "admin", (ctx) => readHallSales(ctx, salesPeriod(ctx.query, ctx.clock.now()), ctx.query)),

  route(listSales, "admin", async (ctx) => {
    const { hallId, cursor, limit } = ctx.query;
    let sales = ledger(ctx.db)
      .where(isWithin(salesPeriod(ctx.query, ctx.clock.now())))
      .where("sales.hallId", "in", ownHallIds(ctx));
    if (hallId) sales = sales.where("sales.hallId", "=", hallId);
    if (cursor) {
      const last = ledger(ctx.db).where("sales.seq", "=", Number(cursor)).select("sales.createdAt");
      sales = sales.where(sql<boolean>`(sales.created_at, sales.seq) < (${last}, ${cursor})`);
    }
    return pageOf(
      await salesRows(sales)
        .orderBy("sales.createdAt", "desc")
        .orderBy("sales.seq", "desc")
        .limit(limit + 1)
        .execute(),
      limit,
    );
  }),

  route(settleOrder, "sales.settle", async (ctx) => {
    const order = await lockOrder(ctx, ctx.params.id);
    // Or it would be delivered unpaid.
    if (ctx.body.settlement === "refunded" && canCancel(order.status)) await withdraw(ctx, order);
    return settle(ctx, "giftOrders");
  }),
  route(settleAddOn, "sales.settle", (ctx) => settle(ctx, "addOnSales")),

  route(getHallCharges, "hall.read", async ({ db, hall }) =>
    addUpCharges(await salesGroups(db, sql`sales.hall_id = ${hall.id}`)),
  ),

  route(getAddOnPrices, "admin", async ({ db }) => {
    const prices = await db.selectFrom("addOnPrices").selectAll().execute();
    return addOnPricesSchema.parse(Object.fromEntries(prices.map(({ kind, price }) => [kind, price])));
  }),

  route(setAddOnPrices, "admin", async ({ db, body }) => {
    for (const kind of addOnSchema.options) {
      await db.updateTable("addOnPrices").set({ price: body[kind] }).where("kind", "=", kind).execute();
    }
    return body;
  }),
];
