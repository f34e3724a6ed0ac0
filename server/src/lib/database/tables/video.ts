import type { Wording } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { Instant, OptionalJson } from "./columns";

export interface VideoTables {
  mediaItems: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    kind: "photo" | "video" | "onsite";
    storageKey: string;
    durationSec: number | null;
    caption: string | null;
    order: number;
    createdAt: Instant;
  };
  memorialVideos: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    itemIds: string[];
    musicId: string;
    state: Generated<"queued" | "rendering" | "ready" | "failed">;
    outputKey: string | null;
    posterKey: string | null;
    error: OptionalJson<Wording>;
    createdAt: Instant;
  };
}
