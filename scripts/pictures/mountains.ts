import { dot, filtered, gradient, line, place, seededRange, times } from "./brush";

const RIDGES = [
  { base: 270, height: 120, ink: "#C3CCD5" },
  { base: 335, height: 130, ink: "#A3B1BE" },
  { base: 405, height: 120, ink: "#7E90A1" },
  { base: 480, height: 120, ink: "#566878" },
];

/** Ridge behind ridge, each sinking into mist the colour of the paper. */
export function mountains(paper: string): string {
  const between = seededRange(8);
  const ridges = RIDGES.map(({ base, height, ink }, index) => {
    const waves = [1, 2.3, 5.1, 11, 23].map((pitch) => ({ pitch, phase: between(0, 7) }));
    const skyline = times(245, (step) => {
      const x = step * 5 - 10;
      const rise = waves.reduce(
        (sum, { pitch, phase }) => sum + Math.sin((x / 170) * pitch + phase) / pitch ** 1.25,
        0,
      );
      return `${x},${base - (rise * height) / 2.6} `;
    });
    const fill = gradient(`ridge${index}`, "down", ink, paper, paper);
    return `${fill}<polygon points="${skyline}1210,${base + 400} -10,${base + 400}" fill="url(#ridge${index})"/>`;
  });
  const bird = line("M-16-3Q-7-9 0 2Q7-10 17-7", "#55626E", 2.4);
  return (
    gradient("sky", "down", "#DDE4EA", "#F4EEE4") +
    '<rect width="1200" height="400" fill="url(#sky)"/>' +
    filtered("mist", dot([820, 160], 110, "#FFF9EA")) +
    dot([820, 160], 58, "#FFFDF6") +
    filtered("ink", ridges.join("")) +
    place([420, 120], bird) +
    place([468, 96], bird, { scale: 0.8, turn: -10 }) +
    place([500, 134], bird, { scale: 0.65, turn: 8 })
  );
}
