import type { Tm1637View } from "@uno/simulator/parts/displays/tm1637";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath } from "@/features/parts/kit/paths";
import { SegmentDigit } from "@/features/parts/kit/SegmentDigit";

const DIGIT_X = [14, 43, 80, 109];
const COLON_PATH = dotsPath(
  [
    { x: 75.5, y: 23 },
    { x: 74.5, y: 37 },
  ],
  2,
);

export function Tm1637({ shape, view }: DrawingProps<Tm1637View>): ReactNode {
  const segmentsOf = (digit: number) =>
    view &&
    Array.from({ length: 7 }, (_, bit) => ((view.segments[digit] >> bit) & 1) * view.brightness);
  return (
    <>
      <ModuleBoard width={150} height={80} holes="none" />
      <PinHeader pins={shape.pins} />
      <Plastic x={7} y={5} width={136} height={50} colour={MATERIAL.hole} />
      {DIGIT_X.map((x, digit) => (
        <SegmentDigit key={x} x={x} y={11} height={38} segments={segmentsOf(digit)} />
      ))}
      <Path d={COLON_PATH} fill={view?.colon ? LIGHT_COLOUR.red : MATERIAL.plasticLight} />
      <Label x={122} y={68}>
        TM1637
      </Label>
    </>
  );
}
