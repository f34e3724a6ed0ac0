import type { Arrangements, NoticeSend, Sender } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { Instant, Json, OptionalJson } from "./columns";

export interface SendingTables {
  noticeBatches: {
    id: Generated<string>;
    hallId: string;
    userId: string;
    kind: NoticeSend["kind"];
    sender: Json<Sender>;
    arrangements: Json<Arrangements>;
    changed: Json<string[]>;
    createdAt: Instant;
  };
  noticeSends: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    noticeId: string;
    batchId: string;
    phone: string;
    name: string | null;
    messageId: string | null;
    latest: Generated<boolean>;
  };
  noticeSenders: {
    hallId: string;
    userId: string;
    sender: OptionalJson<Sender>;
    testMessageId: string | null;
  };
}
