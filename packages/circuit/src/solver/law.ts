import type { Device } from "@uno/circuit/branch";
import type { Equations } from "@uno/circuit/solver/equations";

/** Less than this does not hold a pin against noise. */
export const HOLDING_AMPS = 1e-6;

/** One pass over the devices at the present voltages. */
export interface Pass {
  volts: Float64Array;
  equations: Equations;
  /** Told of each pair of nodes that a device holds together. */
  hold(a: number, b: number): void;
}

/** Enters a device into the equations, and returns its current. */
export type Law = (pass: Pass, device: Device, value: number) => number;
