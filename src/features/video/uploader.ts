import { PHOTO_LONG_SIDE, uploadMedia } from "@memorial/domain";
import { onlineManager } from "@tanstack/react-query";
import { i18n } from "@/locales";
import { PICKED_FILES_OUTLIVE_THE_APP, shrinkPhoto } from "@/platform/media-picker";
import { isOnline, refresh, toCallError, upload } from "@/services";
import { currentSession, useSessionStore } from "@/state";
import { showUploadedItem } from "./media-queries";
import { changeUploads, patchUpload, useUploadProgress, useUploadStore, type Upload } from "./upload-store";

const AT_ONCE = 3;

const sending = new Map<string, AbortController>();
// One full-size photo in memory at a time.
let shrinking: Promise<unknown> = Promise.resolve();
let opening: Promise<void> | undefined;

/** A photo that this device can't read, such as a HEIC in a browser, goes as it is. */
async function fileToSend({ id, media }: Upload) {
  if (media.isClip) return media;
  const shrunk = shrinking.then(() => shrinkPhoto(media, PHOTO_LONG_SIDE)).catch(() => null);
  shrinking = shrunk;
  const small = await shrunk;
  if (small) patchUpload(id, { previewUri: small.uri });
  return small ?? media;
}

async function send(entry: Upload, signal: AbortSignal) {
  const { id, hallId, kind, order, media } = entry;
  patchUpload(id, { state: "sending", reason: undefined });
  try {
    const item = await upload(uploadMedia, {
      fields: { hallId, kind, order, takenAt: media.takenAt },
      file: await fileToSend(entry),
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
  for (const { id } of useUploadStore.getState().uploads.filter(isDropped)) sending.get(id)?.abort();
  changeUploads((uploads) => uploads.filter((one) => !isDropped(one)));
}

function afterRestart(entry: Upload): Upload {
  if (entry.state === "refused") return entry;
  if (PICKED_FILES_OUTLIVE_THE_APP) return { ...entry, state: "waiting" };
  return { ...entry, state: "refused", reason: i18n.t("video:uploads.pickAgain", { name: entry.media.name }) };
}

const dropOthersUploads = () => dropUploads(({ userId }) => userId !== currentSession()?.user.id);

/** Goes on with what the last run of the app left, once. Uploads then run whichever screen is open. */
export function openUploads(): Promise<void> {
  opening ??= Promise.resolve(useUploadStore.persist.rehydrate()).then(() => {
    dropOthersUploads();
    changeUploads((uploads) => uploads.map(afterRestart));
    useSessionStore.subscribe(dropOthersUploads);
    onlineManager.subscribe((online) => online && resumeUploads());
    sendWaiting();
  });
  return opening;
}
