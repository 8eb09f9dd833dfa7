import { PITCH, type Point } from "@uno/circuit/model";
import { nudge, remove, rotate } from "@/features/canvas/actions";
import type { Target } from "@/features/canvas/geometry/hitTest";
import { fingers } from "@/features/canvas/gestures/hands";
import { steerBy, stopMagnifying, zoomStep, zoomToFit } from "@/features/canvas/stores/cameraStore";
import {
  currentCircuit,
  select,
  showPicker,
  useCanvas,
} from "@/features/canvas/stores/canvasStore";
import { projectActions } from "@/features/projects/stores/projectStore";
import { focusOn } from "@/lib/access/access";

/** In pixels, for one press of an arrow key. */
const PAN_STEP = 40;

export const ARROWS: Record<string, Point | undefined> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export interface KeyPress {
  key: string;
  shift: boolean;
  /** Ctrl, or Cmd on a Mac. */
  command: boolean;
}

function backOut(): void {
  fingers.cancelAll();
  stopMagnifying();
  showPicker(false);
  select(null);
}

/** On a pin it is the newest wire there, which is the keyboard's way to a wire. */
function target(): Target | undefined {
  const { selection, hovered } = useCanvas.getState();
  if (selection && selection.kind !== "pin") return selection;
  const ref = selection?.ref ?? hovered;
  const wire = currentCircuit()
    .wires.filter(({ fromPin, toPin }) => fromPin === ref || toPin === ref)
    .at(-1);
  return wire && { kind: "wire", id: wire.id };
}

function deleteTarget(): void {
  const doomed = target();
  select(null);
  if (doomed) remove(doomed);
}

/** Tab would choose other parts on its way to the inspector. */
function editTarget(): void {
  const edited = target();
  if (!edited) return;
  select(edited);
  requestAnimationFrame(() => focusOn("inspector"));
}

function selectedUid(): string | undefined {
  const { selection } = useCanvas.getState();
  return selection?.kind === "part" ? selection.uid : undefined;
}

function rotateSelection(): void {
  const uid = selectedUid();
  if (uid) rotate(uid);
}

const PLAIN: Record<string, (() => void) | undefined> = {
  escape: backOut,
  delete: deleteTarget,
  backspace: deleteTarget,
  e: editTarget,
  r: rotateSelection,
  a: () => showPicker(true),
  "+": () => zoomStep(1),
  "=": () => zoomStep(1),
  "-": () => zoomStep(-1),
  "0": zoomToFit,
  f: zoomToFit,
};

/** What a key does on the workbench, if anything. */
export function actionFor({ key, shift, command }: KeyPress): (() => void) | undefined {
  const name = key.toLowerCase();
  if (command && name === "z") return shift ? projectActions.redo : projectActions.undo;
  if (command) return name === "y" ? projectActions.redo : undefined;
  const arrow = ARROWS[key];
  if (!arrow) return PLAIN[name];
  const uid = selectedUid();
  const times = (length: number): Point => ({ x: arrow.x * length, y: arrow.y * length });
  if (uid) return () => nudge(uid, times(shift ? 5 * PITCH : PITCH));
  return () => steerBy(1, times(PAN_STEP), { x: 0, y: 0 });
}
