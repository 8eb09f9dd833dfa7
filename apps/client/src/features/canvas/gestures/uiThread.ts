import type { Point } from "@uno/circuit/model";
import { makeMutable } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { dragged, tethered } from "@/features/canvas/geometry/camera";
import type { Pointer } from "@/features/canvas/gestures/fingers";
import { camera, noteSteering, tether } from "@/features/canvas/stores/cameraStore";
import { turnDial } from "@/features/controls/dialDrag";

/** The fingers that move the camera. */
export const steering = makeMutable<number[]>([]);

/** For each finger: where it is, and up to where its movement has been used. */
const tracks = makeMutable<Record<number, { at: Point; used: Point }>>({});

/** A new finger starts the count afresh for all, so that a pinch begins without a jump. */
export function trackDown(pointers: Pointer[]): void {
  "worklet";
  const next: Record<number, { at: Point; used: Point }> = {};
  for (const { id, x, y } of pointers) next[id] = { at: { x, y }, used: { x, y } };
  tracks.set(next);
}

/** Moves the camera and the dials, without waiting for the JavaScript thread. */
export function trackMove(pointers: Pointer[]): void {
  "worklet";
  const next = { ...tracks.get() };
  for (const { id, x, y } of pointers) {
    const at = { x, y };
    const used = next[id]?.used ?? at;
    next[id] = { at, used: turnDial(id, used, at) ? at : used };
  }
  const ids = steering.get().filter((id) => next[id] !== undefined);
  if (ids.length > 0) {
    const { bounds, view } = tether.get();
    const before = ids.map((id) => next[id].used);
    const after = ids.map((id) => next[id].at);
    camera.set(tethered(dragged(camera.get(), before, after), bounds, view));
    for (const id of ids) next[id] = { at: next[id].at, used: next[id].at };
    scheduleOnRN(noteSteering);
  }
  tracks.set(next);
}
