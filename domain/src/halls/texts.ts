import { formatDay } from "../common";
import type { FuneralHome } from "../settings";
import type { HallFacts } from "./facts";

interface Invitation {
  hall: HallFacts;
  home: FuneralHome | null;
  appUrl: string;
  isChief: boolean;
}

/** Complete without its link, since people are told not to trust a bare one: who sends it, for whom, and a number to call. */
export function invitationText({ hall, home, appUrl, isChief }: Invitation): string {
  const day = (date: string) => formatDay(date, "ko", { withYear: false });
  return [
    `[${home?.name ?? "장례식장"}] 故 ${hall.deceasedName} 님의 추모관에 ${isChief ? "대표 상주로" : "가족으로"} 초대합니다.`,
    `빈소: ${hall.room}`,
    `기간: ${day(hall.startDate)} ~ ${day(hall.endDate)}`,
    "",
    "아래 주소에서 이 휴대전화 번호로 로그인하시면 부고와 추모 영상을 준비하실 수 있습니다.",
    appUrl,
    ...(home ? ["", `문의: ${home.phone}`] : []),
  ].join("\n");
}

export function colleagueWelcomeText(home: FuneralHome | null, appUrl: string): string {
  return `[${home?.name ?? "장례식장"}] 추모관 관리자로 등록되었습니다. 아래 주소에서 이 휴대전화 번호로 로그인해 주세요.\n${appUrl}`;
}
