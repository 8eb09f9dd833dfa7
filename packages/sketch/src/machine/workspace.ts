import { RAM_END } from "@uno/sketch/machine/layout";
import type { Program } from "@uno/sketch/machine/program";

/** Far more than a sketch that fits into the Uno's flash needs. */
const MOST_CODE_WORDS = 1 << 18;
const MOST_REGISTERS = 1 << 16;
const MOST_FUNCTIONS = 1 << 12;
const MOST_LOOPS = MOST_CODE_WORDS / 8;
/** Room for the registers of deeper recursion than 2 KB of stack allow. */
const STACK_WORDS = 1 << 14;

/** Bits above an opcode. Where a run's mask lets one through, the hot loop returns. */
export const OPCODE = 0xff;
export const AT_BOUNDARY = 0x100;
export const AT_BREAKPOINT = 0x200;

const registers = new Int32Array(MOST_REGISTERS);

/**
 * The arrays of whichever machine ran last. All machines share them and swap their state in and
 * out, because a JIT makes code that is a third faster for arrays that never change.
 */
export const workspace = {
  code: new Int32Array(MOST_CODE_WORDS),
  cyclesAhead: new Int32Array(MOST_CODE_WORDS),
  statementsAhead: new Int32Array(MOST_CODE_WORDS),
  /** Parallel to the code: what `steady-calls.ts` knows of each native call. */
  steady: new Int32Array(MOST_CODE_WORDS),
  entries: new Int32Array(MOST_FUNCTIONS),
  methods: new Int32Array(MOST_FUNCTIONS),
  registers,
  floats: new Float32Array(registers.buffer),
  ram: new Uint8Array(RAM_END),
  arrayEnds: new Uint16Array(RAM_END),
  /** For each call: the callee's registers if it was running already, their count, the place to return to, and the register for the result. */
  stack: new Int32Array(STACK_WORDS),
  /** By loop: the statement count when it was last entered. Loop 0 is `loop()` itself. */
  loopStarts: new Float64Array(MOST_LOOPS),
};

export const fitsWorkspace = <Host>({
  code,
  registers: used,
  entries,
  methods,
}: Program<Host>): boolean =>
  code.length <= MOST_CODE_WORDS &&
  used.length <= MOST_REGISTERS &&
  Math.max(entries.length, methods.length) <= MOST_FUNCTIONS;

/** The part of a machine's state that lives in the workspace. */
export interface Contents {
  registers: Int32Array;
  ram: Uint8Array;
  arrayEnds: Uint16Array;
  stack: Int32Array;
  loopStarts: Float64Array;
}

export function loadProgram<Host>(program: Program<Host>): void {
  const { code, entries, methods } = workspace;
  code.set(program.code);
  for (const pc of program.stops) code[pc] |= AT_BOUNDARY;
  workspace.steady.fill(0, 0, program.code.length);
  workspace.cyclesAhead.set(program.cyclesAhead);
  workspace.statementsAhead.set(program.statementsAhead);
  workspace.registers.set(program.registers);
  workspace.ram.set(program.ram);
  workspace.arrayEnds.set(program.arrayEnds);
  workspace.loopStarts.fill(0, 0, program.loops.length);
  entries.fill(0).set(program.entries);
  methods.fill(0).set(program.methods);
}

export const copyContents = <Host>(program: Program<Host>, top: number): Contents => ({
  registers: workspace.registers.slice(0, program.firstConstant),
  ram: workspace.ram.slice(),
  arrayEnds: workspace.arrayEnds.slice(),
  stack: workspace.stack.slice(0, top),
  loopStarts: workspace.loopStarts.slice(0, program.loops.length),
});

export function loadContents(contents: Contents): void {
  workspace.registers.set(contents.registers);
  workspace.ram.set(contents.ram);
  workspace.arrayEnds.set(contents.arrayEnds);
  workspace.stack.set(contents.stack);
  workspace.loopStarts.set(contents.loopStarts);
}
