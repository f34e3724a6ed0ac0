import { z } from "zod";
import { endpoint, idSchema, listOf, listQuerySchema, priceSchema } from "../common";
import { chargesSchema, settlementSchema } from "./billing";
import { hallSalesSchema, saleSchema, salesReportSchema, salesTotalsSchema } from "./report";

const range = { from: z.iso.date().optional(), to: z.iso.date().optional() };
const settlementBody = z.object({ settlement: settlementSchema });

export const addOnPricesSchema = z.object({ video: priceSchema, monitor: priceSchema });
export type AddOnPrices = z.infer<typeof addOnPricesSchema>;

export const getSales = endpoint({
  method: "GET",
  path: "/sales",
  summary: "What the caller's halls were billed between two days in Seoul, in all and for each hall",
  query: z.object(range),
  response: salesReportSchema,
});

export const getSalesTotals = endpoint({
  method: "GET",
  path: "/sales/totals",
  summary: "The totals of `GET /sales` alone",
  query: z.object(range),
  response: salesTotalsSchema,
});

export const listHallSales = endpoint({
  method: "GET",
  path: "/sales/halls",
  summary: "The halls of `GET /sales` in pages, newest first",
  query: listQuerySchema.extend(range),
  response: listOf(hallSalesSchema),
});

export const listSales = endpoint({
  method: "GET",
  path: "/sales/orders",
  summary: "The gift orders and add-on sales of those days, newest first",
  query: listQuerySchema.extend({ ...range, hallId: idSchema.optional() }),
  response: listOf(saleSchema),
});

export const settleOrder = endpoint({
  method: "POST",
  path: "/orders/:id/settlement",
  summary: "Marks a gift order settled or refunded, or open again. A refund before it has shipped cancels it",
  body: settlementBody,
  response: saleSchema,
});

export const settleAddOn = endpoint({
  method: "POST",
  path: "/sales/:id/settlement",
  summary: "Marks a video or monitor sale settled or refunded, or open again",
  body: settlementBody,
  response: saleSchema,
});

export const getAddOnPrices = endpoint({
  method: "GET",
  path: "/prices",
  summary: "The prices of the video and the monitor",
  response: addOnPricesSchema,
});

export const setAddOnPrices = endpoint({
  method: "PUT",
  path: "/prices",
  summary: "Sets the prices for sales from now on",
  body: addOnPricesSchema,
  response: addOnPricesSchema,
});

export const getHallCharges = endpoint({
  method: "GET",
  path: "/halls/:id/charges",
  summary: "What this hall has put on the funeral bill so far",
  response: chargesSchema,
});
