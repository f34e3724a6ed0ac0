import { typeCase, widthOf, type Line, type Style } from "./type";

/** A5, in points. It prints on A4 with no change but the size. */
export const PAGE = { width: 419.53, height: 595.28, side: 58, top: 66, bottom: 529 };
export const MEASURE = PAGE.width - 2 * PAGE.side;

export const INK = "0.1 0.1 0.1";
export const GREY = "0.38 0.38 0.38";
const RULE_GREY = "0.7 0.7 0.7";
const FOOT: Style = { face: "regular", size: 7.5, color: GREY };
const FOOT_BASELINE = 562;

/** A strip of a page. */
export interface Row {
  height: number;
  /** Left out, the row is blank, and is dropped at the top of a page. */
  draw?: (top: number) => void;
  keepWithNext?: boolean;
}

interface Setting extends Style {
  leading: number;
  align?: "left" | "center" | "right";
  indent?: number;
  measure?: number;
}

export const gap = (height: number): Row => ({ height });

export const together = (rows: Row[]): Row[] => rows.map((row) => ({ ...row, keepWithNext: true }));

export const heightOf = (rows: Row[]): number => rows.reduce((sum, row) => sum + row.height, 0);

/** Lays columns of rows side by side. */
export function abreast(...columns: Row[][]): Row[] {
  return Array.from({ length: Math.max(...columns.map((column) => column.length)) }, (_, index) => {
    const cells = columns.flatMap((column) => column[index] ?? []);
    return {
      height: Math.max(...cells.map((cell) => cell.height)),
      draw: (top) => cells.forEach((cell) => cell.draw?.(top)),
    };
  });
}

export type Pages = ReturnType<typeof pagesOf>;

/** Flows rows down the pages of a document. */
export function pagesOf(pdf: PDFKit.PDFDocument, runningTitle: string) {
  const type = typeCase(pdf);
  let [count, top] = [0, PAGE.top];

  function text(words: string, setting: Setting): Row[] {
    const { leading, size, align = "left", indent = 0, measure = MEASURE - indent } = setting;
    const share = { left: 0, center: 0.5, right: 1 }[align];
    const leftOf = (line: Line) => PAGE.side + indent + (share && share * (measure - widthOf(line, setting)));
    return type.wrap(words, setting, measure).map((line) => ({
      height: leading,
      draw: (at) => type.print(line, setting, leftOf(line), at + leading / 2 + size * 0.35),
    }));
  }

  const rule = (length: number, height = 1): Row => ({
    height,
    draw(at) {
      const [left, y] = [(PAGE.width - length) / 2, (at + height / 2).toFixed(2)];
      pdf.addContent(`${RULE_GREY} RG 0.4 w ${left.toFixed(2)} ${y} m ${(left + length).toFixed(2)} ${y} l S`);
    },
  });

  function turn({ numbered = true, from = PAGE.top } = {}) {
    pdf.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });
    count += 1;
    top = from;
    if (!numbered) return;
    const onTheRight = count % 2 === 1;
    const foot = onTheRight ? `${runningTitle}     ${count}` : `${count}     ${runningTitle}`;
    text(foot, { ...FOOT, leading: 10, align: onTheRight ? "right" : "left" }).forEach((row, index) =>
      row.draw?.(FOOT_BASELINE + (index - 1) * row.height),
    );
  }

  function flow(rows: Row[]) {
    let bound: Row[] = [];
    rows.forEach((row, index) => {
      bound.push(row);
      if (row.keepWithNext && index < rows.length - 1) return;
      const overflows = top + heightOf(bound) > PAGE.bottom;
      if (overflows && bound.some((each) => each.draw)) {
        turn();
        bound = bound.slice(bound.findIndex((each) => each.draw));
      }
      for (const { draw, height } of bound) {
        if (draw && top + height > PAGE.bottom) turn();
        draw?.(top);
        top += height;
      }
      bound = [];
    });
  }

  return { pdf, text, rule, turn, flow, usedStandIn: type.usedStandIn };
}
