import type { Generated, GeneratedAlways } from "kysely";
import type { Instant } from "./columns";

export interface CondolenceTables {
  condolences: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    kind: "message" | "inperson" | "remote";
    name: string;
    phone: string | null;
    phoneFromGuest: Generated<boolean>;
    relation: string | null;
    body: string | null;
    hidden: Generated<boolean>;
    familyOnly: Generated<boolean>;
    recordedBy: string | null;
    createdAt: Instant;
    byGuest: GeneratedAlways<boolean>;
    searchText: GeneratedAlways<string>;
  };
  condolenceBookmarks: {
    hallId: string;
    userId: string;
    tab: "message" | "visit";
    seenSeq: number;
  };
}
