import type { PartDefinition } from "@uno/simulator/parts/definition";

export const DISPLAYS: PartDefinition[] = [];
