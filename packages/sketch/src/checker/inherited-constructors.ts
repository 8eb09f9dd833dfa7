import { type Context, fail } from "@uno/sketch/checker/context";
import { defineBody } from "@uno/sketch/checker/function-bodies";
import { partNamed } from "@uno/sketch/checker/names";
import { requiredCount } from "@uno/sketch/checker/ranking";
import { type FunctionSymbol, newFunction } from "@uno/sketch/semantics/symbols";
import { type RecordType, sameParameters } from "@uno/sketch/semantics/types";
import {
  type Expression,
  type FunctionDeclaration,
  HEADER_LINE,
  type Path,
} from "@uno/sketch/syntax/tree";

/**
 * `using Base::Base;`, as gcc 5 has it: one constructor for each number of arguments that one of
 * the base's takes. Default and copy constructors are left out, and the class's own come first.
 */
export function inheritConstructors(c: Context, record: RecordType, path: Path): void {
  const base = partNamed(c, record, path);
  if (base === record) fail(c, "notABase", { name: base.name, owner: record.name });
  // gcc 5 lets the line name a more distant base, whose constructors cannot make the class between.
  if (base !== record.base) return;
  const own = [...record.constructors];
  for (const original of base.constructors) {
    const { source, type } = original;
    if (!source) continue;
    for (let count = requiredCount(original) || 1; count <= type.parameters.length; count++) {
      const shortened = { ...type, parameters: type.parameters.slice(0, count), variadic: false };
      const isCopy = count === 1 && [base, record].some((part) => part === type.parameters[0].type);
      if (isCopy || own.some((other) => sameParameters(other.type, shortened))) continue;
      const definition = forwardingDefinition(c, source, base.name, count);
      const symbol: FunctionSymbol = {
        ...newFunction(record.name, shortened, record.members),
        line: c.line,
        owner: record,
        hasThis: true,
        isExplicit: original.isExplicit,
        generated: "inherited",
        access: original.access,
        source: definition,
      };
      defineBody(c, symbol, definition);
      record.constructors.push(symbol);
    }
  }
}

/** `Derived(a, b) : Base(a, b) {}` */
function forwardingDefinition(
  { line }: Context,
  original: FunctionDeclaration,
  base: string,
  count: number,
): FunctionDeclaration {
  const parameters = original.type.parameters.slice(0, count).map(({ name, type }, i) => ({
    line: HEADER_LINE,
    name: name ?? `value${i + 1}`,
    type,
    defaultValue: null,
  }));
  const args = parameters.map(
    ({ name }): Expression => ({ kind: "name", line: HEADER_LINE, name, scope: [] }),
  );
  return {
    ...original,
    line,
    type: { ...original.type, parameters, variadic: false },
    memberInitialisers: [{ line, name: base, initialiser: { kind: "arguments", args } }],
    body: { kind: "block", line, statements: [], endLine: line },
  };
}
