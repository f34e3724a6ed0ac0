import { formatDay, formatTime, type Language } from "../common";
import { deathWordOf } from "./faith";
import type { Moment, Notice } from "./notice";

export const TO_BE_ANNOUNCED = { ko: "추후 안내", en: "To be announced" } as const;

/** "故 홍길동 님", or "故 홍길동 권사님" with a church title. A baptismal name takes its 님 apart. */
export function honouredName({ deceasedName, title, faith }: Pick<Notice, "deceasedName" | "title" | "faith">): string {
  const bareTitle = title.replace(/\s*님$/, "");
  if (!bareTitle) return `故 ${deceasedName} 님`;
  return `故 ${deceasedName} ${bareTitle}${faith === "protestant" ? "" : " "}님`;
}

/** The family's opening sentence. */
export const announcementOf = (notice: Pick<Notice, "deceasedName" | "title" | "faith">): string =>
  `${honouredName(notice)}께서 ${deathWordOf(notice.faith)}하셨기에 삼가 알려드립니다.`;

export function formatMoment(moment: Moment | null, language: Language = "ko"): string {
  if (!moment) return TO_BE_ANNOUNCED[language];
  const day = formatDay(moment.day, language, { withYear: false });
  if (moment.time) return `${day} ${formatTime(moment.time, language)}`;
  return language === "ko" ? `${day}, 시간 추후 안내` : `${day}, time to be announced`;
}

/** "늘푸른장례식장 특1호실". */
export function roomLineOf({ room, roomState, funeralHome }: Pick<Notice, "room" | "roomState" | "funeralHome">) {
  if (roomState === "none") return "빈소 없이 모십니다";
  return [funeralHome?.name, roomState === "named" ? room : "(호실 추후 안내)"].filter(Boolean).join(" ");
}

export interface NoticeFact {
  key: "death" | "room" | "address" | "encoffining" | "departure" | "restingPlace";
  label: string;
  value: string;
  /** False where the value only says that it is to be announced. */
  known: boolean;
}

/** The facts that a guest needs in order to come, in the customary order and in Korean. */
export function noticeFacts(notice: Notice): NoticeFact[] {
  const { deathDate, roomState, encoffining, departure, restingPlace } = notice;
  const address = roomState !== "none" && notice.funeralHome?.address;
  const fact = (key: NoticeFact["key"], label: string, value: string, known = true) => [{ key, label, value, known }];
  return [
    ...(deathDate ? fact("death", deathWordOf(notice.faith), formatDay(deathDate)) : []),
    ...fact("room", "빈소", roomLineOf(notice), roomState !== "undecided"),
    ...(address ? fact("address", "주소", address) : []),
    ...fact("encoffining", "입관", formatMoment(encoffining), encoffining !== null),
    ...fact("departure", "발인", formatMoment(departure), departure !== null),
    ...fact("restingPlace", "장지", restingPlace || TO_BE_ANNOUNCED.ko, restingPlace !== ""),
  ];
}

/** What the family declines, as one sentence, or null. */
export function declineSentenceOf(notice: Pick<Notice, "declinesVisits" | "declinesMoney" | "declinesWreaths">) {
  const declined = [
    notice.declinesVisits && "조문",
    notice.declinesMoney && "부의금",
    notice.declinesWreaths && "화환",
  ];
  const words = declined.filter(Boolean);
  if (words.length === 0) return null;
  const listed = words.join(words.length === 2 ? "과 " : ", ");
  return `${notice.declinesVisits ? "장례는 가족장으로 치릅니다. " : ""}${listed}은 정중히 사양합니다.`;
}
