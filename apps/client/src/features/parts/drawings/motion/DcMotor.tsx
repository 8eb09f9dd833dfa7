import type { RotorView } from "@uno/simulator/parts/motion/rotor";
import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { STEEL } from "@/features/parts/drawings/finishes";
import { Label } from "@/features/parts/kit/Label";
import { Legs } from "@/features/parts/kit/Legs";
import { MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath, pointRing } from "@/features/parts/kit/paths";

const GEARBOX = "#e6b422";

export function DcMotor({ shape, view }: DrawingProps<RotorView>): ReactNode {
  return (
    <>
      <Legs pins={shape.pins} length={16} />
      <Plastic x={23} y={126} width={34} height={12} />
      <Plastic x={21} y={98} width={38} height={30} radius={4} {...STEEL} />
      <Plastic x={17} y={14} width={46} height={88} radius={5} colour={GEARBOX} edge="#9c7710" />
      {view && <Label x={40} y={90} size={8} colour={MATERIAL.ink}>{`${view.rpm}/min`}</Label>}
      <Label x={30} y={119} size={9} colour={MATERIAL.ink}>
        +
      </Label>
      <Label x={50} y={119} size={9} colour={MATERIAL.ink}>
        −
      </Label>
      <G transform={`translate(40 40) rotate(${view?.angle ?? 0})`}>
        <Circle r={38} fill={MATERIAL.plastic} stroke={MATERIAL.plasticEdge} />
        <Circle r={27} fill={GEARBOX} />
        <Path d={dotsPath(pointRing({ x: 0, y: 0 }, 5, 16), 6.5)} fill={MATERIAL.plasticLight} />
        <Rect x={-2} y={-37} width={4} height={9} fill={MATERIAL.white} />
        <Circle r={4} fill={MATERIAL.white} />
      </G>
    </>
  );
}
