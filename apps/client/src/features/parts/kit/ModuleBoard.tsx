import { memo } from "react";
import { Path, Rect } from "react-native-svg";
import { BOARD_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { dotsPath } from "@/features/parts/kit/paths";

const HOLE_INSET = 6;

interface ModuleBoardProps {
  x?: number;
  y?: number;
  width: number;
  height: number;
  colour?: keyof typeof BOARD_COLOUR;
  /** Which corners have a screw hole. */
  holes?: "all" | "top" | "none";
}

/** The small circuit board that a module is built on. */
export const ModuleBoard = memo(function ModuleBoard({
  x = 0,
  y = 0,
  width,
  height,
  colour = "blue",
  holes = "top",
}: ModuleBoardProps) {
  const rows = { all: [HOLE_INSET, height - HOLE_INSET], top: [HOLE_INSET], none: [] }[holes];
  const corners = rows.flatMap((row) =>
    [HOLE_INSET, width - HOLE_INSET].map((column) => ({ x: x + column, y: y + row })),
  );
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={4}
        fill={BOARD_COLOUR[colour]}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.8}
      />
      {corners.length > 0 && (
        <Path
          d={dotsPath(corners, 2.6)}
          fill={MATERIAL.hole}
          stroke={MATERIAL.metal}
          strokeWidth={1.2}
        />
      )}
    </>
  );
});
