import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from "expo-image-picker";
import {
  fitWithin,
  instantOfExifDate,
  JPEG_QUALITY,
  type Crop,
  type Photo,
  type PickedMedia,
} from "./media-picker.types";
import { holdModals } from "./modal-turn";

// iOS answers while its picker is still sliding away.
const PICKER_CLOSING_MS = 700;
// A photo is decoded whole, at four bytes a pixel, and a 200 MP one would get the app killed.
const MOST_PIXELS_DECODED = 64_000_000;

const describe = (asset: ImagePickerAsset): PickedMedia => ({
  uri: asset.uri,
  name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf("/") + 1),
  mimeType: asset.mimeType,
  isClip: asset.type === "video",
  seconds: asset.duration ? asset.duration / 1000 : null,
  bytes: asset.fileSize ?? null,
  pixels: asset.width * asset.height,
  takenAt: instantOfExifDate(asset.exif?.DateTimeOriginal),
});

/** Each file is a copy in the app's cache. One that can't be copied makes the library reject them all. */
async function openPicker(options: ImagePickerOptions): Promise<PickedMedia[]> {
  const { assets } = await launchImageLibraryAsync({ ...options, shouldDownloadFromNetwork: true });
  holdModals(PICKER_CLOSING_MS);
  return (assets ?? []).map(describe);
}

export async function pickMedia(most: number): Promise<PickedMedia[] | "denied"> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  return openPicker({
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: most,
    exif: true,
  });
}

/** The system's picker hands over one photo with no permission asked. */
export const pickPhoto = async (): Promise<PickedMedia | undefined> =>
  (await openPicker({ mediaTypes: ["images"] }))[0];

/** An upright copy, of the whole photo or of a crop, no longer than `longSide`. Rejects where the device can't make one. */
export async function shrinkPhoto(photo: Photo | PickedMedia, longSide: number, crop?: Crop): Promise<Photo> {
  if ("pixels" in photo && Number(photo.pixels) > MOST_PIXELS_DECODED) throw new Error("Too large to decode here.");
  // Android's JPEG encoder turns what is transparent black.
  const format = photo.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const editing = ImageManipulator.manipulate(photo.uri);
  const bitmaps: { release(): void }[] = [editing];
  try {
    const whole = await (crop ? editing.crop(crop) : editing).renderAsync();
    bitmaps.push(whole);
    const small = await editing.resize(fitWithin(whole, longSide)).renderAsync();
    bitmaps.push(small);
    const { uri, width, height } = await small.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, width, height, name: photo.name, mimeType: `image/${format}` };
  } finally {
    // Sixty full-size bitmaps can't wait for the garbage collector.
    for (const bitmap of bitmaps) bitmap.release();
  }
}
