import {
  advanceOrder,
  formatWon,
  hasEnded,
  idSchema,
  notFound,
  type CancelReason,
  type DeliveryAddress,
  type OrderEvent,
  type StatusReport,
} from "@memorial/domain";
import type { Selectable, Updateable } from "kysely";
import { raiseAlert } from "../lib/alerts";
import type { Context } from "../lib/context";
import type { Tables } from "../lib/database";
import { publish } from "../lib/events";
import { recordDeed } from "../lib/history";
import type { HallContext } from "../lib/http";

export type OrderRow = Selectable<Tables["giftOrders"]>;

/** Every change starts here. Of a cancel and a shipment that race, the second sees what the first did. */
export async function lockOrder({ db }: Context, id: string | null): Promise<OrderRow> {
  if (!id || !idSchema.safeParse(id).success) throw notFound();
  return await db
    .selectFrom("giftOrders")
    .where("id", "=", id)
    .selectAll()
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** Applies an event to a locked order. Returns whether its status moved. */
async function applyEvent(ctx: Context, order: OrderRow, event: OrderEvent, changes: Updateable<Tables["giftOrders"]>) {
  const now = ctx.clock.now();
  const { status, history } = advanceOrder(order, event, now);
  const moved = status !== order.status;
  const ends = moved && hasEnded(status);
  await ctx.db
    .updateTable("giftOrders")
    .set({ ...changes, status, history: JSON.stringify(history), ...(ends && { endedAt: now }) })
    .where("id", "=", order.id)
    .execute();
  const change = { hallId: order.hallId, topic: "orders", id: order.id } as const;
  await (moved && status === "delivered"
    ? raiseAlert(ctx, { ...change, alert: "gift_delivered" })
    : publish(ctx, change));
  return moved;
}

export const cancel = (ctx: Context, order: OrderRow, reason: CancelReason): Promise<boolean> =>
  applyEvent(ctx, order, "cancel", { cancelReason: order.cancelReason ?? reason });

export const addressOf = ({ secrets }: Context, { sealedAddress }: Pick<OrderRow, "sealedAddress">) =>
  sealedAddress ? (JSON.parse(secrets.unseal(sealedAddress)) as DeliveryAddress) : null;

export function takeAddress(ctx: Context, order: OrderRow, address: DeliveryAddress): Promise<boolean> {
  const [before, after] = [addressOf(ctx, order), JSON.stringify(address)];
  const corrected = before !== null && JSON.stringify(before) !== after;
  return applyEvent(ctx, order, "address", {
    sealedAddress: ctx.secrets.seal(after),
    ...(corrected && { addressCorrectedAt: ctx.clock.now() }),
  });
}

/** A late report may fill in the tracking details of an order that has ended, but not replace them. */
export function takeReport(ctx: Context, order: OrderRow, report: StatusReport): Promise<boolean> {
  const [first, second] = hasEnded(order.status) ? [order, report] : [report, order];
  return applyEvent(ctx, order, report.status, {
    carrier: first.carrier || second.carrier || null,
    trackingNumber: first.trackingNumber || second.trackingNumber || null,
  });
}

/** Cancels a locked order at the wish of one of the hall's people, and says so in its history. */
export async function withdraw(ctx: HallContext, order: OrderRow): Promise<void> {
  if (!(await cancel(ctx, order, "withdrawn"))) return;
  const summary = {
    ko: `답례품 주문을 취소했습니다 (${order.itemName}, ${formatWon(order.price)})`,
    en: `Cancelled a gift order (${order.itemName}, ${formatWon(order.price, "en")})`,
  };
  await recordDeed(ctx, { hallId: ctx.hall.id, userId: ctx.actor.userId, subject: "gifts", summary });
}
