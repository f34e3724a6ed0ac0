import { Refusal } from "../common";
import { LIMITS } from "../limits";
import type { Notice } from "../notice";
import { isReachable, type Recipient } from "../recipients";

export function refusalToSend({ state }: Pick<Notice, "state">): Refusal | null {
  if (state === "published") return null;
  return new Refusal(409, "notice_not_published", {
    ko: "부고를 먼저 게시해 주세요.",
    en: "Publish the notice before you send it.",
  });
}

/** Takes a merged list. Invalid entries don't count, since nothing is sent to them. */
export function refusalForRecipients(merged: readonly Recipient[]): Refusal | null {
  const count = merged.filter(isReachable).length;
  if (count <= LIMITS.noticeRecipients) return null;
  const wording = {
    ko: `한 번에 ${LIMITS.noticeRecipients}명까지 보낼 수 있습니다. 지금은 ${count}명입니다.`,
    en: `You can send to ${LIMITS.noticeRecipients} people at a time. This list has ${count}.`,
  };
  return new Refusal(400, "too_many_recipients", wording, { fields: { recipients: wording } });
}

export const textChanged = () =>
  new Refusal(409, "text_changed", {
    ko: "그사이 부고 내용이 바뀌어 보내지 않았습니다. 바뀐 문자를 확인한 뒤 다시 보내 주세요.",
    en: "The notice changed in the meantime, so nothing was sent. Check the new text and send it again.",
  });

export const noCorrectionDue = () =>
  new Refusal(409, "no_correction_due", {
    ko: "정정 문자를 보낼 분이 없습니다. 다른 가족이 이미 보냈을 수 있습니다.",
    en: "Nobody needs a correction. Someone else may have sent it already.",
  });

export function sendingCeilingReached(retryAfterSeconds: number): Refusal {
  const [most, days] = [LIMITS.noticeTextsAHall.toLocaleString("en-US"), LIMITS.noticeTextDays];
  const wording = {
    ko: `추모관 한 곳에서 ${days}일 동안 보낼 수 있는 문자 ${most}건을 넘습니다. 링크를 복사해 직접 보내 주세요.`,
    en: `A hall can send ${most} texts in ${days} days, and this would pass that. Share the link from your own phone.`,
  };
  return new Refusal(429, "sending_ceiling", wording, { retryAfterSeconds });
}
