import {
  addresseesOf,
  batchSizeRefusal,
  batchTotal,
  DAY_MS,
  formatWon,
  giftRetired,
  invalidFields,
  LIMITS,
  startOrder,
  thanksText,
  tooOften,
  totalChanged,
  type GiftBatch,
  type NewGiftBatch,
  type Wording,
} from "@memorial/domain";
import { randomUUID } from "node:crypto";
import { spend } from "../lib/allowance";
import type { Context } from "../lib/context";
import { insertMany } from "../lib/database";
import { publish } from "../lib/events";
import { recordDeed } from "../lib/history";
import type { HallContext } from "../lib/http";
import { sha256 } from "../lib/secrets";
import { readNotice } from "../notice";
import { recordsBehind } from "./basis";
import { cardTokenOf, queueLetters } from "./letters";

// The funeral home pays for every text, and a card with no gift costs the family nothing.
const CEILING = { name: "thanks", most: LIMITS.thanksAHallADay, windowMs: DAY_MS };

const UNKNOWN_GIFT = { ko: "목록에 없는 답례품입니다.", en: "There is no such gift." };

/** The lock holds its price until the batch commits. */
async function lockGift({ db }: Context, id: string) {
  const item = await db.selectFrom("giftItems").where("id", "=", id).selectAll().forShare().executeTakeFirst();
  if (!item) throw invalidFields({ itemId: UNKNOWN_GIFT });
  if (!item.active) throw giftRetired();
  return item;
}

function deedOf(count: number, total: number, gift: { name: string } | null): Wording {
  const people = count === 1 ? "1 person" : `${count} people`;
  if (!gift) return { ko: `${count}명에게 감사장을 보냈습니다`, en: `Sent a thank-you card to ${people}` };
  return {
    ko: `${count}명에게 답례품을 보냈습니다 (${gift.name}, 모두 ${formatWon(total)})`,
    en: `Sent a gift to ${people} (${gift.name}, ${formatWon(total, "en")} in all)`,
  };
}

export async function sendBatch(ctx: HallContext, request: NewGiftBatch): Promise<GiftBatch> {
  const { db, hall, actor } = ctx;
  const hallId = hall.id;
  const addressees = addresseesOf(request.recipients, await recordsBehind(ctx, hallId, request.recipients));
  const recipients = addressees.filter(({ problem }) => !problem);
  const count = recipients.length;
  const refusal = batchSizeRefusal(count);
  if (refusal) throw refusal;
  const wait = await spend(ctx, CEILING, hallId, count);
  if (wait !== null) throw tooOften(wait);

  const gift = request.itemId ? await lockGift(ctx, request.itemId) : null;
  const total = batchTotal(count, gift);
  if ((request.expectedTotal ?? total) !== total) throw totalChanged(total);

  const { deceasedName, mourners } = await readNotice(ctx, hallId);
  const { templateId, greeting, remoteGreeting } = request;
  const senderName = request.senderName ?? mourners[0]?.name ?? "";
  const now = ctx.clock.now();
  const batch = await db
    .insertInto("giftBatches")
    .values({ hallId, templateId, greeting, remoteGreeting, senderName, count, total, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();

  const { status, history } = startOrder(now);
  const people = recipients.map(({ phone, name: recipientName, condolenceId, came }) => ({
    cardId: randomUUID(),
    came,
    row: { phone, recipientName, condolenceId },
  }));
  const shared = { ...batch, deceasedName, status, itemName: gift?.name ?? null };
  const letters = people.map(({ cardId, came, row }) => ({ ...shared, ...row, id: cardId, came }));
  const messageIds = await queueLetters(ctx, hallId, letters, thanksText);
  const cards = people.map(({ cardId: id, came, row }, index) => ({
    ...row,
    id,
    came,
    tokenHash: sha256(cardTokenOf(ctx, id)),
    messageId: messageIds[index]!,
  }));
  await insertMany(db, "thankYouCards", cards, { hallId, batchId: batch.id });

  if (gift) {
    const { id: itemId, name: itemName, price } = gift;
    const order = { itemId, itemName, price, status, history: JSON.stringify(history), createdAt: now };
    const orders = people.map(({ cardId, row }) => ({ ...row, cardId }));
    await insertMany(db, "giftOrders", orders, { ...order, hallId, batchId: batch.id });
  }

  await recordDeed(ctx, { hallId, userId: actor.userId, subject: "gifts", summary: deedOf(count, total, gift) });
  for (const topic of ["orders", "condolences"] as const) await publish(ctx, { hallId, topic });
  return { ...batch, invalid: addressees.flatMap(({ problem, phone }) => (problem ? phone : [])) };
}
