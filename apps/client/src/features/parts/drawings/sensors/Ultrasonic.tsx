import type { SensorView } from "@uno/simulator/parts/sensors/sensed";
import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { dotsPath } from "@/features/parts/kit/paths";

const EYES = [
  { x: 29, y: 33 },
  { x: 121, y: 33 },
];

export function Ultrasonic({ shape, props, view }: DrawingProps<SensorView>): ReactNode {
  return (
    <>
      <ModuleBoard width={150} height={70} holes="all" />
      <PinHeader pins={shape.pins} />
      <Path d={dotsPath(EYES, 24)} fill={MATERIAL.metalLight} stroke={MATERIAL.metalDark} />
      <Path d={dotsPath(EYES, 18)} fill={MATERIAL.plasticLight} />
      <Path
        d={dotsPath(EYES, 13) + dotsPath(EYES, 7)}
        fill="none"
        stroke={MATERIAL.metal}
        strokeWidth={1.6}
        strokeDasharray="1.5 1.5"
      />
      <Rect x={61} y={4} width={28} height={9} rx={4.5} fill={MATERIAL.metal} />
      <Label x={75} y={21}>
        HC-SR04
      </Label>
      <Label x={75} y={35} size={9}>{`${view?.value ?? props.distance} cm`}</Label>
    </>
  );
}
