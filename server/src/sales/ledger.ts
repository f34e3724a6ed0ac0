import type { OrderStatus, SaleKind } from "@memorial/domain";
import { sql } from "kysely";
import type { Database } from "../lib/database";

const SHARED_COLUMNS = ["id", "seq", "hallId", "price", "settlement", "createdAt"] as const;

/** Gift orders and add-on sales as one table, `sales`, joined to its halls. */
export function ledger(db: Database) {
  const none = sql<null>`null`;
  const gifts = db
    .selectFrom("giftOrders")
    .select(SHARED_COLUMNS)
    .select([
      sql<SaleKind>`'gifts'::text`.as("kind"),
      sql<OrderStatus | null>`status`.as("status"),
      sql<string | null>`item_name`.as("itemName"),
      sql<string | null>`recipient_name`.as("recipientName"),
    ]);
  const addOns = db
    .selectFrom("addOnSales")
    .select(SHARED_COLUMNS)
    .select(["kind", none.as("status"), none.as("itemName"), none.as("recipientName")]);
  return db.selectFrom(gifts.unionAll(addOns).as("sales")).innerJoin("halls", "halls.id", "sales.hallId");
}

type Ledger = ReturnType<typeof ledger>;

export const salesRows = (sales: Ledger) => sales.selectAll("sales").select("halls.deceasedName");

/** The same sales added up, a few rows a batch, as `sales`. */
export function tallies(db: Database) {
  const gifts = db
    .selectFrom("giftTallies")
    .where("count", ">", 0)
    .select(["hallId", "createdAt", "settlement", "count", "sum"])
    .select([sql<SaleKind>`'gifts'::text`.as("kind"), sql<OrderStatus | null>`status`.as("status")]);
  const addOns = db
    .selectFrom("addOnSales")
    .select(["hallId", "createdAt", "settlement", sql<number>`1`.as("count"), sql<number>`price::bigint`.as("sum")])
    .select(["kind", sql<null>`null`.as("status")]);
  return db.selectFrom(gifts.unionAll(addOns).as("sales"));
}

/** Sums that differ in whatever the billing rule looks at, so that the rule itself stays in the domain. */
export function salesGroups(sales: ReturnType<typeof tallies>) {
  const columns = ["hallId", "kind", "status", "settlement"] as const;
  return sales
    .select(columns)
    .select([sql<number>`sum(count)::int`.as("count"), sql<number>`sum(sum)::bigint`.as("sum")])
    .groupBy(columns)
    .execute();
}
