import { BOARD_UID } from "@uno/circuit/model";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Carried } from "@/features/canvas/components/Carried";
import { LAYER, OWN_LAYER } from "@/features/canvas/components/layers";
import { PartBody } from "@/features/canvas/components/PartBody";
import { PartNumber } from "@/features/canvas/components/PartNumber";
import { PinSpots } from "@/features/canvas/components/PinSpots";
import { CarriedPointers, Pointers } from "@/features/canvas/components/Pointers";
import { Strips } from "@/features/canvas/components/Strips";
import { Surface } from "@/features/canvas/components/Surface";
import { DraggedWires } from "@/features/canvas/components/wires/DraggedWires";
import { WireLayer } from "@/features/canvas/components/wires/WireLayer";
import { WirePreview } from "@/features/canvas/components/wires/WirePreview";
import { useShownCircuit } from "@/features/canvas/stores/canvasStore";
import { trayNumbers } from "@/features/controls/components/ControlTray";
import { grow } from "@/features/geometry/rect";
import { hasSockets, type ScenePart, sceneOf } from "@/features/geometry/scene";
import { PartMarkers } from "@/features/markers/components/PartMarkers";
import { DRAWING_BLEED } from "@/features/parts/drawing";
import { useAfterFirstFrame } from "@/lib/useAfterFirstFrame";

const Part = memo(function Part({
  item,
  hasSpots,
  number,
}: {
  item: ScenePart;
  hasSpots: boolean;
  number?: number;
}): ReactNode {
  const { part, definition, box } = item;
  const { uid, rotation } = part;
  const isBase = hasSockets(item) || uid === BOARD_UID;
  return (
    <>
      <Carried uid={uid} box={box} layer={isBase ? LAYER.bases : LAYER.parts}>
        <PartBody item={item} number={number} />
      </Carried>
      <Carried uid={uid} box={box} layer={hasSockets(item) ? LAYER.holes : LAYER.pins}>
        {!hasSockets(item) && (
          <Surface region={grow(box, DRAWING_BLEED)} origin={box}>
            <PartMarkers part={part} shape={definition.shape} />
            {number !== undefined && <PartNumber uid={uid} number={number} />}
          </Surface>
        )}
        {hasSpots && <PinSpots uid={uid} definition={definition} rotation={rotation} />}
      </Carried>
    </>
  );
});

function Parts(): ReactNode {
  // They are many and unseen.
  const hasSpots = useAfterFirstFrame();
  const scene = sceneOf(useShownCircuit());
  const numbers = trayNumbers(scene);
  return scene.map((item) => (
    <Part key={item.part.uid} item={item} hasSpots={hasSpots} number={numbers.get(item.part.uid)} />
  ));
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
      </View>
      <View pointerEvents="none" style={[{ position: "absolute", zIndex: LAYER.live }, OWN_LAYER]}>
        <Surface>
          <DraggedWires />
          <WirePreview />
          <Strips />
          <Pointers carried={false} />
        </Surface>
      </View>
      <CarriedPointers />
    </>
  );
}
