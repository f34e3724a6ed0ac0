import type { MediaKind, MusicId, RenderFailure, VideoState } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { DefaultedJson, Instant, OptionalInstant, OptionalJson } from "./columns";

/** What the renderer needs to know about a clip. */
export interface ClipFacts {
  stream: number;
  seconds: number;
  /** As it is shown: upright, in square pixels. */
  width: number;
  height: number;
  matrix: string;
  primaries: string;
  transfer: string;
  interlaced: boolean;
  /** Whether a seek lands on a key frame. */
  indexed: boolean;
  sound: { stream: number; lufs: number } | null;
}

/** An item as a video holds it, whatever happens to the hall's media afterwards. */
export interface ItemSnapshot {
  id: string;
  key: string;
  fileName: string;
  caption: string | null;
  clip: ClipFacts | null;
}

export interface OpeningSnapshot {
  name: string;
  years: string;
  portraitKey: string | null;
}

export interface VideoTables {
  mediaItems: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    kind: MediaKind;
    storageKey: string | null;
    sourceKey: string | null;
    thumbnailKey: string;
    uploadSha256: string;
    fileName: string;
    width: number;
    height: number;
    takenAt: OptionalInstant;
    clip: OptionalJson<ClipFacts>;
    durationSec: number | null;
    caption: string | null;
    order: number;
    createdAt: Instant;
  };
  videoSources: { videoId: string; fileKey: string };
  memorialVideos: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    itemIds: string[];
    items: DefaultedJson<ItemSnapshot[]>;
    opening: DefaultedJson<OpeningSnapshot>;
    price: Generated<number>;
    progress: Generated<number>;
    musicId: MusicId;
    state: Generated<VideoState>;
    outputKey: string | null;
    posterKey: string | null;
    error: OptionalJson<RenderFailure>;
    createdAt: Instant;
  };
}
