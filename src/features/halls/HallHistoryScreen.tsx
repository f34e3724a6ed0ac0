import { formatDay, formatTime, listHallHistory, seoulDay, seoulTime, type HistoryEntry } from "@memorial/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListScreen, Text, Timeline } from "@/components";
import { useLanguage } from "@/locales";
import { useList } from "@/services";
import { useHallId } from "@/state";

function byDay(entries: HistoryEntry[]): [day: string, entries: HistoryEntry[]][] {
  const days = new Map<string, HistoryEntry[]>();
  for (const entry of entries) days.set(seoulDay(entry.at), [...(days.get(seoulDay(entry.at)) ?? []), entry]);
  return [...days];
}

export function HallHistoryScreen() {
  const { t } = useTranslation("halls");
  const language = useLanguage();
  const id = useHallId();
  const history = useList(listHallHistory, { params: { id } }, { scope: [id, "hall"], offline: true });
  const days = useMemo(() => byDay(history.items), [history.items]);
  return (
    <ListScreen
      title={t("history.title")}
      query={history}
      items={days}
      keyExtractor={([day]) => day}
      empty={{ icon: "time-outline", title: t("history.none"), message: t("history.noneHelp") }}
      renderItem={({ item: [day, entries] }) => (
        <Card>
          <Text variant="secondary" strong heading={2}>
            {formatDay(day, language)}
          </Text>
          <Timeline
            entries={entries.map(({ summary, by, at, subject }) => ({
              title: summary,
              time: `${by ?? t("history.automatic")} · ${formatTime(seoulTime(at), language)}`,
              tone: subject === "accounts" ? "attention" : "neutral",
            }))}
          />
        </Card>
      )}
    />
  );
}
