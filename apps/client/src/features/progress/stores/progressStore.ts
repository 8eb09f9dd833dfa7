import {
  type ExerciseProgress,
  exerciseProgressSchema,
  type TaskProgress,
  taskProgressSchema,
} from "@/features/progress/progressRecords";
import { archive } from "@/lib/storage/deviceArchive";
import { createRecordTable } from "@/lib/storage/recordTable";

export const taskProgress = createRecordTable<TaskProgress>(archive, {
  prefix: "progress:",
  schema: taskProgressSchema,
  initial: (taskId) => ({ taskId, state: "notStarted", attempts: 0, lastResult: [] }),
});

export const exerciseProgress = createRecordTable<ExerciseProgress>(archive, {
  prefix: "exercise:",
  schema: exerciseProgressSchema,
  initial: (exerciseId) => ({ exerciseId, done: false }),
});

export async function resetAllProgress(): Promise<void> {
  await Promise.all([taskProgress.clear(), exerciseProgress.clear()]);
}
