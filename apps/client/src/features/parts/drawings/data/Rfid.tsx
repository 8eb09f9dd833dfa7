import type { RfidView } from "@uno/simulator/parts/data/rfid";
import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { AT_REST, type DrawingProps } from "@/features/parts/drawing";
import { Chip } from "@/features/parts/kit/Chip";
import { StatusLight } from "@/features/parts/kit/Glow";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath } from "@/features/parts/kit/paths";

const ANTENNA_PATH = "M53 8h84v74h-84zM57 12h76v66h-76z";
const WAVES_PATH =
  "M86 37a12 12 0 0 0 0 16M79 31a21 21 0 0 0 0 28M104 37a12 12 0 0 1 0 16M111 31a21 21 0 0 1 0 28";

export function Rfid({ shape, view }: DrawingProps<RfidView>): ReactNode {
  return (
    <>
      <ModuleBoard x={45} width={100} height={140} holes="none" />
      <PinHeader pins={shape.pins} />
      <Path d={ANTENNA_PATH} fill="none" stroke="#5580b8" strokeWidth={1.6} />
      <Path
        d={WAVES_PATH + dotsPath([{ x: 95, y: 45 }], 2)}
        fill="none"
        stroke={MATERIAL.silk}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Chip x={80} y={92} width={30} height={16} label="RC522" />
      <Rect x={54} y={96} width={18} height={8} rx={4} fill={MATERIAL.metal} />
      <StatusLight x={127} y={100} brightness={Number(view?.powered ?? false)} />
      <G transform={view?.card === 0 ? "translate(75 -8) rotate(8 20 55)" : AT_REST}>
        <Plastic
          x={1}
          y={24}
          width={38}
          height={62}
          radius={4}
          colour={MATERIAL.white}
          edge={MATERIAL.metalDark}
        />
        <Path
          d="M13 49a9 9 0 0 1 0 12M19 45a15 15 0 0 1 0 20M25 41a21 21 0 0 1 0 28"
          fill="none"
          stroke={MATERIAL.metalDark}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </G>
      <G transform={view?.card === 1 ? "translate(-75 -12)" : AT_REST}>
        <Circle cx={170} cy={32} r={9} fill="none" stroke={MATERIAL.metalDark} strokeWidth={1.8} />
        <Path d="M163 38a8 8 0 0 1 14 0l9 19a18 18 0 1 1 -32 0z" fill="#4c94cf" stroke="#2b6192" />
        <Circle cx={170} cy={66} r={11} fill="#74b1e0" />
        <Circle cx={170} cy={41} r={2.2} fill={MATERIAL.hole} />
      </G>
    </>
  );
}
