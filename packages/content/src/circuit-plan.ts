import {
  type Circuit,
  emptyCircuit,
  type PartProps,
  type PinRef,
  type PlacedComponent,
} from "@uno/circuit/model";

export type PlannedPart = Omit<PlacedComponent, "props"> & { props?: PartProps };
export type Place = Pick<PlacedComponent, "x" | "y" | "rotation">;
export type Connection = [from: PinRef, to: PinRef];

/** A circuit as content describes it: the parts around the board, and which pins are joined. */
export interface CircuitPlan {
  parts: PlannedPart[];
  connections: Connection[];
}

/** Adds the board and makes a wire of each connection. The wires are still to be routed. */
export function buildCircuit({ parts, connections }: CircuitPlan): Circuit {
  return {
    components: [
      ...emptyCircuit().components,
      ...parts.map((part) => ({ ...part, props: { ...part.props } })),
    ],
    wires: connections.map(([fromPin, toPin], index) => ({
      id: `w${index + 1}`,
      fromPin,
      toPin,
      path: [],
    })),
  };
}
