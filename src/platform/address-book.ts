import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import type { AddressBook } from "./address-book.types";

export const hasAddressBook = (): boolean => true;

/** Asks for access where it is needed. Contacts stay on the device until they are chosen and sent to. */
export async function readAddressBook(): Promise<AddressBook> {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return { access: "denied" };
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES] as const);
  const people = contacts.map(({ fullName, phones }) => ({
    name: fullName ?? "",
    numbers: (phones ?? []).flatMap(({ number }) => number || []),
  }));
  return { access: accessPrivileges === "limited" ? "some" : "all", people };
}
