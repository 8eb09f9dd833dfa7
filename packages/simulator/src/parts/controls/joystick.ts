import { ANALOG_MAX } from "@uno/circuit/uno";
import { potentiometer } from "@uno/simulator/parts/controls/potentiometer";
import { contact } from "@uno/simulator/parts/controls/switches";
import { type Control, definePart } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

export const STICK_REST = 512;

export interface JoystickView {
  /** From 0 at the left and at the top. */
  x: number;
  y: number;
  pressed: boolean;
}

const axis = (id: string): Control => ({
  id,
  kind: "slider",
  min: 0,
  max: ANALOG_MAX,
  step: 1,
  initial: STICK_REST,
  springs: true,
  area: { x: 10, y: 10, width: 80, height: 80 },
});

/** A KY-023: two potentiometers and a button, which has no pull-up of its own. */
export const joystick = definePart<undefined, JoystickView>({
  id: "joystick",
  shape: {
    width: 120,
    height: 130,
    pins: pinRow({ x: 30, y: 130 }, "down", [
      ["GND", "ground"],
      ["VCC", "power", "+5V"],
      ["VRX", "analog", "VRx"],
      ["VRY", "analog", "VRy"],
      ["SW", "digital"],
    ]),
  },
  controls: [
    axis("x"),
    axis("y"),
    { id: "pressed", kind: "press", initial: 0, area: { x: 86, y: 86, width: 30, height: 30 } },
  ],
  model: {
    elements: [
      ...potentiometer("x", "VRX"),
      ...potentiometer("y", "VRY"),
      contact("SW", "GND", "pressed"),
    ],
    view: (part) => ({
      x: part.control("x"),
      y: part.control("y"),
      pressed: part.control("pressed") === 1,
    }),
  },
});
