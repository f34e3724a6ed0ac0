// Turns one HEIC into a JPEG. A 200 MP file takes seconds and gigabytes, so it gets a process of its own.
import { readFile } from "node:fs/promises";
import readExif from "exif-reader";
import decode from "heic-decode";
import sharp from "sharp";

const APP2_MARKER = 0xffe2;
const DISPLAY_P3_PRIMARIES = 12;
// By EXIF orientation: whether to mirror, and then the turn in degrees.
const MIRRORED = [2, 4, 5, 7];
const TURNS = [0, 0, 0, 180, 180, 270, 90, 90, 270];

/** The decoder follows the file's own boxes. Some camera apps write none, and say it in EXIF alone. */
function orientationLeft(heic: Buffer, exif: Buffer | undefined): number {
  if (!exif || heic.includes("irot") || heic.includes("imir")) return 1;
  try {
    return readExif(exif).Image?.Orientation ?? 1;
  } catch {
    return 1;
  }
}

/** The decoder returns bare pixels, so the file's colour profile is carried over separately. */
async function profileOf(heic: Buffer, icc: Buffer | undefined): Promise<Buffer | undefined> {
  const colourBox = heic.indexOf("colrnclx");
  if (icc || colourBox < 0 || heic.readUInt16BE(colourBox + 8) !== DISPLAY_P3_PRIMARIES) return icc;
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: "black" } });
  return (await sharp(await pixel.withIccProfile("p3").jpeg().toBuffer()).metadata()).icc;
}

// sharp can only convert to a profile, not declare one, so the segment is written here.
function withProfile(jpeg: Buffer, profile: Buffer | undefined): Buffer {
  const header = Buffer.from("....ICC_PROFILE\0\x01\x01", "latin1");
  if (!profile || header.length + profile.length > 0xffff) return jpeg;
  header.writeUInt16BE(APP2_MARKER, 0);
  header.writeUInt16BE(header.length - 2 + profile.length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}

const [path = "", longSide] = process.argv.slice(2);
const heic = await readFile(path);
const { icc, exif } = await sharp(heic, { unlimited: true, limitInputPixels: false }).metadata();
const orientation = orientationLeft(heic, exif);
const { width, height, data } = await decode({ buffer: heic });
const jpeg = await sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false })
  .resize(Number(longSide), Number(longSide), { fit: "inside", withoutEnlargement: true })
  .flop(MIRRORED.includes(orientation))
  .rotate(TURNS[orientation] ?? 0)
  .flatten({ background: "white" })
  .jpeg({ quality: 97, chromaSubsampling: "4:4:4" })
  .toBuffer();
const result = withProfile(jpeg, await profileOf(heic, icc));
process.send?.(result, () => process.exit());
