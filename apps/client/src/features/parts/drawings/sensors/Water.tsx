import type { SensorModuleView } from "@uno/simulator/parts/sensors/modules";
import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { StatusLight } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { boxesPath, pointRow } from "@/features/parts/kit/paths";

const TRACKS_PATH = boxesPath(pointRow({ x: 7.5, y: 46 }, 10, 5), 2.4, 80);
const UNITS_PER_MM = 2;

/** The tracks point up here, so the water comes in from the top. */
export function Water({ shape, props, view }: DrawingProps<SensorModuleView>): ReactNode {
  const depth = view?.value ?? Number(props.depth);
  return (
    <>
      <ModuleBoard width={60} height={140} colour="red" holes="none" />
      <PinHeader pins={shape.pins} />
      <Path d={TRACKS_PATH} fill={MATERIAL.metalLight} />
      {depth > 0 && (
        <Rect width={60} height={6 + depth * UNITS_PER_MM} rx={4} fill="#4fb6e0" opacity={0.65} />
      )}
      <Label x={30} y={96} size={7}>{`${depth} mm`}</Label>
      <StatusLight x={30} y={110} brightness={Number(view?.powered ?? false)} />
    </>
  );
}
