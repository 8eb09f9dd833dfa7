import { Dimensions } from "react-native";
import { create } from "zustand";
import { layoutOf } from "@/features/panels/layout";
import { formFactorOf, isSmall, type WindowSize } from "@/lib/useFormFactor";

export type Panel = "code" | "serial";

const windowSize = (): WindowSize => Dimensions.get("window");

interface Panels extends Record<Panel, boolean> {
  isCodeEnlarged: boolean;
  /** The on-screen keyboard is up for the code. */
  isTyping: boolean;
}

/** Which panels are open, and how much room the code has. */
export const usePanels = create<Panels>(() => ({
  isCodeEnlarged: false,
  isTyping: false,
  code: !isSmall(windowSize()),
  serial: formFactorOf(windowSize().width) === "desktop",
}));

export const setCodeEnlarged = (isCodeEnlarged: boolean): void =>
  usePanels.setState({ isCodeEnlarged });

export function showPanel(panel: Panel, open = true): void {
  // A phone has room for one panel beside the circuit.
  const others = open && isSmall(windowSize()) ? { code: false, serial: false } : {};
  usePanels.setState({ ...others, [panel]: open });
}

/** Closes the panels where they crowd the circuit. */
export function favourCircuit(): void {
  if (layoutOf(windowSize()) !== "beside") usePanels.setState({ code: false, serial: false });
}
