import { expect, test } from "vitest";
import type { Solution, TaskProgress } from "@/features/progress/progressRecords";
import { begun, repeated, verified } from "@/features/progress/taskChanges";

const fresh: TaskProgress = { taskId: "1.1", state: "notStarted", attempts: 0, lastResult: [] };
const work = (code: string): Solution => ({ components: [], wires: [], code, solvedAt: "" });
const result = (...outcomes: boolean[]) =>
  outcomes.map((passed, at) => ({ rule: `${at}`, passed }));

test("one failed rule makes one more attempt, and keeps the result", () => {
  const lastResult = result(true, false);
  expect(verified(lastResult, work("a"))(fresh)).toEqual({
    ...fresh,
    state: "inProgress",
    attempts: 1,
    lastResult,
  });
});

test("opening a solved task leaves it solved", () => {
  expect(begun(verified(result(true), work("a"))(fresh)).state).toBe("solved");
  expect(begun(fresh).state).toBe("inProgress");
});

test("a repeat keeps the earlier solution through a failure and a new solution", () => {
  const again = repeated(verified(result(true), work("first"))(fresh));
  const failed = verified(result(false), work("broken"))(again);
  expect(failed).toMatchObject({ state: "inProgress", solution: { code: "first" } });
  expect(verified(result(true), work("second"))(failed)).toMatchObject({
    state: "solved",
    earlier: { code: "first" },
    solution: { code: "second" },
  });
});
