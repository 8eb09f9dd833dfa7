const POINT = 0x80;

/** By the bits of the segments, a being the lowest. */
const CHARACTERS: Record<number, string> = Object.fromEntries(
  Object.entries({
    " ": [0x00],
    "0": [0x3f],
    "1": [0x06],
    "2": [0x5b],
    "3": [0x4f],
    "4": [0x66],
    "5": [0x6d],
    "6": [0x7d, 0x7c],
    "7": [0x07, 0x27],
    "8": [0x7f],
    "9": [0x6f, 0x67],
    A: [0x77],
    C: [0x39],
    d: [0x5e],
    E: [0x79],
    F: [0x71],
    H: [0x76],
    L: [0x38],
    n: [0x54],
    o: [0x5c],
    P: [0x73],
    r: [0x50],
    U: [0x3e],
    "-": [0x40],
    _: [0x08],
    "°": [0x63],
  }).flatMap(([character, masks]) => masks.map((mask) => [mask, character])),
);

/** Reads seven-segment digits, whose top bit is the point. A pattern that is no character is "?". */
export const segmentText = (masks: number[]): string =>
  masks
    .map((mask) => (CHARACTERS[mask & ~POINT] ?? "?") + (mask & POINT ? "." : ""))
    .join("")
    .trim();
