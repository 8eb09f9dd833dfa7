import type { StepperView } from "@uno/simulator/parts/motion/stepper";
import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { WHITE } from "@/features/parts/drawings/finishes";
import { Chip } from "@/features/parts/kit/Chip";
import { StatusLight } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath, pointRing, pointRow } from "@/features/parts/kit/paths";

const STRANDS = ["#4a76b8", "#d98aa6", "#e3c23c", "#e08a2b", "#b5402f"];
const METAL = { stroke: MATERIAL.metalDark, strokeWidth: 0.8 };

export function Stepper({ shape, view }: DrawingProps<StepperView>): ReactNode {
  return (
    <>
      <ModuleBoard x={10} y={104} width={90} height={76} colour="green" />
      <PinHeader pins={shape.pins} />
      {STRANDS.map((colour, index) => (
        <Rect key={colour} x={45 + 4 * index} y={86} width={3.6} height={24} fill={colour} />
      ))}
      <Plastic x={40} y={107} width={30} height={10} {...WHITE} />
      <Chip x={30} y={124} width={50} height={13} label="ULN2003" />
      {pointRow({ x: 34, y: 149 }, 4, 14).map((point, coil) => (
        <StatusLight
          key={point.x}
          {...point}
          colour={LIGHT_COLOUR.orange}
          brightness={Number(view?.coils[coil] ?? false)}
        />
      ))}
      <Rect x={1} y={33} width={108} height={16} rx={8} fill={MATERIAL.metal} {...METAL} />
      <Path
        d={dotsPath(
          [
            { x: 9, y: 41 },
            { x: 101, y: 41 },
          ],
          3.5,
        )}
        fill={MATERIAL.hole}
      />
      <Plastic x={36} y={68} width={38} height={22} colour="#2f62b0" />
      <Circle cx={55} cy={41} r={38} fill={MATERIAL.metalLight} {...METAL} />
      <Path d={dotsPath(pointRing({ x: 55, y: 33 }, 8, 24), 1)} fill={MATERIAL.metalDark} />
      <Label x={55} y={67} size={7} colour={MATERIAL.ink}>
        {view ? `${view.angle}°` : "28BYJ-48"}
      </Label>
      <G transform={`translate(55 33) rotate(${view?.angle ?? 0})`}>
        <Path d="M0-21l5 21h-10z" fill={MATERIAL.ink} />
        <Circle r={7} fill={MATERIAL.gold} {...METAL} />
      </G>
    </>
  );
}
