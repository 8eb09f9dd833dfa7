import type { PinDef } from "@uno/circuit/shape";
import type { BoardView } from "@uno/simulator/snapshot";
import { memo } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { BoardHardware } from "@/features/parts/drawings/basics/BoardHardware";
import { BOARD_LAYOUT } from "@/features/parts/drawings/basics/board-layout";
import { StatusLight } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { BOARD_COLOUR, LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinLabels } from "@/features/parts/kit/PinLabels";
import { Plastic } from "@/features/parts/kit/Plastic";
import { boxesPath, dotsPath } from "@/features/parts/kit/paths";

const OUTLINE =
  "M34 0H284l6 6V51l10 10V190l-10 10v6a4 4 0 0 1-4 4H34a4 4 0 0 1-4-4V4a4 4 0 0 1 4-4z";
const TRACES =
  "M112 68h7l4-4M112 73h10M112 78h7l4 4M96 85v13M104 85v13M124 104h22l13 13M124 110h19l7 7" +
  "M179 119v-14l5-5h74l7-7h7M189 119v-11l4-4h67l6-6h6M199 119v-8l3-3h60l5-5h5" +
  "M55 150v11M70 136h6M105 137h8M96 146v15M121 146v15M250 52h14l8 8M154 153v12l-6 6";
const SCREW_HOLES = [
  { x: 86, y: 10 },
  { x: 291, y: 72 },
  { x: 291, y: 180 },
  { x: 85, y: 200 },
];
const HEADERS = ["digitalHeaderHigh", "digitalHeaderLow", "powerHeader", "analogHeader"] as const;

const LIGHTS = [
  { id: "l", box: BOARD_LAYOUT.ledL, colour: LIGHT_COLOUR.orange },
  { id: "tx", box: BOARD_LAYOUT.ledTx, colour: LIGHT_COLOUR.yellow },
  { id: "rx", box: BOARD_LAYOUT.ledRx, colour: LIGHT_COLOUR.yellow },
  { id: "on", box: BOARD_LAYOUT.ledOn, colour: LIGHT_COLOUR.green },
] as const;

/** The names as the board prints them. */
const PRINTED: Record<string, string> = { D0: "RX 0", D1: "TX 1", NC: "" };

/** All that never changes, so that a blinking light redraws only itself. */
const BoardBody = memo(function BoardBody({ pins }: { pins: PinDef[] }) {
  const printed = pins.map((pin) => ({ ...pin, label: PRINTED[pin.id] ?? pin.label }));
  return (
    <>
      <Path d={OUTLINE} fill={BOARD_COLOUR.teal} stroke="#0a4f59" strokeWidth={1} />
      <Path d={TRACES} fill="none" stroke="#1d828f" strokeWidth={1.2} strokeLinejoin="round" />
      <Path
        d={dotsPath(SCREW_HOLES, 4.6)}
        fill="#0a3940"
        stroke={MATERIAL.metal}
        strokeWidth={1.6}
      />
      <BoardHardware />
      {HEADERS.map((header) => (
        <Plastic key={header} {...BOARD_LAYOUT[header]} radius={1} />
      ))}
      <Path
        d={boxesPath(pins, 4.6)}
        fill={MATERIAL.hole}
        stroke={MATERIAL.plasticLight}
        strokeWidth={0.9}
      />
      <PinLabels pins={printed} inset={8} size={7} />
      <Path d="M136 39H285M168 168H215M225 168H285" stroke={MATERIAL.silk} strokeWidth={0.9} />
      <Label x={285} y={45} size={6.5} anchor="end">
        DIGITAL (PWM ~)
      </Label>
      <Label x={215} y={162} size={6.5} anchor="end">
        POWER
      </Label>
      <Label x={285} y={162} size={6.5} anchor="end">
        ANALOG IN
      </Label>
      <Rect
        x={165}
        y={59}
        width={78}
        height={33}
        rx={16.5}
        fill="none"
        stroke={MATERIAL.silk}
        strokeWidth={1.8}
      />
      <Label x={204} y={75.5} size={26}>
        UNO
      </Label>
      {LIGHTS.map(({ id, box }) => (
        <Label key={id} x={box.x + 10} y={box.y + 5} size={7} anchor="end">
          {id.toUpperCase()}
        </Label>
      ))}
    </>
  );
});

export function Board({ shape, view }: DrawingProps<BoardView>) {
  return (
    <>
      <BoardBody pins={shape.pins} />
      {view?.reset && <Circle cx={55} cy={20} r={6.5} fill={MATERIAL.hole} opacity={0.5} />}
      {LIGHTS.map(({ id, box, colour }) => (
        <StatusLight
          key={id}
          x={box.x + 18}
          y={box.y + 5}
          colour={colour}
          brightness={Number(view?.[id] ?? 0)}
        />
      ))}
    </>
  );
}
