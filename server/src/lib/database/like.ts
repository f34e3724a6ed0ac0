/** A LIKE pattern that finds `words` anywhere, with `%` and `_` taken as text. */
export const containing = (words: string): string => `%${words.replace(/[\\%_]/g, "\\$&")}%`;
