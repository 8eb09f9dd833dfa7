import type { NativeEntry } from "@uno/sketch/machine/native-entries";
import type { Type } from "@uno/sketch/semantics/types";

/** Whether the machine can stop before an instruction. */
export enum Boundary {
  None,
  /** In a header's code: time may run out here, but Step passes over it. */
  Hidden,
  Statement,
}

export interface CodeRange {
  from: number;
  to: number;
}

export interface LoopInfo extends CodeRange {
  line: number;
}

export interface VariableInfo {
  /** Empty for the start of an inlined function, which hides the locals before it. */
  name: string;
  type: Type;
  /** Null for a global. */
  scope: CodeRange | null;
  register: number;
  /** From the address in the register to the variable. Null where the register holds its value. */
  offset: number | null;
}

export interface Program<Host> {
  code: Int32Array;
  /**
   * By instruction: the cycles and statements from there to the next call, return or plain jump.
   * They are charged in advance and refunded by a jump that leaves early, so straight code pays
   * nothing for its clock, and yet the exact time is known everywhere.
   */
  cyclesAhead: Int32Array;
  statementsAhead: Int32Array;
  boundaries: Uint8Array;
  /** The instructions that have a boundary. */
  stops: number[];
  /** By word of code. */
  lines: Int32Array;
  start: number;
  /** Calls the function in the HANDLER register. */
  handlerStart: number;
  registers: Int32Array;
  firstGlobal: number;
  firstConstant: number;
  ram: Uint8Array;
  /** By address: where the variable that holds it ends, or 0. */
  arrayEnds: Uint16Array;
  heapStart: number;
  flash: Uint8Array;
  /** By function pointer. */
  entries: number[];
  /** Function pointers, by a table's number plus the slot. */
  methods: number[];
  natives: NativeEntry<Host>[];
  loops: LoopInfo[];
  variables: VariableInfo[];
  /** By instruction: the name of the array that it indexes. */
  arrayNames: Map<number, string>;
}
