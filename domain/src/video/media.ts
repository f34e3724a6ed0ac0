import { z } from "zod";
import { idSchema, instantSchema, line } from "../common";
import { LIMITS } from "../limits";
import { tooMany, tooLarge, tooLong } from "./refusals";

/** `photo` and `video` make the film. `onsite` is the staff's footage for the room display, of either sort. */
export const mediaKindSchema = z.enum(["photo", "video", "onsite"]);
export type MediaKind = z.infer<typeof mediaKindSchema>;

/** The longer side of a stored photo. The app resizes to it before an upload. */
export const PHOTO_LONG_SIDE = 2560;

export const MOST_OF_KIND: Readonly<Record<MediaKind, number>> = {
  photo: LIMITS.photos,
  video: LIMITS.clips,
  onsite: LIMITS.onsiteItems,
};

export const captionSchema = line(LIMITS.captionCharacters);

const LAST_PLACE = 1_000_000;
const orderSchema = z.int().min(0).max(LAST_PLACE);

/** The fields of an upload, which come before its `file`. */
export const uploadFieldsSchema = z.object({
  hallId: idSchema,
  /** The file's content decides between `photo` and `video`. */
  kind: mediaKindSchema,
  /** Last, where it is left out. */
  order: z.coerce.number<number | string>().pipe(orderSchema).optional(),
  caption: captionSchema.optional(),
  /** For a photo that lost its EXIF date when it was resized. */
  takenAt: z.iso.datetime({ offset: true }).optional(),
});

export const mediaChangesSchema = z.object({
  /** Null or an empty text removes it. */
  caption: captionSchema.nullable().optional(),
  order: orderSchema.optional(),
});

export const mediaItemSchema = z.object({
  id: z.string(),
  hallId: z.string(),
  kind: mediaKindSchema,
  storageKey: z.string(),
  /** Null for a picture. */
  durationSec: z.int().nullable(),
  caption: z.string().nullable(),
  order: z.int(),
  fileName: z.string(),
  width: z.int(),
  height: z.int(),
  takenAt: instantSchema.nullable(),
  thumbnailUrl: z.string(),
  /** An upright JPEG, or an MP4 that any browser plays. Null for a clip until that is made; a `media` event follows. */
  url: z.string().nullable(),
  createdAt: instantSchema,
});
export type MediaItem = z.infer<typeof mediaItemSchema>;

/** A phone's "1:00" is often a little over 60 s, so the length counts as the phone shows it: rounded. */
export const isClipTooLong = (seconds: number): boolean => Math.round(seconds) > LIMITS.clipSeconds;

/** Why a picked file can't be sent, or null. What the picker doesn't know is left to the server. */
export function refusalForFile(file: { name?: string; seconds?: number | null; bytes?: number | null }) {
  if (isClipTooLong(file.seconds ?? 0)) return tooLong(file.name);
  return (file.bytes ?? 0) > LIMITS.uploadBytes ? tooLarge(file.name) : null;
}

/** Why these items are too many for one hall or one film, or null. */
export function refusalForCount(items: readonly { kind: MediaKind }[]) {
  const isOver = (kind: MediaKind) => items.filter((item) => item.kind === kind).length > MOST_OF_KIND[kind];
  const kind = mediaKindSchema.options.find(isOver);
  return kind ? tooMany(kind, MOST_OF_KIND[kind]) : null;
}

/** Oldest first. Items without a date follow, in their present order. */
export function sortByDateTaken<Item extends { takenAt?: string | null }>(items: readonly Item[]): Item[] {
  const timeOf = (item: Item) => (item.takenAt ? Date.parse(item.takenAt) : Number.MAX_SAFE_INTEGER);
  return [...items].sort((a, b) => timeOf(a) - timeOf(b));
}

/** Puts the named items first, as named. Those that someone else added meanwhile keep their order behind them. */
export function arrange<Item extends { id: string }>(items: readonly Item[], ids: readonly string[]): Item[] {
  const placeOf = (item: Item) => (ids.includes(item.id) ? ids.indexOf(item.id) : ids.length);
  return [...items].sort((a, b) => placeOf(a) - placeOf(b));
}
