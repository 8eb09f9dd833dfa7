import { definePart } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { sensed } from "@uno/simulator/parts/sensors/sensed";

interface Dht11State {
  /** The sketch takes it for another type, and so misreads its bytes. */
  mistakenFor: number | null;
}

export interface Dht11View {
  temperature: number;
  humidity: number;
  powered: boolean;
}

/** The three-pin module, which carries its own pull-up. */
export const dht11 = definePart<Dht11State, Dht11View>({
  id: "dht11",
  shape: moduleShape(60, 100, [VCC, ["DATA", "digital"], GND]),
  controls: [sensed("temperature", [0, 50], 22, "°C"), sensed("humidity", [20, 90], 45, "%")],
  model: {
    supply: moduleSupply(3, 1),
    elements: [{ kind: "resistor", from: "VCC", to: "DATA", ohm: 10_000 }],
    initialState: () => ({ mistakenFor: null }),
    view: (part) => ({
      temperature: part.control("temperature"),
      humidity: part.control("humidity"),
      powered: part.powered,
    }),
    hints: ({ state }) =>
      state.mistakenFor === null
        ? []
        : [{ code: "dht-type", values: { type: state.mistakenFor }, pins: ["DATA"] }],
  },
});
