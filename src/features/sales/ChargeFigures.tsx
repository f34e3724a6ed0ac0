import { formatWon, SALE_KINDS, type Charges } from "@memorial/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Divider, Figures, Inline, Text } from "@/components";
import { useLanguage } from "@/locales";

interface ChargeFiguresProps {
  title: string;
  charges: Charges;
  children?: ReactNode;
}

/** A total over its three parts: video, gifts and monitor. */
export function ChargeFigures({ title, charges, children }: ChargeFiguresProps) {
  const { t } = useTranslation("sales");
  const language = useLanguage();
  const parts = SALE_KINDS.map((kind) => ({
    label: t(`kind.${kind}`),
    value: formatWon(charges[kind].sum, language),
    note: t("count", { count: charges[kind].count }),
  }));
  return (
    <Card>
      <Column>
        <Inline spread wrap>
          <Text variant="label" style={{ flexShrink: 1 }}>
            {title}
          </Text>
          <Text variant="heading">{formatWon(charges.total, language)}</Text>
        </Inline>
        <Divider />
        <Figures items={parts} />
        {children}
      </Column>
    </Card>
  );
}
