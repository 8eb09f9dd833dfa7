import { expect, test } from "vitest";
import { dialRelay } from "@/features/simulation/dialRelay";

/** A board whose frames each take so many ms. */
function bench(frameMs: number) {
  let now = 0;
  const held = {};
  const shown = [];
  const relay = dialRelay({ now: () => now }, ({ uid, value }) => {
    held[uid] = value;
  });
  const frame = () =>
    relay.frame(() => {
      now += frameMs;
      shown.push(held.a);
    });
  const turn = (value, uid = "a") => relay.offer({ uid, control: "knobValue", value });
  return { relay, held, shown, frame, turn };
}

test.each([
  [1, [1, 2, 3, 4]],
  [3, [1, 3, 4]],
])("a board of %d ms a frame shows %j, and always the last value", (frameMs, expected) => {
  const { shown, frame, turn } = bench(frameMs);
  let needsMore = false;
  for (const value of [1, 2, 3, 4]) {
    turn(value);
    needsMore = frame();
  }
  while (needsMore) needsMore = frame();
  expect(shown).toEqual(expected);
});

test("a slow board sits out no frame while nothing is turned", () => {
  const { shown, frame } = bench(3);
  expect([frame(), frame()]).toEqual([false, false]);
  expect(shown).toHaveLength(2);
});

test("each dial's last value reaches the board before a step", () => {
  const { relay, held, frame, turn } = bench(3);
  turn(1);
  frame();
  turn(2);
  turn(7, "b");
  turn(3);
  expect(held).toEqual({ a: 1 });
  relay.flush();
  expect(held).toEqual({ a: 3, b: 7 });
});
