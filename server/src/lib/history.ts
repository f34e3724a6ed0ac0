import type { Wording } from "@memorial/domain";
import type { Context } from "./context";
import type { Tables } from "./database";

interface Deed {
  hallId: string;
  /** Null where the server acted by itself. */
  userId: string | null;
  subject: Tables["hallHistory"]["subject"];
  /** What was done, without who did it: "부고를 게시했습니다". */
  summary: Wording;
}

/** Adds to the hall's history of who did what. */
export async function recordDeed({ db, clock }: Context, { summary, ...deed }: Deed): Promise<void> {
  await db
    .insertInto("hallHistory")
    .values({ ...deed, summary: JSON.stringify(summary), at: clock.now() })
    .execute();
}
