import { z } from "zod";
import type { Language, Wording } from "./wording";

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 500 | 503 | 507;

export const refusalBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.number().optional(),
  }),
});
export type RefusalBody = z.infer<typeof refusalBodySchema>;

interface RefusalDetails {
  /** Reasons by the field's dotted path, such as `accounts.0.number`. */
  fields?: Record<string, Wording>;
  retryAfterSeconds?: number;
}

/** A request turned down, with a reason that a person can read. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly wording: Wording,
    readonly details: RefusalDetails = {},
  ) {
    super(wording.en);
  }

  toBody(language: Language): RefusalBody {
    const { fields, retryAfterSeconds } = this.details;
    const reasons = Object.entries(fields ?? {}).map(([path, reason]) => [path, reason[language]] as const);
    return {
      error: {
        code: this.code,
        message: this.wording[language],
        ...(fields && { fields: Object.fromEntries(reasons) }),
        ...(retryAfterSeconds !== undefined && { retryAfterSeconds }),
      },
    };
  }
}

export const signInNeeded = () =>
  new Refusal(401, "sign_in_needed", { ko: "다시 로그인해 주세요.", en: "Please sign in again." });

export const forbidden = () =>
  new Refusal(403, "forbidden", { ko: "이 작업을 할 권한이 없습니다.", en: "You don't have permission to do this." });

export const notFound = () =>
  new Refusal(404, "not_found", { ko: "요청하신 내용을 찾을 수 없습니다.", en: "We couldn't find that." });

export const hallArchived = () =>
  new Refusal(409, "hall_archived", {
    ko: "보관된 추모관은 읽기만 할 수 있습니다.",
    en: "This hall is archived and read-only.",
  });

export const tooOften = (retryAfterSeconds: number) =>
  new Refusal(
    429,
    "too_often",
    { ko: "요청이 너무 잦습니다. 잠시 후 다시 시도해 주세요.", en: "Too many requests. Please try again shortly." },
    { retryAfterSeconds },
  );

export const keyReused = () =>
  new Refusal(409, "idempotency_key_reused", {
    ko: "앞서 보낸 요청이 이미 처리되었습니다. 목록을 확인한 뒤 다시 시도해 주세요.",
    en: "This Idempotency-Key was already used for a different request.",
  });

export const serverFault = () =>
  new Refusal(500, "server_fault", {
    ko: "서버에 문제가 생겼습니다. 잠시 후 다시 시도해 주세요.",
    en: "Something went wrong on the server. Please try again shortly.",
  });
