import { expect, test } from "vitest";
import { circuitOf } from "@/features/canvas/testing/circuits";
import { pinTitle } from "@/features/markers/pinTitle";

test.each([
  ["board.D13", "Pin 13"],
  ["led.A", "LED +"],
  ["resistor.2", "Resistor leg 2"],
  ["breadboard.a5", "Hole a5"],
  ["breadboard.tp3", "Plus rail"],
  ["breadboard.bn3", "Minus rail"],
])("%s is called %s", (ref, title) => {
  const circuit = circuitOf(["led", 0, -100], ["resistor", 100, -100], ["breadboard", 400, 0]);
  expect(pinTitle(circuit, ref, "en")).toBe(title);
});
