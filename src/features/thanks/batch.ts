import {
  batchTotal,
  explainFields,
  newGiftBatchSchema,
  type GiftItem,
  type NewGiftBatch,
  type ThanksBasis,
  type Wording,
} from "@memorial/domain";
import { greetingKeysOf, peopleOf, wordsOf, type Draft } from "./draft";

const wordsSchema = newGiftBatchSchema
  .pick({ greeting: true, senderName: true })
  .extend({ remoteGreeting: newGiftBatchSchema.shape.greeting })
  .partial();

/** A draft as it stands against the hall's records and today's catalogue. */
export function batchOf(draft: Draft, basis: ThanksBasis, gifts: GiftItem[]) {
  const people = peopleOf(draft.entries, basis);
  const words = wordsOf(draft, basis);
  const gift = gifts.find((item) => item.id === draft.itemId) ?? null;
  const total = batchTotal(people.ready.length, gift);

  const greetingKeys = greetingKeysOf(people.ready);
  const used = Object.fromEntries(greetingKeys.map((key) => [key, words[key]]));
  const { error } = wordsSchema.safeParse({ ...used, senderName: words.senderName });
  const errors: Record<string, Wording> = error ? explainFields(error) : {};

  const body: NewGiftBatch = {
    templateId: words.templateId,
    senderName: words.senderName,
    greeting: used.greeting ?? words.remoteGreeting,
    remoteGreeting: used.remoteGreeting,
    itemId: draft.itemId,
    recipients: people.ready.map(({ phone, name, condolenceId, came }) => ({
      phone,
      name,
      condolenceId,
      came: !!came,
    })),
    expectedTotal: total,
  };
  return { people, words, greetingKeys, errors, gift, giftGone: Boolean(draft.itemId) && !gift, total, body };
}
export type Batch = ReturnType<typeof batchOf>;

/** What each part of the screen works with. */
export interface Writing {
  basis: ThanksBasis;
  draft: Draft;
  batch: Batch;
  change: (changes: Partial<Draft>) => void;
}
