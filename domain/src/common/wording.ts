export type Language = "ko" | "en";

/** One sentence in each of the product's languages. */
export type Wording = Readonly<Record<Language, string>>;

/** Reads a locale or an Accept-Language header. Whoever states no language gets Korean. */
export function languageOf(locale: string | null | undefined): Language {
  return !locale || /^\s*(ko\b|\*)/i.test(locale) ? "ko" : "en";
}
