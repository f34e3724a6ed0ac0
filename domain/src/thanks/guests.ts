import { z } from "zod";
import { groupBy } from "../common";
import { condolenceSchema } from "../condolences/condolence";
import { faithSchema } from "../notice/faith";
import { normalisePhone } from "../recipients/phone";
import { funeralHomeSchema } from "../settings/installation";

/** A condolence record, as far as thanking needs it. */
export const guestRecordSchema = condolenceSchema.pick({
  id: true,
  kind: true,
  name: true,
  phone: true,
  phoneFromGuest: true,
  hidden: true,
});
export type GuestRecord = z.infer<typeof guestRecordSchema>;

/** What the family needs at hand to write its thanks. */
export const thanksBasisSchema = z.object({
  deceasedName: z.string(),
  faith: faithSchema,
  mournerNames: z.array(z.string()),
  funeralHome: funeralHomeSchema.nullable(),
  publicUrl: z.string(),
  guests: z.array(guestRecordSchema),
  /** Those who were sent the notice by name, whose numbers may fill a record's gap. */
  notified: z.array(z.object({ name: z.string(), phone: z.string() })),
  thanked: z.array(
    z.object({ phone: z.string().nullable(), condolenceId: z.string().nullable(), withGift: z.boolean() }),
  ),
  /** Leads to more of the three lists above. */
  nextCursor: z.string().nullish(),
});
export type ThanksBasis = z.infer<typeof thanksBasisSchema>;

/** Someone chosen for thanks: a record, a number, or both. */
export interface ThanksEntry {
  phone?: string | null;
  name?: string | null;
  condolenceId?: string | null;
  came?: boolean | null;
}

export interface Addressee<Entry = ThanksEntry> {
  /** The normalised number; or, where there is a problem, what was typed. */
  phone: string;
  problem: "no_number" | "invalid" | null;
  name: string;
  condolenceId: string | null;
  /** Null where neither the family nor a record says. */
  came: boolean | null;
  /** The number was typed on the public page, by whoever had the link. */
  phoneFromGuest: boolean;
  /** The entries that were merged into this person. */
  entries: Entry[];
}

/** One addressee a number, in the order chosen, completed from the hall's records. */
export function addresseesOf<Entry extends ThanksEntry>(entries: Entry[], guests: GuestRecord[]): Addressee<Entry>[] {
  const byId = new Map(guests.map((guest) => [guest.id, guest]));
  const byPhone = groupBy(guests, (guest) => guest.phone);
  const resolved = entries.map((entry) => {
    const record = byId.get(entry.condolenceId ?? "");
    const typed = entry.phone ?? record?.phone ?? "";
    return { entry, record, typed, phone: normalisePhone(typed) };
  });

  const people = groupBy(resolved, ({ phone, typed, record, entry }) => phone ?? (typed || record || entry));
  return [...people.values()].map((same) => {
    const { phone, typed } = same[0]!;
    const merged = same.map(({ entry }) => entry);
    const chosen = same.flatMap(({ record }) => record ?? []);
    const sharingNumber = (phone && byPhone.get(phone)) || [];
    // Anyone can type any name beside a number on the public page, so such a record names only who chose it.
    const record = chosen[0] ?? sharingNumber.find((guest) => !guest.phoneFromGuest);
    const known = [...chosen, ...sharingNumber];
    const cameByRecord = known.length > 0 ? known.some((guest) => guest.kind === "inperson") : null;
    return {
      phone: phone ?? typed,
      problem: phone ? null : typed ? "invalid" : "no_number",
      name: merged.find((entry) => entry.name)?.name ?? record?.name ?? "",
      condolenceId: record?.id ?? null,
      came: merged.find((entry) => typeof entry.came === "boolean")?.came ?? cameByRecord,
      phoneFromGuest: chosen.some((guest) => guest.phoneFromGuest && guest.phone === phone),
      entries: merged,
    };
  });
}

export type ThankedWith = "gift" | "card" | null;

/** Makes a look-up of how a person was thanked before, by their number or their record. */
export function earlierThanks(thanked: ThanksBasis["thanked"]) {
  const cards = new Set(thanked.flatMap(({ phone, condolenceId }) => [phone, condolenceId]));
  const gifts = new Set(
    thanked.flatMap(({ phone, condolenceId, withGift }) => (withGift ? [phone, condolenceId] : [])),
  );
  return (...keys: (string | null)[]): ThankedWith => {
    const isIn = (set: Set<string | null>) => keys.some((key) => key && set.has(key));
    return isIn(gifts) ? "gift" : isIn(cards) ? "card" : null;
  };
}

/** Hidden records are left out: they are mostly abuse or mistakes. */
export function notYetThanked({ guests, thanked }: Pick<ThanksBasis, "guests" | "thanked">): GuestRecord[] {
  const thankedWith = earlierThanks(thanked);
  return guests.filter((guest) => !guest.hidden && !thankedWith(guest.id, guest.phone));
}

const MOST_SUGGESTIONS = 5;

/** Numbers that may be this person's: from the notice's recipients and other records, the closest names first. */
export function suggestNumbers(name: string, { notified, guests }: Pick<ThanksBasis, "notified" | "guests">) {
  const bare = (text: string) => text.replace(/\s/g, "").toLowerCase();
  const wanted = bare(name);
  const recorded = guests.flatMap(({ name, phone, phoneFromGuest }) =>
    phone && !phoneFromGuest ? { name, phone } : [],
  );
  const contains = (whole: string, part: string) => part.length > 1 && whole.includes(part);
  const distance = (other: { name: string }) => Math.abs(bare(other.name).length - wanted.length);
  const matches = [...notified, ...recorded]
    .filter((other) => contains(bare(other.name), wanted) || contains(wanted, bare(other.name)))
    .sort((one, other) => distance(one) - distance(other));
  return [...groupBy(matches, (match) => match.phone).values()].map((same) => same[0]!).slice(0, MOST_SUGGESTIONS);
}
