import type { OledView } from "@uno/simulator/parts/displays/oled";
import { OLED_HEIGHT, OLED_WIDTH } from "@uno/simulator/parts/displays/ssd1306";
import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";

const SCREEN = { x: 11, y: 38, width: OLED_WIDTH, height: OLED_HEIGHT };

/** One box for each run of lit pixels. */
function pixelsPath(rows: string[]): string {
  const height = OLED_HEIGHT / rows.length;
  let path = "";
  rows.forEach((row, y) => {
    for (const { 0: run, index } of row.matchAll(/1+/g)) {
      path += `M${SCREEN.x + index} ${SCREEN.y + y * height}h${run.length}v${height}h${-run.length}z`;
    }
  });
  return path;
}

export function Oled({ shape, view }: DrawingProps<OledView>): ReactNode {
  return (
    <>
      <ModuleBoard y={10} width={150} height={110} />
      <PinHeader pins={shape.pins} />
      <Plastic x={5} y={33} width={140} height={78} radius={1} colour="#1b1d22" />
      <Rect {...SCREEN} fill="#050608" />
      <Rect x={55} y={107} width={40} height={13} fill={MATERIAL.copper} />
      <Label x={118} y={24}>
        0x3C
      </Label>
      {view && <Path d={pixelsPath(view.rows)} fill="#d6f3ff" opacity={view.brightness} />}
    </>
  );
}
