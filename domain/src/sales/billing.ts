import { z } from "zod";
import { formatWon, Refusal } from "../common";

export const settlementSchema = z.enum(["open", "settled", "refunded"]);
export type Settlement = z.infer<typeof settlementSchema>;

/** The services that are sold once a hall. */
export const addOnSchema = z.enum(["video", "monitor"]);
export type AddOn = z.infer<typeof addOnSchema>;

export const SALE_KINDS = ["video", "gifts", "monitor"] as const;
export type SaleKind = (typeof SALE_KINDS)[number];

interface Billable {
  /** A gift order's status. An add-on has none. */
  status?: string | null;
  settlement: Settlement;
}

/** The one billing rule: everything is billed but what was cancelled, failed or refunded. */
export function isBilled(sale: Billable): boolean {
  return sale.settlement !== "refunded" && sale.status !== "cancelled" && sale.status !== "failed";
}

/** Money that was taken for an order which then fell through. Marking it refunded clears this. */
export const isRefundDue = (sale: Billable): boolean => sale.settlement === "settled" && !isBilled(sale);

/** Any settlement can be undone, but money is never taken for what wouldn't be billed. */
export function refusalToSettle({ status }: Billable, settlement: Settlement): Refusal | null {
  if (settlement !== "settled" || isBilled({ status, settlement })) return null;
  return new Refusal(409, "not_billed", {
    ko: "취소되었거나 배송에 실패한 주문은 청구되지 않으므로 정산할 수 없습니다.",
    en: "A cancelled or failed order isn't billed, so it can't be settled.",
  });
}

/** Why an add-on can't be sold to someone who was shown a lower price, or null. */
export function refusalForPrice(due: number, expected = due): Refusal | null {
  if (expected >= due) return null;
  return new Refusal(409, "price_changed", {
    ko: `이용료가 ${formatWon(due)}으로 바뀌었습니다. 금액을 확인한 뒤 다시 눌러 주세요.`,
    en: `The price is now ${formatWon(due, "en")}. Check it, and try again.`,
  });
}

const tallySchema = z.object({ count: z.int(), sum: z.int() });

export const chargesSchema = z.object({
  video: tallySchema,
  gifts: tallySchema,
  monitor: tallySchema,
  total: z.int(),
  /** The part of the total that is not settled yet. */
  open: z.int(),
});
export type Charges = z.infer<typeof chargesSchema>;

/** One or more sales of the same kind, status and settlement. */
export interface SalesGroup extends Billable {
  kind: SaleKind;
  count: number;
  sum: number;
}

export function addUpCharges(groups: readonly SalesGroup[]): Charges {
  const none = () => ({ count: 0, sum: 0 });
  const charges = { video: none(), gifts: none(), monitor: none(), total: 0, open: 0 };
  for (const { kind, count, sum, settlement } of groups.filter(isBilled)) {
    charges[kind].count += count;
    charges[kind].sum += sum;
    charges.total += sum;
    if (settlement === "open") charges.open += sum;
  }
  return charges;
}
