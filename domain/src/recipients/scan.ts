import { normalisePhone, PHONE_LABEL } from "./phone";

/** A stretch of a pasted line: something meant as a phone number, valid or not, or the words around one. */
export interface Piece {
  isNumber: boolean;
  text: string;
}

const NUMERIC_RUN = /(\d[.,]\d{1,20}e\+?\d{1,2}|\(?\+?\d(?:[\d ().*_~·●○-]|x(?![a-wyz])|\/(?=\d{4}\b))*)/i;
const DATE = /^(?:19|20)\d\d[-./ ]{0,2}[01]?\d[-./ ]{0,2}[0-3]?\d\.?$/;
const FROM_ABROAD = /^\(?(?:\+|00|82)/;
const COUNTRY_CODE_ALONE = /^\(?(?:\+\d{1,3}|00\d{1,5}|82)\)?(?: \(0\))?$/;
const OPENS_A_MOBILE = /^\(?010(?!\d)/;
const LABEL_AT_END = new RegExp(`(?:^|[ (])(?:${PHONE_LABEL.source})$`, "i");
const FILLER = " \t\n:;,./|=<>[]'\"`*•·-";

const countDigits = (text: string) => text.replace(/[^\d*x●○]/gi, "").length;

/** Whether a word goes on the number before it, as in "010 2345 6789", or starts something new. */
function continues(number: string, word: string): boolean {
  if (/^\(?\+/.test(word) || number.length > 30) return false;
  if (COUNTRY_CODE_ALONE.test(number)) return true;
  if (OPENS_A_MOBILE.test(word) || countDigits(word) >= 9) return false;
  return countDigits(number) < (FROM_ABROAD.test(number) ? 11 : 9);
}

function splitRun(run: string): string[] {
  const groups: string[] = [];
  // A spaced hyphen joins two parts of one number, unless a new number follows it.
  const words = run.replace(/ {0,3}- {0,3}(?!010\b|010\d{8}|[ +])/g, "-").split(" ");
  for (const word of words.filter(Boolean)) {
    const open = groups.at(-1);
    if (open !== undefined && continues(open, word)) groups[groups.length - 1] = `${open} ${word}`;
    else groups.push(word);
  }
  // "1.010-2345-6789" is an item's number and then a phone.
  return groups.flatMap((group) => (normalisePhone(group) ? group : group.split(/^(\d{1,4}[.)])(?=010)/)));
}

/** Tells a phone number, however mistyped, from an item's number, a date or an amount. */
function isMeantAsPhone(group: string): boolean {
  const digits = countDigits(group);
  if (/e/i.test(group)) return true;
  if (/^\(?(?:010|\+\d)/.test(group)) return digits >= 5;
  return digits >= 7 && !DATE.test(group) && !/^[1-9]\d{0,4}0000$/.test(group);
}

function trimFiller(text: string, leading: string, trailing: string): string {
  let [start, end] = [0, text.length];
  while (start < end && leading.includes(text.charAt(start))) start++;
  while (end > start && trailing.includes(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

function tidyWords(text: string): string {
  const trim = (words: string) => trimFiller(words, `${FILLER})`, `${FILLER}(`);
  return trim(trim(text).replace(LABEL_AT_END, ""));
}

/** Splits one cell or line into its numbers and the words between them, in order. */
export function scanPieces(text: string): Piece[] {
  const pieces: Piece[] = [];
  let words = "";
  const closeWords = () => {
    const tidied = tidyWords(words);
    if (tidied) pieces.push({ isNumber: false, text: tidied });
    words = "";
  };

  text.split(NUMERIC_RUN).forEach((part, index) => {
    const groups = index % 2 === 1 ? splitRun(part) : [];
    if (!groups.some(isMeantAsPhone)) {
      words += part;
      return;
    }
    for (const group of groups) {
      if (!isMeantAsPhone(group)) {
        words += `${group} `;
        continue;
      }
      closeWords();
      const unwrapped = /^\([^)]*\)?$/.test(group) ? group.slice(1) : group;
      pieces.push({ isNumber: true, text: trimFiller(unwrapped, "", " ().-_~·") });
    }
  });
  closeWords();
  return pieces;
}
