import { z } from "zod";
import { idSchema, instantSchema, priceSchema } from "../common";
import { LIMITS } from "../limits";
import { musicIdSchema } from "./music";

/** Seconds on screen. Neighbours overlap by the cross-fade; a shorter clip holds its last frame. */
export const FILM_SECONDS = { opening: 5, photo: 5, shortestClip: 3, closing: 4, crossFade: 1 } as const;

export const secondsOnScreen = (clipSeconds: number | null | undefined): number =>
  typeof clipSeconds === "number" ? Math.max(clipSeconds, FILM_SECONDS.shortestClip) : FILM_SECONDS.photo;

/** The running time of a film of these items, with its two cards. */
export function runningSeconds(items: readonly { durationSec?: number | null }[]): number {
  if (items.length === 0) return 0;
  const { opening, closing, crossFade } = FILM_SECONDS;
  const shown = items.reduce((sum, item) => sum + secondsOnScreen(item.durationSec) - crossFade, 0);
  return Math.round(opening + shown + closing - crossFade);
}

export const videoStateSchema = z.enum(["queued", "rendering", "ready", "failed"]);
export type VideoState = z.infer<typeof videoStateSchema>;

export const newVideoSchema = z.object({
  hallId: idSchema,
  /** In the film's order. */
  itemIds: z
    .array(idSchema)
    .min(1)
    .max(LIMITS.photos + LIMITS.clips),
  musicId: musicIdSchema,
  /** What the buyer was shown. If more would be billed, the video is refused. */
  expectedPrice: priceSchema.optional(),
});

export const memorialVideoSchema = z.object({
  id: z.string(),
  hallId: z.string(),
  itemIds: z.array(z.string()),
  musicId: musicIdSchema,
  state: videoStateSchema,
  /** A whole percentage of the work done, 100 only when ready. */
  progress: z.int(),
  /** Why it failed, naming the item where one is at fault. */
  error: z.string().nullable(),
  failedItemId: z.string().nullable(),
  outputKey: z.string().nullable(),
  url: z.string().nullable(),
  posterUrl: z.string().nullable(),
  durationSec: z.int(),
  isNoticeVideo: z.boolean(),
  /** The name, the years or the portrait changed since it was made. */
  openingOutdated: z.boolean(),
  /** The hall's items, their order or a caption changed since it was made. */
  itemsOutdated: z.boolean(),
  createdAt: instantSchema,
});
export type MemorialVideo = z.infer<typeof memorialVideoSchema>;

export const videoPriceSchema = z.object({
  /** In won, billed once a hall, when its first video is ready. */
  price: z.int(),
  /** It is on the bill already, so making the video again costs nothing. */
  charged: z.boolean(),
});

/** The opening card's "1941 – 2027". One year alone would be unclear, so it says which it is. */
export function lifeYearsOf({ birthDate, deathDate }: { birthDate: string | null; deathDate: string | null }): string {
  const [born, died] = [birthDate?.slice(0, 4), deathDate?.slice(0, 4)];
  if (born && died) return `${born} – ${died}`;
  return born ? `${born}년생` : died ? `– ${died}` : "";
}
