import { useTranslation } from "react-i18next";
import { Banner, confirmDiscard, Icon, Inline, Text } from "@/components";
import { dismissEdit, useInstallation, useOnline } from "@/services";
import { resendEdit } from "@/services/edit-queue";
import { useEditStore, type Edit } from "@/services/edit-store";
import { color } from "@/theme/tokens";

function RefusedEdit({ edit }: { edit: Edit }) {
  const { t } = useTranslation();
  const discard = async () => (await confirmDiscard()) && dismissEdit(edit.id);
  return (
    <Banner
      tone="bad"
      title={t("edits.refused", { label: edit.label })}
      message={edit.refusal?.message ?? ""}
      actions={[
        { label: t("edits.dismiss"), onPress: discard },
        { label: t("retry"), onPress: () => resendEdit(edit) },
      ]}
    />
  );
}

/** What holds for the whole app, under every screen's header. */
export function StatusBanners({ archived }: { archived?: boolean }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { edits, stalled, unstored } = useEditStore();
  const count = edits.filter((edit) => edit.state === "waiting").length;
  const waiting = count > 0 && (stalled || !online) ? t("edits.waiting", { count }) : null;
  return (
    <>
      {!online && (
        <Banner
          testID="offline-banner"
          tone="attention"
          icon="cloud-offline-outline"
          title={t("offline")}
          message={waiting ?? t("offlineReading")}
        />
      )}
      {online && waiting && <Banner tone="attention" icon="time-outline" message={waiting} />}
      {unstored && count > 0 && <Banner tone="bad" message={t("edits.notKept")} />}
      {edits.map((edit) => edit.state === "refused" && <RefusedEdit key={edit.id} edit={edit} />)}
      {archived && <Banner icon="archive-outline" message={t("archived")} />}
      <TrialBanner />
    </>
  );
}

/** One quiet line, since it is on every screen. */
function TrialBanner() {
  const { t } = useTranslation();
  if (!useInstallation().data?.trial) return null;
  return (
    <Inline gap="xs" testID="trial-banner">
      <Icon name="information-circle-outline" size={16} color={color.textSecondary} />
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={{ flex: 1 }}>
        {t("trial")}
      </Text>
    </Inline>
  );
}
