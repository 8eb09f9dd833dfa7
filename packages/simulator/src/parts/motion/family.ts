import type { PartDefinition } from "@uno/simulator/parts/definition";

export const MOTION: PartDefinition[] = [];
