import { z } from "zod";

export const faithSchema = z.enum(["none", "buddhist", "protestant", "catholic"]);
export type Faith = z.infer<typeof faithSchema>;

export const sexSchema = z.enum(["male", "female"]);
export type Sex = z.infer<typeof sexSchema>;

const DEATH_WORDS = { none: "별세", buddhist: "별세", protestant: "소천", catholic: "선종" } as const;

/** The word for the death. It takes 하다: 별세하셨습니다. */
export const deathWordOf = (faith: Faith): string => DEATH_WORDS[faith];
