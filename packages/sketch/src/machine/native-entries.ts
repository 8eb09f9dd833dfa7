import type { Core } from "@uno/sketch/machine/core";
import type { Native } from "@uno/sketch/machine/native";
import { noteArguments } from "@uno/sketch/machine/steady-calls";
import { workspace } from "@uno/sketch/machine/workspace";

/** How a value passes between a register and a native function. */
export enum Passing {
  Integer,
  UnsignedLong,
  Float,
}

/** A native function, and how to call it. */
export interface NativeEntry<Host> {
  run: Native<Host>;
  parameters: Passing[];
  /** Every parameter is an `Integer`, as for most calls. */
  isPlain: boolean;
  result: Passing;
  /** The bits of a register above those of the result's type. */
  spareBits: number;
  isSigned: boolean;
  /** Touches nothing outside the machine. */
  isPure: boolean;
  /** Gets no address, so its arguments are all that it knows of the sketch. */
  isSelfContained: boolean;
}

const { code, registers, floats } = workspace;

function argumentAt(word: number, passing: Passing | undefined): number {
  const register = code[word];
  if (passing === Passing.Float) return floats[register];
  return passing === Passing.UnsignedLong ? registers[register] >>> 0 : registers[register];
}

function invoke<Host>(core: Core<Host>, pc: number, entry: NativeEntry<Host>) {
  const { run, parameters, isPlain } = entry;
  const count = parameters.length;
  if (count === 0) return run(core);
  const first = isPlain ? registers[code[pc + 4]] : argumentAt(pc + 4, parameters[0]);
  if (count === 1) return run(core, first);
  const second = isPlain ? registers[code[pc + 5]] : argumentAt(pc + 5, parameters[1]);
  if (count === 2) return run(core, first, second);
  if (count === 3) return run(core, first, second, argumentAt(pc + 6, parameters[2]));
  return invokeWithMany(core, pc, entry);
}

const invokeWithMany = <Host>(core: Core<Host>, pc: number, entry: NativeEntry<Host>) =>
  entry.run(core, ...entry.parameters.map((passing, i) => argumentAt(pc + 4 + i, passing)));

/** Makes the native call at `pc`. False where the hot loop cannot simply go on. */
export function callNative<Host>(core: Core<Host>, pc: number): boolean {
  const entry = core.natives[code[pc + 2]];
  if (entry.isSelfContained && !entry.isPure) noteArguments(pc);
  core.beginCall(pc);
  const value = +(invoke(core, pc, entry) ?? 0);
  const { spareBits } = entry;
  if (entry.result === Passing.Float) floats[code[pc + 1]] = value;
  else if (entry.isSigned) registers[code[pc + 1]] = (value << spareBits) >> spareBits;
  else registers[code[pc + 1]] = value & (-1 >>> spareBits);
  return core.endCall(entry.isPure);
}
