import type { Device, Role } from "@memorial/domain";
import type { Generated } from "kysely";
import type { DefaultedInstant, Instant, OptionalInstant } from "./columns";

export interface PeopleTables {
  users: {
    id: Generated<string>;
    role: Role;
    phone: string;
    email: string | null;
    name: string | null;
    managesStaff: Generated<boolean>;
    deactivatedAt: OptionalInstant;
    createdAt: DefaultedInstant;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    pushToken: string | null;
    device: Generated<Device>;
    createdAt: Instant;
    lastSeenAt: Instant;
    expiresAt: Instant;
  };
  codeChallenges: {
    key: string;
    codeHash: string | null;
    codeExpiresAt: OptionalInstant;
    wrongTries: Generated<number>;
    lockedUntil: OptionalInstant;
    wrongThisWeek: Generated<number>;
    weekEndsAt: OptionalInstant;
  };
  funeralHome: { singleton: Generated<true>; name: string; address: string; phone: string };
}
