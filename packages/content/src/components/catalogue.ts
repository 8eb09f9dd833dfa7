import { BASICS_ENTRIES } from "@uno/content/components/basics/entries";
import { CONTROLS_ENTRIES } from "@uno/content/components/controls/entries";
import { DATA_ENTRIES } from "@uno/content/components/data/entries";
import { DISPLAYS_ENTRIES } from "@uno/content/components/displays/entries";
import type { ComponentEntry } from "@uno/content/components/entry";
import { LIGHT_ENTRIES } from "@uno/content/components/light/entries";
import { MOTION_ENTRIES } from "@uno/content/components/motion/entries";
import { SENSORS_ENTRIES } from "@uno/content/components/sensors/entries";
import { onOrOff } from "@uno/content/components/states";
import type { Language, Localised } from "@uno/content/language";
import type { PartView } from "@uno/simulator/snapshot";

export interface Category {
  id: string;
  name: Localised;
  entries: ComponentEntry[];
}

export const CATEGORIES: Category[] = [
  { id: "basics", name: { en: "Basics", de: "Grundlagen" }, entries: BASICS_ENTRIES },
  { id: "light", name: { en: "Light", de: "Licht" }, entries: LIGHT_ENTRIES },
  { id: "controls", name: { en: "Controls", de: "Bedienen" }, entries: CONTROLS_ENTRIES },
  { id: "displays", name: { en: "Displays", de: "Anzeigen" }, entries: DISPLAYS_ENTRIES },
  {
    id: "motion",
    name: { en: "Sound and motion", de: "Ton und Bewegung" },
    entries: MOTION_ENTRIES,
  },
  { id: "sensors", name: { en: "Sensors", de: "Sensoren" }, entries: SENSORS_ENTRIES },
  { id: "data", name: { en: "Data", de: "Daten" }, entries: DATA_ENTRIES },
];

export const COMPONENTS: ComponentEntry[] = CATEGORIES.flatMap((category) => category.entries);

const BY_ID = new Map(COMPONENTS.map((entry) => [entry.id, entry]));

export const findComponent = (defId: string): ComponentEntry | undefined => BY_ID.get(defId);

export const categoryOf = (entry: ComponentEntry): Category | undefined =>
  CATEGORIES.find(({ entries }) => entries.includes(entry));

/** The number tells it from others of its kind. */
export function partName(defId: string, language: Language, number?: number): string {
  const kind = findComponent(defId)?.name[language] ?? defId;
  return number ? `${kind} (${number})` : kind;
}

/** The label of a control or setting, or of one of its choices ("colour.red"). */
export const controlLabel = (defId: string, control: string, language: Language): string =>
  findComponent(defId)?.controls?.[control]?.[language] ?? control;

/** A part's accessible name, which ends in what it shows: "LED: on". With no view it is off. */
export function describePart(
  defId: string,
  view: PartView | undefined,
  language: Language,
  number?: number,
): string {
  const name = partName(defId, language, number);
  // An entry and the definition of the same id agree on the view's type.
  const shows = findComponent(defId)?.shows;
  const shown = shows && (view ? shows(view as never) : onOrOff(false));
  if (!shown) return name;
  return `${name}: ${typeof shown === "string" ? shown : shown[language]}`;
}
