import { z } from "zod";
import { line } from "../common";
import { LIMITS } from "../limits";
import { phoneSchema } from "../recipients";

/** Relations to the deceased, in the customary order. A family may type any other. */
export const RELATIONS = ["배우자", "아들", "딸", "며느리", "사위", "손자", "손녀"] as const;

export const mournerSchema = z.object({
  name: line(LIMITS.nameCharacters).min(1),
  relation: line(LIMITS.relationCharacters).default(""),
  /** Shown on the public page, for guests to call. */
  phone: phoneSchema.nullable().default(null),
});
export type MournerFields = z.infer<typeof mournerSchema>;
export type Mourner = MournerFields & { id: string };

export interface MournerGroup {
  relation: string;
  mourners: Mourner[];
}

/** Groups come in the order of their first member, so the family's own order holds. */
export function groupMourners(mourners: Mourner[]): MournerGroup[] {
  const relations = new Set(mourners.map(({ relation }) => relation));
  return [...relations].map((relation) => ({
    relation,
    mourners: mourners.filter((mourner) => mourner.relation === relation),
  }));
}

function rankOf(relation: string): number {
  const rank = RELATIONS.findIndex((known) => known === relation);
  return rank < 0 ? RELATIONS.length : rank;
}

/** Where a new mourner goes: after the others of that relation, else where custom puts it. */
export function placeFor(mourners: Mourner[], { relation }: Pick<Mourner, "relation">): number {
  const lastOfKind = mourners.map((mourner) => mourner.relation).lastIndexOf(relation);
  if (lastOfKind >= 0) return lastOfKind + 1;
  return mourners.map((mourner) => rankOf(mourner.relation) <= rankOf(relation)).lastIndexOf(true) + 1;
}
