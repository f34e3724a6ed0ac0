import type { AddOn } from "@memorial/domain";
import type { Database } from "../lib/database";

/** What the add-on would add to this hall's bill: its price, or nothing once the hall has it. */
export async function priceDue(db: Database, hallId: string, kind: AddOn): Promise<number> {
  const offer = await db
    .selectFrom("addOnPrices")
    .where("kind", "=", kind)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("addOnSales").where("hallId", "=", hallId).where("kind", "=", kind).select("id"))),
    )
    .select("price")
    .executeTakeFirst();
  return offer?.price ?? 0;
}

/** Records the sale, once a hall, at the price that the buyer was shown. */
export async function recordAddOnSale(db: Database, hallId: string, kind: AddOn, now: Date, price: number) {
  await db
    .insertInto("addOnSales")
    .values({ hallId, kind, price, createdAt: now })
    .onConflict((conflict) => conflict.columns(["hallId", "kind"]).doNothing())
    .execute();
}
