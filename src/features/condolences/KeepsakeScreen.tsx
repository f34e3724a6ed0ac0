import { exportKeepsake, keepsakeFileName, type KeepsakeFormat } from "@memorial/domain";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionError,
  Banner,
  Button,
  Card,
  Column,
  Icon,
  Inline,
  ProgressBar,
  Screen,
  Text,
  type IconName,
} from "@/components";
import { useLanguage } from "@/locales";
import { addressOf, downloadAndShare, useTask } from "@/services";
import { useHall } from "@/state";

function KeepsakeCard({ format, icon }: { format: KeepsakeFormat; icon: IconName }) {
  const { t } = useTranslation(["condolences", "common"]);
  const language = useLanguage();
  const { id, hall } = useHall();
  const [progress, setProgress] = useState(0);
  const transfer = useRef<AbortController>(null);
  useEffect(() => () => transfer.current?.abort(), []);

  const download = useTask(() => {
    transfer.current = new AbortController();
    setProgress(0);
    return downloadAndShare(
      addressOf(exportKeepsake, { params: { id }, query: { format } }),
      keepsakeFileName(hall?.deceasedName ?? "", format, language),
      { onProgress: setProgress, signal: transfer.current.signal },
    );
  });

  const name = t(`keepsake.${format}.name`);
  return (
    <Card>
      <Column gap="xs">
        <Inline>
          <Icon name={icon} />
          <Text variant="heading" heading={2}>
            {name}
          </Text>
        </Inline>
        <Text tone="secondary">{t(`keepsake.${format}.about`)}</Text>
      </Column>
      <ActionError action={download} />
      {download.busy ? (
        <Inline gap="md">
          <Column gap="sm" grow>
            <Text variant="secondary">{t("keepsake.progress", { percent: Math.round(progress * 100) })}</Text>
            <ProgressBar value={progress} label={name} />
          </Column>
          <Button compact variant="secondary" label={t("common:cancel")} onPress={() => transfer.current?.abort()} />
        </Inline>
      ) : (
        <Button
          variant={format === "pdf" ? "primary" : "secondary"}
          icon="download-outline"
          label={t(`keepsake.${format}.save`)}
          onPress={download.run}
        />
      )}
    </Card>
  );
}

export function KeepsakeScreen() {
  const { t } = useTranslation("condolences");
  return (
    <Screen title={t("keepsake.title")}>
      <Text tone="secondary">{t("keepsake.intro")}</Text>
      <KeepsakeCard format="pdf" icon="book-outline" />
      <KeepsakeCard format="xlsx" icon="grid-outline" />
      <KeepsakeCard format="zip" icon="albums-outline" />
      <Banner icon="lock-closed-outline" message={t("keepsake.privacy")} />
    </Screen>
  );
}
