import { newLabel } from "@uno/sketch/codegen/assembler";
import { callWithRegisters } from "@uno/sketch/codegen/calls";
import { CYCLES } from "@uno/sketch/codegen/costs";
import { Frame } from "@uno/sketch/codegen/frame";
import { type LinkedFunction, Linker, type Location } from "@uno/sketch/codegen/linker";
import { emitFirstValue, showVariable } from "@uno/sketch/codegen/locals";
import { at, store } from "@uno/sketch/codegen/places";
import { beginStatement, emitReturn, emitStatement } from "@uno/sketch/codegen/statements";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import {
  DISCARD,
  FLASH_SIZE,
  FUNCTION_HEADER,
  HANDLER,
  HEAP_END,
  RAM_END,
  RAM_START,
  RAND_SEED,
  RANDOM_SEED,
  STACK_POINTER,
  ZERO,
} from "@uno/sketch/machine/layout";
import type { NativeEntry } from "@uno/sketch/machine/native-entries";
import { Op } from "@uno/sketch/machine/opcodes";
import type { Program } from "@uno/sketch/machine/program";
import { fitsWorkspace } from "@uno/sketch/machine/workspace";
import {
  type FunctionSymbol,
  newFunction,
  newScope,
  type Variable,
} from "@uno/sketch/semantics/symbols";
import { isScalar, plain, sizeOf, storedType, VOID } from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

/** The checked sketch, by the places where running it begins. */
export interface Roots {
  globals: Variable[];
  setup: FunctionSymbol;
  loop: FunctionSymbol;
  /** The runtime's native that ends each pass of `loop()`. */
  endOfLoop: FunctionSymbol;
  serialEvent: { isDue: FunctionSymbol; handler: FunctionSymbol } | null;
}

/** The AVR has this many registers that a function must save before it uses them. */
const MOST_SAVED_BYTES = 18;
const RETURN_ADDRESS_BYTES = 2;
const HANDLER_CYCLES = 80;
/** From reset to `setup()`: clearing RAM and starting the timers. */
const START_CYCLES = 200;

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
function writeFunctions(linker: Linker, { globals, loop }: Roots): LinkedFunction[] {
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

const procedure = (line: number): FunctionSymbol => ({
  ...newFunction("", { ...PROCEDURE, parameters: [] }, newScope(null)),
  line,
});

function writeMain(linker: Linker, roots: Roots, initialisers: LinkedFunction[]): number {
  const { asm } = linker;
  const f = new Frame(linker, linker.function(procedure(HEADER_LINE)));
  const start = asm.here;
  asm.line = HEADER_LINE;
  asm.pendingCycles = START_CYCLES;
  for (const { entry } of initialisers) {
    asm.emit(Op.Call, 0, DISCARD, 0, 0);
    asm.referTo(entry);
  }
  callWithRegisters(f, roots.setup, [], DISCARD);
  const top = asm.bind(newLabel());
  callWithRegisters(f, roots.loop, [], DISCARD);
  asm.emit(Op.EndPass, CYCLES.call);
  asm.emit(Op.CallNative, 0, DISCARD, linker.native(roots.endOfLoop), 0);
  if (roots.serialEvent) {
    const isDue = f.register();
    callWithRegisters(f, roots.serialEvent.isDue, [], isDue);
    asm.jumpIf(Op.JumpEqual, 2, isDue, ZERO, top);
    callWithRegisters(f, roots.serialEvent.handler, [], DISCARD);
  }
  asm.jump(top);
  linker.nextRegister = f.end;
  return start;
}

/** gcc writes a function that is called from one place only into its caller. */
function settleCallCosts(linker: Linker): void {
  for (const { callers, pointer, overhead, savingCycles } of linker.functions.values()) {
    for (const [instruction, cycles] of overhead) {
      if (callers === 1 && pointer === 0) instruction.cycles -= cycles;
      else if (linker.asm.words[instruction.at] === Op.Return) instruction.cycles += savingCycles;
    }
  }
}

function memoryErrors({ data, statics }: Linker): Diagnostic[] {
  const blame = (inFlash: boolean, bytes: number, room: number): Diagnostic[] => {
    if (bytes <= room) return [];
    const [largest] = [...statics.keys()]
      .filter(({ storage, line }) => (storage === "flash") === inFlash && line !== HEADER_LINE)
      .sort((a, b) => sizeOf(b.type) - sizeOf(a.type));
    const code = inFlash ? "flashFull" : "ramFull";
    return [{ code, line: largest?.line ?? 1, values: { bytes, room } }];
  };
  return [
    ...blame(false, data.ramEnd - RAM_START, RAM_END - RAM_START),
    ...blame(true, data.flash.length, FLASH_SIZE),
  ];
}

const isComputed = (value: Variable["initial"]): boolean =>
  value !== null &&
  (value.kind !== "aggregate" || value.parts.some((part) => part.value.constant === undefined));

export function generate<Host>(
  roots: Roots,
  bind: (symbol: FunctionSymbol) => NativeEntry<Host> | null,
): Program<Host> | Diagnostic[] {
  const linker = new Linker(bind);
  const { asm, data } = linker;
  const { setup, loop, serialEvent, globals } = roots;
  for (const symbol of [setup, loop, serialEvent?.handler, serialEvent?.isDue]) {
    if (symbol?.body) linker.function(symbol);
  }
  // An array that nothing uses takes no room, unless making it has effects.
  for (const variable of globals) {
    const isKept = isScalar(variable.type)
      ? variable.constant === undefined
      : isComputed(variable.initial);
    if (isKept) linker.static(variable);
  }
  const start = writeMain(linker, roots, writeFunctions(linker, roots));
  const handlerStart = asm.here;
  asm.emit(Op.CallPointer, HANDLER_CYCLES / 2, DISCARD, HANDLER, 0);
  asm.emit(Op.Move, HANDLER_CYCLES / 2, HANDLER, ZERO);
  asm.emit(Op.EndHandler, 0);
  const errors = [...linker.errors, ...memoryErrors(linker)];
  if (errors.length > 0) return errors;

  settleCallCosts(linker);
  for (const variable of globals) {
    // The learner can look at an unused array too, though it takes up no RAM.
    const hasPlace =
      linker.statics.has(variable) || data.flash.length + sizeOf(variable.type) <= FLASH_SIZE;
    if (hasPlace && !variable.isConst)
      showVariable(linker, variable, linker.static(variable, "flash"), null);
  }
  for (const variable of linker.variables)
    variable.register = linker.placeRegister(variable.register);
  const { registers, firstConstant } = linker.initialRegisters();
  registers[STACK_POINTER] = RAM_END;
  registers[HEAP_END] = data.ramEnd;
  registers[RANDOM_SEED] = 1;
  registers[RAND_SEED] = 1;
  const program: Program<Host> = {
    start,
    handlerStart,
    registers,
    firstGlobal: linker.nextRegister,
    firstConstant,
    ram: data.ram,
    arrayEnds: data.arrayEnds,
    heapStart: data.ramEnd,
    flash: Uint8Array.from(data.flash),
    entries: [0, ...linker.pointed.map(({ entry }) => entry.at)],
    methods: linker.methods,
    natives: linker.natives as NativeEntry<Host>[],
    loops: linker.loops,
    variables: linker.variables,
    arrayNames: linker.arrayNames,
    // Last, because a spread at the start gives each program a shape of its own, which a JIT trips over.
    ...asm.finish((word) => linker.placeRegister(word)),
  };
  return fitsWorkspace(program) ? program : [{ code: "programTooBig", line: 1 }];
}
