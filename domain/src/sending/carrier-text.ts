import { splitGraphemes } from "unicode-segmenter/grapheme";
import { Refusal, tidyParagraphs } from "../common";
import { LIMITS } from "../limits";
import { initialOf } from "../recipients";
// The two-byte characters of EUC-KR. Phones have no decoder to ask.
import EUC_KR from "./euc-kr.json" with { type: "json" };

export interface CarrierText {
  /** The text as it will arrive. */
  text: string;
  bytes: number;
  /** Whether it is within a long text's 2,000 bytes. */
  fits: boolean;
  /** Letters and emoji that a carrier can't take, each with what arrives in its place. Show these to the sender. */
  changes: { from: string; to: string }[];
}

const LOOK_ALIKES: [RegExp, string][] = [
  [/[\u200B\u200C\u200E\u200F\u2060\u00AD\u3164]/g, ""],
  [/[^\S\n]/g, " "],
  [/[\u2010-\u2014\u2212]/g, "-"],
  [/[•∙・‧]/g, "·"],
  [/₩/g, "￦"],
  [/〜/g, "~"],
];
const UNKNOWN_LETTER = "□";
const FINAL_CONSONANTS = "ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ";
const VOWELS = "ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ";

let repertoire: Set<string> | undefined;

function isCarried(character: string): boolean {
  repertoire ??= new Set(EUC_KR.join(""));
  return character < "\u0080" || repertoire.has(character);
}

const allCarried = (text: string) => [...text].every(isCarried);

/** EUC-KR has only 2,350 of the 11,172 syllables. The others are spelled out, so 똠 arrives as 또ㅁ. */
function spellSyllable(syllable: string): string {
  const parts = syllable.normalize("NFD");
  const open = parts.slice(0, 2).normalize("NFC");
  const spelled = initialOf(syllable) + VOWELS.charAt(parts.charCodeAt(1) - 0x1161);
  const final = parts.length > 2 ? FINAL_CONSONANTS.charAt(parts.charCodeAt(2) - 0x11a8) : "";
  return (isCarried(open) ? open : spelled) + final;
}

function standInFor(character: string): string {
  if (/^[가-힣]$/.test(character)) return spellSyllable(character);
  const unaccented = character.normalize("NFKD").replace(/\p{M}/gu, "").replace("đ", "d").replace("Đ", "D");
  const plain = unaccented.normalize("NFC");
  if (allCarried(plain)) return plain;
  return /[\p{L}\p{N}]/u.test(character) ? UNKNOWN_LETTER : "";
}

const countBytes = (carried: string) => carried.length + carried.replace(/[\n -~]/g, "").length;

/** A text as a Korean carrier will deliver it: in EUC-KR's characters, and counted in its bytes. */
export function carrierText(written: string): CarrierText {
  const tidied = LOOK_ALIKES.reduce((text, [from, to]) => text.replace(from, to), tidyParagraphs(written));
  const changes = new Map<string, string>();
  const carry = (character: string) => {
    if (allCarried(character)) return character;
    const standIn = standInFor(character);
    changes.set(character, standIn);
    return standIn;
  };
  const text = (allCarried(tidied) ? tidied : Array.from(splitGraphemes(tidied), carry).join("")).trim();
  const bytes = countBytes(text);
  return {
    text,
    bytes,
    fits: bytes <= LIMITS.textBytes.long,
    changes: [...changes].map(([from, to]) => ({ from, to })),
  };
}

export const textTooLong = (bytes: number) =>
  new Refusal(400, "text_too_long", {
    ko: `문자가 너무 깁니다(${bytes}바이트). ${LIMITS.textBytes.long}바이트 이내로 줄여 주세요.`,
    en: `The text takes ${bytes} bytes. Shorten it to ${LIMITS.textBytes.long}.`,
  });
