import type { Context } from "../../src/lib/context";

const SURNAMES = [..."김이박최정강조윤장임한오서신권황안송류홍"];
const GIVEN = [..."민서지현수영준우진은경호성미정희철순재동"];
const RELATIONS = ["고교 동창", "직장 동료", "이웃", "조카", "교회 지인", null, "장남의 친구", null];
const SENTENCES = [
  "삼가 고인의 명복을 빕니다.",
  "갑작스러운 소식에 무어라 위로의 말씀을 드려야 할지 모르겠습니다.",
  "늘 따뜻하게 맞아 주시던 모습이 눈에 선합니다.",
  "직접 찾아뵙지 못해 죄송한 마음뿐입니다.",
  "이제는 아픔 없는 곳에서 편히 쉬세요.",
  "어려울 때마다 건네 주신 말씀을 오래도록 기억하겠습니다.",
  "가족분들 모두 건강 잘 챙기시기 바랍니다.",
  "함께 산에 오르던 그 가을날이 자꾸 떠오릅니다.",
  "베풀어 주신 은혜에 깊이 감사드립니다.",
  "멀리서나마 두 손 모아 기도합니다.",
  "큰 슬픔을 겪으신 유가족께 깊은 위로를 전합니다.",
];

/** The nth of an endless run of fictional records, the same on every run. */
export function sampleRecord(n: number, kind: "message" | "inperson") {
  const pick = <Item>(items: Item[], salt: number) =>
    items[Math.floor(Math.abs(Math.sin(n * 12.9898 + salt * 78.233)) * 43758.5453) % items.length] as Item;
  const sentences = Array.from({ length: pick([1, 2, 2, 3, 4, 6], 0) }, (_, index) => pick(SENTENCES, 5 + index));
  return {
    kind,
    name: pick(SURNAMES, 1) + pick(GIVEN, 2) + pick(GIVEN, 3),
    relation: pick(RELATIONS, 4),
    phone: `010${20_000_000 + n}`,
    body: kind === "message" ? sentences.join(" ") : null,
    createdAt: new Date(Date.parse("2027-01-05T09:00:00Z") + n * 20_000),
  };
}

export async function addSampleRecords(db: Context["db"], hallId: string, { messages = 0, visits = 0 }) {
  const rows = Array.from({ length: messages + visits }, (_, n) => ({
    hallId,
    ...sampleRecord(n, n < messages ? "message" : "inperson"),
  }));
  for (let first = 0; first < rows.length; first += 2000) {
    await db
      .insertInto("condolences")
      .values(rows.slice(first, first + 2000))
      .execute();
  }
  return rows;
}
