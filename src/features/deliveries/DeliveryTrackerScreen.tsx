import {
  getDeliverySummary,
  listOrders,
  listSentCards,
  ORDER_STATUS_NAMES,
  orderStatusSchema,
  remindAllRecipients,
  type DeliverySummary,
  type OrderStatus,
  type SentCard,
  type TrackedOrder,
} from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionError,
  Banner,
  Button,
  Chips,
  confirm,
  ListScreen,
  SearchField,
  toast,
  useDebounced,
} from "@/components";
import { HallCharges } from "@/features/sales";
import { useLanguage } from "@/locales";
import { refresh, useAction, useList, useResource } from "@/services";
import { useHall, useHallId } from "@/state";
import { OrderSheet } from "./OrderSheet";
import { CardRow, OrderRow } from "./rows";

type Filter = "all" | OrderStatus | "without_gift" | "failed_texts";

function countsOf(summary: DeliverySummary): Record<Filter, number> {
  const all = Object.values(summary.orders).reduce((sum, count) => sum + count, 0);
  return { all, ...summary.orders, without_gift: summary.cardsWithoutGift, failed_texts: summary.failedTexts };
}

function Filters({
  counts,
  value,
  onChange,
}: {
  counts: Record<Filter, number>;
  value: Filter;
  onChange: (filter: Filter) => void;
}) {
  const { t } = useTranslation("deliveries");
  const language = useLanguage();
  const named: [Filter, string][] = [
    ["all", t("filter.all")],
    ...orderStatusSchema.options.map((status): [Filter, string] => [status, ORDER_STATUS_NAMES[status][language]]),
    ["without_gift", t("filter.withoutGift")],
    ["failed_texts", t("text.failed")],
  ];
  const options = named
    .filter(([filter]) => counts[filter] > 0 || filter === value)
    .map(([filter, name]) => ({ value: filter, label: `${name} ${counts[filter]}` }));
  return <Chips hideLabel label={t("filter.label")} {...{ options, value, onChange }} />;
}

function RemindAll({ count }: { count: number }) {
  const { t } = useTranslation("deliveries");
  const id = useHallId();
  const reminding = useAction(remindAllRecipients, {
    scope: [id, "orders"],
    onSuccess: ({ reminded }) => toast(t("remind.sent", { count: reminded })),
  });

  async function remind() {
    const question = {
      title: t("remind.title", { count }),
      message: t("remind.message"),
      confirmLabel: t("remind.confirm"),
    };
    if (await confirm(question)) await reminding.run({ params: { id } });
  }

  return (
    <>
      <Button variant="secondary" label={t("remind.all", { count })} busy={reminding.busy} onPress={remind} />
      <ActionError action={reminding} />
    </>
  );
}

export function DeliveryTrackerScreen() {
  const { t } = useTranslation("deliveries");
  const { id, may } = useHall();
  const [chosen, setChosen] = useState<Filter>();
  const [search, setSearch] = useState("");
  const [opened, setOpened] = useState<TrackedOrder>();
  const q = useDebounced(search.trim()) || undefined;
  const [params, scope] = [{ id }, [id, "orders"] as const];

  const summary = useResource(getDeliverySummary, { params }, { scope, offline: true }).data;
  const counts = summary && countsOf(summary);
  const filter = chosen ?? (counts?.all === 0 && counts.without_gift > 0 ? "without_gift" : "all");
  const only = filter === "failed_texts" ? "failed" : filter === "without_gift" ? filter : undefined;
  const status = orderStatusSchema.safeParse(filter).data;
  const reading = { scope, keepPrevious: true, offline: !q && !status };
  const orders = useList(listOrders, { params, query: { status, q } }, { ...reading, enabled: !only });
  const cards = useList(listSentCards, { params, query: { only, q } }, { ...reading, enabled: !!only });
  const list = only ? cards : orders;
  const sent = counts ? counts.all + counts.without_gift : 0;

  const write = { label: t("empty.action"), onPress: () => router.dismissTo(`/hall/${id}/thanks`) };
  const empty =
    sent > 0
      ? { icon: "search-outline" as const, title: t("noMatch.title"), message: t("noMatch.message") }
      : {
          icon: "gift-outline" as const,
          title: t("empty.title"),
          message: t("empty.message"),
          action: may("thanks.send") ? write : undefined,
        };

  return (
    <>
      <ListScreen<TrackedOrder | SentCard>
        title={t("title")}
        query={list}
        items={list.items}
        empty={empty}
        onRefresh={() => refresh(scope)}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ("status" in item ? "order" : "card")}
        renderItem={({ item }) =>
          "status" in item ? <OrderRow order={item} onPress={() => setOpened(item)} /> : <CardRow card={item} />
        }
      >
        <HallCharges />
        {summary && summary.failedTexts > 0 && filter !== "failed_texts" && (
          <Banner
            tone="bad"
            message={t("text.someFailed", { count: summary.failedTexts })}
            actions={[{ label: t("text.show"), onPress: () => setChosen("failed_texts") }]}
          />
        )}
        {counts && sent > 0 && <Filters counts={counts} value={filter} onChange={setChosen} />}
        {sent > 1 && <SearchField label={t("search")} value={search} onChangeText={setSearch} />}
        {summary && status === "address_pending" && summary.remindable > 0 && <RemindAll count={summary.remindable} />}
      </ListScreen>
      {opened && <OrderSheet listed={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
