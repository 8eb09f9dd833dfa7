import { KEYS, type KeypadView } from "@uno/simulator/parts/controls/keypad";
import type { ReactNode } from "react";
import { G, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { WHITE } from "@/features/parts/drawings/finishes";
import { Label } from "@/features/parts/kit/Label";
import { BOARD_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";

export function Keypad({ shape, view }: DrawingProps<KeypadView>): ReactNode {
  return (
    <>
      <Plastic x={43} y={165} width={84} height={35} {...WHITE} />
      <PinHeader pins={shape.pins} labelColour={MATERIAL.ink} labelSize={7} />
      <Plastic x={1} y={1} width={168} height={168} radius={8} />
      <Rect
        x={6}
        y={6}
        width={158}
        height={158}
        rx={6}
        fill="none"
        stroke={MATERIAL.silk}
        strokeWidth={1.2}
      />
      {KEYS.map(({ label, area }) => {
        const down = view?.pressed.includes(label);
        const colour = /\d/.test(label) ? BOARD_COLOUR.blue : BOARD_COLOUR.red;
        return (
          <G key={label}>
            <Rect {...area} rx={5} fill={down ? MATERIAL.silk : colour} stroke={MATERIAL.silk} />
            <Label
              x={area.x + area.width / 2}
              y={area.y + area.height / 2}
              size={18}
              colour={down ? colour : MATERIAL.silk}
            >
              {label}
            </Label>
          </G>
        );
      })}
    </>
  );
}
