import type { Native } from "@uno/sketch/machine/native";

export interface Program<Host> {
  natives: Native<Host>[];
}
