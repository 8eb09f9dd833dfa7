import { callWithRegisters } from "@uno/sketch/codegen/calls";
import { CYCLES } from "@uno/sketch/codegen/costs";
import { Frame } from "@uno/sketch/codegen/frame";
import type { LinkedFunction, Linker, Location } from "@uno/sketch/codegen/linker";
import { emitFirstValue, showVariable } from "@uno/sketch/codegen/locals";
import { at, store } from "@uno/sketch/codegen/places";
import { beginStatement, emitReturn, emitStatement } from "@uno/sketch/codegen/statements";
import { FUNCTION_HEADER } from "@uno/sketch/machine/layout";
import { Op } from "@uno/sketch/machine/opcodes";
import {
  type FunctionSymbol,
  newFunction,
  newScope,
  type Variable,
} from "@uno/sketch/semantics/symbols";
import { isScalar, plain, sizeOf, storedType, VOID } from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

/** The AVR has this many registers that a function must save before it uses them. */
const MOST_SAVED_BYTES = 18;
const RETURN_ADDRESS_BYTES = 2;

const PROCEDURE = { kind: "function", returns: plain(VOID), variadic: false } as const;

/** Writes a function's code after its header words, which are filled in when all is known. */
function writeFunction(linker: Linker, linked: LinkedFunction, write: (f: Frame) => void): void {
  const { asm } = linker;
  const f = new Frame(linker, linked);
  const { line } = linked.symbol;
  const header = asm.words.push(0, 0, 0) - FUNCTION_HEADER;
  linker.neededAt = linked.neededAt;
  asm.line = line;
  asm.bind(linked.entry);
  write(f);
  if (!asm.hasReturned) emitReturn(f, null);
  const savedBytes =
    f.calls > 0 && line !== HEADER_LINE ? Math.min(f.registerBytes, MOST_SAVED_BYTES) : 0;
  linked.savingCycles = savedBytes * CYCLES.savedByte;
  const stackBytes = f.mostBytes + savedBytes + RETURN_ADDRESS_BYTES;
  asm.words.splice(header, FUNCTION_HEADER, f.first, f.end - f.first, stackBytes);
  linker.nextRegister = f.end;
}

function emitBody(f: Frame, isLoop: boolean): void {
  const { asm, linker } = f;
  const { symbol } = f.linked;
  const { returns, parameters, variadic } = symbol.type;
  if (storedType(returns).kind === "record") f.resultAddress = f.register();
  const body = symbol.body?.();
  if (!body) {
    // A native function needs code of its own once something points to it.
    const count = Number(symbol.hasThis) + parameters.length + Number(variadic);
    const args = Array.from({ length: count }, () => f.register());
    const result = f.register();
    callWithRegisters(f, symbol, args, result);
    asm.emit(Op.Return, CYCLES.return, result, 0);
    asm.referTo(f.linked.entry);
    return;
  }
  f.result = body.result;
  const scope = { from: asm.here, to: 0 };
  const registers = body.parameters.map((parameter) => f.register(storedType(parameter)));
  body.parameters.forEach((parameter, i) => {
    const location = receive(f, parameter, registers[i]);
    f.locals.set(parameter, location);
    const isSelf = i === 0 && symbol.hasThis && symbol.owner;
    const shown = isSelf
      ? { ...parameter, type: isSelf, isReference: true, line: symbol.line }
      : parameter;
    showVariable(linker, shown, location, scope);
  });
  const statementsBefore = asm.statementCount;
  emitStatement(f, body.statement);
  // Time passes and Step goes on, also where `loop()` is empty.
  if (isLoop && asm.statementCount === statementsBefore) beginStatement(f, symbol.line);
  scope.to = asm.here + 1;
}

function receive(f: Frame, parameter: Variable, register: number): Location {
  const type = storedType(parameter);
  if (!isScalar(type)) return at(register);
  f.registerBytes += sizeOf(type);
  if (!parameter.isAddressed) return { kind: "register", register };
  const location = f.memory(sizeOf(type));
  store(f, location, type, register);
  return location;
}

/** Writes every function that is needed, and one for each global whose value must be computed. */
export function writeFunctions(
  linker: Linker,
  globals: Variable[],
  loop: FunctionSymbol,
): LinkedFunction[] {
  const initialisers = new Map<Variable, LinkedFunction>();
  const written = new Set<LinkedFunction>();
  while (written.size < linker.functions.size || linker.computed.size > 0) {
    for (const linked of linker.functions.values()) {
      if (!written.has(linked))
        writeFunction(linker, linked, (f) => emitBody(f, linked.symbol === loop));
      written.add(linked);
    }
    for (const variable of linker.computed) {
      const linked = linker.function(procedure(variable.line));
      writeFunction(linker, linked, (f) => emitFirstValue(f, variable));
      linker.computed.delete(variable);
      initialisers.set(variable, linked);
      written.add(linked);
    }
  }
  // A library's object is found before those that it needs, and all come before the sketch's.
  const libraries = [...initialisers.keys()].filter(({ line }) => line === HEADER_LINE).reverse();
  return [...libraries, ...globals].flatMap((variable) => initialisers.get(variable) ?? []);
}

export const procedure = (line: number): FunctionSymbol => ({
  ...newFunction("", { ...PROCEDURE, parameters: [] }, newScope(null)),
  line,
});

/** gcc writes a function that is called from one place only into its caller. */
export function settleCallCosts(linker: Linker): void {
  for (const { callers, pointer, overhead, savingCycles } of linker.functions.values()) {
    for (const [instruction, cycles] of overhead) {
      if (callers === 1 && pointer === 0) instruction.cycles -= cycles;
      else if (linker.asm.words[instruction.at] === Op.Return) instruction.cycles += savingCycles;
    }
  }
}
