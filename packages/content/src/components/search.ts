import { COMPONENTS, categoryOf } from "@uno/content/components/catalogue";
import type { ComponentEntry } from "@uno/content/components/entry";
import Fuse from "fuse.js";

/** The parts that nearly every first circuit needs. */
const FAVOURITES = ["led", "resistor", "button", "knob", "breadboard"];
/** Longer than any name. */
const MAX_QUERY = 32;
/** Fuzzy matching costs time with each letter, and this many tell the parts apart. */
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

const rank = ({ id }: ComponentEntry): number =>
  FAVOURITES.includes(id) ? FAVOURITES.indexOf(id) : FAVOURITES.length;

const RECORDS = [...COMPONENTS]
  .sort((a, b) => rank(a) - rank(b))
  .map((entry) => ({
    entry,
    names: [entry.name.en, entry.name.de].map(simplify),
    keywords: [...entry.keywords, ...Object.values(categoryOf(entry)?.name ?? {})].map(simplify),
  }));

type SearchRecord = (typeof RECORDS)[number];

/** Names come before keywords, since the earlier of two equal matches wins. */
const WORDS = (["names", "keywords"] as const).flatMap((kind) =>
  RECORDS.flatMap((record) => record[kind].map((word) => ({ word, record }))),
);

const fuzzy = new Fuse(
  WORDS.map(({ word }) => word),
  { threshold: 0.3 },
);

/** From the best kind of match to the weakest. */
const MATCHES: ((record: SearchRecord, word: string) => boolean)[] = [
  ({ names }, word) => names.includes(word),
  ({ keywords }, word) => keywords.includes(word),
  ({ names }, word) => names.some((name) => name.startsWith(word)),
  ({ keywords }, word) => keywords.some((keyword) => keyword.startsWith(word)),
  ({ names }, word) => names.some((name) => name.includes(word)),
  ({ keywords }, word) => word.length > 3 && keywords.some((keyword) => keyword.includes(word)),
];

const spelledRight = (word: string): SearchRecord[] =>
  MATCHES.flatMap((matches) => RECORDS.filter((record) => matches(record, word)));

/** Typing a second word must not pay for the first again. */
const nearMisses = new Map<string, SearchRecord[]>();

function spelledNearly(word: string): SearchRecord[] {
  const stem = word.slice(0, FUZZY_LETTERS);
  const found =
    nearMisses.get(stem) ?? fuzzy.search(stem).map(({ refIndex }) => WORDS[refIndex].record);
  if (nearMisses.size > REMEMBERED_WORDS) nearMisses.clear();
  nearMisses.set(stem, found);
  return found;
}

/** Near misses would bury a right answer, so they count only when there is none. */
function byWord(word: string): SearchRecord[] {
  const found = spelledRight(word);
  return found.length > 0 ? found : spelledNearly(word);
}

/** What every word finds or, failing that, what any finds, the last word first: "red LED". */
function byWords(query: string): SearchRecord[] {
  const hits = query
    .split(/\s+/)
    .map(simplify)
    .filter((word) => word.length > 2)
    .map(byWord)
    .reverse();
  const common = hits.flat().filter((record) => hits.every((hit) => hit.includes(record)));
  return common.length > 0 ? common : hits.flat();
}

/** The parts that a query finds in either language, best first. An empty query finds them all. */
export function searchComponents(typed: string): ComponentEntry[] {
  const query = typed.trim().slice(0, MAX_QUERY);
  const word = simplify(query);
  if (word === "") return query === "" ? RECORDS.map(({ entry }) => entry) : [];
  const found = spelledRight(word);
  return [...new Set(found.length > 0 ? found : byWords(query))].map(({ entry }) => entry);
}
