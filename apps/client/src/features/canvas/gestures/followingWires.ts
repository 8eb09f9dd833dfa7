import type { Circuit, Wire } from "@uno/circuit/model";
import { stretch } from "@uno/routing/path";
import { hangsOn } from "@/features/canvas/edits";
import { layoutOf } from "@/features/wires/layout";
import { withLiveRoutes } from "@/features/wires/withRoutes";

/** Routing may take one part in so many of a move's time. A slow device stretches wires in between. */
const ROUTING_SHARE = 40;

/** The wires of dragged parts, from one step to the next. */
export class FollowingWires {
  /** Every wire, as last routed. */
  private routed: Wire[];
  private restUntil = 0;

  constructor(
    circuit: Circuit,
    private readonly uids: string[],
    private readonly now: () => number,
  ) {
    this.routed = circuit.wires;
  }

  /** How long it is until routing may run again. */
  get wait(): number {
    return Math.max(0, this.restUntil - this.now());
  }

  route(moved: Circuit): Circuit {
    const start = this.now();
    const circuit = withLiveRoutes({ ...moved, wires: this.routed });
    this.routed = circuit.wires;
    this.restUntil = start + (this.now() - start) * ROUTING_SHARE;
    return circuit;
  }

  /** The last routes, drawn out to where the pins are now. */
  stretched(moved: Circuit): Wire[] {
    const { endOf } = layoutOf(moved);
    return this.routed
      .filter((wire) => hangsOn(this.uids, wire))
      .map((wire) => {
        const [from, to] = [endOf(wire.fromPin), endOf(wire.toPin)];
        return from && to && wire.path.length > 1
          ? { ...wire, path: stretch(wire.path, from, to) }
          : wire;
      });
  }
}
