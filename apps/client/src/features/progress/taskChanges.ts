import type { Solution, TaskProgress } from "@/features/progress/progressRecords";

type Change = (record: TaskProgress) => TaskProgress;

export const begun: Change = (record) =>
  record.state === "notStarted" ? { ...record, state: "inProgress" } : record;

/** Solved only if every rule passed. Otherwise it is one more attempt, and the old solution stays. */
export function verified(lastResult: TaskProgress["lastResult"], work: Solution): Change {
  return (record) =>
    lastResult.every(({ passed }) => passed)
      ? { ...record, lastResult, state: "solved", solution: work }
      : { ...record, lastResult, state: "inProgress", attempts: record.attempts + 1 };
}

export const repeated: Change = (record) => ({
  ...begun(record),
  hintsShown: 0,
  earlier: record.solution,
});

export const withHints =
  (count: number): Change =>
  (record) => ({ ...record, hintsShown: Math.max(count, record.hintsShown ?? 0) });
