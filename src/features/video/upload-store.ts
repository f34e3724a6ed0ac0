import type { MediaKind } from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import type { PickedMedia } from "@/platform/media-picker.types";

export interface Upload {
  id: string;
  userId: string;
  hallId: string;
  kind: MediaKind;
  order: number;
  media: PickedMedia;
  /** `interrupted` can go again as it is; `refused` needs another file. */
  state: "waiting" | "sending" | "interrupted" | "refused";
  reason?: string;
  /** The resized photo, which is light enough to show. */
  previewUri?: string;
}

// An empty list leaves nothing on the device.
const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, text): Promise<void> =>
    useUploadStore.getState().uploads.length > 0 ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key),
};

/** Picked files that the server doesn't have yet. The list is kept on the device, so a restart can go on with it. */
export const useUploadStore = create(
  persist(() => ({ uploads: [] as Upload[] }), {
    name: "uploads",
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

/** From 0 to 1, by upload. It changes too often to be stored. */
export const useUploadProgress = create<Record<string, number>>(() => ({}));

export function changeUploads(change: (uploads: Upload[]) => Upload[]): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: change(uploads) }));
}

export function patchUpload(id: string, changes: Partial<Upload>): void {
  changeUploads((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
}
