import type { PartShape } from "@uno/circuit/shape";
import type { RotorView } from "@uno/simulator/parts/motion/rotor";
import type { ServoView } from "@uno/simulator/parts/motion/servos";
import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Label } from "@/features/parts/kit/Label";
import { Legs } from "@/features/parts/kit/Legs";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinLabels } from "@/features/parts/kit/PinLabels";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath, pointRing, pointRow } from "@/features/parts/kit/paths";

const SHAFT = { x: 60, y: 52 };
/** Brown, red and orange, as on the real cable. */
const STRANDS = ["#6b4226", "#b5402f", "#e08a2b"];
const HORN = { fill: MATERIAL.white, stroke: MATERIAL.metalDark, strokeWidth: 0.8 };
const SCALE_MARKS = pointRing(SHAFT, 12, 49).filter(({ y }) => y < SHAFT.y + 1);

interface ServoBodyProps {
  shape: PartShape;
  colour: string;
  caption: string;
}

function ServoBody({ shape, colour, caption }: ServoBodyProps): ReactNode {
  return (
    <>
      {shape.pins.map(({ x }, index) => (
        <Path
          key={x}
          d={`M${54 + 6 * index} 86v8L${x} 102v4`}
          fill="none"
          stroke={STRANDS[index]}
          strokeWidth={4.5}
        />
      ))}
      <Legs pins={shape.pins} />
      <Plastic x={43} y={104} width={34} height={19} />
      <PinLabels pins={shape.pins} inset={10.5} />
      <Plastic x={24} y={53} width={96} height={18} colour={colour} />
      <Path
        d={dotsPath(
          [
            { x: 30, y: 62 },
            { x: 114, y: 62 },
          ],
          2.6,
        )}
        fill={MATERIAL.hole}
      />
      <Plastic x={36} y={34} width={72} height={54} radius={4} colour={colour} />
      <Label x={86} y={80} size={8}>
        {caption}
      </Label>
    </>
  );
}

export function Servo({ shape, view }: DrawingProps<ServoView>): ReactNode {
  const angle = view?.angle ?? 90;
  return (
    <>
      <Path d={dotsPath(SCALE_MARKS, 1.5)} fill={MATERIAL.metalDark} />
      <ServoBody shape={shape} colour="#2f62b0" caption={view ? `${angle}°` : "SG90"} />
      <Circle cx={SHAFT.x} cy={SHAFT.y} r={15} fill="#244d8c" />
      <G transform={`translate(${SHAFT.x} ${SHAFT.y}) rotate(${-angle})`}>
        <Path d="M0-9L41-4a4 4 0 0 1 0 8L0 9a9 9 0 0 1 0-18z" {...HORN} />
        <Path d={dotsPath(pointRow({ x: 16, y: 0 }, 4, 8), 1.3)} fill={MATERIAL.metalDark} />
        <Circle r={3.5} fill={MATERIAL.metalDark} />
      </G>
    </>
  );
}

export function ContinuousServo({ shape, view }: DrawingProps<RotorView>): ReactNode {
  return (
    <>
      <ServoBody
        shape={shape}
        colour={MATERIAL.plasticLight}
        caption={view ? `${view.rpm}/min` : "360°"}
      />
      <G transform={`translate(${SHAFT.x} ${SHAFT.y - 6}) rotate(${view?.angle ?? 0})`}>
        <Circle r={27} {...HORN} />
        <Path d={dotsPath(pointRing({ x: 0, y: 0 }, 6, 18), 2.2)} fill={MATERIAL.metalDark} />
        <Path d="M0-25l5 11h-10z" fill={LIGHT_COLOUR.orange} />
        <Circle r={3.5} fill={MATERIAL.metalDark} />
      </G>
    </>
  );
}
