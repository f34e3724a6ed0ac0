import {
  DAY_MS,
  DONE,
  forbidden,
  HALL_DEEDS,
  handOverHall,
  inviteMember,
  LIMITS,
  listMembers,
  nameOrNumber,
  notFound,
  refusalToRemove,
  removeMember,
  resendInvitation,
  shareHall,
  tooOften,
  unlockMember,
  wholeList,
} from "@memorial/domain";
import { spend, type Allowance } from "../lib/allowance";
import { route } from "../lib/http";
import { liftLock } from "../sign-in";
import { handOverTo, leaveStaffSeats, shareWith } from "./charge";
import { inviteRelative, removeFromFamily, sendInvitation } from "./family";
import { announceMembers, lockMembers, memberAmong, readMember, readMembers } from "./members";

// Lifting a lock over and over would allow endless guessing.
const LIFTED_LOCKS: Allowance = { name: "lifted-locks", most: LIMITS.liftedLocksADay, windowMs: DAY_MS };

export const memberRoutes = [
  route(listMembers, "hall.read", async (ctx) => wholeList(await readMembers(ctx))),

  route(inviteMember, "members.invite", async (ctx) => readMember(ctx, await inviteRelative(ctx, ctx.body))),

  route(removeMember, "members.remove", async (ctx) => {
    const members = await lockMembers(ctx);
    const member = memberAmong(members, ctx.params.userId);
    const refusal = refusalToRemove(member, { ...memberAmong(members, ctx.actor.userId), standing: ctx.hall.standing });
    if (refusal) throw refusal;
    if (member.role === "family") {
      await removeFromFamily(ctx, member);
    } else {
      await leaveStaffSeats(ctx, member.userId, ctx.hall.id);
      await announceMembers(ctx, HALL_DEEDS.removed(nameOrNumber(member)));
    }
    return DONE;
  }),

  route(resendInvitation, "members.invite", async (ctx) => {
    const member = memberAmong(await lockMembers(ctx), ctx.params.userId);
    if (!member.isFamily) throw notFound();
    await sendInvitation(ctx, member);
    await announceMembers(ctx, HALL_DEEDS.invitedAgain(nameOrNumber(member)));
    return readMember(ctx, member.userId);
  }),

  route(unlockMember, "members.manage", async (ctx) => {
    const member = await readMember(ctx, ctx.params.userId);
    // A colleague's lock is for whoever manages staff, even where the colleague is family.
    if (member.isStaff) throw forbidden();
    const wait = await spend(ctx, LIFTED_LOCKS, member.userId);
    if (wait !== null) throw tooOften(wait);
    await liftLock(ctx, member);
    await announceMembers(ctx, HALL_DEEDS.unlocked(nameOrNumber(member)));
    return { ...member, signInLocked: false };
  }),

  route(shareHall, "members.manage", async (ctx) => {
    await shareWith(ctx, ctx.body.userId);
    return readMember(ctx, ctx.body.userId);
  }),

  route(handOverHall, "members.manage", async (ctx) => {
    await handOverTo(ctx, ctx.body.userId, ctx.body.keepAccess ?? false);
    return DONE;
  }),
];
