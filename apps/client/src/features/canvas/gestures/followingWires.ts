import type { Circuit, Wire } from "@uno/circuit/model";
import { stretch } from "@uno/routing/path";
import { hangsOn } from "@/features/canvas/edits";
import { layoutOf } from "@/features/wires/layout";
import { withLiveRoutes } from "@/features/wires/withRoutes";

/**
 * How long wires are only stretched after routing them took so many ms. It grows steeply: a quick
 * route fits into each frame, and one that would cost a frame waits until the part lies still.
 */
const restAfter = (ms: number): number => 20 * ms ** 2;

/** The first frames of a drag are busy with lifting the part. */
const LIFTING_MS = 100;

/** The wires of dragged parts, from one step to the next. */
export class FollowingWires {
  /** Every wire, as last routed. */
  private routed: Wire[];
  private restUntil: number;

  constructor(
    circuit: Circuit,
    private readonly uids: string[],
    private readonly now: () => number,
  ) {
    this.routed = circuit.wires;
    this.restUntil = now() + LIFTING_MS;
  }

  get mayRoute(): boolean {
    return this.now() >= this.restUntil;
  }

  route(moved: Circuit): Circuit {
    const start = this.now();
    const circuit = withLiveRoutes({ ...moved, wires: this.routed });
    this.routed = circuit.wires;
    this.restUntil = start + restAfter(this.now() - start);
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
