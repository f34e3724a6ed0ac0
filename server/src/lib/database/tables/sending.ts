import type { Generated, GeneratedAlways } from "kysely";
import type { Instant } from "./columns";

export interface SendingTables {
  noticeSends: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    noticeId: string;
    phone: string;
    name: string | null;
    messageId: string;
    createdAt: Instant;
  };
}
