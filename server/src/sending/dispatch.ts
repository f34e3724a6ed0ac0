import {
  arrangementsOf,
  correctionText,
  DAY_MS,
  LIMITS,
  noticeText,
  refusalToSend,
  sendingCeilingReached,
  textChanged,
  type Notice,
  type NoticeSend,
  type Recipient,
  type Sender,
} from "@memorial/domain";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { spend } from "../lib/allowance";
import { insertMany } from "../lib/database";
import { publish } from "../lib/events";
import type { HallContext } from "../lib/http";
import { queueMessages } from "../lib/outgoing";
import { readNotice } from "../notice";
import { explainNumber } from "./rows";
import { readCaller } from "./sender";

export const HALL_CEILING = {
  name: "notice texts",
  most: LIMITS.noticeTextsAHall,
  windowMs: LIMITS.noticeTextDays * DAY_MS,
};

export interface Batch {
  kind: NoticeSend["kind"];
  sender: Sender;
  changed: string[];
}

/** Holds the notice still until the commit, so that two siblings' sends, retries and corrections take turns. */
export async function lockPublishedNotice(ctx: HallContext): Promise<Notice> {
  await ctx.db.selectFrom("notices").where("hallId", "=", ctx.hall.id).select("id").forNoKeyUpdate().execute();
  const notice = await readNotice(ctx, ctx.hall.id);
  const refusal = refusalToSend(notice);
  if (refusal) throw refusal;
  return notice;
}

export async function spendTexts(ctx: HallContext, count: number): Promise<void> {
  const wait = await spend(ctx, HALL_CEILING, ctx.hall.id, count);
  if (wait !== null) throw sendingCeilingReached(wait);
}

export async function textOf(ctx: HallContext, notice: Notice, { kind, sender, changed }: Batch): Promise<string> {
  const { phone } = await readCaller(ctx);
  return (kind === "notice" ? noticeText(notice, sender, phone) : correctionText(notice, changed, phone)).text;
}

async function recordBatch({ db, hall, actor, clock }: HallContext, notice: Notice, { kind, sender, changed }: Batch) {
  const { id } = await db
    .insertInto("noticeBatches")
    .values({
      hallId: hall.id,
      userId: actor.userId,
      kind,
      sender: JSON.stringify(sender),
      arrangements: JSON.stringify(arrangementsOf(notice)),
      changed: JSON.stringify(changed),
      createdAt: clock.now(),
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

/** Queues one text for a merged list, and gives each entry's row. */
export async function dispatch(
  ctx: HallContext,
  notice: Notice,
  { recipients, expectedText, ...batch }: Batch & { recipients: Recipient[]; expectedText?: string },
): Promise<NoticeSend[]> {
  const hallId = ctx.hall.id;
  const text = await textOf(ctx, notice, batch);
  if (expectedText !== undefined && expectedText !== text) throw textChanged();
  await spendTexts(ctx, recipients.length);
  const batchId = await recordBatch(ctx, notice, batch);
  await ctx.db
    .updateTable("noticeSends")
    .set({ latest: false })
    .where("hallId", "=", hallId)
    .where("phone", "=", sql<string>`any(${recipients.map(({ phone }) => phone)})`)
    .where("latest", "=", true)
    .execute();

  const sends = recipients.map(({ phone, name }) => ({
    id: randomUUID(),
    phone,
    name: name || null,
    error: explainNumber(phone, ctx.language),
  }));
  const reachable = sends.filter(({ error }) => !error);
  const messages = reachable.map(({ phone }) => ({ to: phone, text }));
  const messageIds = await queueMessages(ctx, messages, { hallId, topic: "sends" });
  const messageOf = new Map(reachable.map(({ id }, index) => [id, messageIds[index]]));
  const rows = sends.map(({ id, phone, name }) => ({ id, phone, name, messageId: messageOf.get(id) }));
  // The list shows the newest first, and should read in the order that it was given.
  await insertMany(ctx.db, "noticeSends", rows.reverse(), { hallId, noticeId: notice.id, batchId });
  await publish(ctx, { hallId, topic: "sends" });

  const shared = { noticeId: notice.id, kind: batch.kind, senderName: batch.sender.name, sentAt: null };
  return sends.map((send) => ({ ...send, ...shared, status: send.error ? "invalid" : "queued" }));
}
