import Papa from "papaparse";
import { Refusal, tidyLine } from "../common";
import { LIMITS } from "../limits";
import { normalisePhone, plainCharacters } from "./phone";
import { scanPieces, type Piece } from "./scan";

/** One person in a pasted list. What the list doesn't give is empty. */
export interface PastedRow {
  name: string;
  /** As they were typed, valid or not. */
  phones: string[];
  relation: string;
  note: string;
}

type Column = "name" | "phone" | "landline" | "relation" | "note";

// The first match wins, so a mobile column is preferred to an office line.
const HEADINGS: [Column, RegExp][] = [
  ["landline", /^(집|자택|회사|직장|사무실|home|work|office)(전화|전화번호|번호|phone|tel)$/],
  ["phone", /^((휴대|핸드|전화|연락처|수신번호|폰|mobile|cell|phone|telephone).{0,8}|tel|hp|contact|contactnumber)$/],
  [
    "name",
    /^(이름|성명|성함|조문객|조문객명|조문객이름|조문객성명|받는분|받는사람|수신자|수신자명|(full|guest)?name)$/,
  ],
  ["relation", /^(관계|소속|소속관계|관계소속|(고인|상주)[과와]의?관계|relation|relationship)$/],
  ["note", /^(메모|비고|내용|특이사항|notes?|memo|comments?|remarks?)$/],
];
const DELIMITERS = ["\t", ",", ";", "|"];
const ROWS_SEARCHED_FOR_A_HEADER = 12;
const TITLE = /명단|목록|명부|주소록|연락처|방명록|\b(list|contacts|guests|recipients)\b|^sep=|^#/i;
const TOTAL = /^(합계|총계|소계|계|총|total)(?![가-힣a-z])/i;
const ITEM_NUMBER = /^(?:\(?\d{1,4}(?:[.)]|번|$| )|[①-⑳▶▷■□●○※]) ?/;

const listTooLong = () => {
  const most = LIMITS.pastedCharacters.toLocaleString("en-US");
  return new Refusal(413, "list_too_long", {
    ko: `붙여 넣은 내용이 너무 깁니다. ${most}자 이내로 나누어 넣어 주세요.`,
    en: `The pasted list is too long. Paste it in parts of up to ${most} characters.`,
  });
};

function splitCells(text: string, delimiter: string): string[][] {
  const options = { delimiter, newline: "\n" } as const;
  const quoted = Papa.parse<string[]>(text, options);
  // A stray quotation mark would swallow the lines after it.
  const { data } = quoted.errors.length > 0 ? Papa.parse<string[]>(text, { ...options, fastMode: true }) : quoted;
  return data.map((cells) => cells.map(tidyLine)).filter((cells) => cells.some(Boolean));
}

