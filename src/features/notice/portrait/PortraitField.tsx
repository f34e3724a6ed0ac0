import { LIMITS, removePortrait, uploadPortrait } from "@memorial/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionError, Button, Column, confirm, Inline, Picture, Text } from "@/components";
import { upload, useAction, useTask, type PickedFile } from "@/services";
import { useEditor } from "../editor";
import { showNotice } from "../use-notice";
import { CropSheet } from "./CropSheet";
import type { Crop } from "./framing";

const QUALITY = 0.92;

async function cutOut({ uri }: ImagePickerAsset, crop: Crop): Promise<PickedFile> {
  const width = Math.min(crop.width, LIMITS.portraitPixels.width);
  const image = await ImageManipulator.manipulate(uri).crop(crop).resize({ width }).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  return { uri: saved.uri, name: "portrait.jpg", mimeType: "image/jpeg" };
}

export function PortraitField() {
  const { t } = useTranslation(["notice", "common"]);
  const { notice, readOnly } = useEditor();
  const [photo, setPhoto] = useState<ImagePickerAsset | null>(null);
  const params = { id: notice.hallId };

  const remove = useAction(removePortrait, { onSuccess: showNotice });
  const send = useTask(
    async ({ asset, crop }: { asset: ImagePickerAsset; crop?: Crop }) => {
      const file = crop ? await cutOut(asset, crop) : { ...asset, name: asset.fileName };
      showNotice(await upload(uploadPortrait, { params, file }));
      setPhoto(null);
    },
    { scope: [notice.hallId, "hall"] },
  );
  // The system's picker hands over one photo with no permission asked.
  const pick = useTask(async () => {
    send.reset();
    const asset = (await launchImageLibraryAsync({ mediaTypes: "images", shouldDownloadFromNetwork: true }))
      .assets?.[0];
    // A browser can't show a HEIC, and reports no size: the server crops that one.
    if (asset && asset.width > 0) setPhoto(asset);
    else if (asset) await send.run({ asset });
  });

  async function askToRemove() {
    const question = { title: t("portrait.removeTitle"), confirmLabel: t("common:delete"), destructive: true };
    if (await confirm(question)) await remove.run({ params });
  }

  return (
    <>
      <Inline gap="lg">
        <Picture
          uri={notice.portraitUrl}
          label={t("portrait.title")}
          placeholder="person-outline"
          style={styles.portrait}
        />
        <Column gap="sm" grow>
          <Text variant="secondary" strong>
            {t("portrait.title")}
          </Text>
          {!readOnly && (
            <Button
              compact
              variant="secondary"
              label={t(notice.portraitUrl ? "portrait.change" : "portrait.choose")}
              busy={send.busy}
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
          onSave={(crop) => send.run({ asset: photo, crop })}
          onClose={() => setPhoto(null)}
        />
      ) : (
        <ActionError action={send} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ portrait: { width: 102, height: 136 } });
