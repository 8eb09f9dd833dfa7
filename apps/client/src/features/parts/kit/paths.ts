import type { Point } from "@uno/circuit/model";
import type { PinDef, Rect, Side } from "@uno/circuit/shape";

const INWARD: Record<Side, Point> = {
  up: { x: 0, y: 1 },
  right: { x: -1, y: 0 },
  down: { x: 0, y: -1 },
  left: { x: 1, y: 0 },
};

/** The point this far from a pin towards its part's body. */
export function behindPin(pin: PinDef, distance: number): Point {
  const step = INWARD[pin.exit ?? "down"];
  return { x: pin.x + step.x * distance, y: pin.y + step.y * distance };
}

export const linePath = (points: Point[]): string =>
  points.map(({ x, y }, i) => `${i ? "L" : "M"}${x} ${y}`).join(" ");

/** The `points` of a polyline. Unlike a path's data, they change without a browser styling it again. */
export const pointList = (points: Point[]): string =>
  points.map(({ x, y }) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`).join(" ");

export function roundedBoxPath({ x, y, width, height }: Rect, r: number): string {
  const [across, down] = [width - 2 * r, height - 2 * r];
  const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  return `M${x + r} ${y}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`;
}

/** Many equal boxes as the data of one path, which is far cheaper than one node each. */
export const boxesPath = (centres: Point[], width: number, height = width): string =>
  centres
    .map(({ x, y }) => `M${x - width / 2} ${y - height / 2}h${width}v${height}h${-width}z`)
    .join("");

export const dotsPath = (centres: Point[], r: number): string =>
  centres
    .map(({ x, y }) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`)
    .join("");

/** Evenly spaced points, from a start by a step. */
export const pointRow = (start: Point, count: number, stepX: number, stepY = 0): Point[] =>
  Array.from({ length: count }, (_, i) => ({ x: start.x + i * stepX, y: start.y + i * stepY }));

/** The point of a circle so many degrees clockwise from the top. */
export function pointAround(centre: Point, degrees: number, radius: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return { x: centre.x + radius * Math.sin(angle), y: centre.y - radius * Math.cos(angle) };
}

/** Evenly spaced points on a circle, clockwise from the top. */
export const pointRing = (centre: Point, count: number, radius: number): Point[] =>
  Array.from({ length: count }, (_, i) => pointAround(centre, (360 * i) / count, radius));
