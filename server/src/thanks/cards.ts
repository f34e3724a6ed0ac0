import {
  listSentCards,
  normalisePhone,
  numberErased,
  pageOf,
  resendCard,
  SEND_FAILURES,
  thanksText,
  type Language,
  type SendFailure,
} from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../lib/context";
import { containing } from "../lib/database";
import { publish } from "../lib/events";
import { route } from "../lib/http";
import { messagesThatAre } from "../lib/outgoing";
import { writeAgain } from "./letters";

/** Finds a search's words in the name, or its digits in the number, of a query's `cards` or `orders`. */
export function recipientMatches(table: "cards" | "orders", words: string) {
  const digits = normalisePhone(words) ?? (words.normalize("NFKC").replace(/[\s.-]/g, "") || words);
  const [name, phone] = [sql.ref(`${table}.recipientName`), sql.ref(`${table}.phone`)];
  return sql<boolean>`(${name} ilike ${containing(words)} or ${phone} like ${containing(digits)})`;
}

export const textErrorOf = ({ failure }: { failure: SendFailure | null }, language: Language) =>
  failure && SEND_FAILURES[failure][language];

/** A failed text that can be sent again, in a query of a hall's `cards`. The coalesce keeps it from becoming a join. */
export const awaitsResending = (hallId: string) =>
  sql<boolean>`coalesce(cards.phone is not null and cards.message_id in ${messagesThatAre("failed", hallId)})`;

const sentCardRows = ({ db }: Context) =>
  db
    .selectFrom("thankYouCards as cards")
    .innerJoin("outgoingMessages as messages", "messages.id", "cards.messageId")
    .leftJoin("giftOrders as orders", "orders.cardId", "cards.id")
    .select(["cards.id", "cards.seq", "cards.recipientName", "cards.phone", "orders.id as orderId"])
    .select(["messages.createdAt", "messages.status as textStatus", "messages.failure"]);

export const cardRoutes = [
  route(listSentCards, "hall.read", async (ctx) => {
    const { only, q, cursor, limit } = ctx.query;
    let cards = sentCardRows(ctx).where("cards.hallId", "=", ctx.hall.id);
    if (only === "without_gift") cards = cards.where("orders.id", "is", null);
    if (only === "failed") cards = cards.where(awaitsResending(ctx.hall.id));
    if (q) cards = cards.where(recipientMatches("cards", q));
    if (cursor) cards = cards.where("cards.seq", "<", Number(cursor));
    const rows = await cards
      .orderBy("cards.seq", "desc")
      .limit(limit + 1)
      .execute();
    return pageOf(
      rows.map((row) => ({ ...row, textError: textErrorOf(row, ctx.language) })),
      limit,
    );
  }),

  route(resendCard, "thanks.send", async (ctx) => {
    const { id } = ctx.params;
    const read = () => sentCardRows(ctx).where("cards.id", "=", id).executeTakeFirstOrThrow();
    // Of two relatives who press at once, the second finds the text already queued.
    await ctx.db.selectFrom("thankYouCards").where("id", "=", id).select("id").forUpdate().execute();
    const { phone, textStatus } = await read();
    if (!phone) throw numberErased();
    if (textStatus === "failed") {
      await writeAgain(ctx, ctx.hall.id, [id], thanksText);
      await publish(ctx, { hallId: ctx.hall.id, topic: "orders" });
    }
    const card = await read();
    return { ...card, textError: textErrorOf(card, ctx.language) };
  }),
];
