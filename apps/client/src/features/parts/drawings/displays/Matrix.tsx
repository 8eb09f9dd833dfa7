import type { MatrixView } from "@uno/simulator/parts/displays/matrix";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { perceived } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath, pointRow } from "@/features/parts/kit/paths";

const DOTS = Array.from({ length: 8 }, (_, row) =>
  pointRow({ x: 11.5, y: 44 + row * 11 }, 8, 11),
).flat();
const DARK_PATH = dotsPath(DOTS, 4.2);

export function Matrix({ shape, view }: DrawingProps<MatrixView>): ReactNode {
  const lit = DOTS.filter((_, dot) => (view?.rows[dot >> 3] ?? 0) & (0x80 >> (dot & 7)));
  return (
    <>
      <ModuleBoard y={10} width={100} height={150} holes="all" />
      <PinHeader pins={shape.pins} />
      <Plastic x={3} y={35.5} width={94} height={94} colour={MATERIAL.hole} />
      <Path d={DARK_PATH} fill="#55575c" />
      <Path
        d={dotsPath(lit, 4.2)}
        fill={LIGHT_COLOUR.red}
        stroke={LIGHT_COLOUR.red}
        strokeWidth={2.4}
        strokeOpacity={0.35}
        opacity={0.55 + 0.45 * perceived(view?.brightness ?? 0)}
      />
      <Label x={50} y={135} size={5}>
        MAX7219
      </Label>
    </>
  );
}
