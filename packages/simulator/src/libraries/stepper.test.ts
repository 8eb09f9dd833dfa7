import type { StepperView } from "@uno/simulator/parts/motion/stepper";
import { hintsOf, moduleBench, SUPPLY, sketchOf } from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

it.each([
  ["turns forwards", "8, 10, 9, 11", 15, 257, 45, []],
  ["turns backwards", "8, 10, 9, 11", 15, -257, -45, []],
  ["only shivers with its pins in order", "8, 9, 10, 11", 15, 257, 0, ["stepperOrder"]],
  ["only hums when rushed", "8, 10, 9, 11", 60, 257, 0, ["stepperTooFast"]],
])("%s", (_name, pins, rpm, steps, angle, hints) => {
  const code = sketchOf(
    `#include <Stepper.h>\nStepper motor(2048, ${pins});`,
    `motor.setSpeed(${rpm}); motor.step(${steps});`,
  );
  const bench = moduleBench("stepper", `${SUPPLY} IN1:D8 IN2:D9 IN3:D10 IN4:D11`, code).runFor(700);
  expect([bench.view<StepperView>("m").angle, hintsOf(bench)]).toEqual([angle, hints]);
});
