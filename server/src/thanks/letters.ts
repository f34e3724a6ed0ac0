import {
  addressDeadline,
  CARD_TOKEN_CHARACTERS,
  cardLink,
  greetingFor,
  type FuneralHome,
  type Letter,
} from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../lib/context";
import { queueMessages } from "../lib/outgoing";
import { readFuneralHome } from "../settings";

/** Derived from the card's id, so that a reminder can repeat the link though only its hash is stored. */
export const cardTokenOf = ({ secrets }: Context, cardId: string): string =>
  Buffer.from(secrets.sign("card", cardId), "base64url")
    .toString("base64")
    // Some phones end a link at a trailing dash or underscore.
    .replace(/\W/g, "")
    .slice(0, CARD_TOKEN_CHARACTERS);

/** Cards with all that their letters say. */
export const cardRows = ({ db }: Context) =>
  db
    .selectFrom("thankYouCards as cards")
    .innerJoin("giftBatches as batches", "batches.id", "cards.batchId")
    .innerJoin("halls", "halls.id", "cards.hallId")
    .leftJoin("giftOrders as orders", "orders.cardId", "cards.id")
    .select(["cards.id", "cards.hallId", "cards.phone", "cards.recipientName", "cards.came", "halls.deceasedName"])
    .select(["batches.greeting", "batches.remoteGreeting", "batches.senderName", "batches.templateId"])
    .select(["batches.createdAt", "orders.id as orderId", "orders.itemName", "orders.status"]);
export type CardRow = Awaited<ReturnType<ReturnType<typeof cardRows>["execute"]>>[number];

type LetterSource = Omit<CardRow, "hallId" | "templateId" | "orderId">;

export function letterOf(card: LetterSource, funeralHome: FuneralHome | null): Letter {
  const { deceasedName, senderName, recipientName, itemName, status, createdAt } = card;
  const awaitsAddress = itemName !== null && status === "address_pending";
  const gift = awaitsAddress ? { name: itemName, addressBy: addressDeadline(createdAt) } : null;
  return { deceasedName, funeralHome, senderName, recipientName, greeting: greetingFor(card.came, card), gift };
}

type Compose = (letter: Letter, link: string) => string;

/** Queues one text for each card, and returns the messages' ids in the same order. */
export async function queueLetters(
  ctx: Context,
  hallId: string,
  cards: (LetterSource & { phone: string })[],
  compose: Compose,
): Promise<string[]> {
  const funeralHome = await readFuneralHome(ctx);
  const messages = cards.map((card) => {
    const link = cardLink(ctx.settings.publicUrl, cardTokenOf(ctx, card.id));
    return { to: card.phone, text: compose(letterOf(card, funeralHome), link) };
  });
  return queueMessages(ctx, messages, { hallId, topic: "orders" });
}

/** Writes again to people who have their card, and follows the new text from then on. */
export async function writeAgain(ctx: Context, hallId: string, cardIds: string[], compose: Compose): Promise<void> {
  if (cardIds.length === 0) return;
  const cards = await cardRows(ctx)
    .where("cards.id", "=", sql<string>`any(${cardIds})`)
    .where("cards.phone", "is not", null)
    .$narrowType<{ phone: string }>()
    .execute();
  const messageIds = await queueLetters(ctx, hallId, cards, compose);
  await sql`update thank_you_cards set message_id = text.id
    from unnest(${cards.map(({ id }) => id)}::uuid[], ${messageIds}::uuid[]) text (card_id, id)
    where thank_you_cards.id = card_id`.execute(ctx.db);
}
