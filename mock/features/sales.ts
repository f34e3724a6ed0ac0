import {
  addUpCharges,
  canCancel,
  getAddOnPrices,
  getHallCharges,
  getSales,
  getSalesTotals,
  listHallSales,
  listSales,
  refusalToSettle,
  reportSales,
  salesPeriod,
  setAddOnPrices,
  settleAddOn,
  settleOrder,
  type AddOn,
  type InputOf,
} from "@memorial/domain";
import { routesAbout, type HallCall, type SignedInCall } from "../route";
import { byId, newRow, page, refuseIf, type Hall, type Store } from "../store";
import { withdraw } from "./deliveries";

const route = routesAbout("orders");

export const isSold = (hall: Hall, addOn: AddOn) => hall.addOns.some(({ kind }) => kind === addOn);

export const priceDue = (store: Store, hall: Hall, addOn: AddOn) => (isSold(hall, addOn) ? 0 : store.prices[addOn]);

export function sellOnce(store: Store, hall: Hall, kind: AddOn) {
  if (!isSold(hall, kind)) hall.addOns.unshift({ ...newRow(), kind, price: store.prices[kind], settlement: "open" });
}

/** Each sale is also a group of one, to be added up. */
function salesOf({ id: hallId, deceasedName, room, orders, addOns }: Hall) {
  return [
    ...orders.map((order) => ({ ...order, kind: "gifts" as const })),
    ...addOns.map((addOn) => ({ ...addOn, itemName: null, recipientName: null, status: null })),
  ].map((sale) => ({ ...sale, hallId, deceasedName, room, count: 1, sum: sale.price }));
}

function salesInRange({ store, person, query }: SignedInCall & Pick<InputOf<typeof getSales>, "query">) {
  const period = salesPeriod(query, new Date());
  const sales = store
    .hallsOf(person)
    .flatMap(salesOf)
    .filter(({ createdAt }) => createdAt >= period.since && createdAt < period.before);
  return { period, sales: sales.sort((one, other) => other.seq - one.seq) };
}

function reportFor(call: Parameters<typeof salesInRange>[0]) {
  const { period, sales } = salesInRange(call);
  return reportSales(period, sales);
}

function settle({ hall, params, body }: HallCall & InputOf<typeof settleOrder | typeof settleAddOn>) {
  const sale = byId([...hall.orders, ...hall.addOns], params.id);
  refuseIf(refusalToSettle(sale, body.settlement));
  sale.settlement = body.settlement;
  return byId(salesOf(hall), sale.id);
}

export const salesRoutes = [
  route(getSales, "admin", reportFor),
  route(getSalesTotals, "admin", reportFor),
  route(listHallSales, "admin", (call) => {
    const halls = reportFor(call).halls.map((sales) => ({
      ...sales,
      seq: byId(call.store.hallsOf(call.person), sales.hallId).seq,
    }));
    return page(
      halls.sort((one, other) => other.seq - one.seq),
      call.query,
    );
  }),
  route(listSales, "admin", (call) =>
    page(
      salesInRange(call).sales.filter(({ hallId }) => !call.query.hallId || hallId === call.query.hallId),
      call.query,
    ),
  ),
  route(settleOrder, "sales.settle", (call) => {
    const order = byId(call.hall.orders, call.params.id);
    if (call.body.settlement === "refunded" && canCancel(order.status)) withdraw(order);
    return settle(call);
  }),
  route(settleAddOn, "sales.settle", settle),
  route(getHallCharges, "hall.read", ({ hall }) => addUpCharges(salesOf(hall))),
  route(getAddOnPrices, "admin", ({ store }) => store.prices),
  route(setAddOnPrices, "admin", ({ store, body }) => (store.prices = body)),
];
