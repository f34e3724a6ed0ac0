import { addDays } from "../common";
import type { HallFacts } from "./facts";
import type { HallDetail } from "./hall";

export const USUAL_FUNERAL_DAYS = 3;
const LONG_FUNERAL_DAYS = 7;

export type NextStep =
  | "writeNotice"
  | "sendNotice"
  | "makeVideo"
  | "awaitVideo"
  | "retryVideo"
  | "attachVideo"
  | "readCondolences"
  | "closeHall"
  | "sendThanks"
  | "trackGifts"
  | "keepRecords";

function duringFuneral({ noticeState, noticeHasVideo, videoState, counts }: HallDetail): NextStep {
  if (noticeState === "draft") return "writeNotice";
  // A notice shared through KakaoTalk leaves no trace but the condolences that it brings.
  if (counts.noticesSent + counts.messages + counts.visits === 0) return "sendNotice";
  if (videoState === null) return "makeVideo";
  if (videoState === "failed") return "retryVideo";
  if (videoState !== "ready") return "awaitVideo";
  return noticeHasVideo ? "readCondolences" : "attachVideo";
}

/** The one thing that Hall Home suggests. */
export function nextStepFor(hall: HallDetail, today: string): NextStep {
  if (hall.status === "archived") return "keepRecords";
  if (hall.status === "active" && today <= hall.endDate) return duringFuneral(hall);
  if (hall.status === "active" && hall.standing === "admin") return "closeHall";
  if (hall.counts.thanked === 0) return "sendThanks";
  return hall.counts.gifts > hall.counts.giftsDelivered ? "trackGifts" : "keepRecords";
}

/** Dates that are allowed but are more often a slip, for the form to point out. */
export function doubtAboutDates({ startDate, endDate }: Pick<HallFacts, "startDate" | "endDate">, today: string) {
  if (endDate < today) return "past";
  if (startDate > addDays(today, LONG_FUNERAL_DAYS)) return "distant";
  return endDate >= addDays(startDate, LONG_FUNERAL_DAYS) ? "long" : null;
}
