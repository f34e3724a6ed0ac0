import { carrierText, textTooLong, type LiveTopic, type SendFailure } from "@memorial/domain";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { transact, type Context } from "./context";
import { insertMany } from "./database";
import { publish } from "./events";
import { enqueue, type Queue } from "./jobs";

export interface NewMessage {
  to: string;
  text: string;
  channel?: "sms" | "email";
  subject?: string;
}

interface Purpose {
  hallId?: string;
  /** The live topic that hears of each change of status. */
  topic?: LiveTopic;
  /** Goes ahead of bulk sends, as a sign-in code must. */
  urgent?: boolean;
  /** After this it is of no use, and is not sent when a gateway comes back. */
  staleAt?: Date;
}

function asCarried(written: string): string {
  const { text, bytes, fits } = carrierText(written);
  if (!fits) throw textTooLong(bytes);
  return text;
}

/**
 * Queues texts or e-mails in the context's transaction, and returns their ids in the same order. A text is stored as a
 * carrier will deliver it, and one that is too long is refused.
 */
export async function queueMessages(ctx: Context, messages: NewMessage[], purpose: Purpose = {}): Promise<string[]> {
  if (messages.length === 0) return [];
  const { hallId, topic, urgent, staleAt } = purpose;
  const sealedTexts = new Map<string, string>();
  const sealOnce = (text: string) => {
    const sealed = sealedTexts.get(text) ?? ctx.secrets.seal(asCarried(text));
    sealedTexts.set(text, sealed);
    return sealed;
  };
  const rows = messages.map(({ to, text, channel = "sms", subject }) => ({
    id: randomUUID(),
    channel,
    recipient: to,
    subject,
    sealedText: channel === "sms" ? sealOnce(text) : ctx.secrets.seal(text),
  }));
  await insertMany(ctx.db, "outgoingMessages", rows, { hallId, topic, createdAt: ctx.clock.now() });
  const jobs = rows.map(({ id }) => ({ id, staleAt: staleAt?.getTime() }));
  await enqueue(ctx, outgoingQueue, jobs, { priority: urgent ? 1 : 0 });
  return rows.map((row) => row.id);
}

/**
 * A subquery of the ids of a hall's texts in one of the two rare statuses. Testing ids against it is many times quicker
 * than joining each to its text.
 */
export const messagesThatAre = (status: "queued" | "failed", hallId: string, also = sql`true`) =>
  sql`(select id from outgoing_messages where hall_id = ${hallId} and status = ${sql.lit(status)} and ${also})`;

/** Records how a message ended. A failure can follow "sent", as a delivery report does, but not the other way round. */
export function concludeMessage(ctx: Context, id: string, failure: SendFailure | null, detail?: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const message = await tx.db
      .updateTable("outgoingMessages")
      .set(failure ? { status: "failed", failure, failureDetail: detail } : { status: "sent", sentAt: tx.clock.now() })
      .where("id", "=", id)
      .where("status", "!=", "failed")
      .returning(["hallId", "topic"])
      .executeTakeFirst();
    if (message?.hallId && message.topic) await publish(tx, { hallId: message.hallId, topic: message.topic });
  });
}

export const outgoingQueue: Queue<{ id: string; staleAt?: number }> = {
  name: "outgoing",
  concurrency: 4,
  // With the doubling wait, a gateway may be down for about a day.
  retries: 16,

  async run(ctx, { id, staleAt = Infinity }, { isLast }) {
    const queued = ctx.db.updateTable("outgoingMessages").where("id", "=", id).where("status", "=", "queued");
    const message = await queued
      .set({ handedOverAt: ctx.clock.now() })
      .where("handedOverAt", "is", null)
      .returningAll()
      .executeTakeFirst();
    if (!message) {
      // Handed over and still queued: the worker died before it heard back, and the text may have gone.
      const inDoubt = await queued.set({ failure: "unconfirmed" }).returning("id").executeTakeFirst();
      return inDoubt && concludeMessage(ctx, id, "unconfirmed");
    }

    if (ctx.clock.now().getTime() > staleAt) return concludeMessage(ctx, id, "unreachable");
    const { channel, recipient: to, subject } = message;
    const text = ctx.secrets.unseal(message.sealedText);
    const { outcome, detail } = await ctx.gateways[channel].send({ id, channel, to, subject, text });
    if (outcome !== "down") return concludeMessage(ctx, id, outcome === "sent" ? null : outcome, detail);
    if (isLast) return concludeMessage(ctx, id, "unreachable", detail);
    await queued.set({ handedOverAt: null }).execute();
    throw new Error(`The ${channel} gateway is down: ${detail}`);
  },
};
