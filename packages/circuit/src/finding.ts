import type { PinRef } from "@uno/circuit/model";

export type FaultCode =
  | "selfWire"
  | "duplicateWire"
  | "short"
  | "shortWhenClosed"
  | "shortWhenTurned"
  | "batteryShort"
  | "batteryOnSupply"
  | "ledNoResistor"
  | "ledResistorBypassed"
  | "ledOnKnob"
  | "ledOverCurrent"
  | "baseNoResistor"
  | "outputsJoined"
  | "outputOnSupply"
  | "supplyReversed"
  | "supplyTooHigh"
  | "loadOnPin"
  | "pinOverload"
  | "pinOverVoltage"
  | "partOverheats";

export type HintCode =
  | "legsJoined"
  | "emptyStrip"
  | "centreGap"
  | "railsApart"
  | "buttonSameSide"
  | "looseLeg"
  | "noLoop"
  | "ledReversed"
  | "ledBright"
  | "ledDim"
  | "noPinMode"
  | "floatingInput"
  | "pullupToSupply"
  | "otherPin"
  | "emptyPin"
  | "serialPins"
  | "pinStrained"
  | "noSupply"
  | "lowSupply"
  | "noCommonGround"
  | "wrongPin";

/** `part` is a defId. `pin` and `other` are named as they are printed. */
type Values = Record<string, string | number>;

/** Something found in a circuit, and the pins that it concerns. */
export interface Finding<Code extends string> {
  code: Code;
  values: Values;
  pins: PinRef[];
}

/** What the sketch has been seen to do with the I/O pins, one bit a pin. */
export interface PinUse {
  outputs: number;
  reads: number;
}

export const NO_PIN_USE: PinUse = { outputs: 0, reads: 0 };

/** Two significant digits, which is all that a real part keeps to. */
export const milliamps = (amps: number): number => Number(Math.abs(amps * 1000).toPrecision(2));
