import type { Point } from "@uno/circuit/model";
import { Text } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";

interface LabelProps extends Point {
  children: string;
  size?: number;
  colour?: string;
  anchor?: "start" | "middle" | "end";
  /** Reads from bottom to top. */
  upright?: boolean;
}

/** Printed text, centred on y. Each letter is 0.6 of its size wide. */
export function Label({
  x,
  y,
  children,
  size = 6,
  colour = MATERIAL.silk,
  anchor = "middle",
  upright = false,
}: LabelProps) {
  return (
    <Text
      x={x}
      y={y + size * 0.36}
      fontFamily="JetBrainsMono_700Bold"
      fontSize={size}
      fill={colour}
      textAnchor={anchor}
      transform={upright ? `rotate(-90 ${x} ${y})` : undefined}
    >
      {children}
    </Text>
  );
}
