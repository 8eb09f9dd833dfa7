import type { Rect as Box } from "@uno/circuit/shape";
import { Rect } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";

interface PlasticProps extends Box {
  radius?: number;
  colour?: string;
  edge?: string;
}

/** An outlined housing, black unless told otherwise. */
export function Plastic({
  radius = 2,
  colour = MATERIAL.plastic,
  edge = MATERIAL.plasticEdge,
  ...box
}: PlasticProps) {
  return <Rect {...box} rx={radius} fill={colour} stroke={edge} strokeWidth={0.7} />;
}
