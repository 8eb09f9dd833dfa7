import { createStore, type StoreApi } from "zustand/vanilla";

/** Nobody reads a number that changes more often. */
export const READING_PACE_MS = 100;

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
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(): void {
    clearTimeout(timer);
    timer = undefined;
    shownAt = performance.now();
    copy.setState(source.getState(), true);
  }

  source.subscribe((next) => {
    if (performance.now() - shownAt >= READING_PACE_MS || isUrgent(next, copy.getState())) show();
    else timer ??= setTimeout(show, READING_PACE_MS);
  });
  return copy;
}
