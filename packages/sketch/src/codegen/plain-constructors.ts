import type { FunctionSymbol } from "@uno/sketch/semantics/symbols";
import type { Part, TypedExpression, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

const known = new WeakMap<FunctionSymbol, Part[] | null>();

/**
 * What a library's constructor sets, where all it does is set fields to constants. Then an object
 * like Serial needs no code at all. Null for any other constructor.
 */
export function plainSettings(symbol: FunctionSymbol): Part[] | null {
  if (!known.has(symbol)) {
    const body = symbol.line === HEADER_LINE ? symbol.body?.() : undefined;
    known.set(symbol, body ? settingsOf(body.statement) : null);
  }
  return known.get(symbol) ?? null;
}

function settingsOf(statement: TypedStatement): Part[] | null {
  if (statement.kind === "block") {
    const all = statement.statements.map(settingsOf);
    return all.every((parts) => parts !== null) ? all.flat() : null;
  }
  const node = statement.kind === "evaluate" ? statement.expression : null;
  if (node?.kind !== "assign" && node?.kind !== "place") return null;
  const { value } = node;
  const offset = offsetFromSelf(node.kind === "assign" ? node.target : node.address);
  const isPlain =
    value.constant !== undefined ||
    value.kind === "methodTable" ||
    (value.kind === "construct" && value.args.length === 0 && plainSettings(value.target));
  return isPlain && !Number.isNaN(offset) ? [{ offset, value }] : null;
}

/** Of a place or an address within `*this`. NaN for any other. */
function offsetFromSelf(node: TypedExpression): number {
  switch (node.kind) {
    case "variable":
      return node.variable.name === "this" ? 0 : Number.NaN;
    case "field":
      return node.field.bits ? Number.NaN : offsetFromSelf(node.object) + node.field.offset;
    case "dereference":
      return node.pointer.kind === "field" ? Number.NaN : offsetFromSelf(node.pointer);
    case "address":
      return offsetFromSelf(node.place);
    case "arithmetic":
      return node.operator === "+" && node.left.kind === "address"
        ? offsetFromSelf(node.left) + (node.right.constant ?? Number.NaN)
        : Number.NaN;
    default:
      return Number.NaN;
  }
}
