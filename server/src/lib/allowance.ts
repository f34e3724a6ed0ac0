import { sql } from "kysely";
import type { Context } from "./context";

export interface Allowance {
  name: string;
  most: number;
  windowMs: number;
}

/**
 * Counts against a ceiling that all processes share. Returns null within it, else the seconds until it resets. In a
 * transaction the count rolls back with everything else.
 */
export async function spend(ctx: Context, allowance: Allowance, spender: string, amount = 1): Promise<number | null> {
  const now = ctx.clock.now();
  const lapsed = sql`allowances.resets_at <= ${now}`;
  const { spent, resetsAt } = await ctx.db
    .insertInto("allowances")
    .values({
      key: ctx.secrets.sign(allowance.name, spender),
      spent: amount,
      resetsAt: new Date(now.getTime() + allowance.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        spent: sql`case when ${lapsed} then 0 else allowances.spent end + excluded.spent`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else allowances.resets_at end`,
      }),
    )
    .returning(["spent", "resetsAt"])
    .executeTakeFirstOrThrow();
  return spent <= allowance.most ? null : Math.ceil((Date.parse(resetsAt) - now.getTime()) / 1000);
}
