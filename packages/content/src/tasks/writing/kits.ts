import { BOARD_UID, pinRef } from "@uno/circuit/model";
import type { Role, Roles, WiringRule } from "@uno/simulator/checking/roles";

/** A piece of a task's circuit: its parts, and how they are joined. */
export interface Kit {
  roles: Roles;
  rules: WiringRule[];
}

/** Keeps an LED of any colour both safe and bright enough to see. */
const LED_RESISTOR: Role = { defId: "resistor", ohms: [150, 2200] };

const refOf = (name: string): string =>
  name.includes(".") ? name : pinRef(BOARD_UID, name === "GND" ? "GND1" : name);

/** Wires are written as "D13 r.1". A pin without a role is the board's. */
export function kit(roles: Roles, wires: string[]): Kit {
  const rules = wires.map((wire) => wire.split(" ").map(refOf)).map(([from, to]) => ({ from, to }));
  return { roles, rules };
}

/** A part on jumper wires, by the board pin that each of its pins goes to. */
export const wired = (defId: string, pins: Record<string, string>, role = defId): Kit =>
  kit(
    { [role]: { defId } },
    Object.entries(pins).map(([pin, boardPin]) => `${boardPin} ${role}.${pin}`),
  );

export const lamp = (pin: number, colour?: string): Kit =>
  kit({ [`led${pin}`]: { defId: "led", colour }, [`r${pin}`]: LED_RESISTOR }, [
    `D${pin} r${pin}.1`,
    `r${pin}.2 led${pin}.A`,
    `led${pin}.K GND`,
  ]);

export const colourLamp = (red: number, green: number, blue: number): Kit =>
  kit({ rgb: { defId: "rgb-led" }, rR: LED_RESISTOR, rG: LED_RESISTOR, rB: LED_RESISTOR }, [
    ...Object.entries({ R: red, G: green, B: blue }).flatMap(([leg, pin]) => [
      `D${pin} r${leg}.1`,
      `r${leg}.2 rgb.${leg}`,
    ]),
    "rgb.K GND",
  ]);

/** To GND, for INPUT_PULLUP. Its role is "button" followed by the pin's number. */
export const button = (pin: number): Kit =>
  kit({ [`button${pin}`]: { defId: "button" } }, [
    `D${pin} button${pin}.1a`,
    `button${pin}.2a GND`,
  ]);

export const KNOB = wired("knob", { OUT: "A0", VCC: "5V", GND: "GND" });
export const BEEPER = wired("active-buzzer", { PLUS: "D8", MINUS: "GND" });
export const SPEAKER = wired("passive-buzzer", { PLUS: "D8", MINUS: "GND" });
export const TRAFFIC_LIGHT = wired("traffic-light", { R: "D12", Y: "D11", G: "D10", GND: "GND" });
export const RANGER = wired("ultrasonic", { TRIG: "D7", ECHO: "D6", VCC: "5V", GND: "GND" });
export const LCD = wired("lcd-i2c", { SDA: "A4", SCL: "A5", VCC: "5V", GND: "GND" }, "lcd");
export const MATRIX = wired("matrix", { DIN: "D12", CLK: "D11", CS: "D10", VCC: "5V", GND: "GND" });
export const READER = wired("rfid", {
  SDA: "D10",
  SCK: "D13",
  MOSI: "D11",
  MISO: "D12",
  RST: "D9",
  VCC: "3V3",
  GND: "GND",
});

export const servo = (pin: number): Kit =>
  wired("servo", { SIG: `D${pin}`, VCC: "5V", GND: "GND" });
