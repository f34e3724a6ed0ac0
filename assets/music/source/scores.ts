import type { MusicId } from "@memorial/domain";

/**
 * Everything is written in C. A bar is its chords, which share it equally, then its melody as `pitch:beats`;
 * `r` is a rest, and `-` holds the note before.
 */
export interface Score {
  /** General MIDI program of the melody and its accompaniment. */
  program: number;
  transpose: number;
  beatsAMinute: number;
  beatsABar: number;
  sections: Section[];
}

export interface Section {
  bars: string[];
  /** The chord's note (0 is the bass) on each half beat; `.` lets the last one ring. */
  figure: string;
  /** Added to every note's velocity. */
  lift?: number;
  strings?: boolean;
}

/** Open voicings that stay under the melody. */
export const CHORDS: Record<string, string> = {
  C: "C3 G3 C4 E4",
  C7: "C3 G3 Bb3 E4",
  Cadd9: "C3 G3 D4 E4",
  "C/E": "E2 C3 G3 C4",
  "C/G": "G2 E3 G3 C4",
  Dm7: "D3 A3 C4 F4",
  Em: "E2 B2 G3 B3",
  "Em/G": "G2 E3 G3 B3",
  F: "F2 C3 A3 C4",
  Fmaj7: "F2 C3 A3 E4",
  Fm: "F2 C3 Ab3 C4",
  G: "G2 D3 G3 B3",
  G7: "G2 D3 F3 B3",
  Gsus: "G2 D3 G3 C4",
  "G/B": "B2 G3 B3 D4",
  Am: "A2 E3 A3 C4",
  Am7: "A2 E3 G3 C4",
};

const PIANO = 0;
const HARP = 46;

const morningTheme = [
  "Cadd9 | E5:2 D5:1 C5:1",
  "G/B | D5:3 G4:1",
  "Am7 | C5:1.5 D5:.5 E5:1 G5:1",
  "Em/G | E5:4",
  "F | A5:1.5 G5:.5 F5:1 E5:1",
  "C/E | G5:2 E5:1 C5:1",
];
const morningMiddle = [
  "F | A4:1 C5:1 F5:1 A5:1",
  "G | G5:3 F5:1",
  "Em | E5:1.5 D5:.5 E5:1 B5:1",
  "Am | A5:3 G5:1",
  "Dm7 | F5:1.5 E5:.5 D5:1 A5:1",
  "C/E | G5:2 E5:2",
  "F | F5:1 E5:1 D5:1 C5:1",
  "Gsus G | D5:4",
];

const springOpening = ["C | G4:1 C5:1 D5:1", "Em | E5:2 G5:1"];
const springQuestion = [
  ...springOpening,
  "F | A5:1.5 G5:.5 F5:1",
  "C/E | G5:3",
  "Dm7 | F5:1.5 E5:.5 D5:1",
  "Am | E5:2 C5:1",
  "F | A4:1 C5:1 E5:1",
  "Gsus Gsus G | D5:3",
];
const springAnswer = [
  ...springOpening,
  "F | A5:1.5 B5:.5 C6:1",
  "C/E | G5:2 E5:1",
  "F | F5:1.5 E5:.5 D5:1",
  "C/G | E5:2 C5:1",
  "G7 | D5:2 B4:1",
  "C | C5:3",
];
const springMiddle = [
  "Am | E5:1 A5:1 B5:1",
  "Em/G | G5:2 E5:1",
  "F | F5:1 A5:1 C6:1",
  "C/E | G5:3",
  "Dm7 | F5:1 E5:1 D5:1",
  "Am | E5:1.5 D5:.5 C5:1",
  "Fm | D5:2 C5:1",
  "G | B4:3",
];

const homeOpening = [
  "C | E5:1.5 G5:.5 G5:2",
  "C/E | E5:1.5 D5:.5 C5:2",
  "Gsus | D5:1.5 E5:.5 G5:1.5 E5:.5",
  "G | D5:4",
  "C | E5:1.5 G5:.5 G5:2",
];
const homeMiddle = ["F | A5:1.5 C6:.5 C6:2", "Em F | B5:1 G5:1 A5:2", "F Em | A5:1 C6:1 B5:1 G5:1", "F | A5:4"];

const arirangRefrain = [
  "Am7 | C5:1.5 D5:.5 C5:.5 D5:.5",
  "Fmaj7 | E5:.5 D5:.5 C5:.5 A4:.5 G4:.5 A4:.5",
  "Gsus | C5:1.5 D5:.5 C5:1",
  "Cadd9 | C5:3",
];
const arirang = [
  "C | G4:1.5 A4:.5 G4:.5 A4:.5",
  "Am7 | C5:1.5 D5:.5 C5:.5 D5:.5",
  "Fmaj7 | E5:1 D5:.5 E5:.5 C5:.5 A4:.5",
  "C/E | G4:1.5 A4:.5 G4:.5 A4:.5",
  ...arirangRefrain,
  "C | G5:2 G5:1",
  "Em | G5:1 E5:1 D5:1",
  "Fmaj7 | E5:1 D5:.5 E5:.5 C5:.5 A4:.5",
  "C/G | G4:1.5 A4:.5 G4:.5 A4:.5",
  ...arirangRefrain,
];

