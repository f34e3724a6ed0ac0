import type { Page } from "@playwright/test";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import sharp from "sharp";

/** A drawn landscape, different for each number, as a JPEG that a camera might have made in that year. */
export async function drawPhoto(path: string, number: number, { year = 1980 + number } = {}) {
  const [width, height] = number % 3 === 1 ? [2100, 2800] : [2800, 2100];
  const colour = (turn, light) => `hsl(${(number * 47 + turn) % 360},38%,${light}%)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${colour(0, 62)}"/><stop offset=".7" stop-color="${colour(40, 90)}"/></linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/><circle cx="${25 + ((number * 13) % 50)}" cy="38" r="8" fill="#fff8e6"/>
    <path d="M0 62Q25 ${38 + (number % 5) * 3} 50 60T100 52V100H0Z" fill="${colour(20, 48)}"/>
    <path d="M0 74Q35 58 62 72T100 68V100H0Z" fill="${colour(10, 30)}"/></svg>`;
  await sharp(Buffer.from(svg))
    .withExif({ IFD2: { DateTimeOriginal: `${year}:05:04 12:00:00` } })
    .jpeg()
    .toFile(path);
  return path;
}

export async function recordClip(path: string, seconds: number) {
  const sources = [
    "-f",
    "lavfi",
    "-i",
    `gradients=s=320x180:r=15:d=${seconds}`,
    "-f",
    "lavfi",
    "-i",
    `sine=d=${seconds}`,
  ];
  await promisify(execFile)("ffmpeg", [
    "-v",
    "error",
    "-y",
    ...sources,
    "-preset",
    "ultrafast",
    "-pix_fmt",
    "yuv420p",
    path,
  ]);
  return path;
}

/** Taps the button that opens the picker, and picks these files. */
export async function pickFiles(page: Page, button: string, files) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  await (await chooser).setFiles(files);
}

export const secondsPlayed = (page: Page) => page.locator("video").evaluate((video) => video.currentTime);
