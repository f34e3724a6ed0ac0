import type { Wording } from "../common";
import type { Faith } from "./faith";
import type { NoticeFields } from "./notice";

export interface Suggestion {
  title: Wording;
  /** In Korean, like the page that shows it. */
  text: string;
}

const PRAYERS: Record<Faith, string> = {
  none: "고인이 편히 쉬실 수 있도록 마음으로 함께해 주시면 감사하겠습니다.",
  buddhist: "고인의 극락왕생을 함께 빌어 주시면 감사하겠습니다.",
  protestant: "하나님 품에 안기신 고인을 기억하시고, 남은 가족을 위해 기도해 주시면 감사하겠습니다.",
  catholic: "고인이 주님 안에서 영원한 안식을 누리도록 기도해 주시면 감사하겠습니다.",
};

/** Messages to start from, in the family's voice, which follow its faith and whether it receives visits. */
export function suggestedMessages({ faith, declinesVisits }: Pick<NoticeFields, "faith" | "declinesVisits">) {
  const visits: Suggestion = declinesVisits
    ? {
        title: { ko: "가족장 안내", en: "A private funeral" },
        text: "장례는 가족끼리 조용히 치르려 합니다. 모시지 못함을 너그러이 헤아려 주시고, 마음으로 배웅해 주시면 감사하겠습니다.",
      }
    : {
        title: { ko: "멀리 계신 분께", en: "For those far away" },
        text: "먼 길 오시기 어려운 분께서는 부담 갖지 않으셔도 됩니다. 마음으로 배웅해 주시는 것만으로도 저희에게 큰 위로가 됩니다.",
      };
  return [
    {
      title: { ko: "간결한 인사", en: "A short word" },
      text: `경황이 없어 한 분 한 분께 직접 연락드리지 못하고 글로 알려드립니다. 너그러이 헤아려 주십시오.\n${PRAYERS[faith]}`,
    },
    {
      title: { ko: "감사의 마음", en: "With thanks" },
      text: `생전에 고인을 아껴 주시고 곁을 지켜 주신 모든 분께 깊이 감사드립니다.\n${PRAYERS[faith]}`,
    },
    visits,
  ] satisfies Suggestion[];
}
