import { type ReactNode, useMemo } from "react";
import { NetGlow } from "@/features/canvas/components/wires/NetGlow";
import { useCanvas } from "@/features/canvas/stores/canvasStore";
import { useProject } from "@/features/projects/stores/projectStore";
import { wireColours } from "@/features/wires/colours";
import { Wires } from "@/features/wires/components/Wires";
import { signalOf } from "@/lib/live/signal";

const LIFTED = signalOf(useCanvas, ({ drag }) => drag?.wireIds);

/** The workbench's wires, as an SVG fragment in canvas units. */
export function WireLayer(): ReactNode {
  const circuit = useProject(({ project }) => project.circuit);
  const faultyId = useCanvas(({ faultyWireId }) => faultyWireId);
  // A faulty wire does not count: a short circuit would paint the supply as ground.
  const colours = useMemo(
    () =>
      wireColours(
        faultyId
          ? { ...circuit, wires: circuit.wires.filter(({ id }) => id !== faultyId) }
          : circuit,
      ),
    [circuit, faultyId],
  );
  return (
    <>
      <NetGlow circuit={circuit} />
      <Wires wires={circuit.wires} colours={colours} faultyId={faultyId} lifted={LIFTED} />
    </>
  );
}
