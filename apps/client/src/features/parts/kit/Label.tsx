import type { Point } from "@uno/circuit/model";
import { memo } from "react";
import { Text } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";
import { asText, Live } from "@/lib/live/Live";
import type { Changing } from "@/lib/live/signal";
import { FONT } from "@/lib/theme/fonts";

/** Of the text's size. */
export const LETTER_WIDTH = 0.6;

interface LabelProps extends Point {
  children: Changing<string>;
  size?: number;
  colour?: string;
  anchor?: "start" | "middle" | "end";
  /** Reads from bottom to top. */
  upright?: boolean;
}

/** Printed text, centred on y. */
export const Label = memo(function Label({
  x,
  y,
  children,
  size = 6,
  colour = MATERIAL.silk,
  anchor = "middle",
  upright = false,
}: LabelProps) {
  return (
    <Live
      as={Text}
      value={children}
      draw={asText}
      x={x}
      y={y + size * 0.36}
      fontFamily={FONT.bold}
      fontSize={size}
      fill={colour}
      textAnchor={anchor}
      transform={upright ? `rotate(-90 ${x} ${y})` : undefined}
    />
  );
});
