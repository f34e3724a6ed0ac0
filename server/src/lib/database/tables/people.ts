import type { Role } from "@memorial/domain";
import type { Generated } from "kysely";
import type { DefaultedInstant, Instant, OptionalInstant } from "./columns";

export interface PeopleTables {
  users: {
    id: Generated<string>;
    role: Role;
    phone: string;
    email: string | null;
    name: string | null;
    deactivatedAt: OptionalInstant;
    createdAt: DefaultedInstant;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    pushToken: string | null;
    createdAt: Instant;
    expiresAt: Instant;
  };
  funeralHome: { singleton: Generated<true>; name: string; address: string; phone: string };
}
