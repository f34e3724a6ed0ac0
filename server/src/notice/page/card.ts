import { deathWordOf, honouredName } from "@memorial/domain";
import { createCanvas, loadImage, type SKRSContext2D } from "@napi-rs/canvas";
import { LRUCache } from "lru-cache";
import { readFile } from "node:fs/promises";
import { canvasFont, wrapLines } from "../../lib/canvas";
import type { Context } from "../../lib/context";
import { storedPath } from "../../lib/storage";
import { cardVersionOf, type NoticeRow } from "../read";

export const CARD = { width: 800, height: 400 };
const PORTRAIT = { x: 64, y: 60, width: 210, height: 280 };
const MARGIN = 48;
const NAME_SIZES = [64, 52, 42, 34];
const SMALLEST_NAME = 24;
const QUALITY = 88;

function writeName(pen: SKRSContext2D, name: string, middle: number, width: number): void {
  const fits = (size: number) => {
    pen.font = canvasFont("serif", size);
    return pen.measureText(name).width <= width;
  };
  const size = NAME_SIZES.find(fits) ?? SMALLEST_NAME;
  pen.font = canvasFont("serif", size);
  const lines = wrapLines(pen, name, width);
  lines.forEach((line, index) => pen.fillText(line, middle, 196 + (index - (lines.length - 1) / 2) * size * 1.15));
}

async function drawCard({ settings }: Context, { deceasedName, title, faith, portraitKey }: NoticeRow) {
  const canvas = createCanvas(CARD.width, CARD.height);
  const pen = canvas.getContext("2d");
  pen.fillStyle = "#faf8f4";
  pen.fillRect(0, 0, CARD.width, CARD.height);
  pen.strokeStyle = "#211e29";
  pen.strokeRect(18.5, 18.5, CARD.width - 37, CARD.height - 37);
  if (portraitKey) {
    const portrait = await loadImage(await readFile(storedPath(settings, portraitKey)));
    pen.imageSmoothingQuality = "high";
    pen.drawImage(portrait, PORTRAIT.x, PORTRAIT.y, PORTRAIT.width, PORTRAIT.height);
  }

  const left = portraitKey ? PORTRAIT.x + PORTRAIT.width + 24 : MARGIN;
  const width = CARD.width - MARGIN - left;
  const middle = left + width / 2;
  pen.textAlign = "center";
  pen.textBaseline = "middle";
  pen.fillStyle = "#211e29";
  pen.font = canvasFont("serif", 36);
  pen.fillText("訃  告", middle, 100);
  writeName(pen, honouredName({ deceasedName, title, faith }), middle, width);
  pen.fillStyle = "#494650";
  pen.font = canvasFont("regular", 30);
  pen.fillText(`${deathWordOf(faith)}하셨음을 삼가 알려드립니다`, middle, 294);
  return canvas.encode("jpeg", QUALITY);
}

// Keyed by all that a card shows, so an entry can't go stale.
const cards = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  max: 100,
  ignoreFetchAbort: true,
  fetchMethod: (_version, _stale, { context: draw }) => draw(),
});

export const cardOf = (ctx: Context, row: NoticeRow): Promise<Buffer> =>
  cards.forceFetch(cardVersionOf(row), { context: () => drawCard(ctx, row) });
