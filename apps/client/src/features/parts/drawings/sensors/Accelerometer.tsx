import type { AccelerometerView } from "@uno/simulator/parts/sensors/accelerometer";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Chip } from "@/features/parts/kit/Chip";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";

const LEVEL = { x: 30, y: 19 };
const UNITS_PER_DEGREE = 0.09;

/** The ring is a spirit level, whose bubble shows the tilt. */
export function Accelerometer({ shape, props, view }: DrawingProps<AccelerometerView>): ReactNode {
  const { tiltX, tiltY } = view ?? props;
  return (
    <>
      <ModuleBoard width={60} height={80} colour="purple" />
      <PinHeader pins={shape.pins} />
      <Circle
        cx={LEVEL.x}
        cy={LEVEL.y}
        r={14}
        fill="none"
        stroke={MATERIAL.silk}
        strokeWidth={0.8}
      />
      <Path d="M16 19h28M30 5v28" stroke={MATERIAL.silk} strokeWidth={0.4} />
      <Circle
        cx={LEVEL.x + Number(tiltX) * UNITS_PER_DEGREE}
        cy={LEVEL.y - Number(tiltY) * UNITS_PER_DEGREE}
        r={3}
        fill={LIGHT_COLOUR.yellow}
      />
      <Chip x={13} y={40} width={34} height={12} label="ADXL335" />
    </>
  );
}
