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

/** Sums that differ in whatever the billing rule looks at, so that the rule itself stays in the domain. */
export const salesGroups = (sales: Ledger) =>
  sales
    .select(({ fn }) => [fn.countAll<number>().as("count"), fn.sum<number>("sales.price").as("sum")])
    .select([
      "halls.id as hallId",
      "halls.deceasedName",
      "halls.room",
      "sales.kind",
      "sales.status",
      "sales.settlement",
    ])
    .groupBy(["halls.id", "sales.kind", "sales.status", "sales.settlement"])
    .orderBy("halls.seq", "desc")
    .execute();
