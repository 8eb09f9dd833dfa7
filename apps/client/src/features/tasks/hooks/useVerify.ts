import { type Attempt, checklist, itemsOf } from "@uno/content/tasks/checklist";
import type { TaskDef } from "@uno/content/tasks/task";
import { verifyInSteps } from "@uno/simulator/checking/verify";
import { useEffect, useRef, useState } from "react";
import { taskProgress } from "@/features/progress/stores/progressStore";
import { verified } from "@/features/progress/taskChanges";
import { projectStore } from "@/features/projects/stores/projectStore";

/** Most checks end within one slice. After each, the screen gets its turn. */
const SLICE_MS = 40;

function record(task: TaskDef, attempt: Attempt, code: string): void {
  const items = itemsOf(checklist(task, "en", attempt));
  const lastResult = items.map(({ id, passed = false }) => ({ rule: id, passed }));
  const work = { ...attempt.circuit, code, solvedAt: new Date().toISOString() };
  taskProgress.update(task.id, verified(lastResult, work));
}

/** Verifies the open project in slices. Leaving the task drops a check that is under way. */
export function useVerify(
  task: TaskDef,
  onDone: (attempt: Attempt) => void,
): { isBusy: boolean; start(): void } {
  const [isBusy, setBusy] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function start(): void {
    const { circuit, code } = projectStore.getState().project;
    const steps = verifyInSteps(task, circuit, code);
    function work(): void {
      const until = performance.now() + SLICE_MS;
      let step = steps.next();
      while (!step.done && performance.now() < until) step = steps.next();
      if (!step.done) {
        setBusy(true);
        timer.current = setTimeout(work);
        return;
      }
      const attempt = { circuit, verdict: step.value };
      record(task, attempt, code);
      setBusy(false);
      onDone(attempt);
    }
    clearTimeout(timer.current);
    work();
  }

  return { isBusy, start };
}
