import { type ReactNode, useMemo } from "react";
import type { ScenePart } from "@/features/canvas/geometry/scene";
import {
  useControls,
  useReadableControls,
  valueSignal,
} from "@/features/controls/stores/controlStore";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import { DRAWINGS } from "@/features/parts/drawings/drawings";
import {
  snapshotSignal,
  useReadableSnapshot,
  useSnapshot,
} from "@/features/simulation/stores/simulationStore";

/** A placed part's drawing, as the board has it now. A stopped board leaves that to the controls. */
export function LiveDrawing({ item }: { item: ScenePart }): ReactNode {
  const { uid, defId, props } = item.part;
  const glideOf = DRAWINGS[defId]?.glideOf;
  const useViews = glideOf ? useReadableSnapshot : useSnapshot;
  const useValues = glideOf ? useReadableControls : useControls;
  const view = useViews(({ parts }) => parts[uid]);
  const worked = useValues(({ values }) => (view ? undefined : values[uid]));
  const isOn = view !== undefined;
  const glide = useMemo(() => {
    if (!glideOf) return;
    if (isOn) return snapshotSignal(({ parts }) => (parts[uid] ? glideOf(parts[uid] as never) : 0));
    const control = item.definition.controls?.find(({ kind }) => kind === "dial");
    return control && valueSignal({ part: item.part, control });
  }, [glideOf, isOn, item, uid]);
  return (
    <PartDrawing
      defId={defId}
      props={worked ? { ...props, ...worked } : props}
      view={view}
      glide={glide}
    />
  );
}
