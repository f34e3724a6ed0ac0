// The libraries' web versions lose the whole selection to one file that the browser doesn't know, such as a HEIC on
// Windows, and resize on the main thread. So the browser's own picker and decoder are used.
import exifr from "exifr/dist/mini.umd.js";
import {
  fitWithin,
  instantOfExifDate,
  JPEG_QUALITY,
  type Crop,
  type Photo,
  type PickedMedia,
} from "./media-picker.types";

const PHOTOS = "image/*,.heic,.heif";
const DATE_TIME_ORIGINAL = 0x9003;
// Safari loads no video without a tap.
const METADATA_WAIT_MS = 3000;

function secondsOf(uri: string): Promise<number | null> {
  const video = Object.assign(document.createElement("video"), { preload: "metadata", muted: true, src: uri });
  return new Promise<number | null>((resolve) => {
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
    video.onerror = () => resolve(null);
    setTimeout(resolve, METADATA_WAIT_MS, null);
  }).finally(() => video.removeAttribute("src"));
}

async function takenAtOf(file: File): Promise<string | undefined> {
  const tags = await exifr.parse(file).catch(() => undefined);
  return instantOfExifDate(tags?.[DATE_TIME_ORIGINAL]);
}

async function describe(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  const isClip = file.type.startsWith("video/");
  const known = isClip ? { seconds: await secondsOf(uri) } : { seconds: null, takenAt: await takenAtOf(file) };
  return { uri, file, name: file.name, mimeType: file.type, bytes: file.size, isClip, ...known };
}

async function openPicker(accept: string, multiple: boolean): Promise<PickedMedia[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", multiple, hidden: true, accept });
  // Safari drops the change event of an input that is not in the page.
  document.body.append(input);
  await new Promise((closed) => {
    input.onchange = input.oncancel = closed;
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], describe));
}

export const pickMedia = (_most: number): Promise<PickedMedia[] | "denied"> => openPicker(`${PHOTOS},video/*`, true);

export const pickPhoto = async (): Promise<PickedMedia | undefined> => (await openPicker(PHOTOS, false))[0];

export async function shrinkPhoto(photo: Photo | PickedMedia, longSide: number, crop?: Crop): Promise<Photo> {
  const whole = await createImageBitmap(photo.file ?? (await (await fetch(photo.uri)).blob()));
  const part = crop ?? { originX: 0, originY: 0, width: whole.width, height: whole.height };
  const { width, height } = fitWithin(part, longSide);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("This browser has no canvas.");
  // A JPEG would turn what is transparent black.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(whole, part.originX, part.originY, part.width, part.height, 0, 0, width, height);
  whole.close();
  const file = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(file), file, width, height, name: photo.name, mimeType: file.type };
}
