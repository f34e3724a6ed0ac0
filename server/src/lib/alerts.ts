import type { Alert, LiveEvent } from "@memorial/domain";
import type { Context } from "./context";
import { publish } from "./events";
import { enqueue, type Queue } from "./jobs";

/** Publishes a live event that the hall's people are also told of by push. */
export async function raiseAlert(ctx: Context, event: LiveEvent & { alert: Alert }): Promise<void> {
  await publish(ctx, event);
  await enqueue(ctx, pushQueue, [event]);
  const { hallId, alert } = event;
  await ctx.db.insertInto("alerts").values({ hallId, alert, createdAt: ctx.clock.now() }).execute();
}

export const pushQueue: Queue<LiveEvent> = {
  name: "push",
  concurrency: 2,

  async run({ db, clock, gateways }, event) {
    const devices = await db
      .selectFrom("sessions")
      .innerJoin("hallMembers", "hallMembers.userId", "sessions.userId")
      .where("hallMembers.hallId", "=", event.hallId)
      .where("sessions.expiresAt", ">", clock.now().toISOString())
      .select("pushToken")
      .distinct()
      .execute();
    const tokens = devices.flatMap(({ pushToken }) => pushToken ?? []);
    if (tokens.length > 0) await gateways.push.send(tokens, event);
  },
};
