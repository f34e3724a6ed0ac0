import { z } from "zod";
import { because, normalised } from "../common";
import { normalisePhone } from "../recipients";

const LONGEST_ADDRESS = 254;
export const CODE_DIGITS = 6;

const tidyEmail = (typed: string) => normalised(typed, "NFKC").trim().toLowerCase();
const isEmail = (text: string) => text.length <= LONGEST_ADDRESS && z.regexes.email.test(text);

export const emailSchema = z
  .string()
  .overwrite(tidyEmail)
  .refine(isEmail, because({ ko: "이메일 주소를 확인해 주세요.", en: "Check the e-mail address." }));

/** A mobile number as 11 digits, or an e-mail address in lower case. */
export const identifierSchema = z
  .string()
  .max(LONGEST_ADDRESS, { abort: true })
  .overwrite((typed) => normalisePhone(typed) ?? tidyEmail(typed))
  .refine(
    (identifier) => normalisePhone(identifier) !== null || isEmail(identifier),
    because({
      ko: "010으로 시작하는 휴대전화 번호나 이메일 주소를 입력해 주세요.",
      en: "Enter a mobile number that starts with 010, or an e-mail address.",
    }),
  );

export const channelOf = (identifier: string) => (identifier.includes("@") ? "email" : "sms");

export const codeSchema = z
  .string()
  .overwrite((typed) => normalised(typed, "NFKC").replace(/[\s-]/g, ""))
  .refine(
    (code) => code.length === CODE_DIGITS && /^\d+$/.test(code),
    because({ ko: `인증번호 ${CODE_DIGITS}자리를 입력해 주세요.`, en: `Enter the ${CODE_DIGITS}-digit code.` }),
  );
