import type { Context } from "../lib/context";
import { randomToken } from "../lib/secrets";

/** 16 letters and digits: a message app may leave a closing hyphen out of the link. */
export const newSlug = (): string => randomToken(36).replace(/[-_]/g, "").slice(0, 16);

/** Gives a new hall its empty notice. */
export async function createDraftNotice({ db, clock }: Context, hallId: string): Promise<void> {
  await db.insertInto("notices").values({ hallId, publicSlug: newSlug(), updatedAt: clock.now() }).execute();
}
