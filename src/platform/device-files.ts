import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { PickedFile } from "./file-transfer.types";

export const DOWNLOADS = "downloads";

// The first two are the libraries' own names.
const FOLDERS = ["ImagePicker", "ImageManipulator", DOWNLOADS];

/** The system empties the cache when space is short, and an update of the app moves it on iOS. */
export const isAtHand = ({ uri }: PickedFile): boolean => new File(uri).exists;

/** Deletes the app's own copy of a picked file, and never anything outside its cache. */
export function discardCopy({ uri }: PickedFile): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // It has gone already.
  }
}

/** Leaves no photo, film or guest list behind for the phone's next user. */
export async function eraseAccountFiles(): Promise<void> {
  const folders = FOLDERS.map((name) => new Directory(Paths.cache, name));
  for (const folder of folders) if (folder.exists) folder.delete();
  await Image.clearDiskCache();
}
