import type { SendingSummary } from "@memorial/domain";
import { sql } from "kysely";
import type { HallContext } from "../lib/http";
import { readNotice } from "../notice";
import { explainFailure, sendsOf, statusColumn } from "./rows";
import { callersSenderRow, usualSender } from "./sender";

export async function readSummary(ctx: HallContext): Promise<SendingSummary> {
  const counting = sendsOf(ctx)
    .where("latest", "=", true)
    .groupBy(statusColumn)
    .select([statusColumn.as("status"), sql<number>`count(*)::int`.as("count")])
    .execute();
  const listing = sendsOf(ctx)
    .where("status", "!=", "failed")
    .where("kind", "=", "notice")
    .select([
      sql<string>`sender ->> 'name'`.as("senderName"),
      sql<string[]>`json_agg(distinct phone collate "C")`.as("phones"),
    ])
    .groupBy("senderName")
    .execute();
  const testing = callersSenderRow(ctx)
    .innerJoin("outgoingMessages", "outgoingMessages.id", "testMessageId")
    .select(["status", "failure", "failureDetail"])
    .executeTakeFirst();
  const naming = readNotice(ctx, ctx.hall.id).then((notice) => usualSender(ctx, notice));
  const [counts, told, test, sender] = await Promise.all([counting, listing, testing, naming]);
  return {
    sender,
    counts: {
      queued: 0,
      sent: 0,
      failed: 0,
      invalid: 0,
      ...Object.fromEntries(counts.map((row) => [row.status, row.count])),
    },
    told,
    test: test ? { status: test.status, error: explainFailure(test, ctx.language) } : null,
  };
}
