import { definePart } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { type SensorView, sensed, sliders } from "@uno/simulator/parts/sensors/sensed";

/** There and back at 343 m/s. */
const MICROS_PER_CM = 2 / 0.0343;
const BURST_MICROS = 460;

interface UltrasonicState {
  phase: "idle" | "burst" | "echo";
}

/** An HC-SR04: the end of a pulse on TRIG starts a measurement. */
export const ultrasonic = definePart<UltrasonicState, SensorView>({
  id: "ultrasonic",
  shape: moduleShape(150, 80, [VCC, ["TRIG", "digital"], ["ECHO", "digital"], GND]),
  ...sliders(sensed("distance", [2, 400], 50, "cm")),
  model: {
    supply: moduleSupply(4.2, 15),
    elements: [
      { kind: "output", pin: "ECHO", level: ({ state }) => Number(state.phase === "echo") },
    ],
    initialState: () => ({ phase: "idle" }),
    watches: ["TRIG"],
    onEdge(part, _pin, level) {
      if (level === 1 || part.state.phase !== "idle") return;
      part.state.phase = "burst";
      part.schedule(BURST_MICROS, 0);
    },
    onTimer(part) {
      const listening = part.state.phase === "burst";
      part.state.phase = listening ? "echo" : "idle";
      if (listening) part.schedule(Math.ceil(part.control("distance") * MICROS_PER_CM), 0);
    },
    view: (part) => ({ value: part.control("distance") }),
  },
});
