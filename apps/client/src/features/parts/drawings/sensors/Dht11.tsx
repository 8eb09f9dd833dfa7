import type { Dht11View } from "@uno/simulator/parts/sensors/dht11";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { StatusLight } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { boxesPath, pointRow } from "@/features/parts/kit/paths";

const VENTS_PATH = boxesPath(
  [0, 1, 2, 3].flatMap((row) => pointRow({ x: 18, y: 11 + 9 * row }, 4, 8)),
  4.5,
  5.5,
);

export function Dht11({ shape, props, view }: DrawingProps<Dht11View>): ReactNode {
  const { temperature, humidity } = view ?? props;
  return (
    <>
      <ModuleBoard width={60} height={90} colour="black" holes="none" />
      <PinHeader pins={shape.pins} />
      <Plastic x={10} y={3} width={40} height={50} colour="#5aa5d6" edge="#35749e" />
      <Path d={VENTS_PATH} fill="#1f4763" />
      <Label x={30} y={47.5} colour={MATERIAL.hole}>
        DHT11
      </Label>
      <Label x={30} y={59.5} size={7}>{`${temperature}°C ${humidity}%`}</Label>
      <StatusLight x={52} y={76} brightness={Number(view?.powered ?? false)} />
    </>
  );
}
