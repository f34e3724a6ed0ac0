import { HALL_FACTS, mergeFacts, type HallFacts } from "@memorial/domain";
import type { Context } from "../lib/context";
import { publish } from "../lib/events";
import { lockHall } from "./lock";

/**
 * Changes the deceased's name, the room or the dates, from whichever screen. The last edit of each fact wins. Call it in
 * a transaction, and before locking the notice: it holds the hall's row until the commit.
 */
export async function changeHallFacts(
  ctx: Context,
  hallId: string,
  changes: Partial<HallFacts>,
  { userId, at = ctx.clock.now() }: { userId: string; at?: Date },
) {
  const before = await lockHall(ctx, hallId);
  const { after, changed, outdated } = mergeFacts(before, changes, { userId, at: at.toISOString() });
  if (HALL_FACTS.some((fact) => changes[fact] !== undefined)) {
    await ctx.db
      .updateTable("halls")
      .set({ ...after, factEdits: JSON.stringify(after.factEdits) })
      .where("id", "=", hallId)
      .execute();
  }
  if (changed.length > 0) {
    await publish(ctx, { hallId, topic: "hall" });
    await publish(ctx, { hallId, topic: "notice" });
  }
  // The video's opening card carries the name.
  if (changed.includes("deceasedName")) await publish(ctx, { hallId, topic: "video" });
  return { before, after, changed, outdated };
}
