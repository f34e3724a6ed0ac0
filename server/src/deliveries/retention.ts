import { DAY_MS, LIMITS } from "@memorial/domain";
import { transact } from "../lib/context";
import type { Queue } from "../lib/jobs";
import { cancel, lockOrder } from "./progress";

/** Cancels the orders that never got an address, and erases the addresses that are no longer needed. */
export const retentionQueue: Queue = {
  name: "gift-retention",
  cron: "20 * * * *",

  async run(ctx) {
    const daysAgo = (days: number) => new Date(ctx.clock.now().getTime() - days * DAY_MS).toISOString();
    const lapsed = await ctx.db
      .selectFrom("giftOrders")
      .where("status", "=", "address_pending")
      .where("createdAt", "<", daysAgo(LIMITS.addressWaitDays))
      .select("id")
      .execute();
    for (const { id } of lapsed) {
      await transact(ctx, async (tx) => {
        const order = await lockOrder(tx, id);
        if (order.status === "address_pending") await cancel(tx, order, "lapsed");
      });
    }

    await ctx.db
      .updateTable("giftOrders")
      .set({ sealedAddress: null })
      .where("sealedAddress", "is not", null)
      .where("endedAt", "is not", null)
      // Someone who had their number erased has asked not to be kept.
      .where((eb) => eb("endedAt", "<", daysAgo(LIMITS.addressKeptDays)).or("phone", "=", ""))
      .execute();
  },
};
