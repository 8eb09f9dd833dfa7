import type { PartShape } from "@uno/circuit/shape";
import { type Control, definePart, type Part } from "@uno/simulator/parts/definition";
import { moduleShape } from "@uno/simulator/parts/module";
import { type SensorView, sensed, sliders } from "@uno/simulator/parts/sensors/sensed";

const KELVIN = 273.15;
/** Time for setup() to switch on a pull-up, which serves as the second resistor too. */
const SETUP_MICROS = 100_000;

const twoLegs = (height: number): PartShape =>
  moduleShape(
    40,
    height,
    [
      ["1", "passive"],
      ["2", "passive"],
    ],
    20,
  );

/** It runs from a supply straight to an input, so no current flows and no voltage drops. */
function lacksDivider(part: Part): boolean {
  const [first, second] = [part.volts("1"), part.volts("2")];
  if (first === null || second === null || Math.abs(first - second) > 1e-3) return false;
  return part.now > SETUP_MICROS && (part.boardPin("1") === null) !== (part.boardPin("2") === null);
}

/** A resistor whose value follows what it senses. */
function resistiveSensor(
  id: string,
  height: number,
  control: Control,
  ohmAt: (value: number) => number,
) {
  return definePart<undefined, SensorView>({
    id,
    shape: twoLegs(height),
    ...sliders(control),
    model: {
      elements: [
        { kind: "resistor", from: "1", to: "2", ohm: (part) => ohmAt(part.control(control.id)) },
      ],
      view: (part) => ({ value: part.control(control.id) }),
      hints: (part) =>
        lacksDivider(part) ? [{ code: "sensorNeedsDivider", pins: ["1", "2"] }] : [],
    },
  });
}

/** A GL5528. The slider runs from 0.1 to 1000 lux in steps that look even to the eye. */
export const photoresistor = resistiveSensor(
  "photoresistor",
  50,
  sensed("light", [0, 100], 50, "%"),
  (light) => 10_000 * 10 ** (-0.7 * ((light - 50) / 25)),
);

/** An NTC of 10 kohm at 25 °C, with a B value of 3950. */
export const thermistor = resistiveSensor(
  "thermistor",
  50,
  sensed("temperature", [-20, 100], 25, "°C"),
  (celsius) => 10_000 * Math.exp(3950 * (1 / (celsius + KELVIN) - 1 / (25 + KELVIN))),
);

/** An FSR 402, which is all but open until it is pressed. */
export const force = resistiveSensor(
  "force",
  110,
  sensed("weight", [0, 2000], 0, "g", 20),
  (grams) => (grams > 0 ? 6000 * (100 / grams) ** 0.7 : 20e6),
);
