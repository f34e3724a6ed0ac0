import { z } from "zod";
import { because, line, normalised, tidyLine } from "../common";
import { LIMITS } from "../limits";
import { bankNamed, bankNameOf, isBankCode } from "./banks";

const { min, max } = LIMITS.accountDigits;
const ACCOUNT_NUMBER = new RegExp(`^\\d{${min},${max}}$`);
// A Korean keyboard's ㅡ is often typed for a hyphen.
const DASHES = /[ㅡ\u2010-\u2015\u2212]/g;
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const LONGEST_PASTE = 300;

const plain = (typed: string) => normalised(typed.replace(DASHES, "-").replace(INVISIBLE, ""), "NFKC");

/** A typed number without its hyphens and spaces. Anything else stays, to be refused. */
export const accountDigitsOf = (typed: string): string => plain(typed).replace(/[\s-]/g, "");

export const accountSchema = z.object({
  bank: z
    .string()
    .refine(isBankCode, because({ ko: "목록에서 은행을 골라 주세요.", en: "Choose a bank from the list." })),
  number: z
    .string()
    .overwrite(accountDigitsOf)
    .refine(
      (digits) => ACCOUNT_NUMBER.test(digits),
      because({ ko: `계좌번호는 숫자 ${min}~${max}자리입니다.`, en: `An account number has ${min} to ${max} digits.` }),
    ),
  holder: line(LIMITS.nameCharacters).min(1),
});
export type AccountFields = z.infer<typeof accountSchema>;
export type Account = AccountFields & { id: string };

/** Fours, for the eye alone: each bank hyphenates in its own ways. */
export const digitGroupsOf = (digits: string): string[] => digits.match(/\d{1,4}(?:\d$)?/g) ?? [];

export const describeAccount = ({ bank, number, holder }: AccountFields): string =>
  `${bankNameOf(bank)} ${number} ${holder}`;

const DIGIT_RUN = /\d+(?:[ .-]+\d+)*/g;
const LIST_MARK = /^\s*(\d[.)]|[-*•])\s/;
const LABELS = /마음\s?전하실\s?곳|[부조]의금|입금\s?계좌|계좌\s?번호|예금주명?|은행명|받는\s?분|계좌/g;
const PUNCTUATION = /[()[\]:,/|·"'<>]|(?<=^|\s)[.-]+(?=\s|$)/g;

/** The bank named by one word, or by two as in "KB 국민", and the words left over. */
function takeBank(words: string[]): { bank?: string; rest: string[] } {
  for (const at of words.keys()) {
    for (const length of [3, 2, 1]) {
      const bank = bankNamed(words.slice(at, at + length).join(""))?.code;
      if (bank) return { bank, rest: [...words.slice(0, at), ...words.slice(at + length)] };
    }
  }
  return { rest: words };
}

/** Whether digits that a space sets apart may be something else, such as the 5 of "5만원" or the 2 of "2남". */
function mayHoldStrayDigits(run: string, text: string): boolean {
  const groups = run.split(/(?<=\d)\.? +(?=\d)/);
  const isWhole = (group: string) => group.includes("-") || group.length >= min;
  const startsWord = /^\p{L}/u.test(text.slice(text.indexOf(run) + run.length));
  return groups.length > 1 && (groups.some(isWhole) || startsWord);
}

/**
 * Reads a line such as "국민 123456-01-234567 홍길동", in any order. Returns null unless it holds exactly one account
 * number. A part that isn't plain is left out for the person to fill in: the bank is never guessed from the number.
 */
export function readAccountLine(pasted: string): Partial<AccountFields> | null {
  if (pasted.length > LONGEST_PASTE) return null;
  const text = plain(pasted)
    .replace(LIST_MARK, "")
    .replace(/[\t\r\n]+/g, " | ");
  const digitsOf = (run: string) => run.replace(/\D/g, "");
  const [run, another] = (text.match(DIGIT_RUN) ?? []).filter((each) => digitsOf(each).length >= min);
  if (!run || another || mayHoldStrayDigits(run, text)) return null;

  const around = tidyLine(text.replace(run, " ").replace(LABELS, " ").replace(PUNCTUATION, " "));
  const { bank, rest } = takeBank(around.split(" ").filter((word) => word && word !== "은행" && word !== "님"));
  const number = digitsOf(run);
  if (!bank) return { number };
  // 하나 and 우리 are given names too, so with a second bank's name in the line neither is certain.
  const other = takeBank(rest).bank;
  if (other && other !== bank) return { number };
  const holder = (other ? takeBank(rest).rest : rest).join(" ");
  return { bank, number, ...(holder && { holder }) };
}
