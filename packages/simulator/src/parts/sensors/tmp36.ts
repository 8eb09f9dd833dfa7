import { definePart } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { type SensorView, sensed, sliders } from "@uno/simulator/parts/sensors/sensed";

export const tmp36 = definePart<undefined, SensorView>({
  id: "tmp36",
  shape: moduleShape(40, 50, [VCC, ["OUT", "analog"], GND]),
  ...sliders(sensed("temperature", [-40, 125], 22, "°C")),
  model: {
    supply: moduleSupply(2.7, 0.05),
    elements: [
      { kind: "voltage", pin: "OUT", volts: (part) => 0.5 + part.control("temperature") / 100 },
    ],
    view: (part) => ({ value: part.control("temperature") }),
  },
});
