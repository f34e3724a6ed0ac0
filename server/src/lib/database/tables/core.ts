import type { Alert, LiveTopic, SendFailure, SendStatus } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultedInstant, Instant, OptionalInstant } from "./columns";

export interface CoreTables {
  files: { key: string; sha256: string; bytes: number; storedAt: DefaultedInstant };
  idempotencyKeys: { keyHash: string; requestHash: string; sealedAnswer: string | null; createdAt: Instant };
  allowances: { key: string; spent: number; resetsAt: Instant };
  alerts: { seq: GeneratedAlways<number>; hallId: string; alert: Alert; createdAt: Instant };
  outgoingMessages: {
    id: string;
    hallId: string | null;
    topic: LiveTopic | null;
    channel: "sms" | "email";
    recipient: string;
    subject: string | null;
    sealedText: string;
    status: Generated<SendStatus>;
    failure: SendFailure | null;
    failureDetail: string | null;
    handedOverAt: OptionalInstant;
    sentAt: OptionalInstant;
    createdAt: Instant;
  };
}
