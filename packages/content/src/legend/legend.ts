import type { LegendEntry } from "@uno/content/legend/entry";
import { IO_PIN_ENTRIES } from "@uno/content/legend/io-pins";
import { BOARD_PARTS } from "@uno/content/legend/parts";
import { SPECIAL_PIN_ENTRIES } from "@uno/content/legend/special-pins";
import { createSearch } from "@uno/content/search";

export const LEGEND: LegendEntry[] = [...SPECIAL_PIN_ENTRIES, ...BOARD_PARTS, ...IO_PIN_ENTRIES];

const search = createSearch(LEGEND, ({ keywords }) => keywords);

/** The sign that the board prints beside its PWM pins finds them too. */
export const searchLegend = (typed: string): LegendEntry[] =>
  search(typed.trim() === "~" ? "PWM" : typed);
