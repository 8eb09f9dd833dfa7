import {
  BOARD_UID,
  type Circuit,
  PITCH,
  type PinRef,
  type PlacedComponent,
  type Point,
  pinRef,
  uidOf,
} from "@uno/circuit/model";
import { type PinDef, placedBox, placedPin, placedPoint, type Rect } from "@uno/circuit/shape";
import type { PartDefinition } from "@uno/simulator/parts/definition";
import { definitionOf } from "@uno/simulator/parts/registry";
import { boundsOf, cheapest, clamp, grow } from "@/features/geometry/rect";

/** Room around the parts for wires that are still to come. */
const WIRE_ROOM = 24;

export interface ScenePin extends PinDef {
  ref: PinRef;
  hole: boolean;
}

/** A part with its box and pins where they lie on the canvas. */
export interface ScenePart {
  part: PlacedComponent;
  definition: PartDefinition;
  box: Rect;
  pins: ScenePin[];
}

const laidOut = new WeakMap<PlacedComponent, ScenePart>();

/** Keeps its identity for as long as the part does. */
export function layOut(part: PlacedComponent): ScenePart | undefined {
  const definition = definitionOf(part.defId);
  if (!definition || laidOut.has(part)) return laidOut.get(part);
  const { shape } = definition;
  const pins = shape.pins.map((pin) => ({
    ...placedPin(part, shape, pin),
    ref: pinRef(part.uid, pin.id),
    hole: shape.sockets ?? false,
  }));
  laidOut.set(part, { part, definition, box: placedBox(part, shape), pins });
  return laidOut.get(part);
}

export const sceneOf = ({ components }: Circuit): ScenePart[] =>
  components.flatMap((part) => layOut(part) ?? []);

export const hasSockets = ({ definition }: ScenePart): boolean => definition.shape.sockets ?? false;

export function findPart({ components }: Circuit, uid: string): ScenePart | undefined {
  const part = components.find((candidate) => candidate.uid === uid);
  return part && layOut(part);
}

export const findPin = (circuit: Circuit, ref: PinRef): ScenePin | undefined =>
  findPart(circuit, uidOf(ref))?.pins.find((pin) => pin.ref === ref);

/** Where an area of the unrotated part lies on the canvas. */
export function placedArea({ part, definition: { shape } }: ScenePart, area: Rect): Rect {
  const corners = [area, { x: area.x + area.width, y: area.y + area.height }];
  return boundsOf(corners.map((corner) => placedPoint(part, shape, corner)));
}

/** Wires that leave a part downwards mostly turn round, each in a lane of its own. */
function withWireRoom({ box, pins, part }: ScenePart): Rect {
  const lanes = part.uid === BOARD_UID ? 0 : pins.filter(({ exit }) => exit === "down").length;
  const room = grow(box, WIRE_ROOM);
  return { ...room, height: room.height + clamp(lanes - 1, 0, 3) * PITCH };
}

export const circuitBounds = (circuit: Circuit): Rect =>
  boundsOf([
    ...sceneOf(circuit).map(withWireRoom),
    ...circuit.wires
      .filter(({ path }) => path.length > 0)
      .map(({ path }) => grow(boundsOf(path), 8)),
  ]);

/** The next pin of the same part in a direction, with a liking for the same row or column. */
export function pinToward(circuit: Circuit, ref: PinRef, way: Point): ScenePin | undefined {
  const pins = findPart(circuit, uidOf(ref))?.pins ?? [];
  const from = pins.find((pin) => pin.ref === ref);
  if (!from) return;
  return cheapest(pins, ({ x, y }) => {
    const ahead = (x - from.x) * way.x + (y - from.y) * way.y;
    const aside = Math.abs((x - from.x) * way.y + (y - from.y) * way.x);
    return ahead > 0 ? ahead + 4 * aside : Infinity;
  });
}
