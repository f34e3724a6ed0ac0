import { formatDay } from "../common";
import { announcementOf, declineSentenceOf, groupMourners, honouredName, noticeFacts, type Notice } from "../notice";
import { formatPhone } from "../recipients";
import { carrierText, type CarrierText } from "./carrier-text";
import { PLAIN_SUBJECT, subjectOf, type Sender } from "./sender";

/** The times and places that a text gives, by their labels in it. */
export type Arrangements = Record<string, string>;

const MOURNERS_NAMED = [12, 4, 1];
const SCHEDULE_CHARACTERS = [400, 200, 60, 0];

export function arrangementsOf(notice: Notice): Arrangements {
  const facts = noticeFacts(notice).filter(({ key, known }) => key !== "death" && (known || key !== "encoffining"));
  const [first, last] = [notice.startDate, notice.endDate].map((day) => formatDay(day, "ko", { withYear: false }));
  return {
    ...Object.fromEntries(facts.map(({ label, value }) => [label, value])),
    // With no day of departure, the funeral's dates are all that says when to come.
    ...(!notice.departure && { 기간: first === last ? first : `${first} ~ ${last}` }),
    ...(notice.schedule && { 일정: notice.schedule }),
  };
}

/** The labels of what differs from what someone was told. */
export const changesSince = (told: Arrangements, now: Arrangements): string[] =>
  Object.keys({ ...now, ...told }).filter((label) => told[label] !== now[label]);

function shortened(text: string, most: number): string {
  const characters = [...text];
  return characters.length > most ? `${characters.slice(0, most).join("")}…` : text;
}

function mournerLine({ mourners }: Notice, most: number): string {
  const groups = groupMourners(mourners.slice(0, most)).map((group) =>
    `${group.relation} ${group.mourners.map(({ name }) => name).join(", ")}`.trim(),
  );
  return `상주: ${groups.join(" / ")}${mourners.length > most ? ` 외 ${mourners.length - most}명` : ""}`;
}

/** Only numbers that the notice shows, unless it shows none. */
function contactLines({ mourners, funeralHome }: Notice, senderName: string, ownPhone: string): string[] {
  const callable = mourners.filter(({ phone }) => phone);
  const mourner = callable.find(({ name }) => name === senderName) ?? callable[0];
  const lines = [
    mourner?.phone && `연락처: ${mourner.name} ${formatPhone(mourner.phone)}`,
    funeralHome?.phone && `장례식장: ${funeralHome.phone}`,
  ].flatMap((contact) => contact || []);
  return lines.length > 0 ? lines : [`연락처: ${formatPhone(ownPhone)}`];
}

interface Parts {
  opening: string[];
  changed: string[];
  contacts: string[];
  signature: string;
}

/** Lays a text out, naming fewer mourners and giving less of the free schedule until it fits a carrier's limit. */
function layOut(notice: Notice, { opening, changed, contacts, signature }: Parts): CarrierText {
  const death = noticeFacts(notice).filter(({ key }) => key === "death");
  const draft = (mournersNamed: number, scheduleCharacters: number) => {
    const schedule = scheduleCharacters > 0 ? shortened(notice.schedule, scheduleCharacters) : "";
    const facts = Object.entries(arrangementsOf({ ...notice, schedule })).map(
      ([label, value]) => `${label}${changed.includes(label) ? "(변경)" : ""}: ${value}`,
    );
    const paragraphs = [
      opening,
      [...death.map(({ label, value }) => `${label}: ${value}`), ...facts],
      [declineSentenceOf(notice)],
      [mournerLine(notice, mournersNamed), ...contacts],
      [`${signature} 올림`],
      [notice.publicUrl && `부고장 보기\n${notice.publicUrl}`],
    ];
    const written = paragraphs.map((lines) => lines.filter(Boolean).join("\n"));
    return carrierText(written.filter(Boolean).join("\n\n"));
  };

  for (const scheduleCharacters of SCHEDULE_CHARACTERS) {
    for (const mournersNamed of MOURNERS_NAMED) {
      const text = draft(mournersNamed, scheduleCharacters);
      if (text.fits) return text;
    }
  }
  return draft(1, 0);
}

const THE_FAMILY = "유가족 일동";

/** The notice as a text. It is complete without its link, and leaves out accounts, which frauds would imitate. */
export function noticeText(notice: Notice, { name, relation }: Sender, ownPhone: string): CarrierText {
  const subject = name ? subjectOf(relation, notice.sex) : PLAIN_SUBJECT;
  const heading = subject === PLAIN_SUBJECT ? honouredName(notice) : `${name} ${subject}`;
  return layOut(notice, {
    opening: [`[부고] ${heading}`, announcementOf(notice)],
    changed: [],
    contacts: contactLines(notice, name, ownPhone),
    signature: name ? `${relation} ${name}`.trim() : THE_FAMILY,
  });
}

/** One text for everyone who was told something that has since changed. It repeats the rest, so that it stands alone. */
export function correctionText(notice: Notice, changed: string[], ownPhone: string): CarrierText {
  return layOut(notice, {
    opening: [`[부고 정정] ${honouredName(notice)}`, "앞서 알려드린 장례 일정에 변동이 있어 다시 알려드립니다."],
    changed,
    contacts: contactLines(notice, "", ownPhone),
    signature: THE_FAMILY,
  });
}
