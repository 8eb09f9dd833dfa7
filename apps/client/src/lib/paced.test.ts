import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { paced, READING_PACE_MS } from "@/lib/paced";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Sets one value each quarter of the pace, and lists those that the copy shows. */
function shownOf(values: number[], frameMs = 10): number[] {
  vi.stubGlobal("requestAnimationFrame", (next) => setTimeout(next, frameMs));
  const source = createStore(() => ({ value: 0 }));
  const shown: number[] = [];
  paced(source, ({ value }) => value < 0).subscribe(({ value }) => shown.push(value));
  for (const value of values) {
    source.setState({ value });
    vi.advanceTimersByTime(READING_PACE_MS / 4);
  }
  vi.runAllTimers();
  return shown;
}

test("of quick changes it shows the first, one at each pace, and the last", () => {
  expect(shownOf([1, 2, 3, 4, 5, 6, 7])).toEqual([1, 5, 7]);
});

test("an urgent change is never skipped", () => {
  expect(shownOf([1, -2, 3, -4])).toEqual([1, -2, -4]);
});

test("where a frame with new text is slow, text changes less often", () => {
  const values = Array.from({ length: 14 }, (_, index) => index + 1);
  expect(shownOf(values, 24)).toEqual([1, 13, 14]);
});
