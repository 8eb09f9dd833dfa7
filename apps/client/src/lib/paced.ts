import { createStore, type StoreApi } from "zustand/vanilla";

/** Nobody reads a number that changes more often. */
export const READING_PACE_MS = 100;
/** A device that drops a frame for a text shows texts less often. */
const SLOW = { frameMs: 20, paceMs: 300 };

/** The frame in which a state arrives has its pictures to draw, so words mostly take a later one. */
type Urgency = "now" | "nextFrame" | "atPace";

/**
 * A copy of a store for what is shown in words, which is dear to draw. It skips states that come
 * faster than they can be read, but never the last.
 */
export function paced<T extends object>(
  source: StoreApi<T>,
  urgencyOf: (next: T, shown: T) => Urgency,
): StoreApi<T> {
  const copy = createStore<T>(() => source.getState());
  let shownAt = -Infinity;
  let paceMs = READING_PACE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDue = false;

  function show(): void {
    clearTimeout(timer);
    timer = undefined;
    shownAt = performance.now();
    copy.setState(source.getState(), true);
  }

  function timeFrame(): void {
    paceMs = performance.now() - shownAt > SLOW.frameMs ? SLOW.paceMs : READING_PACE_MS;
  }

  function showInNextFrame(): void {
    if (isDue) return;
    isDue = true;
    requestAnimationFrame(() => {
      isDue = false;
      show();
      requestAnimationFrame(timeFrame);
    });
  }

  function showAtPace(): void {
    if (performance.now() - shownAt >= paceMs) showInNextFrame();
    else
      timer ??= setTimeout(() => {
        timer = undefined;
        showAtPace();
      }, paceMs);
  }

  source.subscribe((next) => {
    const urgency = urgencyOf(next, copy.getState());
    if (urgency === "now") show();
    else if (urgency === "nextFrame") showInNextFrame();
    else showAtPace();
  });
  return copy;
}
