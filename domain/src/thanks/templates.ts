import { z } from "zod";
import type { Wording } from "../common";
import type { Faith } from "../notice/faith";

export const cardTemplateIdSchema = z.enum(["chrysanthemum", "mountains", "orchid", "plum", "lily", "lotus"]);
export type CardTemplateId = z.infer<typeof cardTemplateIdSchema>;

/** Each card is a picture above the words, on a paper that continues the picture's ground. */
export const CARD_TEMPLATES: Record<CardTemplateId, { name: Wording; paper: string }> = {
  chrysanthemum: { name: { ko: "국화", en: "Chrysanthemum" }, paper: "#F3EFE7" },
  mountains: { name: { ko: "먼 산", en: "Far hills" }, paper: "#F1F3F4" },
  orchid: { name: { ko: "난초", en: "Orchid" }, paper: "#F7F2E6" },
  plum: { name: { ko: "매화", en: "Plum blossom" }, paper: "#EEEDF1" },
  lily: { name: { ko: "백합", en: "Lily" }, paper: "#EBEFEA" },
  lotus: { name: { ko: "연꽃", en: "Lotus" }, paper: "#F5F0EC" },
};

export const cardPicturePath = (id: CardTemplateId): string => `/pictures/card-${id}.jpg`;

export const USUAL_TEMPLATE: Record<Faith, CardTemplateId> = {
  none: "chrysanthemum",
  buddhist: "lotus",
  protestant: "lily",
  catholic: "lily",
};

export const cardTemplateSchema = z.object({
  id: cardTemplateIdSchema,
  name: z.string(),
  paper: z.string(),
  imageUrl: z.string(),
  greeting: z.string(),
  remoteGreeting: z.string(),
});

export interface Greetings {
  /** For those who came. */
  greeting: string;
  /** For everyone else. It says nothing of coming or staying away, so it also suits someone the family is unsure of. */
  remoteGreeting: string;
}

const PHRASES: Record<Faith, { comfort: string; ended: string; wish: string }> = {
  none: {
    comfort: "따뜻한 위로를 전해 주셔서",
    ended: "덕분에 장례를 무사히 마쳤습니다.",
    wish: "댁내에 늘 건강과 평안이 함께하기를 바랍니다.",
  },
  buddhist: {
    comfort: "고인의 극락왕생을 빌어 주셔서",
    ended: "덕분에 장례를 여법하게 마쳤습니다.",
    wish: "댁내에 부처님의 가피가 늘 함께하기를 발원합니다.",
  },
  protestant: {
    comfort: "기도와 위로로 함께해 주셔서",
    ended: "덕분에 하나님의 은혜 가운데 장례를 잘 마쳤습니다.",
    wish: "가정에 주님의 평강이 늘 함께하기를 기도합니다.",
  },
  catholic: {
    comfort: "고인의 영원한 안식을 위해 기도해 주셔서",
    ended: "덕분에 하느님의 은총 속에 장례를 잘 마쳤습니다.",
    wish: "가정에 주님의 평화가 늘 함께하기를 기도합니다.",
  },
};

const REGRET = "찾아뵙고 인사드리는 것이 도리이나, 우선 글로 마음을 전하는 점 너그러이 헤아려 주십시오.";

/** A thank-you's four parts: thanks, that the funeral ended well, regret at not calling in person, and good wishes. */
export function usualGreetings(faith: Faith): Greetings {
  const { comfort, ended, wish } = PHRASES[faith];
  const after = (opening: string) => `${opening} ${comfort} 진심으로 감사드립니다. ${ended}\n\n${REGRET} ${wish}`;
  return {
    greeting: after("바쁘신 중에도 빈소를 찾아 주시고,"),
    remoteGreeting: after("저희의 슬픔에 마음을 나누어 주시고,"),
  };
}

export const greetingFor = (came: boolean | null, batch: { greeting: string; remoteGreeting?: string | null }) =>
  (came === false && batch.remoteGreeting) || batch.greeting;
