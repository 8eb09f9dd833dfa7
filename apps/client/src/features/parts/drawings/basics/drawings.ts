import type { Drawings } from "@/features/parts/drawing";
import { Battery } from "@/features/parts/drawings/basics/Battery";
import { Board } from "@/features/parts/drawings/basics/Board";
import { Breadboard } from "@/features/parts/drawings/basics/Breadboard";
import { Relay } from "@/features/parts/drawings/basics/Relay";
import { Resistor } from "@/features/parts/drawings/basics/Resistor";
import {
  Diode,
  Mosfet,
  Optocoupler,
  Transistor,
} from "@/features/parts/drawings/basics/Semiconductors";

export const BASICS_DRAWINGS: Drawings = {
  board: Board,
  breadboard: Breadboard,
  resistor: Resistor,
  diode: Diode,
  npn: Transistor,
  mosfet: Mosfet,
  battery: Battery,
  relay: Relay,
  optocoupler: Optocoupler,
};
