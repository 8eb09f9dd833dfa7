import type { Point } from "@uno/circuit/model";
import { useFocusEffect } from "expo-router";
import { type RefObject, useCallback } from "react";
import type { View } from "react-native";
import type { Hit } from "@/features/canvas/geometry/hitTest";
import { wheelControl } from "@/features/canvas/gestures/controlGrips";
import { aimWire, probeAt } from "@/features/canvas/gestures/drags";
import { meaningOf } from "@/features/canvas/gestures/hands";
import { ARROWS, actionFor } from "@/features/canvas/gestures/keys";
import { steerBy } from "@/features/canvas/stores/cameraStore";
import { useCanvas } from "@/features/canvas/stores/canvasStore";
import { clamp } from "@/features/geometry/rect";

const ORIGIN = { x: 0, y: 0 };
/** Pixels for each unit that a wheel may count in: pixels, lines, pages. */
const WHEEL_UNITS = [1, 33, 400];
/** A mouse wheel clicks by at least this many pixels. A trackpad starts more gently. */
const WHEEL_CLICK = 50;
/** Wheel events closer in time than this belong to one stroke, which keeps its meaning. */
const STROKE_MS = 200;
const MIDDLE_BUTTON = 4;

function pointIn(element: HTMLElement, { clientX, clientY }: MouseEvent): Point {
  const { left, top } = element.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

function wheelListener(element: HTMLElement): (event: WheelEvent) => void {
  let stroke: { kind: "pan" | "zoom" | "control"; at: number } | undefined;
  return (event) => {
    event.preventDefault();
    const point = pointIn(element, event);
    const [x, y] = [event.deltaX, event.deltaY].map(
      (delta) => delta * WHEEL_UNITS[event.deltaMode],
    );
    // A trackpad's pinch arrives as a wheel with Ctrl.
    if (event.ctrlKey || event.metaKey)
      return steerBy(Math.exp(-clamp(y, -25, 25) / 100), point, point);

    const going = stroke && event.timeStamp - stroke.at < STROKE_MS ? stroke.kind : undefined;
    const { control } = meaningOf(probeAt({ ...point, finger: false }));
    const turns = (!going || going === "control") && control && wheelControl(control, x - y);
    const isWheel = x === 0 && Math.abs(y) >= WHEEL_CLICK && !event.shiftKey;
    const kind = turns
      ? "control"
      : going === "pan" || going === "zoom"
        ? going
        : isWheel
          ? "zoom"
          : "pan";
    stroke = { kind, at: event.timeStamp };
    if (kind === "zoom") steerBy(Math.exp(-clamp(y, -200, 200) / 500), point, point);
    if (kind === "pan") steerBy(1, event.shiftKey && x === 0 ? { x: y, y: 0 } : { x, y }, ORIGIN);
  };
}

function cursorFor({ tap, control }: Hit): string {
  if (tap?.kind === "pin") return "crosshair";
  if (control || tap?.kind === "wire") return "pointer";
  return tap ? "move" : "default";
}

function hover(element: HTMLElement, event: PointerEvent): void {
  // React would search all of the canvas's ancestors for a listener, in each frame of a drag.
  event.stopPropagation();
  if (event.buttons === MIDDLE_BUTTON)
    steerBy(1, ORIGIN, { x: event.movementX, y: event.movementY });
  if (event.pointerType === "touch" || event.buttons !== 0) return;
  const probe = probeAt({ ...pointIn(element, event), finger: false });
  const hit = meaningOf(probe);
  const hovered = hit.tap?.kind === "pin" ? hit.tap.pin.ref : null;
  aimWire(probe);
  if (hovered !== useCanvas.getState().hovered) useCanvas.setState({ hovered });
  element.style.setProperty("cursor", cursorFor(hit));
}

function pressKey(viewport: HTMLElement, event: KeyboardEvent): void {
  const { key, target } = event;
  if (event.defaultPrevented || event.altKey || !(target instanceof HTMLElement)) return;
  if (document.querySelector("[aria-modal=true]")) return;
  const isTyping = target.closest("input, textarea, select, [contenteditable]") !== null;
  const isInPicker = key === "Escape" && useCanvas.getState().picking;
  // Elsewhere, arrows scroll a list or move a slider.
  const isForOthers = key in ARROWS && target !== document.body && !viewport.contains(target);
  if ((isTyping && !isInPicker) || isForOthers) return;
  const action = actionFor({ key, shift: event.shiftKey, command: event.ctrlKey || event.metaKey });
  if (!action) return;
  event.preventDefault();
  action();
}

/** A browser scrolls even a clipped box to show a focused element. The camera takes that over. */
function takeOverScroll(element: HTMLElement): void {
  const scrolled = { x: element.scrollLeft, y: element.scrollTop };
  if (scrolled.x === 0 && scrolled.y === 0) return;
  element.scrollTo(0, 0);
  steerBy(1, scrolled, ORIGIN);
}

/** Wheel, trackpad, hover and keys, for as long as the workbench is the screen in front. */
export function useBrowserInput(viewport: RefObject<View | null>): void {
  useFocusEffect(
    useCallback(() => {
      const element: unknown = viewport.current;
      if (!(element instanceof HTMLElement)) return;
      const listening = new AbortController();
      const options = { signal: listening.signal, passive: false };
      element.addEventListener("wheel", wheelListener(element), options);
      element.addEventListener("pointermove", (event) => hover(element, event), options);
      element.addEventListener(
        "pointerleave",
        () => useCanvas.setState({ hovered: null }),
        options,
      );
      // A pointer can arrive before the scroll's own event does.
      const first = { ...options, capture: true };
      for (const type of ["scroll", "pointerdown"])
        element.addEventListener(type, () => takeOverScroll(element), first);
      element.addEventListener(
        "pointermove",
        ({ buttons }) => buttons === 0 && takeOverScroll(element),
        first,
      );
      element.addEventListener("contextmenu", (event) => event.preventDefault(), options);
      // A browser's own click would land on whatever a tap has just opened, and its unseen fling
      // after a pan would swallow the next tap.
      element.addEventListener(
        "touchstart",
        (event) => event.cancelable && event.preventDefault(),
        options,
      );
      window.addEventListener("keydown", (event) => pressKey(element, event), options);
      return () => listening.abort();
    }, [viewport]),
  );
}
