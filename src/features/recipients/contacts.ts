import { isReachable, mergeRecipients, recipientOf, type Recipient } from "@memorial/domain";
import type { AddressBookEntry } from "@/platform/address-book.types";

export interface ContactChoice extends Recipient {
  /** How many mobile numbers this person has. */
  mobiles: number;
}

/** One choice for each mobile number, by name. Someone with no mobile shows once, so that their absence is explained. */
export function choicesOf(people: AddressBookEntry[]): ContactChoice[] {
  const choices = people.flatMap(({ name, numbers }) => {
    const entries = mergeRecipients(numbers.map((number) => recipientOf(number, name)));
    const mobiles = entries.filter(isReachable);
    return (mobiles.length > 0 ? mobiles : entries.slice(0, 1)).map((entry) => ({ ...entry, mobiles: mobiles.length }));
  });
  const { compare } = new Intl.Collator("ko");
  return mergeRecipients(choices).sort(
    (a, b) => Number(!a.name) - Number(!b.name) || compare(a.name ?? "", b.name ?? ""),
  );
}
