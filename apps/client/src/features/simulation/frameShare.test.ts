import { expect, test } from "vitest";
import { frameShare } from "@/features/simulation/frameShare";

/** What a board shows whose frames each take so many ms. A frame without an input is null. */
function shownOf(frameMs: number, inputs: (number | null)[]) {
  let [now, held, needsMore] = [0, 0, false];
  const shown = [];
  const share = frameShare({ now: () => now });
  for (let at = 0; at < inputs.length || needsMore; at++) {
    if (inputs[at])
      share.input(() => {
        held = inputs[at];
      });
    needsMore = share.frame(() => {
      now += frameMs;
      shown.push(held);
    });
  }
  return shown;
}

test("a quick board shows every input", () => {
  expect(shownOf(1, [1, 2, 3, 4])).toEqual([1, 2, 3, 4]);
});

test("a slow board shows every other input, and always the last", () => {
  expect(shownOf(3, [1, 2, 3, 4])).toEqual([1, 3, 4]);
});

test("a slow board sits out no frame while no input comes", () => {
  expect(shownOf(3, [null, null, null])).toEqual([0, 0, 0]);
});
