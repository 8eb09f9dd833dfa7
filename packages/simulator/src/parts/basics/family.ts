import { board } from "@uno/simulator/parts/basics/board";
import { breadboard } from "@uno/simulator/parts/basics/breadboard";
import { resistor } from "@uno/simulator/parts/basics/resistor";
import type { PartDefinition } from "@uno/simulator/parts/definition";

export const BASICS: PartDefinition[] = [board, breadboard, resistor];
