import { attempt, type Context, requireSoundHeader, type Unit } from "@uno/sketch/checker/context";
import { checkDeclaration } from "@uno/sketch/checker/declarations";
import { find } from "@uno/sketch/checker/names";
import { addPrototypes, isFreeDefinition, pointsToFunction } from "@uno/sketch/checker/prototypes";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { Facts } from "@uno/sketch/semantics/facts";
import { type FunctionSymbol, newScope, type Scope } from "@uno/sketch/semantics/symbols";
import type { Header, HeaderTable } from "@uno/sketch/syntax/headers";
import type { ParsedSketch } from "@uno/sketch/syntax/parse-sketch";
import { closestName } from "@uno/sketch/syntax/spelling";
import { type FunctionDeclaration, HEADER_LINE } from "@uno/sketch/syntax/tree";

const checkedHeaders = new WeakMap<Header, Unit>();

function newUnit(headers: Header[], core: Header, isHeader: boolean): Unit {
  const outer = headers.reduce<Scope | null>(
    (parent, header) => newScope(parent, checkHeader(header, core).scope.names),
    null,
  );
  return {
    isHeader,
    errors: [],
    warnings: [],
    scope: newScope(outer),
    globals: [],
    waitingBodies: [],
    prototypes: new Map(),
    uses: new Map(),
    onlyCalls: new Map(),
    localNames: new Map(),
    globalNames: new Map(),
    emptyLoops: new Set(),
    unknownNames: new Set(),
    macroNames: () => [],
    libraryOf: () => undefined,
    pinCalls: [],
    typed: new Map(),
    declarations: new Map(),
    declaredTypes: new Map(),
  };
}

const contextOf = (unit: Unit): Context => ({
  unit,
  scope: unit.scope,
  function: null,
  line: HEADER_LINE,
});

/** A header is checked once, but each of its bodies only when it is needed. */
function checkHeader(header: Header, core: Header): Unit {
  const known = checkedHeaders.get(header);
  if (known) return known;
  const unit = newUnit(header === core ? [] : [core, ...header.includes], core, true);
  const c = contextOf(unit);
  for (const node of header.declarations) attempt(c, node.line, () => checkDeclaration(c, node));
  requireSoundHeader(unit, header.name);
  checkedHeaders.set(header, unit);
  return unit;
}

export function findFunction(scope: Scope, name: string): FunctionSymbol | undefined {
  const entity = find(scope, name);
  return entity?.kind === "functions"
    ? entity.overloads.find(({ type }) => type.parameters.length === 0)
    : undefined;
}

function missingParts(unit: Unit, functions: FunctionDeclaration[]): Diagnostic[] {
  const errors: Diagnostic[] = [];
  const main = findFunction(unit.scope, "main");
  const init = findFunction(unit.scope, "init");
  // Without init() no timer runs, so neither the clock nor Serial would work as they do here.
  if (main?.body && !(init && unit.onlyCalls.has(init)))
    errors.push({ code: "mainWithoutInit", line: main.line });
  for (const name of main?.body ? [] : ["setup", "loop"]) {
    const found = findFunction(unit.scope, name);
    if (found?.body && found.type.returns.type.kind === "void") continue;
    const nearest = found?.body
      ? name
      : (closestName(
          name,
          functions.map((node) => node.name),
        ) ?? name);
    const near = functions.find((node) => node.name === nearest);
    const line = (near ?? functions[0])?.line ?? 1;
    errors.push({ code: near ? "misnamedMain" : "missingMain", line, values: { name } });
  }
  for (const [used, line] of unit.uses) {
    const isMissing = "isDefined" in used ? !used.isDefined : !used.body && !used.isPure;
    const code = used.name.startsWith("__") ? "unsupportedFeature" : "neverDefined";
    if (isMissing) errors.push({ code, line, values: { name: used.name, what: used.name } });
  }
  return errors;
}

/** One error a line, top to bottom. */
function tidy(errors: Diagnostic[]): Diagnostic[] {
  const lines = new Set<number>();
  return errors
    .filter(({ line }) => !lines.has(line) && lines.add(line))
    .sort((a, b) => a.line - b.line);
}

export function checkSketch(
  { headers, declarations, macroNames }: ParsedSketch,
  table: HeaderTable,
): Unit {
  const libraryOf = (name: string) => table.declaring(name);
  const unit = Object.assign(newUnit(headers, headers[0], false), { macroNames, libraryOf });
  const c = contextOf(unit);
  for (const node of declarations) {
    if ("name" in node && !unit.globalNames.has(node.name))
      unit.globalNames.set(node.name, node.line);
  }
  const functions = declarations.filter(isFreeDefinition);
  const first = declarations.find((n) => isFreeDefinition(n) || pointsToFunction(n, functions));
  for (const node of declarations) {
    if (node === first) addPrototypes(c, functions, declarations);
    attempt(c, node.line, () => checkDeclaration(c, node));
  }
  // gcc writes such a function into its caller, and so knows what its parameters start as.
  for (const [symbol, args] of unit.onlyCalls) {
    const parameters = args && symbol.line !== HEADER_LINE ? symbol.body?.().parameters : undefined;
    parameters?.forEach((parameter, i) => {
      parameter.initial = args?.[i] ?? null;
    });
  }
  unit.errors = tidy(unit.errors.length > 0 ? unit.errors : missingParts(unit, functions));
  return unit;
}

export const factsOf = (unit: Unit, headers: Header[]): Facts => ({
  typeOf: (expression) => {
    const typed = unit.typed.get(expression);
    return typed?.kind === "function" && expression.kind !== "unary"
      ? typed.target.type
      : typed?.type;
  },
  constantOf: (expression) => unit.typed.get(expression)?.constant,
  declarationOf: (expression) => unit.declarations.get(expression),
  declaredType: (node) =>
    node.line === HEADER_LINE
      ? headers.map((header) => checkedHeaders.get(header)?.declaredTypes.get(node)).find(Boolean)
      : unit.declaredTypes.get(node),
});
