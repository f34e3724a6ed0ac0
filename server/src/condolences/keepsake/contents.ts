import {
  groupMourners,
  noticeFacts,
  type Condolence,
  type KeepsakeFormat,
  type Language,
  type Notice,
} from "@memorial/domain";

/** A stored file, and its name inside the ZIP. */
export interface KeptFile {
  path: string;
  name: string;
  bytes: number;
  caption: string | null;
  isVideo: boolean;
}

export interface KeptMedia {
  portrait?: KeptFile;
  video?: KeptFile;
  album: KeptFile[];
  /** Files that the server has lost. They don't hold back the rest. */
  missing: string[];
}

/** What the server hands to the process that writes a keepsake. */
export interface KeepsakeOrder {
  format: KeepsakeFormat;
  language: Language;
  databaseUrl: string;
  madeAt: string;
  notice: Notice;
  media: KeptMedia;
}

export interface KeepsakeContents extends Omit<KeepsakeOrder, "format" | "databaseUrl"> {
  /** Oldest first. */
  records: Condolence[];
}

/** "1941. 3. 2. – 2027. 1. 5." and the age, as far as the notice gives them. */
export function lifeSpanOf({ birthDate, deathDate, age }: Notice): string {
  const dotted = (day: string) => `${day.split("-").map(Number).join(". ")}.`;
  const dates = deathDate && [birthDate, deathDate].flatMap((day) => (day ? dotted(day) : [])).join(" – ");
  return [dates, age !== null && `향년 ${age}세`].filter(Boolean).join("  ·  ");
}

export const filesOf = ({ portrait, video, album }: KeptMedia): KeptFile[] =>
  [portrait, video, ...album].filter((file) => file !== undefined);

/** The notice's labelled lines that are worth keeping: what is known, and the mourners. */
export function noticeLinesOf(notice: Notice): { label: string; value: string; opensGroup?: boolean }[] {
  const family = groupMourners(notice.mourners).map(({ relation, mourners }, index) => ({
    opensGroup: index === 0,
    label: relation || "상주",
    value: mourners.map(({ name }) => name).join(", "),
  }));
  const schedule = notice.schedule ? [{ label: "일정", value: notice.schedule }] : [];
  return [...noticeFacts(notice).filter(({ known }) => known), ...schedule, ...family];
}
