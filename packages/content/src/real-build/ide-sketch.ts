import { pitches } from "@uno/simulator/libraries/pitches";
import { tidySource } from "@uno/sketch/syntax/lexer";

const PITCHES_INCLUDE = /^[ \t]*#\s*include\s*["<]pitches\.h[">].*$/m;
const INCLUDE = /^[ \t]*#\s*include\s*["<]([^">]+)[">]/gm;
const WITH_THE_BOARD = /^(Arduino|EEPROM|SPI|Wire|(avr|util)\/\w+|[a-z]+)\.h$/;

/** The sketch as the Arduino IDE needs it: no curly quotes, and the notes of pitches.h written out. */
export function sketchForIde(code: string): string {
  const used = new Set(code.match(/\bNOTE_\w+/g));
  const notes = pitches.headers["pitches.h"]
    .split("\n")
    .filter((line) => used.has(line.split(" ")[1]));
  return tidySource(code).replace(PITCHES_INCLUDE, notes.join("\n"));
}

/** The included headers that do not come with the board. */
export const extraHeaders = (code: string): string[] =>
  [...new Set([...code.matchAll(INCLUDE)].map(([, header]) => header))].filter(
    (header) => !WITH_THE_BOARD.test(header),
  );
