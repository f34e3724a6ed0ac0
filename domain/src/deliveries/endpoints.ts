import { z } from "zod";
import { endpoint, listOf, listQuerySchema, searchSchema } from "../common";
import {
  addressFormSchema,
  deliverySummarySchema,
  statusReportSchema,
  trackedOrderSchema,
  vendorOrderSchema,
} from "./order";
import { orderStatusSchema } from "./states";

export const listOrders = endpoint({
  method: "GET",
  path: "/halls/:id/orders",
  summary: "The hall's gift orders, newest first",
  query: listQuerySchema.extend({ status: orderStatusSchema.optional(), q: searchSchema }),
  response: listOf(trackedOrderSchema),
});

export const getDeliverySummary = endpoint({
  method: "GET",
  path: "/halls/:id/deliveries",
  summary: "Counts of the hall's orders by status, and of what needs attention",
  response: deliverySummarySchema,
});

export const getOrder = endpoint({
  method: "GET",
  path: "/orders/:id",
  summary: "One order, with its history",
  response: trackedOrderSchema,
});

export const cancelOrder = endpoint({
  method: "POST",
  path: "/orders/:id/cancel",
  summary: "Cancels an order that has not shipped",
  response: trackedOrderSchema,
});

export const remindRecipient = endpoint({
  method: "POST",
  path: "/orders/:id/remind",
  summary: "Texts the recipient again for their address",
  response: trackedOrderSchema,
});

export const remindAllRecipients = endpoint({
  method: "POST",
  path: "/halls/:id/gift-reminders",
  summary: "Texts everyone who has given no address and may be reminded now",
  response: z.object({ reminded: z.int() }),
});

export const showCardPage = endpoint({
  method: "GET",
  path: "/g/:token",
  summary: "The thank-you card, with the address form or the delivery of its gift",
});

export const giveAddress = endpoint({
  method: "POST",
  path: "/g/:token",
  summary: "Gives or corrects the delivery address, as a form or JSON",
  body: addressFormSchema,
});

export const declineGift = endpoint({
  method: "POST",
  path: "/g/:token/decline",
  summary: "Declines the gift, which cancels its order",
});

export const listVendorOrders = endpoint({
  method: "GET",
  path: "/vendor/orders",
  summary: "Orders to ship, oldest first; or, with `status=shipped`, those on their way",
  query: listQuerySchema.extend({ status: z.enum(["ordered", "shipped"]).default("ordered") }),
  response: listOf(vendorOrderSchema),
});

export const reportOrderStatus = endpoint({
  method: "POST",
  path: "/vendor/orders/:id/status",
  summary: "The vendor's report. A repeated or late one never moves the order back",
  body: statusReportSchema,
  response: vendorOrderSchema,
});

export const exportVendorOrders = endpoint({
  method: "GET",
  path: "/vendor/orders.xlsx",
  summary: "Every order to ship, as a spreadsheet",
});
