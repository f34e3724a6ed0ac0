import { LIMITS } from "@memorial/domain";
import type { Crop, Size } from "@/platform/media-picker.types";

export type { Crop, Size };

const SHAPE = LIMITS.portraitPixels.width / LIMITS.portraitPixels.height;
const CLOSEST_ZOOM = 6;

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** A portrait-shaped crop around a point, as near to the wanted width as the photo allows. */
function cropAround(photo: Size, x: number, y: number, wantedWidth: number): Crop {
  const widest = Math.min(photo.width, photo.height * SHAPE);
  const width = Math.max(1, Math.floor(clamp(wantedWidth, widest / CLOSEST_ZOOM, widest)));
  const height = Math.min(photo.height, Math.floor(width / SHAPE));
  return {
    width,
    height,
    originX: Math.round(clamp(x - width / 2, 0, photo.width - width)),
    originY: Math.round(clamp(y - height / 2, 0, photo.height - height)),
  };
}

// A face is more often above the middle than below it.
export const firstCrop = (photo: Size): Crop => cropAround(photo, photo.width / 2, photo.height * 0.42, Infinity);

export interface Adjustment {
  /** How far the photo moves, in widths of the frame. */
  right?: number;
  down?: number;
  zoom?: number;
}

export function adjustCrop(photo: Size, crop: Crop, { right = 0, down = 0, zoom = 1 }: Adjustment): Crop {
  const x = crop.originX + crop.width * (0.5 - right);
  const y = crop.originY + crop.height / 2 - crop.width * down;
  return cropAround(photo, x, y, crop.width / zoom);
}
