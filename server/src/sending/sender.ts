import { likelySender, type Notice, type Sender } from "@memorial/domain";
import type { HallContext } from "../lib/http";

export const readCaller = ({ db, actor }: HallContext) =>
  db.selectFrom("users").where("id", "=", actor.userId).select(["name", "phone"]).executeTakeFirstOrThrow();

export const callersSenderRow = ({ db, hall, actor }: HallContext) =>
  db.selectFrom("noticeSenders").where("noticeSenders.hallId", "=", hall.id).where("userId", "=", actor.userId);

export async function usualSender(ctx: HallContext, notice: Notice): Promise<Sender> {
  const kept = await callersSenderRow(ctx).select("sender").executeTakeFirst();
  return kept?.sender ?? likelySender(notice, { ...(await readCaller(ctx)), standing: ctx.hall.standing });
}

export async function remember(
  { db, hall, actor }: HallContext,
  columns: { sender: string } | { testMessageId: string },
): Promise<void> {
  await db
    .insertInto("noticeSenders")
    .values({ hallId: hall.id, userId: actor.userId, ...columns })
    .onConflict((conflict) => conflict.columns(["hallId", "userId"]).doUpdateSet(columns))
    .execute();
}

/** The sender that the caller chose, which is then their usual one. */
export async function settleSender(ctx: HallContext, notice: Notice, chosen: Sender | undefined): Promise<Sender> {
  if (!chosen) return usualSender(ctx, notice);
  await remember(ctx, { sender: JSON.stringify(chosen) });
  return chosen;
}
