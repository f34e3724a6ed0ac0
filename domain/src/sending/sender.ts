import { z } from "zod";
import { line } from "../common";
import type { Standing } from "../halls";
import { LIMITS } from "../limits";
import type { Notice, Sex } from "../notice";

/** Whose name a text goes under, and what they are to the deceased. With no name, it is the whole family's. */
export const senderSchema = z.object({
  name: line(LIMITS.nameCharacters),
  relation: line(LIMITS.relationCharacters).default(""),
});
export type Sender = z.output<typeof senderSchema>;

export const SENDER_RELATIONS = [
  "배우자",
  "아들",
  "딸",
  "며느리",
  "사위",
  "손자",
  "손녀",
  "외손자",
  "외손녀",
  "형제자매",
  "부모",
] as const;

const SUBJECTS: [relation: RegExp, ofAMan: string, ofAWoman: string][] = [
  [/^(아들|딸|자녀|[장차삼사][남녀]|자|녀|여)$/, "부친상", "모친상"],
  [/^(사위|서)$/, "빙부상", "빙모상"],
  [/^(며느리|자부)$/, "시부상", "시모상"],
  [/^(친?손[자녀주]?|장손)$/, "조부상", "조모상"],
  [/^외손[자녀주]?$/, "외조부상", "외조모상"],
  [/^(배우자|남편|아내|처|부인|부군)$/, "배우자상", "배우자상"],
  [/^(형제|자매|형제자매|형|누나|오빠|언니|[남여]?동생)$/, "형제상", "형제상"],
  [/^(부모|아버지|어머니|부친|모친)$/, "자녀상", "자녀상"],
];

export const PLAIN_SUBJECT = "부고";

/** 부친상, 빙모상 and so on. Where the relation or the deceased's sex leaves it open, plain 부고. */
export function subjectOf(relation: string, sex: Sex | null): string {
  const bare = relation.replace(/\s/g, "").replace(/^(큰|작은|맏|막내|[첫둘셋넷]째)/, "");
  const [, ofAMan = PLAIN_SUBJECT, ofAWoman = PLAIN_SUBJECT] = SUBJECTS.find(([pattern]) => pattern.test(bare)) ?? [];
  if (sex === null) return ofAMan === ofAWoman ? ofAMan : PLAIN_SUBJECT;
  return sex === "male" ? ofAMan : ofAWoman;
}

interface Member {
  name: string | null;
  phone: string;
  standing: Standing;
}

/** The sender before a person has chosen one. It names a mourner only where that is surely the person. */
export function likelySender({ mourners }: Pick<Notice, "mourners">, member: Member): Sender {
  if (member.standing === "admin") return { name: "", relation: "" };
  const onlyMourner = member.standing === "chief" && !member.name && mourners.length === 1 ? mourners[0] : undefined;
  const mourner =
    mourners.find(({ phone }) => phone === member.phone) ??
    mourners.find(({ name }) => name === member.name) ??
    onlyMourner;
  return { name: mourner?.name ?? member.name ?? "", relation: mourner?.relation ?? "" };
}
