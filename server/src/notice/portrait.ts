import { LIMITS } from "@memorial/domain";
import sharp from "sharp";
import type { Context } from "../lib/context";
import { storeBytes } from "../lib/storage";
import { cleanPicture, type Upload } from "../video";

const QUALITY = 84;

/** Keeps a picture as an upright 3:4 JPEG with no metadata, and gives its key. One that the app cropped stays as framed. */
export async function storePortrait(ctx: Context, upload: Upload): Promise<string> {
  const { width, height } = LIMITS.portraitPixels;
  const { jpeg } = await cleanPicture(upload, 2 * height);
  const portrait = await sharp(jpeg).resize(width, height).jpeg({ quality: QUALITY, progressive: true }).toBuffer();
  return storeBytes(ctx, portrait, "jpg");
}
