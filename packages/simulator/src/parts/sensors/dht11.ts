import { definePart } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { sensed, sliders } from "@uno/simulator/parts/sensors/sensed";

export interface Dht11View {
  temperature: number;
  humidity: number;
  powered: boolean;
}

/** The three-pin module, which carries its own pull-up. */
export const dht11 = definePart<undefined, Dht11View>({
  id: "dht11",
  shape: moduleShape(60, 100, [VCC, ["DATA", "digital"], GND]),
  ...sliders(sensed("temperature", [0, 50], 22, "°C"), sensed("humidity", [20, 90], 45, "%")),
  model: {
    supply: moduleSupply(3, 1),
    elements: [{ kind: "resistor", from: "VCC", to: "DATA", ohm: 10_000 }],
    view: (part) => ({
      temperature: part.control("temperature"),
      humidity: part.control("humidity"),
      powered: part.powered,
    }),
  },
});
