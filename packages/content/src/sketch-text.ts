import type { Localised } from "@uno/content/language";

const PHRASE = /«([^|»]*)\|([^»]*)»/g;

/**
 * One sketch for both languages, so that the two cannot drift apart. Write each comment or printed
 * word as «English|Deutsch». The line break after the opening backtick is dropped.
 */
export function bilingualSketch(source: string): Localised {
  const text = source.replace(/^\n/, "");
  return { en: text.replace(PHRASE, "$1"), de: text.replace(PHRASE, "$2") };
}
