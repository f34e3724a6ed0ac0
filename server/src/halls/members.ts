import { idSchema, notFound, type Member, type Wording } from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../lib/context";
import { publish } from "../lib/events";
import { recordDeed } from "../lib/history";
import type { HallContext } from "../lib/http";
import { readLocks } from "../sign-in";
import { lockHall } from "./lock";

export type HallMember = Member & { email: string | null; isStaff: boolean; invitedBy: string | null };

// Until a person has opened the hall, it knows them only by what the inviter typed. Else any number could be looked up.
const shownName = sql<string | null>`case
  when hall_members.role = 'admin' or first_opened_at is not null then coalesce(users.name, invited_name)
  else invited_name end`;

export async function readMembers(ctx: HallContext): Promise<HallMember[]> {
  const members = await ctx.db
    .selectFrom("hallMembers")
    .innerJoin("halls", "halls.id", "hallMembers.hallId")
    .innerJoin("users", "users.id", "hallMembers.userId")
    .leftJoin("outgoingMessages", "outgoingMessages.id", "hallMembers.invitationId")
    .where("hallMembers.hallId", "=", ctx.hall.id)
    .select(["userId", "phone", "email", "hallMembers.role", "invitedBy", "outgoingMessages.status as invitation"])
    .select([
      shownName.as("name"),
      sql<boolean>`users.role = 'admin'`.as("isStaff"),
      sql<boolean>`hall_members.role = 'family' or also_family`.as("isFamily"),
      sql<boolean>`user_id = owner_user_id`.as("isChief"),
      sql<boolean>`hall_members.role = 'admin' and user_id = coalesce(handed_to, created_by)`.as("inCharge"),
      sql<boolean>`first_opened_at is not null`.as("hasOpened"),
    ])
    .orderBy("isChief", "desc")
    .orderBy("inCharge", "desc")
    .orderBy("hallMembers.seq")
    .execute();
  const isLocked = await readLocks(ctx, ctx.hall.standing === "admin" ? members : []);
  return members.map((member) => ({ ...member, signInLocked: !member.isStaff && isLocked(member) }));
}

/** The members, held still until the commit: changes to one hall's people take turns. */
export async function lockMembers(ctx: HallContext): Promise<HallMember[]> {
  await lockHall(ctx, ctx.hall.id);
  const members = await readMembers(ctx);
  // The caller may have been removed while waiting for the lock.
  memberAmong(members, ctx.actor.userId);
  return members;
}

export function memberAmong(members: HallMember[], userId: string): HallMember {
  const id = idSchema.safeParse(userId).data;
  const member = members.find((one) => one.userId === id);
  if (!member) throw notFound();
  return member;
}

export const readMember = async (ctx: HallContext, userId: string) => memberAmong(await readMembers(ctx), userId);

export const seatOf = ({ db }: Context, hallId: string, userId: string) =>
  db.updateTable("hallMembers").where("hallId", "=", hallId).where("userId", "=", userId);

/** Records the change, and makes every open stream check its access. */
export async function announceMembers(ctx: HallContext, summary: Wording): Promise<void> {
  await recordDeed(ctx, { hallId: ctx.hall.id, userId: ctx.actor.userId, subject: "members", summary });
  await publish(ctx, { hallId: ctx.hall.id, topic: "members" });
}

/** Notes that an invitation has reached its person, who takes the name on it unless they have one. */
export async function markOpened(ctx: HallContext): Promise<void> {
  const { hall, actor } = ctx;
  const seat = await seatOf(ctx, hall.id, actor.userId)
    .where("firstOpenedAt", "is", null)
    .set({ firstOpenedAt: ctx.clock.now() })
    .returning("invitedName")
    .executeTakeFirst();
  if (!seat) return;
  if (!actor.name)
    await ctx.db.updateTable("users").set({ name: seat.invitedName }).where("id", "=", actor.userId).execute();
  await publish(ctx, { hallId: hall.id, topic: "members" });
}
