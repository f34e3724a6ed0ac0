import { z } from "zod";
import { briefListQuerySchema, doneSchema, endpoint, listOf, listQuerySchema, searchSchema } from "../common";
import { LIMITS } from "../limits";
import { phoneSchema } from "../recipients";
import {
  condolenceChangesSchema,
  condolenceKindSchema,
  condolenceSchema,
  condolenceTabSchema,
  guestToThankSchema,
  newVisitSchema,
} from "./condolence";
import { keepsakeFormatSchema } from "./keepsake";

const filterSchema = z.object({
  kind: z
    .enum([...condolenceKindSchema.options, "visit"])
    .optional()
    .meta({ description: "`visit` is `inperson` and `remote` together" }),
  q: searchSchema,
  thanked: z.enum(["true", "false"]).optional(),
});
export type CondolenceFilter = z.output<typeof filterSchema>;

export const listCondolences = endpoint({
  method: "GET",
  path: "/halls/:id/condolences",
  summary: "A hall's messages and visits, newest first. `q` finds a name, a number or words",
  query: listQuerySchema.extend(filterSchema.shape),
  response: listOf(condolenceSchema),
});

export const listGuestsToThank = endpoint({
  method: "GET",
  path: "/halls/:id/condolences/guests",
  summary: "Every record that matches, in brief, oldest first. With no `limit`, in one page",
  query: briefListQuerySchema.extend(filterSchema.shape),
  response: listOf(guestToThankSchema),
});

const tallySchema = z.object({
  count: z.int(),
  unseen: z.int(),
  seenSeq: z.int().meta({ description: "The newest record that the caller has seen" }),
});
export const condolenceSummarySchema = z.object({ message: tallySchema, visit: tallySchema });
export type CondolenceSummary = z.infer<typeof condolenceSummarySchema>;

export const getCondolenceSummary = endpoint({
  method: "GET",
  path: "/halls/:id/condolences/summary",
  summary: "How many messages and visits there are, and how many are new since the caller last looked",
  response: condolenceSummarySchema,
});

export const markCondolencesSeen = endpoint({
  method: "PUT",
  path: "/halls/:id/condolences/seen",
  summary: "Notes that the caller has seen a list up to a record",
  body: z.object({ tab: condolenceTabSchema, seq: z.int().min(0) }),
  response: condolenceSummarySchema,
});

export const addVisit = endpoint({
  method: "POST",
  path: "/halls/:id/condolences",
  summary: "Records a visit",
  body: newVisitSchema,
  response: condolenceSchema,
  status: 201,
});

export const addVisits = endpoint({
  method: "POST",
  path: "/halls/:id/condolences/batch",
  summary: "Records a list of visits, all or none",
  body: z.object({ visits: z.array(newVisitSchema).min(1).max(LIMITS.pastedVisits) }),
  response: z.object({ added: z.int() }),
  status: 201,
});

export const changeCondolence = endpoint({
  method: "PATCH",
  path: "/condolences/:id",
  summary: "Hides or shows a message, corrects a visit, or sets any record's number",
  body: condolenceChangesSchema,
  response: condolenceSchema,
});

export const eraseGuestNumber = endpoint({
  method: "POST",
  path: "/halls/:id/erased-numbers",
  summary: "Erases a guest's number from everything in the hall. Their words stay",
  body: z.object({ phone: phoneSchema }),
  response: doneSchema,
});

export const exportKeepsake = endpoint({
  method: "GET",
  path: "/halls/:id/export",
  summary: "The keepsake, streamed: a spreadsheet, the memorial book, or a ZIP of everything",
  query: z.object({ format: keepsakeFormatSchema }),
});
