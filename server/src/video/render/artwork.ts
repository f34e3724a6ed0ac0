import { createCanvas, loadImage, type Canvas, type SKRSContext2D } from "@napi-rs/canvas";
import { readFile } from "node:fs/promises";
import { canvasFont, wrapLines } from "../../lib/canvas";
import { FRAME, type Size } from "./format";
import type { OpeningCard } from "./plan";

const INK = { ground: "#1c1a20", bright: "#f6f2ec", soft: "#c4bdb4", rule: "#8f8272" };
const PORTRAIT = { left: 330, width: 540, height: 700, mat: 16 };
const BESIDE_PORTRAIT = { centre: 1330, width: 760 };
const CAPTION = { pixels: 54, lines: 2, width: 1640, padding: 30, margin: 56, ground: "rgb(0 0 0 / 0.62)" };
const LINE_SPACING = 1.36;
const SMALLEST_TEXT = 20;

const WORDS = {
  overline: "소중한 삶을 기억합니다",
  closing: "함께한 모든 날을 기억하겠습니다",
  farewell: "고맙습니다. 사랑합니다.",
};

/** The strip at the bottom of the frame in which a caption is drawn. */
export const CAPTION_BAND: Size = { width: FRAME.width, height: 256 };

export const pixelsOf = (canvas: Canvas): Uint8ClampedArray =>
  canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height).data;

function penOn(canvas: Canvas): SKRSContext2D {
  return Object.assign(canvas.getContext("2d"), { textAlign: "center", textBaseline: "middle" });
}

interface TextBox {
  pixels: number;
  width: number;
  lines: number;
}

/** Sets the pen to the largest size at which the text fits, and wraps it into lines of about equal length. */
function fitText(pen: SKRSContext2D, text: string, family: "bold" | "serif", box: TextBox) {
  for (let pixels = box.pixels; ; pixels -= 2) {
    pen.font = canvasFont(family, pixels);
    const full = wrapLines(pen, text, box.width);
    if (full.length > box.lines && pixels > SMALLEST_TEXT) continue;
    const widthOf = (words: string) => pen.measureText(words).width;
    const longestWord = Math.max(...text.split(" ").map(widthOf));
    let width = Math.max(longestWord, widthOf(text) / full.length);
    while (width < box.width && wrapLines(pen, text, width).length > full.length) width += pixels / 2;
    return { lines: width < box.width ? wrapLines(pen, text, width) : full, lineHeight: pixels * LINE_SPACING };
  }
}

function writeLines(pen: SKRSContext2D, text: ReturnType<typeof fitText>, centre: number, middle: number): void {
  const first = middle - ((text.lines.length - 1) * text.lineHeight) / 2;
  text.lines.forEach((line, index) => pen.fillText(line, centre, first + index * text.lineHeight));
}

function writeSoftly(pen: SKRSContext2D, text: string, pixels: number, centre: number, middle: number): void {
  Object.assign(pen, { font: canvasFont("serif", pixels), fillStyle: INK.soft }).fillText(text, centre, middle);
}

function drawRule(pen: SKRSContext2D, centre: number, top: number): void {
  Object.assign(pen, { fillStyle: INK.rule }).fillRect(centre - 40, top, 80, 2);
}

/** White words on a dark plate, which keeps them legible on snow and on night alike. */
export function drawCaption(caption: string): Canvas {
  const canvas = createCanvas(CAPTION_BAND.width, CAPTION_BAND.height);
  const pen = penOn(canvas);
  const text = fitText(pen, caption, "bold", CAPTION);
  const width = Math.max(...text.lines.map((line) => pen.measureText(line).width)) + 2 * CAPTION.padding;
  const height = text.lines.length * text.lineHeight + CAPTION.padding;
  const top = canvas.height - CAPTION.margin - height;
  pen.fillStyle = CAPTION.ground;
  pen.roundRect((canvas.width - width) / 2, top, width, height, 18);
  pen.fill();
  pen.fillStyle = "white";
  writeLines(pen, text, canvas.width / 2, top + height / 2);
  return canvas;
}

/** The portrait is never cropped: its frame takes its shape. */
async function drawPortrait(pen: SKRSContext2D, file: string): Promise<void> {
  const portrait = await loadImage(await readFile(file));
  const scale = Math.min(PORTRAIT.width / portrait.width, PORTRAIT.height / portrait.height);
  const [width, height] = [portrait.width * scale, portrait.height * scale];
  const [left, top] = [PORTRAIT.left + (PORTRAIT.width - width) / 2, (FRAME.height - height) / 2];
  Object.assign(pen, { imageSmoothingQuality: "high", strokeStyle: INK.rule, lineWidth: 2 });
  pen.drawImage(portrait, left, top, width, height);
  pen.strokeRect(left - PORTRAIT.mat, top - PORTRAIT.mat, width + 2 * PORTRAIT.mat, height + 2 * PORTRAIT.mat);
}

async function drawOpening(pen: SKRSContext2D, { name, years, portrait }: OpeningCard): Promise<void> {
  const { centre, width } = portrait ? BESIDE_PORTRAIT : { centre: FRAME.width / 2, width: CAPTION.width };
  if (portrait) await drawPortrait(pen, portrait);
  const title = fitText(pen, `故 ${name}`, "serif", { pixels: 124, width, lines: name.length > 12 ? 2 : 1 });
  const middle = FRAME.height / 2 - (years ? 20 : 0);
  const half = (title.lines.length * title.lineHeight) / 2;
  pen.fillStyle = INK.bright;
  writeLines(pen, title, centre, middle);
  writeSoftly(pen, WORDS.overline, 42, centre, middle - half - 60);
  drawRule(pen, centre, Math.round(middle + half + 34));
  writeSoftly(pen, years, 54, centre, middle + half + 110);
}

function drawClosing(pen: SKRSContext2D): void {
  const [centre, middle] = [FRAME.width / 2, FRAME.height / 2];
  pen.fillStyle = INK.bright;
  writeLines(pen, fitText(pen, WORDS.closing, "serif", { ...CAPTION, pixels: 76 }), centre, middle - 70);
  drawRule(pen, centre, middle + 26);
  writeSoftly(pen, WORDS.farewell, 48, centre, middle + 104);
}

export async function drawCard(shot: { type: "opening"; card: OpeningCard } | { type: "closing" | "black" }) {
  const canvas = createCanvas(FRAME.width, FRAME.height);
  const pen = penOn(canvas);
  pen.fillStyle = shot.type === "black" ? "black" : INK.ground;
  pen.fillRect(0, 0, FRAME.width, FRAME.height);
  if (shot.type === "opening") await drawOpening(pen, shot.card);
  if (shot.type === "closing") drawClosing(pen);
  return canvas;
}
