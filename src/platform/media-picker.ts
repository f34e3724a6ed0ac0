import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import type { PickedFile } from "./file-transfer.types";
import { fitWithin, instantOfExifDate, JPEG_QUALITY, type PickedMedia } from "./media-picker.types";

/** The picker copies its files into the app's cache, where a restart still finds them. */
export const PICKED_FILES_OUTLIVE_THE_APP = true;

export async function pickMedia(most: number): Promise<PickedMedia[] | "denied"> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: most,
    shouldDownloadFromNetwork: true,
    exif: true,
  });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf("/") + 1),
    mimeType: asset.mimeType,
    isClip: asset.type === "video",
    seconds: asset.duration ? asset.duration / 1000 : null,
    bytes: asset.fileSize ?? null,
    takenAt: instantOfExifDate(asset.exif?.DateTimeOriginal),
  }));
}

/** An upright JPEG no longer than `longSide`. Rejects where the device can't read the picture. */
export async function shrinkPhoto(photo: PickedFile, longSide: number): Promise<PickedFile> {
  const editing = ImageManipulator.manipulate(photo.uri);
  const whole = await editing.renderAsync();
  const small = await editing.resize(fitWithin(whole, longSide)).renderAsync();
  const { uri } = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Sixty full-size bitmaps can't wait for the garbage collector.
  for (const native of [whole, small, editing]) native.release();
  return { uri, name: photo.name, mimeType: "image/jpeg" };
}
