import type { Snapshot } from "@uno/simulator/snapshot";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";
import { createStore } from "zustand/vanilla";
import { showPanel } from "@/features/panels/stores/panelStore";
import { projectStore } from "@/features/projects/stores/projectStore";
import {
  createSimulationStore,
  type SimulationState,
} from "@/features/simulation/stores/createSimulationStore";
import { entrySignals, type Signal, signalOf } from "@/lib/live/signal";
import { paced } from "@/lib/paced";

export const { store: simulationStore, actions: simulationActions } = createSimulationStore({
  projects: projectStore,
  clock: { now: () => performance.now() },
  onRefused: () => showPanel("code"),
});

const GLIDING = ["millis", "pins", "parts", "serialLog", "serialStart", "serialOpen"] as const;

/** A snapshot without what may change in every frame. Signals follow the rest. */
export type CalmSnapshot = Omit<Snapshot, (typeof GLIDING)[number]>;
type CalmState = Omit<SimulationState, "snapshot"> & { snapshot: CalmSnapshot };

const calmStore = createStore<CalmState>(() => simulationStore.getState());
const CALM = (Object.keys(simulationStore.getState().snapshot) as (keyof Snapshot)[]).filter(
  (field) => !GLIDING.some((gliding) => gliding === field),
);

simulationStore.subscribe((next, before) => {
  const isCalm =
    CALM.every((field) => next.snapshot[field] === before.snapshot[field]) &&
    shallow({ ...next, snapshot: null }, { ...before, snapshot: null });
  if (!isCalm) calmStore.setState(simulationStore.getState(), true);
});

export const useSimulation = <T>(select: (state: CalmState) => T): T => useStore(calmStore, select);

/** Select the narrowest slice: whatever has not changed keeps its identity. */
export const useSnapshot = <T>(select: (snapshot: CalmSnapshot) => T): T =>
  useSimulation(({ snapshot }) => select(snapshot));

export const useIsOn = (): boolean => useSnapshot(({ status }) => status !== "stopped");

export const snapshotSignal = <T>(select: (snapshot: Snapshot) => T): Signal<T> =>
  signalOf(simulationStore, ({ snapshot }) => select(snapshot));

export const pinSignal = entrySignals(simulationStore, ({ snapshot }) => snapshot.pins);
export const partSignal = entrySignals(simulationStore, ({ snapshot }) => snapshot.parts);

function switchesAPin({ pins }: Snapshot, { pins: before }: Snapshot): boolean {
  if (pins === before) return false;
  return Object.keys(pins).some(
    (ref) => pins[ref].level !== before[ref]?.level || pins[ref].pulsed !== before[ref].pulsed,
  );
}

const readableStore = paced(simulationStore, ({ snapshot }, { snapshot: shown }) => {
  if (snapshot.status !== "running" || shown.status !== "running") return "now";
  return switchesAPin(snapshot, shown) ? "nextFrame" : "atPace";
});

/** For text: every step and level arrives, but gliding numbers only as fast as one can read. */
export const useReadableSnapshot = <T>(select: (snapshot: Snapshot) => T): T =>
  useStore(readableStore, ({ snapshot }) => select(snapshot));

export const readableSignal = <T>(select: (snapshot: Snapshot) => T): Signal<T> =>
  signalOf(readableStore, ({ snapshot }) => select(snapshot));

export const readablePin = entrySignals(readableStore, ({ snapshot }) => snapshot.pins);
export const readablePart = entrySignals(readableStore, ({ snapshot }) => snapshot.parts);

/** The learner is watching single statements: while paused, or in slow motion. */
export const isFollowingLines = ({ snapshot: { status }, slowMotion }: CalmState): boolean =>
  status === "paused" || (status === "running" && slowMotion);
