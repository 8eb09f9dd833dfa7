import { MOTION_ENTRIES } from "@uno/content/components/motion/entries";
import { type ExampleCheck, testExamples } from "@uno/content/components/testing/examples";
import { expect } from "vitest";

const shows = (uid: string, forMs: number, expected: unknown, needs: string): ExampleCheck => ({
  forMs,
  result: ({ says }) => says(uid),
  expected,
  needs,
});

testExamples(MOTION_ENTRIES, {
  "active-buzzer": shows("active-buzzer", 600, "Active buzzer: 2300 Hz", "active-buzzer.MINUS"),
  "passive-buzzer": shows("passive-buzzer", 700, "Passive buzzer: 330 Hz", "passive-buzzer.MINUS"),
  servo: shows("servo", 2500, "Servo: 180°", "servo.SIG"),
  "continuous-servo": shows(
    "continuous-servo",
    3500,
    "Continuous servo: 28 turns a minute anticlockwise",
    "continuous-servo.VCC",
  ),
  "dc-motor": shows(
    "dc-motor",
    1000,
    expect.stringMatching(/: (7|8)\d turns a minute clockwise/),
    "board.D9",
  ),
  l293d: shows(
    "dc-motor",
    3000,
    expect.stringMatching(/: (9|10)\d turns a minute anticlockwise/),
    "bb.a13",
  ),
  stepper: shows("stepper", 2000, "Stepper motor: 90°", "stepper.VCC"),
});
