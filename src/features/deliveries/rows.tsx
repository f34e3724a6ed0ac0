import { formatInstant, formatPhone, resendCard, type SentCard, type TrackedOrder } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionError, Banner, Card, Column, Inline, Picture, StatusPill, Text } from "@/components";
import { useLanguage } from "@/locales";
import { useAction } from "@/services";
import { useHall } from "@/state";
import { space } from "@/theme/tokens";
import { OrderStatusPill } from "./OrderStatusPill";

const TEXT_TONES = { queued: "progress", sent: "good", failed: "bad" } as const;

/** A recipient's name, and their number where that is not already standing in for it. */
export function useRecipientLabels({ recipientName, phone }: Pick<SentCard, "recipientName" | "phone">) {
  const { t } = useTranslation("deliveries");
  const number = phone ? formatPhone(phone) : t("erased");
  return recipientName ? { title: recipientName, number } : { title: number, number: undefined };
}

/** Why a text did not arrive, and the way to send it again. */
export function FailedText({ cardId, reason }: { cardId: string; reason: string | null }) {
  const { t } = useTranslation("deliveries");
  const { id, may } = useHall();
  const resending = useAction(resendCard, { scope: [id, "orders"] });
  const resend = {
    label: t("text.resend"),
    busy: resending.busy,
    onPress: () => resending.run({ params: { id: cardId } }),
  };
  return (
    <>
      <Banner tone="bad" message={reason ?? t("text.failed")} actions={may("thanks.send") ? [resend] : []} />
      <ActionError action={resending} />
    </>
  );
}

export function OrderRow({ order, onPress }: { order: TrackedOrder; onPress: () => void }) {
  const { t } = useTranslation("deliveries");
  const { title } = useRecipientLabels(order);
  return (
    <Card shape="tile" testID="order" onPress={onPress} style={styles.order}>
      <Inline gap="md">
        <Picture uri={order.imageUrl} label="" style={styles.picture} />
        <Column gap="none" grow>
          <Inline wrap spread gap="xs">
            <Text variant="label">{title}</Text>
            <OrderStatusPill status={order.status} />
          </Inline>
          <Inline wrap spread gap="xs">
            <Text variant="secondary">{order.itemName}</Text>
            {order.textStatus === "failed" && !!order.phone && <StatusPill tone="bad" label={t("text.failed")} />}
          </Inline>
        </Column>
      </Inline>
    </Card>
  );
}

export function CardRow({ card }: { card: SentCard }) {
  const { t } = useTranslation("deliveries");
  const { title, number } = useRecipientLabels(card);
  const sentAt = formatInstant(card.createdAt, useLanguage());
  return (
    <Card shape="tile" testID="card">
      <Column gap="none">
        <Inline wrap spread gap="xs">
          <Text variant="label">{title}</Text>
          <StatusPill tone={TEXT_TONES[card.textStatus]} label={t(`text.${card.textStatus}`)} />
        </Inline>
        {!!number && <Text variant="secondary">{number}</Text>}
        <Text variant="secondary" tone="tertiary">
          {sentAt}
        </Text>
      </Column>
      {card.textStatus === "failed" && !!card.phone && (
        <FailedText key={card.id} cardId={card.id} reason={card.textError} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ order: { padding: space.md }, picture: { width: 54, height: 54 } });
