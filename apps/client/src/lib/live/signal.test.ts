import { expect, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { entrySignals } from "@/lib/live/signal";

function levels() {
  const store = createStore(() => ({ pins: { a: 0, b: 0 } }));
  return { set: (pins) => store.setState({ pins }), signal: entrySignals(store, (it) => it.pins) };
}

test("an entry's listeners hear of its change, arrival and removal, and of nothing else", () => {
  const { set, signal } = levels();
  const heard = [];
  for (const key of ["a", "b", "c"])
    signal(key).subscribe(() => heard.push([key, signal(key).get()]));
  set({ a: 1, b: 0 });
  set({ a: 1, c: 2 });
  expect(heard).toEqual([
    ["a", 1],
    ["b", undefined],
    ["c", 2],
  ]);
});

test("a listener that stops, even twice, leaves the others listening", () => {
  const { set, signal } = levels();
  const [gone, staying] = [vi.fn(), vi.fn()];
  const stop = signal("a").subscribe(gone);
  stop();
  signal("a").subscribe(staying);
  stop();
  set({ a: 1 });
  expect([gone.mock.calls.length, staying.mock.calls.length]).toEqual([0, 1]);
});
