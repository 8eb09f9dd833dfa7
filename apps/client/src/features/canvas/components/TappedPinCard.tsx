import type { ReactNode } from "react";
import { View } from "react-native";
import { toScreen } from "@/features/canvas/geometry/camera";
import { useView } from "@/features/canvas/stores/cameraStore";
import { currentCircuit, useCanvas } from "@/features/canvas/stores/canvasStore";
import { findPin } from "@/features/geometry/scene";
import { PinCard } from "@/features/markers/components/PinCard";
import { useIsOn } from "@/features/simulation/stores/simulationStore";

/** While the board is on: the tapped pin's card, on the far side from the pin. */
export function TappedPinCard(): ReactNode {
  const isOn = useIsOn();
  const ref = useCanvas(({ selection }) => (selection?.kind === "pin" ? selection.ref : null));
  const { size, covered, rested } = useView();
  if (!isOn || !ref) return null;
  const pin = findPin(currentCircuit(), ref);
  const isHigh = pin && toScreen(rested, pin).y < (size.height - covered) / 2;
  return (
    <View
      pointerEvents="none"
      className="absolute right-2 left-2 items-start"
      style={isHigh ? { bottom: covered + 8 } : { top: 8 }}
    >
      <PinCard pin={ref} />
    </View>
  );
}
