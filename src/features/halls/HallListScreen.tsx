import { hallStatusSchema, listHalls, MINUTE_MS, type HallStatus } from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen, SearchField, Segmented, useDebounced, type EmptyStateProps } from "@/components";
import { FuneralHomePrompt } from "@/features/settings";
import { ExamplePricesPrompt } from "@/features/thanks";
import { useList } from "@/services";
import { HallCard } from "./HallSummary";

const FILTERS = ["all", ...hallStatusSchema.options] as const;

export function HallListScreen() {
  const { t } = useTranslation("halls");
  const [words, setWords] = useState("");
  const [filter, setFilter] = useState<HallStatus | "all">("all");
  const q = useDebounced(words).trim() || undefined;
  const status = filter === "all" ? undefined : filter;
  const halls = useList(
    listHalls,
    { query: { q, status } },
    // A colleague may share a hall at any time, and the list has no stream of its own.
    { scope: "halls", offline: !q, keepPrevious: true, refetchInterval: MINUTE_MS },
  );

  const newHall = { label: t("newHall"), onPress: () => router.push("/halls/new") };
  const hasNone = !words && !q && !status && !halls.isPlaceholderData && halls.data?.length === 0;
  const empty: EmptyStateProps = hasNone
    ? { icon: "flower-outline", title: t("list.none"), message: t("list.noneHelp"), action: newHall }
    : { icon: "search-outline", title: t("list.noMatch"), message: t("list.noMatchHelp") };

  return (
    <ListScreen
      title={t("title")}
      actions={hasNone ? [] : [{ ...newHall, icon: "add", variant: "primary" }]}
      query={halls}
      items={halls.items}
      keyExtractor={(hall) => hall.id}
      renderItem={({ item }) => <HallCard hall={item} />}
      empty={empty}
    >
      <FuneralHomePrompt />
      <ExamplePricesPrompt />
      {!hasNone && (
        <>
          <SearchField label={t("list.search")} value={words} onChangeText={setWords} />
          <Segmented
            label={t("status.title")}
            options={FILTERS.map((value) => ({ value, label: t(`status.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </ListScreen>
  );
}
