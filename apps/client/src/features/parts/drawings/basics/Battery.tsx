import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { STEEL } from "@/features/parts/drawings/finishes";
import { Label } from "@/features/parts/kit/Label";
import { Legs } from "@/features/parts/kit/Legs";
import { MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";

const TERMINAL = { radius: 2, ...STEEL, y: 8, height: 12 };

export function Battery({ shape }: DrawingProps): ReactNode {
  return (
    <>
      <Legs pins={shape.pins} />
      <Plastic {...TERMINAL} x={12} width={16} />
      <Plastic {...TERMINAL} x={48} width={24} />
      <Path d="M55 9v9M65 9v9" stroke={MATERIAL.metalDark} />
      <Plastic x={1} y={18} width={78} height={121} radius={6} />
      <Path d="M1.4 54V24a5.6 5.6 0 0 1 5.6-5.6h66a5.6 5.6 0 0 1 5.6 5.6v30z" fill="#e0b53e" />
      <Rect x={7} y={24} width={3} height={109} rx={1.5} fill="#fff" opacity={0.14} />
      <Path d="M13 36h14m-7-7v14M53 36h14" stroke={MATERIAL.ink} strokeWidth={3} />
      <Label x={41} y={95} size={34}>
        9V
      </Label>
    </>
  );
}
