import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card } from "@/components";

export const ROWS_AT_FIRST = 5;
const ROWS_A_STEP = 50;

/** A card that draws only the first few of many rows, so that what lies below it stays within reach. */
export function FoldedRows<Item>({
  items,
  renderRow,
}: {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}) {
  const { t } = useTranslation("recipients");
  const [most, setMost] = useState(ROWS_AT_FIRST);
  if (items.length === 0) return null;
  const count = Math.min(items.length - most, ROWS_A_STEP);
  return (
    <Card rows>
      {items.slice(0, most).map(renderRow)}
      {count > 0 && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t("showMore", { count })}
          onPress={() => setMost(most + count)}
        />
      )}
    </Card>
  );
}
