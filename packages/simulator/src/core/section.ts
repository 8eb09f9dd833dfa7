import type { Board } from "@uno/simulator/board/board";
import type { Natives } from "@uno/sketch/machine/native";

/** One topic of Arduino.h. The costs in its natives are cycles measured on the real core. */
export interface CoreSection {
  header: string;
  natives: Natives<Board>;
}
