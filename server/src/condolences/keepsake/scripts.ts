// The book's other scripts: those of the languages that guests from abroad write most.
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { packagePath } from "../../lib/package-path";

const file = (name: string) => packagePath(`assets/fonts/scripts/${name}.ttf`);

export const SCRIPT_FONT_FILES = {
  chinese: file("NotoSerifSC-Medium"),
  thai: file("NotoSansThai-Regular"),
  khmer: file("NotoSansKhmer-Regular"),
  devanagari: file("NotoSansDevanagari-Regular"),
  arabic: file("NotoSansArabic-Regular"),
};

/** A stretch of letters whose shapes depend on their neighbours. */
const JOINED = /(\p{sc=Thai}+|\p{sc=Khmer}+|\p{scx=Devanagari}+|(?:(?=[\p{L}\p{M}])\p{scx=Arabic})+)/u;
// Anything longer might not fit on a line.
const LONGEST_WORD = 24;

let words: Intl.Segmenter | undefined;

/** What is shaped as one: a character, or in a joined script a word. Thai and Khmer put no spaces between theirs. */
export function unitsOf(text: string): string[] {
  return text.split(JOINED).flatMap((stretch, index) => {
    if (index % 2 === 0) return [...splitGraphemes(stretch)];
    words ??= new Intl.Segmenter("th", { granularity: "word" });
    return [...words.segment(stretch)].flatMap(({ segment }) =>
      segment.length > LONGEST_WORD ? [...splitGraphemes(segment)] : segment,
    );
  });
}

export type Direction = "leftwards" | "rightwards" | "either";

export const directionOf = (unit: string): Direction =>
  /^[\p{P} ]/u.test(unit) ? "either" : /^(?!\p{N})\p{scx=Arabic}/u.test(unit) ? "leftwards" : "rightwards";

/** Turns round each run of right-to-left words in a line, with the spaces and punctuation between them. */
export function inVisualOrder<Unit extends { direction: Direction }>(line: Unit[]): Unit[] {
  const shown = [...line];
  for (let first = 0; first < line.length; first++) {
    if (line[first]?.direction !== "leftwards") continue;
    let last = first;
    for (let next = first; next < line.length && line[next]?.direction !== "rightwards"; next++)
      if (line[next]?.direction === "leftwards") last = next;
    shown.splice(first, last - first + 1, ...line.slice(first, last + 1).reverse());
    first = last;
  }
  return shown;
}
