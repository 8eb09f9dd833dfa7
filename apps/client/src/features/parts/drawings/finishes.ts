import { MATERIAL } from "@/features/parts/kit/materials";

// The colour and edge of a Plastic housing that is not black.
export const STEEL = { colour: MATERIAL.metal, edge: MATERIAL.metalDark };
export const WHITE = { colour: MATERIAL.white, edge: MATERIAL.whiteEdge };
export const GREEN = { colour: "#3d7f57", edge: "#27563a" };
