import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { DragPath } from "@/features/canvas/components/DragPath";
import { stripsPath } from "@/features/canvas/geometry/strips";
import { useCanvas, useShownCircuit } from "@/features/canvas/stores/canvasStore";
import { useTheme } from "@/lib/theme/useTheme";

/** The strip of a hole that is pointed at, or those that a dragged part would plug into. */
export function Strips(): ReactNode {
  const { accent } = useTheme();
  const circuit = useShownCircuit();
  const hovered = useCanvas((state) => state.touched ?? state.hovered);
  const started = useCanvas(({ pending }) => pending?.from);
  const paint = { fill: accent[10], fillOpacity: 0.25, stroke: accent[10], strokeWidth: 1.5 };
  const holes = [hovered, started].flatMap((hole) => hole ?? []);
  const d = stripsPath(circuit, holes);
  return (
    <>
      {d !== "" && <Path d={d} {...paint} />}
      <DragPath outline={({ strips }) => strips} {...paint} />
    </>
  );
}
