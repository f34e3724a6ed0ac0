import { z } from "zod";
import { because, daySchema, instantSchema, line } from "../common";
import { LIMITS } from "../limits";
import { phoneSchema } from "../recipients";
import { standingSchema } from "./permissions";

export const hallStatusSchema = z.enum(["active", "closed", "archived"]);
export type HallStatus = z.infer<typeof hallStatusSchema>;

/** The facts that belong to the hall, whichever screen edits them. */
export const hallFactsSchema = z.object({
  deceasedName: line(LIMITS.nameCharacters).min(1),
  room: line(LIMITS.roomCharacters).min(1),
  startDate: daySchema,
  endDate: daySchema,
});
export type HallFacts = z.infer<typeof hallFactsSchema>;

export const END_BEFORE_START = {
  ko: "마치는 날은 시작하는 날보다 빠를 수 없습니다.",
  en: "The end date can't be before the start date.",
};

export const newHallSchema = hallFactsSchema
  .extend({ chiefMournerPhone: phoneSchema })
  .refine((hall) => hall.startDate <= hall.endDate, { path: ["endDate"], ...because(END_BEFORE_START) });

export const hallSchema = z.object({
  id: z.string(),
  deceasedName: z.string(),
  room: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  status: hallStatusSchema,
  ownerUserId: z.string(),
  createdBy: z.string(),
  createdAt: instantSchema,
  standing: standingSchema,
});
export type Hall = z.infer<typeof hallSchema>;

export const hallDetailSchema = hallSchema.extend({
  portraitUrl: z.string().nullable(),
  noticeState: z.enum(["draft", "published"]),
  videoState: z.enum(["queued", "rendering", "ready", "failed"]).nullable(),
  counts: z.object({
    noticesSent: z.int(),
    mediaItems: z.int(),
    messages: z.int(),
    visits: z.int(),
    thanked: z.int(),
    gifts: z.int(),
    giftsDelivered: z.int(),
    displays: z.int(),
  }),
});
export type HallDetail = z.infer<typeof hallDetailSchema>;
