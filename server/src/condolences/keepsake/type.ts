import { FONT_FILES } from "../../lib/fonts";
import { directionOf, inVisualOrder, SCRIPT_FONT_FILES, unitsOf, type Direction } from "./scripts";

const FILES = { ...FONT_FILES, ...SCRIPT_FONT_FILES };
type FontName = keyof typeof FILES;
export type Face = Exclude<keyof typeof FONT_FILES, "emoji">;

/** Where shaping put a glyph. */
type Position = Record<"xAdvance" | "advanceWidth" | "xOffset" | "yOffset", number>;

/** PDFKit's own object for an embedded font. Lengths are in thousandths of the type size. */
interface EmbeddedFont {
  id: string;
  font: { hasGlyphForCodePoint(codePoint: number): boolean };
  ref(): unknown;
  encode(text: string): [glyphs: string[], positions: Position[]];
}

/** One character, or one word of a joined script, ready to be written to a page. Its width is in type sizes. */
interface Sort {
  font: EmbeddedFont;
  codeAt: (size: number) => string;
  width: number;
  isSpace: boolean;
  direction: Direction;
}

export type Line = Sort[];

export interface Style {
  face: Face;
  size: number;
  color: string;
  /** Extra room after each character, in points. */
  tracking?: number;
}

const SCRIPTS = Object.keys(SCRIPT_FONT_FILES) as FontName[];

export const STAND_IN = "□";
const EMOJI = /\p{Emoji_Presentation}|\uFE0F|\u20E3|\p{Emoji_Modifier}/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

export const widthOf = (line: Line, { size, tracking = 0 }: Style): number =>
  line.reduce((sum, sort) => sum + sort.width * size + tracking, -tracking);

/** Glyphs as they stand inside a TJ array. A mark above or below its letter has to leave the array to be raised. */
function codeOf(glyphs: string[], positions: Position[], size: number): string {
  const back = (length: number) => (Math.round(length) ? ` ${Math.round(length)} ` : "");
  const codes = positions.map(({ xAdvance, advanceWidth, xOffset, yOffset }, index) => {
    const placed = `${back(-xOffset)}<${glyphs[index]}>${back(advanceWidth - xAdvance + xOffset)}`;
    return yOffset ? `] TJ ${((yOffset * size) / 1000).toFixed(2)} Ts [${placed}] TJ 0 Ts [` : placed;
  });
  return codes.join("");
}

/**
 * Sets text in the first bundled font that has each character. PDFKit has no font fallback and shapes every word anew;
 * here each distinct character is shaped once, which Hangul allows and a book of thousands of messages needs.
 */
export function typeCase(pdf: PDFKit.PDFDocument) {
  const fonts = new Map<FontName, EmbeddedFont>();
  const sorts: Record<Face, Map<string, Sort>> = { serif: new Map(), regular: new Map(), bold: new Map() };
  let usedStandIn = false;

  function fontNamed(name: FontName): EmbeddedFont {
    const font = fonts.get(name) ?? (pdf.font(FILES[name]) as unknown as { _font: EmbeddedFont })._font;
    fonts.set(name, font);
    return font;
  }

  function fontHaving(character: string, face: Face): EmbeddedFont | undefined {
    const codePoints = [...character.replace(INVISIBLE, "")].map((point) => point.codePointAt(0) ?? 0);
    const order: FontName[] = [EMOJI.test(character) ? "emoji" : face, "regular", "serif", "emoji", ...SCRIPTS];
    const name = order.find((each) => codePoints.every((point) => fontNamed(each).font.hasGlyphForCodePoint(point)));
    return name && fontNamed(name);
  }

  function cast(character: string, face: Face): Sort {
    // Ornamental letters, such as mathematical bold, fall back to their plain forms.
    const plain = EMOJI.test(character) ? character : character.replace(INVISIBLE, "");
    const text = [plain, plain.normalize("NFKC")].find((form) => fontHaving(form, face)) ?? STAND_IN;
    usedStandIn ||= text === STAND_IN && character !== STAND_IN;
    const font = fontHaving(text, face) ?? fontNamed(face);
    const [glyphs, positions] = font.encode(text);
    const code = codeOf(glyphs, positions, 0);
    return {
      font,
      codeAt: positions.some(({ yOffset }) => yOffset) ? (size) => codeOf(glyphs, positions, size) : () => code,
      direction: directionOf(text),
      width: positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) / 1000,
      isSpace: character === " ",
    };
  }

  function compose(text: string, face: Face): Line {
    return unitsOf(text.replace(/[^\S ]/g, " ")).map((character) => {
      let sort = sorts[face].get(character);
      if (!sort) sorts[face].set(character, (sort = cast(character, face)));
      return sort;
    });
  }

  /** Breaks between words, and inside one only when it is wider than the measure. */
  function wrap(text: string, { face, size, tracking = 0 }: Style, measure: number): Line[] {
    return text.split("\n").flatMap((paragraph) => {
      const all = compose(paragraph.trimEnd(), face);
      const lines: Line[] = [];
      let [start, lastSpace] = [0, -1];
      const reach = [0];
      all.forEach((sort, index) => {
        const right = (reach[index] ?? 0) + sort.width * size + tracking;
        reach.push(right);
        if (sort.isSpace) lastSpace = index;
        while (index > start && right - (reach[start] ?? 0) > measure) {
          const atSpace = lastSpace > start;
          lines.push(all.slice(start, atSpace ? lastSpace : index));
          start = atSpace ? lastSpace + 1 : index;
        }
      });
      return [...lines, all.slice(start)];
    });
  }

  function print(line: Line, { size, color, tracking = 0 }: Style, x: number, baseline: number): void {
    if (line.length === 0) return;
    let runs = "";
    inVisualOrder(line).forEach(({ font, codeAt }, index, shown) => {
      if (font !== shown[index - 1]?.font) {
        (pdf.page.fonts as Record<string, unknown>)[font.id] = font.ref();
        runs += `${index > 0 ? "] TJ " : ""}/${font.id} ${size} Tf [`;
      }
      runs += codeAt(size);
    });
    // PDFKit's y axis points down, so the text matrix turns the glyphs upright again.
    const place = `1 0 0 -1 ${x.toFixed(2)} ${baseline.toFixed(2)} Tm`;
    pdf.addContent(`BT ${color} rg ${tracking} Tc ${place} ${runs.replaceAll("><", "")}] TJ ET`);
  }

  return { wrap, print, usedStandIn: () => usedStandIn };
}
