import type { Point } from "@uno/circuit/model";
import type { Rect } from "@uno/circuit/shape";
import { Platform } from "react-native";
import { Easing, makeMutable, withTiming } from "react-native-reanimated";
import { create } from "zustand";
import {
  type Camera,
  fitted,
  onPixels,
  showing,
  tethered,
  zoomed,
} from "@/features/canvas/geometry/camera";
import { FINGER_SCALE } from "@/features/canvas/geometry/hitTest";
import { currentCircuit } from "@/features/canvas/stores/canvasStore";
import type { Size } from "@/features/geometry/rect";
import { circuitBounds } from "@/features/geometry/scene";
import { projectStore } from "@/features/projects/stores/projectStore";

const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };
/** After so long without a move, the camera has come to rest. */
const REST_MS = 150;
const REDRAW_MS = 250;
const ZOOM_STEP = 1.4;
const HOME: Camera = { x: 0, y: 0, scale: 1 };

/** The live camera, which the UI thread reads and moves. */
export const camera = makeMutable(HOME);
/** What `tethered` needs on the UI thread. */
export const tether = makeMutable({
  bounds: circuitBounds(currentCircuit()),
  view: { width: 0, height: 0 },
});

interface ViewState {
  size: Size;
  /** How much of the bottom the inspector or the tray covers. */
  covered: number;
  /** Where the camera last stood still. Drawings are sharp for this one. */
  rested: Camera;
}

export const useView = create<ViewState>(() => ({
  size: { width: 0, height: 0 },
  covered: 0,
  rested: HOME,
}));

/** Until the learner pans or zooms, the camera keeps the whole circuit in view. */
let following = true;
/** Where the camera was last sent, which the UI thread may not have reached yet. */
let goal: Camera | null = null;
/** Where to go back to after a crowded tap has zoomed in. */
let wayBack: { camera: Camera; following: boolean } | null = null;
let redrawnAt = 0;
let restTimer: ReturnType<typeof setTimeout> | undefined;

const heading = (): Camera => goal ?? camera.get();

/** The part of the canvas that nothing covers. */
export function openView(): Size {
  const { size, covered } = useView.getState();
  return { width: size.width, height: Math.max(size.height - covered, size.height / 3) };
}

function restAfter(ms: number): void {
  clearTimeout(restTimer);
  restTimer = setTimeout(() => {
    jumpTo(heading());
  }, ms);
}

function jumpTo(next: Camera): void {
  if (useView.getState().size.width === 0) return;
  const rested = onPixels(next);
  goal = rested;
  camera.set(rested);
  useView.setState({ rested });
}

function glideTo(next: Camera): void {
  if (useView.getState().size.width === 0) return;
  goal = next;
  camera.set(withTiming(next, GLIDE));
  restAfter(GLIDE.duration + REST_MS);
}

/** The learner has moved the camera. */
export function noteSteering(): void {
  following = false;
  wayBack = null;
  goal = null;
  restAfter(REST_MS);
  // Native drawings end a little beyond the view, so they must keep up with a long pan.
  if (Platform.OS === "web" || Date.now() - redrawnAt < REDRAW_MS) return;
  redrawnAt = Date.now();
  useView.setState({ rested: camera.get() });
}

export function steerBy(factor: number, from: Point, to: Point): void {
  const { bounds, view } = tether.get();
  camera.set(tethered(zoomed(camera.get(), factor, from, to), bounds, view));
  noteSteering();
}

export function zoomStep(direction: 1 | -1): void {
  const { width, height } = openView();
  const middle = { x: width / 2, y: height / 2 };
  const next = zoomed(heading(), ZOOM_STEP ** direction, middle, middle);
  noteSteering();
  glideTo(tethered(next, tether.get().bounds, openView()));
}

function fit(move: (next: Camera) => void): void {
  following = true;
  wayBack = null;
  move(fitted(circuitBounds(currentCircuit()), openView()));
}

export const zoomToFit = (): void => fit(glideTo);

export function reveal(rect: Rect): void {
  glideTo(showing(heading(), rect, openView()));
}

/** For a part that has just been placed. */
export function makeRoomFor(rect: Rect): void {
  if (following) fit(jumpTo);
  else jumpTo(showing(heading(), rect, openView()));
}

/** Zooms in on a pixel until a finger can tell the pins there apart. */
export function magnify(at: Point): void {
  const before = heading();
  wayBack ??= { camera: before, following };
  following = false;
  glideTo(zoomed(before, (FINGER_SCALE * 1.4) / before.scale, at, at));
}

/** Undoes `magnify`, unless the learner has moved the camera since. */
export function stopMagnifying(): void {
  if (!wayBack) return;
  following = wayBack.following;
  glideTo(wayBack.camera);
  wayBack = null;
}

export function resizeView(size: Size, focus: Rect | undefined): void {
  // A hidden tab is laid out at no size.
  if (size.width === 0 || size.height === 0) return;
  const before = useView.getState().size;
  if (size.width === before.width && size.height === before.height) return;
  useView.setState({ size });
  tether.set({ bounds: circuitBounds(currentCircuit()), view: size });

  const { x, y, scale } = heading();
  const centred = {
    x: x + (size.width - before.width) / 2,
    y: y + (size.height - before.height) / 2,
    scale,
  };
  if (following || wayBack) fit(jumpTo);
  else jumpTo(focus ? showing(centred, focus, openView()) : centred);
}

/** When the cover shrinks nothing moves, since the learner may be between two pins. */
export function coverView(covered: number, focus: Rect | undefined): void {
  const grew = covered > useView.getState().covered;
  useView.setState({ covered });
  const kept = following ? circuitBounds(currentCircuit()) : focus;
  if (grew && kept) jumpTo(showing(heading(), kept, openView()));
}

projectStore.subscribe(({ opening, past, project: { circuit } }, before) => {
  const { circuit: earlier } = before.project;
  if (circuit === earlier) return;
  const bounds = circuitBounds(circuit);
  tether.set({ bounds, view: useView.getState().size });
  const count = circuit.components.length;
  const wasCleared = count === 1 && earlier.components.length > 2;
  const wasUndone = past.length < before.past.length;
  if (opening !== before.opening || wasCleared) fit(jumpTo);
  else if (following && (wasUndone || count > earlier.components.length))
    jumpTo(showing(heading(), bounds, openView()));
});
