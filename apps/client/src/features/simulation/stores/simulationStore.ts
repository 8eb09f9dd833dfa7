import type { Snapshot } from "@uno/simulator/snapshot";
import { useStore } from "zustand";
import { showPanel } from "@/features/panels/stores/panelStore";
import { projectStore } from "@/features/projects/stores/projectStore";
import {
  createSimulationStore,
  type SimulationState,
} from "@/features/simulation/stores/createSimulationStore";
import { type Signal, signalOf } from "@/lib/live/signal";
import { paced } from "@/lib/paced";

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

/** For a `Live` shape. */
export const snapshotSignal = <T>(select: (snapshot: Snapshot) => T): Signal<T> =>
  signalOf(simulationStore, ({ snapshot }) => select(snapshot));

function switchesAPin({ pins }: Snapshot, { pins: before }: Snapshot): boolean {
  if (pins === before) return false;
  return Object.keys(pins).some(
    (ref) => pins[ref].level !== before[ref]?.level || pins[ref].pulsed !== before[ref].pulsed,
  );
}

const readableStore = paced(
  simulationStore,
  ({ snapshot }, { snapshot: shown }) =>
    snapshot.status !== "running" || shown.status !== "running" || switchesAPin(snapshot, shown),
);

/** For text: levels and steps arrive at once, but gliding numbers only as fast as one can read. */
export const useReadableSnapshot = <T>(select: (snapshot: Snapshot) => T): T =>
  useStore(readableStore, ({ snapshot }) => select(snapshot));

export const readableSignal = <T>(select: (snapshot: Snapshot) => T): Signal<T> =>
  signalOf(readableStore, ({ snapshot }) => select(snapshot));

/** The learner is watching single statements: while paused, or in slow motion. */
export const isFollowingLines = ({ snapshot: { status }, slowMotion }: SimulationState): boolean =>
  status === "paused" || (status === "running" && slowMotion);
