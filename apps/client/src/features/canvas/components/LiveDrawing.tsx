import type { PlacedComponent } from "@uno/circuit/model";
import { type ReactNode, useMemo } from "react";
import { dialSignals } from "@/features/controls/dialSignals";
import type { Handle } from "@/features/controls/stores/controlStore";
import { useControls } from "@/features/controls/stores/controlStore";
import type { ScenePart } from "@/features/geometry/scene";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import type { Drawing } from "@/features/parts/drawing";
import { DRAWINGS } from "@/features/parts/drawings/drawings";
import { partSignal } from "@/features/simulation/stores/simulationStore";
import { mapped } from "@/lib/live/signal";
import { useSignal } from "@/lib/live/useSignal";

interface Props {
  part: PlacedComponent;
}

function Turning({ part, control }: Handle): ReactNode {
  const dial = useMemo(() => dialSignals({ part, control }), [part, control]);
  return <PartDrawing defId={part.defId} props={part.props} dial={dial} />;
}

function Gliding({ part, glideOf }: Props & Required<Pick<Drawing, "glideOf">>): ReactNode {
  const view = partSignal(part.uid);
  const isOn = useSignal(mapped(view, (shown) => shown !== undefined));
  const glide = mapped(view, (shown) => (shown ? glideOf(shown as never) : 0));
  return <PartDrawing defId={part.defId} props={part.props} glide={isOn ? glide : undefined} />;
}

/** A stopped board leaves it to the controls. */
function Redrawn({ part: { uid, defId, props } }: Props): ReactNode {
  const view = useSignal(useMemo(() => partSignal(uid), [uid]));
  const worked = useControls(({ values }) => (view ? undefined : values[uid]));
  return <PartDrawing defId={defId} props={worked ? { ...props, ...worked } : props} view={view} />;
}

/** A placed part's drawing, as the board has it now. */
export function LiveDrawing({ item: { part, definition } }: { item: ScenePart }): ReactNode {
  const dial = definition.controls?.find(({ kind }) => kind === "dial");
  const glideOf = DRAWINGS[part.defId]?.glideOf;
  if (dial) return <Turning part={part} control={dial} />;
  return glideOf ? <Gliding part={part} glideOf={glideOf} /> : <Redrawn part={part} />;
}
