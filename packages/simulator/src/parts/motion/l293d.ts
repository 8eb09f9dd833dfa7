import type { Element } from "@uno/circuit/element";
import { definePart, type Part } from "@uno/simulator/parts/definition";
import { chipShape, moduleSupply, VCC } from "@uno/simulator/parts/module";

const STAGES = [1, 2, 3, 4].map(
  (channel): Element<Part> => ({
    kind: "driver",
    pin: `OUT${channel}`,
    input: `IN${channel}`,
    enable: channel <= 2 ? "EN1" : "EN2",
    high: "VM",
  }),
);
const GROUNDS = ["GND", "GND2", "GND3", "GND4"];

/** Four power stages. EN1 switches on the first two, and EN2 the others. VM feeds the motors. */
export const l293d = definePart({
  id: "l293d",
  shape: {
    ...chipShape([
      ["EN1", "digital"],
      ["IN1", "digital"],
      ["OUT1", "passive"],
      ["GND", "ground"],
      ["GND2", "ground", "GND"],
      ["OUT2", "passive"],
      ["IN2", "digital"],
      ["VM", "power"],
      ["EN2", "digital"],
      ["IN3", "digital"],
      ["OUT3", "passive"],
      ["GND3", "ground", "GND"],
      ["GND4", "ground", "GND"],
      ["OUT4", "passive"],
      ["IN4", "digital"],
      VCC,
    ]),
    joined: [GROUNDS],
  },
  model: {
    supply: moduleSupply(4.2, 20, 36),
    // The resistor is what the stages themselves draw from the motor supply.
    elements: [...STAGES, { kind: "resistor", from: "VM", to: "GND", ohm: 2500 }],
    hints(part) {
      if (!part.powered) return [];
      const unset = (enable: string, inputs: string[]): boolean =>
        part.level(enable) === null && inputs.some((pin) => part.boardPin(pin) !== null);
      return [
        ...((part.volts("VM") ?? 0) > 1 ? [] : [{ code: "driverNoMotorSupply", pins: ["VM"] }]),
        ...[
          ["EN1", "IN1", "IN2"],
          ["EN2", "IN3", "IN4"],
        ]
          .filter(([enable, ...inputs]) => part.boardPin(enable) === null && unset(enable, inputs))
          .map(([pin]) => ({ code: "driverNotEnabled", values: { pin }, pins: [pin] })),
      ];
    },
  },
});
