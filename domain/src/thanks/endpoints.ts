import { z } from "zod";
import { briefListQuerySchema, endpoint, listOf, listQuerySchema, searchSchema } from "../common";
import { giftBatchSchema, newGiftBatchSchema, sentCardSchema } from "./batch";
import { giftItemFormSchema, giftItemSchema } from "./catalogue";
import { thanksBasisSchema } from "./guests";
import { cardTemplateSchema } from "./templates";

export const listCardTemplates = endpoint({
  method: "GET",
  path: "/card-templates",
  summary: "The thank-you cards' designs",
  response: listOf(cardTemplateSchema),
});

export const listGiftItems = endpoint({
  method: "GET",
  path: "/gift-items",
  summary: "The gifts on offer. An admin may ask for the retired ones too",
  query: z.object({ include: z.literal("retired").optional() }),
  response: listOf(giftItemSchema),
});

export const addGiftItem = endpoint({
  method: "POST",
  path: "/gift-items",
  summary: "Adds a gift to the catalogue",
  body: giftItemFormSchema,
  response: giftItemSchema,
  status: 201,
});

export const updateGiftItem = endpoint({
  method: "PATCH",
  path: "/gift-items/:id",
  summary: "Edits or retires a gift. Past orders keep their name and price",
  body: giftItemFormSchema.partial(),
  response: giftItemSchema,
});

export const setGiftPicture = endpoint({
  method: "POST",
  path: "/gift-items/:id/picture",
  summary: "Replaces a gift's picture with the multipart `file`",
  response: giftItemSchema,
});

export const getThanksBasis = endpoint({
  method: "GET",
  path: "/halls/:id/thanks",
  summary: "The hall's guests, who has been thanked, and the facts that a card states. With no `limit`, in one page",
  query: briefListQuerySchema.extend({
    cursor: z
      .string()
      .regex(/^\d{1,15}(-\d{1,15}){2}$/)
      .optional(),
  }),
  response: thanksBasisSchema,
});

export const createGiftBatch = endpoint({
  method: "POST",
  path: "/halls/:id/gift-batches",
  summary: "Thanks 1 to 100 people, with one order each where there is a gift",
  body: newGiftBatchSchema,
  response: giftBatchSchema,
  status: 201,
});

export const listSentCards = endpoint({
  method: "GET",
  path: "/halls/:id/cards",
  summary: "The thank-you cards that were sent, newest first, with how each text fared",
  query: listQuerySchema.extend({ only: z.enum(["without_gift", "failed"]).optional(), q: searchSchema }),
  response: listOf(sentCardSchema),
});

export const resendCard = endpoint({
  method: "POST",
  path: "/cards/:id/resend",
  summary: "Sends a card's text again, if it failed",
  response: sentCardSchema,
});
