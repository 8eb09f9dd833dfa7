import type { Core } from "@uno/sketch/machine/core";
import type { Native } from "@uno/sketch/machine/native";

export type RuntimeCall = Core<unknown>;

/** Like a host's native, but it sees the whole machine and touches nothing outside it. */
export type RuntimeNative = (call: RuntimeCall, ...args: number[]) => ReturnType<Native<unknown>>;

/** A part of the C library or the Arduino core that needs no board. */
export interface RuntimeModule {
  header: string;
  natives: Record<string, RuntimeNative>;
}

/** A native that takes a fixed number of cycles and needs only its arguments. */
export const timed =
  (cycles: number, compute: (a: number, b: number, c: number) => number | boolean): RuntimeNative =>
  (call, a, b, c) => {
    call.cycles += cycles;
    return compute(a, b, c);
  };
