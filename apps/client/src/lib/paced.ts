import { createStore, type StoreApi } from "zustand/vanilla";

/** Nobody reads a number that changes more often. */
export const READING_PACE_MS = 100;
/** A device that drops a frame for a text shows texts less often. */
const SLOW = { frameMs: 22, paceMs: 300 };

/**
 * A copy of a store for what is shown in words, which is dear to draw. It skips states that come
 * faster than they can be read, but never an urgent one or the last.
 */
export function paced<T extends object>(
  source: StoreApi<T>,
  isUrgent: (next: T, shown: T) => boolean,
): StoreApi<T> {
  const copy = createStore<T>(() => source.getState());
  let shownAt = -Infinity;
  let paceMs = READING_PACE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(): void {
    clearTimeout(timer);
    timer = undefined;
    shownAt = performance.now();
    copy.setState(source.getState(), true);
  }

  function timeFrame(): void {
    paceMs = performance.now() - shownAt > SLOW.frameMs ? SLOW.paceMs : READING_PACE_MS;
  }

  source.subscribe((next) => {
    if (isUrgent(next, copy.getState())) show();
    else if (performance.now() - shownAt < paceMs) timer ??= setTimeout(show, paceMs);
    else {
      show();
      requestAnimationFrame(timeFrame);
    }
  });
  return copy;
}
