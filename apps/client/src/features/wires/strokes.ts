import type { PathProps } from "react-native-svg";
import type { Insulation } from "@/features/wires/palette";

export const WIRE_WIDTH = 3;
const EDGE_WIDTH = 0.8;
export const STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** How a wire is painted, from the bottom up. */
export const strokesOf = ({
  core,
  edge,
}: Insulation): Record<"edge" | "dots" | "core", PathProps> => ({
  edge: { ...STROKE, stroke: edge, strokeWidth: WIRE_WIDTH + 2 * EDGE_WIDTH },
  dots: { fill: core, stroke: edge, strokeWidth: EDGE_WIDTH },
  core: { ...STROKE, stroke: core, strokeWidth: WIRE_WIDTH },
});
