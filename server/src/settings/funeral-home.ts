import type { FuneralHome } from "@memorial/domain";
import type { Context } from "../lib/context";
import { announceFuneralHome } from "../lib/events";

/** Null until it is set up, which an admin added from the command line may not have done yet. */
export async function readFuneralHome({ db }: Context): Promise<FuneralHome | null> {
  return (await db.selectFrom("funeralHome").select(["name", "address", "phone"]).executeTakeFirst()) ?? null;
}

export async function writeFuneralHome({ db }: Context, home: FuneralHome): Promise<void> {
  await db
    .insertInto("funeralHome")
    .values(home)
    .onConflict((conflict) => conflict.column("singleton").doUpdateSet(home))
    .execute();
  await announceFuneralHome({ db });
}
