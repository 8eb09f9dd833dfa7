import type { Localised } from "@uno/content/language";
import Fuse from "fuse.js";

/** Longer than any name. */
const MAX_QUERY = 32;
/** Fuzzy matching costs time with each letter, and this many tell the entries apart. */
const FUZZY_LETTERS = 11;
const REMEMBERED_WORDS = 200;

/** "DHT-11", "dht 11" and "DHT11" are one word, and so are "Tür", "Tuer" and "Tur". */
const simplify = (text: string): string =>
  text
    .toLowerCase()
    .replace(/ä|ae/g, "a")
    .replace(/ö|oe/g, "o")
    .replace(/ü|ue/g, "u")
    .replace(/ß/g, "ss")
    .replace(/[^a-z0-9]/g, "");

interface Words {
  names: string[];
  keywords: string[];
}

/** From the best kind of match to the weakest. */
const MATCHES: ((words: Words, word: string) => boolean)[] = [
  ({ names }, word) => names.includes(word),
  ({ keywords }, word) => keywords.includes(word),
  ({ names }, word) => names.some((name) => name.startsWith(word)),
  ({ keywords }, word) => keywords.some((keyword) => keyword.startsWith(word)),
  ({ names }, word) => names.some((name) => name.includes(word)),
  ({ keywords }, word) => word.length > 3 && keywords.some((keyword) => keyword.includes(word)),
];

/** A search that gives what a query finds in either language, best first. An empty one finds all. */
export function createSearch<T extends { name: Localised }>(
  entries: T[],
  keywordsOf: (entry: T) => string[],
): (typed: string) => T[] {
  const records = entries.map((entry) => ({
    entry,
    names: [entry.name.en, entry.name.de].map(simplify),
    keywords: keywordsOf(entry).map(simplify),
  }));
  // Names come before keywords, since the earlier of two equal matches wins.
  const words = (["names", "keywords"] as const).flatMap((kind) =>
    records.flatMap((record) => record[kind].map((word) => ({ word, entry: record.entry }))),
  );
  const fuzzy = new Fuse(
    words.map(({ word }) => word),
    { threshold: 0.3 },
  );
  // Typing a second word must not pay for the first again.
  const nearMisses = new Map<string, T[]>();

  const spelledRight = (word: string): T[] =>
    MATCHES.flatMap((matches) => records.filter((record) => matches(record, word))).map(
      ({ entry }) => entry,
    );

  function spelledNearly(word: string): T[] {
    const stem = word.slice(0, FUZZY_LETTERS);
    const found =
      nearMisses.get(stem) ?? fuzzy.search(stem).map(({ refIndex }) => words[refIndex].entry);
    if (nearMisses.size > REMEMBERED_WORDS) nearMisses.clear();
    nearMisses.set(stem, found);
    return found;
  }

  /** Near misses would bury a right answer, so they count only when there is none. */
  function byWord(word: string): T[] {
    const found = spelledRight(word);
    return found.length > 0 ? found : spelledNearly(word);
  }

  /** What every word finds or, failing that, what any finds, the last word first: "red LED". */
  function byWords(query: string): T[] {
    const hits = query
      .split(/\s+/)
      .map(simplify)
      .filter((word) => word.length > 2 || /\d/.test(word))
      .map(byWord)
      .reverse();
    const common = hits.flat().filter((entry) => hits.every((hit) => hit.includes(entry)));
    return common.length > 0 ? common : hits.flat();
  }

  return (typed) => {
    const query = typed.trim().slice(0, MAX_QUERY);
    const word = simplify(query);
    if (word === "") return query === "" ? entries : [];
    const found = spelledRight(word);
    return [...new Set(found.length > 0 ? found : byWords(query))];
  };
}
