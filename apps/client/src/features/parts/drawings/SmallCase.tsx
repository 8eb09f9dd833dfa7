import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";

/** The half-round black case of a small transistor or sensor, known as TO-92. */
export function SmallCase(): ReactNode {
  return (
    <>
      <Path
        d="M5 11a15 9 0 0 1 30 0z"
        fill={MATERIAL.plasticLight}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.7}
      />
      <Plastic x={5} y={10} width={30} height={22} radius={1} />
    </>
  );
}
