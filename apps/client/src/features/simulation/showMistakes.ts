import { showPanel } from "@/features/panels/stores/panelStore";
import { simulationActions } from "@/features/simulation/stores/simulationStore";

/** Opens the code at the first problem that Check finds. */
export function showMistakes(): void {
  showPanel("code");
  simulationActions.check();
}
