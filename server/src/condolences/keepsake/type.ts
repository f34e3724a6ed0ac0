import { splitGraphemes } from "unicode-segmenter/grapheme";
import { FONT_FILES } from "../../lib/fonts";

type FontName = keyof typeof FONT_FILES;
export type Face = Exclude<FontName, "emoji">;

/** PDFKit's own object for an embedded font. Lengths are in thousandths of the type size. */
interface EmbeddedFont {
  id: string;
  font: { hasGlyphForCodePoint(codePoint: number): boolean };
  ref(): unknown;
  encode(text: string): [glyphs: string[], positions: { xAdvance: number; advanceWidth: number }[]];
}

/** One character as a reader sees it, ready to be written to a page. Its width is in type sizes. */
interface Sort {
  font: EmbeddedFont;
  code: string;
  width: number;
  isSpace: boolean;
}

export type Line = Sort[];

export interface Style {
  face: Face;
  size: number;
  color: string;
  /** Extra room after each character, in points. */
  tracking?: number;
}

export const STAND_IN = "□";
const EMOJI = /\p{Emoji_Presentation}|\uFE0F|\u20E3|\p{Emoji_Modifier}/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

export const widthOf = (line: Line, { size, tracking = 0 }: Style): number =>
  line.reduce((sum, sort) => sum + sort.width * size + tracking, -tracking);

/**
 * Sets text in the first bundled font that has each character. PDFKit has no font fallback and shapes every word anew;
 * here each distinct character is shaped once, which Hangul allows and a book of thousands of messages needs.
 */
export function typeCase(pdf: PDFKit.PDFDocument) {
  const fonts = new Map<FontName, EmbeddedFont>();
  const sorts: Record<Face, Map<string, Sort>> = { serif: new Map(), regular: new Map(), bold: new Map() };
  let usedStandIn = false;

  function fontNamed(name: FontName): EmbeddedFont {
    const font = fonts.get(name) ?? (pdf.font(FONT_FILES[name]) as unknown as { _font: EmbeddedFont })._font;
    fonts.set(name, font);
    return font;
  }

  function fontHaving(character: string, face: Face): EmbeddedFont | undefined {
    const codePoints = [...character.replace(INVISIBLE, "")].map((point) => point.codePointAt(0) ?? 0);
    const order: FontName[] = [EMOJI.test(character) ? "emoji" : face, "regular", "serif", "emoji"];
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
    const corrections = positions.map(({ xAdvance, advanceWidth }) => Math.round(advanceWidth - xAdvance) || "");
    return {
      font,
      code: glyphs.map((glyph, index) => `<${glyph}>${corrections[index]}`).join(""),
      width: positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) / 1000,
      isSpace: character === " ",
    };
  }

  function compose(text: string, face: Face): Line {
    return Array.from(splitGraphemes(text.replace(/[^\S ]/g, " ")), (character) => {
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
    line.forEach(({ font, code }, index) => {
      if (font !== line[index - 1]?.font) {
        (pdf.page.fonts as Record<string, unknown>)[font.id] = font.ref();
        runs += `${index > 0 ? "] TJ " : ""}/${font.id} ${size} Tf [`;
      }
      runs += code;
    });
    // PDFKit's y axis points down, so the text matrix turns the glyphs upright again.
    const place = `1 0 0 -1 ${x.toFixed(2)} ${baseline.toFixed(2)} Tm`;
    pdf.addContent(`BT ${color} rg ${tracking} Tc ${place} ${runs.replaceAll("><", "")}] TJ ET`);
  }

  return { wrap, print, usedStandIn: () => usedStandIn };
}
