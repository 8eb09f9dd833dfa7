import { type Context, fail } from "@uno/sketch/checker/context";
import { cast, describeType } from "@uno/sketch/checker/conversions";
import { checkArgument, checkExpression } from "@uno/sketch/checker/expressions";
import { construct, initialiseFromList, zeroValue } from "@uno/sketch/checker/initialisers";
import { textLiteral } from "@uno/sketch/checker/literals";
import { meaningOf, resolveMember, resolveName } from "@uno/sketch/checker/members";
import { follow } from "@uno/sketch/checker/nodes";
import { callOperator } from "@uno/sketch/checker/operators";
import { callFunction, passArguments, resolveOverload } from "@uno/sketch/checker/overloads";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import { type Declared, storedType } from "@uno/sketch/semantics/types";
import { type Expression, type ExpressionOf, HEADER_LINE } from "@uno/sketch/syntax/tree";

/** The built-in behind `F()` and `PSTR()`. */
const FLASH_TEXT = "__flashText";

export function checkCall(c: Context, node: ExpressionOf<"call">): TypedExpression {
  const { callee } = node;
  if (callee.kind !== "name" && callee.kind !== "member") {
    return callValue(c, checkExpression(c, callee), node.args, null);
  }
  if (callee.name === FLASH_TEXT) {
    const [text] = node.args;
    return text?.kind === "string" ? textLiteral(text.bytes, true) : fail(c, "flashNeedsText");
  }
  const named = callee.kind === "name" ? resolveName(c, callee, true) : resolveMember(c, callee);
  const { entity, object } = named;
  if (entity.kind === "type") return checkConstruction(c, entity.declared, node.args, false);
  if (entity.kind !== "functions") {
    return callValue(c, meaningOf(c, callee, named), node.args, named.name);
  }
  const args = node.args.map((arg) => checkArgument(c, arg));
  const symbol = resolveOverload(c, entity.overloads, object, args);
  if (symbol.source && node.line !== HEADER_LINE) c.unit.declarations.set(node, symbol.source);
  if (symbol.line === HEADER_LINE && !symbol.owner && node.line !== HEADER_LINE) {
    const [pin] = args;
    const takesPin =
      symbol.source?.type.parameters[0]?.name === "pin" && pin && pin.kind !== "list";
    if (takesPin) c.unit.pinCalls.push({ line: node.line, name: symbol.name, pin });
  }
  return callFunction(c, symbol, object, args, callee.scope.length > 0);
}

function callValue(
  c: Context,
  pointer: TypedExpression,
  nodes: Expression[],
  knownName: string | null,
): TypedExpression {
  const args = nodes.map((arg) => checkArgument(c, arg));
  const called = pointer.type.kind === "record" && callOperator(c, "()", pointer, ...args);
  if (called) return called;
  const name = knownName ?? describeType(pointer.type);
  const signature = pointer.type.kind === "pointer" ? pointer.type.to : null;
  if (signature?.kind !== "function") fail(c, "notAFunction", { name });
  const wanted = signature.parameters.length;
  if (args.length < wanted || (args.length > wanted && !signature.variadic)) {
    const example = `${name}(${signature.parameters.map(({ type }) => describeType(type)).join(", ")})`;
    const code = args.length < wanted ? "tooFewArguments" : "tooManyArguments";
    fail(c, code, { name, given: args.length, wanted, example });
  }
  const type = storedType(signature.returns);
  const passed = passArguments(c, signature, args);
  return follow(
    { kind: "indirectCall", type, pointer, signature, args: passed },
    signature.returns,
  );
}

/** `int(x)`, `String(x, HEX)` and `Point{1, 2}`. */
export function checkConstruction(
  c: Context,
  declared: Declared,
  nodes: Expression[],
  braces: boolean,
): TypedExpression {
  const { type } = declared;
  if (braces) {
    return initialiseFromList(c, type, { kind: "list", line: c.line, items: nodes, fields: null });
  }
  if (nodes.length === 0) return zeroValue(c, type);
  if (type.kind === "record") {
    return construct(
      c,
      type,
      nodes.map((arg) => checkArgument(c, arg)),
    );
  }
  if (nodes.length > 1) fail(c, "tooManyValues", { room: 1 });
  return cast(c, checkExpression(c, nodes[0]), declared);
}
