import { z } from "zod";
import { doneSchema, endpoint, instantSchema, priceSchema } from "../common";
import { displayFeedSchema } from "./feed";
import { pairCodeSchema } from "./pair-code";

const pairingSchema = z.object({ pairCode: z.string(), expiresAt: instantSchema });

export const monitorSchema = z.object({
  /** The address to open in the TV's browser. */
  displayUrl: z.string(),
  pairing: pairingSchema.nullable(),
  /** What the first pairing adds to the bill. */
  priceDue: z.int(),
  displays: z.array(z.object({ id: z.string(), hallId: z.string(), lastSeen: instantSchema, online: z.boolean() })),
  feed: displayFeedSchema,
});
export type Monitor = z.infer<typeof monitorSchema>;

export const getMonitor = endpoint({
  method: "GET",
  path: "/halls/:id/monitor",
  summary: "The hall's displays, its waiting pairing code and what is on show",
  response: monitorSchema,
});

export const createPairCode = endpoint({
  method: "POST",
  path: "/halls/:id/displays",
  summary: "A new pairing code, which replaces a waiting one",
  body: z.object({ expectedPrice: priceSchema.optional() }),
  response: pairingSchema,
  status: 201,
});

export const unpairDisplay = endpoint({
  method: "DELETE",
  path: "/displays/:id",
  summary: "Ends a display's access",
  response: doneSchema,
});

export const pairDisplay = endpoint({
  method: "POST",
  path: "/display/pair",
  summary: "Exchanges a pairing code for that hall's display token",
  body: z.object({ pairCode: pairCodeSchema }),
  response: z.object({ token: z.string() }),
});

export const getDisplayFeed = endpoint({
  method: "GET",
  path: "/display/feed",
  summary: "What the display shows now",
  response: displayFeedSchema,
});

export const streamDisplayFeed = endpoint({
  method: "GET",
  path: "/display/events",
  summary: "Server-sent events: `feed` at the start and on each change, and `heartbeat`",
});
