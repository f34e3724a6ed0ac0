import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components";
import { ProgressCard } from "./ProgressCard";
import { useUploadProgress, type Upload } from "./upload-store";

/** Shown from the tap on Create until the last file has arrived. */
export function UploadStatus({ uploads, onCancel }: { uploads: readonly Upload[]; onCancel: () => void }) {
  const { t } = useTranslation(["video", "common"]);
  const [atFirst] = useState(uploads.length);
  const left = useUploadProgress((sent) => uploads.reduce((sum, { id }) => sum + 1 - (sent[id] ?? 0), 0));
  const percent = Math.floor(100 * (1 - left / Math.max(atFirst, uploads.length, 1)));
  return (
    <ProgressCard
      percent={percent}
      title={t("uploads.left", { count: uploads.length })}
      message={t("uploads.keepOpen")}
    >
      <Button compact variant="quiet" label={t("common:cancel")} onPress={onCancel} />
    </ProgressCard>
  );
}
