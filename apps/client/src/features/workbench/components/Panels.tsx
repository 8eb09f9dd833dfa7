import type { ReactNode } from "react";
import { View } from "react-native";
import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { CodePanel } from "@/features/code/components/CodePanel";
import { useFault } from "@/features/faults/stores/faultStore";
import type { Layout } from "@/features/panels/layout";
import { usePanels } from "@/features/panels/stores/panelStore";
import { useProject } from "@/features/projects/stores/projectStore";
import { SerialPanel } from "@/features/serial/components/SerialPanel";
import { RunAlerts, useHasRunAlert } from "@/features/simulation/components/RunAlerts";
import { TaskGoal } from "@/features/tasks/components/TaskGoal";
import { LessonBar, useShownLesson } from "@/features/workbench/components/LessonBar";

const SHARES: Record<Layout, { usual: string; enlarged: string }> = {
  stacked: { usual: "flex-1 border-t", enlarged: "flex-1 border-t" },
  beside: { usual: "w-[42%] max-w-2xl border-l", enlarged: "w-[64%] max-w-full border-l" },
  sideways: { usual: "w-[48%] border-l", enlarged: "flex-1 flex-row" },
};

/** The editor keeps its place in the tree in every layout, so that it keeps the keyboard too. */
export function Panels({ layout, isEnlarged }: { layout: Layout; isEnlarged: boolean }): ReactNode {
  const { code, serial, isTyping } = usePanels();
  const opening = useProject((state) => state.opening);
  const lesson = useShownLesson();
  const hasAlert = useHasRunAlert();
  // An empty column keeps the circuit clear of the fault sheet.
  const hasFault = useFault(({ fault }) => fault !== null);
  const hasPanel = code || serial;
  const isSideways = layout === "sideways";
  if (!hasPanel && !(isSideways && (lesson || hasAlert || hasFault))) return null;
  const share = SHARES[layout][isEnlarged ? "enlarged" : "usual"];
  const lessonShare = isTyping && lesson === "task" ? "w-0" : "border-gray-6 w-1/3 border-r";
  return (
    <View className={`border-gray-6 ${hasPanel ? "bg-gray-1" : "bg-accent-2"} ${share}`}>
      {isSideways && lesson && (
        <View className={isEnlarged ? lessonShare : hasPanel ? "max-h-[40%]" : "shrink"}>
          <LessonBar isTyping={isTyping} />
        </View>
      )}
      {lesson === "task" && !hasPanel && <TaskGoal />}
      <View className={hasPanel ? "flex-1" : "shrink"}>
        {code && (
          <View className="min-h-28 flex-[2]">
            <AfterFirstFrame key={opening}>
              <CodePanel />
            </AfterFirstFrame>
          </View>
        )}
        {serial && !isTyping && !(isSideways && code) && (
          <View
            className={`border-gray-6 flex-1 ${code ? "min-h-52 border-t" : "min-h-28 border-t-0"}`}
          >
            <AfterFirstFrame>
              <SerialPanel />
            </AfterFirstFrame>
          </View>
        )}
        {isSideways && !isTyping && <RunAlerts />}
      </View>
    </View>
  );
}
