import { damagedFile, hdrUnsupported, notMedia } from "@memorial/domain";
import { rm } from "node:fs/promises";
import pLimit from "p-limit";
import sharp from "sharp";
import type { Context } from "../../lib/context";
import type { ClipFacts } from "../../lib/database/tables/video";
import { scratchPath, storeBytes, storeFile } from "../../lib/storage";
import { ffmpeg, ranOutOfSpace, ToolError } from "../ffmpeg";
import { clipStill } from "../render/clip-picture";
import { inspectClip } from "./clip";
import { cleanPicture, isPicture, mimeOf } from "./picture";
import type { Upload } from "./receive";

const THUMBNAIL_SIDE = 640;
const clipsAtOnce = pLimit(2);
// Decoding 4K takes hundreds of megabytes, beside what the renderer holds.
const stillsAtOnce = pLimit(1);

/** An upload that has been judged and stored. */
export interface StoredMedia {
  storageKey: string | null;
  sourceKey: string | null;
  thumbnailKey: string;
  width: number;
  height: number;
  takenAt: Date | null;
  clip: ClipFacts | null;
}

const thumbnailOf = (picture: string | Buffer) =>
  sharp(picture).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "inside", withoutEnlargement: true }).jpeg().toBuffer();

async function takePicture(ctx: Context, upload: Upload): Promise<StoredMedia> {
  const { jpeg, ...facts } = await cleanPicture(upload);
  const [storageKey, thumbnailKey] = await Promise.all([
    storeBytes(ctx, jpeg, "jpg"),
    thumbnailOf(jpeg).then((thumbnail) => storeBytes(ctx, thumbnail, "jpg")),
  ]);
  return { ...facts, storageKey, sourceKey: null, thumbnailKey, clip: null };
}

async function takeClip(ctx: Context, { path, name, sha256 }: Upload): Promise<StoredMedia> {
  const still = scratchPath(ctx.settings, "png");
  try {
    const { facts: clip, takenAt } = await inspectClip(path, name);
    const { width, height } = clip;
    const even = (length: number) => 2 * Math.ceil((length * THUMBNAIL_SIDE) / Math.max(width, height) / 2);
    const size = { width: even(width), height: even(height) };
    await stillsAtOnce(() => ffmpeg([...clipStill(path, clip, size), "-update", "1", still]));
    const thumbnail = await thumbnailOf(still).catch(() => Promise.reject(damagedFile(name)));
    const thumbnailKey = await storeBytes(ctx, thumbnail, "jpg");
    const sourceKey = await storeFile(ctx, path, "clip", sha256);
    return { storageKey: null, sourceKey, thumbnailKey, width, height, takenAt, clip };
  } catch (error) {
    if (!(error instanceof ToolError) || ranOutOfSpace(error)) throw error;
    throw error.message.includes("No such filter") ? hdrUnsupported(name) : damagedFile(name);
  } finally {
    await rm(still, { force: true });
  }
}

/** Judges an upload by its content and stores it, or refuses it by name. */
export async function takeIn(ctx: Context, upload: Upload): Promise<StoredMedia> {
  const mime = await mimeOf(upload.path);
  if (isPicture(mime)) return takePicture(ctx, upload);
  if (!mime.startsWith("video/")) throw notMedia(upload.name);
  return clipsAtOnce(() => takeClip(ctx, upload));
}
