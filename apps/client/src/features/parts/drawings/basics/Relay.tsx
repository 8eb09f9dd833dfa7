import type { RelayView } from "@uno/simulator/parts/basics/relay";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { GREEN } from "@/features/parts/drawings/finishes";
import { StatusLight } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { Legs } from "@/features/parts/kit/Legs";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { behindPin, dotsPath, pointRow } from "@/features/parts/kit/paths";

const CONTACTS = [...pointRow({ x: 26, y: 78 }, 2, 28), { x: 40, y: 100 }];

export function Relay({ shape, view }: DrawingProps<RelayView>): ReactNode {
  const terminals = shape.pins.filter((pin) => pin.exit === "up");
  const screws = terminals.map((pin) => behindPin(pin, 20));
  return (
    <>
      <Legs pins={terminals} />
      <ModuleBoard y={6} width={80} height={144} colour="black" holes="none" />
      <Plastic x={9} y={8} width={62} height={24} {...GREEN} />
      <Path
        d={dotsPath(screws, 6.5)}
        fill={MATERIAL.metal}
        stroke={MATERIAL.metalDark}
        strokeWidth={0.8}
      />
      <Path
        d={screws.map(({ x, y }) => `M${x - 4} ${y + 4}l8-8`).join("")}
        stroke={MATERIAL.ink}
        strokeWidth={1.4}
      />
      {terminals.map((pin) => (
        <Label key={pin.id} x={pin.x} y={39} size={7}>
          {pin.label}
        </Label>
      ))}
      <Plastic x={10} y={46} width={60} height={76} colour="#2f68ad" edge="#1f477a" />
      <Label x={40} y={54} size={6}>
        SRD-05VDC
      </Label>
      <Path
        d={`M20 64v14h6M60 64v14h-6M40 114v-14L${view?.on ? 52 : 28} 80`}
        fill="none"
        stroke={MATERIAL.silk}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Path d={dotsPath(CONTACTS, 2.6)} fill={MATERIAL.silk} />
      <StatusLight x={66} y={134} brightness={view?.on ? 1 : 0} />
      <PinHeader pins={shape.pins.filter((pin) => pin.exit === "down")} labelSize={8} />
    </>
  );
}
