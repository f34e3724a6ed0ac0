import type { SendingSummary } from "@memorial/domain";
import { sql } from "kysely";
import type { HallContext } from "../lib/http";
import { readNotice } from "../notice";
import { explainFailure, sendsOf, statusOfSend } from "./rows";
import { callersSenderRow, usualSender } from "./sender";

async function tally(ctx: HallContext): Promise<Pick<SendingSummary, "counts" | "told">> {
  const byBatchAndStatus = sendsOf(ctx)
    .select(["batchId", statusOfSend(ctx).as("status")])
    .select([sql<number>`count(*) filter (where latest)`.as("count"), sql<string[]>`json_agg(phone)`.as("phones")])
    .groupBy(["batchId", "status"]);
  const groups = await ctx.db
    .selectFrom(byBatchAndStatus.as("groups"))
    .innerJoin("noticeBatches", "noticeBatches.id", "batchId")
    .select(["status", "count", "phones", "kind", "sender"])
    .orderBy("createdAt")
    .execute();

  const counts = { queued: 0, sent: 0, failed: 0, invalid: 0 };
  const told = new Map<string, Set<string>>();
  for (const { status, count, phones, kind, sender } of groups) {
    counts[status] += count;
    if (kind !== "notice" || status === "failed" || status === "invalid") continue;
    const theirs = told.get(sender.name) ?? new Set();
    for (const phone of phones) theirs.add(phone);
    told.set(sender.name, theirs);
  }
  return { counts, told: [...told].map(([senderName, phones]) => ({ senderName, phones: [...phones].sort() })) };
}

export async function readSummary(ctx: HallContext): Promise<SendingSummary> {
  const [tallied, test, sender] = await Promise.all([
    tally(ctx),
    callersSenderRow(ctx)
      .innerJoin("outgoingMessages", "outgoingMessages.id", "testMessageId")
      .select(["status", "failure", "failureDetail"])
      .executeTakeFirst(),
    readNotice(ctx, ctx.hall.id).then((notice) => usualSender(ctx, notice)),
  ]);
  return { ...tallied, sender, test: test ? { status: test.status, error: explainFailure(test, ctx.language) } : null };
}
