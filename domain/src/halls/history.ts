import { z } from "zod";
import { instantSchema, type Wording } from "../common";
import type { HallFact, HallFacts } from "./facts";
import type { HallStatus } from "./hall";

export const historySubjectSchema = z.enum([
  "members",
  "publishing",
  "accounts",
  "hiding",
  "gifts",
  "status",
  "details",
]);
export type HistorySubject = z.infer<typeof historySubjectSchema>;

export const historyEntrySchema = z.object({
  seq: z.int(),
  at: instantSchema,
  subject: historySubjectSchema,
  summary: z.string(),
  /** A name or a number. Null where the server acted by itself. */
  by: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const STATUS_DEEDS: Record<HallStatus, Wording> = {
  active: { ko: "추모관을 다시 열었습니다", en: "Reopened the hall" },
  closed: { ko: "장례 종료로 바꿨습니다", en: "Marked the funeral as over" },
  archived: { ko: "추모관을 보관했습니다", en: "Archived the hall" },
};

const FACT_NAMES: Record<HallFact, Wording> = {
  deceasedName: { ko: "고인 성함을", en: "the deceased's name" },
  room: { ko: "빈소를", en: "the room" },
  startDate: { ko: "시작하는 날을", en: "the start date" },
  endDate: { ko: "마치는 날을", en: "the end date" },
};

/** The history's sentences about a hall and its people. `who` is a name or a number. */
export const HALL_DEEDS = {
  opened: { ko: "추모관을 열었습니다", en: "Opened the hall" },
  status: (status: HallStatus) => STATUS_DEEDS[status],
  fact(fact: HallFact, before: HallFacts, after: HallFacts) {
    const change = `${before[fact]} → ${after[fact]}`;
    return { ko: `${FACT_NAMES[fact].ko} 바꿨습니다: ${change}`, en: `Changed ${FACT_NAMES[fact].en}: ${change}` };
  },
  invited: (who: string) => ({ ko: `${who} 님을 초대했습니다`, en: `Invited ${who}` }),
  invitedAgain: (who: string) => ({ ko: `${who} 님께 초대 문자를 다시 보냈습니다`, en: `Invited ${who} again` }),
  removed: (who: string) => ({ ko: `${who} 님의 접근을 해제했습니다`, en: `Removed ${who}` }),
  madeChief: (who: string) => ({ ko: `${who} 님을 대표 상주로 지정했습니다`, en: `Made ${who} the chief mourner` }),
  unlocked: (who: string) => ({ ko: `${who} 님의 로그인 잠금을 풀었습니다`, en: `Lifted the sign-in lock of ${who}` }),
  shared: (who: string) => ({ ko: `직원 ${who} 님과 공유했습니다`, en: `Shared the hall with ${who}` }),
  handedOver: (who: string) => ({ ko: `직원 ${who} 님에게 담당을 넘겼습니다`, en: `Put ${who} in charge` }),
} satisfies Record<string, Wording | ((...given: never[]) => Wording)>;
