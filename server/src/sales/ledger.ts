import type { OrderStatus, SaleKind } from "@memorial/domain";
import { sql, type RawBuilder } from "kysely";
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

/**
 * The sales that meet a condition on `sales`, in sums that differ in whatever the billing rule looks at, so that the
 * rule itself stays in the domain.
 */
export async function salesGroups(db: Database, condition: RawBuilder<boolean>) {
  const [gifts, addOns] = await Promise.all([
    db
      .selectFrom("giftTallies as sales")
      .where(condition)
      .where("count", ">", 0)
      .select([
        "hallId",
        "status",
        "settlement",
        sql<number>`sum(count)`.as("count"),
        sql<number>`sum(sum::float8)`.as("sum"),
      ])
      .groupBy(["hallId", "status", "settlement"])
      .execute(),
    db
      .selectFrom("addOnSales as sales")
      .where(condition)
      .select(["hallId", "kind", "settlement", "price as sum"])
      .execute(),
  ]);
  return [
    ...gifts.map((group) => Object.assign(group, { kind: "gifts" as const })),
    ...addOns.map((sale) => Object.assign(sale, { count: 1 })),
  ];
}

/** The same sums, for all halls together. */
export function salesTotals(db: Database, condition: RawBuilder<boolean>) {
  const gifts = db
    .selectFrom("giftTallies as sales")
    .where(condition)
    .select([
      sql<SaleKind>`'gifts'::text`.as("kind"),
      sql<OrderStatus | null>`status`.as("status"),
      "settlement",
      sql<number>`sum(count)`.as("count"),
      sql<number>`sum(sum::float8)`.as("sum"),
    ])
    .groupBy(["status", "settlement"]);
  const addOns = db
    .selectFrom("addOnSales as sales")
    .where(condition)
    .select([
      "kind",
      sql<null>`null`.as("status"),
      "settlement",
      sql<number>`count(*)`.as("count"),
      sql<number>`sum(price::float8)`.as("sum"),
    ])
    .groupBy(["kind", "settlement"]);
  return gifts.unionAll(addOns).execute();
}

/** The halls that have any such sale, as `selling`. */
export const sellingHalls = (db: Database, condition: RawBuilder<boolean>) =>
  db
    .selectFrom("giftTallies as sales")
    .where(condition)
    .select("hallId")
    .union(db.selectFrom("addOnSales as sales").where(condition).select("hallId"))
    .as("selling");
