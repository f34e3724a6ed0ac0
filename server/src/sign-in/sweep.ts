import { DAY_MS } from "@memorial/domain";
import { sql } from "kysely";
import type { Queue } from "../lib/jobs";

export const staleChallengesQueue: Queue = {
  name: "stale-challenges",
  cron: "20 4 * * *",

  async run({ db, clock }) {
    const yesterday = new Date(clock.now().getTime() - DAY_MS).toISOString();
    await db
      .deleteFrom("codeChallenges")
      .where(sql<boolean>`coalesce(greatest(code_expires_at, locked_until, week_ends_at) < ${yesterday}, true)`)
      .execute();
  },
};
