import { expect, test } from "vitest";
import { frameShare } from "@/features/simulation/frameShare";

/**
 * What a board gets and shows whose frames each take so many ms. Before each frame comes a list of
 * inputs, such as "a1" for the value 1 of the dial a. Capitals are buttons, and "|" is a frame shown.
 */
function courseOf(frameMs: number, frames: string[]): string {
  let [now, needsMore] = [0, false];
  const course = [];
  const share = frameShare({ now: () => now });
  for (let at = 0; at < frames.length || needsMore; at++) {
    for (const input of frames[at]?.match(/\w+/g) ?? [])
      share.input(() => course.push(input), input.match(/^[a-z]/)?.[0]);
    needsMore = share.frame(() => {
      now += frameMs;
      course.push("|");
    });
  }
  return course.join(" ");
}

test("a quick board shows every input", () => {
  expect(courseOf(1, ["a1", "a2", "a3", "a4"])).toBe("a1 | a2 | a3 | a4 |");
});

test("a slow board shows every other value of a dial, and always the last", () => {
  expect(courseOf(3, ["a1", "a2", "a3", "a4"])).toBe("a1 | a3 | a4 | |");
});

test("two dials keep their own values", () => {
  expect(courseOf(3, ["a1", "a2 b1", "a3"])).toBe("a1 | a3 b1 | |");
});

test("no press is skipped, and none overtakes a turn", () => {
  expect(courseOf(3, ["a1", "a2 B1", "B0 a3"])).toBe("a1 | a2 B1 B0 a3 | |");
});

test("a slow board sits out no frame while no input comes", () => {
  expect(courseOf(3, ["", "", ""])).toBe("| | |");
});
