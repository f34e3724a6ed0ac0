// Draws the app's icons, a white chrysanthemum, into assets/icon: `npx tsx scripts/draw-icons.ts`.
import { join } from "node:path";
import sharp from "sharp";
import { ROOT } from "./lib/project";

const GRAPHITE = "#2E2A37";
const PETAL = "#F7F5FA";

const PETALS = 55;
const GOLDEN_ANGLE = 137.508;

/** White petals parted by black, for use as a mask. */
function flower(scale: number) {
  const petals = Array.from({ length: PETALS }, (_, index) => {
    const reach = 100 * ((PETALS - index + 1) / (PETALS + 1)) ** 0.56;
    const width = 6 + reach * 0.125;
    const outline = `M0 0C${width} ${-reach * 0.45} ${width * 1.15} ${-reach * 0.88} 0 ${-reach}C${-width * 1.15} ${-reach * 0.88} ${-width} ${-reach * 0.45} 0 0`;
    return `<path d="${outline}" transform="rotate(${index * GOLDEN_ANGLE})"/>`;
  });
  return `<g transform="scale(${scale})" fill="#fff" stroke="#000" stroke-width="2.1" stroke-linejoin="round">${petals.join("")}<circle r="7"/></g>`;
}

const ICONS = {
  icon: { pixels: 1024, scale: 0.7, color: PETAL, ground: GRAPHITE },
  favicon: { pixels: 96, scale: 0.88, color: PETAL, ground: GRAPHITE },
  // Android's masks keep the middle 61%.
  mark: { pixels: 1024, scale: 0.5, color: GRAPHITE, ground: "none" },
  notification: { pixels: 96, scale: 0.95, color: "#fff", ground: "none" },
};

for (const [name, { pixels, scale, color, ground }] of Object.entries(ICONS)) {
  const square = `x="-100" y="-100" width="200" height="200"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-100 -100 200 200">
    <mask id="flower">${flower(scale)}</mask>
    <rect ${square} fill="${ground}"/><rect ${square} fill="${color}" mask="url(#flower)"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(join(ROOT, "assets/icon", `${name}.png`));
}
