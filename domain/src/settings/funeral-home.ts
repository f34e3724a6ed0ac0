import { z } from "zod";
import { because, line, normalised } from "../common";
import { LIMITS } from "../limits";

const OFFICE_NUMBERS = [/^(02|050\d|0[13-9]\d)(\d{3,4})(\d{4})$/, /^(1[568]\d\d)(\d{4})$/];

/** A landline, a mobile or a nationwide number such as 1588-0000, with its hyphens. Null for anything else. */
export function formatOfficePhone(typed: string): string | null {
  const digits = normalised(typed, "NFKC")
    .replace(/[\s().\p{Dash}]/gu, "")
    .replace(/^\+820?/, "0");
  const parts = OFFICE_NUMBERS.map((pattern) => pattern.exec(digits)).find(Boolean);
  return parts ? parts.slice(1).join("-") : null;
}

export const funeralHomeFormSchema = z.object({
  name: line(LIMITS.nameCharacters).min(1),
  address: line(LIMITS.addressCharacters).min(1),
  phone: line(LIMITS.nameCharacters)
    .overwrite((typed) => formatOfficePhone(typed) ?? typed)
    .refine(
      (phone) => formatOfficePhone(phone) !== null,
      because({ ko: "지역번호를 포함한 전화번호를 입력해 주세요.", en: "Enter a phone number with its area code." }),
    ),
});
