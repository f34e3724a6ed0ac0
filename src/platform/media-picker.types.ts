import type { PickedFile } from "./file-transfer.types";

export interface PickedMedia extends PickedFile {
  name: string;
  isClip: boolean;
  /** Null where the picker doesn't know. The server checks again. */
  seconds: number | null;
  bytes: number | null;
  pixels?: number;
  takenAt?: string;
}

export interface Size {
  width: number;
  height: number;
}

/** A copy that this device drew, so that its size is the one that shows. */
export type Photo = PickedFile & Size;

/** The part of a photo that is kept, in the photo's pixels. */
export interface Crop extends Size {
  originX: number;
  originY: number;
}

/** EXIF holds a wall-clock time with no zone, such as "2019:05:04 13:20:00". It is taken as Seoul's. */
export function instantOfExifDate(value: unknown): string | undefined {
  const parts = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(value));
  const instant = parts ? Date.parse(`${parts[1]}-${parts[2]}-${parts[3]}T${parts[4]}+09:00`) : NaN;
  return Number.isNaN(instant) ? undefined : new Date(instant).toISOString();
}

export const JPEG_QUALITY = 0.9;

export function fitWithin({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
