import { z } from "zod";
import type { Language, Wording } from "../common";

export const keepsakeFormatSchema = z.enum(["xlsx", "pdf", "zip"]);
export type KeepsakeFormat = z.infer<typeof keepsakeFormatSchema>;

const KEEPSAKE_NAMES: Record<KeepsakeFormat, Wording> = {
  pdf: { ko: "추모록", en: "memorial book" },
  xlsx: { ko: "조문객 명단", en: "guest list" },
  zip: { ko: "추모 기록", en: "keepsake" },
};

export function keepsakeFileName(deceasedName: string, format: KeepsakeFormat, language: Language): string {
  const name = deceasedName.replace(/[^\p{L}\p{N} -]/gu, "_");
  return `${language === "ko" ? `故 ${name} 님` : name} ${KEEPSAKE_NAMES[format][language]}.${format}`;
}
