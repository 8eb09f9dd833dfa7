import { checkSketch, factsOf, findFunction } from "@uno/sketch/checker/check-sketch";
import type { Unit } from "@uno/sketch/checker/context";
import { generate, type Roots } from "@uno/sketch/codegen/generate";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import { Machine } from "@uno/sketch/machine/machine";
import type { Program } from "@uno/sketch/machine/program";
import type { Environment } from "@uno/sketch/runtime/environment";
import { steadyValue } from "@uno/sketch/semantics/evaluation";
import type { FunctionSymbol } from "@uno/sketch/semantics/symbols";
import { LIMITS } from "@uno/sketch/syntax/mistake";
import { parseSketch } from "@uno/sketch/syntax/parse-sketch";
import { WARM_UP_SKETCH } from "@uno/sketch/warm-up";
import { findWarnings } from "@uno/sketch/warnings/find-warnings";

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

const refuse = <Host>(errors: Diagnostic[]): Compiled<Host> => ({
  errors: errors.slice(0, LIMITS.errors),
  warnings: [],
  pinCalls: [],
  program: null,
});

const WARM_UP_CYCLES = 1_600_000;
let isWarm = false;

function warmUp<Host>(environment: Environment<Host>): void {
  isWarm = true;
  const { program } = translate(WARM_UP_SKETCH, environment);
  // It calls no native of the host.
  if (program) new Machine(program, undefined as Host).run(WARM_UP_CYCLES);
}

export function compile<Host>(code: string, environment: Environment<Host>): Compiled<Host> {
  if (!isWarm) warmUp(environment);
  try {
    return translate(code, environment);
  } catch (error) {
    // The limits on nesting leave room on any usual engine, but stacks differ in size.
    if (!(error instanceof RangeError)) throw error;
    return refuse([{ code: "tooComplex", line: 1 }]);
  }
}

function translate<Host>(code: string, environment: Environment<Host>): Compiled<Host> {
  const parsed = parseSketch(code, environment.headers);
  if (parsed.errors.length > 0) return refuse(parsed.errors);
  const unit = checkSketch(parsed, environment.headers);
  if (unit.errors.length > 0) return refuse(unit.errors);
  const program = generate(rootsOf(unit), (symbol) => environment.bind(symbol));
  if (Array.isArray(program)) return refuse(program);
  const traps = findWarnings(parsed, factsOf(unit, parsed.headers));
  const isNew = ({ line }: Diagnostic) => traps.every((trap) => trap.line !== line);
  const warnings = [...traps, ...unit.warnings.filter(isNew)];
  return {
    errors: [],
    warnings: warnings.sort((a, b) => a.line - b.line),
    pinCalls: unit.pinCalls.map(({ line, name, pin }) => ({
      line,
      name,
      pin: steadyValue(pin) ?? null,
    })),
    program,
  };
}

function rootsOf({ scope, globals }: Unit): Roots {
  const required = (name: string) => findFunction(scope, name) as FunctionSymbol;
  const isDue = findFunction(scope, "__serialWaiting");
  const handler = findFunction(scope, "serialEvent");
  const main = findFunction(scope, "main");
  return {
    globals,
    setup: main?.body ? main : required("setup"),
    loop: required(main?.body ? "__afterMain" : "loop"),
    serialEvent: isDue && handler?.body && !main?.body ? { isDue, handler } : null,
  };
}
