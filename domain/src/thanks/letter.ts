import { formatDay, seoulDay } from "../common";
import type { FuneralHome } from "../settings/installation";

/** Everything that one person's card and text say. */
export interface Letter {
  deceasedName: string;
  funeralHome: Pick<FuneralHome, "name" | "phone"> | null;
  /** Empty where the family signs as a whole. */
  senderName: string;
  /** Empty where it is not known. */
  recipientName: string;
  greeting: string;
  gift: { name: string; addressBy: Date } | null;
}

export const CARD_HEADING = "깊이 감사드립니다";
export const CARD_TOKEN_CHARACTERS = 22;

export const cardLink = (publicUrl: string, token: string): string => `${publicUrl}/g/${token}`;

/** A name from an address book often has its honorific already. */
export const salutationOf = (name: string): string => name && (name.endsWith("님") ? `${name}께` : `${name} 님께`);

export const familyOf = ({ deceasedName, senderName }: Pick<Letter, "deceasedName" | "senderName">): string =>
  `故 ${deceasedName} 님의 유가족 ${senderName}`.trim();

export const signatureOf = (letter: Pick<Letter, "deceasedName" | "senderName">): string =>
  `${familyOf(letter)}${letter.senderName ? "" : " 일동"} 올림`;

export const formatAddressDeadline = (addressBy: Date): string =>
  formatDay(seoulDay(addressBy), "ko", { withYear: false });

function giftParagraph({ name, addressBy }: NonNullable<Letter["gift"]>, link: string): string {
  return [
    `감사의 뜻으로 작은 답례품(${name})을 준비했습니다. ${formatAddressDeadline(addressBy)}까지 아래 감사장에 받으실 곳을 남겨 주십시오.`,
    "결제나 앱 설치는 요구하지 않습니다.",
    link,
  ].join("\n");
}

function textOf(letter: Letter, subject: string, body: string[]): string {
  const { deceasedName, recipientName, funeralHome: home } = letter;
  const footer = home && `유가족을 대신하여 ${home.name}에서 보내 드립니다. 문의 ${home.phone}`;
  const parts = [`[${subject}] 故 ${deceasedName} 님 장례`, salutationOf(recipientName), ...body, footer];
  return parts.filter(Boolean).join("\n\n");
}

/** The thank-you as a text. It is complete without its link, since people are told not to open links from strangers. */
export function thanksText(letter: Letter, link: string): string {
  const invitation = letter.gift ? giftParagraph(letter.gift, link) : `감사장 보기\n${link}`;
  return textOf(letter, "감사 인사", [letter.greeting, signatureOf(letter), invitation]);
}

export function reminderText(letter: Letter, link: string): string {
  const request = letter.gift ? giftParagraph(letter.gift, link) : link;
  return textOf(letter, "답례품 안내", ["보내 주신 위로에 다시 한번 감사드립니다.", request, signatureOf(letter)]);
}
