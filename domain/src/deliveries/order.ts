import { z } from "zod";
import { because, instantSchema, line, normalised, sendStatusSchema } from "../common";
import { LIMITS } from "../limits";
import { settlementSchema } from "../sales/billing";
import { cancelReasonSchema, orderStatusSchema, orderStepSchema, vendorReportSchema } from "./states";

/** How the latest text to a recipient fared. */
export const textOutcomeSchema = z.object({ textStatus: sendStatusSchema, textError: z.string().nullable() });

export const giftOrderSchema = z.object({
  id: z.string(),
  batchId: z.string(),
  condolenceId: z.string().nullable(),
  /** Empty for someone known by number alone. */
  recipientName: z.string(),
  /** Empty once erased. */
  phone: z.string(),
  itemId: z.string(),
  itemName: z.string(),
  price: z.int(),
  status: orderStatusSchema,
  history: z.array(orderStepSchema),
  settlement: settlementSchema,
  cancelReason: cancelReasonSchema.nullable(),
  carrier: z.string().nullable(),
  trackingNumber: z.string().nullable(),
  createdAt: instantSchema,
});
export type GiftOrder = z.infer<typeof giftOrderSchema>;

/** An order as the hall sees it. It never holds the address. */
export const trackedOrderSchema = giftOrderSchema.extend({
  ...textOutcomeSchema.shape,
  hallId: z.string(),
  cardId: z.string(),
  imageUrl: z.string(),
  reminders: z.int(),
  remindedAt: instantSchema.nullable(),
});
export type TrackedOrder = z.infer<typeof trackedOrderSchema>;

export const deliveryAddressSchema = z.object({
  name: line(LIMITS.nameCharacters).min(1),
  postalCode: z
    .string()
    .max(40)
    .overwrite((typed) => normalised(typed, "NFKC").replace(/[\s-]/g, ""))
    .refine(
      (code) => /^\d{5}$/.test(code),
      because({ ko: "우편번호 5자리를 입력해 주세요.", en: "Enter the 5 digits of the postal code." }),
    ),
  address: line(LIMITS.addressCharacters).min(1),
  addressDetail: line(LIMITS.addressCharacters).default(""),
});
export type DeliveryAddress = z.infer<typeof deliveryAddressSchema>;

export const addressFormSchema = deliveryAddressSchema.extend({
  consent: z
    .boolean()
    .default(false)
    .refine(Boolean, because({ ko: "선물을 받으시려면 동의가 필요합니다.", en: "Delivery needs your consent." })),
});

/** An order as the vendor sees it: with where it goes, until that is erased. */
export const vendorOrderSchema = giftOrderSchema.extend({
  name: z.string(),
  postalCode: z.string(),
  address: z.string(),
  addressDetail: z.string(),
  /** When the recipient last corrected the address, if they did. */
  addressCorrectedAt: instantSchema.nullable(),
  /** Who the parcel is from. */
  sender: z.string(),
});
export type VendorOrder = z.infer<typeof vendorOrderSchema>;

export const statusReportSchema = z.object({
  status: vendorReportSchema,
  carrier: line(LIMITS.trackingCharacters).nullish(),
  trackingNumber: line(LIMITS.trackingCharacters).nullish(),
});
export type StatusReport = z.infer<typeof statusReportSchema>;

export const deliverySummarySchema = z.object({
  orders: z.record(orderStatusSchema, z.int()),
  cardsWithoutGift: z.int(),
  failedTexts: z.int(),
  /** Orders whose recipient may be reminded now. */
  remindable: z.int(),
});
export type DeliverySummary = z.infer<typeof deliverySummarySchema>;
