export interface AddressBookEntry {
  name: string;
  numbers: string[];
}

export type AddressBook =
  /** `all`: the whole book. `some`: those that iOS was told to share. `picked`: those chosen in a browser's own picker. */
  { access: "all" | "some" | "picked"; people: AddressBookEntry[] } | { access: "denied" };
