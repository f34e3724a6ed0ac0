import { z } from "zod";
import { DAY_MS, instantSchema, Refusal, type Wording } from "../common";
import { LIMITS } from "../limits";

export const orderStatusSchema = z.enum(["address_pending", "ordered", "shipped", "delivered", "cancelled", "failed"]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const orderStepSchema = z.object({ status: orderStatusSchema, at: instantSchema });
export type OrderStep = z.infer<typeof orderStepSchema>;

export const vendorReportSchema = z.enum(["shipped", "delivered", "failed"]);
export type VendorReport = z.infer<typeof vendorReportSchema>;

export const cancelReasonSchema = z.enum(["withdrawn", "declined", "lapsed"]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

/** What can happen to an order: the recipient gives an address, someone cancels, or the vendor reports. */
export type OrderEvent = "address" | "cancel" | VendorReport;

/**
 * The life of an order: the statuses that each event adds to its history. An empty list takes a repeated or late event
 * without moving the order. An event that is not listed is refused.
 */
const TRANSITIONS: Record<OrderStatus, Partial<Record<OrderEvent, readonly OrderStatus[]>>> = {
  address_pending: { address: ["ordered"], cancel: ["cancelled"] },
  ordered: {
    address: [],
    cancel: ["cancelled"],
    shipped: ["shipped"],
    delivered: ["shipped", "delivered"],
    failed: ["failed"],
  },
  shipped: { shipped: [], delivered: ["delivered"], failed: ["failed"] },
  delivered: { shipped: [], delivered: [] },
  cancelled: { cancel: [] },
  failed: { shipped: [], failed: [] },
};

export const ORDER_STATUS_NAMES: Record<OrderStatus, Wording> = {
  address_pending: { ko: "주소 대기", en: "Address pending" },
  ordered: { ko: "주문 완료", en: "Ordered" },
  shipped: { ko: "배송 중", en: "Shipped" },
  delivered: { ko: "배송 완료", en: "Delivered" },
  cancelled: { ko: "취소됨", en: "Cancelled" },
  failed: { ko: "배송 실패", en: "Failed" },
};

const TOO_LATE_OR_EARLY: Record<OrderStatus, Wording> = {
  address_pending: { ko: "아직 주소를 받지 못한 주문입니다.", en: "This order has no address yet." },
  ordered: { ko: "이미 주소를 받은 주문입니다.", en: "This order already has its address." },
  shipped: { ko: "이미 발송되어 바꾸거나 취소할 수 없습니다.", en: "This order has shipped, so it can't be changed." },
  delivered: { ko: "이미 배송이 끝난 주문입니다.", en: "This order has already been delivered." },
  cancelled: { ko: "이미 취소된 주문입니다.", en: "This order has been cancelled." },
  failed: { ko: "배송 실패로 끝난 주문입니다.", en: "This order has ended as failed." },
};

export const wrongOrderState = (status: OrderStatus) => new Refusal(409, `order_${status}`, TOO_LATE_OR_EARLY[status]);

export const takesEvent = (status: OrderStatus, event: OrderEvent): boolean => event in TRANSITIONS[status];

export const canCancel = (status: OrderStatus): boolean => Boolean(TRANSITIONS[status].cancel?.length);

export const hasEnded = (status: OrderStatus): boolean =>
  Object.values(TRANSITIONS[status]).every((steps) => steps.length === 0);

export const fellThrough = (status: OrderStatus): boolean => hasEnded(status) && status !== "delivered";

const USUAL_PATH: readonly OrderStatus[] = ["address_pending", "ordered", "shipped", "delivered"];

/** The statuses still to come, if all goes well. */
export const stepsAhead = (status: OrderStatus): OrderStatus[] =>
  hasEnded(status) ? [] : USUAL_PATH.slice(USUAL_PATH.indexOf(status) + 1);

export interface OrderProgress {
  status: OrderStatus;
  history: OrderStep[];
}

export const startOrder = (now: Date): OrderProgress => ({
  status: "address_pending",
  history: [{ status: "address_pending", at: now.toISOString() }],
});

/** The order after an event. Throws a refusal where its state doesn't allow the event. */
export function advanceOrder({ status, history }: OrderProgress, event: OrderEvent, now: Date): OrderProgress {
  const steps = TRANSITIONS[status][event];
  if (!steps) throw wrongOrderState(status);
  const at = now.toISOString();
  return { status: steps.at(-1) ?? status, history: [...history, ...steps.map((step) => ({ status: step, at }))] };
}

/** A moment in the last whole day before an order with no address is cancelled. This day is the one that people are told. */
export const addressDeadline = (createdAt: string | Date): Date =>
  new Date(new Date(createdAt).getTime() + (LIMITS.addressWaitDays - 1) * DAY_MS);

interface Reminded {
  status: OrderStatus;
  phone: string;
  reminders: number;
  remindedAt: string | null;
}

/** Why the recipient may not be reminded of the address now, or null where they may. */
export function reminderRefusal({ status, phone, reminders, remindedAt }: Reminded, now: Date): Refusal | null {
  if (status !== "address_pending") return wrongOrderState(status);
  if (!phone) return numberErased();
  if (reminders >= LIMITS.giftReminders) {
    return new Refusal(409, "reminders_used", {
      ko: `안내 문자는 한 분께 ${LIMITS.giftReminders}번까지 보낼 수 있습니다.`,
      en: `One person can be reminded ${LIMITS.giftReminders} times at most.`,
    });
  }
  const waitMs = remindedAt ? Date.parse(remindedAt) + DAY_MS - now.getTime() : 0;
  if (waitMs <= 0) return null;
  const wording = { ko: "안내 문자는 하루에 한 번만 보낼 수 있습니다.", en: "A reminder can go only once a day." };
  return new Refusal(429, "reminded_today", wording, { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

export const numberErased = () =>
  new Refusal(409, "number_erased", {
    ko: "본인의 요청으로 번호를 지운 분입니다.",
    en: "This person's number was erased at their request.",
  });
