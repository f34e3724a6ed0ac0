import {
  formatWon,
  getSalesTotals,
  listHallSales,
  listSales,
  salesPeriod,
  type HallSales,
  type Sale,
} from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, DateField, ListScreen, SideBySide, Segmented, Text } from "@/components";
import { useLanguage } from "@/locales";
import { refresh, useList, useResource } from "@/services";
import { ChargeFigures } from "./ChargeFigures";
import { PricesSheet } from "./PricesSheet";
import { SaleRow, SettlementSheet } from "./SaleRow";

type Entry = Sale | HallSales;

const READING = { scope: "sales", keepPrevious: true, refetchInterval: 30_000 };

export function SalesScreen() {
  const { t } = useTranslation(["sales", "common"]);
  const language = useLanguage();
  // Until a date is chosen the server decides, so a screen left open overnight takes in the new day.
  const [chosen, choose] = useState<{ from: string; to: string }>();
  const [view, setView] = useState<"halls" | "orders">("halls");
  const [openSale, setOpenSale] = useState<Sale>();
  const [pricing, setPricing] = useState(false);
  const report = useResource(getSalesTotals, { query: chosen ?? {} }, READING);
  const halls = useList(listHallSales, { query: chosen ?? {} }, { ...READING, enabled: view === "halls" });
  const orders = useList(listSales, { query: chosen ?? {} }, { ...READING, enabled: view === "orders" });

  const rows = view === "halls" ? halls : orders;

  const range = chosen ?? report.data ?? salesPeriod({}, new Date());
  // Moving one end past the other takes it along, so the range is never backwards.
  const setFrom = (from: string) => from && choose({ from, to: from > range.to ? from : range.to });
  const setTo = (to: string) => to && choose({ from: to < range.from ? to : range.from, to });

  return (
    <>
      <ListScreen<Entry>
        title={t("title")}
        actions={[{ icon: "pricetag-outline", label: t("prices.title"), onPress: () => setPricing(true) }]}
        // Totals that are late or fail must say so, even when the rows have come.
        query={{ ...(report.data ? rows : report), error: report.error ?? rows.error, refetch: () => refresh("sales") }}
        items={report.data ? rows.items : []}
        keyExtractor={(entry) => ("id" in entry ? entry.id : entry.hallId)}
        getItemType={(entry) => ("id" in entry ? "sale" : "hall")}
        renderItem={({ item }) =>
          "id" in item ? (
            <SaleRow sale={item} onPress={() => setOpenSale(item)} />
          ) : (
            <ChargeFigures
              title={`${t("common:deceased", { name: item.deceasedName })} · ${item.room}`}
              charges={item}
            />
          )
        }
        empty={{ icon: "receipt-outline", title: t("empty.title"), message: t("empty.message") }}
      >
        <SideBySide>
          <Column grow>
            <DateField label={t("from")} value={range.from} onChange={setFrom} />
          </Column>
          <Column grow>
            <DateField label={t("to")} value={range.to} onChange={setTo} />
          </Column>
        </SideBySide>
        {report.data && (
          <ChargeFigures title={t("total")} charges={report.data}>
            <Text variant="secondary" center>
              {t("open", { sum: formatWon(report.data.open, language) })}
            </Text>
          </ChargeFigures>
        )}
        <Segmented
          label={t("title")}
          value={view}
          onChange={setView}
          options={[
            { value: "halls", label: t("byHall") },
            { value: "orders", label: t("orders") },
          ]}
        />
      </ListScreen>
      {openSale && <SettlementSheet sale={openSale} onClose={() => setOpenSale(undefined)} />}
      {pricing && <PricesSheet onClose={() => setPricing(false)} />}
    </>
  );
}
