import { deduceAsWritten, requireOneMeaning } from "@uno/sketch/checker/auto";
import { type Context, fail, inScope, unsupported } from "@uno/sketch/checker/context";
import { convert, convertFor } from "@uno/sketch/checker/conversions";
import { checkExpression, checkValue } from "@uno/sketch/checker/expressions";
import { declareLocal } from "@uno/sketch/checker/function-bodies";
import {
  defaultValue,
  initialise,
  omittedValue,
  requireConcrete,
} from "@uno/sketch/checker/initialisers";
import { declare, findClash, scopeOf } from "@uno/sketch/checker/names";
import { arithmetic, constant } from "@uno/sketch/checker/nodes";
import { AUTO, arrayOf, requireComplete, resolveType } from "@uno/sketch/checker/type-nodes";
import { failUnknownMember } from "@uno/sketch/checker/unknown-names";
import { newVariable, type Variable } from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import {
  type Declared,
  elementOf,
  isScalar,
  plain,
  sameType,
  sizeOf,
  UNSIGNED,
} from "@uno/sketch/semantics/types";
import { HEADER_LINE, type TypeNode, type VariableDeclaration } from "@uno/sketch/syntax/tree";

export function checkVariable(c: Context, node: VariableDeclaration): TypedStatement[] {
  const isUnclaimed = node.scope.length === 0 && !findClash(c, node.name);
  try {
    if (node.scope.length > 0)
      return inScope(c, scopeOf(c, node.scope), () => defineMember(c, node));
    const isLocal = c.function && !c.scope.record && node.storage !== "extern";
    return isLocal ? checkLocal(c, node) : checkGlobal(c, node);
  } catch (error) {
    // A list for a plain variable lacks its [ ], which would be an error again at each use.
    const { initialiser, type } = node;
    const isMeantAsArray =
      type.kind !== "array" && initialiser?.kind === "value" && initialiser.value.kind === "list";
    if (isUnclaimed && (isMeantAsArray || !c.scope.names.get(node.name)))
      c.scope.names.set(node.name, { kind: "broken" });
    throw error;
  }
}

/** The variable, and its value where that had to be checked first to find the type. */
function describe(c: Context, node: VariableDeclaration, declared: Declared) {
  const given =
    node.initialiser?.kind === "value" ? node.initialiser.value : node.initialiser?.args[0];
  const deduced =
    declared.type === AUTO ? checkExpression(c, given ?? fail(c, "autoNeedsValue")) : null;
  const settled = deduced ? deduceAsWritten(c, node.type, declared, deduced) : declared;
  if (deduced) requireOneMeaning(c, node, settled.type);
  const variable = newVariable(node.name, node.line, settled, node);
  if (node.inFlash && !settled.isConst) fail(c, "flashNeedsConst", { name: node.name });
  const isSizedLater =
    settled.type.kind === "array" && (node.initialiser || node.storage === "extern");
  if (!settled.isReference && !isSizedLater) requireComplete(c, settled.type);
  if (!settled.isReference) requireConcrete(c, settled.type);
  return { variable, deduced };
}

function firstValue(
  c: Context,
  node: VariableDeclaration,
  variable: Variable,
  deduced: TypedExpression | null,
): TypedExpression | null {
  const value = deduced
    ? convertFor(c, deduced, variable)
    : initialise(c, variable, node.initialiser);
  if (value?.type.kind === "array") {
    variable.type = arrayOf(c, plain(value.type.of), value.type.length).type;
  }
  if (
    variable.isConst &&
    !variable.isReference &&
    isScalar(variable.type) &&
    !variable.isVolatile
  ) {
    variable.constant = value?.constant;
  }
  variable.initial = value;
  if (node.line !== HEADER_LINE) c.unit.declaredTypes.set(node, variable.type);
  return value;
}

