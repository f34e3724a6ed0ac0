import type { Context } from "../lib/context";

/** Reads a hall and holds its row until the commit, so that changes to it, its people and its notice take turns. */
export const lockHall = ({ db }: Context, hallId: string) =>
  db.selectFrom("halls").where("id", "=", hallId).selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
