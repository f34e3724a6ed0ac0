import { z } from "zod";
import { normalised, type Wording } from "../common";
import { LIMITS } from "../limits";

export const PHONE_PROBLEMS = {
  missing: { ko: "휴대전화 번호를 입력해 주세요.", en: "Enter a mobile number." },
  tooShort: {
    ko: "자릿수가 모자랍니다. 010으로 시작하는 11자리여야 합니다.",
    en: "Too short: 010 needs 8 more digits.",
  },
  tooLong: {
    ko: "자릿수가 많습니다. 010으로 시작하는 11자리여야 합니다.",
    en: "Too long: 010 takes only 8 more digits.",
  },
  retired: {
    ko: "지금은 쓰이지 않는 옛 번호입니다. 바뀐 010 번호를 확인해 주세요.",
    en: "This old prefix is no longer in use. Ask for the new 010 number.",
  },
  notMobile: {
    ko: "휴대전화 번호가 아닙니다. 010으로 시작하는 번호를 입력해 주세요.",
    en: "This is not a mobile number. Enter one that starts with 010.",
  },
  foreign: { ko: "해외 번호로는 문자를 보낼 수 없습니다.", en: "Texts can't be sent to a number abroad." },
  rounded: {
    ko: "엑셀에서 뒷자리가 잘린 번호입니다. 셀 서식을 텍스트로 바꾼 뒤 다시 복사해 주세요.",
    en: "A spreadsheet rounded this number. Format the cell as text and copy it again.",
  },
  masked: {
    ko: "일부가 가려진 번호입니다. 전체 번호를 입력해 주세요.",
    en: "Some digits are hidden. Enter all of them.",
  },
  unreadable: {
    ko: "번호를 읽을 수 없습니다. 010-1234-5678처럼 입력해 주세요.",
    en: "This can't be read as a number. Write it like 010-1234-5678.",
  },
} satisfies Record<string, Wording>;
export type PhoneProblem = keyof typeof PHONE_PROBLEMS;

export type PhoneReading = { phone: string; problem: null } | { phone: null; problem: PhoneProblem };

// The joiner stays where it holds an emoji together.
const INVISIBLE =
  /[\u00AD\u061C\u180E\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFE0F\uFEFF]|\u200D(?![\u2600-\u27BF\uD83C-\uD83E])/g;
// The vowel ㅡ and its look-alikes stand in for a hyphen on a Korean keyboard.
const DASHES = /[\u2010-\u2015\u2043\u2212\u2500\u2501\u30FC\u3161\u1173\uFE58\uFE63\uFF0D\uFF70]/g;
const FULL_WIDTH = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Undoes what keyboards and copying do to digits and punctuation, and leaves names as they are. */
export function plainCharacters(text: string): string {
  // Composed first, or the ㅡ inside a decomposed 은 would be taken for a hyphen.
  return normalised(text, "NFC")
    .replace(INVISIBLE, "")
    .replace(DASHES, "-")
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[^\S\t\r\n]/g, " ");
}

export const PHONE_LABEL =
  /tel|sms|callto|phone|mobile|cell|h\.?p|[tm]\.|휴대 ?(?:폰|전화)|핸드폰|전화 ?(?:번호)?|연락처|☎|📞|📱/;
const LEADING_LABEL = new RegExp(`^(?:${PHONE_LABEL.source})[\\s:.)/]*`, "i");
const WRAPPING = /^[\s='"`‘’“”<[]+|[\s'"`‘’“”>\],;]+$/g;
const SEPARATORS = /[\s().,/_~·ㆍ•-]/g;
const EXPONENT_FORM = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i;
// +82, or 82 after the prefix that is dialled to leave a country.
const KOREA = /^(?:\+|00\d{0,3}|011)?820?(?=1\d{8})|^\+820?/;

const failed = (problem: PhoneProblem): PhoneReading => ({ phone: null, problem });

function readDigits(digits: string): PhoneReading {
  const national = digits.replace(KOREA, "0").replace(/^(?=10)/, "0");
  if (/^010\d{8}$/.test(national)) return { phone: national, problem: null };
  if (/^(\+|00)/.test(national)) return failed("foreign");
  if (national.startsWith("010")) return failed(national.length < 11 ? "tooShort" : "tooLong");
  if ("010".startsWith(national)) return failed("tooShort");
  return failed(/^0?1[16-9]\d{7,8}$/.test(national) ? "retired" : "notMobile");
}

/** Reads one Korean mobile number in any ordinary spelling, or says what is wrong with it. It never guesses a digit. */
export function readPhone(typed: string): PhoneReading {
  if (typed.length > LIMITS.phoneCharacters) return failed("unreadable");
  const text = plainCharacters(typed).replace(WRAPPING, "").replace(LEADING_LABEL, "");
  if (text === "") return failed("missing");

  const [, units, decimals = "", exponent] = EXPONENT_FORM.exec(text) ?? [];
  if (units) return decimals.length === Number(exponent) ? readDigits(units + decimals) : failed("rounded");

  const bare = text.replace(/^([^.]*)[.,]00?$/, "$1").replace(SEPARATORS, "");
  if (/^\+?\d+$/.test(bare)) return readDigits(bare);
  return failed(/^\+?\d[\d*x#?●○]+$/i.test(bare) ? "masked" : "unreadable");
}

/** A Korean mobile number as 11 digits, or null. */
export const normalisePhone = (typed: string): string | null => readPhone(typed).phone;

export const formatPhone = (phone: string): string => phone.replace(/^(\d{3})(\d{4})(\d{4})$/, "$1-$2-$3");

export const phoneSchema = z
  .string()
  .overwrite((typed) => normalisePhone(typed) ?? typed)
  .superRefine((typed, check) => {
    const { problem } = readPhone(typed);
    if (problem) check.addIssue({ code: "custom", params: { wording: PHONE_PROBLEMS[problem] } });
  });
