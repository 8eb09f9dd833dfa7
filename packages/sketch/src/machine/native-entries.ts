import type { Core } from "@uno/sketch/machine/core";
import type { Native } from "@uno/sketch/machine/native";

/** How a value passes between a register and a native function. */
export enum Passing {
  Integer,
  UnsignedLong,
  Float,
}

/** Makes the native call at `pc`. False where the hot loop cannot simply go on. */
export type NativeEntry<Host> = (core: Core<Host>, pc: number) => boolean;

export interface NativeSignature {
  parameters: Passing[];
  returnsFloat: boolean;
  /** Touches nothing outside the machine. */
  isPure: boolean;
}

/** Most calls take a few plain integers, and get an entry that does no more than they need. */
export function entryFor<Host>(run: Native<Host>, signature: NativeSignature): NativeEntry<Host> {
  const { parameters, returnsFloat, isPure } = signature;
  if (returnsFloat || parameters.some((passing) => passing !== Passing.Integer)) {
    return generalEntry(run, signature);
  }
  switch (parameters.length) {
    case 0:
      return (core, pc) => {
        const { registers: r, code } = core.beginCall(pc);
        r[code[pc + 1]] = +(run(core) ?? 0);
        return core.endCall(isPure);
      };
    case 1:
      return (core, pc) => {
        const { registers: r, code } = core.beginCall(pc);
        r[code[pc + 1]] = +(run(core, r[code[pc + 4]]) ?? 0);
        return core.endCall(isPure);
      };
    case 2:
      return (core, pc) => {
        const { registers: r, code } = core.beginCall(pc);
        r[code[pc + 1]] = +(run(core, r[code[pc + 4]], r[code[pc + 5]]) ?? 0);
        return core.endCall(isPure);
      };
    case 3:
      return (core, pc) => {
        const { registers: r, code } = core.beginCall(pc);
        r[code[pc + 1]] = +(run(core, r[code[pc + 4]], r[code[pc + 5]], r[code[pc + 6]]) ?? 0);
        return core.endCall(isPure);
      };
    default:
      return generalEntry(run, signature);
  }
}

function generalEntry<Host>(
  run: Native<Host>,
  { parameters, returnsFloat, isPure }: NativeSignature,
): NativeEntry<Host> {
  const args = parameters.map(() => 0);
  return (core, pc) => {
    const { registers, floats, code } = core.beginCall(pc);
    for (let i = 0; i < args.length; i++) {
      const register = code[pc + 4 + i];
      if (parameters[i] === Passing.Float) args[i] = floats[register];
      else
        args[i] =
          parameters[i] === Passing.Integer ? registers[register] : registers[register] >>> 0;
    }
    const result = +(
      (args.length > 4 ? run(core, ...args) : run(core, args[0], args[1], args[2], args[3])) ?? 0
    );
    if (returnsFloat) floats[code[pc + 1]] = result;
    else registers[code[pc + 1]] = result;
    return core.endCall(isPure);
  };
}
