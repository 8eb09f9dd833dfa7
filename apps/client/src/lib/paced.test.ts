import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { paced, READING_PACE_MS } from "@/lib/paced";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Sets one value each quarter of the pace, and lists those that the copy shows. */
function shownOf(values: number[], frameMs = 10, urgency = "now"): number[] {
  vi.stubGlobal("requestAnimationFrame", (next) => setTimeout(next, frameMs));
  const source = createStore(() => ({ value: 0 }));
  const shown: number[] = [];
  const copy = paced(source, ({ value }) => (value < 0 ? urgency : "atPace"));
  copy.subscribe(({ value }) => shown.push(value));
  for (const value of values) {
    source.setState({ value });
    vi.advanceTimersByTime(READING_PACE_MS / 4);
  }
  vi.runAllTimers();
  return shown;
}

test("of quick changes it shows the first, one at each pace, and the last", () => {
  expect(shownOf([1, 2, 3, 4, 5, 6, 7, 8])).toEqual([1, 6, 8]);
});

test.each(["now", "nextFrame"])("a change that is due %s is not skipped", (urgency) => {
  expect(shownOf([1, -2, 3, -4], 10, urgency)).toEqual([1, -2, -4]);
});

test("words wait for the frame after their change", () => {
  vi.stubGlobal("requestAnimationFrame", (next) => setTimeout(next, 16));
  const source = createStore(() => ({ value: 0 }));
  const copy = paced(source, () => "nextFrame");
  source.setState({ value: 1 });
  expect(copy.getState().value).toBe(0);
  vi.advanceTimersByTime(16);
  expect(copy.getState().value).toBe(1);
});

test("where a frame with new text is slow, text changes less often", () => {
  const values = Array.from({ length: 16 }, (_, index) => index + 1);
  expect(shownOf(values, 24)).toEqual([1, 14, 16]);
});
