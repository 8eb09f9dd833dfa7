import type { IrReceiverView } from "@uno/simulator/parts/data/ir-receiver";
import { REMOTE_KEYS } from "@uno/simulator/parts/data/remote";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { STEEL } from "@/features/parts/drawings/finishes";
import { StatusLight } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { Lead } from "@/features/parts/kit/Legs";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath } from "@/features/parts/kit/paths";

const KEYS = REMOTE_KEYS.map(({ id, label, area }) => ({
  id,
  label,
  x: area.x + area.width / 2,
  y: area.y + area.height / 2,
}));
const KEY_RADIUS = 10;
const KEYS_PATH = dotsPath(KEYS, KEY_RADIUS);

export function IrReceiver({ shape, view }: DrawingProps<IrReceiverView>): ReactNode {
  const sent = KEYS.filter((key) => key.id === view?.sending);
  return (
    <>
      <ModuleBoard x={6} y={122} width={48} height={58} colour="black" holes="none" />
      <PinHeader pins={shape.pins} />
      <Lead d="M23 120v14M30 120v14M37 120v14" />
      <Plastic x={17} y={96} width={26} height={28} {...STEEL} />
      <Circle cx={30} cy={110} r={9} fill={MATERIAL.hole} />
      <Path d="M21 101l18 18M39 101l-18 18" stroke={MATERIAL.metal} strokeWidth={1.6} />
      <StatusLight x={30} y={147} colour={LIGHT_COLOUR.orange} brightness={sent.length} />
      <Plastic x={70} y={1} width={80} height={183} radius={9} />
      <Path d={KEYS_PATH} fill={MATERIAL.white} />
      <Path d={dotsPath(sent, KEY_RADIUS)} fill={LIGHT_COLOUR.orange} />
      {KEYS.map(({ id, label, x, y }) => (
        <Label key={id} x={x} y={y} size={label.length > 1 ? 9 : 12} colour={MATERIAL.ink}>
          {label}
        </Label>
      ))}
    </>
  );
}
