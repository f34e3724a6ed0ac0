import { arrangementsOf, changesSince, type Notice, type Recipient } from "@memorial/domain";
import { sql } from "kysely";
import type { HallContext } from "../lib/http";
import { messagesThatAre } from "../lib/outgoing";
import type { Batch } from "./dispatch";
import { sendsOf } from "./rows";

const byPhone = sql`phone collate "C"`;

/** Each number's last text that counts. An unconfirmed one may have arrived, and a failed correction awaits its retry. */
function lastTextsOf(ctx: HallContext, correctionIds: string[]) {
  const lost = messagesThatAre("failed", ctx.hall.id, sql`failure is distinct from 'unconfirmed'`);
  const texts = sendsOf(ctx)
    .where("messageId", "is not", null)
    .where(sql<boolean>`(message_id not in ${lost} or batch_id = any(${correctionIds}))`)
    .distinctOn(byPhone)
    .orderBy(byPhone)
    .orderBy("seq", "desc")
    .select(["phone", "name", "batchId"]);
  return ctx.db.selectFrom(texts.as("texts"));
}

export interface DueCorrection extends Batch {
  count: number;
  readRecipients(): Promise<Recipient[]>;
}

/** The correction for everyone whose last text gave a time or a place that has changed since, if there is anyone. */
export async function dueCorrection(ctx: HallContext, notice: Notice): Promise<DueCorrection | null> {
  const batches = await ctx.db
    .selectFrom("noticeBatches")
    .where("hallId", "=", ctx.hall.id)
    .select(["id", "kind", "arrangements"])
    .execute();
  const now = arrangementsOf(notice);
  const changesOf = new Map(batches.map(({ id, arrangements }) => [id, changesSince(arrangements, now)]));
  const outdatedIds = [...changesOf].flatMap(([id, changes]) => (changes.length > 0 ? id : []));
  if (outdatedIds.length === 0) return null;

  const correctionIds = batches.flatMap(({ id, kind }) => (kind === "correction" ? id : []));
  const outdated = lastTextsOf(ctx, correctionIds).where("batchId", "=", sql<string>`any(${outdatedIds})`);
  const groups = await outdated
    .select(["batchId", sql<number>`count(*)`.as("count")])
    .groupBy("batchId")
    .orderBy("batchId")
    .execute();
  if (groups.length === 0) return null;
  return {
    kind: "correction",
    sender: { name: "", relation: "" },
    changed: [...new Set(groups.flatMap(({ batchId }) => changesOf.get(batchId) ?? []))],
    count: groups.reduce((sum, { count }) => sum + count, 0),
    readRecipients: () => outdated.select(["phone", "name"]).execute(),
  };
}
