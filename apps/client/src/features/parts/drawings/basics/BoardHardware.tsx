import type { Point } from "@uno/circuit/model";
import type { Rect as Box } from "@uno/circuit/shape";
import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { BOARD_LAYOUT } from "@/features/parts/drawings/basics/board-layout";
import { Label } from "@/features/parts/kit/Label";
import { MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";
import { boxesPath, dotsPath, pointRow } from "@/features/parts/kit/paths";

const STEEL = { fill: MATERIAL.metal, stroke: MATERIAL.metalDark, strokeWidth: 0.7 };

const SMALL_PARTS: Point[] = [
  ...pointRow({ x: 80, y: 126 }, 3, 0, 9),
  ...pointRow({ x: 131, y: 102 }, 2, 0, 9),
  ...pointRow({ x: 118, y: 133 }, 2, 0, 9),
  { x: 78, y: 54 },
  { x: 78, y: 74 },
  { x: 168, y: 109 },
  { x: 236, y: 109 },
];

const at = ({ x, y }: Box) => `translate(${x} ${y})`;

function Connectors(): ReactNode {
  return (
    <>
      <G transform={at(BOARD_LAYOUT.usb)}>
        <Path d="M44-3h12v52H44z" fill={MATERIAL.metalDark} />
        <Rect width={64} height={46} rx={2} {...STEEL} />
        <Path d="M7 2h55v9H7z" fill={MATERIAL.metalLight} />
        <Path
          d="M6 0v46M14 15h14v4H14zM14 29h14v4H14z"
          stroke={MATERIAL.metalDark}
          strokeWidth={0.7}
          fill="none"
        />
        <Label x={46} y={24} size={8} colour={MATERIAL.ink}>
          USB
        </Label>
      </G>
      <G transform={at(BOARD_LAYOUT.powerJack)}>
        <Plastic x={10} y={2} width={46} height={32} />
        <Rect x={14} y={8} width={39} height={7} rx={3.5} fill={MATERIAL.plasticLight} />
        <Plastic x={0} y={0} width={13} height={36} />
      </G>
      <G transform={at(BOARD_LAYOUT.icsp)}>
        <Plastic x={0} y={0} width={20} height={30} />
        <Path
          d={boxesPath(
            [5, 15].flatMap((x) => pointRow({ x, y: 5 }, 3, 0, 10)),
            3,
          )}
          fill={MATERIAL.gold}
        />
        <Label x={-6} y={15} size={5.5} upright>
          ICSP
        </Label>
      </G>
      <G transform={at(BOARD_LAYOUT.resetButton)}>
        <Rect x={2} y={1} width={22} height={22} rx={2.5} {...STEEL} />
        <Circle cx={13} cy={12} r={6.5} fill="#9a5b3c" stroke="#63381f" strokeWidth={0.8} />
        <Label x={31} y={13} size={5.5} upright>
          RESET
        </Label>
      </G>
    </>
  );
}

function Chips(): ReactNode {
  const legs = pointRow({ x: 6, y: 17 }, 14, 10);
  return (
    <>
      <G transform={at(BOARD_LAYOUT.microcontroller)}>
        <Rect width={142} height={34} rx={1.5} fill={MATERIAL.hole} />
        <Path d={boxesPath(legs, 4.5, 31)} fill={MATERIAL.metal} />
        <Plastic x={1} y={5} width={140} height={24} />
        <Path d="M141 13a4 4 0 0 0 0 8zM130 9a1.6 1.6 0 1 0 .1 0z" fill={MATERIAL.plasticEdge} />
        <Label x={68} y={17} size={9} colour={MATERIAL.metal}>
          ATMEGA328P
        </Label>
      </G>
      <G transform={at(BOARD_LAYOUT.usbChip)}>
        <Path
          d={
            boxesPath(pointRow({ x: 4.5, y: 12 }, 6, 3), 1.3, 24) +
            boxesPath(pointRow({ x: 12, y: 4.5 }, 6, 0, 3), 24, 1.3)
          }
          fill={MATERIAL.metal}
        />
        <Plastic x={2} y={2} width={20} height={20} radius={1} />
        <Label x={12} y={12} size={5} colour={MATERIAL.metal}>
          16U2
        </Label>
      </G>
      <G transform={at(BOARD_LAYOUT.regulator)}>
        <Path
          d={`M0 6h9v16H0z${boxesPath(pointRow({ x: 25, y: 5 }, 3, 0, 9), 10, 3)}`}
          fill={MATERIAL.metal}
        />
        <Plastic x={7} y={0} width={15} height={28} radius={1} />
      </G>
      <Path d={boxesPath(pointRow({ x: 93, y: 137 }, 4, 3), 1.3, 18)} fill={MATERIAL.metal} />
      <Plastic x={90} y={131} width={15} height={12} radius={1} />
    </>
  );
}

function Passives(): ReactNode {
  const cans = pointRow({ x: 11.5, y: 12 }, 2, 25);
  return (
    <>
      <Path d={boxesPath(SMALL_PARTS, 9, 3.6)} fill={MATERIAL.metal} />
      <Path d={boxesPath(SMALL_PARTS, 5, 4)} fill="#a98c62" />
      <Rect x={44} y={96} width={19} height={12} rx={1} fill={MATERIAL.gold} />
      <G transform={at(BOARD_LAYOUT.crystal)}>
        <Rect width={44} height={18} rx={9} {...STEEL} />
        <Rect x={2.5} y={2.5} width={39} height={13} rx={6.5} fill={MATERIAL.metalLight} />
        <Label x={22} y={9} size={6.5} colour={MATERIAL.ink}>
          16.000
        </Label>
      </G>
      <G transform={at(BOARD_LAYOUT.capacitors)}>
        <Path d={boxesPath(cans, 23)} fill={MATERIAL.plastic} />
        <Path d={dotsPath(cans, 10.5)} {...STEEL} fill={MATERIAL.metalLight} />
        <Path
          d={cans.map(({ x, y }) => `M${x - 8.5} ${y - 6}a10.4 10.4 0 0 1 17 0z`).join("")}
          fill={MATERIAL.plastic}
        />
        {cans.map((can) => (
          <Label key={can.x} x={can.x} y={14} size={6} colour={MATERIAL.ink}>
            47
          </Label>
        ))}
      </G>
    </>
  );
}

/** Everything that is soldered onto the Uno, but for its pin headers and lights. */
export function BoardHardware(): ReactNode {
  return (
    <>
      <Passives />
      <Chips />
      <Connectors />
    </>
  );
}
