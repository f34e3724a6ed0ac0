import type { FactEdits, HallStatus, HistorySubject, Role, Wording } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultedJson, Instant, Json, OptionalInstant } from "./columns";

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
    handedTo: string | null;
    createdAt: Instant;
  };
  hallMembers: {
    hallId: string;
    userId: string;
    role: Role;
    alsoFamily: Generated<boolean>;
    invitedName: string | null;
    invitedBy: string | null;
    invitationId: string | null;
    firstOpenedAt: OptionalInstant;
    seq: GeneratedAlways<number>;
  };
  hallHistory: {
    seq: GeneratedAlways<number>;
    hallId: string;
    userId: string | null;
    subject: HistorySubject;
    summary: Json<Wording>;
    at: Instant;
  };
}
