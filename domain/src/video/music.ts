import { z } from "zod";
import type { Wording } from "../common";

export const musicIdSchema = z.enum([
  "quiet-morning",
  "spring-remembered",
  "going-home",
  "arirang",
  "amazing-grace",
  "lotus-pond",
]);
export type MusicId = z.infer<typeof musicIdSchema>;

/** Preselected, and suits any faith. */
export const DEFAULT_MUSIC_ID: MusicId = "quiet-morning";

export const MUSIC: Readonly<Record<MusicId, { title: Wording; description: Wording }>> = {
  "quiet-morning": {
    title: { ko: "고요한 아침", en: "Quiet Morning" },
    description: { ko: "잔잔한 피아노", en: "Gentle piano" },
  },
  "spring-remembered": {
    title: { ko: "그리운 봄날", en: "A Spring Long Ago" },
    description: { ko: "따뜻한 피아노와 현악", en: "Warm piano and strings" },
  },
  "going-home": {
    title: { ko: "꿈속의 고향", en: "Going Home" },
    description: { ko: "드보르자크의 선율, 피아노와 현악", en: "Dvořák's melody, on piano and strings" },
  },
  arirang: {
    title: { ko: "아리랑", en: "Arirang" },
    description: { ko: "우리 민요, 느린 피아노", en: "The Korean folk song, on slow piano" },
  },
  "amazing-grace": {
    title: { ko: "나 같은 죄인 살리신", en: "Amazing Grace" },
    description: { ko: "찬송가, 피아노와 현악", en: "The hymn, on piano and strings" },
  },
  "lotus-pond": {
    title: { ko: "연꽃 핀 못가", en: "Lotus Pond" },
    description: { ko: "명상하듯 고요한 하프", en: "Still, meditative harp" },
  },
};

export const musicTrackSchema = z.object({
  id: musicIdSchema,
  title: z.string(),
  description: z.string(),
  url: z.string(),
});
export type MusicTrack = z.infer<typeof musicTrackSchema>;
