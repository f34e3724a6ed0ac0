import { PassThrough, type Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";

export const SPREADSHEET_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const ROWS_A_TURN = 100;
const TEXT_FORMAT = "@";

/** A string is always stored as text, whatever it looks like. */
export type Cell = string | number | null;

export interface Sheet {
  name: string;
  /** `width` is in Latin characters. */
  columns: { header: string; width: number; holds?: "numbers" | "paragraphs" }[];
  rows: Iterable<Cell[]> | AsyncIterable<Cell[]>;
}

// The format reads _x0041_ as "A" unless its underscore is escaped, and XML has no U+FFFE or U+FFFF.
const literal = (text: string) => text.replace(/_(?=x[0-9a-f]{4}_)/gi, "_x005F_").replace(/[\uFFFE\uFFFF]/g, "\uFFFD");

async function writeSheets(stream: PassThrough, sheets: Sheet[]): Promise<void> {
  const { default: excel } = await import("exceljs");
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true });
  workbook.creator = workbook.lastModifiedBy = "funeral-memorial";

  for (const { name, columns, rows } of sheets) {
    const sheet = workbook.addWorksheet(name, { views: [{ state: "frozen", ySplit: 1 }] });
    sheet.columns = columns.map(({ header, width, holds }) => ({
      header,
      width,
      // The text format keeps a cell from turning into a formula or a number when someone edits it.
      style: {
        numFmt: holds === "numbers" ? "#,##0" : TEXT_FORMAT,
        alignment: { vertical: "top", wrapText: holds === "paragraphs" },
      },
    }));
    sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
    sheet.getRow(1).font = { bold: true };

    for await (const cells of rows) {
      if (stream.destroyed) return;
      const row = sheet.addRow(cells.map((cell) => (typeof cell === "string" ? literal(cell) : cell)));
      row.commit();
      if (row.number % ROWS_A_TURN === 0) await nextTurn();
    }
    sheet.commit();
  }
  await workbook.commit();
}

/** An .xlsx file, written as its rows arrive. It never holds a formula or a link. */
export function streamSpreadsheet(sheets: Sheet[]): Readable {
  const stream = new PassThrough();
  writeSheets(stream, sheets).catch((error: Error) => stream.destroy(error));
  return stream;
}
