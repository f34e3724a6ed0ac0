import { z } from "zod";
import { because, daySchema, invalidFields, line } from "../common";
import { LIMITS } from "../limits";

/** The facts that belong to the hall, whichever screen edits them. */
export const hallFactsSchema = z.object({
  deceasedName: line(LIMITS.nameCharacters).min(1),
  room: line(LIMITS.roomCharacters).min(1),
  startDate: daySchema,
  endDate: daySchema,
});
export type HallFacts = z.infer<typeof hallFactsSchema>;
export type HallFact = keyof HallFacts;
export const HALL_FACTS = hallFactsSchema.keyof().options;

export const END_BEFORE_START = {
  ko: "마치는 날은 시작하는 날보다 빠를 수 없습니다.",
  en: "The end date can't be before the start date.",
};

export const checkedFactsSchema = hallFactsSchema.refine((hall) => hall.startDate <= hall.endDate, {
  path: ["endDate"],
  ...because(END_BEFORE_START),
});

export interface FactEdit {
  /** When the edit was made, which for a phone that was offline is before it arrived. */
  at: string;
  userId: string;
}
export type FactEdits = Partial<Record<HallFact, FactEdit>>;

export interface EditedFacts extends HallFacts {
  factEdits: FactEdits;
}

/** Applies an edit fact by fact. A fact that was edited later keeps its value, and is named in `outdated`. */
export function mergeFacts(stored: EditedFacts, changes: Partial<HallFacts>, edit: FactEdit) {
  const { deceasedName, room, startDate, endDate } = stored;
  const after: EditedFacts = { deceasedName, room, startDate, endDate, factEdits: { ...stored.factEdits } };
  const changed: HallFact[] = [];
  const outdated: HallFact[] = [];
  for (const fact of HALL_FACTS) {
    const value = changes[fact];
    if (value === undefined) continue;
    const isLatest = edit.at >= (stored.factEdits[fact]?.at ?? "");
    if (value !== stored[fact]) (isLatest ? changed : outdated).push(fact);
    if (!isLatest) continue;
    after[fact] = value;
    after.factEdits[fact] = edit;
  }
  if (after.startDate > after.endDate) {
    throw invalidFields({ [changed.includes("endDate") ? "endDate" : "startDate"]: END_BEFORE_START });
  }
  return { after, changed, outdated };
}
