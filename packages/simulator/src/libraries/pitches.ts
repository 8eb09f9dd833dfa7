import type { Library } from "@uno/simulator/libraries/library";

const NAMES = ["C", "CS", "D", "DS", "E", "F", "FS", "G", "GS", "A", "AS", "B"];
/** Semitones above C0. */
const [B0, A4, DS8] = [11, 57, 99];

const notes = Array.from({ length: DS8 - B0 + 1 }, (_, index) => {
  const semitone = B0 + index;
  const hertz = Math.round(440 * 2 ** ((semitone - A4) / 12));
  return `#define NOTE_${NAMES[semitone % 12]}${Math.floor(semitone / 12)} ${hertz}`;
});

/** The note names that melodies include, in equal temperament. */
export const pitches: Library = { headers: { "pitches.h": notes.join("\n") }, natives: {} };
