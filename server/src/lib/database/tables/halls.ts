import type { FactEdits, HallStatus, Role, Wording } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultedJson, Instant, Json } from "./columns";

export interface HallTables {
  halls: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    deceasedName: string;
    room: string;
    startDate: string;
    endDate: string;
    factEdits: DefaultedJson<FactEdits>;
    status: Generated<HallStatus>;
    ownerUserId: string;
    createdBy: string;
    createdAt: Instant;
  };
  hallMembers: { hallId: string; userId: string; role: Role };
  hallHistory: {
    seq: GeneratedAlways<number>;
    hallId: string;
    userId: string | null;
    subject: "members" | "publishing" | "accounts" | "hiding" | "gifts" | "status";
    summary: Json<Wording>;
    at: Instant;
  };
}
