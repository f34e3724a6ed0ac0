import {
  DONE,
  forbidden,
  getCorrectionOffer,
  getSendingSummary,
  groupBy,
  listNoticeSends,
  mergeRecipients,
  noCorrectionDue,
  pageOf,
  refusalForRecipients,
  reportDelivery,
  retryNoticeSends,
  sendCorrection,
  sendNotice,
  sendTestNotice,
  wholeList,
  type NoticeSend,
} from "@memorial/domain";
import { failureInReport, reportSignature } from "../lib/gateways/kannel";
import { route } from "../lib/http";
import { concludeMessage, queueMessages } from "../lib/outgoing";
import { sameSecret } from "../lib/secrets";
import { readNotice } from "../notice";
import { dueCorrection } from "./correction";
import { dispatch, lockPublishedNotice, spendTexts, textOf } from "./dispatch";
import { noticeSendOf, readLatestSends } from "./rows";
import { readCaller, remember, settleSender } from "./sender";
import { readSummary } from "./summary";

export const sendingRoutes = [
  route(sendNotice, "notice.send", async (ctx) => {
    const recipients = mergeRecipients(ctx.body.recipients);
    const refusal = refusalForRecipients(recipients);
    if (refusal) throw refusal;
    const notice = await lockPublishedNotice(ctx);
    const sender = await settleSender(ctx, notice, ctx.body.sender);
    return wholeList(await dispatch(ctx, notice, { ...ctx.body, kind: "notice", sender, changed: [], recipients }));
  }),

  route(listNoticeSends, "hall.read", async (ctx) => {
    const { limit } = ctx.query;
    const rows = await readLatestSends(ctx, { ...ctx.query, limit: limit + 1 });
    return pageOf(
      rows.map((row) => noticeSendOf(row, ctx.language)),
      limit,
    );
  }),

  // The text is written afresh, under its first sender's name: the old one may hold a stale time or link.
  route(retryNoticeSends, "notice.send", async (ctx) => {
    const notice = await lockPublishedNotice(ctx);
    const wanted = await readLatestSends(ctx, { status: "failed", ids: ctx.body.sendIds });
    const retried: NoticeSend[] = [];
    for (const recipients of groupBy(wanted, (send) => send.batchId).values())
      retried.push(...(await dispatch(ctx, notice, { ...recipients[0]!, recipients })));
    return wholeList(retried);
  }),

  route(sendTestNotice, "notice.send", async (ctx) => {
    const notice = await lockPublishedNotice(ctx);
    const sender = await settleSender(ctx, notice, ctx.body.sender);
    const text = await textOf(ctx, notice, { kind: "notice", sender, changed: [] });
    const { phone } = await readCaller(ctx);
    await spendTexts(ctx, 1);
    const purpose = { hallId: ctx.hall.id, topic: "sends", urgent: true } as const;
    const [testMessageId] = await queueMessages(ctx, [{ to: phone, text }], purpose);
    if (testMessageId) await remember(ctx, { testMessageId });
    return DONE;
  }),

  route(getSendingSummary, "hall.read", readSummary),

  route(getCorrectionOffer, "hall.read", async (ctx) => {
    const notice = await readNotice(ctx, ctx.hall.id);
    const due = notice.state === "published" ? await dueCorrection(ctx, notice) : null;
    if (!due) return { count: 0, changed: [], text: null };
    return { count: due.count, changed: due.changed, text: await textOf(ctx, notice, due) };
  }),

  route(sendCorrection, "notice.send", async (ctx) => {
    const notice = await lockPublishedNotice(ctx);
    const due = await dueCorrection(ctx, notice);
    if (!due) throw noCorrectionDue();
    return wholeList(await dispatch(ctx, notice, { ...ctx.body, ...due, recipients: await due.readRecipients() }));
  }),

  // Kannel reports only by GET. The address is known to it alone, and a repeat changes nothing.
  route(reportDelivery, "anyone", async (ctx) => {
    const { message, signature, status } = ctx.query;
    if (!sameSecret(signature, reportSignature(ctx, message))) throw forbidden();
    const failure = failureInReport(status);
    if (failure) await concludeMessage(ctx, message, failure);
    return DONE;
  }),
];
