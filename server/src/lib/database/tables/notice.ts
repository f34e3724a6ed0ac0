import type { Faith, Sex } from "@memorial/domain";
import type { Generated } from "kysely";
import type { DefaultedJson, Instant } from "./columns";

export interface NoticeTables {
  notices: {
    id: Generated<string>;
    hallId: string;
    portraitKey: string | null;
    birthDate: string | null;
    deathDate: string | null;
    sex: Sex | null;
    faith: Generated<Faith>;
    schedule: Generated<string>;
    mourners: DefaultedJson<{ name: string; relation: string }[]>;
    accounts: DefaultedJson<{ bank: string; number: string; holder: string }[]>;
    message: Generated<string>;
    videoId: string | null;
    state: Generated<"draft" | "published">;
    publicSlug: string;
    updatedAt: Instant;
  };
}
