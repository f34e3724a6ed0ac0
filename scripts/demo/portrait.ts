import sharp from "sharp";
import { dot, filtered, gradient, line, place, shape, svg, times } from "../pictures/brush";

const SKIN = "#EDCDB2";
const CREASE = "#C79C7E";
const HAIR = "#D5D5D6";

/** Draws one side of the face, and its mirror image. */
const bothSides = (content: string) => `${content}<g transform="scale(-1 1)">${content}</g>`;

const hanbok = () =>
  gradient("silk", "down", "#C9B6CF", "#A792B3") +
  shape("M-62 150H62L70 290 0 340-70 290Z", "#DDB698") +
  shape(
    "M-72 222C-130 262-250 272-292 350S-345 520-352 580H352C345 520 334 428 292 350S130 262 72 222L0 322Z",
    "url(#silk)",
  ) +
  shape("M-72 218-112 244C-90 310-50 360-10 398L30 340C-15 305-52 268-72 218Z", "#75587F") +
  line("M-68 222C-50 270-18 304 14 332", "#FBF8F2", 15) +
  shape("M72 218 112 244C80 330 10 400-62 456L-98 410C-20 350 46 292 72 218Z", "#80628B") +
  line("M68 222C44 288-14 344-76 394", "#FBF8F2", 15) +
  shape("M-70 440C-20 410 60 412 84 432 70 462-10 470-66 462Z", "#6A4A73") +
  shape("M-84 456-122 580H-78L-60 460Z", "#6A4A73") +
  shape("M-66 456-52 580H-12L-48 452Z", "#75547F") +
  dot([-68, 450], 21, "#5E4067") +
  bothSides(line("M232 420C222 480 220 530 222 580", "#8F7A9C", 4, 0.6));

const hair = () =>
  times(15, (curl) => {
    const angle = Math.PI * (0.93 + (curl / 14) * 1.14);
    return dot([Math.cos(angle) * 122, Math.sin(angle) * 146 - 26], 50, "#C6C6C9");
  });

const fringe = () =>
  shape("M-140 10C-170-120-90-204 0-200S170-120 140 10C128-40 104-92 34-122-20-84-112-84-140 10Z", HAIR) +
  times(4, (n) =>
    line(
      `M${24 - n * 8} ${-136 - n * 14}C${-40 - n * 6} ${-108 - n * 24} ${-104 - n * 8} ${-110 - n * 16} ${-134 - n * 4} ${-36 - n * 14}`,
      "#F0F0F0",
      4,
      0.8,
    ),
  ) +
  times(3, (n) =>
    line(
      `M${46 + n * 2} ${-134 - n * 18}Q${112 + n * 12} ${-108 - n * 20} ${134 + n * 5} ${-40 - n * 16}`,
      "#F0F0F0",
      4,
      0.8,
    ),
  );

const face = () =>
  bothSides(dot([134, 38], 24, "#E3BD9F") + dot([139, 62], 7, "#FBF8F2")) +
  shape("M-134-20C-134-190 134-190 134-20 142 110 84 188 0 190S-142 110-134-20Z", SKIN) +
  filtered("soft", bothSides(dot([80, 70], 28, "#E5A192", 0.5))) +
  bothSides(
    line("M30-24Q60-42 92-20", "#A09793", 7) +
      line("M32 20Q58-4 86 22", "#4F3F3A", 6) +
      line("M42 36Q60 42 78 36M98 18l14-5M98 29l13 5", CREASE, 2.5, 0.8) +
      line("M40 84Q62 102 62 126", CREASE, 3, 0.7),
  ) +
  line("M-20 72Q-12 84 0 83 12 84 20 72", CREASE, 4) +
  line("M-44-62Q0-72 44-62", CREASE, 2.5, 0.5) +
  shape("M-44 116Q0 130 44 116 28 144 0 144T-44 116Z", "#C47C76") +
  line("M-46 115Q0 142 46 115", "#9A5753", 3);

/** A smiling grandmother in a lilac hanbok. */
export function drawPortrait(): Promise<Buffer> {
  const backdrop =
    gradient("wall", "down", "#E7EAEC", "#C3CCD4") + '<rect width="720" height="960" fill="url(#wall)"/>';
  const picture = svg(720, 960, "#FFFFFF", backdrop + place([360, 385], hanbok() + hair() + face() + fringe()));
  return sharp(Buffer.from(picture)).jpeg({ quality: 92 }).toBuffer();
}
