import { COMPONENTS, categoryOf } from "@uno/content/components/catalogue";
import type { ComponentEntry } from "@uno/content/components/entry";
import { createSearch } from "@uno/content/search";

/** The parts that nearly every first circuit needs. */
const FAVOURITES = ["led", "resistor", "button", "knob", "breadboard"];

const rank = ({ id }: ComponentEntry): number =>
  FAVOURITES.includes(id) ? FAVOURITES.indexOf(id) : FAVOURITES.length;

export const searchComponents = createSearch(
  [...COMPONENTS].sort((a, b) => rank(a) - rank(b)),
  (entry) => [...entry.keywords, ...Object.values(categoryOf(entry)?.name ?? {})],
);
