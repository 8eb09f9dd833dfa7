import type { SensorModuleView } from "@uno/simulator/parts/sensors/modules";
import type { ReactNode } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Chip } from "@/features/parts/kit/Chip";
import { Glow, StatusLight } from "@/features/parts/kit/Glow";
import { Lead } from "@/features/parts/kit/Legs";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { dotsPath, pointRing } from "@/features/parts/kit/paths";
import { Trimmer } from "@/features/parts/kit/Trimmer";

type ModuleProps = DrawingProps<SensorModuleView>;

/** The board that these modules share: a comparator chip, its screw and two lights. */
function ComparatorBoard({
  shape,
  view,
  top,
  colour,
}: ModuleProps & { top: number; colour: "red" | "blue" }): ReactNode {
  const middle = shape.width / 2;
  const bottom = shape.height - 10;
  return (
    <>
      <ModuleBoard y={top} width={shape.width} height={bottom - top} colour={colour} holes="none" />
      <PinHeader pins={shape.pins} />
      <Trimmer x={middle - 12} y={bottom - 48} />
      <Chip x={middle - 1} y={bottom - 53} width={22} height={10} label="LM393" />
      <StatusLight x={middle - 12} y={bottom - 30} brightness={Number(view?.powered ?? false)} />
      <StatusLight
        x={middle + 12}
        y={bottom - 30}
        colour={LIGHT_COLOUR.yellow}
        brightness={Number(view?.triggered ?? false)}
      />
    </>
  );
}

export function Sound(props: ModuleProps): ReactNode {
  const loudness = props.view?.value ?? Number(props.props.loudness);
  return (
    <>
      <ComparatorBoard {...props} top={22} colour="red" />
      <Glow
        x={25}
        y={24}
        radius={18 + loudness / 5}
        colour={LIGHT_COLOUR.orange}
        brightness={loudness / 100}
      />
      <Circle
        cx={25}
        cy={24}
        r={17}
        fill={MATERIAL.plastic}
        stroke={MATERIAL.metal}
        strokeWidth={3}
      />
      <Path
        d={dotsPath([{ x: 25, y: 24 }, ...pointRing({ x: 25, y: 24 }, 8, 8)], 1.3)}
        fill={MATERIAL.metalDark}
      />
    </>
  );
}

const PRONGS_PATH = "M6 72V14l6-12l6 12v46h14V14l6-12l6 12v58z";

export function Soil(props: ModuleProps): ReactNode {
  const moisture = props.view?.value ?? Number(props.props.moisture);
  return (
    <>
      <Rect width={50} height={46} rx={4} fill="#b99668" />
      <Rect width={50} height={46} rx={4} fill="#3d2917" opacity={moisture / 100} />
      <Path d="M21 70v20M29 70v20" stroke={MATERIAL.plasticEdge} strokeWidth={2.5} />
      <Path
        d={PRONGS_PATH}
        fill={MATERIAL.plastic}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.8}
      />
      <Path d="M12 15v42M38 15v42" stroke={MATERIAL.gold} strokeWidth={8} strokeLinecap="round" />
      <ComparatorBoard {...props} top={88} colour="blue" />
    </>
  );
}

export function IrObstacle(props: ModuleProps): ReactNode {
  const distance = props.view?.value ?? Number(props.props.distance);
  return (
    <>
      <Lead d="M14 36v14M22 36v14M38 36v14M46 36v14" />
      <Rect x={4} y={16 - distance * 0.4} width={52} height={3} rx={1.5} fill={MATERIAL.copper} />
      <Path
        d="M10 40V29a8 8 0 0 1 16 0v11z"
        fill="#dfe8f2"
        stroke={MATERIAL.metalDark}
        strokeWidth={0.8}
      />
      <Path
        d="M34 40V29a8 8 0 0 1 16 0v11z"
        fill={MATERIAL.hole}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.8}
      />
      <ComparatorBoard {...props} top={46} colour="blue" />
    </>
  );
}
