import { definePart } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";

interface Tm1637State {
  segments: number[];
  on: boolean;
  level: number;
}

export interface Tm1637View {
  /** Four digits from the left, with segment A as the lowest bit. */
  segments: number[];
  colon: boolean;
  brightness: number;
}

/** The four-digit clock display. Its colon hangs on the second digit's dot. */
export const tm1637 = definePart<Tm1637State, Tm1637View>({
  id: "tm1637",
  shape: moduleShape(150, 90, [["CLK", "digital"], ["DIO", "digital"], VCC, GND]),
  model: {
    supply: moduleSupply(3, 30),
    elements: ["CLK", "DIO"].map((to) => ({ kind: "resistor", from: "VCC", to, ohm: 10_000 })),
    initialState: () => ({ segments: [0, 0, 0, 0], on: false, level: 0 }),
    view: ({ state }) => ({
      segments: state.segments.map((digit) => (state.on ? digit & 0x7f : 0)),
      colon: state.on && state.segments[1] >= 0x80,
      brightness: (state.level + 1) / 8,
    }),
  },
});
