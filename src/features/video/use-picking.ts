import {
  aboutFile,
  MOST_OF_KIND,
  refusalForCount,
  refusalForFile,
  type MediaItem,
  type MediaKind,
} from "@memorial/domain";
import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";
import { useLanguage } from "@/locales";
import { isOnline, mishap, pickMedia, useTask } from "@/services";
import { useHallId, useUser } from "@/state";
import { useUploadStore, type Upload } from "./upload-store";
import { addUploads, dropUploads } from "./uploader";

export type Picking = ReturnType<typeof usePicking>;

/** Picks photos and clips for the film or, with `onsite`, for the room display, and starts sending them. */
export function usePicking(stored: readonly MediaItem[], { onsite = false } = {}) {
  const hallId = useHallId();
  const userId = useUser()?.id ?? "";
  const language = useLanguage();
  const [denied, setDenied] = useState(false);
  const everyUpload = useUploadStore((state) => state.uploads);
  const uploads = useMemo(
    () => everyUpload.filter((upload) => upload.hallId === hallId && (upload.kind === "onsite") === onsite),
    [everyUpload, hallId, onsite],
  );

  const pick = useTask(async () => {
    if (!isOnline()) throw mishap("offline");
    const picked = await pickMedia(onsite ? MOST_OF_KIND.onsite : MOST_OF_KIND.photo + MOST_OF_KIND.video);
    setDenied(picked === "denied");
    if (picked === "denied" || picked.length === 0) return;

    const kept: { kind: MediaKind; order: number }[] = [...stored, ...uploads.filter((one) => one.state !== "refused")];
    const earlier = uploads.filter((one) => one.state === "refused");
    const firstFree = Math.max(-1, ...[...kept, ...earlier].map((one) => one.order)) + 1;
    const added = picked.map((media, index): Upload => {
      const kind = onsite ? "onsite" : media.isClip ? "video" : "photo";
      // A file that is picked again takes the place that it had.
      const order = earlier.find((one) => one.media.name === media.name)?.order ?? firstFree + index;
      const entry = { id: randomUUID(), userId, hallId, kind, order, media } as const;
      const refusal = refusalForFile({ ...media, name: undefined }) ?? refusalForCount([...kept, entry]);
      if (refusal) return { ...entry, state: "refused", reason: aboutFile(media.name, refusal.wording)[language] };
      kept.push(entry);
      return { ...entry, state: "waiting" };
    });
    dropUploads((one) => earlier.includes(one));
    addUploads(added);
  });

  return { pick, denied, uploads };
}
