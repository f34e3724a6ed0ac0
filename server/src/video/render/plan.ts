import { createHash } from "node:crypto";
import { FILM_SECONDS, secondsOnScreen } from "@memorial/domain";
import type { ClipFacts } from "../../lib/database/tables/video";
import { FADE_FRAMES, FPS } from "./format";

/** Raise it when the same plan should give other pixels or sound, so that cached pieces are left behind. */
const RENDERER_VERSION = 4;

// Clips are cut into runs of about this length, which spread over the cores and let other halls in between.
const RUN_FRAMES = 5 * FPS;

export interface OpeningCard {
  name: string;
  years: string;
  portrait: string | null;
}

export interface FilmItem {
  file: string;
  caption: string | null;
  clip: ClipFacts | null;
}

export type ClipShot = { type: "clip"; file: string; clip: ClipFacts; caption: string | null; frames: number };
export type Shot =
  | ClipShot
  | { type: "photo"; file: string; caption: string | null; frames: number }
  | { type: "opening"; card: OpeningCard; frames: number }
  | { type: "closing" | "black"; frames: number };

/** Frames of one shot from `start`, cross-faded into the first frames of `next` where there is one. */
export interface Segment {
  type: "segment";
  shot: Shot;
  start: number;
  frames: number;
  next?: Shot;
}

export interface Music {
  file: string;
  /** The part that repeats without a seam, in samples. */
  loop: { start: number; length: number };
}

export interface Soundtrack {
  type: "sound";
  frames: number;
  music: Music | null;
  voices: { file: string; stream: number; lufs: number; start: number; frames: number }[];
}

/** A file that is made once and cached under the hash of everything that decides its content. */
export type Piece = Segment | Soundtrack | { type: "poster"; card: OpeningCard };

export interface Cut {
  segments: Segment[];
  sound: Soundtrack;
}

const EXTENSIONS = { segment: "mp4", sound: "m4a", poster: "jpg", plate: "yuv" };

// PostgreSQL returns an object's keys in an order of its own.
const inKeyOrder = (_: string, value: unknown) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

export function cacheNameOf(content: Piece | { type: "plate"; file: string }): string {
  const hash = createHash("sha256").update(JSON.stringify([RENDERER_VERSION, content], inKeyOrder));
  return `${hash.digest("hex").slice(0, 32)}.${EXTENSIONS[content.type]}`;
}

/** A piece's rough share of the work, for the percentage. */
export function costOf(piece: Piece): number {
  if (piece.type !== "segment") return piece.type === "sound" ? piece.frames / 80 : 5;
  const weigh = ({ type }: Shot) => (type === "clip" ? 1.5 : type === "photo" ? 1 : 0.5);
  return piece.frames * (weigh(piece.shot) + (piece.next ? weigh(piece.next) : 0));
}

function shotOf({ file, caption, clip }: FilmItem): Shot {
  const frames = Math.round(secondsOnScreen(clip?.seconds) * FPS);
  return clip ? { type: "clip", file, clip, caption, frames } : { type: "photo", file, caption, frames };
}

/**
 * The frames in which a caption shows. It reaches only halfway into a cross-fade, so that two never overlap. On a long
 * clip it keeps to the first run, so that mending it encodes one piece again.
 */
export function captionSpanOf({ frames }: Shot): { from: number; to: number } {
  if (frames >= RUN_FRAMES + FADE_FRAMES) return { from: FADE_FRAMES, to: RUN_FRAMES };
  return { from: FADE_FRAMES / 2, to: frames - FADE_FRAMES / 2 };
}

/** A shot less the caption that these frames don't show, which then has no part in the segment's name. */
function seenIn(shot: Shot, start: number, end: number): Shot {
  const { from, to } = captionSpanOf(shot);
  return "caption" in shot && (end <= from || start >= to) ? { ...shot, caption: null } : shot;
}

function segmentOf(shot: Shot, start: number, end: number, next?: Shot): Segment {
  const frames = end - start;
  return { type: "segment", shot: seenIn(shot, start, end), start, frames, next: next && seenIn(next, 0, frames) };
}

/** What lies between a shot's two cross-fades. It is the same wherever the shot stands in the film. */
function bodyOf(shot: Shot): Segment[] {
  const end = shot.frames - FADE_FRAMES;
  const starts = [shot.type === "opening" ? 0 : FADE_FRAMES];
  for (let start = RUN_FRAMES; start < end - FPS; start += RUN_FRAMES) starts.push(start);
  return starts.map((start, index) => segmentOf(shot, start, starts[index + 1] ?? end));
}

const tailOf = (shot: Shot, next?: Shot) => segmentOf(shot, shot.frames - FADE_FRAMES, shot.frames, next);

function voicesOf(shot: Shot, start: number): Soundtrack["voices"] {
  if (shot.type !== "clip" || !shot.clip.sound) return [];
  return [{ file: shot.file, stream: shot.clip.sound.stream, lufs: shot.clip.sound.lufs, start, frames: shot.frames }];
}

export function planFilm(card: OpeningCard, items: FilmItem[], music: Music): Cut {
  const shots: Shot[] = [
    { type: "opening", card, frames: FILM_SECONDS.opening * FPS },
    ...items.map(shotOf),
    { type: "closing", frames: FILM_SECONDS.closing * FPS },
  ];
  const black: Shot = { type: "black", frames: FADE_FRAMES };
  const segments = shots.flatMap((shot, index) => [...bodyOf(shot), tailOf(shot, shots[index + 1] ?? black)]);
  const voices: Soundtrack["voices"] = [];
  let start = 0;
  for (const shot of shots) {
    voices.push(...voicesOf(shot, start));
    start += shot.frames - FADE_FRAMES;
  }
  return { segments, sound: { type: "sound", frames: start + FADE_FRAMES, music, voices } };
}

/** A clip on its own, for any browser. All but its first and last second are the film's own segments. */
export function planPlayable(file: string, clip: ClipFacts): Cut {
  const shot = shotOf({ file, clip, caption: null });
  return {
    segments: [segmentOf(shot, 0, FADE_FRAMES), ...bodyOf(shot), tailOf(shot)],
    sound: { type: "sound", frames: shot.frames, music: null, voices: voicesOf(shot, 0) },
  };
}
