import { memo } from "react";
import { Circle, G, Path } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";
import { dotsPath, pointRing } from "@/features/parts/kit/paths";

interface GripProps {
  x: number;
  y: number;
  radius: number;
  degrees: number;
}

const Cap = memo(function Cap({ radius }: { radius: number }) {
  return (
    <>
      <Path
        d={dotsPath(pointRing({ x: 0, y: 0 }, 18, radius * 0.88), radius * 0.12)}
        fill={MATERIAL.plasticEdge}
      />
      <Circle r={radius * 0.88} fill={MATERIAL.plasticLight} />
      <Circle r={radius * 0.72} fill={MATERIAL.plastic} />
      <Path
        d={`M0 ${-radius * 0.56}V${-radius * 0.86}`}
        stroke={MATERIAL.silk}
        strokeWidth={radius * 0.12}
        strokeLinecap="round"
      />
    </>
  );
});

/** A ribbed cap with a pointer, seen from above. */
export function Grip({ x, y, radius, degrees }: GripProps) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${degrees})`}>
      <Cap radius={radius} />
    </G>
  );
}
