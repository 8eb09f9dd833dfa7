import type { Point } from "@uno/circuit/model";
import type { Grip, Pointer } from "@/features/canvas/gestures/fingers";
import { clamp, type Size } from "@/features/geometry/rect";

/** In pixels: the rim of the view in which a drag pans. */
const RIM = 24;
/** A pointer that only passes through the rim pans nothing. */
const DWELL_MS = 250;
const STEP_MS = 16;
/** In pixels a step, at the very edge and beyond. */
const TOP_SPEED = 8;

export interface Panner {
  view(): Size;
  /** Brings so many pixels more into view, to the right and below. */
  pan(by: Point): void;
  /** False while the pointer is on something that must not slide away under it. */
  mayPan(): boolean;
}

function pushAlong(at: number, length: number): number {
  const depth = at < RIM ? at - RIM : Math.max(0, at - (length - RIM));
  return TOP_SPEED * clamp(depth / RIM, -1, 1);
}

/** The same grip, but held at the edge of the view it travels on, and the camera follows. */
export function withEdgePan(grip: Grip, panner: Panner): Grip {
  let pointer: Pointer;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function push(): Point | null {
    const { width, height } = panner.view();
    const by = { x: pushAlong(pointer.x, width), y: pushAlong(pointer.y, height) };
    return (by.x !== 0 || by.y !== 0) && panner.mayPan() ? by : null;
  }

  function travel(): void {
    const by = push();
    timer = by ? setTimeout(travel, STEP_MS) : undefined;
    if (!by) return;
    panner.pan(by);
    grip.move?.(pointer);
  }

  return {
    move(to) {
      pointer = to;
      grip.move?.(to);
      if (push()) timer ??= setTimeout(travel, DWELL_MS);
    },
    release(at, still) {
      clearTimeout(timer);
      grip.release(at, still);
    },
    cancel() {
      clearTimeout(timer);
      grip.cancel();
    },
  };
}
