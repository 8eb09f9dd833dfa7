import type { ReactNode } from "react";
import { View } from "react-native";
import { toScreen } from "@/features/canvas/geometry/camera";
import { findPin } from "@/features/canvas/geometry/scene";
import { useView } from "@/features/canvas/stores/cameraStore";
import { currentCircuit, useCanvas } from "@/features/canvas/stores/canvasStore";
import { MarkerKey } from "@/features/markers/components/MarkerKey";
import { PinCard } from "@/features/markers/components/PinCard";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";

/** While the board is on: the tapped pin's card, on the far side from the pin, or else the colour key. */
export function LevelNotes(): ReactNode {
  const isOn = useSnapshot(({ status }) => status !== "stopped");
  const ref = useCanvas(({ selection }) => (selection?.kind === "pin" ? selection.ref : null));
  const { size, covered, rested } = useView();
  if (!isOn) return null;
  const pin = ref && findPin(currentCircuit(), ref);
  const isHigh = pin && toScreen(rested, pin).y < (size.height - covered) / 2;
  return (
    <View
      pointerEvents="none"
      className="absolute right-2 left-2 items-start"
      style={isHigh ? { bottom: covered + 8 } : { top: 8 }}
    >
      {ref ? (
        <PinCard pin={ref} />
      ) : (
        <View className="bg-gray-2 rounded-lg px-1.5 py-1">
          <MarkerKey />
        </View>
      )}
    </View>
  );
}
