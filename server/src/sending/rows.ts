import {
  PHONE_PROBLEMS,
  readPhone,
  SEND_FAILURES,
  type Language,
  type NoticeSend,
  type NoticeSendStatus,
  type SendFailure,
} from "@memorial/domain";
import { sql } from "kysely";
import type { HallContext } from "../lib/http";
import { messagesThatAre } from "../lib/outgoing";

export const statusOfSend = ({ hall }: HallContext) => sql<NoticeSendStatus>`case
  when message_id is null then 'invalid'
  when message_id in ${messagesThatAre("queued", hall.id)} then 'queued'
  when message_id in ${messagesThatAre("failed", hall.id)} then 'failed'
  else 'sent' end`;

export const sendsOf = ({ db, hall }: HallContext) => db.selectFrom("noticeSends").where("hallId", "=", hall.id);

interface Choice {
  status?: NoticeSendStatus;
  ids?: string[];
  cursor?: string;
  limit?: number;
}

/** Each number's latest send, newest first. They are chosen before they are joined, whatever the planner believes. */
export function readLatestSends(ctx: HallContext, { status, ids, cursor, limit }: Choice) {
  let sends = sendsOf(ctx).where("latest", "=", true).selectAll().orderBy("seq", "desc");
  if (status) sends = sends.where(statusOfSend(ctx), "=", status);
  if (ids) sends = sends.where("id", "=", sql<string>`any(${ids})`);
  if (cursor) sends = sends.where("seq", "<", Number(cursor));
  if (limit) sends = sends.limit(limit);
  return ctx.db
    .selectFrom(sends.as("sends"))
    .innerJoin("noticeBatches", "noticeBatches.id", "batchId")
    .leftJoin("outgoingMessages", "outgoingMessages.id", "messageId")
    .select(["sends.id", "seq", "noticeId", "batchId", "phone", "name", "kind", "sender", "changed"])
    .select(["failure", "failureDetail", "sentAt", sql<NoticeSendStatus>`coalesce(status, 'invalid')`.as("status")])
    .orderBy("seq", "desc")
    .execute();
}
type SendRow = Awaited<ReturnType<typeof readLatestSends>>[number];

export function explainFailure(
  { failure, failureDetail }: { failure: SendFailure | null; failureDetail: string | null },
  language: Language,
): string | null {
  return failure && SEND_FAILURES[failure][language] + (failureDetail ? ` (${failureDetail})` : "");
}

export function explainNumber(phone: string, language: Language): string | null {
  const { problem } = readPhone(phone);
  return problem && PHONE_PROBLEMS[problem][language];
}

export const noticeSendOf = (row: SendRow, language: Language): NoticeSend & { seq: number } => ({
  ...row,
  senderName: row.sender.name,
  error: row.status === "invalid" ? explainNumber(row.phone, language) : explainFailure(row, language),
  sentAt: row.status === "sent" ? row.sentAt : null,
});
