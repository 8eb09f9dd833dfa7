import { Platform } from "react-native";
import {
  Gesture,
  type GestureTouchEvent,
  type ManualGesture,
  PointerType,
  State,
  type TouchData,
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import type { Pointer } from "@/features/canvas/gestures/fingers";
import { fingers } from "@/features/canvas/gestures/hands";
import { trackDown, trackMove } from "@/features/canvas/gestures/uiThread";

/** In a browser nothing competes for them, and an active gesture makes a second event of each move. */
const CLAIMS_TOUCHES = Platform.OS !== "web";

function pointersOf({ pointerType }: GestureTouchEvent, touches: TouchData[]): Pointer[] {
  "worklet";
  // On the web, Enter arrives as a touch too, but the focused element has its own answer to it.
  if (pointerType === PointerType.KEY) return [];
  const finger = pointerType !== PointerType.MOUSE && pointerType !== PointerType.STYLUS;
  return touches.map(({ id, x, y }) => ({ id, x, y, finger }));
}

function report(phase: "down" | "move" | "up", pointers: Pointer[]): void {
  for (const pointer of pointers) fingers[phase](pointer);
}

function abandon(): void {
  fingers.cancelAll();
}

/** One gesture sees every finger, so a pan, a held button and a turning dial never compete. */
export const createCanvasGesture = (): ManualGesture =>
  Gesture.Manual()
    .withTestId("canvas")
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event, state) => {
      "worklet";
      if (CLAIMS_TOUCHES && event.state !== State.ACTIVE) state.activate();
      trackDown(pointersOf(event, [...event.allTouches, ...event.changedTouches]));
      scheduleOnRN(report, "down", pointersOf(event, event.changedTouches));
    })
    .onTouchesMove((event) => {
      "worklet";
      const pointers = pointersOf(event, event.changedTouches);
      trackMove(pointers);
      scheduleOnRN(report, "move", pointers);
    })
    .onTouchesUp((event, state) => {
      "worklet";
      const pointers = pointersOf(event, event.changedTouches);
      trackMove(pointers);
      scheduleOnRN(report, "up", pointers);
      if (event.numberOfTouches === 0) state.end();
    })
    .onTouchesCancelled((_event, state) => {
      "worklet";
      scheduleOnRN(abandon);
      state.end();
    });
