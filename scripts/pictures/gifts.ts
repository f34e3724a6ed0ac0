import {
  brush,
  dot,
  filtered,
  gradient,
  line,
  place,
  seededRange,
  shape,
  swelling,
  times,
  turned,
  type Point,
} from "./brush";

const box = (x: number, y: number, width: number, height: number, radius: number, fill: string, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;

const oval = ([x, y]: Point, across: number, down: number, fill: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}" opacity="${opacity}"/>`;

const shadow = (at: Point, across: number) => filtered("soft", oval(at, across, 16, "#3A3028", 0.3));

const TABLE = box(0, 430, 800, 170, 0, "#4A3C2C", 0.06);

/** Laid over a shape, it makes it look like a cylinder. */
const ROUNDING = gradient("round", "right", "#00000026", "#FFFFFF38", "#FFFFFF00", "#0000000F", "#00000038");

export function towels(): string {
  const between = seededRange(2);
  const towel = (top: number, inset: number, [light, body, dark]: string[]) => {
    const [left, width] = [165 + inset, 470 - inset * 2];
    return (
      gradient(`towel${top}`, "down", light!, body!, body!, dark!) +
      filtered("ink", box(left, top, width, 112, 50, `url(#towel${top})`)) +
      times(900, () =>
        dot(
          [between(left + 26, left + width - 26), between(top + 10, top + 102)],
          1.3,
          between(0, 1) < 0.5 ? light! : dark!,
          0.5,
        ),
      ) +
      line(`M${left + 62} ${top + 58}Q400 ${top + 66} ${left + width - 3} ${top + 56}`, dark!, 4) +
      times(3, (stripe) => line(`M${left + 84 + stripe * 11} ${top + 4}q-12 52 0 104`, dark!, 3, 0.55))
    );
  };
  return (
    TABLE +
    shadow([400, 486], 255) +
    towel(376, 0, ["#93A3B1", "#7A8C9D", "#586A7B"]) +
    towel(272, 8, ["#DDD3C2", "#CBBEA8", "#A6977E"]) +
    towel(168, 16, ["#FFFFFF", "#F8F6F0", "#D3CEC2"]) +
    shape("M424 167h58q14 160 0 322h-58q14-162 0-322", "#4C4755") +
    line("M453 172q14 156 0 312", "#8C8696", 1.5) +
    place(
      [456, 166],
      shape("M0 0C-30-62-96-52-78-16C-66 2-26 2 0 0C30-62 96-52 78-16C66 2 26 2 0 0", "#5A5464") +
        shape("M0 0C-26-30-62-34-60-18ZM0 0C26-30 62-34 60-18Z", "#36323E") +
        box(-14, -16, 28, 24, 8, "#4C4755"),
    )
  );
}

export function tea(): string {
  const leaf = (fill: string) =>
    brush(
      [
        [0, 0],
        [4, -24],
        [4, -48],
        [0, -72],
      ],
      swelling(30),
      fill,
    ) + line("M0 0Q4-34 1-62", "#F4F1E4", 1.4, 0.7);
  const sprig =
    turned(-40, leaf("#7F9A66")) + turned(42, leaf("#5F7F52")) + place([0, -12], leaf("#94AB74"), { scale: 0.85 });
  const tin = (height: number, body: string, lid: string) =>
    shadow([8, 0], 104) +
    box(-88, -height, 176, height, 12, body) +
    box(-88, 84 - height, 176, height - 126, 0, "#F6F2E4") +
    box(-88, 58 - height, 176, 5, 0, "#C2A863") +
    box(-88, -height, 176, height, 12, "url(#round)") +
    box(-93, -height, 186, 58, 10, lid) +
    box(-93, -height, 186, 58, 10, "url(#round)") +
    place([0, 50 - height / 2], sprig, { scale: 0.9 }) +
    line(`M-30 ${76 - height / 2}h60`, "#A99A6B", 2.5);
  const bowl = "M-84-84C-82-30-52-8-30-6V0H30V-6C52-8 82-30 84-84Z";
  const cup =
    shadow([6, 0], 76) +
    shape(bowl, "#F4F4EC") +
    shape(bowl, "url(#round)") +
    oval([0, -84], 84, 19, "#FDFDF8") +
    oval([0, -80], 71, 13, "#B9BF6A") +
    line("M-14-116c-18-22 16-34 0-60M18-112c-14-18 14-28 2-48", "#FFFFFF", 5, 0.75);
  return (
    ROUNDING +
    TABLE +
    place([440, 462], tin(300, "#A9B58F", "#8C9B72")) +
    place([270, 492], tin(350, "#44604B", "#354C3C")) +
    place([575, 520], cup) +
    place([400, 540], leaf("#6E8B59"), { turn: 76, scale: 0.8 })
  );
}

export function riceCakes(): string {
  const DOUGHS = [
    ["#FFFDF6", "#DDD5C0"],
    ["#7F9468", "#586C46"],
    ["#EBCB7A", "#C6A04B"],
    ["#EBCBC5", "#C99F98"],
  ];
  const cake = ([dough, shade]: string[]) =>
    times(14, (pleat) => turned((pleat * 360) / 14, dot([0, -53], 13, "#F7F1E1"))) +
    dot([2, 5], 53, "#3A3028", 0.18) +
    dot([0, 2], 52, shade!) +
    dot([0, -1], 50.5, dough!) +
    times(8, (petal) => turned(petal * 45, line("M0-9C-13-20-10-36 0-38C10-36 13-20 0-9", shade!, 2.4))) +
    dot([0, 0], 5, shade!);
  const cakes = times(9, (index) =>
    place(
      [((index % 3) - 1) * 140, (Math.floor(index / 3) - 1) * 140],
      cake(DOUGHS[[0, 1, 2, 3, 0, 1, 2, 3, 0][index]!]!),
    ),
  );
  const tray =
    filtered("soft", box(-226, -218, 464, 464, 18, "#3A3028", 0.3)) +
    box(-232, -232, 464, 464, 18, "#C7A577") +
    box(-216, -216, 432, 432, 8, "#5A4636") +
    line("M-70-214V214M70-214V214M-214-70H214M-214 70H214", "#8A6F52", 3);
  return (
    place([400, 300], box(-262, -262, 524, 524, 10, "#F8F4EA"), { turn: 9 }) +
    place([400, 300], tray + cakes, { turn: -5 })
  );
}

export function honey(): string {
  const JAR =
    "M-98-300H98V-280C132-268 146-244 146-210V-44Q146 0 100 0H-100Q-146 0-146-44V-210C-146-244-132-268-98-280Z";
  const cell = shape("M0-22L19-11V11L0 22L-19 11V-11Z", "#DBA53C");
  const jar =
    shadow([10, 0], 165) +
    shape(JAR, "#F7EFDA") +
    shape("M-126-252H126Q139-234 139-208V-48Q139-12 98-12H-98Q-139-12-139-48V-208Q-139-234-126-252", "url(#honey)") +
    box(-146, -196, 292, 132, 0, "#FAF5E8") +
    place([-21, -146], cell) +
    place([21, -146], cell) +
    place([0, -110], cell) +
    line("M-144-186H144M-144-74H144", "#C2A863", 1.5) +
    shape(JAR, "url(#round)") +
    line("M-112-214Q-112-240-92-256", "#FFFFFF", 8, 0.55) +
    shape(
      "M-96-356H96Q112-354 112-334V-312L134-268Q108-256 88-270Q64-250 44-268Q20-250 0-268Q-22-250-44-268Q-66-250-88-270Q-110-256-134-268L-112-312V-334Q-112-354-96-356",
      "#EFE6D0",
      "#CDBF9F",
    ) +
    line("M-76-306L-88-272M-38-304L-44-270M0-304V-270M38-304L44-270M76-306L88-272", "#CDBF9F", 2) +
    line("M-112-313Q0-301 112-313M50-308c34-34 58-4 0 0c-30-36-56-6 0 0l-10 52m10-52l26 46", "#7C5F3E", 4.5);
  const dipper =
    box(0, -7, 230, 14, 7, "#C49A62") +
    box(-76, -20, 84, 40, 16, "#94662A") +
    [22, 30, 33, 30, 22].map((reach, ring) => box(-80 + ring * 19, -reach, 13, reach * 2, 6.5, "#D3A765")).join("");
  return (
    ROUNDING +
    gradient("honey", "down", "#EDBE55", "#DB9A2B", "#BC751B") +
    TABLE +
    place([370, 482], jar) +
    shadow([570, 540], 130) +
    oval([478, 548], 68, 11, "#E0A436", 0.9) +
    place([510, 516], dipper, { turn: -7 })
  );
}

/** A box in a knotted wrapping cloth, for a gift that has no picture of its own. */
export function parcel(): string {
  const ear =
    shape("M0 0C-30-20-110-24-150-104C-80-128-16-70 0 0", "#8C9CAB") +
    shape("M0 0C-40-34-96-60-150-104C-96-92-30-56 0 0", "#E9E3D3");
  return (
    gradient("cloth", "down", "#8596A6", "#66788A") +
    TABLE +
    shadow([404, 490], 230) +
    shape(
      "M190 300Q192 268 226 262L400 232L574 262Q608 268 610 300V466Q610 492 584 492H216Q190 492 190 466Z",
      "url(#cloth)",
    ) +
    shape(
      "M400 240C350 320 270 400 192 452V300Q192 268 226 262ZM400 240C450 320 530 400 608 452V300Q608 268 574 262Z",
      "#93A3B2",
    ) +
    line(
      "M390 248C330 290 260 330 200 352M410 248C470 290 540 330 600 352M400 260Q380 360 340 450M402 260Q424 350 452 430",
      "#56687A",
      2.5,
      0.55,
    ) +
    place([392, 236], ear) +
    `<g transform="translate(408 236) scale(-1 1)">${ear}</g>` +
    box(368, 208, 64, 58, 24, "#74869A") +
    line("M388 212q-8 26 0 50M412 212q8 26 0 50", "#56687A", 2, 0.6)
  );
}
