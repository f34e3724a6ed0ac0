import { normalisePhone } from "../recipients";
import type { Condolence } from "./condolence";

const INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ".normalize("NFKC");
const FIRST_SYLLABLE = 0xac00;
const SYLLABLES_AN_INITIAL = 21 * 28;
const MOST_TERMS = 8;

/** One word of a search. A record matches it by any one of these. */
export interface SearchTerm {
  /** Sought in the name, relation and body, as NFKC without spaces, in either case. */
  words: string;
  /** Sought in the number. */
  digits?: string;
  /** A regular expression for the name, where the word has bare initials, as in ㄱㅊㅅ or a half-typed 김철ㅅ. */
  namePattern?: string;
}

function syllablesStartingWith(letter: string): string {
  const index = INITIALS.indexOf(letter);
  if (index < 0) return letter;
  const first = FIRST_SYLLABLE + index * SYLLABLES_AN_INITIAL;
  return `[${String.fromCharCode(first)}-${String.fromCharCode(first + SYLLABLES_AN_INITIAL - 1)}]`;
}

function termOf(typed: string): SearchTerm {
  const words = typed.normalize("NFKC");
  const digits = /^[\d().-]+$/.test(words) ? words.replace(/\D/g, "") : "";
  const hasInitials = /^[가-힣\u1100-\u1112]+$/.test(words) && /[\u1100-\u1112]/.test(words);
  return {
    words,
    ...(digits && { digits }),
    ...(hasInitials && { namePattern: [...words].map(syllablesStartingWith).join("") }),
  };
}

/** Splits a search into terms, all of which a record must match. */
export function searchTermsOf(search: string): SearchTerm[] {
  const phone = normalisePhone(search);
  return (phone ? [phone] : search.split(/\s+/).filter(Boolean).slice(0, MOST_TERMS)).map(termOf);
}

/** The server's search, for records that are already at hand. */
export function searchCondolences<Found extends Condolence>(records: readonly Found[], search: string): Found[] {
  const terms = searchTermsOf(search);
  return records.filter(({ name, relation, body, phone }) => {
    const text = [name, relation, body].join("\n").normalize("NFKC").toLowerCase().replaceAll(" ", "");
    return terms.every(
      ({ words, digits, namePattern }) =>
        text.includes(words.toLowerCase()) ||
        (digits && phone?.includes(digits)) ||
        (namePattern && new RegExp(namePattern).test(name)),
    );
  });
}