function checkLocal(c: Context, node: VariableDeclaration): TypedStatement[] {
  const { type, line } = node;
  const length = type.kind === "array" && type.length ? checkValue(c, type.length) : null;
  if (type.kind === "array" && length?.type.kind === "integer" && length.constant === undefined) {
    if (node.storage !== "static") return checkSizedWhenRunning(c, node, type.of, length);
  }
  const { variable, deduced } = describe(c, node, resolveType(c, type));
  if (node.storage === "static") variable.storage = node.inFlash ? "flash" : "static";
  declareLocal(c, variable);
  const value = firstValue(c, node, variable, deduced);
  const inSwitch = c.function?.switch;
  if (value && variable.storage === "local" && inSwitch?.scope === c.scope) {
    inSwitch.initialised ??= variable;
  }
  return [{ kind: "declare", line, variable, value }];
}

/** An array whose length is a variable. */
function checkSizedWhenRunning(
  c: Context,
  node: VariableDeclaration,
  of: TypeNode,
  length: TypedExpression,
): TypedStatement[] {
  const element = resolveType(c, of);
  const innermost = elementOf(element.type);
  if (
    innermost.kind === "record" &&
    (node.initialiser ? omittedValue : defaultValue)(c, innermost)
  ) {
    unsupported(c, `${innermost.name} ${node.name}[…]`);
  }
  const byteCount = newVariable("", HEADER_LINE, plain(UNSIGNED));
  const declared = arrayOf(c, element, null);
  const variable = { ...newVariable(node.name, node.line, declared), byteCount, source: node };
  declareLocal(c, variable);
  const bytes = arithmetic(
    "*",
    convert(c, length, UNSIGNED),
    constant(UNSIGNED, sizeOf(element.type)),
  );
  return [
    { kind: "declare", line: HEADER_LINE, variable: byteCount, value: bytes },
    {
      kind: "declare",
      line: node.line,
      variable,
      value: initialise(c, declared, node.initialiser),
    },
  ];
}

/** Also a class's static member, which its class only announces unless it is a constant. */
function checkGlobal(c: Context, node: VariableDeclaration): TypedStatement[] {
  const { variable: fresh, deduced } = describe(c, node, resolveType(c, node.type));
  if (c.scope.record && node.initialiser && !fresh.isConst) {
    fail(c, "staticWithValue", { name: node.name, owner: c.scope.record.name });
  }
  const isDefinition = node.initialiser !== null || (node.storage !== "extern" && !c.scope.record);
  const earlier = findClash(c.function ? { ...c, scope: c.unit.scope } : c, node.name);
  const isAnnounced =
    earlier?.kind === "variable" &&
    (!isDefinition || (!earlier.isDefined && (earlier.line !== HEADER_LINE) !== c.unit.isHeader)) &&
    sameType(elementOf(earlier.type), elementOf(fresh.type));
  if (isAnnounced && !isDefinition) return [];
  const variable = isAnnounced ? Object.assign(earlier, fresh) : fresh;
  variable.storage = node.inFlash ? "flash" : "static";
  variable.isDefined = isDefinition;
  if (!isAnnounced) declare(c, node.name, variable);
  if (isDefinition) define(c, node, variable, deduced);
  return [];
}

function define(
  c: Context,
  node: VariableDeclaration,
  variable: Variable,
  deduced: TypedExpression | null,
): void {
  variable.isDefined = true;
  firstValue(c, node, variable, deduced);
  c.unit.globals.push(variable);
}

function defineMember(c: Context, node: VariableDeclaration): TypedStatement[] {
  const variable = c.scope.names.get(node.name);
  const { record } = c.scope;
  if (!record || (record.fromHeader && !c.unit.isHeader)) fail(c, "nameTaken", { name: node.name });
  if (variable?.kind !== "variable") failUnknownMember(c, record, node.name);
  if (variable.isDefined && !node.initialiser) return [];
  if (variable.isDefined) fail(c, "declaredTwice", { name: node.name, line: variable.line });
  variable.type = resolveType(c, node.type).type;
  if (node.inFlash) variable.storage = "flash";
  define(c, node, variable, null);
  return [];
}
