import type { ReactNode } from "react";
import { DragPath } from "@/features/canvas/components/DragPath";
import { useCanvas } from "@/features/canvas/stores/canvasStore";
import { useProject } from "@/features/projects/stores/projectStore";
import { wireColours } from "@/features/wires/colours";
import { WIRE_PALETTE } from "@/features/wires/palette";
import { strokesOf } from "@/features/wires/strokes";

/** The wires of dragged parts, as an SVG fragment in canvas units. */
export function DraggedWires(): ReactNode {
  const ids = useCanvas(({ drag }) => drag?.wireIds);
  const saved = useProject(({ project }) => project.circuit);
  if (!ids) return null;
  const colours = wireColours(saved);
  return ids.flatMap((id) =>
    strokesOf(WIRE_PALETTE[colours.get(id) ?? "green"], `wire:${id}`).map(
      ({ key, along, paint }) => (
        <DragPath
          key={`${id} ${key}`}
          outline={({ outlines }) => outlines.get(id)?.[along] ?? ""}
          {...paint}
        />
      ),
    ),
  );
}
