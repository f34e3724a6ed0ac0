import { PHOTO_LONG_SIDE, uploadMedia } from "@memorial/domain";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { Platform } from "react-native";
import { i18n } from "@/locales";
import { discardCopy, isAtHand } from "@/platform/device-files";
import { shrinkPhoto } from "@/platform/media-picker";
import { isOnline, refresh, toCallError, upload } from "@/services";
import { currentSession, useSessionStore } from "@/state";
import { showUploadedItem } from "./media-queries";
import { changeUploads, patchUpload, useUploadProgress, useUploadStore, type Upload } from "./upload-store";

const AT_ONCE = 3;
const FILE_GONE = Platform.OS === "web" ? "video:uploads.pickAgain" : "video:uploads.cleared";

const sending = new Map<string, AbortController>();
// One full-size photo in memory at a time.
let shrinking: Promise<unknown> = Promise.resolve();
let opening: Promise<void> | undefined;

/** A photo's small copy takes its place. One that this device can't read, such as a HEIC in a browser, goes as it is. */
async function fileToSend({ id, media, previewUri }: Upload, signal: AbortSignal) {
  if (media.isClip || media.uri === previewUri) return media;
  const shrunk = shrinking.then(() => (signal.aborted ? null : shrinkPhoto(media, PHOTO_LONG_SIDE))).catch(() => null);
  shrinking = shrunk;
  const small = await shrunk;
  if (!small) return media;
  patchUpload(id, { media: { ...media, ...small, name: media.name }, previewUri: small.uri });
  discardCopy(signal.aborted ? small : media);
  return small;
}

async function send(entry: Upload, signal: AbortSignal) {
  const { id, hallId, kind, order, media } = entry;
  if (!isAtHand(media)) {
    return patchUpload(id, { state: "refused", reason: i18n.t(FILE_GONE, { name: media.name }) });
  }
  patchUpload(id, { state: "sending", reason: undefined });
  useUploadProgress.setState({ [id]: 0 });
  try {
    const item = await upload(uploadMedia, {
      fields: { hallId, kind, order, takenAt: media.takenAt },
      file: await fileToSend(entry, signal),
      onProgress: (fraction) => useUploadProgress.setState({ [id]: fraction }),
      signal,
    });
    showUploadedItem(item);
    dropUploads((other) => other.id === id);
    void refresh([hallId, "media"]);
  } catch (thrown) {
    const { code, retryable, message } = toCallError(thrown);
    const state = code === "offline" ? "waiting" : retryable ? "interrupted" : "refused";
    patchUpload(id, { state, reason: message });
  }
}

function sendWaiting() {
  for (const entry of useUploadStore.getState().uploads) {
    if (sending.size >= AT_ONCE || !isOnline()) return;
    if (entry.state !== "waiting" || sending.has(entry.id)) continue;
    const controller = new AbortController();
    sending.set(entry.id, controller);
    void send(entry, controller.signal).finally(() => {
      sending.delete(entry.id);
      sendWaiting();
    });
  }
}

export function addUploads(added: Upload[]): void {
  changeUploads((uploads) => [...uploads, ...added]);
  sendWaiting();
}

export function resumeUploads(): void {
  changeUploads((uploads) => uploads.map((one) => (one.state === "interrupted" ? { ...one, state: "waiting" } : one)));
  sendWaiting();
}

export function dropUploads(isDropped: (upload: Upload) => boolean): void {
  const dropped = useUploadStore.getState().uploads.filter(isDropped);
  if (dropped.length === 0) return;
  for (const { id, media } of dropped) {
    sending.get(id)?.abort();
    discardCopy(media);
  }
  changeUploads((uploads) => uploads.filter((one) => !isDropped(one)));
}

const dropOthersUploads = () => dropUploads(({ userId }) => userId !== currentSession()?.user.id);

/** Goes on with what the last run of the app left, once. Uploads then run whichever screen is open. */
export function openUploads(): Promise<void> {
  opening ??= Promise.resolve(useUploadStore.persist.rehydrate()).then(() => {
    dropOthersUploads();
    changeUploads((uploads) => uploads.map((one) => (one.state === "refused" ? one : { ...one, state: "waiting" })));
    useSessionStore.subscribe(dropOthersUploads);
    onlineManager.subscribe((online) => online && resumeUploads());
    focusManager.subscribe((focused) => focused && resumeUploads());
    sendWaiting();
  });
  return opening;
}
