import { type ReactNode, useMemo } from "react";
import { G, Path } from "react-native-svg";
import { previewPath } from "@/features/canvas/geometry/previewPath";
import { useCanvas } from "@/features/canvas/stores/canvasStore";
import { linePath } from "@/features/parts/kit/paths";
import { useProject } from "@/features/projects/stores/projectStore";
import { STROKE, WIRE_WIDTH } from "@/features/wires/strokes";
import { useTheme } from "@/lib/theme/useTheme";

/** It begins with a gap, which leaves the pin's marker in view. */
const DASHES = { strokeDasharray: "4 7", strokeDashoffset: 4 };

/** The wire that is being made, dashed, as an SVG fragment in canvas units. */
export function WirePreview(): ReactNode {
  const { accent } = useTheme();
  const circuit = useProject(({ project }) => project.circuit);
  const from = useCanvas(({ pending }) => pending?.from);
  const toPin = useCanvas(({ pending }) => pending?.toPin);
  const to = useCanvas(({ pending }) => (pending?.toPin ? undefined : pending?.to));
  const d = useMemo(
    () => (from ? linePath(previewPath(circuit, { from, to, toPin })) : ""),
    [circuit, from, to, toPin],
  );
  if (!d) return null;
  return (
    <G>
      <Path d={d} {...STROKE} stroke={accent.contrast} strokeWidth={WIRE_WIDTH + 1.6} {...DASHES} />
      <Path
        d={d}
        {...STROKE}
        stroke={accent[9]}
        strokeWidth={WIRE_WIDTH}
        {...DASHES}
        testID="wire-preview"
      />
    </G>
  );
}
