import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { NoticeSpot } from "@/components/NoticeSpot";
import { Canvas } from "@/features/canvas/components/Canvas";
import { CodePanel } from "@/features/code/components/CodePanel";
import { FaultSheet } from "@/features/faults/components/FaultSheet";
import { HintBar } from "@/features/faults/components/HintBar";
import { SheetRoom } from "@/features/faults/components/SheetRoom";
import { ExerciseGuide } from "@/features/learn/components/ExerciseGuide";
import { ProjectButton } from "@/features/projects/components/ProjectButton";
import { useProject } from "@/features/projects/stores/projectStore";
import { LatestLine } from "@/features/serial/components/LatestLine";
import { SerialPanel } from "@/features/serial/components/SerialPanel";
import { RunBar } from "@/features/simulation/components/RunBar";
import { RunStatus } from "@/features/simulation/components/RunStatus";
import { TaskBar } from "@/features/tasks/components/TaskBar";
import { EditBar } from "@/features/workbench/components/EditBar";
import { standsBeside, usePanels } from "@/features/workbench/stores/panelStore";
import { useAfterFirstFrame } from "@/lib/useAfterFirstFrame";
import { useFormFactor } from "@/lib/useFormFactor";

/** An exercise says what to type, so its guide stays when the keyboard takes the room. */
function LessonBar({ isTyping }: { isTyping?: boolean }): ReactNode {
  const kind = useProject(({ project }) => project.kind);
  if (kind === "task")
    return (
      <View className={isTyping ? "hidden" : "flex"}>
        <TaskBar />
      </View>
    );
  return kind === "exercise" ? <ExerciseGuide /> : null;
}

/** Beside the circuit on a wide screen, under it on a tall one. */
function Panels({ beside }: { beside: boolean }): ReactNode {
  const { code, serial, isCodeEnlarged, isTyping } = usePanels();
  const width = code && isCodeEnlarged ? "w-[64%] max-w-full" : "w-[42%] max-w-2xl";
  const isDue = useAfterFirstFrame();
  if (!code && !serial) return null;
  return (
    <View className={`border-gray-6 bg-gray-1 ${beside ? `${width} border-l` : "flex-1 border-t"}`}>
      {code && <View className="flex-[2]">{isDue && <CodePanel />}</View>}
      {serial && !isTyping && (
        <View className={`border-gray-6 flex-1 ${code ? "min-h-52 border-t" : "border-t-0"}`}>
          {isDue && <SerialPanel />}
        </View>
      )}
    </View>
  );
}

export function WorkbenchScreen(): ReactNode {
  const loading = useProject((state) => state.loading);
  const phone = useFormFactor() === "phone";
  const { width, height } = useWindowDimensions();
  const beside = standsBeside(width, height);
  const codeWantsRoom = usePanels(
    (panels) => panels.code && (panels.isCodeEnlarged || panels.isTyping),
  );
  const isTyping = usePanels((panels) => panels.isTyping);
  const hidesCanvas = codeWantsRoom && !beside;
  // Under the circuit, a few lines of the monitor are enough.
  const canvasShare = usePanels(({ code }) => (beside || code ? "flex-1" : "flex-[1.7]"));
  // Without a panel at the bottom, a notice there would cover the hints and buttons under the circuit.
  const endsInBars = usePanels(({ code, serial }) => beside || !(code || serial));
  if (loading) return <View className="bg-gray-2 flex-1" />;
  return (
    <View className="bg-gray-2 flex-1">
      <View className="border-gray-6 flex-row items-center justify-between gap-2 border-b px-2 py-1">
        <ProjectButton />
        {!phone && <RunBar />}
        <EditBar />
      </View>
      {!beside && <LessonBar isTyping={isTyping} />}
      <View className={`flex-1 ${beside ? "flex-row" : "flex-col"}`}>
        <View className={hidesCanvas ? (isTyping ? "hidden" : "flex-none") : canvasShare}>
          {beside && <LessonBar />}
          <View className={`flex-1 overflow-hidden ${hidesCanvas ? "hidden" : "flex"}`}>
            <Canvas />
            {endsInBars && <NoticeSpot />}
          </View>
          {!hidesCanvas && <LatestLine />}
          {beside && <HintBar />}
          <SheetRoom />
          {beside && <RunStatus />}
        </View>
        {!beside && !isTyping && <HintBar />}
        <Panels beside={beside} />
      </View>
      {!beside && !isTyping && <RunStatus />}
      {phone && !isTyping && (
        <View className="border-gray-6 border-t px-2 py-1">
          <RunBar />
        </View>
      )}
      <FaultSheet />
    </View>
  );
}
