import type { PirView } from "@uno/simulator/parts/sensors/pir";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { WHITE } from "@/features/parts/drawings/finishes";
import { Glow } from "@/features/parts/kit/Glow";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath, pointRing } from "@/features/parts/kit/paths";
import { Trimmer } from "@/features/parts/kit/Trimmer";

const DOME = { x: 50, y: 38 };
const FACETS_PATH = dotsPath([DOME, ...pointRing(DOME, 6, 11), ...pointRing(DOME, 12, 22)], 5.5);

export function Pir({ shape, view }: DrawingProps<PirView>): ReactNode {
  return (
    <>
      <ModuleBoard width={100} height={100} colour="green" />
      <PinHeader pins={shape.pins} />
      <Plastic x={17} y={5} width={66} height={66} {...WHITE} />
      <Circle
        cx={DOME.x}
        cy={DOME.y}
        r={30}
        fill={view?.motion ? "#ffd9a0" : MATERIAL.silk}
        stroke={MATERIAL.whiteEdge}
      />
      <Path d={FACETS_PATH} fill="none" stroke={MATERIAL.whiteEdge} strokeWidth={0.6} />
      <Glow
        {...DOME}
        radius={46}
        colour={LIGHT_COLOUR.orange}
        brightness={view?.motion ? 0.6 : 0}
      />
      <Trimmer x={17} y={86} colour="#d98a2b" />
      <Trimmer x={83} y={86} colour="#d98a2b" />
    </>
  );
}
