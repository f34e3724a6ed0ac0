import tone from "@tonejs/midi";
import { CHORDS, type Score, type Section } from "./scores";

const SLOW_STRINGS = 49;
const VELOCITY = { melody: 62, bass: 50, inner: 43, strings: 40 };
const PHRASE_BARS = 4;
// A player leans into the middle of a phrase and takes time at its end.
const PHRASE_SWELL = [-1, 2, 3, -2];
const PHRASE_END_SLOWING = 0.14;
const SEMITONES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

interface Note {
  part: keyof typeof VELOCITY;
  pitch: number;
  beat: number;
  beats: number;
  lift: number;
}

function pitchOf(name: string): number {
  const [, letter = "", flat, octave] = /^([A-G])(b?)(\d)$/.exec(name) ?? [];
  if (!octave) throw new Error(`"${name}" is not a note`);
  return 12 * (Number(octave) + 1) + (SEMITONES[letter] ?? 0) - (flat ? 1 : 0);
}

/** Each chord's notes ring until the next chord, as under a pedal. */
function accompany(chords: string[], { figure, strings }: Section, barBeats: number) {
  const span = barBeats / chords.length;
  return chords.flatMap((chord, index) => {
    if (chord === chords[index - 1]) return [];
    const start = index * span;
    const beats = span * (chords.lastIndexOf(chord) - index + 1);
    const voicing = (CHORDS[chord] ?? chord).split(" ").map(pitchOf);
    // A chord that lasts part of a bar is broken quickly, so that all of it is heard.
    const steps = [...(chords.length > 1 ? (beats > 1 ? "0123" : "03") : figure)];
    const played = steps.flatMap((step, half) => {
      const pitch = voicing[Number(step)];
      if (pitch === undefined) return [];
      const repeat = steps.indexOf(step, half + 1);
      const part = step === "0" ? "bass" : "inner";
      return [{ part, pitch, beat: start + half / 2, beats: (repeat < 0 ? beats : repeat / 2) - half / 2 } as const];
    });
    const held = (strings ? voicing : []).map((pitch) => ({ part: "strings", pitch, beat: start, beats }) as const);
    return [...played, ...held];
  });
}

function notesOf({ sections, beatsABar }: Score): { notes: Note[]; beats: number } {
  const notes: Note[] = [];
  let barStart = 0;
  for (const section of sections) {
    for (const bar of section.bars) {
      const [chords = [], melody = []] = bar.split(" | ").map((half) => half.split(" "));
      const lift = (section.lift ?? 0) + (PHRASE_SWELL[(barStart / beatsABar) % PHRASE_BARS] ?? 0);
      let beat = barStart;
      for (const [name = "", length] of melody.map((word) => word.split(":"))) {
        const beats = Number(length);
        const last = notes.findLast((note) => note.part === "melody");
        if (name === "-" && last) last.beats += beats;
        else if (name !== "r") notes.push({ part: "melody", pitch: pitchOf(name), beat, beats, lift: lift - (beat % 1) * 10 });
        beat += beats;
      }
      if (beat !== barStart + beatsABar) throw new Error(`"${bar}" does not fill its bar`);
      notes.push(...accompany(chords, section, beatsABar).map((note) => ({ ...note, beat: barStart + note.beat, lift })));
      barStart = beat;
    }
  }
  return { notes, beats: barStart };
}

function clockOf({ beatsAMinute, beatsABar }: Score) {
  const phrase = PHRASE_BARS * beatsABar;
  const delayBy = (beat: number) => (PHRASE_END_SLOWING * Math.max(0, beat - phrase + beatsABar) ** 2) / beatsABar / 2;
  return (beat: number) =>
    ((beat + Math.floor(beat / phrase) * delayBy(phrase) + delayBy(beat % phrase)) * 60) / beatsAMinute;
}

/** One pass through a score as a MIDI file, and the time after which the next pass begins. */
export function perform(score: Score): { midi: Uint8Array; seconds: number } {
  const { notes, beats } = notesOf(score);
  const timeOf = clockOf(score);
  const midi = new tone.Midi();
  const [solo, strings] = [score.program, SLOW_STRINGS].map((program, channel) => {
    const track = midi.addTrack();
    track.channel = channel;
    track.instrument.number = program;
    return track.addCC({ number: 91, value: 0.75, time: 0 }).addCC({ number: 7, value: channel ? 0.42 : 0.9, time: 0 });
  });
  notes.forEach((note, index) => {
    // Small and repeatable, like an even hand.
    const unevenness = Math.sin(index * 12.9898);
    const time = timeOf(note.beat) + (note.part === "melody" ? 0.03 : 0.045) + unevenness * 0.006;
    const isRepeated = notes.some((next) => next.pitch === note.pitch && next.beat === note.beat + note.beats);
    (note.part === "strings" ? strings : solo)?.addNote({
      midi: note.pitch + score.transpose,
      time,
      duration: timeOf(note.beat + note.beats) - time + (isRepeated ? 0 : 0.16),
      velocity: (VELOCITY[note.part] + note.lift + unevenness * 2) / 127,
    });
  });
  // Keeps the synthesiser running while the room falls silent.
  solo?.addCC({ number: 64, value: 0, time: timeOf(beats) + 5 });
  return { midi: midi.toArray(), seconds: timeOf(beats) };
}
