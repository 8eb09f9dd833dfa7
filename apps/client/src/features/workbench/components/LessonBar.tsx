import type { ReactNode } from "react";
import { View } from "react-native";
import { ExerciseGuide } from "@/features/learn/components/ExerciseGuide";
import { useProject } from "@/features/projects/stores/projectStore";
import { TaskBar } from "@/features/tasks/components/TaskBar";
import { useSettings } from "@/lib/settings/settingsStore";

/** The kind of lesson that has a bar to show, if any. */
export function useShownLesson(): "task" | "exercise" | null {
  const kind = useProject(({ project }) => project.kind);
  const guides = useSettings(({ tutorialOn }) => tutorialOn);
  return kind === "task" || (kind === "exercise" && guides) ? kind : null;
}

/** An exercise says what to type, so its guide stays when the keyboard takes the room. */
export function LessonBar({ isTyping }: { isTyping?: boolean }): ReactNode {
  const lesson = useShownLesson();
  if (lesson !== "task") return lesson && <ExerciseGuide />;
  return (
    <View className={isTyping ? "hidden" : "flex"}>
      <TaskBar />
    </View>
  );
}
