import { battery } from "@uno/simulator/parts/basics/battery";
import { board } from "@uno/simulator/parts/basics/board";
import { breadboard } from "@uno/simulator/parts/basics/breadboard";
import { relay } from "@uno/simulator/parts/basics/relay";
import { resistor } from "@uno/simulator/parts/basics/resistor";
import { diode, mosfet, npn, optocoupler } from "@uno/simulator/parts/basics/semiconductors";
import type { PartDefinition } from "@uno/simulator/parts/definition";

export const BASICS: PartDefinition[] = [
  board,
  breadboard,
  resistor,
  diode,
  npn,
  mosfet,
  battery,
  relay,
  optocoupler,
];
