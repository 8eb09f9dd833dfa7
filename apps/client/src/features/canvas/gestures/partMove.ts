import type { Circuit, Point } from "@uno/circuit/model";
import { hangsOn, shiftParts, withRiders } from "@/features/canvas/edits";
import { landingSpots } from "@/features/canvas/geometry/placement";
import { holesUnder, stripsPath } from "@/features/canvas/geometry/strips";
import { FollowingWires } from "@/features/canvas/gestures/followingWires";
import type { Drag } from "@/features/canvas/stores/canvasStore";
import type { DragStep } from "@/features/canvas/stores/dragStepStore";
import { distance } from "@/features/geometry/rect";
import type { ScenePart } from "@/features/geometry/scene";
import { wireColours } from "@/features/wires/colours";
import { linesByColour } from "@/features/wires/outlines";

export interface PartMove {
  drag: Drag;
  following: FollowingWires;
  /** False where the part stays in its spot. */
  moveBy(wanted: Point): boolean;
  /** The circuit with the part where it is now, and its wires as they were. */
  shifted(): Circuit;
  step(): DragStep;
}

/** Works out where a dragged part and its wires lie. It shows and saves nothing. */
export function startMove(circuit: Circuit, moved: ScenePart): PartMove {
  const { part, box } = moved;
  const uids = withRiders(circuit, part.uid);
  const wireIds = circuit.wires.filter((wire) => hangsOn(uids, wire)).map(({ id }) => id);
  const landing = landingSpots(circuit, moved);
  const following = new FollowingWires(circuit, uids, () => performance.now());
  const colours = wireColours(circuit);
  let shift = { x: 0, y: 0 };
  let shifted = circuit;
  return {
    drag: { uids, wireIds, circuit },
    following,
    moveBy(wanted) {
      const spot = landing({ x: box.x + wanted.x, y: box.y + wanted.y });
      const next = { x: spot.x - box.x, y: spot.y - box.y };
      if (distance(next, shift) === 0) return false;
      shift = next;
      shifted = shiftParts(circuit, uids, shift);
      return true;
    },
    shifted: () => shifted,
    step: () => ({
      shift,
      lines: linesByColour(following.stretched(shifted), colours),
      strips: stripsPath(shifted, holesUnder(shifted, part.uid)),
    }),
  };
}
