import type { PathProps } from "react-native-svg";
import type { WireOutline } from "@/features/wires/outlines";
import type { Insulation } from "@/features/wires/palette";

export const WIRE_WIDTH = 3;
const EDGE_WIDTH = 0.8;
export const STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

interface WireStroke {
  key: string;
  along: keyof WireOutline;
  paint: PathProps;
}

/** How a wire is painted, from the bottom up. */
export const strokesOf = ({ core, edge }: Insulation, testID?: string): WireStroke[] => [
  {
    key: "edge",
    along: "line",
    paint: { ...STROKE, stroke: edge, strokeWidth: WIRE_WIDTH + 2 * EDGE_WIDTH },
  },
  { key: "dots", along: "dots", paint: { fill: core, stroke: edge, strokeWidth: EDGE_WIDTH } },
  {
    key: "core",
    along: "line",
    paint: { ...STROKE, stroke: core, strokeWidth: WIRE_WIDTH, testID },
  },
];
