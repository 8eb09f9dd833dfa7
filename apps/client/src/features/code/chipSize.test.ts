import { expect, test } from "vitest";
import { chipSizeFor } from "@/features/code/chipSize";

test.each([
  ["digitalRead(2);", 1, 200, "worded"],
  ["digitalRead(2);", 1, 60, "compact"],
  ["analogRead(A0);", 1, 60, "bare"],
  ["digitalWrite(13, digitalRead(2));", 2, 60, "bare"],
  ["digitalRead(2);", 1, -30, null],
])("after %s, %d chips in %d px are %s", (code, count, room, size) => {
  expect(chipSizeFor(code, count, room)).toBe(size);
});
