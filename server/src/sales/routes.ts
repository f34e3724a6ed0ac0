import {
  addOnPricesSchema,
  addOnSchema,
  addUpCharges,
  getAddOnPrices,
  getHallCharges,
  getSales,
  listSales,
  pageOf,
  refusalToSettle,
  reportSales,
  salesPeriod,
  setAddOnPrices,
  settleAddOn,
  settleOrder,
  type Sale,
} from "@memorial/domain";
import { publish } from "../lib/events";
import { route, type HandlerContext, type UserContext } from "../lib/http";
import { ledger, salesGroups, salesRows } from "./ledger";

function ownSales({ db, actor }: UserContext, { since, before }: ReturnType<typeof salesPeriod>) {
  const ownHalls = db.selectFrom("hallMembers").where("userId", "=", actor.userId).where("role", "=", "admin");
  return ledger(db)
    .where("sales.hallId", "in", ownHalls.select("hallId"))
    .where("sales.createdAt", ">=", since)
    .where("sales.createdAt", "<", before);
}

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
  route(getSales, "admin", async (ctx) => {
    const period = salesPeriod(ctx.query, ctx.clock.now());
    return reportSales(period, await salesGroups(ownSales(ctx, period)));
  }),

  route(listSales, "admin", async (ctx) => {
    const { hallId, cursor, limit } = ctx.query;
    let sales = ownSales(ctx, salesPeriod(ctx.query, ctx.clock.now()));
    if (hallId) sales = sales.where("sales.hallId", "=", hallId);
    if (cursor) sales = sales.where("sales.seq", "<", Number(cursor));
    return pageOf(
      await salesRows(sales)
        .orderBy("sales.seq", "desc")
        .limit(limit + 1)
        .execute(),
      limit,
    );
  }),

  route(settleOrder, "sales.settle", (ctx) => settle(ctx, "giftOrders")),
  route(settleAddOn, "sales.settle", (ctx) => settle(ctx, "addOnSales")),

  route(getHallCharges, "hall.read", async ({ db, hall }) =>
    addUpCharges(await salesGroups(ledger(db).where("sales.hallId", "=", hall.id))),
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
