import {
  addressDeadline,
  canCancel,
  cancelOrder,
  formatDay,
  formatInstant,
  formatWon,
  getOrder,
  isBilled,
  ORDER_STATUS_NAMES,
  reminderRefusal,
  remindRecipient,
  seoulDay,
  stepsAhead,
  type OrderStatus,
  type TrackedOrder,
} from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Button, confirm, Divider, IconButton, Row, Sheet, Text, Timeline, toast } from "@/components";
import { useLanguage } from "@/locales";
import { copyText, useAction, useResource } from "@/services";
import { useHall } from "@/state";
import { ORDER_TONES, OrderStatusPill } from "./OrderStatusPill";
import { FailedText, useRecipientLabels } from "./rows";

function History({ order }: { order: TrackedOrder }) {
  const { t } = useTranslation("deliveries");
  const language = useLanguage();
  const day = formatDay(seoulDay(addressDeadline(order.createdAt)), language, { withYear: false });
  const explanations: Partial<Record<OrderStatus, string>> = {
    address_pending: t("order.awaiting", { day }),
    cancelled: t(`order.${order.cancelReason ?? "withdrawn"}`),
    failed: t("order.failed"),
  };
  const past = order.history.map(({ status, at }) => ({
    title: ORDER_STATUS_NAMES[status][language],
    time: formatInstant(at, language),
    ...(status === order.status && { tone: ORDER_TONES[status], detail: explanations[status] }),
  }));
  const ahead = stepsAhead(order.status).map((status) => ({
    title: ORDER_STATUS_NAMES[status][language],
    upcoming: true,
  }));
  return <Timeline entries={[...past, ...ahead]} />;
}

function OrderActions({ order }: { order: TrackedOrder }) {
  const { t } = useTranslation("deliveries");
  const language = useLanguage();
  const { id: hallId } = useHall();
  const [openedAt] = useState(() => new Date());
  const request = { params: { id: order.id } };
  const reminding = useAction(remindRecipient, {
    scope: [hallId, "orders"],
    onSuccess: () => toast(t("remind.sent", { count: 1 })),
  });
  const cancelling = useAction(cancelOrder, { scope: [hallId, "orders"] });
  const notNow = reminderRefusal(order, openedAt);

  async function cancel() {
    const question = { title: t("cancel.title"), message: t("cancel.message"), confirmLabel: t("cancel.confirm") };
    if (await confirm({ ...question, destructive: true })) await cancelling.run(request);
  }

  return (
    <>
      {order.textStatus === "failed" && !!order.phone && <FailedText cardId={order.cardId} reason={order.textError} />}
      {order.status === "address_pending" &&
        (notNow ? (
          <Text variant="secondary" center>
            {order.remindedAt && `${t("remind.last", { time: formatInstant(order.remindedAt, language) })} `}
            {notNow.wording[language]}
          </Text>
        ) : (
          <Button
            variant="secondary"
            label={t("remind.one")}
            busy={reminding.busy}
            onPress={() => reminding.run(request)}
          />
        ))}
      <ActionError action={reminding} />
      {canCancel(order.status) && (
        <Button variant="danger" label={t("cancel.open")} busy={cancelling.busy} onPress={cancel} />
      )}
      <ActionError action={cancelling} />
    </>
  );
}

/** Opens at once with the list's copy of the order, and then follows the order itself, which may leave the list. */
export function OrderSheet({ listed, onClose }: { listed: TrackedOrder; onClose: () => void }) {
  const { t } = useTranslation("deliveries");
  const language = useLanguage();
  const followed = useResource(
    getOrder,
    { params: { id: listed.id } },
    { scope: [listed.hallId, "orders"], staleTime: 0 },
  );
  const order = (followed.isFetchedAfterMount && followed.data) || listed;
  const { title, number } = useRecipientLabels(order);
  const { carrier, trackingNumber } = order;
  const price = formatWon(order.price, language);

  return (
    <Sheet
      testID="order-sheet"
      title={title}
      description={number}
      footer={<OrderActions order={order} />}
      onClose={onClose}
    >
      <Row
        title={order.itemName}
        subtitle={isBilled(order) ? price : t("order.notBilled", { price })}
        trailing={<OrderStatusPill status={order.status} />}
      />
      <Divider />
      <History order={order} />
      {!!trackingNumber && (
        <>
          <Divider />
          <Row
            title={trackingNumber}
            subtitle={[carrier, t("order.tracking")].filter(Boolean).join(" ")}
            action={<IconButton icon="copy-outline" label={t("order.copy")} onPress={() => copyText(trackingNumber)} />}
          />
        </>
      )}
    </Sheet>
  );
}
