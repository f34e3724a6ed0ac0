import { refusalBodySchema } from "@memorial/domain";
import { i18n } from "@/locales";

type Mishap = "offline" | "timedOut" | "unreachable" | "cancelled" | "notPicked" | "unexpected";

interface Details {
  status?: number;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** Why a call failed. `message` is ready to show; `code` is the server's, or names what went wrong on the way. */
export class CallError extends Error {
  readonly status: number | undefined;
  /** The server's reasons by dotted field path. */
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: Mishap | (string & {}),
    message: string,
    details: Details = {},
  ) {
    super(message);
    this.status = details.status;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  /** The same request may yet succeed. */
  get retryable(): boolean {
    return this.status === undefined || this.status >= 500 || this.status === 429;
  }
}

export const mishap = (code: Mishap): CallError => new CallError(code, i18n.t(code));

export const toCallError = (error: unknown): CallError => (error instanceof CallError ? error : mishap("unexpected"));

/** An answer that is not in our server's shape came from a proxy or a Wi-Fi portal, and decides nothing. */
export function errorFromAnswer(status: number, body: unknown): CallError {
  const refusal = refusalBodySchema.safeParse(body);
  if (!refusal.success) return mishap("unreachable");
  const { code, message, ...details } = refusal.data.error;
  return new CallError(code, message, { status, ...details });
}
