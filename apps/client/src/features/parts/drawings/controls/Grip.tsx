import type { Point } from "@uno/circuit/model";
import { memo, type ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";
import { linePath, pointAround } from "@/features/parts/kit/paths";
import { Live } from "@/lib/live/Live";
import type { Changing } from "@/lib/live/signal";

interface CapProps extends Point {
  radius: number;
}

const RIBS = 18;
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
 * A ribbed cap with a pointer, seen from above. The ribs are dashes that slide along the rim, since
 * a changing transform makes a browser sort the whole page into layers again.
 */
export function Grip({ degrees, ...cap }: CapProps & { degrees: Changing<number> }): ReactNode {
  const { x, y, radius } = cap;
  const ribPitch = (2 * Math.PI * radius * RIM) / RIBS;
  const pointer = (turn: number): string =>
    linePath([0.56, 0.86].map((share) => pointAround(cap, turn, radius * share)));
  return (
    <>
      <Live
        as={Circle}
        value={degrees}
        // A circle's outline starts at three o'clock.
        draw={(turn) => ({ strokeDashoffset: ((450 - turn) / 360) * RIBS * ribPitch })}
        cx={x}
        cy={y}
        r={radius * RIM}
        fill="none"
        stroke={MATERIAL.plasticEdge}
        strokeWidth={radius * 0.24}
        strokeLinecap="round"
        strokeDasharray={`0.01 ${ribPitch - 0.01}`}
      />
      <Cap {...cap} />
      <Live
        as={Path}
        value={degrees}
        draw={(turn) => ({ d: pointer(turn) })}
        stroke={MATERIAL.silk}
        strokeWidth={radius * 0.12}
        strokeLinecap="round"
      />
    </>
  );
}
