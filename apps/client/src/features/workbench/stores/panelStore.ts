import { Dimensions } from "react-native";
import { create } from "zustand";
import { type FormFactor, formFactorOf } from "@/lib/useFormFactor";

export type Panel = "code" | "serial";

const formFactor = (): FormFactor => formFactorOf(Dimensions.get("window").width);

/** Whether a window of this size has the panels beside the circuit, rather than under it. */
export const standsBeside = (width: number, height: number): boolean =>
  formFactorOf(width) !== "phone" && (width > height || width >= 1000);

interface Panels extends Record<Panel, boolean> {
  isCodeEnlarged: boolean;
  /** The on-screen keyboard is up for the code. */
  isTyping: boolean;
}

/** Which panels are open, and how much room the code has. */
export const usePanels = create<Panels>(() => ({
  isCodeEnlarged: false,
  isTyping: false,
  code: formFactor() !== "phone",
  serial: formFactor() === "desktop",
}));

export const setCodeEnlarged = (isCodeEnlarged: boolean): void =>
  usePanels.setState({ isCodeEnlarged });

export function showPanel(panel: Panel, open = true): void {
  // A phone has room for one panel beside the circuit.
  const others = open && formFactor() === "phone" ? { code: false, serial: false } : {};
  usePanels.setState({ ...others, [panel]: open });
}

/** Closes the panels where they take their room from the circuit's height. */
export function favourCircuit(): void {
  const { width, height } = Dimensions.get("window");
  if (!standsBeside(width, height)) usePanels.setState({ code: false, serial: false });
}
