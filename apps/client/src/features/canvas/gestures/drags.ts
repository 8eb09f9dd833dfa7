import { BOARD_UID, type Circuit, type Point } from "@uno/circuit/model";
import { definitionOf } from "@uno/simulator/parts/registry";
import { connect, startWire, tapPin } from "@/features/canvas/actions";
import { newPart, withPart } from "@/features/canvas/edits";
import { toCanvas } from "@/features/canvas/geometry/camera";
import { nearestPin, type Probe } from "@/features/canvas/geometry/hitTest";
import type { Grip, Pointer } from "@/features/canvas/gestures/fingers";
import { startMove } from "@/features/canvas/gestures/partMove";
import { camera, useView } from "@/features/canvas/stores/cameraStore";
import {
  currentCircuit,
  select,
  showPicker,
  useCanvas,
} from "@/features/canvas/stores/canvasStore";
import { NO_STEP, useDragStep } from "@/features/canvas/stores/dragStepStore";
import { contains, distance, snap } from "@/features/geometry/rect";
import { layOut, type ScenePart, type ScenePin } from "@/features/geometry/scene";
import { projectActions } from "@/features/projects/stores/projectStore";

/** A part that lies still this long is routed at once, since no movement can stutter then. */
const REST_MS = 100;

export function probeAt(pointer: Omit<Pointer, "id">): Probe {
  const now = camera.get();
  const { finger } = pointer;
  const favoured = useCanvas.getState().highlights.assistant;
  return {
    circuit: currentCircuit(),
    point: toCanvas(now, pointer),
    scale: now.scale,
    finger,
    favoured,
  };
}

/** Points the pending wire at the pointer, or at the pin that it is on. */
export function aimWire(probe: Probe): void {
  const { pending } = useCanvas.getState();
  if (!pending) return;
  const near = nearestPin(probe)?.pin.ref;
  const toPin = near === pending.from ? undefined : near;
  useCanvas.setState({ pending: { ...pending, to: probe.point, toPin }, hovered: toPin ?? null });
}

export function dragWire(from: ScenePin): Grip {
  startWire(from.ref);
  const cancel = (): void => useCanvas.setState({ selection: null, pending: null, hovered: null });
  return {
    move: (to) => aimWire(probeAt(to)),
    release(at) {
      const toPin = useCanvas.getState().pending?.toPin;
      const { point, scale } = probeAt(at);
      cancel();
      if (toPin) connect(from.ref, toPin);
      // A tap that slipped is still a tap.
      else if (distance(point, from) * scale < 30) tapPin(from.ref);
    },
    cancel,
  };
}

/** Carries a part of `circuit` by the point `grabbed`, in canvas units. Letting go is one undo step. */
export function dragPart(circuit: Circuit, moved: ScenePart, grabbed: Point): Grip {
  const before = currentCircuit();
  const { drag, following, moveBy, shifted, step } = startMove(circuit, moved);
  let catchUp: ReturnType<typeof setTimeout> | undefined;

  function show(isResting = false): void {
    clearTimeout(catchUp);
    if (isResting || following.mayRoute) following.route(shifted());
    else catchUp = setTimeout(() => show(true), REST_MS);
    useDragStep.setState(step());
  }

  function cancel(): void {
    clearTimeout(catchUp);
    useCanvas.setState({ drag: null });
    useDragStep.setState(NO_STEP);
  }

  if (useCanvas.getState().selection?.kind !== "part") select(null);
  show();
  useCanvas.setState({ hovered: null, drag });
  return {
    move(to) {
      const point = toCanvas(camera.get(), to);
      if (moveBy({ x: point.x - grabbed.x, y: point.y - grabbed.y })) show();
    },
    release() {
      // An undo or a fault may have changed the circuit under the finger.
      if (shifted() !== before && currentCircuit() === before)
        projectActions.editCircuit(() => following.route(shifted()));
      cancel();
    },
    cancel,
  };
}

/** Carries a new part in from the picker. Letting go outside the canvas adds nothing. */
export function dragNewPart(defId: string, from: Pointer): Grip | null {
  const definition = definitionOf(defId);
  if (!definition || defId === BOARD_UID) return null;
  const { circuit, point } = probeAt(from);
  const { width, height } = definition.shape;
  const corner = { x: snap(point.x - width / 2), y: snap(point.y - height / 2) };
  const part = newPart(circuit, definition, corner);
  const item = layOut(part);
  if (!item) return null;
  select(null);
  const grip = dragPart(withPart(circuit, part), item, point);
  return {
    ...grip,
    release(at, still) {
      if (!contains({ x: 0, y: 0, ...useView.getState().size }, at)) return grip.cancel();
      showPicker(false);
      grip.move?.(at);
      grip.release(at, still);
    },
  };
}
