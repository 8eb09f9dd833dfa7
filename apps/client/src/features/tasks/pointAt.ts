import type { PinRef } from "@uno/circuit/model";
import { revealPins } from "@/features/canvas/actions";
import { highlightPins } from "@/features/canvas/stores/canvasStore";
import { setCodeEnlarged } from "@/features/panels/stores/panelStore";
import { projectStore } from "@/features/projects/stores/projectStore";

/** Rings the pins until the circuit next changes. */
export function pointAtPins(pins: PinRef[]): void {
  const { circuit } = projectStore.getState().project;
  setCodeEnlarged(false);
  highlightPins("hint", pins);
  revealPins(pins);
  const stop = projectStore.subscribe(({ project }) => {
    if (project.circuit === circuit) return;
    highlightPins("hint", []);
    stop();
  });
}
