import { type Circuit, type PinRef, splitPinRef } from "@uno/circuit/model";
import { boundsOf, contains, grow } from "@/features/geometry/rect";
import { findPart, hasSockets, type ScenePin, sceneOf } from "@/features/geometry/scene";
import { roundedBoxPath } from "@/features/parts/kit/paths";

const RIM = 4.5;

/** The holes that are one piece of metal with this one. */
function stripOf(circuit: Circuit, hole: PinRef): ScenePin[] {
  const { uid, pin } = splitPinRef(hole);
  const owner = findPart(circuit, uid);
  const ids = owner?.definition.shape.joined?.find((group) => group.includes(pin)) ?? [];
  return owner?.pins.filter(({ id, hole }) => hole && ids.includes(id)) ?? [];
}

/** The holes that a part's legs lie on. */
export function holesUnder(circuit: Circuit, uid: string): PinRef[] {
  const legs = findPart(circuit, uid)?.pins.filter(({ hole }) => !hole) ?? [];
  const boards = sceneOf(circuit).filter(hasSockets);
  return legs.flatMap((leg) =>
    boards
      .filter(({ box }) => contains(box, leg))
      .flatMap(({ pins }) => pins.find(({ x, y }) => x === leg.x && y === leg.y)?.ref ?? []),
  );
}

/** An SVG path around the strips of these holes. Other pins add nothing. */
export function stripsPath(circuit: Circuit, holes: PinRef[]): string {
  const strips = holes.map((hole) => stripOf(circuit, hole)).filter(({ length }) => length > 0);
  const outlines = strips.map((strip) => roundedBoxPath(grow(boundsOf(strip), RIM), RIM));
  return [...new Set(outlines)].join("");
}
