import {
  DAY_MS,
  familyFull,
  HALL_DEEDS,
  HALL_FACTS,
  invitationText,
  LIMITS,
  nameOrNumber,
  tooOften,
  type PersonForm,
} from "@memorial/domain";
import { sql } from "kysely";
import { spend, type Allowance } from "../lib/allowance";
import type { Context } from "../lib/context";
import { publish } from "../lib/events";
import type { HallContext } from "../lib/http";
import { queueMessages } from "../lib/outgoing";
import { readFuneralHome } from "../settings";
import { userIdForPhone } from "../sign-in";
import { announceMembers, lockMembers, seatOf, type HallMember } from "./members";

const INVITATIONS: Allowance = { name: "invitations", most: LIMITS.invitationsADay, windowMs: DAY_MS };

export const appUrl = ({ settings }: Context): string => `${settings.publicUrl}/app/`;

export async function sendInvitation(ctx: HallContext, { userId, phone }: { userId: string; phone: string }) {
  const hallId = ctx.hall.id;
  const wait = await spend(ctx, INVITATIONS, hallId);
  if (wait !== null) throw tooOften(wait);
  const hall = await ctx.db
    .selectFrom("halls")
    .where("id", "=", hallId)
    .select([...HALL_FACTS, "ownerUserId"])
    .executeTakeFirstOrThrow();
  const home = await readFuneralHome(ctx);
  const text = invitationText({ hall, home, appUrl: appUrl(ctx), isChief: hall.ownerUserId === userId });
  const [invitationId] = await queueMessages(ctx, [{ to: phone, text }], { hallId, topic: "members", urgent: true });
  await seatOf(ctx, hallId, userId).set({ invitationId }).execute();
}

/** Seats someone in the family and texts them. One of the hall's admins keeps an admin's rights. */
export async function admitToFamily(ctx: HallContext, userId: string, { phone, name }: PersonForm): Promise<void> {
  await ctx.db
    .insertInto("hallMembers")
    .values({ hallId: ctx.hall.id, userId, role: "family", invitedName: name || null, invitedBy: ctx.actor.userId })
    .onConflict((conflict) =>
      conflict.columns(["hallId", "userId"]).doUpdateSet({ alsoFamily: sql`hall_members.role = 'admin'` }),
    )
    .execute();
  await sendInvitation(ctx, { userId, phone });
}

/** Returns the relative's id. */
export async function inviteRelative(ctx: HallContext, person: PersonForm): Promise<string> {
  const family = (await lockMembers(ctx)).filter((member) => member.isFamily);
  const known = family.find((member) => member.phone === person.phone);
  if (known) return known.userId;
  if (family.length >= LIMITS.familyMembers) throw familyFull();
  const userId = await userIdForPhone(ctx, person.phone);
  await admitToFamily(ctx, userId, person);
  await announceMembers(ctx, HALL_DEEDS.invited(nameOrNumber(person)));
  return userId;
}

export async function removeFromFamily(ctx: HallContext, member: HallMember): Promise<void> {
  const { userId } = member;
  if (member.role === "admin") await seatOf(ctx, ctx.hall.id, userId).set({ alsoFamily: false }).execute();
  else await ctx.db.deleteFrom("hallMembers").where("hallId", "=", ctx.hall.id).where("userId", "=", userId).execute();
  await announceMembers(ctx, HALL_DEEDS.removed(nameOrNumber(member)));
}

/** Unless the previous chief is kept, the number was wrong: its holder goes, with whomever they let in. */
export async function replaceChief(ctx: HallContext, phone: string, keepPrevious: boolean): Promise<void> {
  const members = await lockMembers(ctx);
  const previous = members.find((member) => member.isChief);
  if (previous?.phone === phone) return;
  const userId = await userIdForPhone(ctx, phone);
  await ctx.db.updateTable("halls").set({ ownerUserId: userId }).where("id", "=", ctx.hall.id).execute();
  await admitToFamily(ctx, userId, { phone });
  const known = members.find((member) => member.userId === userId);
  await announceMembers(ctx, HALL_DEEDS.madeChief(nameOrNumber(known ?? { phone })));
  await publish(ctx, { hallId: ctx.hall.id, topic: "hall" });
  if (!previous || keepPrevious) return;

  const wasLetIn = (member: HallMember) =>
    previous.role === "family" && member.isFamily && member.invitedBy === previous.userId && member !== known;
  for (const member of [previous, ...members.filter(wasLetIn)]) await removeFromFamily(ctx, member);
}
