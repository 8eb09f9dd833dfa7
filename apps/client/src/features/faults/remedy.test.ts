import { findFault } from "@uno/simulator/electronics/check";
import { BREADBOARD, desk, LED, part, pluggedIn } from "@uno/simulator/electronics/testing/desk";
import type { Fault } from "@uno/simulator/snapshot";
import { expect, it } from "vitest";
import { remedied } from "@/features/faults/remedy";

it.each([
  ["removing a wire", desk([LED], "D13 led.A", "led.K GND1")],
  [
    "unplugging a part",
    desk([
      BREADBOARD,
      pluggedIn(part("bat", "battery"), 1, 20, 0),
      pluggedIn(LED, 1, 10, 50),
      pluggedIn(part("two", "led"), 3, 10, 50),
    ]),
  ],
])("ends a fault by %s, and keeps every part", (_, circuit) => {
  const mended = remedied(circuit, findFault(circuit) as Fault);
  expect(findFault(mended)).toBeNull();
  expect(mended.components).toHaveLength(circuit.components.length);
});
