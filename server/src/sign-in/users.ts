import { channelOf, emailTaken, type User } from "@memorial/domain";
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

/** Who signs in with this number or address. Someone who has left the staff does so only as a hall's family. */
export async function userIdSigningInAs({ db }: Context, identifier: string): Promise<string | undefined> {
  const user = await db
    .selectFrom("users")
    .where(channelOf(identifier) === "email" ? "email" : "phone", "=", identifier)
    .where((eb) =>
      eb("deactivatedAt", "is", null).or(
        eb.exists(eb.selectFrom("hallMembers").whereRef("userId", "=", "users.id").select("hallId")),
      ),
    )
    .select("id")
    .executeTakeFirst();
  return user?.id;
}

const UNIQUE_VIOLATION = "23505";

export async function setEmail({ db }: Context, userId: string, email: string | null): Promise<void> {
  try {
    await db.updateTable("users").set({ email }).where("id", "=", userId).execute();
  } catch (error) {
    throw (error as { code?: string }).code === UNIQUE_VIOLATION ? emailTaken() : error;
  }
}
