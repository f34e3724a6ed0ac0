import { ORDER_STATUS_NAMES, type OrderStatus } from "@memorial/domain";
import { StatusPill } from "@/components";
import { useLanguage } from "@/locales";
import type { Tone } from "@/theme/tokens";

export const ORDER_TONES: Record<OrderStatus, Tone> = {
  address_pending: "attention",
  ordered: "progress",
  shipped: "progress",
  delivered: "good",
  cancelled: "neutral",
  failed: "bad",
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  return <StatusPill label={ORDER_STATUS_NAMES[status][useLanguage()]} tone={ORDER_TONES[status]} />;
}
