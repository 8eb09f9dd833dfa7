/** A wire's insulation, and the outline that sets it off from whatever lies under it. */
export interface Insulation {
  core: string;
  edge: string;
}

/** No red, blue or grey: those belong to the pin markers, and red to a fault. */
export const WIRE_PALETTE = {
  black: { core: "#161616", edge: "#f4f2ec" },
  orange: { core: "#ff9214", edge: "#5c2f00" },
  green: { core: "#34b55a", edge: "#0c3d1b" },
  yellow: { core: "#f7dc2f", edge: "#544700" },
  purple: { core: "#ac72ee", edge: "#361566" },
  turquoise: { core: "#3fdcc3", edge: "#06453b" },
  pink: { core: "#f9a3dc", edge: "#611a49" },
  brown: { core: "#a9794a", edge: "#3a230d" },
} satisfies Record<string, Insulation>;

export type WireColour = keyof typeof WIRE_PALETTE;

export const WIRE_COLOURS = Object.keys(WIRE_PALETTE) as WireColour[];
