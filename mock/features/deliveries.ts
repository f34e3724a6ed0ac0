import {
  advanceOrder,
  cancelOrder,
  getDeliverySummary,
  getOrder,
  listOrders,
  orderStatusSchema,
  remindAllRecipients,
  reminderRefusal,
  remindRecipient,
  type OrderEvent,
  type OrderStatus,
  type TrackedOrder,
} from "@memorial/domain";
import { routesAbout } from "../route";
import { byId, countBy, matches, now, page, refuseIf, type Hall, type Store } from "../store";

const route = routesAbout("orders");

/** What the recipient or the vendor would do next. */
const NEXT: Partial<Record<OrderStatus, OrderEvent>> = {
  address_pending: "address",
  ordered: "shipped",
  shipped: "delivered",
};

export function advanceOrders(store: Store, hall: Hall) {
  for (const order of hall.orders) {
    const event = NEXT[order.status];
    if (!event) continue;
    Object.assign(order, advanceOrder(order, event, new Date()));
    if (event === "shipped") Object.assign(order, { carrier: "가상택배", trackingNumber: "000000000000" });
    store.publish(hall, "orders", event === "delivered" ? "gift_delivered" : undefined);
  }
}

export const withdraw = (order: TrackedOrder) =>
  Object.assign(order, advanceOrder(order, "cancel", new Date()), { cancelReason: "withdrawn" as const });

const remindable = (hall: Hall) => hall.orders.filter((order) => !reminderRefusal(order, new Date()));

function remind(order: TrackedOrder) {
  refuseIf(reminderRefusal(order, new Date()));
  return Object.assign(order, { reminders: order.reminders + 1, remindedAt: now() });
}

export const deliveryRoutes = [
  route(listOrders, "hall.read", ({ hall, query }) => {
    const orders = hall.orders.filter(({ status }) => !query.status || status === query.status);
    return page(
      orders.filter((order) => matches(query.q, order.recipientName, order.phone)),
      query,
    );
  }),
  route(getDeliverySummary, "hall.read", ({ hall }) => ({
    orders: countBy(orderStatusSchema.options, hall.orders),
    cardsWithoutGift: hall.cards.length - hall.orders.length,
    failedTexts: 0,
    remindable: remindable(hall).length,
  })),
  route(getOrder, "hall.read", ({ hall, params }) => byId(hall.orders, params.id)),
  route(cancelOrder, "orders.finish", ({ hall, params }) => withdraw(byId(hall.orders, params.id))),
  route(remindRecipient, "orders.finish", ({ hall, params }) => remind(byId(hall.orders, params.id))),
  route(remindAllRecipients, "orders.finish", ({ hall }) => ({ reminded: remindable(hall).map(remind).length })),
];
