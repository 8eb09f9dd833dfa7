import { button } from "@uno/simulator/parts/controls/button";
import { knob } from "@uno/simulator/parts/controls/knob";
import type { PartDefinition } from "@uno/simulator/parts/definition";

export const CONTROLS: PartDefinition[] = [button, knob];
