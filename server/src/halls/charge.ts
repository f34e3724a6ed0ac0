import { HALL_DEEDS, nameOrNumber, notFound, notInCharge } from "@memorial/domain";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../lib/context";
import type { HallContext, UserContext } from "../lib/http";
import { announceMembers, lockMembers, memberAmong } from "./members";

const inChargeOf = (userId: string) => sql<boolean>`coalesce(halls.handed_to, halls.created_by) = ${userId}`;

/** An active admin, who can't be deactivated before the commit. */
function readAdmin({ db }: Context, userId: string) {
  return db
    .selectFrom("users")
    .where("id", "=", userId)
    .where("role", "=", "admin")
    .select(["name", "phone"])
    .forShare()
    .executeTakeFirstOrThrow(notFound);
}

async function takeStaffSeats({ db }: Context, userId: string, whichHalls: RawBuilder<boolean>): Promise<void> {
  await sql`
    insert into hall_members (hall_id, user_id, role) select id, ${userId}, 'admin' from halls where ${whichHalls}
    on conflict (hall_id, user_id) do update
      set role = 'admin', also_family = hall_members.also_family or hall_members.role = 'family'`.execute(db);
}

/** Takes an admin off one hall's staff, or every hall's. Where they are family too, they stay as family. */
export async function leaveStaffSeats({ db }: Context, userId: string, hallId?: string): Promise<void> {
  const theirs = sql<boolean>`user_id = ${userId} and role = 'admin' ${hallId ? sql`and hall_id = ${hallId}` : sql``}`;
  await db.deleteFrom("hallMembers").where(theirs).where("alsoFamily", "=", false).execute();
  await db.updateTable("hallMembers").set({ role: "family", alsoFamily: false }).where(theirs).execute();
}

/** Gives a returning admin the halls that are still in their name. */
export const resumeCharge = (ctx: Context, userId: string) => takeStaffSeats(ctx, userId, inChargeOf(userId));

/** Seats a colleague at the wish of the admin in charge. Returns their name, and whether they are new here. */
async function seatColleague(ctx: HallContext, userId: string) {
  const members = await lockMembers(ctx);
  if (!memberAmong(members, ctx.actor.userId).inCharge) throw notInCharge();
  const who = nameOrNumber(await readAdmin(ctx, userId));
  await takeStaffSeats(ctx, userId, sql`halls.id = ${ctx.hall.id}`);
  return { who, isNew: !members.some((member) => member.userId === userId && member.role === "admin") };
}

export async function shareWith(ctx: HallContext, userId: string): Promise<void> {
  const { who, isNew } = await seatColleague(ctx, userId);
  if (isNew) await announceMembers(ctx, HALL_DEEDS.shared(who));
}

export async function handOverTo(ctx: HallContext, userId: string, keepAccess: boolean): Promise<void> {
  const { who } = await seatColleague(ctx, userId);
  if (userId === ctx.actor.userId) return;
  await ctx.db.updateTable("halls").set({ handedTo: userId }).where("id", "=", ctx.hall.id).execute();
  if (!keepAccess) await leaveStaffSeats(ctx, ctx.actor.userId, ctx.hall.id);
  await announceMembers(ctx, HALL_DEEDS.handedOver(who));
}

/** Moves every hall in one admin's charge to another, in three statements however many they are. Returns how many. */
export async function reassignCharge(ctx: UserContext, fromUserId: string, toUserId: string): Promise<number> {
  const summary = JSON.stringify(HALL_DEEDS.handedOver(nameOrNumber(await readAdmin(ctx, toUserId))));
  const theirs = inChargeOf(fromUserId);
  await takeStaffSeats(ctx, toUserId, theirs);
  await sql`
    insert into hall_history (hall_id, user_id, subject, summary, at)
    select id, ${ctx.actor.userId}, 'members', ${summary}, ${ctx.clock.now()} from halls where ${theirs}`.execute(
    ctx.db,
  );
  const moved = await ctx.db.updateTable("halls").set({ handedTo: toUserId }).where(theirs).executeTakeFirstOrThrow();
  return Number(moved.numUpdatedRows);
}
