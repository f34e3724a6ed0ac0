import {
  arrangementsOf,
  changesSince,
  correctionText,
  getCorrectionOffer,
  getSendingSummary,
  likelySender,
  listNoticeSends,
  mergeRecipients,
  noCorrectionDue,
  noticeSendStatusSchema,
  PHONE_PROBLEMS,
  readPhone,
  refusalForRecipients,
  refusalToSend,
  sendCorrection,
  sendNotice,
  wholeList,
  type NoticeSend,
  type Recipient,
} from "@memorial/domain";
import { routesAbout, type HallCall } from "../route";
import { countBy, newRow, now, page, refuseIf, type Hall, type Store } from "../store";
import { noticeOf } from "./notice";

const route = routesAbout("sends");

const senderOf = (call: HallCall) => likelySender(call.hall.notice, { ...call.person, standing: call.standing });
const reached = (hall: Hall) => hall.sends.filter(({ status }) => status !== "invalid");

function queueTexts(call: HallCall, recipients: Recipient[], kind: NoticeSend["kind"], senderName: string) {
  const notice = noticeOf(call);
  refuseIf(refusalToSend(notice));
  const sends = recipients.map(({ phone, name }): Hall["sends"][number] => {
    const { problem } = readPhone(phone);
    return {
      ...newRow(),
      noticeId: notice.id,
      phone,
      name: name ?? null,
      kind,
      senderName,
      sentAt: null,
      told: arrangementsOf(notice),
      status: problem ? "invalid" : "queued",
      error: problem && PHONE_PROBLEMS[problem][call.language],
    };
  });
  const others = call.hall.sends.filter((earlier) => !sends.some(({ phone }) => phone === earlier.phone));
  call.hall.sends = [...sends.toReversed(), ...others];
  return wholeList(sends);
}

function correctionDue(call: HallCall) {
  const arrangements = arrangementsOf(noticeOf(call));
  const outdated = reached(call.hall).filter(({ told }) => changesSince(told, arrangements).length > 0);
  return { outdated, changed: [...new Set(outdated.flatMap(({ told }) => changesSince(told, arrangements)))] };
}

export function advanceSends(store: Store, hall: Hall) {
  const queued = hall.sends.filter(({ status }) => status === "queued");
  for (const send of queued) Object.assign(send, { status: "sent", sentAt: now() });
  if (queued.length > 0) store.publish(hall, "sends");
}

export const sendingRoutes = [
  route(sendNotice, "notice.send", (call) => {
    const recipients = mergeRecipients(call.body.recipients);
    refuseIf(refusalForRecipients(recipients));
    return queueTexts(call, recipients, "notice", (call.body.sender ?? senderOf(call)).name);
  }),
  route(listNoticeSends, "hall.read", ({ hall, query }) =>
    page(
      hall.sends.filter(({ status }) => !query.status || status === query.status),
      query,
    ),
  ),
  route(getSendingSummary, "hall.read", (call) => ({
    sender: senderOf(call),
    counts: countBy(noticeSendStatusSchema.options, call.hall.sends),
    told: reached(call.hall).map(({ senderName, phone }) => ({ senderName, phones: [phone] })),
    test: null,
  })),
  route(getCorrectionOffer, "hall.read", (call) => {
    const { outdated, changed } = correctionDue(call);
    const text = outdated.length > 0 ? correctionText(noticeOf(call), changed, call.person.phone).text : null;
    return { count: outdated.length, changed, text };
  }),
  route(sendCorrection, "notice.send", (call) => {
    const { outdated } = correctionDue(call);
    if (outdated.length === 0) throw noCorrectionDue();
    return queueTexts(call, outdated, "correction", "");
  }),
];
