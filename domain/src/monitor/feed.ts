import { z } from "zod";
import { addDays, MINUTE_MS, seoulInstant } from "../common";
import type { Hall } from "../halls";

export const DISPLAY_OFFLINE_MS = 2 * MINUTE_MS;

/** The display rotates this many of the newest public messages. */
export const DISPLAY_MESSAGES = 100;

export const displayFeedSchema = z.object({
  /** Null once the hall is closed or its last day is over: the display goes blank. */
  hall: z
    .object({
      deceasedName: z.string(),
      room: z.string(),
      portraitUrl: z.string().nullable(),
      /** The published notice's QR code, as a data URL. */
      noticeQr: z.string().nullable(),
      /** So that a display which has lost the server still goes blank in time. */
      secondsLeft: z.int(),
    })
    .nullable(),
  playlist: z.array(z.object({ id: z.string(), kind: z.enum(["memorial", "clip", "photo"]), url: z.string() })),
  messages: z.array(
    z.object({ id: z.string(), name: z.string(), relation: z.string().nullable(), body: z.string().nullable() }),
  ),
});
export type DisplayFeed = z.infer<typeof displayFeedSchema>;

export const BLANK_FEED: DisplayFeed = { hall: null, playlist: [], messages: [] };

/** How long a hall's display still shows it: until midnight after its last day, while it is active. */
export function secondsOnDisplay({ status, endDate }: Pick<Hall, "status" | "endDate">, now: Date): number {
  const left = seoulInstant(addDays(endDate, 1)).getTime() - now.getTime();
  return status === "active" ? Math.max(0, Math.ceil(left / 1000)) : 0;
}

export const isDisplayOnline = (lastSeen: string, now: Date): boolean =>
  now.getTime() - Date.parse(lastSeen) <= DISPLAY_OFFLINE_MS;
