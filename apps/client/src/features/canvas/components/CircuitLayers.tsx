import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { LAYER } from "@/features/canvas/components/layers";
import { PartBody } from "@/features/canvas/components/PartBody";
import { PinSpots } from "@/features/canvas/components/PinSpots";
import { Pointers } from "@/features/canvas/components/Pointers";
import { Surface } from "@/features/canvas/components/Surface";
import { type ScenePart, sceneOf } from "@/features/canvas/geometry/scene";
import { useShownCircuit } from "@/features/canvas/stores/canvasStore";
import { ControlSpots } from "@/features/controls/components/ControlSpots";
import { MarkerLayer } from "@/features/markers/components/MarkerLayer";
import { WireLayer } from "@/features/wires/components/WireLayer";
import { WirePreview } from "@/features/wires/components/WirePreview";

const Part = memo(function Part({ item }: { item: ScenePart }): ReactNode {
  return (
    <>
      <PartBody item={item} />
      <ControlSpots item={item} />
      <PinSpots item={item} />
    </>
  );
});

function Parts(): ReactNode {
  return sceneOf(useShownCircuit()).map((item) => <Part key={item.part.uid} item={item} />);
}

export function CircuitLayers(): ReactNode {
  return (
    <>
      <Parts />
      <View pointerEvents="none" style={{ position: "absolute", zIndex: LAYER.drawings }}>
        <Surface>
          <WireLayer />
          <WirePreview />
        </Surface>
        <Surface>
          <MarkerLayer />
          <Pointers />
        </Surface>
      </View>
    </>
  );
}
