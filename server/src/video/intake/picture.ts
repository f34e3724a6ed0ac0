import { damagedFile, LIMITS, notPicture, PHOTO_LONG_SIDE, tooManyPixels } from "@memorial/domain";
import readExif from "exif-reader";
import { fileTypeFromFile } from "file-type";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import pLimit from "p-limit";
import sharp from "sharp";
import { ffmpeg, ffprobe, options, ranOutOfSpace, ToolError } from "../ffmpeg";
import { forkChild } from "../fork-child";
import type { Upload } from "./receive";

const HUGE_PIXELS = 30_000_000;
const HEIC_TIME_LIMIT_MS = 180_000;
const QUALITY = 90;
const SEOUL_OFFSET = "+09:00";
const READABLE = /^image\/(jpeg|a?png|webp|gif|tiff|avif|bmp|hei[cf](-sequence)?)$/;

// sharp works on the few threads that also read files for requests, so it never gets them all.
const usualPictures = pLimit(2);
const hugePictures = pLimit(1);
sharp.cache(false);

type Source = Pick<Upload, "path" | "name">;

interface Header {
  width: number;
  height: number;
  exif?: Buffer;
  space?: string;
}

export interface CleanPicture {
  jpeg: Buffer;
  width: number;
  height: number;
  takenAt: Date | null;
}

/** The file's type by its content, whatever it is named. */
export const mimeOf = async (path: string): Promise<string> =>
  (await fileTypeFromFile(path).catch(() => undefined))?.mime ?? "";

export const isPicture = (mime: string): boolean => READABLE.test(mime);

function takenAtOf(exif: Buffer | undefined): Date | null {
  try {
    const { DateTimeOriginal, OffsetTimeOriginal = SEOUL_OFFSET } = (exif && readExif(exif).Photo) ?? {};
    // EXIF holds the clock's face, which the reader returns as if it were UTC.
    const time = Date.parse(`${DateTimeOriginal?.toISOString().slice(0, 19)}${OffsetTimeOriginal}`);
    return time > 0 ? new Date(time) : null;
  } catch {
    return null;
  }
}

async function decodeHeic({ path, name }: Source, longSide: number): Promise<Buffer> {
  const child = forkChild("heic", [path, `${longSide}`]);
  const timeLimit = setTimeout(() => child.kill("SIGKILL"), HEIC_TIME_LIMIT_MS);
  let jpeg: Buffer | undefined;
  child.on("message", (message: Buffer) => (jpeg = message));
  const [, signal] = (await once(child, "close").finally(() => clearTimeout(timeLimit))) as [number, string | null];
  if (jpeg) return jpeg;
  throw signal ? new Error(`The HEIC decoder ended with ${signal}`) : damagedFile(name);
}

const bitmapInput = (path: string) => [...options("-protocol_whitelist file -f bmp_pipe -i"), path];

async function measure({ path }: Source, mime: string): Promise<Header> {
  if (mime !== "image/bmp") return sharp(path, { limitInputPixels: false, unlimited: true }).metadata();
  const size = await ffprobe([...options("-show_entries stream=width,height -of csv=p=0"), ...bitmapInput(path)]);
  const [width = 0, height = 0] = size.split(",").map(Number);
  return { width, height };
}

async function encode(input: string | Buffer, name: string, longSide: number, space?: string) {
  try {
    // Many cameras write files that draw warnings and are whole, so only a real fault counts.
    const picture = sharp(input, { limitInputPixels: LIMITS.picturePixels, failOn: "truncated", autoOrient: true });
    // sharp takes the packed fourth byte of an 8-bit Lab scan for transparency, unless it is converted first.
    if (space === "lab") picture.pipelineColourspace("srgb");
    return await picture
      .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: QUALITY, optimiseCoding: false })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw ranOutOfSpace(error) ? error : damagedFile(name);
  }
}

/** sharp reads neither HEIC nor the BMP of older scanners. */
async function convert(source: Source, mime: string, longSide: number, space?: string) {
  const { path, name } = source;
  if (mime.startsWith("image/hei")) return encode(await decodeHeic(source, longSide), name, longSide);
  if (mime !== "image/bmp") return encode(path, name, longSide, space);
  const tiff = `${path}.tiff`;
  try {
    await ffmpeg([...bitmapInput(path), ...options("-pix_fmt rgb24 -compression_algo raw -update 1"), tiff]);
    return await encode(tiff, name, longSide);
  } catch (error) {
    throw error instanceof ToolError && !ranOutOfSpace(error) ? damagedFile(name) : error;
  } finally {
    await rm(tiff, { force: true });
  }
}

/** Turns an uploaded picture of any accepted format into an upright sRGB JPEG without metadata, or refuses it by name. */
export async function cleanPicture(source: Source, longSide = PHOTO_LONG_SIDE): Promise<CleanPicture> {
  const mime = await mimeOf(source.path);
  if (!isPicture(mime)) throw notPicture(source.name);
  const { width, height, exif, space } = await measure(source, mime).catch(() =>
    Promise.reject(damagedFile(source.name)),
  );
  if (width * height > LIMITS.picturePixels) throw tooManyPixels(source.name);
  const inTurn = width * height > HUGE_PIXELS ? hugePictures : usualPictures;
  const { data, info } = await inTurn(() => convert(source, mime, longSide, space));
  return { jpeg: data, width: info.width, height: info.height, takenAt: takenAtOf(exif) };
}
