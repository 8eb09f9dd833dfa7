import type { PinRef, Point } from "@uno/circuit/model";
import type { CircuitPlan, Connection, PlannedPart } from "@uno/content/circuit-plan";

export const mergePlans = (...plans: CircuitPlan[]): CircuitPlan => ({
  parts: plans.flatMap(({ parts }) => parts),
  connections: plans.flatMap(({ connections }) => connections),
});

/** One part, whose uid is its defId, and the board pin that each of its pins is wired to. */
export const wiredPart = (
  defId: string,
  place: Omit<PlannedPart, "uid" | "defId">,
  wiring: Record<string, string>,
): CircuitPlan => ({
  parts: [{ uid: defId, defId, ...place }],
  connections: Object.entries(wiring).map(([pin, boardPin]) => [
    `board.${boardPin}`,
    `${defId}.${pin}`,
  ]),
});

interface LedOptions extends Partial<Point> {
  to?: PinRef;
  uid?: string;
  colour?: string;
  resistanceOhm?: number;
}

/** An upright resistor at x, y and an LED to its right. At first they stand beside the board. */
export function ledFrom(
  from: PinRef,
  {
    x = 330,
    y = 20,
    to = "board.GND3",
    uid = "led",
    colour = "red",
    resistanceOhm = 220,
  }: LedOptions = {},
): CircuitPlan {
  const resistor = `${uid}-resistor`;
  return {
    parts: [
      { uid: resistor, defId: "resistor", x, y, rotation: 90, props: { resistanceOhm } },
      { uid, defId: "led", x: x + 40, y: y + 10, props: { colour } },
    ],
    connections: [
      [from, `${resistor}.1`],
      [`${resistor}.2`, `${uid}.A`],
      [`${uid}.K`, to],
    ],
  };
}

/** A resistor in each of these connections, one below the other. */
export function resistorFan(
  connections: Connection[],
  { x, y }: Point,
  resistanceOhm = 220,
): CircuitPlan {
  return mergePlans(
    ...connections.map(([from, to], index): CircuitPlan => {
      const uid = `r${index + 1}`;
      return {
        parts: [{ uid, defId: "resistor", x, y: y + index * 20, props: { resistanceOhm } }],
        connections: [
          [from, `${uid}.1`],
          [`${uid}.2`, to],
        ],
      };
    }),
  );
}
