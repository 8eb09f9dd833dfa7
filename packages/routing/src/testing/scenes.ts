import { dice } from "@testing/dice";
import { distance } from "@uno/routing/path";
import type { Body, Connection, End, Scene, Side } from "@uno/routing/scene";

export interface Part {
  body: Body;
  ends: End[];
}

type Pin = [x: number, y: number, exit?: Side];

export function part(x: number, y: number, width: number, height: number, pins: Pin[] = []): Part {
  const box = { x, y, width, height };
  const ends = pins.map(([dx, dy, exit]) => ({ x: x + dx, y: y + dy, exit, box }));
  return { body: { ...box, pins: ends }, ends };
}

export const row = (x: number, y: number, count: number, exit?: Side): Pin[] =>
  Array.from({ length: count }, (_, i) => [x + i * 10, y, exit]);

export const board = (): Part =>
  part(0, 0, 300, 210, [
    ...row(100, 10, 10, "up"),
    ...row(210, 10, 8, "up"),
    ...row(140, 200, 8, "down"),
    ...row(230, 200, 6, "down"),
  ]);

export function breadboard(x: number, y: number): Part {
  const rows = [10, 20, 50, 60, 70, 80, 90, 120, 130, 140, 150, 160, 190, 200];
  const { body, ends } = part(
    x,
    y,
    330,
    210,
    rows.flatMap((top) => row(20, top, 30)),
  );
  return { body: { ...body, pins: [], flat: true }, ends };
}

export const sceneOf = (parts: Part[], wires: [End, End][]): Scene => ({
  bodies: parts.map(({ body }) => body),
  connections: wires.map(([from, to]) => ({ from, to, path: [] })),
});

const KINDS: ((x: number, y: number) => Part)[] = [
  (x, y) =>
    part(x, y, 40, 50, [
      [10, 50, "down"],
      [30, 50, "down"],
    ]),
  (x, y) =>
    part(x, y, 60, 20, [
      [0, 10, "left"],
      [60, 10, "right"],
    ]),
  (x, y) =>
    part(x, y, 40, 30, [
      [10, 0, "up"],
      [30, 0, "up"],
      [10, 30, "down"],
      [30, 30, "down"],
    ]),
  (x, y) =>
    part(x, y, 100, 120, [
      [30, 120, "down"],
      [50, 120, "down"],
      [70, 120, "down"],
    ]),
  (x, y) => part(x, y, 60, 80, [...row(10, 0, 5, "up"), ...row(10, 80, 5, "down")]),
  (x, y) => part(x, y, 90, 40, [...row(10, 0, 8, "up"), ...row(10, 40, 8, "down")]),
  (x, y) => part(x, y, 200, 90, row(20, 0, 16, "up")),
  (x, y) =>
    part(
      x,
      y,
      100,
      90,
      Array.from({ length: 8 }, (_, i) => [0, 10 + i * 10, "left"]),
    ),
];

const apart = (a: Body, b: Body, gap: number): boolean =>
  a.x >= b.x + b.width + gap ||
  b.x >= a.x + a.width + gap ||
  a.y >= b.y + b.height + gap ||
  b.y >= a.y + a.height + gap;

interface Recipe {
  parts: number;
  wires: number;
  /** The least room between two parts. */
  gap?: number;
  withBreadboard?: boolean;
}

/** A board among scattered parts, wired in runs of up to four pins, mostly to parts nearby. */
export function randomScene(seed: number, recipe: Recipe): Scene {
  const { gap = 40, withBreadboard = false } = recipe;
  const roll = dice(seed);
  const parts = withBreadboard ? [board(), breadboard(360, 0)] : [board()];
  for (
    let reach = 20 + Math.ceil(Math.sqrt(recipe.parts) * 19);
    parts.length < recipe.parts;
    reach += 0.02
  ) {
    const [x, y] = [roll(reach * 1.3), roll(reach) - Math.floor(reach / 2)];
    const candidate = KINDS[roll(KINDS.length)](x * 10, y * 10 + 60);
    if (parts.every(({ body }) => apart(body, candidate.body, gap))) parts.push(candidate);
  }
  const wires: [End, End][] = [];
  const used = new Set<End>();
  while (wires.length < recipe.wires) {
    const a = parts[roll(Math.ceil(parts.length / 4)) ? roll(parts.length) : 0];
    const away = ({ body }: Part): number => distance(body, a.body) || Number.MAX_VALUE;
    const choices = Array.from(
      { length: Math.ceil(parts.length / 6) },
      () => parts[roll(parts.length)],
    );
    const [b] = choices.sort((one, other) => away(one) - away(other));
    const [i, j, length] = [roll(a.ends.length), roll(b.ends.length), 1 + roll(4)];
    for (let k = 0; k < length && a !== b && wires.length < recipe.wires; k++) {
      const [from, to] = [a.ends[i + k], b.ends[j + k]];
      if (!from || !to || ((used.has(from) || used.has(to)) && roll(40))) break;
      used.add(from).add(to);
      wires.push([from, to]);
    }
  }
  return sceneOf(parts, wires);
}

export const withPaths = (scene: Scene, paths: Connection["path"][]): Scene => ({
  ...scene,
  connections: scene.connections.map((connection, i) => ({ ...connection, path: paths[i] ?? [] })),
});

/** The scene after a body has moved, with its wires' paths left behind. */
export function moveBody(scene: Scene, index: number, dx: number, dy: number): Scene {
  const body = scene.bodies[index];
  const carry = <T extends { x: number; y: number }>(it: T): T => ({
    ...it,
    x: it.x + dx,
    y: it.y + dy,
  });
  const follow = (end: End): End =>
    end.box.x === body.x && end.box.y === body.y ? { ...carry(end), box: carry(end.box) } : end;
  return {
    bodies: scene.bodies.map((it) =>
      it === body ? { ...carry(it), pins: it.pins.map(carry) } : it,
    ),
    connections: scene.connections.map(({ from, to, path }) => ({
      from: follow(from),
      to: follow(to),
      path,
    })),
  };
}
