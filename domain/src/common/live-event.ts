import { z } from "zod";
import { endpoint } from "./endpoint";

export const LIVE_TOPICS = [
  "hall",
  "members",
  "notice",
  "sends",
  "media",
  "video",
  "condolences",
  "orders",
  "monitor",
] as const;
export type LiveTopic = (typeof LIVE_TOPICS)[number];

/** The three things that the family is told of by push. */
export const ALERTS = ["new_condolence", "video_ready", "gift_delivered"] as const;
export type Alert = (typeof ALERTS)[number];

/** Says that something in a hall changed. It carries no content: the listener reads it through the usual call. */
export const liveEventSchema = z.object({
  hallId: z.string(),
  topic: z.enum(LIVE_TOPICS),
  id: z.string().optional(),
  alert: z.enum(ALERTS).optional(),
});
export type LiveEvent = z.infer<typeof liveEventSchema>;

export const streamHallEvents = endpoint({
  method: "GET",
  path: "/halls/:id/events",
  summary: "Server-sent events: `ready` once, `change` with a live event, and `heartbeat`",
});