function columnOf(cell: string): Column | undefined {
  if (cell.length > 40 || /\d{4}/.test(cell)) return undefined;
  const heading = cell.toLowerCase().replace(/\(.*\)|[\s._:/*"-]/g, "");
  return HEADINGS.find(([, pattern]) => pattern.test(heading))?.[0];
}

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf);
  const namesColumns = columns.includes("phone") || columns.includes("name");
  return cells.filter(Boolean).length > 1 && namesColumns && !cells.some((cell) => /\d{4}/.test(cell));
}

function numbersIn(cell: string): string[] {
  if (cell === "" || cell === "-") return [];
  if (normalisePhone(cell)) return [cell];
  const numbers = scanPieces(cell).filter((piece) => piece.isNumber);
  return numbers.length > 0 ? numbers.map((piece) => piece.text) : [cell];
}

function readUnderHeader(header: string[], rows: string[][]): PastedRow[] {
  const columns = header.map(columnOf);
  return rows.flatMap((cells) => {
    if (isHeader(cells) || TOTAL.test(cells.find(Boolean) ?? "")) return [];
    // A line that was typed under the table has no columns.
    if (cells.length === 1) return readLooseRow(cells);
    const under = (column: Column) => cells.filter((cell, index) => cell && columns[index] === column);
    const given = under("phone").flatMap(numbersIn);
    const mobiles = cells.filter((cell) => normalisePhone(cell));
    const inSeveralColumns = under("phone").length > 1 && mobiles.length > 0;
    const row = {
      name: under("name")[0] ?? "",
      phones: given.length === 0 || inSeveralColumns ? mobiles : given,
      relation: under("relation").join(" "),
      note: under("note").join(" "),
    };
    return row.name || row.phones.length > 0 ? [row] : [];
  });
}

function personOf(pieces: Piece[]): PastedRow {
  const [name = "", relation = "", ...notes] = pieces.filter((piece) => !piece.isNumber).map((piece) => piece.text);
  const phones = pieces.filter((piece) => piece.isNumber).map((piece) => piece.text);
  return { name, phones, relation, note: notes.join(" ") };
}

/** Reads a line with no header above it: one person, or several with each name on the same side of its number. */
function readLooseRow(cells: string[]): PastedRow[] {
  const pieces = cells
    .flatMap((cell) => (normalisePhone(cell) ? [{ isNumber: true, text: cell }] : scanPieces(cell)))
    .map((piece) => (piece.isNumber ? piece : { ...piece, text: piece.text.replace(ITEM_NUMBER, "") }))
    .filter((piece) => piece.text);
  const namesLead = !pieces[0]?.isNumber;
  const people: Piece[][] = [];
  let hasNumber = false;
  pieces.forEach((piece, index) => {
    const leadsANumber = namesLead && !piece.isNumber && pieces[index + 1]?.isNumber;
    if (index === 0 || (hasNumber && (piece.isNumber || leadsANumber))) {
      people.push([]);
      hasNumber = false;
    }
    people.at(-1)?.push(piece);
    hasNumber ||= piece.isNumber;
  });
  return people.map(personOf);
}

/** Joins a list that gives each name on one line and its number on the next. */
function joinAlternateLines(rows: PastedRow[]): PastedRow[] {
  const alternates = rows.every((row, index) => (index % 2 === 0 ? row.phones.length === 0 : row.name === ""));
  if (!alternates || rows.length % 2 === 1) return rows;
  return rows.flatMap((row, index) => (index % 2 === 0 ? { ...row, phones: rows[index + 1]?.phones ?? [] } : []));
}

function readLooseRows(rows: string[][]): PastedRow[] {
  const isFurniture = ({ name, phones }: PastedRow) =>
    phones.length === 0 && (TITLE.test(name) || TOTAL.test(name) || name.split(" ", 4).some(columnOf));
  const people = rows.filter((cells) => !columnOf(cells.join(""))).flatMap(readLooseRow);
  return joinAlternateLines(people.filter((row) => !isFurniture(row)));
}

/**
 * Reads people from what was copied out of a spreadsheet, a CSV file, a note or a chat. A header names the columns, in
 * any order; without one the words are taken as name, relation and note. Throws a Refusal past `LIMITS.pastedCharacters`.
 */
export function readPastedTable(pasted: string): PastedRow[] {
  if (pasted.length > LIMITS.pastedCharacters) throw listTooLong();
  const text = plainCharacters(pasted.replace(/\r\n?|[\u0085\u2028\u2029]/g, "\n"))
    // A spreadsheet's thousands separators, as in 1,023,456,789.
    .replace(/\b(?:821|1),0\d\d,\d{3},\d{3}\b/g, (number) => number.replaceAll(",", ""));

  for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const rows = splitCells(text, delimiter);
    const headerAt = rows.slice(0, ROWS_SEARCHED_FOR_A_HEADER).findIndex(isHeader);
    const header = rows[headerAt];
    if (!header) continue;
    const above = readLooseRows(rows.slice(0, headerAt)).filter((row) => row.phones.some(normalisePhone));
    return [...above, ...readUnderHeader(header, rows.slice(headerAt + 1))];
  }
  const timesUsed = (delimiter: string) => text.split(delimiter).length;
  const commonest = DELIMITERS.reduce((best, next) => (timesUsed(next) > timesUsed(best) ? next : best));
  return readLooseRows(splitCells(text, text.includes("\t") ? "\t" : commonest));
}
