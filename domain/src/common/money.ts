import { z } from "zod";
import type { Language } from "./wording";

const HIGHEST_PRICE = 10_000_000;

/** A price in whole won. */
export const priceSchema = z.int().min(0).max(HIGHEST_PRICE);

export function formatWon(won: number, language: Language = "ko"): string {
  const amount = won.toLocaleString("en-US");
  return language === "ko" ? `${amount}원` : `₩${amount}`;
}
