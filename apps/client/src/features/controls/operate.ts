import type { Control } from "@uno/simulator/parts/definition";
import { keyedValue, notchOf, onStep, type Range } from "@/features/controls/dial";
import {
  currentValue,
  type Handle,
  isPaused,
  isStopped,
  isWorked,
  keyOf,
  letGo,
  setControl,
  work,
} from "@/features/controls/stores/controlStore";
import { controlStrings } from "@/features/controls/strings";
import { supplyKnobs } from "@/features/controls/supplyKnobs";
import { tick } from "@/features/controls/tick";
import { notify } from "@/lib/notify";
import { stringsNow } from "@/lib/useStrings";

/** The quickest click still lasts long enough for a sketch that debounces it. */
const SHORTEST_PRESS_MS = 100;
/** A wheel has no moment of letting go, so a rest this long counts as one. */
const WHEEL_REST_MS = 250;

export type RangeHandle = Handle & { control: Control & Range };

export const hasRange = (handle: Handle): handle is RangeHandle => "min" in handle.control;

const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** True if something was waiting. */
function dropWaiting(handle: Handle): boolean {
  clearTimeout(timers.get(keyOf(handle)));
  return timers.delete(keyOf(handle));
}

function later(handle: Handle, ms: number, action: () => void): void {
  dropWaiting(handle);
  const run = (): void => {
    dropWaiting(handle);
    action();
  };
  timers.set(keyOf(handle), setTimeout(run, ms));
}

/** Returns how to let go. While the sketch is paused, the button latches instead. */
export function press(handle: Handle): () => void {
  if (dropWaiting(handle)) work(handle, 0);
  if (isStopped()) notify({ text: stringsNow(controlStrings)("runFirst") });
  if (isPaused()) flip(handle);
  if (isStopped() || isPaused()) return () => {};

  const pressedAt = Date.now();
  work(handle, 1);

  return () => {
    const left = pressedAt + SHORTEST_PRESS_MS - Date.now();
    if (left > 0) later(handle, left, () => work(handle, 0));
    else work(handle, 0);
  };
}

export const flip = (handle: Handle): void => setControl(handle, 1 - currentValue(handle));

/** Moves a dial or slider without letting go of it. */
export function slideTo(handle: RangeHandle, value: number): void {
  const { control } = handle;
  if (value === currentValue(handle)) return;
  if (control.kind === "dial" && (value === control.min || value === control.max)) tick();
  if (control.kind === "dial" && !isWorked(handle)) supplyKnobs();
  work(handle, value);
}

export function slideBy(handle: RangeHandle, notches: number): void {
  const { control } = handle;
  slideTo(handle, onStep(control, currentValue(handle) + notches * notchOf(control)));
  if (control.saved) later(handle, WHEEL_REST_MS, () => letGo(handle));
}

/** False for a key that does not move it. `letGo` follows when the key comes up. */
export function slideByKey(handle: RangeHandle, key: string, fine: boolean): boolean {
  const value = keyedValue(handle.control, currentValue(handle), key, fine);
  if (value !== undefined) slideTo(handle, value);
  return value !== undefined;
}
