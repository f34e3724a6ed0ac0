import {
  CONDOLENCE_KINDS,
  formatPhone,
  seoulDay,
  seoulTime,
  tabOf,
  type Condolence,
  type CondolenceTab,
  type Language,
  type Wording,
} from "@memorial/domain";
import type { Readable } from "node:stream";
import { streamSpreadsheet, type Sheet } from "../../lib/spreadsheet";
import type { KeepsakeContents } from "./contents";

interface Column {
  header: Wording;
  width: number;
  holds?: "paragraphs";
  cell: (record: Condolence, language: Language) => string | null;
}

const YES: Wording = { ko: "예", en: "Yes" };

const flag = (header: Wording, field: "thanked" | "hidden" | "familyOnly"): Column => ({
  header,
  width: 13,
  cell: (record, language) => (record[field] ? YES[language] : null),
});

const words = (header: Wording): Column => ({ header, width: 70, holds: "paragraphs", cell: ({ body }) => body });

const GUEST: Column[] = [
  { header: { ko: "이름", en: "Name" }, width: 16, cell: ({ name }) => name },
  { header: { ko: "관계", en: "Relationship" }, width: 20, cell: ({ relation }) => relation },
  { header: { ko: "연락처", en: "Phone" }, width: 16, cell: ({ phone }) => phone && formatPhone(phone) },
  {
    header: { ko: "일시", en: "Time (Seoul)" },
    width: 18,
    cell: ({ createdAt }) => `${seoulDay(createdAt)} ${seoulTime(createdAt)}`,
  },
  flag({ ko: "답례함", en: "Thanked" }, "thanked"),
];

const SHEETS: { tab: CondolenceTab; name: Wording; columns: Column[] }[] = [
  {
    tab: "visit",
    name: { ko: "조문 기록", en: "Visit records" },
    columns: [
      ...GUEST,
      { header: { ko: "구분", en: "Kind" }, width: 12, cell: ({ kind }, language) => CONDOLENCE_KINDS[kind][language] },
      words({ ko: "메모", en: "Note" }),
    ],
  },
  {
    tab: "message",
    name: { ko: "추모 글", en: "Messages" },
    columns: [
      ...GUEST,
      words({ ko: "내용", en: "Message" }),
      flag({ ko: "가족에게만", en: "Family only" }, "familyOnly"),
      flag({ ko: "숨김", en: "Hidden" }, "hidden"),
    ],
  },
];

export function writeGuestList({ records, language }: KeepsakeContents): Readable {
  const sheets = SHEETS.map(({ tab, name, columns }): Sheet => ({
    name: name[language],
    columns: columns.map((column) => ({ ...column, header: column.header[language] })),
    rows: records
      .filter((record) => tabOf(record.kind) === tab)
      .map((record) => columns.map(({ cell }) => cell(record, language))),
  }));
  return streamSpreadsheet(sheets);
}
