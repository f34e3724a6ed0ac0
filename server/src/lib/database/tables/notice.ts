import type { Account, EditStamp, Faith, Moment, Mourner, RoomState, Sex } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultedJson, Instant, Json, OptionalInstant, OptionalJson } from "./columns";

export interface NoticeTables {
  notices: {
    id: Generated<string>;
    hallId: string;
    portraitKey: string | null;
    title: Generated<string>;
    age: number | null;
    birthDate: string | null;
    deathDate: string | null;
    sex: Sex | null;
    faith: Generated<Faith>;
    roomState: Generated<RoomState>;
    encoffining: OptionalJson<Moment>;
    departure: OptionalJson<Moment>;
    restingPlace: Generated<string>;
    schedule: Generated<string>;
    mourners: DefaultedJson<Mourner[]>;
    accounts: DefaultedJson<Account[]>;
    message: Generated<string>;
    declinesVisits: Generated<boolean>;
    declinesMoney: Generated<boolean>;
    declinesWreaths: Generated<boolean>;
    videoId: string | null;
    state: Generated<"draft" | "published">;
    publicSlug: string;
    firstPublishedAt: OptionalInstant;
    extendedUntil: string | null;
    stamps: DefaultedJson<[string, EditStamp][]>;
    updatedAt: Instant;
  };
  accountChanges: {
    seq: GeneratedAlways<number>;
    hallId: string;
    userId: string;
    before: OptionalJson<Account>;
    after: OptionalJson<Account>;
    at: Instant;
  };
  replacedEdits: { hallId: string; loserId: string; key: string; value: Json<unknown>; winnerId: string; at: Instant };
}
