import { normalised } from "../common";

export interface Bank {
  code: string;
  name: string;
  /** Short, spoken and former names. */
  aliases: readonly string[];
  /** A name that people use more than the present one. */
  stillCalled?: string;
}

const bank = (code: string, name: string, ...aliases: string[]): Bank => ({ code, name, aliases });

/** By clearing code, the most used first. */
export const BANKS: readonly Bank[] = [
  bank("004", "국민은행", "국민", "KB", "KB국민", "주택은행"),
  bank("011", "NH농협은행", "농협은행", "NH농협", "NH", "농협", "농협중앙회"),
  bank("012", "지역농축협", "지역농협", "단위농협", "농축협", "축협"),
  bank("088", "신한은행", "신한", "조흥"),
  bank("020", "우리은행", "우리", "한빛"),
  bank("081", "하나은행", "하나", "KEB하나", "KEB", "외환"),
  bank("003", "기업은행", "기업", "IBK", "IBK기업", "중소기업은행"),
  bank("090", "카카오뱅크", "카카오", "카뱅"),
  bank("092", "토스뱅크", "토스"),
  bank("089", "케이뱅크", "K뱅크"),
  bank("045", "새마을금고", "새마을", "MG", "MG새마을금고"),
  bank("071", "우체국", "우체국예금"),
  bank("048", "신협", "신용협동조합"),
  { ...bank("031", "iM뱅크", "아이엠뱅크", "대구", "DGB", "DGB대구"), stillCalled: "대구은행" },
  bank("032", "부산은행", "부산", "BNK부산"),
  bank("039", "경남은행", "경남", "BNK경남"),
  bank("034", "광주은행", "광주"),
  bank("037", "전북은행", "전북", "JB전북"),
  bank("035", "제주은행", "제주"),
  bank("007", "수협은행", "수협", "Sh수협"),
  bank("030", "수협중앙회", "지역수협", "단위수협"),
  bank("023", "SC제일은행", "SC제일", "SC", "제일", "스탠다드차타드"),
  bank("027", "한국씨티은행", "한국씨티", "씨티", "시티", "한미"),
  bank("002", "산업은행", "산업", "KDB", "KDB산업", "한국산업"),
  bank("050", "저축은행", "상호저축은행"),
  bank("064", "산림조합", "산림조합중앙회"),
];

const keyOf = (name: string) => normalised(name, "NFKC").replace(/\s/g, "").toLowerCase();
const spellingsOf = ({ name, aliases }: Bank) =>
  [name, ...aliases, ...aliases.map((alias) => `${alias}은행`)].map(keyOf);

const BY_CODE = new Map(BANKS.map((each) => [each.code, each]));
const BY_SPELLING = new Map(BANKS.flatMap((each) => spellingsOf(each).map((key) => [key, each] as const)));

export const isBankCode = (code: string): boolean => BY_CODE.has(code);

export const bankNameOf = (code: string): string => BY_CODE.get(code)?.name ?? code;

/** The bank with exactly this name, present or former. */
export const bankNamed = (name: string): Bank | undefined => BY_SPELLING.get(keyOf(name));

export function searchBanks(typed: string): Bank[] {
  const wanted = keyOf(typed);
  return BANKS.filter((each) => each.code === wanted || spellingsOf(each).some((key) => key.includes(wanted)));
}
