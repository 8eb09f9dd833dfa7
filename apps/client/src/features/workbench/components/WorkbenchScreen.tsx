import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { NoticeSpot } from "@/components/NoticeSpot";
import { Canvas } from "@/features/canvas/components/Canvas";
import { FaultSheet } from "@/features/faults/components/FaultSheet";
import { HintBar } from "@/features/faults/components/HintBar";
import { SheetRoom } from "@/features/faults/components/SheetRoom";
import { layoutOf } from "@/features/panels/layout";
import { usePanels } from "@/features/panels/stores/panelStore";
import { ProjectButton } from "@/features/projects/components/ProjectButton";
import { useProject } from "@/features/projects/stores/projectStore";
import { LatestLine } from "@/features/serial/components/LatestLine";
import { RunAlerts } from "@/features/simulation/components/RunAlerts";
import { RunBar } from "@/features/simulation/components/RunBar";
import { StepWatch } from "@/features/simulation/components/StepWatch";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";
import { EditBar } from "@/features/workbench/components/EditBar";
import { LessonBar } from "@/features/workbench/components/LessonBar";
import { Panels } from "@/features/workbench/components/Panels";
import { useFormFactor } from "@/lib/useFormFactor";

/** In a lower window, a halt's message leaves room for the circuit or a panel, and for nothing else. */
const ROOM_FOR_HALT = 700;

/** The project's name takes what room is left, so that Run stays where it is. */
function TopBar({ runs, isHidden }: { runs: boolean; isHidden: boolean }): ReactNode {
  return (
    <View
      className={`border-gray-6 flex-row items-center gap-1 border-b px-2 py-1 ${isHidden ? "hidden" : "flex"}`}
    >
      <View className="min-w-11 flex-1 flex-row">
        <ProjectButton />
      </View>
      {runs && <RunBar />}
      <View className="items-end lg:flex-1">
        <EditBar />
      </View>
    </View>
  );
}

export function WorkbenchScreen(): ReactNode {
  const loading = useProject((state) => state.loading);
  const size = useWindowDimensions();
  const layout = layoutOf(size);
  const isStacked = layout === "stacked";
  const runsByThumb = useFormFactor() === "phone" && isStacked;
  const isTyping = usePanels((panels) => panels.isTyping);
  const isEnlarged = usePanels(
    ({ code, isCodeEnlarged }) => code && (isCodeEnlarged || (isTyping && layout !== "beside")),
  );
  const isCramped =
    useSnapshot(({ halted }) => halted !== null) && isStacked && size.height < ROOM_FOR_HALT;
  const hasPanel = usePanels(({ code, serial }) => code || serial);
  const hidesCanvas = (isEnlarged && layout !== "beside") || (isCramped && hasPanel);
  // Under the circuit, a few lines of the monitor are enough.
  const canvasShare = usePanels(({ code }) => (isStacked && !code ? "flex-[1.7]" : "flex-1"));
  const hiddenShare = isStacked && !isTyping ? "flex-none" : "hidden";
  // Without a panel at the bottom, a notice there would cover the hints and buttons under the circuit.
  const endsInBars = !isStacked || !hasPanel;
  if (loading) return <View className="bg-gray-2 flex-1" />;
  return (
    <View className="bg-gray-2 flex-1">
      <TopBar runs={!runsByThumb} isHidden={isTyping && layout === "sideways"} />
      {isStacked && (
        <View className={isCramped && !isTyping ? "hidden" : "flex shrink"}>
          <LessonBar isTyping={isTyping} />
        </View>
      )}
      <View className={`flex-1 ${isStacked ? "flex-col" : "flex-row"}`}>
        <View className={hidesCanvas ? hiddenShare : canvasShare}>
          {layout === "beside" && <LessonBar />}
          <View className={`flex-1 overflow-hidden ${hidesCanvas ? "hidden" : "flex"}`}>
            <Canvas />
            {endsInBars && <NoticeSpot />}
          </View>
          {!hidesCanvas && !isCramped && <LatestLine />}
          {!isStacked && <HintBar />}
          <SheetRoom />
          {layout === "beside" && <RunAlerts />}
          {!isStacked && <StepWatch />}
        </View>
        {isStacked && !isTyping && <HintBar />}
        <Panels layout={layout} isEnlarged={isEnlarged} />
      </View>
      {isStacked && !isTyping && (
        <>
          <View className="max-h-[25%]">
            <RunAlerts />
          </View>
          <StepWatch />
        </>
      )}
      {runsByThumb && !isTyping && (
        <View className="border-gray-6 border-t px-2 py-1">
          <RunBar />
        </View>
      )}
      <FaultSheet />
    </View>
  );
}
