import {
  Assembler,
  type Instruction,
  LATE_REGISTERS,
  type Label,
  newLabel,
} from "@uno/sketch/codegen/assembler";
import { plainSettings } from "@uno/sketch/codegen/plain-constructors";
import { constantBits, StaticData } from "@uno/sketch/codegen/static-data";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import { FIXED_REGISTERS, ZERO } from "@uno/sketch/machine/layout";
import type { LoopInfo, VariableInfo } from "@uno/sketch/machine/program";
import type { FunctionSymbol, Variable } from "@uno/sketch/semantics/symbols";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import {
  distanceToBase,
  type Field,
  isScalar,
  isWide,
  type RecordType,
  sizeOf,
  storedType,
} from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

export interface InMemory {
  kind: "memory";
  /** The register that holds an address. */
  base: number;
  offset: number;
  bits?: Field["bits"];
}

/** Where a value is kept. */
export type Location =
  | InMemory
  | { kind: "register"; register: number; isVolatile?: boolean }
  | { kind: "indexed"; base: number; index: number; bias: number; length: number; name: string };

export interface LinkedFunction {
  symbol: FunctionSymbol;
  entry: Label;
  /** The line of the sketch that first needed it. */
  neededAt: number;
  /** What calling and returning cost, which the board saves where it inlines an only call. */
  overhead: [Instruction, number][];
  /** What saving registers costs, where it is not inlined. */
  savingCycles: number;
  callers: number;
  pointer: number;
}

const GLOBALS = LATE_REGISTERS;
const CONSTANTS = 2 * LATE_REGISTERS;

export const isGlobalRegister = (register: number): boolean =>
  register >= GLOBALS && register < CONSTANTS;

/**
 * Gives a place to each thing that the code refers to, when it first does. So only what the sketch
 * can reach takes up memory, as with the real linker.
 */
export class Linker {
  readonly asm = new Assembler();
  readonly data = new StaticData();
  readonly errors: Diagnostic[] = [];
  /** Also the queue of those whose code is still to be written. */
  readonly functions = new Map<FunctionSymbol, LinkedFunction>();
  readonly pointed: LinkedFunction[] = [];
  readonly methods: number[] = [0];
  /** What `bind` gave, by number. */
  readonly natives: object[] = [];
  /** The first stands for `loop()`. */
  readonly loops: LoopInfo[] = [{ line: HEADER_LINE, from: 0, to: 0 }];
  readonly variables: VariableInfo[] = [];
  readonly arrayNames = new Map<number, string>();
  /** Static variables whose first value must be computed by code. */
  readonly computed = new Set<Variable>();
  readonly statics = new Map<Variable, Location>();
  /** The line that errors go to. */
  neededAt = 1;
  nextRegister = FIXED_REGISTERS;
  private readonly addresses = new Map<Variable, number>();
  private readonly globals: number[] = [];
  private readonly constants: number[] = [];
  private readonly constantRegisters = new Map<number, number>([[0, ZERO]]);
  private readonly calledVirtually = new Set<FunctionSymbol>();
  private readonly tables = new Map<RecordType, number>();

  constructor(private readonly bind: (symbol: FunctionSymbol) => object | null) {}

  constant(bits: number): number {
    let register = this.constantRegisters.get(bits);
    if (register === undefined) {
      register = this.constantRun([bits]);
      this.constantRegisters.set(bits, register);
    }
    return register;
  }

  constantRun(words: number[]): number {
    return CONSTANTS + this.constants.push(...words) - words.length;
  }

  constantIn(register: number): number | undefined {
    return register === ZERO
      ? 0
      : register >= CONSTANTS
        ? this.constants[register - CONSTANTS]
        : undefined;
  }

  global(words: number[]): number {
    return GLOBALS + this.globals.push(...words) - words.length;
  }

  placeRegister(word: number): number {
    if (word < GLOBALS) return word;
    const index = word < CONSTANTS ? word - GLOBALS : word - CONSTANTS + this.globals.length;
    return this.nextRegister + index;
  }

  initialRegisters(): { registers: Int32Array; firstConstant: number } {
    const firstConstant = this.placeRegister(CONSTANTS);
    const registers = new Int32Array(firstConstant + this.constants.length + 1);
    registers.set(this.globals, this.nextRegister);
    registers.set(this.constants, firstConstant);
    return { registers, firstConstant };
  }

  function(symbol: FunctionSymbol): LinkedFunction {
    let linked = this.functions.get(symbol);
    if (!linked) {
      const neededAt = this.asm.line || this.neededAt;
      linked = {
        symbol,
        entry: newLabel(),
        neededAt,
        overhead: [],
        savingCycles: 0,
        callers: 0,
        pointer: 0,
      };
      this.functions.set(symbol, linked);
    }
    return linked;
  }

  functionPointer(symbol: FunctionSymbol): number {
    const linked = this.function(symbol);
    linked.pointer ||= this.pointed.push(linked);
    return linked.pointer;
  }

