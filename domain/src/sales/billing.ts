import { z } from "zod";

export const settlementSchema = z.enum(["open", "settled", "refunded"]);
export type Settlement = z.infer<typeof settlementSchema>;

/** The one billing rule: everything is billed but what was cancelled, failed or refunded. */
export function isBilled(sale: { status?: string | null; settlement: Settlement }): boolean {
  return sale.settlement !== "refunded" && sale.status !== "cancelled" && sale.status !== "failed";
}

/** The services that are sold once a hall. */
export const addOnSchema = z.enum(["video", "monitor"]);
export type AddOn = z.infer<typeof addOnSchema>;
