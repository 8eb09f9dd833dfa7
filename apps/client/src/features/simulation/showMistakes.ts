import { simulationActions } from "@/features/simulation/stores/simulationStore";
import { showPanel } from "@/features/workbench/stores/panelStore";

/** Opens the code at the first problem that Check finds. */
export function showMistakes(): void {
  showPanel("code");
  simulationActions.check();
}
