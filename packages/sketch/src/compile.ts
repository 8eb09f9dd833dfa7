import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { Natives } from "@uno/sketch/machine/native";
import type { Program } from "@uno/sketch/machine/program";

/** What a host offers to sketches. Make one and keep it: it caches its checked headers. */
export class Environment<Host> {
  /** `headers` holds C++ text by name. The runtime's own header precedes "Arduino.h". */
  constructor(
    readonly headers: Record<string, string>,
    readonly natives: Natives<Host>,
  ) {}
}

/** A call of a header's function whose first parameter is named `pin`. */
export interface PinCall {
  line: number;
  name: string;
  /** Null unless it is a constant, or a variable that never changes. */
  pin: number | null;
}

export interface Compiled<Host> {
  errors: Diagnostic[];
  warnings: Diagnostic[];
  pinCalls: PinCall[];
  /** Null where there is an error. */
  program: Program<Host> | null;
}

export declare function compile<Host>(code: string, environment: Environment<Host>): Compiled<Host>;
