import { BOARD_UID, type Circuit, PITCH, type Point } from "@uno/circuit/model";
import type { PartShape, Rect } from "@uno/circuit/shape";
import { fitScale } from "@/features/canvas/geometry/camera";
import {
  boundsOf,
  centreOf,
  cheapest,
  distance,
  grow,
  overlap,
  type Size,
  snap,
} from "@/features/geometry/rect";
import { hasSockets, type ScenePart, type ScenePin, sceneOf } from "@/features/geometry/scene";

/** Between two parts, room for a few wires and for a finger. */
const GAP = 50;
const NEIGHBOURS: Point[] = [0, -PITCH, PITCH].flatMap((x) =>
  [0, -PITCH, PITCH].map((y) => ({ x, y })),
);

const spotsAround = (box: Rect, { width, height }: Size, gap: number): Point[] => [
  { x: box.x + box.width + gap, y: box.y },
  { x: box.x + box.width + gap, y: box.y + box.height - height },
  ...[box.y - gap - height, box.y + box.height + gap].flatMap((y) =>
    [snap(box.x + (box.width - width) / 2), box.x, box.x + box.width - width].map((x) => ({
      x,
      y,
    })),
  ),
  { x: box.x - gap - width, y: box.y },
];

/** The middle of the board's pins that a part is most likely to be wired to. */
function homeOf({ pins }: PartShape, board: ScenePart): Point {
  const isAnalog = pins.some(({ type }) => type === "analog");
  const header = board.pins.filter(({ id }) => (isAnalog ? /^A\d/ : /^D\d/).test(id));
  return centreOf(boundsOf(header));
}

/** Near its pins on the board and never left of it, where the circuit stays largest in this view. */
export function freeSpot(circuit: Circuit, size: PartShape, view: Size): Point {
  const scene = sceneOf(circuit);
  const boxes = scene.map(({ box }) => box);
  const [board] = boxes;
  const home = homeOf(size, scene[0]);
  const bounds = boundsOf(boxes);
  const spots = [...boxes, bounds]
    .flatMap((box) => spotsAround(box, size, GAP))
    .map((spot) => ({ ...spot, width: size.width, height: size.height }))
    .filter((spot) => spot.x >= board.x && !boxes.some((box) => overlap(grow(box, GAP), spot)));
  const { x, y } = cheapest(spots, (spot) => {
    const shrinking = 1 / fitScale(grow(boundsOf([bounds, spot]), GAP / 2), view);

    const { x, y } = centreOf(spot);
    // On a wide view a step sideways costs less than one up or down, and on a tall one more.
    return 600 * shrinking + Math.hypot(((x - home.x) * view.height) / view.width, y - home.y);
  }) ?? { x: bounds.x + bounds.width + GAP, y: board.y };
  return { x, y };
}

const spotKey = ({ x, y }: Point): string => `${x},${y}`;

/** The holes by their spot, less those that the legs of these parts are in. */
function freeHoles(scene: ScenePart[]): Map<string, ScenePin> {
  const holes = new Map(
    scene.filter(hasSockets).flatMap(({ pins }) => pins.map((pin) => [spotKey(pin), pin])),
  );
  for (const other of scene.filter((part) => !hasSockets(part)))
    for (const leg of other.pins) holes.delete(spotKey(leg));
  return holes;
}

function besideBoard(box: Rect, board: Rect): Point {
  const keepOut = grow(board, PITCH);
  if (!overlap(box, keepOut)) return box;
  const exits = [
    { x: keepOut.x + keepOut.width, y: box.y },
    { x: box.x, y: keepOut.y + keepOut.height },
    { x: box.x, y: keepOut.y - box.height },
    { x: keepOut.x - box.width, y: box.y },
  ];
  return cheapest(exits, (exit) => distance(exit, box)) ?? box;
}

/**
 * For a part that is about to be moved: where it lands when its corner is held at some point. That
 * is on the grid, off the board, and with its legs in free holes if they all reach one.
 */
export function landingSpots(circuit: Circuit, moved: ScenePart): (wanted: Point) => Point {
  const others = sceneOf(circuit).filter(({ part }) => part.uid !== moved.part.uid);
  const board = others.find(({ part }) => part.uid === BOARD_UID);
  const holes = hasSockets(moved) ? new Map() : freeHoles(others);
  const plugsIn = (spot: Point): boolean =>
    moved.pins.every(({ x, y }) =>
      holes.has(spotKey({ x: x + spot.x - moved.box.x, y: y + spot.y - moved.box.y })),
    );
  return (wanted) => {
    const onGrid = { x: snap(wanted.x), y: snap(wanted.y) };
    const nearby = NEIGHBOURS.map(({ x, y }) => ({ x: onGrid.x + x, y: onGrid.y + y }));
    const spot = cheapest(nearby.filter(plugsIn), (near) => distance(near, wanted)) ?? onGrid;
    const { x, y } = board ? besideBoard({ ...moved.box, ...spot }, board.box) : spot;
    return { x, y };
  };
}
