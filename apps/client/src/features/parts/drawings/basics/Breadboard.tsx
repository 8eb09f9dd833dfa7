import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { WHITE } from "@/features/parts/drawings/finishes";
import { Label } from "@/features/parts/kit/Label";
import { Plastic } from "@/features/parts/kit/Plastic";
import { boxesPath } from "@/features/parts/kit/paths";

const PRINT = "#6b675e";
const NUMBERED = /^a(1|\d?[05])$/;
const FIRST_COLUMN = /^[a-j]1$/;

/** A rail's stripe with its sign at both ends. */
function railPath(y: number, signY: number, plus: boolean): string {
  const signs = [9, 321].map((x) => `M${x - 3} ${signY}h6${plus ? "m-3-3v6" : ""}`);
  return `M16 ${y}H314${signs.join("")}`;
}

export function Breadboard({ shape }: DrawingProps): ReactNode {
  const { width, height, pins } = shape;
  return (
    <>
      <Plastic x={0} y={0} width={width} height={height} radius={4} {...WHITE} />
      <Rect x={0.4} y={100} width={width - 0.8} height={10} fill="#dedbd1" />
      <Path d={`M0 32H${width}M0 178H${width}`} stroke="#dedbd1" />
      <Path
        d={railPath(4, 10, true) + railPath(184, 190, true)}
        stroke="#c9766e"
        strokeWidth={1.2}
      />
      <Path
        d={railPath(26, 20, false) + railPath(206, 200, false)}
        stroke="#6f92c2"
        strokeWidth={1.2}
      />
      <Path d={boxesPath(pins, 3.6)} fill="#56544f" stroke="#d9d6cc" strokeWidth={1} />
      {pins
        .filter((pin) => NUMBERED.test(pin.id))
        .flatMap(({ id, x }) =>
          [41, 169].map((y) => (
            <Label key={`${id}-${y}`} x={x} y={y} colour={PRINT}>
              {id.slice(1)}
            </Label>
          )),
        )}
      {pins
        .filter((pin) => FIRST_COLUMN.test(pin.id))
        .map(({ id, y }) => (
          <Label key={id} x={9} y={y} colour={PRINT}>
            {id.slice(0, 1)}
          </Label>
        ))}
    </>
  );
}
