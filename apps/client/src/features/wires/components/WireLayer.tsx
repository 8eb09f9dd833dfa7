import { type ReactNode, useMemo } from "react";
import { useShownCircuit } from "@/features/canvas/stores/canvasStore";
import { useFaultyWireId } from "@/features/faults/stores/faultStore";
import { useProject } from "@/features/projects/stores/projectStore";
import { wireColours } from "@/features/wires/colours";
import { NetGlow } from "@/features/wires/components/NetGlow";
import { Wires } from "@/features/wires/components/Wires";

/** The workbench's wires, as an SVG fragment in canvas units. */
export function WireLayer(): ReactNode {
  const shown = useShownCircuit();
  // Colours come from the saved circuit, so they hold still while legs pass over holes.
  const saved = useProject(({ project }) => project.circuit);
  const faultyId = useFaultyWireId();
  // Nor does a faulty wire count: a short circuit would paint the supply as ground.
  const colours = useMemo(
    () =>
      wireColours(
        faultyId ? { ...saved, wires: saved.wires.filter(({ id }) => id !== faultyId) } : saved,
      ),
    [saved, faultyId],
  );
  return (
    <>
      <NetGlow circuit={shown} />
      <Wires wires={shown.wires} colours={colours} faultyId={faultyId} withTestIds />
    </>
  );
}
