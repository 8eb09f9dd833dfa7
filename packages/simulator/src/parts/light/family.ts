import type { PartDefinition } from "@uno/simulator/parts/definition";
import { led } from "@uno/simulator/parts/light/led";

export const LIGHT: PartDefinition[] = [led];
