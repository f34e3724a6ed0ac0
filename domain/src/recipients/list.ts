import { z } from "zod";
import { line, tidyLine } from "../common";
import { LIMITS } from "../limits";
import { normalisePhone } from "./phone";
import { readPastedTable } from "./table";

/** Someone to be texted. The number is 11 digits once merged, or as it was typed where it is invalid. */
export const recipientSchema = z.object({
  phone: z.string().max(LIMITS.phoneCharacters).overwrite(tidyLine),
  name: line(LIMITS.nameCharacters).nullish(),
});
export type Recipient = z.output<typeof recipientSchema>;

export const isReachable = (recipient: Recipient): boolean => normalisePhone(recipient.phone) !== null;

/** The same for every spelling of a number. Two people who both lack a number stay two. */
export function recipientKey({ phone, name }: Recipient): string {
  return normalisePhone(phone) ?? (/\d/.test(phone) ? `${phone.trim()}?` : `${phone.trim()}?${name ?? ""}`);
}

const givenFields = (entry: object) => Object.entries(entry).filter(([, value]) => (value ?? "") !== "");

/**
 * Normalises the numbers and keeps one entry for each, in its first place. A later duplicate only fills in what the
 * first lacked, such as a name. Invalid entries are kept, to be shown.
 */
export function mergeRecipients<Entry extends Recipient>(entries: readonly Entry[]): Entry[] {
  const merged = new Map<string, Entry>();
  for (const entry of entries) {
    const key = recipientKey(entry);
    const first = merged.get(key);
    const phone = normalisePhone(entry.phone) ?? entry.phone;
    merged.set(key, first ? { ...entry, ...Object.fromEntries(givenFields(first)) } : { ...entry, phone });
  }
  return [...merged.values()];
}

/** A recipient from outside, such as a contact, cut to the lengths that the server accepts. */
export function recipientOf(phone: string, name?: string | null): Recipient {
  const shortName = [...tidyLine(name ?? "")].slice(0, LIMITS.nameCharacters).join("");
  return { phone: tidyLine(phone).slice(0, LIMITS.phoneCharacters), ...(shortName && { name: shortName }) };
}

/** Every entry of a typed or pasted list, duplicates and invalid ones included. Throws as `readPastedTable` does. */
export function readRecipientList(pasted: string): Recipient[] {
  return readPastedTable(pasted).flatMap(({ name, phones }) =>
    (phones.length > 0 ? phones : [""]).map((phone) => recipientOf(phone, name)),
  );
}
