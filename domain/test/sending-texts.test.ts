import { expect, test } from "vitest";
import { arrangementsOf, changesSince, correctionText, LIMITS, likelySender, noticeText, subjectOf } from "../src";

const OWN_PHONE = "01000000009";
const SON = { name: "홍철수", relation: "아들" };
const NOTICE = {
  deceasedName: "홍길동",
  title: "",
  faith: "none",
  sex: "male",
  deathDate: "2027-01-05",
  startDate: "2027-01-05",
  endDate: "2027-01-07",
  room: "특1호실",
  roomState: "named",
  encoffining: null,
  departure: { day: "2027-01-07", time: "07:30" },
  restingPlace: "",
  schedule: "",
  declinesWreaths: true,
  mourners: [
    { ...SON, phone: "01000000001" },
    { name: "박민수", relation: "사위", phone: null },
  ],
  funeralHome: { name: "늘푸른장례식장", address: "서울특별시 가상구 예시로 12", phone: "02-000-0000" },
  publicUrl: "https://memorial.example/n/abc",
};

test.each([
  ["아들", "부친상", "모친상"],
  ["막내딸", "부친상", "모친상"],
  ["큰 사위", "빙부상", "빙모상"],
  ["며느리", "시부상", "시모상"],
  ["손녀", "조부상", "조모상"],
  ["외손자", "외조부상", "외조모상"],
  ["배우자", "배우자상", "배우자상"],
  ["여동생", "형제상", "형제상"],
  ["부모", "자녀상", "자녀상"],
  ["손녀사위", "부고", "부고"],
  ["", "부고", "부고"],
])("from a %j the subject is %s or %s", (relation, ofAMan, ofAWoman) => {
  expect([subjectOf(relation, "male"), subjectOf(relation, "female")]).toEqual([ofAMan, ofAWoman]);
  expect(subjectOf(relation, null)).toBe(ofAMan === ofAWoman ? ofAMan : "부고");
});

test("the text says who sends it, who died, where, when and whom to call, before its link", () => {
  expect(noticeText(NOTICE, SON, OWN_PHONE).text).toBe(`[부고] 홍철수 부친상
故 홍길동 님께서 별세하셨기에 삼가 알려드립니다.

별세: 2027년 1월 5일 (화)
빈소: 늘푸른장례식장 특1호실
주소: 서울특별시 가상구 예시로 12
발인: 1월 7일 (목) 오전 7시 30분
장지: 추후 안내

화환은 정중히 사양합니다.

상주: 아들 홍철수 / 사위 박민수
연락처: 홍철수 010-0000-0001
장례식장: 02-000-0000

아들 홍철수 올림

부고장 보기
https://memorial.example/n/abc`);
});

test("the barest notice still gives dates and a number", () => {
  const bare = { ...NOTICE, departure: null, funeralHome: null, mourners: NOTICE.mourners.slice(1) };
  expect(noticeText(bare, SON, OWN_PHONE).text).toMatch(
    /기간: 1월 5일 \(화\) ~ 1월 7일 \(목\).*연락처: 010-0000-0009/s,
  );
});

test("the fullest notice fits a long text, and keeps its departure and link", () => {
  const filled = (characters) => "가".repeat(characters);
  const person = { name: filled(LIMITS.nameCharacters), relation: filled(LIMITS.relationCharacters), phone: OWN_PHONE };
  const full = {
    ...NOTICE,
    deceasedName: person.name,
    title: person.relation,
    room: filled(LIMITS.roomCharacters),
    restingPlace: filled(LIMITS.placeCharacters),
    schedule: filled(LIMITS.scheduleCharacters),
    mourners: Array(LIMITS.mourners).fill(person),
    funeralHome: { name: filled(60), address: filled(200), phone: "02-000-0000" },
  };
  for (const { fits, text } of [noticeText(full, person, OWN_PHONE), correctionText(full, ["발인"], OWN_PHONE)]) {
    expect(fits).toBe(true);
    expect(text).toMatch(/오전 7시 30분.*외 \d+명.*\/n\/abc$/s);
  }
});

test("a correction marks what changed", () => {
  const moved = { ...NOTICE, room: "3호실", restingPlace: "가상추모공원" };
  const changed = changesSince(arrangementsOf(NOTICE), arrangementsOf(moved));
  expect(correctionText(moved, changed, OWN_PHONE).text.match(/^.*\(변경\).*$/gm)).toEqual([
    "빈소(변경): 늘푸른장례식장 3호실",
    "장지(변경): 가상추모공원",
  ]);
});

test("a member is taken for a mourner only by number or name", () => {
  const member = { name: null, phone: OWN_PHONE, standing: "chief" };
  expect(likelySender(NOTICE, member)).toEqual({ name: "", relation: "" });
  expect(likelySender(NOTICE, { ...member, phone: "01000000001" })).toEqual(SON);
  expect(likelySender(NOTICE, { ...member, name: "박민수" })).toEqual({ name: "박민수", relation: "사위" });
  expect(likelySender(NOTICE, { ...member, name: "박민수", standing: "admin" }).name).toBe("");
});
