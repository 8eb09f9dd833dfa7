import type { Point } from "@uno/circuit/model";
import { impactAsync } from "expo-haptics";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Platform } from "react-native";
import type { ManualGesture } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { toScreen } from "@/features/canvas/geometry/camera";
import { camera } from "@/features/canvas/stores/cameraStore";
import { currentCircuit } from "@/features/canvas/stores/canvasStore";
import { circuitOf, partIn, pinIn } from "@/features/canvas/testing/circuits";
import { PartList } from "@/features/parts/components/PartList";
import type { Draft } from "@/features/projects/project";
import { projectActions } from "@/features/projects/stores/projectStore";

jest.mock("expo-haptics", () => ({ impactAsync: jest.fn(() => Promise.resolve()) }));

const HANDLERS = { down: "onTouchesDown", move: "onTouchesMove", up: "onTouchesUp" } as const;

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Stands in for the native side of gesture-handler, whose test tools cannot send single touches. */
async function touch(phase: keyof typeof HANDLERS, point: Point): Promise<void> {
  const touches = [{ id: 0, ...toScreen(camera.get(), point) }];
  const event = {
    changedTouches: touches,
    allTouches: touches,
    numberOfTouches: phase === "up" ? 0 : 1,
  };
  const { handlers } = getByGestureTestId("canvas") as ManualGesture;
  act(() => handlers[HANDLERS[phase]]?.(event as never, { activate() {}, end() {} } as never));
  await pass(20);
}

async function stroke(points: Point[]): Promise<void> {
  await touch("down", points[0]);
  for (const point of points.slice(1)) await touch("move", point);
  await touch("up", points[points.length - 1]);
}

/** Clockwise round a knob's dial, thirty degrees at a time. */
function turn(uid: string, degrees: number): Promise<void> {
  const { x, y } = partIn(currentCircuit(), uid).box;
  return stroke(
    Array.from({ length: degrees / 30 + 1 }, (_, step) => ({
      x: x + 50 + 30 * Math.sin((step * Math.PI) / 6),
      y: y + 50 - 30 * Math.cos((step * Math.PI) / 6),
    })),
  );
}

async function openWorkbench(draft: Draft): Promise<void> {
  renderRouter("./apps/client/src/app", { initialUrl: "/workbench" });
  const canvas = await screen.findByTestId("canvas");
  act(() => projectActions.create(draft));
  fireEvent(canvas, "layout", { nativeEvent: { layout: { width: 800, height: 600 } } });
}

test("the dial turns by finger and by screen reader, and ticks once at its stop", async () => {
  await openWorkbench({ circuit: circuitOf(["knob", 400, 0]) });
  const saved = () => partIn(currentCircuit(), "knob").part;
  await turn("knob", 90);
  expect(saved()).toMatchObject({ x: 400, y: 0, props: { knobValue: 341 } });
  expect(impactAsync).not.toHaveBeenCalled();
  await turn("knob", 360);
  expect(saved().props.knobValue).toBe(1023);
  expect(impactAsync).toHaveBeenCalledTimes(1);

  const dial = screen.getByRole("adjustable", { name: /Rotary knob/ });
  fireEvent(dial, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  expect(dial).toHaveAccessibilityValue({ min: 0, max: 1023, now: 1013 });
  await pass(500);
  expect(saved().props.knobValue).toBe(1013);
});

test("a knob is placed, wired, run and turned", async () => {
  await openWorkbench({ code: "void setup() {}\nvoid loop() { analogRead(A0); delay(20); }" });
  fireEvent.press(screen.getByRole("button", { name: "Add component" }));
  const grid = screen.UNSAFE_getByType(PartList).findAll(({ props }) => props.onLayout);
  fireEvent(grid[grid.length - 1], "layout", { nativeEvent: { layout: { width: 360 } } });
  fireEvent.press(await screen.findByRole("button", { name: "Rotary knob" }));
  for (const ref of ["knob1.OUT", "board.A0"]) await stroke([pinIn(currentCircuit(), ref)]);
  expect(currentCircuit().wires).toMatchObject([{ fromPin: "knob1.OUT", toPin: "board.A0" }]);

  fireEvent.press(screen.getByRole("button", { name: "Run" }));
  await turn("knob1", 270);
  await pass(100);
  expect(screen.getByTestId("pin:board.A0")).toHaveAccessibleName("Pin A0: 1023");
  fireEvent.press(screen.getByRole("button", { name: "Stop" }));
});

(Platform.OS === "android" ? test : test.skip)(
  "the back button closes the picker first",
  async () => {
    await openWorkbench({});
    fireEvent.press(screen.getByRole("button", { name: "Add component" }));
    expect(screen.UNSAFE_queryByType(PartList)).not.toBeNull();
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    expect(screen.UNSAFE_queryByType(PartList)).toBeNull();
    expect(screen.getByTestId("canvas")).toBeTruthy();
  },
);
