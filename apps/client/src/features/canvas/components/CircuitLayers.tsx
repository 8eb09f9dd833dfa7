import { BOARD_UID } from "@uno/circuit/model";
import { memo, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { G } from "react-native-svg";
import { Carried } from "@/features/canvas/components/Carried";
import { LAYER, OWN_LAYER } from "@/features/canvas/components/layers";
import { PartBody } from "@/features/canvas/components/PartBody";
import { PinSpots } from "@/features/canvas/components/PinSpots";
import { Pointers } from "@/features/canvas/components/Pointers";
import { Surface } from "@/features/canvas/components/Surface";
import { hasSockets, type ScenePart, sceneOf } from "@/features/canvas/geometry/scene";
import { useCanvas, useShownCircuit } from "@/features/canvas/stores/canvasStore";

import { MarkerLayer } from "@/features/markers/components/MarkerLayer";
import { useProject } from "@/features/projects/stores/projectStore";
import { wireColours } from "@/features/wires/colours";
import { WireLayer } from "@/features/wires/components/WireLayer";
import { WirePreview } from "@/features/wires/components/WirePreview";
import { Wires } from "@/features/wires/components/Wires";
import { useAfterFirstFrame } from "@/lib/useAfterFirstFrame";

const Part = memo(function Part({
  item,
  hasSpots,
}: {
  item: ScenePart;
  hasSpots: boolean;
}): ReactNode {
  const { part, definition, box } = item;
  const { uid, rotation } = part;
  const isBase = hasSockets(item) || uid === BOARD_UID;
  return (
    <>
      <Carried uid={uid} box={box} layer={isBase ? LAYER.bases : LAYER.parts}>
        <PartBody item={item} />
      </Carried>
      <Carried uid={uid} box={box} layer={hasSockets(item) ? LAYER.holes : LAYER.pins}>
        {hasSpots && <PinSpots uid={uid} definition={definition} rotation={rotation} />}
      </Carried>
    </>
  );
});

function Parts(): ReactNode {
  // They are many and unseen.
  const hasSpots = useAfterFirstFrame();
  return sceneOf(useShownCircuit()).map((item) => (
    <Part key={item.part.uid} item={item} hasSpots={hasSpots} />
  ));
}

const Markers = memo(function Markers({ carried }: { carried: boolean }): ReactNode {
  const uids = useCanvas(({ drag }) => drag?.uids);
  return <MarkerLayer shows={(uid) => (uids?.includes(uid) ?? false) === carried} />;
});

/** The wires and markers of dragged parts. */
function Trail(): ReactNode {
  const drag = useCanvas((state) => state.drag);
  const saved = useProject(({ project }) => project.circuit);
  const isDragging = drag !== null;
  const colours = useMemo(() => isDragging && wireColours(saved), [isDragging, saved]);
  if (!drag || !colours) return null;
  return (
    <>
      <Wires wires={drag.wires} colours={colours} withTestIds />
      <G transform={`translate(${drag.shift.x} ${drag.shift.y})`}>
        <Markers carried />
      </G>
    </>
  );
}

/** What follows the pointer has a layer of its own, so that the rest is not drawn again under it. */
export function CircuitLayers(): ReactNode {
  return (
    <>
      <Parts />
      <View pointerEvents="none" style={{ position: "absolute", zIndex: LAYER.wires }}>
        <Surface>
          <WireLayer />
        </Surface>
        <Surface>
          <Markers carried={false} />
        </Surface>
      </View>
      <View pointerEvents="none" style={[{ position: "absolute", zIndex: LAYER.live }, OWN_LAYER]}>
        <Surface>
          <Trail />
          <WirePreview />
          <Pointers />
        </Surface>
      </View>
    </>
  );
}
