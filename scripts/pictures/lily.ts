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
} from "./brush";

export function lily(): string {
  const between = seededRange(5);
  const tepal = (width: number) =>
    shape(
      `M0 0C${-width * 0.5}-30 ${-width * 1.3}-90 ${-width * 0.4}-146Q-4-164 12-178Q14-160 ${width * 0.5}-140C${width * 1.25}-86 ${width * 0.5}-30 0 0`,
      "url(#petal)",
      "#A5B09F",
    ) +
    line("M0-14Q-5-90 5-156", "#BFCBA6", 2.2) +
    line("M-4-30Q-22-84-14-126M4-30Q18-84 15-122", "#DDE3D2", 1.2);
  const bloom = () =>
    times(3, (index) => turned(index * 120 + 60 + between(-6, 6), tepal(40))) +
    times(3, (index) => turned(index * 120 + between(-6, 6), tepal(52))) +
    times(6, (index) =>
      turned(
        index * 27 - 62,
        place([0, 0], line("M0 0Q-7-40 0-74", "#A9B878", 2.4) + '<ellipse cy="-76" rx="11" ry="4.4" fill="#C29A45"/>', {
          scale: between(0.8, 1.1),
        }),
      ),
    ) +
    line("M0 0Q2-50 12-96", "#93A566", 3.4) +
    dot([12, -97], 6, "#A3B070");
  const stems: Curve[] = [
    [
      [610, 640],
      [600, 500],
      [550, 380],
      [490, 260],
    ],
    [
      [615, 640],
      [640, 520],
      [720, 420],
      [790, 320],
    ],
    [
      [600, 640],
      [540, 520],
      [380, 450],
      [290, 370],
    ],
    [
      [612, 640],
      [620, 450],
      [640, 300],
      [680, 190],
    ],
  ];
  const leaves = stems.map((stem, index) =>
    times(3, (step) =>
      place(
        pointOn(stem, 0.25 + step * 0.2),
        brush(
          [
            [0, 0],
            [10, -50],
            [30, -110],
            [64, -160],
          ],
          swelling(30),
          step % 2 ? "#8FA58C" : "#6E8A70",
          0.9,
        ),
        { turn: ((index + step) % 2 ? 52 : -92) + between(-10, 10) },
      ),
    ),
  );
  const bud =
    shape("M0 0C-16-30-30-96 0-128C30-96 16-30 0 0", "url(#petal)", "#A5B09F") +
    line("M0-4Q5-70 0-126", "#BFCBA6", 1.6);
  return (
    gradient("petal", "up", "#CDD9A6", "#FBFCF6", "#FFFFFF", "#FFFFFF") +
    wash([600, 290], "#CFD9CE") +
    filtered("ink", stems.map((stem) => brush(stem, tapering(10, 6), "#77906F")).join("") + leaves.join("")) +
    place([292, 372], bud, { turn: -50 }) +
    place([679, 192], bud, { turn: 20, scale: 0.95 }) +
    place([800, 315], bloom(), { turn: 40, scale: 0.84, squash: 0.88 }) +
    place([490, 250], bloom(), { turn: -16, scale: 1.06, squash: 0.94 })
  );
}
