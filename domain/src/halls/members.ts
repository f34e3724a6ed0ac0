import { z } from "zod";
import { doneSchema, endpoint, forbidden, idSchema, listOf, sendStatusSchema, type Refusal } from "../common";
import { personFormSchema, roleSchema } from "../sign-in";
import type { Standing } from "./permissions";
import { chiefStays, inChargeStays, notInCharge } from "./refusals";

export const memberSchema = z.object({
  userId: z.string(),
  phone: z.string(),
  /** In this hall. */
  role: roleSchema,
  name: z.string().nullable(),
  /** An admin can be one of the family too. */
  isFamily: z.boolean(),
  isChief: z.boolean(),
  /** The admin who can share the hall or hand it over. */
  inCharge: z.boolean(),
  hasOpened: z.boolean(),
  invitation: sendStatusSchema.nullable(),
  /** Told only to the hall's admins. */
  signInLocked: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

interface Remover {
  userId: string;
  standing: Standing;
  inCharge: boolean;
}

/** Why someone with `members.remove` may not remove this member, or null. */
export function refusalToRemove(member: Member, by: Remover): Refusal | null {
  if (member.role === "family") return member.isChief ? chiefStays() : null;
  if (by.standing !== "admin") return forbidden();
  if (member.inCharge) return inChargeStays();
  return by.inCharge || by.userId === member.userId ? null : notInCharge();
}

export const listMembers = endpoint({
  method: "GET",
  path: "/halls/:id/members",
  summary: "The hall's family and staff",
  response: listOf(memberSchema),
});

export const inviteMember = endpoint({
  method: "POST",
  path: "/halls/:id/members",
  summary: "Invites a relative by text. Someone who is already in the family gets no second text",
  body: personFormSchema,
  response: memberSchema,
  status: 201,
});

export const removeMember = endpoint({
  method: "DELETE",
  path: "/halls/:id/members/:userId",
  summary: "Ends a relative's or a colleague's access at once",
  response: doneSchema,
});

export const resendInvitation = endpoint({
  method: "POST",
  path: "/halls/:id/members/:userId/invitation",
  summary: "Sends a family member's invitation again",
  response: memberSchema,
});

export const unlockMember = endpoint({
  method: "POST",
  path: "/halls/:id/members/:userId/unlock",
  summary: "Lifts a family member's sign-in lock",
  response: memberSchema,
});

export const shareHall = endpoint({
  method: "POST",
  path: "/halls/:id/staff",
  summary: "Gives a colleague an admin's rights in the hall. For the admin in charge",
  body: z.object({ userId: idSchema }),
  response: memberSchema,
  status: 201,
});

export const handOverHall = endpoint({
  method: "POST",
  path: "/halls/:id/handover",
  summary: "Puts a colleague in charge. The caller loses access, unless `keepAccess`",
  body: z.object({ userId: idSchema, keepAccess: z.boolean().optional() }),
  response: doneSchema,
});
