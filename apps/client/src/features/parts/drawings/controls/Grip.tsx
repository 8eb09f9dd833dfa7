import type { Point } from "@uno/circuit/model";
import { memo, type ReactNode } from "react";
import { Circle, Polygon, Polyline } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";
import { pointAround, pointList } from "@/features/parts/kit/paths";
import { Live } from "@/lib/live/Live";
import type { Changing } from "@/lib/live/signal";

interface CapProps extends Point {
  radius: number;
}

const RIBS = 18;
/** A star that passes so many ribs with each line meets them all, and has sharp enough tips. */
const STAR_STEP = 7;
/** Of the radius. */
const RIM = 0.88;

const Cap = memo(function Cap({ x, y, radius }: CapProps): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={radius * RIM} fill={MATERIAL.plasticLight} />
      <Circle cx={x} cy={y} r={radius * 0.72} fill={MATERIAL.plastic} />
    </>
  );
});

/**
 * A ribbed cap with a pointer, seen from above. The ribs are the tips of a star, drawn anew as it
 * turns, since a changing transform makes a browser sort the whole page into layers again.
 */
export function Grip({ degrees, ...cap }: CapProps & { degrees: Changing<number> }): ReactNode {
  const { radius } = cap;
  const ribs = (turn: number): Point[] =>
    Array.from({ length: RIBS }, (_, rib) =>
      pointAround(cap, turn + (rib * STAR_STEP * 360) / RIBS, radius * RIM),
    );
  const pointer = (turn: number): Point[] =>
    [0.56, 0.86].map((share) => pointAround(cap, turn, radius * share));
  return (
    <>
      <Live
        as={Polygon}
        value={degrees}
        draw={(turn) => ({ points: pointList(ribs(turn)) })}
        fill="none"
        stroke={MATERIAL.plasticEdge}
        strokeWidth={radius * 0.24}
        strokeLinejoin="round"
      />
      <Cap {...cap} />
      <Live
        as={Polyline}
        value={degrees}
        draw={(turn) => ({ points: pointList(pointer(turn)) })}
        stroke={MATERIAL.silk}
        strokeWidth={radius * 0.12}
        strokeLinecap="round"
      />
    </>
  );
}
