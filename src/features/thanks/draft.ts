import {
  addresseesOf,
  earlierThanks,
  LIMITS,
  USUAL_TEMPLATE,
  usualGreetings,
  type Addressee,
  type CardTemplateId,
  type Greetings,
  type ThankedWith,
  type ThanksBasis,
  type ThanksEntry,
} from "@memorial/domain";

/** The batch being written. What the family has not touched is absent, and follows the notice. */
export interface Draft extends Partial<Greetings> {
  /** An entry for a record holds no number, so that a correction to the record reaches it. */
  entries: ThanksEntry[];
  /** Those set aside for the next batch. */
  later: ThanksEntry[];
  templateId?: CardTemplateId;
  senderName?: string;
  itemId?: string;
  /** Kept from the first try until the server has answered, even across a restart. */
  idempotencyKey?: string;
}

export const EMPTY_DRAFT: Draft = { entries: [], later: [] };

export interface Person extends Addressee {
  thankedWith: ThankedWith;
}

export function peopleOf(entries: ThanksEntry[], { guests, thanked }: ThanksBasis) {
  const recordIds = new Set(guests.map((guest) => guest.id));
  const present = entries.filter(({ condolenceId }) => !condolenceId || recordIds.has(condolenceId));
  const thankedWith = earlierThanks(thanked);
  const everyone = addresseesOf(present, guests).map((one): Person => ({
    ...one,
    thankedWith: thankedWith(one.phone, one.condolenceId),
  }));
  const lacksNumber = ({ problem, condolenceId }: Person) => problem === "no_number" && condolenceId !== null;
  return {
    ready: everyone.filter((person) => !person.problem),
    /** Records that need a number. */
    numberless: everyone.filter(lacksNumber),
    /** Those in the list of numbers, valid or not. */
    listed: everyone.filter((person) => !lacksNumber(person)),
  };
}
export type People = ReturnType<typeof peopleOf>;

export const entriesOf = (people: Person[]): ThanksEntry[] => people.flatMap((person) => person.entries);

export function withoutPeople(entries: ThanksEntry[], people: Person[]): ThanksEntry[] {
  const leaving = new Set(entriesOf(people));
  return entries.filter((entry) => !leaving.has(entry));
}

/** A new choice of records replaces the last one. Numbers that were typed or pasted stay. */
export function withRecords({ entries, later }: Draft, recordIds: string[]): Partial<Draft> {
  const before = [...entries, ...later];
  const edited = new Map(before.map((entry) => [entry.condolenceId, entry]));
  const records = recordIds.map((condolenceId) => edited.get(condolenceId) ?? { condolenceId });
  return { entries: [...records, ...before.filter((entry) => !entry.condolenceId)], later: [] };
}

export function keepFirstBatch({ entries, later }: Draft, { ready }: People): Partial<Draft> {
  const rest = ready.slice(LIMITS.giftRecipients);
  return { entries: withoutPeople(entries, rest), later: [...entriesOf(rest), ...later] };
}

export function wordsOf(draft: Draft, { faith, mournerNames }: ThanksBasis) {
  const usual = usualGreetings(faith);
  return {
    templateId: draft.templateId ?? USUAL_TEMPLATE[faith],
    greeting: draft.greeting ?? usual.greeting,
    remoteGreeting: draft.remoteGreeting ?? usual.remoteGreeting,
    senderName: draft.senderName ?? mournerNames[0] ?? "",
  };
}

/** Someone not known to have come gets the greeting that doesn't thank them for coming. */
export const greetingKeyOf = ({ came }: Pick<Person, "came">): keyof Greetings =>
  came ? "greeting" : "remoteGreeting";

/** The greetings that this batch will use. Before anyone is chosen, both. */
export function greetingKeysOf(ready: Person[]): (keyof Greetings)[] {
  const both = ["greeting", "remoteGreeting"] as const;
  return both.filter((key) => ready.length === 0 || ready.some((person) => greetingKeyOf(person) === key));
}
