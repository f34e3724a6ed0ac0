// 홍길순 is Korea's Jane Doe. No carrier gives out 010-0000 numbers, and no bank these account numbers.
import { addDays, type OrderStatus, type RequestOf, type updateNotice } from "@memorial/domain";

const phone = (line: number) => `0100000${String(line).padStart(4, "0")}`;

export const FUNERAL_HOME = { name: "예시장례식장", address: "가상시 예시구 견본로 1", phone: "02-000-0000" };
export const STAFF = { name: "오실장", phone: phone(1) };
export const CHIEF_MOURNER = { name: "김가온", relation: "아들", phone: phone(2) };

export const hallOn = (today: string) => ({
  deceasedName: "홍길순",
  room: "매화실",
  startDate: addDays(today, -1),
  endDate: addDays(today, 1),
  chiefMournerPhone: CHIEF_MOURNER.phone,
});

export const noticeOn = (today: string): RequestOf<typeof updateNotice>["body"]["changes"] => ({
  age: 87,
  sex: "female",
  birthDate: `${Number(today.slice(0, 4)) - 87}-01-01`,
  deathDate: addDays(today, -1),
  encoffining: { day: today, time: "14:00" },
  departure: { day: addDays(today, 1), time: "07:30" },
  restingPlace: "가상추모공원",
  mourners: [
    CHIEF_MOURNER,
    { name: "김나래", relation: "딸" },
    { name: "이다솜", relation: "며느리" },
    { name: "박마루", relation: "사위" },
    { name: "김새봄", relation: "손녀" },
  ],
  accounts: [
    { bank: "004", number: "000000000001", holder: "김가온" },
    { bank: "088", number: "000000000002", holder: "김나래" },
  ],
  message:
    "어머니께서 가족이 지켜보는 가운데 편안히 잠드셨습니다. 일일이 찾아뵙고 알려 드리지 못하는 점 너그러이 헤아려 주십시오.\n\n" +
    "이 부고는 체험용으로 지어낸 것이며, 사람과 계좌는 모두 실제가 아닙니다.",
});

export interface Guest {
  name: string;
  relation: string;
  phone: string;
  kind: "message" | "remote" | "inperson";
  body?: string;
  /** Where this guest's gift has got to. Without it, the guest is still to be thanked. */
  gift?: OrderStatus;
}

const guests: Omit<Guest, "phone">[] = [
  { kind: "inperson", name: "최한결", relation: "아들 직장 동료", body: "화환 보내심", gift: "delivered" },
  { kind: "inperson", name: "정보람", relation: "딸 친구", gift: "delivered" },
  { kind: "inperson", name: "강누리", relation: "조카", gift: "shipped" },
  { kind: "inperson", name: "조은별", relation: "이웃", gift: "ordered" },
  { kind: "inperson", name: "윤슬기", relation: "합창단", gift: "address_pending" },
  { kind: "inperson", name: "장미르", relation: "사위 친구" },
  { kind: "remote", name: "임하늘", relation: "조카", body: "멀리 있어 찾아뵙지 못해 죄송합니다.", gift: "cancelled" },
  { kind: "remote", name: "한아름", relation: "며느리 친구" },
  {
    kind: "message",
    name: "서이슬",
    relation: "이웃",
    body: "가을마다 담 너머로 건네주시던 감이 생각납니다. 그곳에서는 편히 쉬세요.",
    gift: "shipped",
  },
  {
    kind: "message",
    name: "신도담",
    relation: "아들 친구",
    body: "놀러 갈 때마다 밥부터 차려 주시던 어머님, 고맙습니다. 삼가 고인의 명복을 빕니다.",
  },
  {
    kind: "message",
    name: "권초롱",
    relation: "합창단",
    body: "늘 맨 앞줄에서 환하게 웃으시던 모습을 오래 기억하겠습니다.",
  },
];

export const GUESTS: Guest[] = guests.map((guest, index) => ({ ...guest, phone: phone(101 + index) }));

export const DELIVERY = { postalCode: "00000", address: "가상시 예시구 견본로 77", consent: true } as const;
export const PARCEL = { carrier: "예시택배", trackingNumber: "000000000000" };
