import { z } from "zod";
import { doneSchema, endpoint, idSchema, instantSchema, listOf, listQuerySchema, sendStatusSchema } from "../common";
import { LIMITS } from "../limits";
import { recipientSchema } from "../recipients";
import { senderSchema } from "./sender";

export const noticeSendStatusSchema = z.enum([...sendStatusSchema.options, "invalid"]);
export type NoticeSendStatus = z.infer<typeof noticeSendStatusSchema>;

export const noticeSendSchema = z.object({
  id: z.string(),
  noticeId: z.string(),
  /** 11 digits, or as it was typed where it is invalid. */
  phone: z.string(),
  name: z.string().nullable(),
  kind: z.enum(["notice", "correction"]),
  senderName: z.string(),
  status: noticeSendStatusSchema,
  error: z.string().nullable(),
  sentAt: instantSchema.nullable(),
});
export type NoticeSend = z.infer<typeof noticeSendSchema>;

/** The text that the sender saw. If the notice has changed since, nothing is sent. */
const expectedText = z.string().optional();

export const sendNotice = endpoint({
  method: "POST",
  path: "/halls/:id/notice/sends",
  summary: "Text the notice to up to 300 people. Duplicates are merged, and invalid numbers are listed but not sent to",
  body: z.object({
    recipients: z
      .array(z.unknown())
      .min(1)
      .max(LIMITS.recipientEntries)
      .pipe(z.array(recipientSchema))
      .meta({ description: "Each is {phone, name?}" }),
    sender: senderSchema.optional(),
    expectedText,
  }),
  response: listOf(noticeSendSchema),
});

export const listNoticeSends = endpoint({
  method: "GET",
  path: "/halls/:id/notice/sends",
  summary: "Each number's latest send, newest first",
  query: listQuerySchema.extend({ status: noticeSendStatusSchema.optional() }),
  response: listOf(noticeSendSchema),
});

export const retryNoticeSends = endpoint({
  method: "POST",
  path: "/halls/:id/notice/sends/retry",
  summary: "Send again to the numbers that failed, or to those among `sendIds`, with the notice as it is now",
  body: z.object({ sendIds: z.array(idSchema).max(LIMITS.noticeRecipients).optional() }).prefault({}),
  response: listOf(noticeSendSchema),
});

export const sendTestNotice = endpoint({
  method: "POST",
  path: "/halls/:id/notice/sends/test",
  summary: "Text the notice to the caller's own number",
  body: z.object({ sender: senderSchema.optional() }).prefault({}),
  response: doneSchema,
});

export const sendingSummarySchema = z.object({
  /** The one that the caller last used, else the likely one. */
  sender: senderSchema,
  counts: z.record(noticeSendStatusSchema, z.int()),
  /** Numbers that have the notice, or will have it shortly, by the name that it went under. */
  told: z.array(z.object({ senderName: z.string(), phones: z.array(z.string()) })),
  /** The caller's latest test. */
  test: noticeSendSchema.pick({ status: true, error: true }).nullable(),
});
export type SendingSummary = z.infer<typeof sendingSummarySchema>;

export const getSendingSummary = endpoint({
  method: "GET",
  path: "/halls/:id/notice/sends/summary",
  summary: "Who has the notice already, the counts by status, and the caller's sender name",
  response: sendingSummarySchema,
});

export const correctionOfferSchema = z.object({
  /** How many people were told a time or a place that has since changed. */
  count: z.int(),
  changed: z.array(z.string()),
  /** Null where no correction is due. */
  text: z.string().nullable(),
});

export const getCorrectionOffer = endpoint({
  method: "GET",
  path: "/halls/:id/notice/correction",
  summary: "The correction text that is due, if a time or a place changed after the notice was sent",
  response: correctionOfferSchema,
});

export const sendCorrection = endpoint({
  method: "POST",
  path: "/halls/:id/notice/correction",
  summary: "Send the correction, once, to everyone whose text is out of date",
  body: z.object({ expectedText }).prefault({}),
  response: listOf(noticeSendSchema),
});

export const reportDelivery = endpoint({
  method: "GET",
  path: "/gateway/report",
  summary: "Kannel's delivery report, at the signed address that went out with the text",
  query: z.object({ message: idSchema, signature: z.string().max(100), status: z.coerce.number<number>().int() }),
  response: doneSchema,
});
