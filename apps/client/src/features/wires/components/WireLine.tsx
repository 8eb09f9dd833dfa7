import type { Point } from "@uno/circuit/model";
import { memo, type ReactNode } from "react";
import { Path } from "react-native-svg";
import type { Insulation } from "@/features/wires/palette";
import { dotsAt, lineThrough } from "@/features/wires/svgPaths";

export const WIRE_WIDTH = 3;
const EDGE_WIDTH = 0.8;
const END_RADIUS = 2.8;
export const STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

interface Props extends Insulation {
  path: Point[];
  /** Junction dots, as an SVG path: a string, so that an unchanged wire is not drawn again. */
  junctions: string;
  /** The colour of dashes along it, so that a fault shows by more than its colour. */
  stripe?: string;
  testID?: string;
}

export const WireLine = memo(function WireLine({
  path,
  junctions,
  core,
  edge,
  stripe,
  testID,
}: Props): ReactNode {
  if (path.length < 2) return null;
  const d = lineThrough(path);
  const dots = dotsAt([path[0], path[path.length - 1]], END_RADIUS) + junctions;
  return (
    <>
      <Path d={d} {...STROKE} stroke={edge} strokeWidth={WIRE_WIDTH + 2 * EDGE_WIDTH} />
      <Path d={dots} fill={core} stroke={edge} strokeWidth={EDGE_WIDTH} />
      <Path d={d} {...STROKE} stroke={core} strokeWidth={WIRE_WIDTH} testID={testID} />
      {stripe && <Path d={d} fill="none" stroke={stripe} strokeWidth={1.2} strokeDasharray="3 5" />}
    </>
  );
});
