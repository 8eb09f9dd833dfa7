import type { Circuit, PinRef, Point } from "@uno/circuit/model";
import { create } from "zustand";
import type { Hold } from "@/features/canvas/gestures/fingers";
import { projectStore, useProject } from "@/features/projects/stores/projectStore";

export type Selection =
  { kind: "part"; uid: string } | { kind: "wire"; id: string } | { kind: "pin"; ref: PinRef };

/** A wire with one end. `to` is where the pointer is, and `toPin` the pin that it would take. */
export interface PendingWire {
  from: PinRef;
  to?: Point;
  toPin?: PinRef;
}

/** What holds for a whole drag. Its steps are in `dragStepStore`. */
export interface Drag {
  uids: string[];
  /** The wires that hang on them. */
  wireIds: string[];
  /** As it was grabbed. A part from the picker is in it already. */
  circuit: Circuit;
}

export const isCarried = (drag: Drag | null, uid: string): boolean =>
  drag?.uids.includes(uid) ?? false;

export type HighlightSource = "assistant" | "hint" | "code";

export interface CanvasState {
  selection: Selection | null;
  pending: PendingWire | null;
  drag: Drag | null;
  /** The pin under the mouse, a dragged wire or the keyboard's focus. */
  hovered: PinRef | null;
  /** The pin that a finger rests on. */
  touched: PinRef | null;
  /** A long press that is about to delete something. */
  hold: Hold | null;
  picking: boolean;
  /** It is drawn in red. */
  faultyWireId?: string;
  highlights: Record<HighlightSource, readonly PinRef[]>;
}

const IDLE = {
  selection: null,
  pending: null,
  drag: null,
  hovered: null,
  touched: null,
  hold: null,
  picking: false,
};

export const useCanvas = create<CanvasState>(() => ({
  ...IDLE,
  highlights: { assistant: [], hint: [], code: [] },
}));

export const select = (selection: Selection | null): void =>
  useCanvas.setState({ selection, pending: null });

export const showPicker = (picking: boolean): void => useCanvas.setState({ picking });

/** Rings and names these pins until the same source passes others, or none. */
export const highlightPins = (source: HighlightSource, pins: readonly PinRef[]): void =>
  useCanvas.setState(({ highlights }) => ({ highlights: { ...highlights, [source]: pins } }));

export const markFaultyWire = (faultyWireId: string | undefined): void =>
  useCanvas.setState({ faultyWireId });

/** The pins that wear a ring, the learner's own first. */
export function pointedPins({ touched, hovered, selection, highlights }: CanvasState): PinRef[] {
  const selected = selection?.kind === "pin" ? selection.ref : null;
  const refs = [touched, hovered, selected, ...Object.values(highlights).flat()];
  return [...new Set(refs.filter((ref) => ref !== null))];
}

/** The pins that also wear their name. A hint stays for long, and names would hide the legs that it is about. */
export const namedPins = (state: CanvasState): PinRef[] =>
  pointedPins({ ...state, highlights: { ...state.highlights, hint: [] } });

export const currentCircuit = (): Circuit => projectStore.getState().project.circuit;

/** The project's circuit, or the grabbed one during a drag. */
export function useShownCircuit(): Circuit {
  const saved = useProject(({ project }) => project.circuit);
  return useCanvas(({ drag }) => drag?.circuit ?? saved);
}

function exists(selection: Selection, { components, wires }: Circuit): boolean {
  if (selection.kind === "wire") return wires.some(({ id }) => id === selection.id);
  return components.some(({ uid }) =>
    selection.kind === "part" ? uid === selection.uid : selection.ref.startsWith(`${uid}.`),
  );
}

projectStore.subscribe(({ opening, project }, before) => {
  const { selection } = useCanvas.getState();
  if (opening !== before.opening || (selection && !exists(selection, project.circuit)))
    useCanvas.setState(IDLE);
});
