import { idSchema, notFound, notStaffManager, type Colleague } from "@memorial/domain";
import { sql } from "kysely";
import { leaveStaffSeats, resumeCharge } from "../halls";
import { transact, type Context } from "../lib/context";
import type { UserContext } from "../lib/http";
import { endSessions, liftLock, readLocks, setEmail, userIdForPhone } from "../sign-in";

interface NewAdmin {
  phone: string;
  email?: string;
  name?: string;
}

/** Changes to the staff take turns, so that there is one first admin and two managers can't remove each other. */
export async function lockStaff({ db }: Context): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('staff'))`.execute(db);
}

export async function requireStaffManager(ctx: UserContext): Promise<void> {
  await lockStaff(ctx);
  await ctx.db
    .selectFrom("users")
    .where("id", "=", ctx.actor.userId)
    .where("managesStaff", "=", true)
    .select("id")
    .executeTakeFirstOrThrow(notStaffManager);
}

/** Makes the person with this number an admin who can sign in, and returns their id. The first one manages staff. */
export function addAdmin(ctx: Context, { phone, email, name }: NewAdmin): Promise<string> {
  return transact(ctx, async (tx) => {
    await lockStaff(tx);
    const userId = await userIdForPhone(tx, phone);
    if (email) await setEmail(tx, userId, email);
    const admin = await tx.db
      .updateTable("users")
      .set({
        role: "admin",
        name: name || undefined,
        deactivatedAt: null,
        managesStaff: sql`manages_staff or not exists (select from users where manages_staff)`,
      })
      .where("id", "=", userId)
      .returning(["phone", "email"])
      .executeTakeFirstOrThrow();
    await resumeCharge(tx, userId);
    await liftLock(tx, admin);
    return userId;
  });
}

/** Their halls stay in their name, to be reassigned, or resumed if they come back. */
export async function deactivateAdmin(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .updateTable("users")
    .set({ role: "family", managesStaff: false, deactivatedAt: ctx.clock.now() })
    .where("id", "=", userId)
    .execute();
  await leaveStaffSeats(ctx, userId);
  await endSessions(ctx, userId);
}

export async function readStaff(ctx: Context): Promise<(Colleague & { email: string | null })[]> {
  const staff = await ctx.db
    .selectFrom("users")
    .leftJoin(
      sql<{ adminId: string; halls: number }>`(
        select coalesce(handed_to, created_by) as admin_id, count(*) as halls from halls group by 1)`.as("charge"),
      "charge.adminId",
      "users.id",
    )
    .where((eb) => eb("role", "=", "admin").or("deactivatedAt", "is not", null))
    .select(["id as userId", "phone", "email", "name", "managesStaff"])
    .select([sql<boolean>`role = 'admin'`.as("active"), sql<number>`coalesce(charge.halls, 0)`.as("hallCount")])
    .orderBy("active", "desc")
    .orderBy("createdAt")
    .execute();
  const isLocked = await readLocks(ctx, staff);
  return staff.map((colleague) => ({ ...colleague, signInLocked: isLocked(colleague) }));
}

export async function readColleague(ctx: Context, userId: string) {
  const id = idSchema.safeParse(userId).data;
  const colleague = (await readStaff(ctx)).find((one) => one.userId === id);
  if (!colleague) throw notFound();
  return colleague;
}
