import type { Native, Natives } from "@uno/sketch/machine/native";
import { type NativeEntry, Passing } from "@uno/sketch/machine/native-entries";
import { allocation } from "@uno/sketch/runtime/allocation";
import { basics } from "@uno/sketch/runtime/basics";
import { cStrings } from "@uno/sketch/runtime/c-strings";
import { characters } from "@uno/sketch/runtime/characters";
import { formatting } from "@uno/sketch/runtime/formatting";
import { maths } from "@uno/sketch/runtime/maths";
import { printClass } from "@uno/sketch/runtime/print-class";
import { stringClass } from "@uno/sketch/runtime/string-class";
import { type FunctionSymbol, qualifiedName } from "@uno/sketch/semantics/symbols";
import {
  type Declared,
  isNumber,
  isScalar,
  isSigned,
  OBJECT_SPAN,
  sizeOf,
  storedType,
  typeName,
} from "@uno/sketch/semantics/types";
import { HeaderTable } from "@uno/sketch/syntax/headers";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

const MODULES = [
  basics,
  maths,
  characters,
  cStrings,
  formatting,
  allocation,
  stringClass,
  printClass,
];

/** A sketch may include these, though the runtime has declared all of them already. */
const STANDARD_HEADERS =
  "ctype float inttypes limits math stdarg stdbool stddef stdint stdio stdlib string avr/pgmspace binary Print Printable WCharacter WString";

function passingOf(parameter: Declared): Passing {
  const type = storedType(parameter);
  if (type.kind === "float") return Passing.Float;
  const isUnsignedLong = type.kind === "integer" && type.size === 4 && !type.signed;
  return isUnsignedLong ? Passing.UnsignedLong : Passing.Integer;
}

const isPlainNumber = ({ type, isReference }: Declared): boolean =>
  !isReference && isNumber(type) && type !== OBJECT_SPAN;

/** Counts as a look at the outside world, on any host. */
const awaitWorld: Native<unknown> = (call) => call.observed(Number.POSITIVE_INFINITY);

/** What a host offers to sketches. Make one and keep it: it holds its checked headers. */
export class Environment<Host> {
  readonly headers: HeaderTable;
  private readonly hostNatives: Map<string, Native<Host>>;
  private readonly runtimeNatives = new Map(
    MODULES.flatMap(({ natives }) => Object.entries(natives)),
  );
  private readonly bindings = new WeakMap<FunctionSymbol, NativeEntry<Host> | null>();

  /** `headers` holds C++ text by name. The runtime's own declarations go before "Arduino.h". */
  constructor(headers: Record<string, string>, natives: Natives<Host>) {
    this.hostNatives = new Map(Object.entries(natives)).set("yield", awaitWorld);
    this.headers = new HeaderTable({
      ...Object.fromEntries(STANDARD_HEADERS.split(" ").map((name) => [`${name}.h`, ""])),
      ...headers,
      "Arduino.h": [...MODULES.map(({ header }) => header), headers["Arduino.h"] ?? ""].join("\n"),
    });
  }

  /** The native behind a function that a header declares without a body. */
  bind(symbol: FunctionSymbol): NativeEntry<Host> | null {
    if (!this.bindings.has(symbol)) this.bindings.set(symbol, this.findBinding(symbol));
    return this.bindings.get(symbol) ?? null;
  }

  private findBinding(symbol: FunctionSymbol): NativeEntry<Host> | null {
    if (symbol.line !== HEADER_LINE) return null;
    const { parameters, returns, variadic } = symbol.type;
    const name = qualifiedName(symbol);
    const types = parameters.map(({ type }) => typeName(type)).join(",");
    const key = [`${name}(${types})`, `${name}/${parameters.length}`, name].find(
      (candidate) => this.hostNatives.has(candidate) || this.runtimeNatives.has(candidate),
    );
    if (!key) return null;
    const address = (isPassed: boolean) => (isPassed ? [Passing.Integer] : []);
    const passing = [
      ...address(symbol.hasThis),
      ...parameters.map(passingOf),
      ...address(variadic),
    ];
    // The machine is the only caller, and it is all that a runtime native asks for.
    const run = this.hostNatives.get(key) ?? (this.runtimeNatives.get(key) as Native<Host>);
    const result = storedType(returns);
    return {
      run,
      parameters: passing,
      isPlain: passing.every((each) => each === Passing.Integer),
      result: passingOf(returns),
      spareBits: isScalar(result) ? Math.max(32 - 8 * sizeOf(result), 0) : 0,
      isSigned: isSigned(result),
      isPure: !this.hostNatives.has(key),
      isSelfContained: !symbol.hasThis && !variadic && parameters.every(isPlainNumber),
    };
  }
}
