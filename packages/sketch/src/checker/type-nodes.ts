import { type Context, fail, unsupported } from "@uno/sketch/checker/context";
import { checkExpression, checkValue } from "@uno/sketch/checker/expressions";
import { findType } from "@uno/sketch/checker/names";
import { isVolatile } from "@uno/sketch/checker/nodes";
import { FLASH_SIZE } from "@uno/sketch/machine/layout";
import {
  BUILTIN_TYPES,
  type Declared,
  type FunctionType,
  plain,
  pointerTo,
  sizeOf,
  type Type,
  typeName,
} from "@uno/sketch/semantics/types";
import type { Expression, FunctionTypeNode, Qualifiers, TypeNode } from "@uno/sketch/syntax/tree";

/** Stands for `auto` until a value settles it. */
export const AUTO: Type = { kind: "void" };

const qualify = (declared: Declared, { isConst, isVolatile }: Qualifiers): Declared =>
  isConst || isVolatile
    ? {
        ...declared,
        isConst: isConst || declared.isConst,
        isVolatile: isVolatile || declared.isVolatile,
      }
    : declared;

export function resolveType(c: Context, node: TypeNode): Declared {
  switch (node.kind) {
    case "builtin": {
      const type = node.name === "auto" ? AUTO : BUILTIN_TYPES[node.name];
      return qualify(plain(type), node);
    }
    case "named":
      return qualify(findType(c, node.path), node);
    case "typeof": {
      const operand = checkExpression(c, node.operand);
      const isDeclaredVolatile =
        operand.kind === "field" ? operand.field.isVolatile : isVolatile(operand);
      return qualify({ ...plain(operand.type), isVolatile: isDeclaredVolatile }, node);
    }
    case "pointer": {
      const to = resolveType(c, node.to);
      const type = to.type === AUTO ? AUTO : pointerTo(to.type, to.isConst, to.isVolatile);
      return qualify(plain(type), node);
    }
    case "reference": {
      const to = resolveType(c, node.to);
      return to.type.kind === "function" ? plain(pointerTo(to.type)) : { ...to, isReference: true };
    }
    case "array":
      return arrayOf(c, resolveType(c, node.of), node.length && constantLength(c, node.length));
    case "function":
      return plain(resolveSignature(c, node));
  }
}

export function arrayOf(c: Context, element: Declared, length: number | null): Declared {
  if (element.isReference) unsupported(c, "&[]");
  requireComplete(c, element.type);
  if (length !== null && length < 0) fail(c, "negativeLength");
  const bytes = (length ?? 0) * sizeOf(element.type);
  if (bytes > FLASH_SIZE) fail(c, "arrayTooBig", { bytes });
  return { ...element, type: { kind: "array", of: element.type, length } };
}

export function constantInteger(c: Context, node: Expression, code: string): number {
  const value = checkValue(c, node);
  if (value.type.kind !== "integer" || value.constant === undefined) fail(c, code);
  return value.constant;
}

const constantLength = (c: Context, node: Expression): number =>
  constantInteger(c, node, "lengthNotConstant");

export function resolveSignature(c: Context, node: FunctionTypeNode): FunctionType {
  return {
    kind: "function",
    returns: resolveType(c, node.returns),
    parameters: node.parameters.map(({ type }) => resolveParameter(c, type)),
    variadic: node.variadic,
  };
}

function resolveParameter(c: Context, node: TypeNode): Declared {
  const declared = resolveType(c, node.kind === "array" ? { ...node, length: null } : node);
  const { type, isConst, isReference } = declared;
  if (type === AUTO) unsupported(c, "auto");
  if (type.kind === "void") fail(c, "voidVariable");
  if (type.kind === "array" && !isReference)
    return plain(pointerTo(type.of, isConst, declared.isVolatile));
  return type.kind === "function" ? plain(pointerTo(type)) : declared;
}

/** Refuses a type whose size is not known. */
export function requireComplete(c: Context, type: Type): void {
  if (type.kind === "void" || type.kind === "function") fail(c, "voidVariable");
  if (type.kind === "array" && type.length === null) fail(c, "lengthMissing");
  if (type.kind === "record" && !type.isComplete) {
    fail(c, "incompleteType", { type: typeName(type) });
  }
}
