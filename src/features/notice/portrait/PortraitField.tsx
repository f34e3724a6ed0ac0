import { LIMITS, removePortrait, uploadPortrait } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionError, Button, Column, confirm, Inline, Picture, Text, useLargeText } from "@/components";
import { shrinkPhoto } from "@/platform/media-picker";
import type { Crop, Photo } from "@/platform/media-picker.types";
import { pickPhoto, upload, useAction, useTask, type PickedFile } from "@/services";
import { useEditor } from "../editor";
import { showNotice } from "../use-notice";
import { CropSheet } from "./CropSheet";

// Enough to cut one face out of a family photo.
const LONG_SIDE_TO_CROP = 4096;

const cutOut = (photo: Photo, crop: Crop) => shrinkPhoto(photo, LIMITS.portraitPixels.height, crop);

export function PortraitField() {
  const largeText = useLargeText();
  const { t } = useTranslation(["notice", "common"]);
  const { notice, readOnly } = useEditor();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const params = { id: notice.hallId };

  const remove = useAction(removePortrait, { onSuccess: showNotice });
  const send = useTask(
    async (prepare: () => Promise<PickedFile>) => {
      showNotice(await upload(uploadPortrait, { params, file: await prepare() }));
      setPhoto(null);
    },
    { scope: [notice.hallId, "hall"] },
  );
  const pick = useTask(async () => {
    send.reset();
    const picked = await pickPhoto();
    if (!picked) return;
    // What this device can't read, such as a HEIC in a browser, the server crops.
    await shrinkPhoto(picked, LONG_SIDE_TO_CROP).then(setPhoto, () => send.run(async () => picked));
  });

  async function askToRemove() {
    const question = { title: t("portrait.removeTitle"), confirmLabel: t("common:delete"), destructive: true };
    if (await confirm(question)) await remove.run({ params });
  }

  return (
    <>
      <Inline wrap gap="lg">
        <Picture
          uri={notice.portraitUrl}
          label={t("portrait.title")}
          placeholder="person-outline"
          style={styles.portrait}
        />
        <Column gap="sm" style={{ flexGrow: 1, flexBasis: largeText ? "100%" : "40%" }}>
          <Text variant="secondary" strong>
            {t("portrait.title")}
          </Text>
          {!readOnly && (
            <Button
              compact
              variant="secondary"
              label={t(notice.portraitUrl ? "portrait.change" : "portrait.choose")}
              busy={pick.busy || send.busy}
              onPress={() => pick.run()}
            />
          )}
          {!readOnly && notice.portraitUrl && (
            <Button compact variant="quiet" label={t("portrait.remove")} busy={remove.busy} onPress={askToRemove} />
          )}
        </Column>
      </Inline>
      <ActionError action={pick} />
      <ActionError action={remove} />
      {photo ? (
        <CropSheet
          photo={photo}
          saving={send}
          onSave={(crop) => send.run(() => cutOut(photo, crop))}
          onClose={() => setPhoto(null)}
        />
      ) : (
        <ActionError action={send} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ portrait: { width: 102, height: 136 } });
