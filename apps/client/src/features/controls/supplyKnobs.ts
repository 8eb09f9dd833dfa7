import { randomUUID } from "expo-crypto";
import { withKnobsSupplied } from "@/features/controls/knobSupply";
import { controlStrings } from "@/features/controls/strings";
import { projectActions, projectStore } from "@/features/projects/stores/projectStore";
import { notify } from "@/lib/notify";
import { stringsNow } from "@/lib/useStrings";

/**
 * In a free project, a knob whose wiper alone is wired still works, and the learner is told why it
 * now has two more wires. In a task or exercise, wiring them is part of the lesson.
 */
export function supplyKnobs(): void {
  const { kind, circuit } = projectStore.getState().project;
  const supplied = kind === "free" ? withKnobsSupplied(circuit, randomUUID) : circuit;
  if (supplied !== circuit && projectActions.editCircuit(() => supplied)) {
    notify({ text: stringsNow(controlStrings)("knobSupplied") });
  }
}
