import {
  brush,
  dot,
  filtered,
  gradient,
  line,
  place,
  seededRange,
  shape,
  tapering,
  times,
  turned,
  wash,
  type Curve,
} from "./brush";

export function chrysanthemum(): string {
  const between = seededRange(3);
  const petal = (length: number, width: number, bend: number) =>
    shape(
      `M0 0C${-width} ${-length * 0.4} ${bend - width * 1.5} ${-length * 0.96} ${bend} ${-length}C${bend + width * 1.5} ${-length * 0.96} ${width} ${-length * 0.4} 0 0`,
      "url(#petal)",
      "#A8A08C",
    ) + line(`M0 ${-length * 0.4}Q${bend * 0.3} ${-length * 0.65} ${bend * 0.8} ${-length * 0.86}`, "#CFC8B4", 1);
  const bloom = () =>
    times(7, (ring) => {
      const [count, length] = [32 - ring * 3, 172 - ring * 23];
      const petals = times(count, (index) =>
        turned(
          (360 * (index + ring / 2)) / count + between(-3, 3),
          petal(length * between(0.9, 1.06), 13 - ring, between(-12, 12)),
        ),
      );
      return place([0, -ring * 4], petals);
    }) + times(26, () => dot([between(-9, 9), between(-33, -15)], 3.2, "#C9B66A", 0.8));
  const leaf = (fill: string) =>
    shape(
      "M0 0C-18-14-52-14-62-44C-46-50-34-46-24-44C-48-60-66-78-58-106C-40-104-28-94-18-86C-30-112-24-140 0-162C24-140 30-112 18-86C28-94 40-104 58-106C66-78 48-60 24-44C34-46 46-50 62-44C52-14 18-14 0 0",
      fill,
    ) + line("M0 10V-140M0-16L-44-38M0-16L44-38M0-48L-44-92M0-48L44-92", "#DDE3D3", 1.6, 0.6);
  const stems: Curve[] = [
    [
      [600, 640],
      [610, 520],
      [590, 380],
      [560, 270],
    ],
    [
      [620, 640],
      [660, 540],
      [760, 440],
      [830, 330],
    ],
    [
      [585, 640],
      [520, 540],
      [400, 470],
      [320, 380],
    ],
  ];
  const leaves = [
    [560, 470, -78, 1, "#8C9D83"],
    [620, 500, 66, 1.05, "#6F8469"],
    [430, 480, -112, 0.85, "#A3B199"],
    [760, 440, 104, 0.9, "#93A38A"],
    [640, 330, 40, 1.2, "#A9B6A0"],
    [470, 300, -52, 1.1, "#B2BDA8"],
  ] as const;
  return (
    gradient("petal", "up", "#D9D3B4", "#FBF9F1", "#FFFFFF") +
    wash([600, 290], "#DDD8C8") +
    filtered(
      "ink",
      stems.map((stem) => brush(stem, tapering(10, 6), "#7D8D72")).join("") +
        leaves.map(([x, y, turn, scale, fill]) => place([x, y], leaf(fill), { turn, scale })).join(""),
    ) +
    place([315, 370], bloom(), { scale: 0.48, turn: -34, squash: 0.8 }) +
    place([835, 315], bloom(), { scale: 0.68, turn: 26, squash: 0.86 }) +
    place([560, 250], bloom(), { scale: 1.04, turn: -6, squash: 0.93 })
  );
}
