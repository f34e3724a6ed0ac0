import type { Context } from "../lib/context";
import { publish } from "../lib/events";

/** Forgets that a hall's notice went to a guest's number. A text that is still waiting is not sent. */
export async function eraseNumberFromSends(ctx: Context, hallId: string, phone: string): Promise<void> {
  const erased = await ctx.db
    .deleteFrom("noticeSends")
    .where("hallId", "=", hallId)
    .where("phone", "=", phone)
    .returning("messageId")
    .execute();
  const messageIds = erased.flatMap(({ messageId }) => messageId ?? []);
  if (messageIds.length === 0) return;
  await ctx.db.deleteFrom("outgoingMessages").where("id", "in", messageIds).execute();
  await publish(ctx, { hallId, topic: "sends" });
}
