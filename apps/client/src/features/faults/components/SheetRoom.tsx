import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { revealFault } from "@/features/faults/revealFault";
import { useFault } from "@/features/faults/stores/faultStore";
import { usePanels } from "@/features/panels/stores/panelStore";

/** Goes under the canvas. On a tall screen it lifts the circuit clear of the fault sheet. */
export function SheetRoom(): ReactNode {
  const fault = useFault((state) => state.fault);
  const hasPanel = usePanels(({ code, serial }) => code || serial);
  const { width, height } = useWindowDimensions();
  if (!fault || hasPanel || width > height) return null;
  return <View className="h-1/3" onLayout={() => revealFault(fault)} />;
}
