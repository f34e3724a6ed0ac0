import { z } from "zod";
import { instantSchema } from "../common";
import { phoneSchema } from "../recipients";
import { checkedFactsSchema } from "./facts";
import { standingSchema } from "./permissions";

export const hallStatusSchema = z.enum(["active", "closed", "archived"]);
export type HallStatus = z.infer<typeof hallStatusSchema>;

export const newHallSchema = checkedFactsSchema.safeExtend({ chiefMournerPhone: phoneSchema });
export type NewHall = z.infer<typeof newHallSchema>;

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
  noticeHasVideo: z.boolean().optional(),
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
