import type ko from "../ko/sales";
import type { Translation } from "../translation";

export default {
  title: "Sales",
  from: "From",
  to: "To",
  total: "Total billed",
  open: "{{sum}} of it is not settled",
  count: "× {{count}}",
  byHall: "By hall",
  orders: "Orders",
  kind: { video: "Video", gifts: "Gifts", monitor: "Monitor" },
  settlement: { open: "Open", settled: "Settled", refunded: "Refunded" },
  notBilled: "Not billed",
  refundDue: "Refund due",
  refundNote: "This takes it off the bill.",
  refundCancels: "It has not shipped, so this also cancels the order for good.",
  empty: { title: "No sales in these days", message: "Try other dates." },
  prices: {
    title: "Prices",
    note: "Each is billed once a hall. Sales already made keep their price.",
    video: "Memorial video (won)",
    monitor: "Room monitor (won)",
  },
  charges: { title: "Charges so far", note: "These go on the funeral bill." },
} satisfies Translation<typeof ko>;