  methodTable(record: RecordType): number {
    let table = this.tables.get(record);
    if (table === undefined) {
      table = this.methods.length;
      this.tables.set(record, table);
      for (const _ of record.virtuals) this.methods.push(0);
      for (const called of this.calledVirtually) this.fillSlot(record, table, called);
    }
    return table;
  }

  /** A table gets only those methods that some call looks up. */
  callVirtually(called: FunctionSymbol): void {
    if (this.calledVirtually.has(called)) return;
    this.calledVirtually.add(called);
    for (const [record, table] of this.tables) this.fillSlot(record, table, called);
  }

  private fillSlot(record: RecordType, table: number, { owner, slot }: FunctionSymbol): void {
    if (!owner || distanceToBase(record, owner) < 0) return;
    const method = record.virtuals[slot];
    if (method.body || this.bind(method)) this.methods[table + slot] = this.functionPointer(method);
  }

  native(symbol: FunctionSymbol): number {
    const binding = this.bind(symbol);
    if (!binding) {
      this.fail(symbol.line === HEADER_LINE ? "unknownFunction" : "neverDefined", symbol.name);
      return 0;
    }
    const known = this.natives.indexOf(binding);
    return known < 0 ? this.natives.push(binding) - 1 : known;
  }

  fail(code: string, name: string): void {
    this.errors.push({ code, line: this.asm.line || this.neededAt, values: { name } });
  }

  /** A scalar that nothing points to lives in a register, though its bytes still count as used. */
  static(variable: Variable, storage = variable.storage): Location {
    const known = this.statics.get(variable);
    if (known) return known;
    const type = storedType(variable);
    const { initial } = variable;
    const address = this.data.allocate(sizeOf(type), storage === "flash");
    const isShared = variable.isAddressed || variable.line === HEADER_LINE;
    const location: Location =
      isScalar(type) && storage === "static" && !isShared
        ? {
            kind: "register",
            register: this.global(isWide(type) ? [0, 0] : [0]),
            isVolatile: variable.isVolatile && !variable.isReference,
          }
        : { kind: "memory", base: this.constant(address), offset: 0 };
    this.statics.set(variable, location);
    this.addresses.set(variable, address);
    if (initial && !this.preset(location, address, initial)) {
      if (storage === "flash") this.errors.push({ code: "notConstant", line: variable.line || 1 });
      else this.computed.add(variable);
    }
    return location;
  }

  private preset(location: Location, address: number, value: TypedExpression): boolean {
    if (location.kind !== "register") return this.presetMemory(address, value);
    const words = this.knownBits(value);
    words?.forEach((word, i) => {
      this.globals[location.register - GLOBALS + i] = word;
    });
    return words !== undefined;
  }

  private presetMemory(address: number, value: TypedExpression): boolean {
    if (value.kind === "aggregate") {
      return value.parts.every(
        (part) => !part.bits && this.presetMemory(address + part.offset, part.value),
      );
    }
    if (value.kind === "construct") {
      const parts = value.args.length === 0 && plainSettings(value.target);
      return parts ? this.presetMemory(address, { ...value, kind: "aggregate", parts }) : false;
    }
    const words = isScalar(value.type) ? this.knownBits(value) : undefined;
    words?.forEach((word, i) => {
      this.data.write(address + 4 * i, Math.min(sizeOf(value.type), 4), word);
    });
    return words !== undefined;
  }

  private knownBits(value: TypedExpression): number[] | undefined {
    if (value.kind === "methodTable") return [this.methodTable(value.record)];
    const address = value.type.kind === "pointer" ? this.knownPointer(value) : undefined;
    return address === undefined ? constantBits(value) : [address];
  }

  private knownPointer(value: TypedExpression): number | undefined {
    if (value.kind === "function") return this.functionPointer(value.target);
    if (value.kind === "address") return this.knownAddress(value.place);
    if (value.kind === "convert") return this.knownPointer(value.operand);
    if (value.kind !== "arithmetic" || value.operator !== "+") return undefined;
    return shift(this.knownPointer(value.left), value.right.constant);
  }

  private knownAddress(place: TypedExpression): number | undefined {
    switch (place.kind) {
      case "text":
        return this.data.text(place.bytes, place.inFlash);
      case "variable":
        if (place.variable.storage === "local") return undefined;
        this.static(place.variable);
        return this.addresses.get(place.variable);
      case "field":
        return shift(this.knownAddress(place.object), place.field.offset);
      case "element":
        if (place.array.type.kind !== "array" || place.index.constant === undefined)
          return undefined;
        return shift(this.knownAddress(place.array), place.index.constant * sizeOf(place.type));
      default:
        return undefined;
    }
  }
}

const shift = (address: number | undefined, by: number | undefined): number | undefined =>
  address === undefined || by === undefined ? undefined : (address + by) & 0xffff;
