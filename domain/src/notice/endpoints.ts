import { z } from "zod";
import { endpoint, instantSchema, line, listOf, listQuerySchema } from "../common";
import { noticeChangesSchema, noticeSchema, storedAccountSchema } from "./notice";

export const listBanks = endpoint({
  method: "GET",
  path: "/banks",
  summary: "The banks that an account may name",
  response: listOf(z.object({ code: z.string(), name: z.string() })),
});

export const getNotice = endpoint({
  method: "GET",
  path: "/halls/:id/notice",
  summary: "The hall's notice",
  response: noticeSchema,
});

export const updateNotice = endpoint({
  method: "PATCH",
  path: "/halls/:id/notice",
  summary: "Changes some fields. On each field or row, the edit that was made last wins",
  body: z.object({
    changes: noticeChangesSchema,
    ageMs: z.number().min(0).default(0).meta({ description: "How long ago the edit was made" }),
    sourceId: line(64).optional().meta({ description: "Names a sender whose edits arrive in order" }),
  }),
  response: noticeSchema,
});

const noticeAction = <const Name extends string>(name: Name, summary: string) =>
  endpoint({ method: "POST", path: `/halls/:id/notice/${name}`, summary, response: noticeSchema });

export const publishNotice = noticeAction("publish", "Opens the public page. Needs one mourner");
export const unpublishNotice = noticeAction("unpublish", "Takes the public page down, keeping its link for later");
export const replaceNoticeLink = noticeAction("replace-link", "Gives the page a new link. The old one stops working");
export const extendNotice = noticeAction("extend", "Shows accounts and phone numbers for 30 days from today");
export const uploadPortrait = noticeAction("portrait", "Sets the portrait from a multipart `file`");

export const removePortrait = endpoint({
  method: "DELETE",
  path: "/halls/:id/notice/portrait",
  summary: "Removes the portrait",
  response: noticeSchema,
});

export const dismissReplacedEdits = endpoint({
  method: "DELETE",
  path: "/halls/:id/notice/replaced",
  summary: "Forgets the caller's edits that lost to later ones",
  response: noticeSchema,
});

export const accountChangeSchema = z.object({
  seq: z.int(),
  /** Null for an account that was added, as `after` is for one that was removed. */
  before: storedAccountSchema.nullable(),
  after: storedAccountSchema.nullable(),
  by: z.string(),
  at: instantSchema,
});
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const listAccountChanges = endpoint({
  method: "GET",
  path: "/halls/:id/notice/account-changes",
  summary: "Every change to the notice's accounts, newest first",
  query: listQuerySchema,
  response: listOf(accountChangeSchema),
});
