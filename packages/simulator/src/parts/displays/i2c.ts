import type { Element } from "@uno/circuit/element";
import type { Part, PartDefinition } from "@uno/simulator/parts/definition";

/** A kind of part on the I2C bus. */
export interface I2cDevice<State = unknown> {
  definition: PartDefinition;
  address: number;
  /** One transmission, a byte in each character. */
  receive(part: Part<State>, bytes: string): void;
}

export const I2C_PULLUPS: Element<Part>[] = ["SDA", "SCL"].map((to) => ({
  kind: "resistor",
  from: "VCC",
  to,
  ohm: 4700,
}));
