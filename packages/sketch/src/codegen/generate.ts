import { newLabel } from "@uno/sketch/codegen/assembler";
import { callWithRegisters } from "@uno/sketch/codegen/calls";
import { CYCLES } from "@uno/sketch/codegen/costs";
import { Frame } from "@uno/sketch/codegen/frame";
import { procedure, settleCallCosts, writeFunctions } from "@uno/sketch/codegen/functions";
import { type LinkedFunction, Linker } from "@uno/sketch/codegen/linker";
import { showVariable } from "@uno/sketch/codegen/locals";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import {
  DISCARD,
  FLASH_SIZE,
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
import type { FunctionSymbol, Variable } from "@uno/sketch/semantics/symbols";
import { isScalar, sizeOf } from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

/** The checked sketch, by the places where running it begins. */
export interface Roots {
  globals: Variable[];
  setup: FunctionSymbol;
  loop: FunctionSymbol;
  serialEvent: { isDue: FunctionSymbol; handler: FunctionSymbol } | null;
}

const HANDLER_CYCLES = 80;
/** From reset to `setup()`: clearing RAM and starting the timers. */
const START_CYCLES = 200;

function writeMain(linker: Linker, roots: Roots, initialisers: LinkedFunction[]): number {
  const { asm } = linker;
  const f = new Frame(linker, linker.function(procedure(HEADER_LINE)));
  const start = asm.here;
  asm.line = HEADER_LINE;
  asm.pendingCycles = START_CYCLES;
  for (const { entry } of initialisers) {
    asm.emit(Op.Call, 0, DISCARD, 0, 0, 0);
    asm.referTo(entry);
  }
  callWithRegisters(f, roots.setup, [], DISCARD);
  const top = asm.bind(newLabel());
  callWithRegisters(f, roots.loop, [], DISCARD);
  asm.emit(Op.EndPass, CYCLES.call);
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
  const start = writeMain(linker, roots, writeFunctions(linker, globals, loop));
  const handlerStart = asm.here;
  asm.emit(Op.CallPointer, HANDLER_CYCLES / 2, DISCARD, HANDLER, 0, 0);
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
  const { code, cyclesAhead, statementsAhead, boundaries, stops, lines } = asm.finish((word) =>
    linker.placeRegister(word),
  );
  const program: Program<Host> = {
    code,
    cyclesAhead,
    statementsAhead,
    boundaries,
    stops,
    lines,
    start,
    handlerStart,
    registers,
    firstGlobal: linker.nextRegister,
    firstConstant,
    ram: data.ram,
    arrayEnds: data.arrayEnds,
    heapStart: data.ramEnd,
    flash: new Uint8Array(data.flash),
    entries: [0, ...linker.pointed.map(({ entry }) => entry.at)],
    methods: linker.methods,
    natives: linker.natives as NativeEntry<Host>[],
    loops: linker.loops,
    variables: linker.variables,
    arrayNames: linker.arrayNames,
  };
  return fitsWorkspace(program) ? program : [{ code: "programTooBig", line: 1 }];
}
