import { type LightsView, SEGMENTS } from "@uno/simulator/parts/light/led-groups";
import type { ReactNode } from "react";
import type { DrawingProps } from "@/features/parts/drawing";
import { Legs } from "@/features/parts/kit/Legs";
import { MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";
import { pointRow } from "@/features/parts/kit/paths";
import { SegmentDigit } from "@/features/parts/kit/SegmentDigit";

const DIGIT_PITCH = 44;

/** As many digits as its width holds. */
export function SegmentDisplay({ shape, view }: DrawingProps<LightsView>): ReactNode {
  const digits = Math.floor(shape.width / DIGIT_PITCH);
  const left = (shape.width - digits * DIGIT_PITCH) / 2 + 4;
  return (
    <>
      <Legs pins={shape.pins} length={8} />
      <Plastic x={3} y={7} width={shape.width - 6} height={66} colour={MATERIAL.hole} />
      {pointRow({ x: left, y: 15 }, digits, DIGIT_PITCH).map((corner, digit) => (
        <SegmentDigit
          key={corner.x}
          {...corner}
          height={50}
          segments={view?.lights.slice(digit * SEGMENTS.length, (digit + 1) * SEGMENTS.length)}
        />
      ))}
    </>
  );
}
