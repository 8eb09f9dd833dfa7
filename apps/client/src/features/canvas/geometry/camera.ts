import type { Point } from "@uno/circuit/model";
import type { Rect } from "@uno/circuit/shape";
import { centreOf, clamp, distance, type Size } from "@/features/geometry/rect";

/** A point of the canvas is drawn at `point * scale + (x, y)` pixels. */
export type Camera = { x: number; y: number; scale: number };

export const MIN_SCALE = 0.08;
export const MAX_SCALE = 5;
/** Fitting never blows a small circuit up beyond this. */
const MAX_FIT_SCALE = 2;
/** So many pixels of the circuit always stay on screen. */
const ALWAYS_VISIBLE = 80;

export function toCanvas({ x, y, scale }: Camera, point: Point): Point {
  "worklet";
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function toScreen({ x, y, scale }: Camera, point: Point): Point {
  "worklet";
  return { x: point.x * scale + x, y: point.y * scale + y };
}

/** Zooms, and carries what was under the pixel `from` to the pixel `to`. */
export function zoomed(camera: Camera, factor: number, from: Point, to: Point): Camera {
  "worklet";
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const held = toCanvas(camera, from);
  return { x: to.x - held.x * scale, y: to.y - held.y * scale, scale };
}

/** One finger pans and two also zoom, so that the canvas stays under them. */
export function dragged(camera: Camera, before: Point[], after: Point[]): Camera {
  "worklet";
  if (before.length === 1) return zoomed(camera, 1, before[0], after[0]);
  const middle = ([a, b]: Point[]): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
  const spread = ([a, b]: Point[]): number => Math.max(1, distance(a, b));
  return zoomed(camera, spread(after) / spread(before), middle(before), middle(after));
}

/** Stops the circuit from being pushed out of sight. */
export function tethered({ x, y, scale }: Camera, bounds: Rect, view: Size): Camera {
  "worklet";
  const hold = (offset: number, start: number, length: number, room: number): number =>
    clamp(offset, ALWAYS_VISIBLE - (start + length) * scale, room - ALWAYS_VISIBLE - start * scale);
  return {
    x: hold(x, bounds.x, bounds.width, view.width),
    y: hold(y, bounds.y, bounds.height, view.height),
    scale,
  };
}

export const fitScale = (rect: Size, view: Size): number =>
  clamp(Math.min(view.width / rect.width, view.height / rect.height), MIN_SCALE, MAX_FIT_SCALE);

export function fitted(rect: Rect, view: Size): Camera {
  const scale = fitScale(rect, view);
  const { x, y } = centreOf(rect);
  return { x: view.width / 2 - x * scale, y: view.height / 2 - y * scale, scale };
}

/** The least movement that brings a rectangle into view. It never zooms in. */
export function showing(camera: Camera, rect: Rect, view: Size): Camera {
  const factor = Math.min(view.width / rect.width, view.height / rect.height) / camera.scale;
  const middle = toScreen(camera, centreOf(rect));
  const { x, y, scale } = factor < 1 ? zoomed(camera, factor, middle, middle) : camera;
  return {
    x: clamp(x, -rect.x * scale, view.width - (rect.x + rect.width) * scale),
    y: clamp(y, -rect.y * scale, view.height - (rect.y + rect.height) * scale),
    scale,
  };
}

/** On whole pixels, where lines are crispest. */
export const onPixels = ({ x, y, scale }: Camera): Camera => ({
  x: Math.round(x),
  y: Math.round(y),
  scale,
});

export const visibleRect = (camera: Camera, view: Size): Rect => ({
  ...toCanvas(camera, { x: 0, y: 0 }),
  width: view.width / camera.scale,
  height: view.height / camera.scale,
});
