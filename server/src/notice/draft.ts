import type { Context } from "../lib/context";
import { randomToken } from "../lib/secrets";

export const newSlug = (): string => randomToken(12);

/** Gives a new hall its empty notice. */
export async function createDraftNotice({ db, clock }: Context, hallId: string): Promise<void> {
  await db.insertInto("notices").values({ hallId, publicSlug: newSlug(), updatedAt: clock.now() }).execute();
}
