import { arduino } from "@uno/simulator/core/arduino";
import { eeprom } from "@uno/simulator/libraries/eeprom";
import type { Library } from "@uno/simulator/libraries/library";
import { pitches } from "@uno/simulator/libraries/pitches";
import { spi } from "@uno/simulator/libraries/spi";
import { wire } from "@uno/simulator/libraries/wire";

/** All that a sketch can include. */
export const LIBRARIES: Library[] = [
  // The core, and what comes with it
  arduino,
  eeprom,
  pitches,
  spi,
  wire,
  // For parts
];
