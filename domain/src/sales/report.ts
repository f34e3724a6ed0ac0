import { z } from "zod";
import { addDays, instantSchema, invalidFields, nearestDay, seoulDay, seoulInstant } from "../common";
import { orderStatusSchema } from "../deliveries";
import { END_BEFORE_START } from "../halls";
import { addUpCharges, chargesSchema, SALE_KINDS, settlementSchema, type SalesGroup } from "./billing";

export const saleSchema = z.object({
  id: z.string(),
  hallId: z.string(),
  deceasedName: z.string(),
  kind: z.enum(SALE_KINDS),
  itemName: z.string().nullable(),
  recipientName: z.string().nullable(),
  price: z.int(),
  status: orderStatusSchema.nullable(),
  settlement: settlementSchema,
  createdAt: instantSchema,
});
export type Sale = z.infer<typeof saleSchema>;

export const salesTotalsSchema = chargesSchema.extend({ from: z.string(), to: z.string() });

export const hallSalesSchema = chargesSchema.extend({ hallId: z.string(), deceasedName: z.string(), room: z.string() });
export type HallSales = z.infer<typeof hallSalesSchema>;

export const salesReportSchema = salesTotalsSchema.extend({ halls: z.array(hallSalesSchema) });
export type SalesReport = z.infer<typeof salesReportSchema>;

/** Whole days in Seoul, both included. Left out, the range is the month so far. */
export function salesPeriod(range: { from?: string; to?: string }, now: Date) {
  const today = seoulDay(now);
  const to = nearestDay(range.to ?? (range.from && range.from > today ? range.from : today));
  const from = nearestDay(range.from ?? `${to.slice(0, 8)}01`);
  if (from > to) throw invalidFields({ to: END_BEFORE_START });
  return { from, to, since: seoulInstant(from).toISOString(), before: seoulInstant(addDays(to, 1)).toISOString() };
}

type HallSalesGroup = SalesGroup & { hallId: string; deceasedName: string; room: string };

/** The totals, and each hall's in the order of its first group. */
export function reportSales({ from, to }: { from: string; to: string }, groups: HallSalesGroup[]): SalesReport {
  const byHall = new Map<string, { deceasedName: string; room: string; groups: SalesGroup[] }>();
  for (const group of groups) {
    const hall = byHall.get(group.hallId) ?? { deceasedName: group.deceasedName, room: group.room, groups: [] };
    hall.groups.push(group);
    byHall.set(group.hallId, hall);
  }
  const halls = [...byHall].map(([hallId, { groups: own, ...hall }]) => ({ hallId, ...hall, ...addUpCharges(own) }));
  return { from, to, ...addUpCharges(groups), halls };
}
