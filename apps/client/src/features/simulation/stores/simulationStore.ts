import type { Snapshot } from "@uno/simulator/snapshot";
import { useStore } from "zustand";
import { projectStore } from "@/features/projects/stores/projectStore";
import {
  createSimulationStore,
  type SimulationState,
} from "@/features/simulation/stores/createSimulationStore";
import { showPanel } from "@/features/workbench/stores/panelStore";

export const { store: simulationStore, actions: simulationActions } = createSimulationStore({
  projects: projectStore,
  clock: { now: () => performance.now() },
  onRefused: () => showPanel("code"),
});

export const useSimulation = <T>(select: (state: SimulationState) => T): T =>
  useStore(simulationStore, select);

/** Select the narrowest slice: whatever has not changed keeps its identity. */
export const useSnapshot = <T>(select: (snapshot: Snapshot) => T): T =>
  useSimulation(({ snapshot }) => select(snapshot));

/** The learner is watching single statements: while paused, or in slow motion. */
export const isFollowingLines = ({ snapshot: { status }, slowMotion }: SimulationState): boolean =>
  status === "paused" || (status === "running" && slowMotion);
