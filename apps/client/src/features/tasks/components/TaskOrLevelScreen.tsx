import { findTask, LEVELS } from "@uno/content/tasks/course";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFoundScreen } from "@/components/DeadEnds";
import { BriefScreen } from "@/features/tasks/components/BriefScreen";
import { LevelScreen } from "@/features/tasks/components/LevelScreen";

/** /tasks/2 is a level, and /tasks/2.7 a task's brief. */
export function TaskOrLevelScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const task = findTask(id);
  if (task) return <BriefScreen key={task.id} task={task} />;
  const level = LEVELS.find((it) => String(it.level) === id);
  return level ? <LevelScreen {...level} /> : <NotFoundScreen />;
}
