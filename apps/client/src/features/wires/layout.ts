import { type Circuit, type PinRef, type PlacedComponent, splitPinRef } from "@uno/circuit/model";
import { placedBox, placedPin } from "@uno/circuit/shape";
import type { Body, End } from "@uno/routing/scene";
import { definitionOf } from "@uno/simulator/parts/registry";

interface Footprint {
  body: Body;
  ends: Map<string, End>;
}

// A part that has not changed is the same object, so a drag works out only the parts that move.
const footprints = new WeakMap<PlacedComponent, Footprint>();

function footprintOf(part: PlacedComponent): Footprint | undefined {
  const known = footprints.get(part);
  const shape = definitionOf(part.defId)?.shape;
  if (known || !shape) return known;
  const box = placedBox(part, shape);
  const ends = new Map(
    shape.pins.map((pin): [string, End] => {
      const { x, y, exit } = placedPin(part, shape, pin);
      return [pin.id, { x, y, exit, box }];
    }),
  );
  const body = { ...box, flat: shape.sockets, pins: shape.sockets ? [] : [...ends.values()] };
  footprints.set(part, { body, ends });
  return { body, ends };
}

interface Layout {
  bodies: Body[];
  /** Undefined for a pin that does not exist. */
  endOf(ref: PinRef): End | undefined;
}

/** A circuit's parts and pins as the router sees them. */
export function layoutOf({ components }: Circuit): Layout {
  const byUid = new Map(components.map((part) => [part.uid, footprintOf(part)]));
  return {
    bodies: [...byUid.values()].flatMap((footprint) => footprint?.body ?? []),
    endOf(ref) {
      const { uid, pin } = splitPinRef(ref);
      return byUid.get(uid)?.ends.get(pin);
    },
  };
}
