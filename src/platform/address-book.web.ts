import type { AddressBook } from "./address-book.types";

/** The Contact Picker API, which Android's browsers have. */
interface ContactPicker {
  select(fields: ["name", "tel"], options: { multiple: true }): Promise<{ name: string[]; tel: string[] }[]>;
}

const contactPicker = () => (navigator as { contacts?: ContactPicker }).contacts;

export const hasAddressBook = (): boolean => contactPicker() !== undefined;

export async function readAddressBook(): Promise<AddressBook> {
  const picked = await contactPicker()
    ?.select(["name", "tel"], { multiple: true })
    .catch(() => undefined);
  if (!picked) return { access: "denied" };
  return { access: "picked", people: picked.map(({ name, tel }) => ({ name: name[0] ?? "", numbers: tel })) };
}
