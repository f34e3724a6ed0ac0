import {
  formatPhone,
  listNoticeSends,
  noticeSendStatusSchema,
  PHONE_PROBLEMS,
  readPhone,
  recipientKey,
  retryNoticeSends,
  type NoticeSendStatus,
  type Recipient,
  type SendingSummary,
} from "@memorial/domain";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Button, Card, Chips, ListScreen, ProgressBar, Text } from "@/components";
import { useLanguage } from "@/locales";
import { useAction, useList } from "@/services";
import { useHall } from "@/state";
import { SendRow, type Result } from "./SendRow";

interface ResultsViewProps {
  counts: SendingSummary["counts"] | undefined;
  /** The list being made. Its invalid entries show here too, as not sent. */
  recipients: Recipient[];
  /** Absent where nothing can be sent. */
  onMend?: () => void;
  children: ReactNode;
}

export function ResultsView({ counts: stored, recipients, onMend, children }: ResultsViewProps) {
  const { t } = useTranslation(["sending", "common"]);
  const language = useLanguage();
  const { id } = useHall();
  const scope = [id, "sends"] as const;
  const [filter, setFilter] = useState<NoticeSendStatus | "all">("all");
  const status = filter === "all" ? undefined : filter;
  const sends = useList(listNoticeSends, { params: { id }, query: { status } }, { scope, offline: !status });
  const retry = useAction(retryNoticeSends, { scope });

  const leftOut = recipients.flatMap((entry): Result[] => {
    const { problem } = readPhone(entry.phone);
    if (!problem) return [];
    const error = PHONE_PROBLEMS[problem][language];
    return [{ id: recipientKey(entry), phone: entry.phone, name: entry.name ?? null, status: "invalid", error }];
  });
  const counts = { queued: 0, sent: 0, failed: 0, ...stored, invalid: (stored?.invalid ?? 0) + leftOut.length };
  const statuses = noticeSendStatusSchema.options.filter((one) => counts[one] > 0 || one === filter);
  const options = statuses.map((value) => ({ value, label: `${t(`status.${value}`)} ${counts[value]}` }));

  function actionFor(result: Result) {
    if (!onMend) return null;
    if (leftOut.includes(result))
      return <Button compact variant="secondary" label={t("results.mend")} onPress={onMend} />;
    return (
      result.status === "failed" && (
        <Button
          compact
          variant="secondary"
          label={t("common:retry")}
          accessibilityLabel={t("results.retryOne", { who: result.name ?? formatPhone(result.phone) })}
          disabled={retry.busy}
          onPress={() => retry.run({ params: { id }, body: { sendIds: [result.id] } })}
        />
      )
    );
  }

  const retryAll = onMend && counts.failed > 0 && (
    <>
      <ActionError action={retry} />
      <Button
        icon="refresh"
        label={t("results.retry", { count: counts.failed })}
        busy={retry.busy}
        onPress={() => retry.run({ params: { id }, body: {} })}
      />
    </>
  );
  return (
    <ListScreen<Result>
      title={t("title")}
      query={sends}
      items={status && status !== "invalid" ? sends.items : [...leftOut, ...sends.items]}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <SendRow result={item} action={actionFor(item)} />}
      empty={
        status
          ? { title: t("results.noMatch") }
          : { icon: "paper-plane-outline", title: t("results.none"), message: t("results.noneHint") }
      }
      footer={retryAll}
    >
      {children}
      {counts.queued > 0 && (
        <Card shape="tile">
          <ProgressBar
            label={t("results.progress")}
            value={1 - counts.queued / (counts.queued + counts.sent + counts.failed)}
          />
          <Text variant="secondary">{t("results.goesOn")}</Text>
        </Card>
      )}
      {options.length > 0 && (
        <Chips
          hideLabel
          label={t("results.filter")}
          options={[{ value: "all", label: t("results.all") }, ...options]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </ListScreen>
  );
}
