import type { Generated } from "kysely";
import type { Instant, OptionalInstant } from "./columns";

export interface MonitorTables {
  displays: {
    id: Generated<string>;
    hallId: string;
    pairCode: string | null;
    codeExpiresAt: OptionalInstant;
    confirmedPrice: Generated<number>;
    tokenHash: string | null;
    lastSeen: OptionalInstant;
    createdAt: Instant;
  };
}
