import type { Circuit } from "@uno/circuit/model";
import { findFault } from "@uno/simulator/electronics/check";
import { pinUseOf } from "@uno/simulator/running/pin-use";
import type { Fault } from "@uno/simulator/snapshot";
import { create } from "zustand";
import { markFaultyWire } from "@/features/canvas/stores/canvasStore";
import { blamedWire, isLatestWire, remedied } from "@/features/faults/remedy";
import { projectActions, projectStore } from "@/features/projects/stores/projectStore";
import { simulationActions, simulationStore } from "@/features/simulation/stores/simulationStore";
import { stopAll } from "@/lib/stopAll";

interface FaultState {
  fault: Fault | null;
  /** An edit other than a new wire caused it, so taking that edit back is a way out too. */
  canTakeBack: boolean;
}

export const useFault = create<FaultState>(() => ({ fault: null, canTakeBack: false }));

let ofWiring: Fault | null = null;

/** The board's snapshot lags a frame behind an edit, so it may blame a wire that has gone. */
function ofRunningBoard(circuit: Circuit): Fault | null {
  const { fault } = simulationStore.getState().snapshot;
  return fault && "wireId" in fault.blame && !blamedWire(fault, circuit) ? null : fault;
}

function publish(): void {
  const { project, past } = projectStore.getState();
  const fault = ofWiring ?? ofRunningBoard(project.circuit);
  const canTakeBack =
    ofWiring !== null && past.length > 0 && !isLatestWire(ofWiring, project.circuit, past.at(-1));
  useFault.setState({ fault, canTakeBack });
  markFaultyWire(fault && "wireId" in fault.blame ? fault.blame.wireId : undefined);
  if (fault && simulationStore.getState().snapshot.status === "running") simulationActions.pause();
}

function checkWiring(): void {
  const { code, circuit } = projectStore.getState().project;
  ofWiring = findFault(circuit, pinUseOf(code));
  publish();
}

/**
 * Checks each change of the circuit, and follows the running board. Typing in the sketch brings up
 * no fault until it runs. Returns how to stop.
 */
export function watchFaults(): () => void {
  checkWiring();
  return stopAll([
    projectStore.subscribe(({ project }, before) => {
      if (project.circuit !== before.project.circuit) checkWiring();
    }),
    simulationStore.subscribe(({ snapshot }, before) => {
      if (snapshot.fault !== before.snapshot.fault) publish();
    }),
  ]);
}

/** A wire that was just drawn is undone, so that Undo does not lead back into the fault. */
export function confirmFault(): void {
  const { fault } = useFault.getState();
  const { project, past } = projectStore.getState();
  if (!fault) return;
  if (isLatestWire(fault, project.circuit, past.at(-1))) projectActions.undo();
  else projectActions.editCircuit((circuit) => remedied(circuit, fault));
}
