import { brush, dot, filtered, place, pointOn, swelling, tapering, turned, wash, type Curve } from "./brush";

export function orchid(): string {
  const INK = "#2F332E";
  // The blade turns edge-on part of the way along.
  const twisting = (width: number, at: number) => (t: number) =>
    swelling(width)(t) * (1 - 0.8 * Math.exp(-(((t - at) / 0.09) ** 2)));
  const blades: [Curve, number, number, number][] = [
    [
      [
        [420, 540],
        [400, 330],
        [300, 170],
        [110, 150],
      ],
      17,
      0.55,
      0.35,
    ],
    [
      [
        [440, 540],
        [520, 380],
        [700, 320],
        [930, 430],
      ],
      17,
      0.4,
      0.35,
    ],
    [
      [
        [425, 540],
        [450, 200],
        [720, 20],
        [1110, 170],
      ],
      23,
      0.52,
      0.92,
    ],
    [
      [
        [450, 540],
        [470, 380],
        [450, 200],
        [380, 60],
      ],
      19,
      0.7,
      0.8,
    ],
    [
      [
        [410, 540],
        [370, 380],
        [250, 300],
        [120, 390],
      ],
      19,
      0.62,
      0.88,
    ],
    [
      [
        [435, 540],
        [540, 300],
        [780, 230],
        [1020, 300],
      ],
      16,
      0.66,
      0.65,
    ],
    [
      [
        [440, 540],
        [480, 480],
        [540, 450],
        [620, 455],
      ],
      12,
      2,
      0.75,
    ],
    [
      [
        [415, 540],
        [390, 490],
        [340, 460],
        [280, 462],
      ],
      11,
      2,
      0.55,
    ],
  ];
  const flower =
    [-108, -52, -8, 34, 112]
      .map((turn, index) =>
        turned(
          turn,
          brush(
            [
              [0, 0],
              [7, -20],
              [9, -44],
              [0, index % 2 ? -52 : -72],
            ],
            swelling(19),
            "#A9A35F",
            0.8,
          ),
        ),
      )
      .join("") +
    dot([-4, -6], 3.6, "#7A4535") +
    dot([6, -9], 3, "#7A4535") +
    dot([2, 3], 3.2, "#7A4535");
  const stalks: Curve[] = [
    [
      [435, 535],
      [500, 400],
      [600, 300],
      [700, 205],
    ],
    [
      [425, 535],
      [400, 430],
      [350, 340],
      [285, 280],
    ],
  ];
  const flowers = stalks.map((stalk, index) => {
    const turn = index ? -40 : 38;
    return (
      brush(stalk, tapering(6, 3), "#99975F", 0.8) +
      place(pointOn(stalk, 1), flower, { turn }) +
      (index ? "" : place(pointOn(stalk, 0.62), flower, { turn: 92, scale: 0.85 }))
    );
  });
  return (
    wash([560, 340], "#EDE4CC") +
    filtered(
      "ink",
      blades.map(([curve, width, at, opacity]) => brush(curve, twisting(width, at), INK, opacity)).join("") +
        flowers.join(""),
    )
  );
}
