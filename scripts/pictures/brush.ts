export type Point = readonly [x: number, y: number];
export type Curve = readonly [Point, Point, Point, Point];

/** Numbers in a range that are the same on every run, so that drawing again changes no file. */
export function seededRange(seed: number) {
  let state = seed * 7919;
  return (least: number, most: number) => {
    state = (state * 48271) % 2147483647;
    return least + (state / 2147483647) * (most - least);
  };
}

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

export function pointOn([a, b, c, d]: Curve, t: number): Point {
  const along = (axis: 0 | 1) =>
    (1 - t) ** 3 * a[axis] + 3 * (1 - t) ** 2 * t * b[axis] + 3 * (1 - t) * t ** 2 * c[axis] + t ** 3 * d[axis];
  return [along(0), along(1)];
}

/** A brush's mark along a curve, as wide at each point as `widthAt` says. */
export function brush(curve: Curve, widthAt: (t: number) => number, fill: string, opacity = 1): string {
  const STEPS = 60;
  const edge = (side: number) =>
    Array.from({ length: STEPS + 1 }, (_, step) => {
      const t = step / STEPS;
      const [[x, y], [nextX, nextY]] = [pointOn(curve, t), pointOn(curve, t + 0.001)];
      const reach = (side * widthAt(t)) / 2 / Math.hypot(nextX - x, nextY - y);
      return `${x - (nextY - y) * reach},${y + (nextX - x) * reach}`;
    });
  return `<polygon points="${[...edge(1), ...edge(-1).reverse()].join(" ")}" fill="${fill}" opacity="${opacity}"/>`;
}

/** Pressed in the middle and lifted at both ends. */
export const swelling = (width: number) => (t: number) => width * Math.abs(Math.sin(Math.PI * t)) ** 0.8;

export const tapering = (from: number, to: number) => (t: number) => from + (to - from) * t;

export const place = ([x, y]: Point, content: string, { turn = 0, scale = 1, squash = 1 } = {}): string =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale} ${scale * squash})">${content}</g>`;

export const turned = (turn: number, content: string): string => place([0, 0], content, { turn });

export const dot = ([x, y]: Point, radius: number, fill: string, opacity = 1): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

export const line = (path: string, stroke: string, width: number, opacity = 1): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;

export const shape = (path: string, fill: string, outline = "none"): string =>
  `<path d="${path}" fill="${fill}" stroke="${outline}" stroke-width="1.3" stroke-linejoin="round"/>`;

export function gradient(id: string, direction: "down" | "up" | "right", ...colors: string[]): string {
  const ends = { down: 'x2="0" y2="1"', up: 'x2="0" y1="1" y2="0"', right: 'x2="1" y2="0"' }[direction];
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `<linearGradient id="${id}" ${ends}>${stops.join("")}</linearGradient>`;
}

export const filtered = (filter: "ink" | "soft" | "mist", content: string): string =>
  `<g filter="url(#${filter})">${content}</g>`;

export const wash = ([x, y]: Point, fill: string) =>
  filtered("mist", `<ellipse cx="${x}" cy="${y}" rx="400" ry="190" fill="${fill}"/>`);

const WHOLE = 'filterUnits="userSpaceOnUse" x="-200" y="-200" width="1600" height="1200"';

const FILTERS = `
<filter id="ink" ${WHOLE}>
  <feTurbulence type="fractalNoise" baseFrequency="0.045" numOctaves="3" seed="4"/>
  <feDisplacementMap in="SourceGraphic" scale="5" xChannelSelector="R" yChannelSelector="G"/>
  <feGaussianBlur stdDeviation="0.45"/>
</filter>
<filter id="soft" ${WHOLE}><feGaussianBlur stdDeviation="11"/></filter>
<filter id="mist" ${WHOLE}><feGaussianBlur stdDeviation="48"/></filter>`;

export const svg = (width: number, height: number, ground: string, content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${FILTERS}` +
  `<rect width="${width}" height="${height}" fill="${ground}"/>${content}</svg>`;
