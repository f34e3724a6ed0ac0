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

export const statusColumn = sql<NoticeSendStatus>`coalesce(outgoing_messages.status, 'invalid')`;

export const sendsOf = ({ db, hall }: HallContext) =>
  db
    .selectFrom("noticeSends")
    .innerJoin("noticeBatches", "noticeBatches.id", "noticeSends.batchId")
    .leftJoin("outgoingMessages", "outgoingMessages.id", "noticeSends.messageId")
    .where("noticeSends.hallId", "=", hall.id);

export const latestSendsOf = (ctx: HallContext) =>
  sendsOf(ctx)
    .where("latest", "=", true)
    .select(["noticeSends.id", "noticeSends.seq", "noticeId", "batchId", "phone", "name", "kind", "sender", "changed"])
    .select(["failure", "failureDetail", "sentAt", statusColumn.as("status")])
    .orderBy("noticeSends.seq", "desc");
type SendRow = Awaited<ReturnType<ReturnType<typeof latestSendsOf>["executeTakeFirstOrThrow"]>>;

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
