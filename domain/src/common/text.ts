import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";
import { because } from "./validation";

// Control codes, direction overrides and half surrogates: invisible, and unsafe in a database or a page.
const UNPRINTABLE = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069\uFEFF\uD800-\uDFFF]/gu;

// A word processor's soft break and page break too.
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Not a space, a zero-width mark, or the Hangul filler that passes for a blank name.
const VISIBLE = /[^\s\u00AD\u115F\u1160\u200B-\u200F\u2060-\u2064\u2800\u3164\uFE00-\uFE0F\uFFA0]/;
// The longest emoji takes 15 code units. Anything longer is a pile of combining marks.
const MOST_UNITS_A_CHARACTER = 16;

/** Characters as a reader counts them: a syllable or an emoji is one, however it was composed. */
export const countCharacters = (text: string): number => countGraphemes(text);

// Normalising sorts a pile of combining marks in quadratic time. No language stacks more than Unicode's own bound of 30.
const PILE = /([\p{M}\uFF9E\uFF9F]{30})[\p{M}\uFF9E\uFF9F]+/gu;

/** `normalize` for text from outside, whose length is not yet known to be small. */
export const normalised = (text: string, form: "NFC" | "NFKC"): string => text.replace(PILE, "$1").normalize(form);

export function tidyParagraphs(text: string): string {
  const tidied = normalised(text.replace(LINE_BREAK, "\n").replace(UNPRINTABLE, ""), "NFC").trim();
  return VISIBLE.test(tidied) ? tidied : "";
}

export const tidyLine = (text: string): string => tidyParagraphs(text).replace(/\s+/g, " ");

function limitedText(tidy: (text: string) => string, most: number) {
  const fits = (text: string) =>
    text.length <= most || (text.length <= most * MOST_UNITS_A_CHARACTER && countCharacters(text) <= most);
  const shown = most.toLocaleString("en-US");
  return z
    .string()
    .overwrite(tidy)
    .refine(fits, because({ ko: `${shown}자까지 쓸 수 있습니다.`, en: `Use at most ${shown} characters.` }))
    .meta({ description: `At most ${shown} characters` });
}

/** One line of a person's text, tidied. Add `.min(1)` where it is required. */
export const line = (mostCharacters: number) => limitedText(tidyLine, mostCharacters);

/** A person's text with its line breaks, tidied. */
export const paragraphs = (mostCharacters: number) => limitedText(tidyParagraphs, mostCharacters);
