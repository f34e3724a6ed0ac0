import {
  extendedDetailsUntil,
  extendNotice,
  formatDay,
  LIMITS,
  replaceNoticeLink,
  seoulDay,
  unpublishNotice,
} from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { ActionError, Button, Card, confirm, Row, SectionHeader, Text, toast, Well } from "@/components";
import { useLanguage } from "@/locales";
import { copyText, useAction } from "@/services";
import { useEditor } from "./editor";
import { showNotice } from "./use-notice";

export function LinkCard() {
  const { t } = useTranslation("notice");
  const { notice, readOnly } = useEditor();
  const { publicUrl } = notice;
  if (!publicUrl) return readOnly ? null : <Text variant="secondary">{t("draftHint")}</Text>;
  return (
    <Card>
      <Text variant="label">{t("link.live")}</Text>
      {!readOnly && <Text variant="secondary">{t("link.liveHint")}</Text>}
      <Well>
        <Text selectable variant="secondary" tone="primary" testID="public-link">
          {publicUrl}
        </Text>
      </Well>
      <Button
        compact
        variant="secondary"
        icon="copy-outline"
        label={t("link.copy")}
        onPress={() => copyText(publicUrl)}
      />
    </Card>
  );
}

export function LinkSettings() {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const { notice, readOnly } = useEditor();
  const replace = useAction(replaceNoticeLink, { onSuccess: showNotice });
  const takeDown = useAction(unpublishNotice, { onSuccess: showNotice });
  const extend = useAction(extendNotice, { onSuccess: showNotice });
  if (notice.state !== "published" || readOnly) return null;

  const request = { params: { id: notice.hallId } };
  const today = seoulDay(new Date());
  const until = { day: formatDay(notice.detailsUntil, language) };

  async function ask(act: "replace" | "takeDown", action: typeof replace | typeof takeDown) {
    const words = { title: t(`link.${act}.question`), message: t(`link.${act}.effect`) };
    const agreed = await confirm({ ...words, confirmLabel: t(`link.${act}.title`), destructive: true });
    if (agreed && (await action.run(request))) toast(t(`link.${act}.done`));
  }

  return (
    <>
      <SectionHeader title={t("sections.link")} />
      <Card rows>
        <Row
          icon="calendar-outline"
          title={t("link.details")}
          subtitle={t(today > notice.detailsUntil ? "link.detailsEnded" : "link.detailsUntil", until)}
          action={
            extendedDetailsUntil(today) > notice.detailsUntil && (
              <Button
                compact
                variant="secondary"
                label={t("link.extend")}
                accessibilityLabel={t("link.extendFully", { days: LIMITS.noticeDetailDays })}
                busy={extend.busy}
                onPress={() => extend.run(request)}
              />
            )
          }
        />
        <Row
          icon="link-outline"
          title={t("link.replace.title")}
          subtitle={t("link.replace.hint")}
          disabled={replace.busy}
          onPress={() => ask("replace", replace)}
        />
        <Row
          danger
          icon="eye-off-outline"
          title={t("link.takeDown.title")}
          subtitle={t("link.takeDown.hint")}
          disabled={takeDown.busy}
          onPress={() => ask("takeDown", takeDown)}
        />
      </Card>
      <ActionError action={extend} />
      <ActionError action={replace} />
      <ActionError action={takeDown} />
    </>
  );
}
