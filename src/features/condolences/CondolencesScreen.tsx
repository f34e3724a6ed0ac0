import { condolenceTabSchema, type CondolenceTab } from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionError,
  Button,
  Card,
  Chip,
  Inline,
  ListScreen,
  Row,
  SearchField,
  Segmented,
  StatusPill,
  Text,
  useDebounced,
  type EmptyStateProps,
} from "@/components";
import { openThanksWith } from "@/features/thanks";
import { refresh, useOnline, useTask } from "@/services";
import { useHall } from "@/state";
import { AddVisitSheet } from "./AddVisitSheet";
import { RecordCard } from "./RecordCard";
import { filterOf, readGuests, scopeOf, useNarrowed, useTabRecords, type Narrowing, type ShownRecord } from "./records";
import { RecordSheet } from "./RecordSheet";
import { useNews } from "./use-news";
import { useSelection } from "./use-selection";

const TABS = condolenceTabSchema.options;

function useEmptyState(tab: CondolenceTab, { search }: Narrowing, hasRecords: boolean): EmptyStateProps {
  const { t } = useTranslation("condolences");
  const { readOnly } = useHall();
  if (search) return { icon: "search-outline", title: t("empty.search"), message: t("empty.searchHint") };
  if (hasRecords) return { icon: "checkmark-done-outline", title: t("empty.allThanked") };
  return readOnly ? { title: t("empty.archived") } : { title: t(`empty.${tab}`), message: t(`empty.${tab}Hint`) };
}

export function CondolencesScreen() {
  const { t } = useTranslation("condolences");
  const { id, hall, may } = useHall();
  const online = useOnline();
  const [tab, setTab] = useState<CondolenceTab>("message");
  const [typed, setTyped] = useState("");
  const [onlyUnthanked, setOnlyUnthanked] = useState(false);
  const [adding, setAdding] = useState(false);
  const [opened, setOpened] = useState<ShownRecord>();

  const narrowing = { search: useDebounced(typed.trim()), onlyUnthanked };
  const lists = { message: useTabRecords("message"), visit: useTabRecords("visit") };
  const { query, records } = useNarrowed(lists[tab], tab, narrowing);
  const hasRecords = lists[tab].records.length > 0;
  const empty = useEmptyState(tab, narrowing, hasRecords);
  const news = useNews(tab, narrowing.search ? 0 : (lists[tab].query.items[0]?.seq ?? 0));
  const tabsWithNews = TABS.filter((list) => news.freshIn(list) > 0);

  const canThank = may("thanks.send");
  const selection = useSelection();
  const selectAll = useTask(async () => {
    if (!query.hasNextPage && query.data)
      return selection.choose(
        records.filter((record) => !record.unsent),
        true,
      );
    const everyone = await readGuests(id, filterOf(tab, narrowing));
    selection.choose(everyone.items, true);
  });

  function sendThanks() {
    openThanksWith(
      id,
      [...selection.chosen].map((chosen) => ({ id: chosen })),
    );
    selection.clear();
  }

  function addVisits() {
    setTab("visit");
    setTyped("");
    setAdding(true);
  }

  const openKeepsake = () => router.push(`/hall/${id}/keepsake`);
  const countOf = (list: CondolenceTab) => news.counts && news.counts[list].count + lists[list].queuedCount;

  return (
    <>
      <ListScreen
        title={t("title")}
        actions={[
          { icon: "book-outline", label: t("keepsake.title"), onPress: openKeepsake },
          ...(may("visits.record") ? [{ icon: "add", label: t("visit.add"), onPress: addVisits } as const] : []),
        ]}
        query={query}
        onRefresh={() => refresh(scopeOf(id))}
        items={records}
        empty={empty}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => (
          <RecordCard
            record={item}
            fresh={item.seq > news.seenSeq}
            checked={selection.chosen.has(item.id)}
            onChoose={canThank ? selection.choose : undefined}
            onOpen={setOpened}
          />
        )}
        after={
          !online && query.hasNextPage ? (
            <Text variant="secondary" center>
              {`\n${t("partlyKept")}`}
            </Text>
          ) : undefined
        }
        footer={
          canThank &&
          selection.chosen.size > 0 && (
            <>
              <Inline spread wrap>
                <Text variant="label" role="status">
                  {t("selected", { count: selection.chosen.size })}
                </Text>
                <Button compact variant="quiet" label={t("clearSelection")} onPress={selection.clear} />
              </Inline>
              <Button label={t("sendThanks")} onPress={sendThanks} />
            </>
          )
        }
      >
        {hall?.status !== "active" && (
          <Card rows shape="tile">
            <Row
              icon="book-outline"
              title={t("keepsake.title")}
              subtitle={t("keepsake.invitation")}
              onPress={openKeepsake}
            />
          </Card>
        )}
        <Segmented
          label={t("lists")}
          value={tab}
          onChange={setTab}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`), count: countOf(value) }))}
        />
        {tab === "visit" && may("visits.record") && (
          <Button
            compact
            variant="secondary"
            icon="clipboard-outline"
            label={t("paste.title")}
            onPress={() => router.push(`/hall/${id}/paste-visits`)}
          />
        )}
        {(hasRecords || typed !== "") && <SearchField label={t("search")} value={typed} onChangeText={setTyped} />}
        {hasRecords && (
          <Inline spread wrap>
            <Chip
              label={t("notYetThanked")}
              selected={onlyUnthanked}
              onPress={() => setOnlyUnthanked(!onlyUnthanked)}
            />
            {canThank && records.length > 0 && (
              <Button
                compact
                variant="quiet"
                icon="checkmark-done"
                label={t("selectAll")}
                busy={selectAll.busy}
                onPress={selectAll.run}
              />
            )}
          </Inline>
        )}
        <ActionError action={selectAll} />
        {tabsWithNews.length > 0 && (
          <Inline wrap role="status">
            {tabsWithNews.map((list) => (
              <StatusPill key={list} tone="progress" label={t(`fresh.${list}`, { count: news.freshIn(list) })} />
            ))}
          </Inline>
        )}
      </ListScreen>
      {adding && <AddVisitSheet onClose={() => setAdding(false)} />}
      {opened && (
        <RecordSheet
          record={records.find((record) => record.id === opened.id) ?? opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
