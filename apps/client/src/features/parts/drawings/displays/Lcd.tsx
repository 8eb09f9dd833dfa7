import type { Point } from "@uno/circuit/model";
import { GLYPH_WIDTH } from "@uno/simulator/parts/displays/dot-font";
import { LCD_COLUMNS } from "@uno/simulator/parts/displays/hd44780";
import type { LcdView } from "@uno/simulator/parts/displays/lcd";
import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Chip } from "@/features/parts/kit/Chip";
import { perceived } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { boxesPath } from "@/features/parts/kit/paths";
import { Trimmer } from "@/features/parts/kit/Trimmer";

const DOT = { width: 2.4, height: 3 };
const GLASS = { x: 14, y: 43, width: 232, height: 60, rx: 2 };
const INK = "#14230b";

const cellCorner = (cell: number): Point => ({
  x: 19 + (cell % LCD_COLUMNS) * 14,
  y: 47 + Math.floor(cell / LCD_COLUMNS) * 28,
});

const CELLS_PATH = Array.from({ length: 2 * LCD_COLUMNS }, (_, cell) => {
  const { x, y } = cellCorner(cell);
  return `M${x} ${y}h12v24h-12z`;
}).join("");

function litDots(cells: string[]): Point[] {
  const dots: Point[] = [];
  cells.forEach((rows, cell) => {
    const { x, y } = cellCorner(cell);
    [...rows].forEach((digit, row) => {
      for (let column = 0; column < GLYPH_WIDTH; column++) {
        if (Number.parseInt(digit, 32) & (0x10 >> column)) {
          dots.push({ x: x + (column + 0.5) * DOT.width, y: y + (row + 0.5) * DOT.height });
        }
      }
    });
  });
  return dots;
}

export function Lcd({ shape, view }: DrawingProps<LcdView>): ReactNode {
  return (
    <>
      <ModuleBoard y={10} width={shape.width} height={110} colour="green" />
      <PinHeader pins={shape.pins} />
      <Plastic x={5} y={34} width={250} height={78} radius={3} />
      <Rect {...GLASS} fill="#7f9450" />
      <Rect {...GLASS} fill="#bfe04a" opacity={perceived(view?.backlight ?? 0)} />
      <Path d={CELLS_PATH} fill={INK} opacity={0.09} />
      {view && (
        <Path d={boxesPath(litDots(view.cells), 2.2, 2.75)} fill={INK} opacity={view.contrast} />
      )}
    </>
  );
}

/** The backpack sits behind the real display. Here it peeps out beside the pins. */
export function LcdI2c(props: DrawingProps<LcdView>): ReactNode {
  return (
    <>
      <Lcd {...props} />
      <ModuleBoard x={64} y={4} width={130} height={28} colour="black" holes="none" />
      <Chip x={74} y={13} width={42} height={11} label="PCF8574" />
      <Trimmer x={131} y={18} />
      <Label x={167} y={18} size={7}>
        I2C 0x27
      </Label>
    </>
  );
}
