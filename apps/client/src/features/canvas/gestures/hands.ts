import { Keyboard } from "react-native";
import { remove, tapPin } from "@/features/canvas/actions";
import { type Hit, hitTest, nearestPin, type Probe } from "@/features/canvas/geometry/hitTest";
import { gripControl, tapControl } from "@/features/canvas/gestures/controlGrips";
import { dragPart, dragWire, probeAt } from "@/features/canvas/gestures/drags";
import { type Panner, withEdgePan } from "@/features/canvas/gestures/edgePan";
import { Fingers, type Grip, type Pointer } from "@/features/canvas/gestures/fingers";
import { steering } from "@/features/canvas/gestures/uiThread";
import { magnify, openView, steerBy, stopMagnifying } from "@/features/canvas/stores/cameraStore";
import { select, showPicker, useCanvas } from "@/features/canvas/stores/canvasStore";
import { tick } from "@/features/controls/tick";
import { findPart } from "@/features/geometry/scene";

/** While a wire waits for its second pin, only pins count, and any other drag pans. */
export function meaningOf(probe: Probe): Hit {
  const { pending } = useCanvas.getState();
  const hit = hitTest(probe);
  if (!pending) return hit;
  const near = hit.tap?.kind !== "pin" && hit.control ? undefined : nearestPin(probe);
  if (!near) return { ...hit, tap: null, drag: { kind: "pan" }, hold: null };
  const drag: Hit["drag"] =
    near.pin.ref === pending.from ? { kind: "wire", from: near.pin } : { kind: "pan" };
  return { tap: { kind: "pin", ...near }, drag, hold: null };
}

function hitAt(pointer: Pointer): Hit {
  Keyboard.dismiss();
  showPicker(false);
  return meaningOf(probeAt(pointer));
}

const PANNER: Panner = {
  view: openView,
  pan: (by) => steerBy(1, by, { x: 0, y: 0 }),
  mayPan: () => !useCanvas.getState().pending?.toPin,
};

function gripFor({ drag: meaning }: Hit, from: Pointer): Grip | null {
  if (meaning.kind === "wire") return dragWire(meaning.from);
  const { circuit, point } = probeAt(from);
  const moved = meaning.kind === "part" && findPart(circuit, meaning.uid);
  return moved ? dragPart(circuit, moved, point) : null;
}

function tap({ tap: meaning, control }: Hit, at: Pointer): void {
  if (meaning?.kind === "pin" && meaning.crowded) {
    magnify(at);
    return;
  }
  if (meaning?.kind === "pin") tapPin(meaning.pin.ref);
  else if (!control || !tapControl(control)) select(meaning);
  stopMagnifying();
}

export const fingers = new Fingers({
  hitAt,
  point(hit) {
    const touched = hit?.tap?.kind === "pin" && !hit.tap.crowded ? hit.tap.pin.ref : null;
    if (touched !== useCanvas.getState().touched) useCanvas.setState({ touched });
  },
  work: ({ control }, pointer) => (control ? gripControl(control, pointer) : null),
  drag(hit, from) {
    const grip = gripFor(hit, from);
    return grip && withEdgePan(grip, PANNER);
  },
  tap,
  remove,
  showHold(hold) {
    if (hold?.ripe) tick();
    useCanvas.setState({ hold });
  },
  steer: (ids) => steering.set(ids),
});
