import type { Point } from "@uno/circuit/model";
import { clamp, distance } from "@/features/geometry/rect";
import { SWEEP } from "@/features/parts/dialFace";

/** In pixels. This close to the axle, a finger's direction is mere noise. */
const HUB = 5;
/** One step that swings further than this has cut across the axle. */
const WIDEST_STEP = 135;

export interface Range {
  min: number;
  max: number;
  step: number;
}

/**
 * Where a dial stands, from 0 to 1, once a finger has moved. It turns by the angle that the finger
 * sweeps: grabbing it moves nothing, the gap is a stop, and a wider circle is finer.
 */
export function turned(share: number, axle: Point, from: Point, to: Point): number {
  "worklet";
  if (distance(from, axle) < HUB || distance(to, axle) < HUB) return share;
  const [ax, ay, bx, by] = [from.x - axle.x, from.y - axle.y, to.x - axle.x, to.y - axle.y];
  const degrees = (Math.atan2(ax * by - ay * bx, ax * bx + ay * by) * 180) / Math.PI;
  return Math.abs(degrees) > WIDEST_STEP ? share : clamp(share + degrees / SWEEP, 0, 1);
}

export const shareOf = ({ min, max }: Range, value: number): number => (value - min) / (max - min);

/** The nearest value that the control can take. */
export const onStep = ({ min, max, step }: Range, value: number): number =>
  clamp(Number((min + Math.round((value - min) / step) * step).toFixed(6)), min, max);

export const valueAt = (range: Range, share: number): number =>
  onStep(range, range.min + share * (range.max - range.min));

/** One press of an arrow key, notch of a wheel or swipe of a screen reader: about a hundredth. */
export const notchOf = ({ min, max, step }: Range): number =>
  Math.max(1, Math.round((max - min) / 100 / step)) * step;

/** Where a key takes a dial or slider, or undefined for any other key. Shift makes arrows fine. */
export function keyedValue(
  range: Range,
  value: number,
  key: string,
  fine = false,
): number | undefined {
  const notch = notchOf(range);
  const arrow = fine ? range.step : notch;
  const wanted: number | undefined = {
    ArrowRight: value + arrow,
    ArrowUp: value + arrow,
    ArrowLeft: value - arrow,
    ArrowDown: value - arrow,
    PageUp: value + 10 * notch,
    PageDown: value - 10 * notch,
    Home: range.min,
    End: range.max,
  }[key];
  return wanted === undefined ? undefined : onStep(range, wanted);
}
