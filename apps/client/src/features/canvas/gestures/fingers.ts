import type { Point } from "@uno/circuit/model";
import type { Hit, Target } from "@/features/canvas/geometry/hitTest";
import { distance } from "@/features/geometry/rect";

/** In pixels: how far a pointer may slip and still tap. */
const SLOP = { finger: 10, mouse: 4 };
/** A long press shows its cue after the first wait, and is ripe after the second. */
export const HOLD_MS = { quiet: 180, filling: 370 };
/** Two fingers that land this close in time belong to one pinch. */
const PINCH_MS = 150;

/** A mouse or finger, in pixels from the canvas's corner. */
export interface Pointer extends Point {
  id: number;
  finger: boolean;
}

/** Something that a pointer has taken hold of. */
export interface Grip {
  move?(to: Pointer): void;
  /** `still` says that the pointer never left its spot. */
  release(at: Pointer, still: boolean): void;
  /** Leaves things as they were before. */
  cancel(): void;
}

export interface Hold {
  target: Target;
  at: Point;
  ripe: boolean;
}

/** What fingers can do to the canvas. */
export interface Hands {
  hitAt(pointer: Pointer): Hit;
  /** Names the pin under a finger that has just landed, or none. */
  point(hit: Hit | null): void;
  /** Null where no control responds at once. */
  work(hit: Hit, pointer: Pointer): Grip | null;
  /** Null where a drag moves the camera. */
  drag(hit: Hit, from: Pointer): Grip | null;
  tap(hit: Hit, at: Pointer): void;
  showHold(hold: Hold | null): void;
  remove(target: Target): void;
  /** Names the fingers that move the camera. */
  steer(ids: number[]): void;
}

interface Finger {
  role: "undecided" | "camera" | "drag" | "control";
  start: Pointer;
  hit: Hit;
  landedAt: number;
  still: boolean;
  grip?: Grip;
  timer?: ReturnType<typeof setTimeout>;
  ripe?: boolean;
}

/** Decides what each finger means. Nothing is edited before a finger lifts, so a pinch can still undo it. */
export class Fingers {
  private readonly fingers = new Map<number, Finger>();

  constructor(private readonly hands: Hands) {}

  down(pointer: Pointer): void {
    this.cancel(pointer.id);
    const hit = this.hands.hitAt(pointer);
    const landedAt = Date.now();
    const finger: Finger = { role: "undecided", start: pointer, hit, landedAt, still: true };
    const partners = [...this.fingers.values()].filter(
      (other) => other.role !== "control" || (!hit.control && landedAt - other.landedAt < PINCH_MS),
    );
    this.fingers.set(pointer.id, finger);
    if (partners.length > 0) {
      this.giveToCamera([...partners, finger]);
      return;
    }

    const grip = this.hands.work(hit, pointer);
    if (grip) Object.assign(finger, { role: "control", grip });
    else if (hit.hold) this.startHold(finger, hit.hold);
    if (pointer.finger) this.hands.point(hit);
  }

  move(pointer: Pointer): void {
    const finger = this.fingers.get(pointer.id);
    if (!finger) return;
    if (distance(pointer, finger.start) > (pointer.finger ? SLOP.finger : SLOP.mouse))
      finger.still = false;
    if (finger.role === "undecided" && !finger.still) {
      this.dropCues(finger);
      const grip = this.hands.drag(finger.hit, finger.start);
      if (grip) Object.assign(finger, { role: "drag", grip });
      else this.giveToCamera([finger]);
    }
    finger.grip?.move?.(pointer);
  }

  up(pointer: Pointer): void {
    this.move(pointer);
    const finger = this.lift(pointer.id);
    if (!finger) return;
    finger.grip?.release(pointer, finger.still);
    if (finger.role !== "undecided") return;
    if (finger.ripe && finger.hit.hold) this.hands.remove(finger.hit.hold);
    else this.hands.tap(finger.hit, finger.start);
  }

  cancel(id: number): void {
    this.lift(id)?.grip?.cancel();
  }

  cancelAll(): void {
    for (const id of [...this.fingers.keys()]) this.cancel(id);
  }

  private lift(id: number): Finger | undefined {
    const finger = this.fingers.get(id);
    this.fingers.delete(id);
    if (finger) this.dropCues(finger);
    if (finger?.role === "camera") this.giveToCamera([]);
    return finger;
  }

  private giveToCamera(fingers: Finger[]): void {
    for (const finger of fingers) {
      this.dropCues(finger);
      finger.grip?.cancel();
      Object.assign(finger, { role: "camera", grip: undefined });
    }
    const steering = [...this.fingers].filter(([, { role }]) => role === "camera");
    this.hands.steer(steering.map(([id]) => id));
  }

  // Two waits in a row, so that one stalled frame cannot turn a tap into a long press.
  private startHold(finger: Finger, target: Target): void {
    finger.timer = setTimeout(() => {
      this.hands.showHold({ target, at: finger.start, ripe: false });
      finger.timer = setTimeout(() => {
        finger.ripe = true;
        this.hands.showHold({ target, at: finger.start, ripe: true });
      }, HOLD_MS.filling);
    }, HOLD_MS.quiet);
  }

  private dropCues(finger: Finger): void {
    if (finger.role === "undecided") this.hands.point(null);
    if (finger.timer === undefined) return;
    clearTimeout(finger.timer);
    finger.timer = undefined;
    this.hands.showHold(null);
  }
}
