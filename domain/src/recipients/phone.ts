import { z } from "zod";
import { because } from "../common";

const MOBILE = /^(?:(?:\+|00)?820?|0?)(10\d{8})$/;

/** A Korean mobile number as 11 digits, or null. */
export function normalisePhone(typed: string): string | null {
  const bare = typed
    .replaceAll("ㅡ", "-")
    .normalize("NFKC")
    .replace(/^\s*(tel:|')|\.0\s*$/gi, "")
    .replace(/[\s().\u200B-\u200F\u2010-\u2015\u202A-\u202E\u2212-]/g, "");
  const subscriber = MOBILE.exec(bare)?.[1];
  return subscriber ? `0${subscriber}` : null;
}

export const formatPhone = (phone: string): string => phone.replace(/^(\d{3})(\d{4})(\d{4})$/, "$1-$2-$3");

export const phoneSchema = z
  .string()
  .max(100)
  .overwrite((typed) => normalisePhone(typed) ?? typed)
  .refine(
    (phone) => normalisePhone(phone) !== null,
    because({
      ko: "010으로 시작하는 휴대전화 번호 11자리를 입력해 주세요.",
      en: "Enter a mobile number: 010 and 8 more digits.",
    }),
  );
