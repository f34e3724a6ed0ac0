import { z } from "zod";
import { normalised } from "./text";
import { because } from "./validation";
import type { Language } from "./wording";

const HIGHEST_PRICE = 10_000_000;

/** A price in whole won. */
export const priceSchema = z.int().min(0).max(HIGHEST_PRICE);

/** A price as it is typed in a form: "35000" or "35,000원". */
export const typedPriceSchema = z
  .string()
  .overwrite((typed) => normalised(typed, "NFKC").replace(/[\s,원₩]/g, ""))
  .refine(
    (digits) => /^\d+$/.test(digits),
    because({ ko: "금액을 숫자로 입력해 주세요.", en: "Enter the price in whole won." }),
  )
  .transform(Number)
  .pipe(priceSchema);

export function formatWon(won: number, language: Language = "ko"): string {
  const amount = won.toLocaleString("en-US");
  return language === "ko" ? `${amount}원` : `₩${amount}`;
}
