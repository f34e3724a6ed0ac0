import { z } from "zod";
import { formatWon, idSchema, instantSchema, line, paragraphs, Refusal } from "../common";
import { textOutcomeSchema } from "../deliveries/order";
import { LIMITS } from "../limits";
import { cardTemplateIdSchema } from "./templates";

export const greetingSchema = paragraphs(LIMITS.greetingCharacters);
export const senderNameSchema = line(LIMITS.nameCharacters);

export const newGiftBatchSchema = z.object({
  templateId: cardTemplateIdSchema,
  greeting: greetingSchema.min(1),
  remoteGreeting: greetingSchema.nullish(),
  /** Who signs. Without it, the notice's first mourner does. */
  senderName: senderNameSchema.nullish(),
  itemId: line(LIMITS.searchCharacters).nullish(),
  recipients: z
    .array(
      z.object({
        phone: line(LIMITS.searchCharacters),
        name: line(LIMITS.nameCharacters).nullish(),
        condolenceId: idSchema.nullish(),
        /** Whether they came in person. Without it, the hall's records decide. */
        came: z.boolean().nullish(),
      }),
    )
    .min(1)
    .max(LIMITS.giftEntries),
  expectedTotal: z.int().nullish(),
});
export type NewGiftBatch = z.output<typeof newGiftBatchSchema>;

export const giftBatchSchema = z.object({
  id: z.string(),
  hallId: z.string(),
  greeting: z.string(),
  templateId: z.string(),
  count: z.int(),
  total: z.int(),
  createdAt: instantSchema,
  /** The entries that were left out because they are not mobile numbers. */
  invalid: z.array(z.string()),
});
export type GiftBatch = z.infer<typeof giftBatchSchema>;

export const sentCardSchema = textOutcomeSchema.extend({
  id: z.string(),
  recipientName: z.string(),
  phone: z.string().nullable(),
  orderId: z.string().nullable(),
  createdAt: instantSchema,
});
export type SentCard = z.infer<typeof sentCardSchema>;

/** Why this many people can't be one batch, or null where they can. */
export function batchSizeRefusal(count: number): Refusal | null {
  const most = LIMITS.giftRecipients;
  if (count > most) {
    return new Refusal(400, "too_many_recipients", {
      ko: `한 번에 ${most}명까지 보낼 수 있습니다. 지금은 ${count}명입니다.`,
      en: `A batch holds at most ${most} recipients. This one has ${count}.`,
    });
  }
  if (count > 0) return null;
  return new Refusal(400, "no_recipients", {
    ko: "휴대전화 번호가 있는 받는 분을 한 명 이상 넣어 주세요.",
    en: "Add at least one recipient with a valid mobile number.",
  });
}

/** Everyone in a batch gets the same gift, or none. */
export const batchTotal = (count: number, gift: { price: number } | null | undefined): number =>
  count * (gift?.price ?? 0);

export const totalChanged = (total: number) =>
  new Refusal(409, "price_changed", {
    ko: `금액이 ${formatWon(total)}으로 바뀌었습니다. 확인한 뒤 다시 보내 주세요.`,
    en: `The total is now ${formatWon(total, "en")}. Check it, and confirm again.`,
  });

export const giftRetired = () =>
  new Refusal(409, "gift_retired", {
    ko: "판매가 끝난 답례품입니다. 다른 답례품을 골라 주세요.",
    en: "This gift is no longer offered. Choose another.",
  });
