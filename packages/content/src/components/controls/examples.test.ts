import { CONTROLS_ENTRIES } from "@uno/content/components/controls/entries";
import {
  type ExampleCheck,
  setAt,
  tapAt,
  testExamples,
} from "@uno/content/components/testing/examples";
import type { TimedInput } from "@uno/simulator/simulation";

const lightsTheLed = (uid: string, control: string, says: string, pin: string): ExampleCheck => ({
  inputs: [setAt(100, uid, control, 1)],
  forMs: 300,
  result: (outcome) => [outcome.says(uid), outcome.says("led")],
  expected: [says, "LED: on"],
  needs: `${uid}.${pin}`,
});

/** What the serial monitor shows within a second, each line once. */
const prints = (inputs: TimedInput[], expected: string[], needs: string): ExampleCheck => ({
  inputs,
  forMs: 1000,
  result: ({ lines }) => lines.filter((line, index) => line !== lines[index - 1]),
  expected,
  needs,
});

testExamples(CONTROLS_ENTRIES, {
  button: lightsTheLed("button", "pressed", "Push button: pressed", "2b"),
  "slide-switch": lightsTheLed("slide-switch", "right", "Slide switch: right", "C"),
  "reed-switch": lightsTheLed("reed-switch", "magnet", "Reed switch: closed", "2"),
  touch: lightsTheLed("touch", "touched", "Touch sensor: touched", "VCC"),
  // A missing wire reads as tilted, so it is standing it up again that needs the wire.
  "tilt-switch": {
    ...lightsTheLed("tilt-switch", "tilted", "", "2"),
    inputs: [setAt(0, "tilt-switch", "tilted", 1), setAt(100, "tilt-switch", "tilted", 0)],
    expected: ["Tilt switch: upright", "LED: off"],
  },
  "dip-switch": prints(
    [setAt(100, "dip-switch", "switch2", 1), setAt(400, "dip-switch", "switch4", 1)],
    ["0", "2", "10"],
    "dip-switch.4b",
  ),
  knob: prints([setAt(120, "knob", "knobValue", 1023)], ["300", "1023"], "knob.OUT"),
  "slide-pot": prints([setAt(100, "slide-pot", "position", 512)], ["0 %", "50 %"], "slide-pot.VCC"),
  encoder: prints(
    ["right", "right", "left", "pressed"].flatMap((control, index) =>
      tapAt(40 + index * 200, "encoder", control),
    ),
    ["1", "2", "1", "0"],
    "encoder.CLK",
  ),
  joystick: prints(
    [
      setAt(160, "joystick", "x", 1023),
      setAt(360, "joystick", "y", 0),
      setAt(560, "joystick", "pressed", 1),
    ],
    ["x 512  y 512", "x 1023  y 512", "x 1023  y 0", "x 1023  y 0  click"],
    "joystick.VRY",
  ),
  keypad: prints(
    [..."16#D"].flatMap((key, index) => tapAt(40 + index * 200, "keypad", `key${key}`)),
    ["1", "6", "#", "D"],
    "keypad.C3",
  ),
});
