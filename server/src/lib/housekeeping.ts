import { DAY_MS } from "@memorial/domain";
import type { Queue } from "./jobs";

// Longer than a phone is likely to hold an edit offline.
const IDEMPOTENCY_DAYS = 30;

export const housekeepingQueue: Queue = {
  name: "housekeeping",
  cron: "10 4 * * *",

  async run({ db, clock }) {
    const now = clock.now();
    const daysAgo = (days: number) => new Date(now.getTime() - days * DAY_MS).toISOString();
    await db.deleteFrom("idempotencyKeys").where("createdAt", "<", daysAgo(IDEMPOTENCY_DAYS)).execute();
    await db.deleteFrom("allowances").where("resetsAt", "<", daysAgo(0)).execute();
    await db.deleteFrom("alerts").where("createdAt", "<", daysAgo(2)).execute();
    await db.deleteFrom("sessions").where("expiresAt", "<", daysAgo(0)).execute();
    await db.deleteFrom("outgoingMessages").where("hallId", "is", null).where("createdAt", "<", daysAgo(2)).execute();
  },
};
