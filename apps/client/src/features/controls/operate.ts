import type { Control } from "@uno/simulator/parts/definition";
import { keyedValue, notchOf, onStep, type Range } from "@/features/controls/dial";
import {
  currentValue,
  type Handle,
  isPaused,
  isStopped,
  isWorked,
  letGo,
  setControl,
  work,
} from "@/features/controls/stores/controlStore";
import { controlStrings } from "@/features/controls/strings";
import { tick } from "@/features/controls/tick";
import { supplyKnobs } from "@/features/faults/supplyKnobs";
import { notify } from "@/lib/notify";
import { stringsNow } from "@/lib/useStrings";

/** The quickest click still lasts long enough for a sketch that debounces it. */
const SHORTEST_PRESS_MS = 100;

export type RangeHandle = Handle & { control: Control & Range };

export const hasRange = (handle: Handle): handle is RangeHandle => "min" in handle.control;

const releases = new Map<string, ReturnType<typeof setTimeout>>();

/** Returns how to let go. While the sketch is paused, the button latches instead. */
export function press(handle: Handle): () => void {
  const key = `${handle.part.uid}.${handle.control.id}`;
  if (releases.has(key)) work(handle, 0);
  clearTimeout(releases.get(key));
  releases.delete(key);
  if (isStopped()) notify({ text: stringsNow(controlStrings)("runFirst") });
  if (isPaused()) flip(handle);
  if (isStopped() || isPaused()) return () => {};

  const pressedAt = Date.now();
  work(handle, 1);
  const release = (): void => {
    releases.delete(key);
    work(handle, 0);
  };
  return () => {
    const left = pressedAt + SHORTEST_PRESS_MS - Date.now();
    if (left > 0) releases.set(key, setTimeout(release, left));
    else release();
  };
}

/** Moves a switch, or a choice, on to its next position. */
export function flip(handle: Handle): void {
  const positions = "options" in handle.control ? handle.control.options.length : 2;
  setControl(handle, (currentValue(handle) + 1) % positions);
}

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
  if (control.saved) letGo(handle);
}

/** False for a key that does not move it. `letGo` follows when the key comes up. */
export function slideByKey(handle: RangeHandle, key: string, fine: boolean): boolean {
  const value = keyedValue(handle.control, currentValue(handle), key, fine);
  if (value !== undefined) slideTo(handle, value);
  return value !== undefined;
}
