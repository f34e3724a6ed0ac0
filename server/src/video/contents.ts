import { lifeYearsOf, type MusicId } from "@memorial/domain";
import type { Context } from "../lib/context";
import type { ItemSnapshot, OpeningSnapshot } from "../lib/database/tables/video";
import { storedPath } from "../lib/storage";
import { sourceKeyOf, type MediaRow } from "./media";
import { musicOf } from "./music";
import { planFilm, type Cut, type Piece } from "./render/plan";

/** Everything that decides a film. */
export interface Contents {
  opening: OpeningSnapshot;
  items: ItemSnapshot[];
  musicId: MusicId;
}

export function snapshotOf(row: MediaRow): ItemSnapshot {
  const { id, fileName, caption, clip } = row;
  return { id, key: sourceKeyOf(row), fileName, caption, clip };
}

/** What the opening card would show now, and which video the notice plays. */
export async function readNoticeFacts({ db }: Context, hallId: string) {
  const { deceasedName, portraitKey, videoId, ...dates } = await db
    .selectFrom("halls")
    .innerJoin("notices", "notices.hallId", "halls.id")
    .where("halls.id", "=", hallId)
    .select(["deceasedName", "portraitKey", "birthDate", "deathDate", "videoId"])
    .executeTakeFirstOrThrow();
  const opening: OpeningSnapshot = { name: deceasedName, years: lifeYearsOf(dates), portraitKey };
  return { opening, noticeVideoId: videoId };
}

export function planOf({ settings }: Context, { opening, items, musicId }: Contents): Cut & { poster: Piece } {
  const { name, years, portraitKey } = opening;
  const card = { name, years, portrait: portraitKey && storedPath(settings, portraitKey) };
  const shown = items.map(({ key, caption, clip }) => ({ file: storedPath(settings, key), caption, clip }));
  return { ...planFilm(card, shown, musicOf(musicId)), poster: { type: "poster", card } };
}
