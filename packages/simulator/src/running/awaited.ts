import type { Circuit } from "@uno/circuit/model";
import type { Electronics } from "@uno/simulator/electronics/electronics";

// Declarations that the machine and the electronics are about to supply.
declare module "@uno/simulator/electronics/electronics" {
  interface Electronics {
    steadyUntil(pin: number, now: number): number;
  }
}
export declare function createElectronics(circuit: Circuit): Electronics;
export declare function copyPlain<T>(value: T): T;
export const quietUntilOf = (machine: { cycles: number; quietUntil?: number }): number =>
  machine.quietUntil ?? machine.cycles;
