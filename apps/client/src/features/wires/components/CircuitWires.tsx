import type { Circuit } from "@uno/circuit/model";
import { type ReactNode, useMemo } from "react";
import { wireColours } from "@/features/wires/colours";
import { Wires } from "@/features/wires/components/Wires";
import { withRoutes } from "@/features/wires/withRoutes";

/** The wires of any circuit, routed if need be, as an SVG fragment in canvas units. */
export function CircuitWires({ circuit }: { circuit: Circuit }): ReactNode {
  const routed = useMemo(() => withRoutes(circuit), [circuit]);
  const colours = useMemo(() => wireColours(routed), [routed]);
  return <Wires wires={routed.wires} colours={colours} />;
}
