import { nameOrNumber, type LostEdit, type ReplacedEdit } from "@memorial/domain";
import type { Context } from "../lib/context";
import type { HallContext } from "../lib/http";

/** Keeps each edit that lost to a later one, for its author to see. */
export async function keepLostEdits({ db, clock, hall }: HallContext, edits: LostEdit[]): Promise<void> {
  for (const { value, ...lost } of edits) {
    const details = { value: JSON.stringify(value), winnerId: lost.winnerId, at: clock.now() };
    await db
      .insertInto("replacedEdits")
      .values({ ...lost, ...details, hallId: hall.id })
      .onConflict((conflict) => conflict.columns(["hallId", "loserId", "key"]).doUpdateSet(details))
      .execute();
  }
}

/** Forgets the caller's lost edits: those of these keys, or all. */
export async function forgetLostEdits({ db, hall, actor }: HallContext, keys?: string[]): Promise<void> {
  if (keys?.length === 0) return;
  const own = db.deleteFrom("replacedEdits").where("hallId", "=", hall.id).where("loserId", "=", actor.userId);
  await (keys ? own.where("key", "in", keys) : own).execute();
}

export async function readReplacedEdits({ db }: Context, hallId: string, userId: string): Promise<ReplacedEdit[]> {
  const rows = await db
    .selectFrom("replacedEdits")
    .innerJoin("users", "users.id", "replacedEdits.winnerId")
    .where("hallId", "=", hallId)
    .where("loserId", "=", userId)
    .select(["key", "value", "at", "name", "phone"])
    .orderBy("at")
    .execute();
  return rows.map(({ key, value, at, ...winner }) => ({ key, value, at, by: nameOrNumber(winner) }));
}
