import { GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { FONT_FILES } from "./fonts";

for (const [family, path] of Object.entries(FONT_FILES)) GlobalFonts.registerFromPath(path, `memorial-${family}`);

/** A canvas font from the bundled files alone, falling back among them for Hanja and emoji. */
export function canvasFont(family: "regular" | "bold" | "serif", pixels: number): string {
  return `${pixels}px memorial-${family}, memorial-regular, memorial-serif, memorial-emoji`;
}

/** Breaks text into lines between words, and inside a word only when it is wider than a line. */
export function wrapLines(pen: SKRSContext2D, text: string, width: number): string[] {
  const fits = (line: string) => pen.measureText(line.trimEnd()).width <= width;
  return text.split("\n").flatMap((paragraph) => {
    const pieces = paragraph.split(/(?<= )/).flatMap((word) => (fits(word) ? word : [...splitGraphemes(word)]));
    const lines = [""];
    for (const piece of pieces) {
      if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
      else lines.push(piece);
    }
    return lines.map((line) => line.trimEnd());
  });
}
