import {
  canCancel,
  formatInstant,
  formatWon,
  isBilled,
  isRefundDue,
  ORDER_STATUS_NAMES,
  refusalToSettle,
  settleAddOn,
  settleOrder,
  settlementSchema,
  type Sale,
} from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Card, Column, RadioRow, Row, Sheet, StatusPill, Text } from "@/components";
import { useLanguage } from "@/locales";
import { useAction } from "@/services";

const TONES = { open: "attention", settled: "good", refunded: "neutral" } as const;

function standingOf(sale: Sale) {
  if (isRefundDue(sale)) return { tone: "attention", key: "refundDue" } as const;
  if (sale.settlement === "open" && !isBilled(sale)) return { tone: "neutral", key: "notBilled" } as const;
  return { tone: TONES[sale.settlement], key: `settlement.${sale.settlement}` } as const;
}

function useSaleWords(sale: Sale) {
  const { t } = useTranslation(["sales", "common"]);
  const language = useLanguage();
  const about = [
    t("common:deceased", { name: sale.deceasedName }),
    sale.recipientName,
    sale.status && ORDER_STATUS_NAMES[sale.status][language],
  ];
  return {
    title: sale.itemName ?? t(`kind.${sale.kind}`),
    about: about.filter(Boolean).join(" · "),
    time: formatInstant(sale.createdAt, language),
    price: formatWon(sale.price, language),
  };
}

export function SaleRow({ sale, onPress }: { sale: Sale; onPress: () => void }) {
  const { t } = useTranslation("sales");
  const { title, about, time, price } = useSaleWords(sale);
  const { tone, key } = standingOf(sale);
  return (
    <Card rows>
      <Row
        title={title}
        subtitle={about}
        onPress={onPress}
        trailing={
          <Column gap="xs" align="flex-end">
            <Text variant="label">{price}</Text>
            <StatusPill tone={tone} label={t(key)} />
          </Column>
        }
      >
        <Text variant="caption" tone="tertiary">
          {time}
        </Text>
      </Row>
    </Card>
  );
}

export function SettlementSheet({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  const { t } = useTranslation("sales");
  const { title, about, price } = useSaleWords(sale);
  const [settlement, setSettlement] = useState(sale.settlement);
  const refundNote = t(sale.status && canCancel(sale.status) ? "refundCancels" : "refundNote");
  const settle = useAction(sale.kind === "gifts" ? settleOrder : settleAddOn, { onSuccess: onClose });
  return (
    <Sheet
      bare
      title={`${title} · ${price}`}
      description={about}
      onClose={onClose}
      onSave={() => settle.run({ params: { id: sale.id }, body: { settlement } })}
      busy={settle.busy}
      footer={<ActionError action={settle} />}
    >
      <Card rows>
        {settlementSchema.options.map((option) => (
          <RadioRow
            key={option}
            title={t(`settlement.${option}`)}
            subtitle={option === "refunded" ? refundNote : undefined}
            checked={option === settlement}
            disabled={refusalToSettle(sale, option) !== null}
            onSelect={() => setSettlement(option)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
