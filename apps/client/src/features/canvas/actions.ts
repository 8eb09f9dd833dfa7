import { BOARD_UID, type PartProps, type PinRef, type Point } from "@uno/circuit/model";
import type { Rect } from "@uno/circuit/shape";
import type { Place } from "@uno/content/circuit-plan";
import { partName } from "@uno/content/components/catalogue";
import { definitionOf } from "@uno/simulator/parts/registry";
import {
  addWire,
  changeParts,
  newPart,
  removePart,
  removeWire,
  rotatePart,
  shiftParts,
  withPart,
  withRiders,
} from "@/features/canvas/edits";
import type { Target } from "@/features/canvas/geometry/hitTest";
import { freeSpot } from "@/features/canvas/geometry/placement";
import { makeRoomFor, openView, reveal } from "@/features/canvas/stores/cameraStore";
import { currentCircuit, select, useCanvas } from "@/features/canvas/stores/canvasStore";
import { canvasStrings } from "@/features/canvas/strings";
import { boundsOf, grow, overlap } from "@/features/geometry/rect";
import { findPart, findPin, sceneOf } from "@/features/geometry/scene";
import { projectActions } from "@/features/projects/stores/projectStore";
import { simulationStore } from "@/features/simulation/stores/simulationStore";
import { dismissNotice, notify } from "@/lib/notify";
import { currentSettings } from "@/lib/settings/settingsStore";
import { stringsNow } from "@/lib/useStrings";

/** In canvas units: what is shown around a thing that is brought into view. */
const SURROUND = 24;

function pinsBox(refs: readonly PinRef[]): Rect | undefined {
  const pins = refs.flatMap((ref) => findPin(currentCircuit(), ref) ?? []);
  return pins.length > 0 ? grow(boundsOf(pins), SURROUND) : undefined;
}

/** Moves the camera as little as it takes to show these pins. */
export function revealPins(refs: readonly PinRef[]): void {
  const box = pinsBox(refs);
  if (box) reveal(box);
}

/** What the learner is working on. */
export function selectionBox(): Rect | undefined {
  const { selection } = useCanvas.getState();
  if (!selection) return;
  if (selection.kind === "pin") return pinsBox([selection.ref]);
  if (selection.kind === "wire") {
    const path = currentCircuit().wires.find(({ id }) => id === selection.id)?.path;
    return path?.length ? grow(boundsOf(path), SURROUND / 2) : undefined;
  }
  const box = findPart(currentCircuit(), selection.uid)?.box;
  return box && grow(box, SURROUND / 2);
}

export function revealSelection(): void {
  const box = selectionBox();
  if (box) reveal(box);
}

/** Adds a part where it is wanted, or else in a free spot, and shows it. The one board is there already. */
export function placePart(defId: string, wanted?: Place): void {
  const definition = definitionOf(defId);
  const circuit = currentCircuit();
  if (!definition || defId === BOARD_UID) return;
  const isFree = (place: Place): boolean =>
    sceneOf(circuit).every(({ box }) => !overlap(box, { ...definition.shape, ...place }));
  const spot = wanted && isFree(wanted) ? wanted : freeSpot(circuit, definition.shape, openView());
  const part = { ...newPart(circuit, definition, spot), ...spot };
  select(null);
  if (projectActions.editCircuit(() => withPart(circuit, part)))
    makeRoomFor(grow({ ...definition.shape, ...spot }, SURROUND));
}

export function startWire(from: PinRef): void {
  // It could lie over the second pin.
  dismissNotice();
  useCanvas.setState({ selection: { kind: "pin", ref: from }, pending: { from } });
}

export function connect(from: PinRef, to: PinRef): void {
  select(null);
  projectActions.editCircuit((circuit) => addWire(circuit, from, to));
}

/** The first pin starts a wire, and the second ends it. */
export function takePin(ref: PinRef): void {
  const { pending } = useCanvas.getState();
  if (pending) connect(pending.from, ref);
  else startWire(ref);
}

/** While the board is on, a tap only shows the pin's card: looking at two pins must not join them. */
export function tapPin(ref: PinRef): void {
  const { pending, selection, highlights } = useCanvas.getState();
  const isOn = simulationStore.getState().snapshot.status !== "stopped";
  if (!isOn || pending || highlights.assistant.includes(ref)) takePin(ref);
  else select(selection?.kind === "pin" && selection.ref === ref ? null : { kind: "pin", ref });
}

export function dropPendingWire(): void {
  if (useCanvas.getState().pending) select(null);
}

export function remove(target: Target): void {
  const t = stringsNow(canvasStrings);
  const part = target.kind === "part" ? findPart(currentCircuit(), target.uid)?.part : undefined;
  if (part?.uid === BOARD_UID) return;
  projectActions.editCircuit((circuit) =>
    target.kind === "part" ? removePart(circuit, target.uid) : removeWire(circuit, target.id),
  );
  const after = currentCircuit();
  notify({
    text: t("deleted", {
      name: part ? partName(part.defId, currentSettings().language) : t("wire"),
    }),
    action: {
      label: t("bringBack"),
      // After a later edit, it would undo that one instead.
      onPress: () => currentCircuit() === after && projectActions.undo(),
    },
  });
}

export function rotate(uid: string): void {
  projectActions.editCircuit((circuit) => rotatePart(circuit, uid));
  revealSelection();
}

export function nudge(uid: string, by: Point): void {
  projectActions.editCircuit((circuit) => shiftParts(circuit, withRiders(circuit, uid), by));
  revealSelection();
}

export function changeSetting(uid: string, id: string, value: PartProps[string]): void {
  if (findPart(currentCircuit(), uid)?.part.props[id] === value) return;
  projectActions.editCircuit((circuit) =>
    changeParts(circuit, [uid], (part) => ({ ...part, props: { ...part.props, [id]: value } })),
  );
}
