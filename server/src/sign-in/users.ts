import type { User } from "@memorial/domain";
import type { Context } from "../lib/context";

export async function readUser({ db }: Context, userId: string): Promise<User> {
  const user = await db.selectFrom("users").where("id", "=", userId).selectAll().executeTakeFirstOrThrow();
  const seats = await db.selectFrom("hallMembers").where("userId", "=", userId).select("hallId").execute();
  return { ...user, hallIds: seats.map((seat) => seat.hallId) };
}

/** The id of the person with this number, who becomes a family user if they are new. */
export async function userIdForPhone({ db }: Context, phone: string): Promise<string> {
  const user = await db
    .insertInto("users")
    .values({ role: "family", phone })
    .onConflict((conflict) => conflict.column("phone").doUpdateSet({ phone }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return user.id;
}
