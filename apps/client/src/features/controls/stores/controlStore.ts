import type { PlacedComponent } from "@uno/circuit/model";
import { type Control, restingValue } from "@uno/simulator/parts/definition";
import { create } from "zustand";
import { isAnyDialHeld } from "@/features/controls/dialDrag";
import { sceneOf } from "@/features/geometry/scene";
import { projectActions, projectStore } from "@/features/projects/stores/projectStore";
import { simulationActions, simulationStore } from "@/features/simulation/stores/simulationStore";
import { type Signal, signalOf } from "@/lib/live/signal";
import { paced } from "@/lib/paced";

/** A control of one placed part. */
export interface Handle {
  part: PlacedComponent;
  control: Control;
}

export const keyOf = ({ part, control }: Handle): string => `${part.uid}.${control.id}`;

type Values = Record<string, Record<string, number> | undefined>;

/** By uid and id: where controls stand that are being worked, or that are never saved. */
export const useControls = create<{ values: Values }>(() => ({ values: {} }));

function valueIn(values: Values, { part, control }: Handle): number {
  return values[part.uid]?.[control.id] ?? restingValue(control, part.props);
}

/** The handle's part may be from before the last save, so the project's own is asked. */
export function currentValue({ part, control }: Handle): number {
  const { components } = projectStore.getState().project.circuit;
  const saved = components.find(({ uid }) => uid === part.uid) ?? part;
  return valueIn(useControls.getState().values, { part: saved, control });
}

export const isWorked = ({ part, control }: Handle): boolean =>
  useControls.getState().values[part.uid]?.[control.id] !== undefined;

export const useControlValue = (handle: Handle): number =>
  useControls(({ values }) => valueIn(values, handle));

export const valueSignal = (handle: Handle): Signal<number> =>
  signalOf(useControls, ({ values }) => valueIn(values, handle));

const readableControls = paced(useControls, () => (isAnyDialHeld() ? "atPace" : "now"));

/** For text: under a finger, a dial's value changes only as fast as one can read. */
export const readableValue = (handle: Handle): Signal<number> =>
  signalOf(readableControls, ({ values }) => valueIn(values, handle));

/** Tells the board. `letGo` must follow. */
export function work(handle: Handle, value: number): void {
  const { uid } = handle.part;
  const { control } = handle;
  useControls.setState(({ values }) => ({
    values: { ...values, [uid]: { ...values[uid], [control.id]: value } },
  }));
  simulationActions.input(
    { uid, control: control.id, value },
    "min" in control ? keyOf(handle) : undefined,
  );
}

/** Saves where the control stands, or lets it spring back. */
export function letGo(handle: Handle): void {
  const { part, control } = handle;
  const { values } = useControls.getState();
  const { [control.id]: value, ...others } = values[part.uid] ?? {};
  if (value === undefined) return;
  if (control.saved) {
    projectActions.saveControl(part.uid, { [control.id]: value });
    useControls.setState({ values: { ...values, [part.uid]: others } });
  } else if (springsBack(control) && !isPaused()) work(handle, control.initial);
}

export function setControl(handle: Handle, value: number): void {
  work(handle, value);
  letGo(handle);
}

export const isPaused = (): boolean => simulationStore.getState().snapshot.status === "paused";
export const isStopped = (): boolean => simulationStore.getState().snapshot.status === "stopped";

const springsBack = (control: Control): boolean =>
  control.kind === "press" || ("springs" in control && control.springs === true);

function putBack(which: (control: Control) => boolean): void {
  const { values } = useControls.getState();
  for (const { part, definition } of sceneOf(projectStore.getState().project.circuit))
    for (const control of definition.controls ?? []) {
      const value = values[part.uid]?.[control.id] ?? control.initial;
      if (which(control) && value !== control.initial) work({ part, control }, control.initial);
    }
}

simulationStore.subscribe(({ snapshot: { status } }, { snapshot: before }) => {
  if (status === before.status) return;
  if (status === "stopped") putBack(({ saved }) => !saved);
  // Buttons and sticks latch only for stepping.
  if (status === "running") putBack(springsBack);
});

projectStore.subscribe(({ opening, project: { circuit } }, before) => {
  if (circuit === before.project.circuit) return;
  const kept = opening === before.opening ? circuit.components : [];
  const { values } = useControls.getState();
  // A new part may take the uid of a deleted one.
  const entries = Object.entries(values).filter(([uid]) => kept.some((part) => part.uid === uid));
  if (entries.length < Object.keys(values).length)
    useControls.setState({ values: Object.fromEntries(entries) });
});
