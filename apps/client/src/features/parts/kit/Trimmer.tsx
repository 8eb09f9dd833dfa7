import type { Point } from "@uno/circuit/model";
import { Circle, Path } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";

/** The little screw with which a module's sensitivity is set. */
export function Trimmer({ x, y, colour = "#3f6fb5" }: Point & { colour?: string }) {
  return (
    <>
      <Plastic x={x - 7} y={y - 7} width={14} height={14} radius={1} colour={colour} />
      <Circle cx={x} cy={y} r={4.5} fill={MATERIAL.white} />
      <Path d={`M${x - 3} ${y}h6M${x} ${y - 3}v6`} stroke={MATERIAL.metalDark} strokeWidth={1.2} />
    </>
  );
}
