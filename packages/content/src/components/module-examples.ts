import { PITCH } from "@uno/circuit/model";
import type { CircuitPlan, Connection } from "@uno/content/circuit-plan";
import { wiredPart } from "@uno/content/components/example-parts";
import { definitionOf } from "@uno/simulator/parts/registry";

/** Connections written as "board.5V bb.a3", with commas between them. */
export const joins = (text: string): Connection[] =>
  text.split(",").map((pair) => pair.trim().split(" ") as Connection);

/** A module on jumper wires, by which board pin each of its pins goes to. Its uid is its id. */
export function wiredModule(defId: string, wiring: Record<string, string>): CircuitPlan {
  const shape = definitionOf(defId)?.shape;
  const pinsOnTop = shape?.pins[0].exit === "up";
  // Wires from the digital pins come down between the board and the module, one to a lane.
  const lanes = Math.max(3, Object.values(wiring).filter((pin) => pin.startsWith("D")).length);
  const place = pinsOnTop
    ? { x: 160, y: 270 }
    : { x: 320 + lanes * PITCH, y: 180 - (shape?.height ?? 0) };
  return wiredPart(defId, place, wiring);
}

export const BREADBOARD_BESIDE = { uid: "bb", defId: "breadboard", x: 340, y: 0 };

/** A two-legged sensor above a 10 kohm resistor, with A0 between them. */
export function dividerOnA0(defId: string): CircuitPlan {
  const height = definitionOf(defId)?.shape.height ?? 0;
  return {
    parts: [
      BREADBOARD_BESIDE,
      { uid: defId, defId, x: 370, y: 120 - height },
      { uid: "r", defId: "resistor", x: 400, y: 130, props: { resistanceOhm: 10_000 } },
    ],
    connections: joins("board.5V bb.a3, board.A0 bb.a5, board.GND3 bb.a11"),
  };
}
