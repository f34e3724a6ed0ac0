import {
  brush,
  dot,
  filtered,
  gradient,
  line,
  place,
  pointOn,
  seededRange,
  shape,
  swelling,
  tapering,
  times,
  turned,
  wash,
  type Curve,
  type Point,
} from "./brush";

export function plum(): string {
  const between = seededRange(11);
  const boughs: [Curve, number, number][] = [
    [
      [
        [-20, 470],
        [120, 470],
        [220, 350],
        [365, 362],
      ],
      46,
      27,
    ],
    [
      [
        [355, 362],
        [450, 380],
        [520, 280],
        [645, 272],
      ],
      27,
      16,
    ],
    [
      [
        [640, 272],
        [760, 290],
        [880, 200],
        [1090, 190],
      ],
      16,
      2,
    ],
    [
      [
        [230, 385],
        [260, 290],
        [340, 220],
        [400, 70],
      ],
      17,
      2,
    ],
    [
      [
        [480, 325],
        [580, 400],
        [700, 390],
        [850, 440],
      ],
      12,
      2,
    ],
    [
      [
        [590, 282],
        [620, 210],
        [680, 170],
        [720, 80],
      ],
      10,
      2,
    ],
    [
      [
        [300, 260],
        [250, 230],
        [200, 200],
        [160, 130],
      ],
      8,
      2,
    ],
  ];
  const blossom = () =>
    times(5, (index) => turned(index * 72, shape("M0 0C-24-10-22-35 0-35C22-35 24-10 0 0", "url(#petal)", "#A79EA6"))) +
    times(11, (index) =>
      turned(index * 33, line("M0 0V-14", "#A08A5A", 0.9) + dot([0, -between(14, 18)], 1.8, "#B8964A")),
    ) +
    dot([0, 0], 4, "#A9A66B");
  const blossoms = boughs.slice(1).map(([curve]) =>
    times(5, (index) => {
      const [x, y] = pointOn(curve, 0.2 + index * 0.19);
      const at: Point = [x + between(-8, 8), y + (index % 2 ? 1 : -1) * between(6, 20)];
      if (index === 4 || between(0, 1) < 0.3)
        return (
          dot([x, y - 4], 6, "#6B4F48") +
          dot([x + 3, y - 10], 8.5, "#FFFFFF") +
          dot([x + 3, y - 10], 8.5, "#D9BFC2", 0.5)
        );
      return place(at, blossom(), { turn: between(0, 180), scale: between(0.75, 1.1), squash: between(0.75, 1) });
    }),
  );
  const knotty = (from: number, to: number) => (t: number) => tapering(from, to)(t) * (1 + 0.12 * Math.sin(t * 19));
  return (
    gradient("petal", "up", "#EBD9DA", "#FFFFFF", "#FFFFFF") +
    wash([680, 270], "#D9D8E2") +
    dot([850, 240], 150, "#FBF8EE", 0.92) +
    filtered(
      "ink",
      boughs
        .map(
          ([curve, from, to]) =>
            brush(curve, knotty(from, to), "#4A4346") + brush(curve, swelling(from * 0.25), "#8D8486", 0.5),
        )
        .join(""),
    ) +
    blossoms.join("")
  );
}
