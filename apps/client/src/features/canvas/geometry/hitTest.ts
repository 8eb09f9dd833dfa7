import { BOARD_UID, type Circuit, PITCH, type PinRef, type Point } from "@uno/circuit/model";
import { netsOf } from "@uno/simulator/electronics/nets";
import type { Control } from "@uno/simulator/parts/definition";
import { centreOf, cheapest, contains, distance, grow } from "@/features/geometry/rect";
import {
  hasSockets,
  placedArea,
  type ScenePart,
  type ScenePin,
  sceneOf,
} from "@/features/geometry/scene";
import { wireAt } from "@/features/wires/wireAt";

/** In canvas units: a pointer this close is on the pin itself. */
const SQUARELY = 3;
/** In pixels: how far each kind of pointer reaches, and how well a finger aims. */
const REACH = { finger: 22, mouse: 9 };
const FINGER_ERROR = 8;
/** In pixels: how far a finger may miss a favoured pin. */
const FAVOUR = 16;
/** From this zoom on, neighbouring pins are far enough apart for a finger. */
export const FINGER_SCALE = 2.2;

export interface Probe {
  circuit: Circuit;
  /** In canvas units. */
  point: Point;
  scale: number;
  finger: boolean;
  /** The pins that the wiring assistant rings. */
  favoured?: readonly PinRef[];
}

export type Target = { kind: "part"; uid: string } | { kind: "wire"; id: string };

export interface PinHit {
  pin: ScenePin;
  /** The finger could as well have meant a pin of another net. */
  crowded: boolean;
}

/** What a tap, a drag and a long press would each mean at one point. */
export interface Hit {
  tap: Target | ({ kind: "pin" } & PinHit) | null;
  drag: { kind: "pan" } | { kind: "part"; uid: string } | { kind: "wire"; from: ScenePin };
  hold: Target | null;
  control?: { owner: ScenePart; control: Control };
}

const PAN = { kind: "pan" } as const;
const isLoose = (item: ScenePart): boolean => item.part.uid !== BOARD_UID && !hasSockets(item);
const reachOf = ({ finger, scale }: Probe): number =>
  Math.max(PITCH / 2 + 1, (finger ? REACH.finger : REACH.mouse) / scale);

/** Legs before holes, and no hole that a part's body covers. */
function pinsInReach(probe: Probe): ScenePin[] {
  const reach = reachOf(probe);
  const near = sceneOf(probe.circuit).filter(({ box }) => contains(grow(box, reach), probe.point));
  const bodies = near.filter(isLoose).map(({ box }) => grow(box, -1));
  const pins = near.flatMap((item) =>
    item.pins.filter((pin) => distance(pin, probe.point) <= reach),
  );
  return [
    ...pins.filter(({ hole }) => !hole).reverse(),
    ...pins.filter((pin) => pin.hole && !bodies.some((body) => contains(body, pin))),
  ];
}

/** A finger near a favoured pin means that one, unless it is dead on another. */
function favouredPin(probe: Probe): PinHit | undefined {
  const { point, scale, finger, favoured = [] } = probe;
  if (!finger || favoured.length === 0) return;
  const away = (pin: ScenePin): number => distance(pin, point);
  const pins = pinsInReach(probe);
  const pin = cheapest(
    pins.filter(({ ref }) => favoured.includes(ref)),
    away,
  );
  const isOverruled = pins.some((other) => other !== pin && away(other) <= SQUARELY / 2);
  return pin && away(pin) * scale <= FAVOUR && !isOverruled ? { pin, crowded: false } : undefined;
}

export const nearestPin = (probe: Probe): PinHit | undefined =>
  favouredPin(probe) ?? closestPin(probe);

function closestPin(probe: Probe): PinHit | undefined {
  const { circuit, point, scale, finger } = probe;
  const pins = pinsInReach(probe);
  const pin = cheapest(pins, (candidate) => distance(candidate, point));
  if (!pin) return;
  const gap = distance(pin, point);
  const isRival = (other: ScenePin): boolean =>
    (distance(other, point) - gap) * scale < FINGER_ERROR &&
    !netsOf(circuit).joined(other.ref, pin.ref);
  return { pin, crowded: finger && scale < FINGER_SCALE && gap > SQUARELY && pins.some(isRival) };
}

function partAt({ circuit, point }: Probe, margin: number): ScenePart | undefined {
  const under = sceneOf(circuit)
    .filter((item) => contains(grow(item.box, isLoose(item) ? margin : 0), point))
    .reverse();
  // Boxes overlap where bodies do not, as on a breadboard.
  return cheapest(under.filter(isLoose), ({ box }) => distance(centreOf(box), point)) ?? under[0];
}

function controlAt(owner: ScenePart, point: Point): Control | undefined {
  const touched = (owner.definition.controls ?? []).flatMap((control) => {
    if (!control.area) return [];
    const area = placedArea(owner, control.area);
    const away = distance(centreOf(area), point);
    const inside =
      control.kind === "dial" ? away <= area.width / 2 : contains(grow(area, 3), point);
    return inside ? [{ control, away }] : [];
  });
  return cheapest(touched, ({ away }) => away)?.control;
}

function pinHit(probe: Probe, near: PinHit, owner: ScenePart | undefined): Hit {
  const { pin } = near;
  const gap = distance(pin, probe.point);
  const body = owner && owner.part.uid !== BOARD_UID ? owner : undefined;
  const part = body && ({ kind: "part", uid: body.part.uid } as const);
  // A finger on a small breadboard is always on some hole, yet mostly means to move the whole.
  const holeGrip = probe.finger && probe.scale < FINGER_SCALE ? 1.5 : SQUARELY + 1;
  const grip = pin.hole ? holeGrip : Math.max(PITCH / 2 + 1, reachOf(probe) / 2);
  return {
    tap: { kind: "pin", ...near },
    drag: gap <= grip ? { kind: "wire", from: pin } : (part ?? PAN),
    hold: part && body && isLoose(body) ? part : null,
  };
}

export function hitTest(probe: Probe): Hit {
  const { circuit, point } = probe;
  const reach = reachOf(probe);
  const near = nearestPin(probe);
  const gap = near ? distance(near.pin, point) : Infinity;
  const owner = partAt(probe, Math.min(reach / 3, PITCH / 2));
  if (near && (gap <= SQUARELY || favouredPin(probe))) return pinHit(probe, near, owner);

  const part = owner &&
    owner.part.uid !== BOARD_UID && { kind: "part" as const, uid: owner.part.uid };
  const drag = part || PAN;
  const control = owner && controlAt(owner, point);
  if (control) return { tap: part || null, drag, hold: null, control: { owner, control } };

  if (part && isLoose(owner)) {
    const meansPin = near && !near.pin.hole && gap < 0.6 * distance(centreOf(owner.box), point);
    return meansPin ? pinHit(probe, near, owner) : { tap: part, drag, hold: part };
  }
  // Every wire ends in a pin, and there the pin comes first.
  const wireReach = near ? (near.pin.hole || gap > PITCH ? reach / 4 : 0) : reach * 0.7;
  const wire = wireReach > 0 && wireAt(circuit, point, Math.max(SQUARELY, wireReach));
  if (wire) {
    const target = { kind: "wire", id: wire.id } as const;
    return { tap: target, drag, hold: target };
  }
  if (near && !(near.pin.hole && gap > 0.75 * PITCH)) return pinHit(probe, near, owner);
  return { tap: part || null, drag, hold: part || null };
}
