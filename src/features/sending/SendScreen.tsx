import { isReachable, type Recipient } from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, Segmented, Unanswered } from "@/components";
import { useKept } from "@/features/recipients";
import { useHall } from "@/state";
import { ComposeView } from "./ComposeView";
import { CorrectionBanner } from "./CorrectionBanner";
import { useNotice, useSendingSummary } from "./queries";
import { ResultsView } from "./ResultsView";

const NOBODY: Recipient[] = [];

export function SendScreen() {
  const { t } = useTranslation("sending");
  const { id, may } = useHall();
  const notice = useNotice();
  const summary = useSendingSummary().data;
  const [view, setView] = useState<"compose" | "results">("compose");
  const [recipients, setRecipients] = useKept(`notice-recipients:${id}`, NOBODY);
  const published = notice.data?.state === "published";
  const total = Object.values(summary?.counts ?? {}).reduce((sum, count) => sum + count, 0);

  const top = may("notice.send") && (
    <>
      <Segmented
        label={t("views.label")}
        value={view}
        onChange={setView}
        options={[
          { value: "compose", label: t("views.compose") },
          { value: "results", label: t("views.results"), count: total || undefined },
        ]}
      />
      <CorrectionBanner />
    </>
  );

  function showResults() {
    setRecipients(recipients.filter((entry) => !isReachable(entry)));
    setView("results");
  }

  if (view === "results" || !may("notice.send")) {
    const onMend = published && may("notice.send") ? () => setView("compose") : undefined;
    return (
      <ResultsView counts={summary?.counts} recipients={recipients} onMend={onMend}>
        {top}
      </ResultsView>
    );
  }

  if (notice.data && published) {
    return (
      <ComposeView notice={notice.data} {...{ summary, recipients }} onChange={setRecipients} onSent={showResults}>
        {top}
      </ComposeView>
    );
  }

  const openEditor = { label: t("draft.open"), onPress: () => router.dismissTo(`/hall/${id}/notice`) };
  return (
    <Screen title={t("title")}>
      {total > 0 && top}
      {notice.data ? (
        <EmptyState
          icon="document-text-outline"
          title={t("draft.title")}
          message={t("draft.message")}
          action={openEditor}
        />
      ) : (
        <Unanswered query={notice} />
      )}
    </Screen>
  );
}
