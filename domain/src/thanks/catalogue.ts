import { z } from "zod";
import { line, priceSchema } from "../common";
import { LIMITS } from "../limits";

export const giftItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  price: z.int(),
  /** The price came with the installation, and no admin has saved one yet. */
  examplePrice: z.boolean().optional(),
  imageUrl: z.string(),
  active: z.boolean(),
});
export type GiftItem = z.infer<typeof giftItemSchema>;

export const giftItemFormSchema = z.object({
  name: line(LIMITS.nameCharacters).min(1),
  description: line(LIMITS.giftDescriptionCharacters).optional(),
  price: priceSchema,
  active: z.boolean().optional(),
});
export type GiftItemForm = z.infer<typeof giftItemFormSchema>;
