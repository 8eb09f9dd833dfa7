import { BOARD_UID, type PlacedComponent } from "@uno/circuit/model";
import { describePart } from "@uno/content/components/catalogue";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { G } from "react-native-svg";
import { revealSelection } from "@/features/canvas/actions";
import { ControlSpots } from "@/features/canvas/components/ControlSpots";
import { LiveDrawing } from "@/features/canvas/components/LiveDrawing";
import { CANVAS_CURSOR, frameStyle } from "@/features/canvas/components/layers";
import { Surface } from "@/features/canvas/components/Surface";
import { select, useCanvas } from "@/features/canvas/stores/canvasStore";
import { grow } from "@/features/geometry/rect";
import type { ScenePart } from "@/features/geometry/scene";
import { ResistanceLabel } from "@/features/parts/components/ResistanceLabel";
import { DRAWING_BLEED } from "@/features/parts/drawing";
import { placementOf } from "@/features/parts/placement";
import { readablePart } from "@/features/simulation/stores/simulationStore";
import { accessProps } from "@/lib/access/access";
import { useSignalProps } from "@/lib/live/useSignalProps";
import { useLanguage } from "@/lib/useStrings";

/** Leaves the holes along a part's edge free to be touched. */
const INSET = 2;
/** To a browser, a click on a control is a click on its part. VoiceOver would skip nested ones. */
const NESTS_CONTROLS = Platform.OS === "web";

function choose({ uid }: PlacedComponent): void {
  // On the way from one pin to the next, the keyboard passes other parts.
  if (useCanvas.getState().pending) return;
  select(uid === BOARD_UID ? null : { kind: "part", uid });
  revealSelection();
}

export function PartBody({ item, number }: { item: ScenePart; number?: number }): ReactNode {
  const { part, definition, box } = item;
  const inFrame = { ...part, x: -INSET, y: -INSET };
  const language = useLanguage();
  const name = useSignalProps(readablePart(part.uid), (view) => ({
    "aria-label": describePart(part.defId, view, language, number),
  }));
  const controls = <ControlSpots item={item} inset={NESTS_CONTROLS ? INSET : 0} />;
  return (
    <>
      <View
        testID={`part:${part.defId}:${part.uid}`}
        role="group"
        tabIndex={0}
        style={[frameStyle(grow({ ...box, x: 0, y: 0 }, -INSET)), CANVAS_CURSOR]}
        {...name}
        {...accessProps({ activate: () => choose(part), enter: () => choose(part) })}
      >
        <Surface region={grow(box, DRAWING_BLEED)} origin={grow(box, -INSET)}>
          <G transform={placementOf(inFrame, definition.shape)}>
            <LiveDrawing item={item} />
          </G>
          <ResistanceLabel part={inFrame} />
        </Surface>
        {NESTS_CONTROLS && controls}
      </View>
      {!NESTS_CONTROLS && controls}
    </>
  );
}