const grace = [
  "C | r:2 G4:1",
  "C | C5:2 E5:.5 C5:.5",
  "C7 | E5:2 D5:1",
  "F | C5:2 A4:1",
  "C | G4:2 G4:1",
  "Am | C5:2 E5:.5 C5:.5",
  "Fmaj7 | E5:2 D5:1",
  "Gsus | G5:3",
  "G | -:2 E5:1",
  "C | G5:1.5 E5:.5 G5:.5 E5:.5",
  "C/E | C5:2 G4:1",
  "F | A4:1.5 C5:.5 C5:.5 A4:.5",
  "C | G4:2 G4:1",
  "Am | C5:2 E5:.5 C5:.5",
  "C/G C/G G7 | E5:2 D5:1",
  "F | C5:3",
];

const lotusTheme = [
  "Am7 | E5:2 G5:1 E5:1",
  "Fmaj7 | D5:1 C5:1 A4:2",
  "Cadd9 | G4:1 C5:1 D5:1 E5:1",
  "Gsus | D5:4",
  "Am7 | E5:2 G5:1 A5:1",
  "Fmaj7 | G5:1 E5:1 C5:2",
  "Dm7 | D5:1.5 E5:.5 D5:1 A4:1",
  "Cadd9 | C5:4",
];
const lotusMiddle = ["Fmaj7 | A5:2 C6:1 A5:1", "C/E | G5:3 E5:1", "Dm7 | D5:1 E5:1 A5:1 G5:1", "Gsus | E5:2 D5:2"];

export const SCORES: Record<MusicId, Score> = {
  "quiet-morning": {
    program: PIANO,
    transpose: -1,
    beatsAMinute: 64,
    beatsABar: 4,
    sections: [
      { bars: [...morningTheme, "Dm7 | D5:1.5 E5:.5 F5:1 E5:1", "Gsus G | D5:4"], figure: "0123..2." },
      { bars: morningMiddle, figure: "01232132", lift: 3 },
      { bars: [...morningTheme, "Dm7 G7 | D5:1.5 E5:.5 D5:1 B4:1", "Cadd9 | C5:4"], figure: "0123.12." },
    ],
  },
  "spring-remembered": {
    program: PIANO,
    transpose: 1,
    beatsAMinute: 72,
    beatsABar: 3,
    sections: [
      { bars: springQuestion, figure: "0123.." },
      { bars: springAnswer, figure: "01232.", strings: true },
      { bars: springMiddle, figure: "012321", lift: 3, strings: true },
      { bars: springAnswer, figure: "0123..", strings: true },
    ],
  },
  "going-home": {
    program: PIANO,
    transpose: -2,
    beatsAMinute: 68,
    beatsABar: 4,
    sections: [
      {
        bars: [...homeOpening, "Am | E5:1.5 D5:.5 C5:2", "Dm7 G7 | D5:1 E5:1 D5:1.5 C5:.5", "C | C5:4"],
        figure: "0.1.3.2.",
        strings: true,
      },
      { bars: [...homeMiddle, ...homeMiddle], figure: "01230123", strings: true },
      {
        bars: [...homeOpening, "Am | C6:1.5 D6:.5 E6:2", "Dm7 | D6:1.5 C6:.5 D6:1 A5:1", "C | C6:4"],
        figure: "0123..2.",
        lift: 2,
        strings: true,
      },
      { bars: ["Dm7 | D5:1.5 C5:.5 D5:1 A4:1", "F C | C5:4"], figure: "0.1.3.2.", lift: -2, strings: true },
    ],
  },
  arirang: {
    program: PIANO,
    transpose: 2,
    beatsAMinute: 64,
    beatsABar: 3,
    sections: [
      { bars: arirang, figure: "0.1.3." },
      { bars: arirang, figure: "01232.", lift: 1 },
    ],
  },
  "amazing-grace": {
    program: PIANO,
    transpose: 0,
    beatsAMinute: 66,
    beatsABar: 3,
    sections: [
      { bars: grace, figure: "0.2.3." },
      { bars: grace, figure: "01232.", lift: 1, strings: true },
    ],
  },
  "lotus-pond": {
    program: HARP,
    transpose: -2,
    beatsAMinute: 58,
    beatsABar: 4,
    sections: [
      { bars: lotusTheme, figure: "012.3.2.", lift: 12, strings: true },
      { bars: lotusMiddle, figure: "01232132", lift: 14, strings: true },
      { bars: lotusTheme, figure: "0123.12.", lift: 12, strings: true },
    ],
  },
};
