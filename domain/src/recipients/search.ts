import type { Recipient } from "./list";

const FIRST_SYLLABLE = 0xac00;
const SYLLABLES_AN_INITIAL = 588;
const INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";

export const initialOf = (syllable: string): string =>
  INITIALS.charAt(Math.floor((syllable.charCodeAt(0) - FIRST_SYLLABLE) / SYLLABLES_AN_INITIAL));

const squeeze = (text: string) => text.normalize("NFC").toLowerCase().replace(/[\s-]/g, "");

/** Finds people by part of a name or a number. A lone consonant stands for any syllable that it opens: ㅎㄱㄷ is 홍길동. */
export function searchRecipients<Entry extends Recipient>(entries: readonly Entry[], typed: string): readonly Entry[] {
  const wanted = squeeze(typed);
  if (wanted === "") return entries;
  const standsAt = (text: string, start: number) =>
    wanted.split("").every((letter, offset) => {
      const found = text.charAt(start + offset);
      return found === letter || (found >= "가" && initialOf(found) === letter);
    });
  return entries.filter(({ name, phone }) => {
    const text = squeeze(name ?? "");
    return phone.includes(wanted) || text.split("").some((_, start) => standsAt(text, start));
  });
}
