import {
  BOARD_UID,
  type Circuit,
  type PinRef,
  type Point,
  pinRef,
  splitPinRef,
  type Wire,
} from "@uno/circuit/model";
import { placedBox, placedPoint } from "@uno/circuit/shape";
import type { Exercise } from "@uno/content/tutorial/exercise";
import { matchWiring, type WiringMatch } from "@uno/simulator/checking/match-wiring";
import type { Roles } from "@uno/simulator/checking/roles";
import { netsOf } from "@uno/simulator/electronics/nets";
import { definitionOf } from "@uno/simulator/parts/registry";

/** Two pins that are joined but should not be. Without a wire, the breadboard joins them. */
export interface Stray {
  pins: [PinRef, PinRef];
  wireId?: string;
}

/** How far a circuit has come on the way to an exercise's. */
export interface Survey {
  match: WiringMatch;
  stray: Stray | null;
}

interface Socket extends Point {
  ref: PinRef;
  isHole: boolean;
}

const shapesIn = ({ components }: Circuit) =>
  components.flatMap((part) => {
    const shape = definitionOf(part.defId)?.shape;
    return shape ? [{ part, shape }] : [];
  });

function matchOf({ steps }: Exercise, circuit: Circuit): WiringMatch {
  const roles: Roles = {};
  for (const { part } of steps) if (part) roles[part.role] = part;
  return matchWiring(
    circuit,
    roles,
    steps.flatMap(({ nextWire }) => nextWire ?? []),
  );
}

/** Among the board and the parts that play a role. Whatever else the learner builds is theirs. */
function wrongJoins(circuit: Circuit, match: WiringMatch): Stray["pins"][] {
  const uids = [BOARD_UID, ...Object.values(match.parts).map(({ uid }) => uid)];
  const cast = shapesIn(circuit).filter(
    ({ part, shape }) => uids.includes(part.uid) && !shape.sockets,
  );
  const wanted = netsOf({
    components: cast.map(({ part }) => part),
    wires: match.rules.flatMap(({ from, to }): Wire[] =>
      from && to ? [{ id: from, fromPin: from, toPin: to, path: [] }] : [],
    ),
  });
  const nets = netsOf(circuit);
  const pins = cast
    .flatMap(({ part, shape }) => shape.pins.map(({ id }) => pinRef(part.uid, id)))
    .filter((pin) => nets.isConnected(pin));
  return pins.flatMap((a, index) =>
    pins
      .slice(0, index)
      .filter((b) => nets.joined(a, b) && !wanted.joined(a, b))
      .map((b): Stray["pins"] => [b, a]),
  );
}

const heldRules = ({ rules }: WiringMatch): number => rules.filter(({ holds }) => holds).length;

/** Blames the newest wire in a wrong join that no right join depends on. */
function findStray(exercise: Exercise, circuit: Circuit, match: WiringMatch): Stray | null {
  const joins = wrongJoins(circuit, match);
  if (joins.length === 0) return null;
  const links = joins.flatMap(([a, b]) => netsOf(circuit).chainsFrom(a)(b));
  const suspects = circuit.wires
    .filter((_, index) => links.some(({ wire }) => wire === index))
    .reverse();
  const isNeedless = (suspect: Wire): boolean => {
    const wires = circuit.wires.filter((wire) => wire !== suspect);
    return heldRules(matchOf(exercise, { ...circuit, wires })) >= heldRules(match);
  };
  const wire: Wire | undefined = suspects.find(isNeedless) ?? suspects[0];
  return wire ? { pins: [wire.fromPin, wire.toPin], wireId: wire.id } : { pins: joins[0] };
}

let latest: { exercise: Exercise; circuit: Circuit; survey: Survey } | undefined;

/** It is asked for with every frame of a run, so the last answer is kept. */
export function surveyOf(exercise: Exercise, circuit: Circuit): Survey {
  if (latest?.exercise !== exercise || latest.circuit !== circuit) {
    const match = matchOf(exercise, circuit);
    latest = { exercise, circuit, survey: { match, stray: findStray(exercise, circuit, match) } };
  }
  return latest.survey;
}

/** Where a wire can reach this pin: any free hole on its net, or else the same metal of its part. */
function socketsFor(circuit: Circuit, ref: PinRef): Socket[] {
  const nets = netsOf(circuit);
  const placed = shapesIn(circuit);
  const covers = placed.flatMap(({ part, shape }) => (shape.sockets ? [] : placedBox(part, shape)));
  const taken = circuit.wires.flatMap(({ fromPin, toPin }) => [fromPin, toPin]);
  const isCovered = ({ x, y }: Point): boolean =>
    covers.some(
      (box) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height,
    );
  const onNet = placed.flatMap(({ part, shape }) =>
    shape.pins
      .filter(({ id }) => nets.joined(ref, pinRef(part.uid, id)))
      .map((pin) => ({
        ...placedPoint(part, shape, pin),
        ref: pinRef(part.uid, pin.id),
        isHole: shape.sockets ?? false,
      })),
  );
  const free = onNet.filter((socket) => !taken.includes(socket.ref));
  const holes = free.filter((socket) => socket.isHole && !isCovered(socket));
  if (holes.length > 0) return holes;
  const { uid, pin } = splitPinRef(ref);
  const { pins = [], joined = [] } = placed.find(({ part }) => part.uid === uid)?.shape ?? {};
  const labelOf = (id: string) => pins.find((it) => it.id === id)?.label;
  // IOREF is the same metal as 5V, but would not be the pin that the reason speaks of.
  const twins = (joined.find((group) => group.includes(pin)) ?? [pin])
    .filter((id) => labelOf(id) === labelOf(pin))
    .map((id) => pinRef(uid, id));
  const own = onNet.filter((socket) => twins.includes(socket.ref));
  return own.some((socket) => free.includes(socket)) ? own.filter((it) => free.includes(it)) : own;
}

/** The two places, closest to each other, where a new wire would join these pins. */
export function wireEnds(circuit: Circuit, from: PinRef, to: PinRef): [Socket, Socket] {
  const targets = socketsFor(circuit, to);
  const pairs = socketsFor(circuit, from).flatMap((a) =>
    targets.map((b): [Socket, Socket] => [a, b]),
  );
  const length = ([a, b]: [Socket, Socket]): number => Math.abs(a.x - b.x) + Math.abs(a.y - b.y);
  return pairs.reduce((best, pair) => (length(pair) < length(best) ? pair : best));
}
