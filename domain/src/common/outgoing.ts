import { z } from "zod";
import type { Wording } from "./wording";

/** The state of a text or an e-mail that the server sends. */
export const sendStatusSchema = z.enum(["queued", "sent", "failed"]);
export type SendStatus = z.infer<typeof sendStatusSchema>;

export const SEND_FAILURES = {
  refused: { ko: "문자 발송 서버가 거절했습니다.", en: "The gateway refused the message." },
  undelivered: { ko: "받는 분께 전달되지 않았습니다.", en: "The carrier couldn't deliver the message." },
  unreachable: { ko: "문자 발송 서버에 오래도록 연결하지 못했습니다.", en: "The gateway stayed out of reach." },
  unconfirmed: {
    ko: "발송되었는지 확인하지 못했습니다. 받으셨는지 확인한 뒤 다시 보내 주세요.",
    en: "Sending was not confirmed. Check whether it arrived before you send it again.",
  },
} satisfies Record<string, Wording>;
export type SendFailure = keyof typeof SEND_FAILURES;
