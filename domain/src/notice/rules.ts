import { invalidFields, Refusal, type Wording } from "../common";
import { END_BEFORE_START } from "../halls";
import { LIMITS } from "../limits";
import type { Moment, Notice, NoticeContent } from "./notice";

export const MOURNER_NEEDED: Wording = {
  ko: "부고에는 상주가 한 분 이상 있어야 합니다.",
  en: "A notice needs at least one mourner.",
};

export const TOO_MANY_ACCOUNTS: Wording = {
  ko: `계좌는 ${LIMITS.accounts}개까지 등록할 수 있습니다.`,
  en: `A notice holds at most ${LIMITS.accounts} accounts.`,
};

const TOO_MANY_MOURNERS: Wording = {
  ko: `상주는 ${LIMITS.mourners}명까지 올릴 수 있습니다.`,
  en: `A notice lists at most ${LIMITS.mourners} mourners.`,
};

export const videoNotReady = () =>
  new Refusal(409, "video_not_ready", {
    ko: "완성된 영상만 부고에 실을 수 있습니다.",
    en: "Only a finished video can go on the notice.",
  });

/** Why a notice can't stand in this state, or null. It is asked of the merged result, which no one editor saw. */
export function refusalForNotice(content: NoticeContent, state: Notice["state"]): Refusal | null {
  if (content.accounts.length > LIMITS.accounts) return invalidFields({ accounts: TOO_MANY_ACCOUNTS });
  if (content.mourners.length > LIMITS.mourners) return invalidFields({ mourners: TOO_MANY_MOURNERS });
  if (content.endDate < content.startDate) return invalidFields({ endDate: END_BEFORE_START });
  if (state === "published" && content.mourners.length === 0) return invalidFields({ mourners: MOURNER_NEEDED });
  return null;
}

function isBefore(one: Moment, other: Moment): boolean {
  if (one.day !== other.day) return one.day < other.day;
  return one.time !== null && other.time !== null && one.time < other.time;
}

export type DoubtfulField = "birthDate" | "deathDate" | "encoffining" | "departure";

/** Dates that are out of order. They are pointed out and not refused, since mending two takes two edits. */
export function doubtsAbout(notice: NoticeContent, today: string): Partial<Record<DoubtfulField, Wording>> {
  const { birthDate, deathDate, encoffining, departure } = notice;
  const doubts: Partial<Record<DoubtfulField, Wording>> = {};
  if (birthDate && birthDate > (deathDate ?? today)) {
    doubts.birthDate = { ko: "태어나신 날이 돌아가신 날보다 늦습니다.", en: "The birth is after the death." };
  }
  if (deathDate && deathDate > today) {
    doubts.deathDate = { ko: "돌아가신 날이 오늘보다 늦습니다.", en: "The day of death is in the future." };
  }
  if (encoffining && deathDate && encoffining.day < deathDate) {
    doubts.encoffining = { ko: "입관이 돌아가신 날보다 이릅니다.", en: "The encoffining is before the death." };
  }
  if (departure && encoffining && isBefore(departure, encoffining)) {
    doubts.departure = { ko: "발인이 입관보다 이릅니다.", en: "The departure is before the encoffining." };
  } else if (departure && (departure.day < notice.startDate || departure.day > notice.endDate)) {
    doubts.departure = { ko: "발인이 장례 기간을 벗어납니다.", en: "The departure is outside the funeral's dates." };
  }
  return doubts;
}
