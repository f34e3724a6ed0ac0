import { brush, filtered, gradient, line, place, shape, tapering, times, turned, wash, type Curve } from "./brush";

export function lotus(): string {
  const petal = (length: number, width: number) =>
    shape(
      `M0 0C${-width * 1.2} ${-length * 0.18} ${-width * 1.1} ${-length * 0.7} 0 ${-length}C${width * 1.1} ${-length * 0.7} ${width * 1.2} ${-length * 0.18} 0 0`,
      "url(#petal)",
      "#B9A29D",
    ) +
    times(5, (vein) =>
      line(`M0-6Q${(vein - 2) * width * 0.55} ${-length * 0.45} 0 ${4 - length}`, "#D9C3BE", 0.9, 0.6),
    );
  const fan = (turns: number[], length: number, width: number) =>
    turns.map((turn) => turned(turn, petal(length, width))).join("");
  const bloom =
    fan([-98, 98, -76, 76], 190, 42) +
    fan([-36, 36, -12, 12], 232, 56) +
    fan([-56, 56], 208, 54) +
    fan([-27, 27], 190, 62) +
    fan([0], 168, 66);
  const rim = Array.from({ length: 120 }, (_, step) => {
    const angle = (step / 120) * 2 * Math.PI;
    const reach = 200 + 8 * Math.sin(angle * 7) + 5 * Math.sin(angle * 12 + 1);
    return `${reach * Math.cos(angle)},${reach * Math.sin(angle)}`;
  });
  const pad = (fill: string) =>
    `<polygon points="${rim.join(" ")}" fill="${fill}"/>` +
    times(16, (vein) => turned(vein * 22.5, line("M0-10Q10-100 0-184", "#E6EBDF", 2.2, 0.55)));
  const stems: Curve[] = [
    [
      [590, 640],
      [606, 520],
      [604, 420],
      [600, 330],
    ],
    [
      [830, 640],
      [840, 500],
      [870, 360],
      [900, 260],
    ],
    [
      [360, 640],
      [350, 540],
      [330, 460],
      [320, 390],
    ],
  ];
  return (
    gradient("petal", "up", "#F3F0DC", "#FFFFFF", "#FDF8F5", "#E6C9C6") +
    gradient("pad", "down", "#A9B9A3", "#728C78") +
    wash([600, 280], "#E2DAD2") +
    filtered(
      "ink",
      stems.map((stem) => brush(stem, tapering(11, 8), "#869879")).join("") +
        place([320, 385], pad("url(#pad)"), { turn: -9, squash: 0.38 }) +
        place([850, 455], pad("#A5B5A0"), { turn: 5, scale: 0.9, squash: 0.3 }),
    ) +
    place([899, 264], fan([-9, 9], 112, 30) + fan([0], 122, 33), { turn: 16 }) +
    place([600, 335], bloom, { scale: 1.08 })
  );
}
