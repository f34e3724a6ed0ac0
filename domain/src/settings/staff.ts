import { z } from "zod";
import { doneSchema, endpoint, idSchema, listOf } from "../common";
import { personFormSchema } from "../sign-in";

export const colleagueSchema = z.object({
  userId: z.string(),
  phone: z.string(),
  name: z.string().nullable(),
  active: z.boolean(),
  managesStaff: z.boolean(),
  /** The halls that they are in charge of. */
  hallCount: z.int(),
  signInLocked: z.boolean(),
});
export type Colleague = z.infer<typeof colleagueSchema>;

export const listStaff = endpoint({
  method: "GET",
  path: "/staff",
  summary: "The funeral home's admins, and those who have left",
  response: listOf(colleagueSchema),
});

export const addColleague = endpoint({
  method: "POST",
  path: "/staff",
  summary: "Adds an admin and tells them by text. For whoever manages staff",
  body: personFormSchema,
  response: colleagueSchema,
  status: 201,
});

export const updateColleague = endpoint({
  method: "PATCH",
  path: "/staff/:userId",
  summary: "Deactivates or restores a colleague, or lets them manage staff. For whoever manages staff",
  body: z.object({ active: z.boolean(), managesStaff: z.boolean() }).partial(),
  response: colleagueSchema,
});

export const reassignHalls = endpoint({
  method: "POST",
  path: "/staff/:userId/reassign",
  summary: "Puts another admin in charge of the halls of someone who has left. For whoever manages staff",
  body: z.object({ toUserId: idSchema }),
  response: z.object({ reassigned: z.int() }),
});

export const unlockColleague = endpoint({
  method: "POST",
  path: "/staff/:userId/unlock",
  summary: "Lifts a colleague's sign-in lock. For whoever manages staff",
  response: doneSchema,
});
