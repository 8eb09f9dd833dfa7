import type { Element } from "@uno/circuit/element";
import type { Part, PartDefinition } from "@uno/simulator/parts/definition";

export interface I2cState {
  /** Whether anything has been sent to its own address. */
  addressed: boolean;
  /** Another address that a library has tried instead. */
  calledAs: number | null;
}

/** A kind of part on the I2C bus. */
export interface I2cDevice<State extends I2cState = I2cState> {
  definition: PartDefinition<State>;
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

const hex = (address: number): string => `0x${address.toString(16).toUpperCase()}`;

export function addressHints({ addressed, calledAs }: I2cState, address: number) {
  if (addressed || calledAs === null) return [];
  const values = { address: hex(address), asked: hex(calledAs) };
  return [{ code: "i2c-address", values, pins: ["SDA", "SCL"] }];
}
