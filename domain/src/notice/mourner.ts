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

function swapped<Item>(items: Item[], at: number, step: 1 | -1): Item[] | null {
  const [moving, displaced] = [items[at], items[at + step]];
  if (!moving || !displaced) return null;
  return items.map((item) => (item === moving ? displaced : item === displaced ? moving : item));
}

/** The ids in order once a mourner has moved a place, or null at either end. From its group's edge it takes the group. */
export function orderAfterMove(mourners: Mourner[], id: string, step: 1 | -1): string[] | null {
  const groups = groupMourners(mourners).map((group) => group.mourners.map((mourner) => mourner.id));
  const own = groups.find((ids) => ids.includes(id)) ?? [];
  const within = swapped(own, own.indexOf(id), step);
  const moved = within ? groups.map((ids) => (ids === own ? within : ids)) : swapped(groups, groups.indexOf(own), step);
  return moved?.flat() ?? null;
}

/** The ids in order once a mourner has been given another relation. */
export function orderAfterRelating(mourners: Mourner[], changed: Mourner): string[] {
  const others = mourners.filter(({ id }) => id !== changed.id);
  const ids = others.map(({ id }) => id);
  ids.splice(placeFor(others, changed), 0, changed.id);
  return ids;
}
