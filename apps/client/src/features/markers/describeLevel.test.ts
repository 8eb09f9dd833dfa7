import type { PinView } from "@uno/simulator/snapshot";
import { expect, it } from "vitest";
import { describeLevel } from "@/features/markers/describeLevel";

const view = (fields: Partial<PinView>): PinView => ({
  level: "low",
  share: 0,
  volts: 0,
  reason: { code: "" },
  ...fields,
});

it.each([
  [undefined, "floating", "offen"],
  [view({ level: "high" }), "HIGH", "HIGH"],
  [view({ level: "pwm", share: 128 / 255 }), "PWM 50%", "PWM 50%"],
  [view({ level: "pwm", share: 1 / 255 }), "PWM 1%", "PWM 1%"],
  [view({ level: "analog", analog: 0 }), "0", "0"],
  [view({ level: "analog", volts: 1.92 }), "1.9 V", "1,9 V"],
])("puts a level into words: %#", (shown, english, german) => {
  expect([describeLevel(shown, "en"), describeLevel(shown, "de")]).toEqual([english, german]);
});
