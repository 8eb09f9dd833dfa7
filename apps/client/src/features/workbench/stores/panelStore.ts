import { Dimensions } from "react-native";
import { create } from "zustand";
import { type FormFactor, formFactorOf } from "@/lib/useFormFactor";

export type Panel = "code" | "serial";

const formFactor = (): FormFactor => formFactorOf(Dimensions.get("window").width);

/** Which panels are open. */
export const usePanels = create<Record<Panel, boolean>>(() => ({
  code: formFactor() !== "phone",
  serial: formFactor() === "desktop",
}));

export function showPanel(panel: Panel, open = true): void {
  // A phone has room for one panel beside the circuit.
  const others = open && formFactor() === "phone" ? { code: false, serial: false } : {};
  usePanels.setState({ ...others, [panel]: open });
}
