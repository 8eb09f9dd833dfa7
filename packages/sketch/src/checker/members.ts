import { CheckError, type Context, fail, noteUse } from "@uno/sketch/checker/context";
import { describeType, requireOpenBase, requireValue } from "@uno/sketch/checker/conversions";
import { checkExpression } from "@uno/sketch/checker/expressions";
import { textLiteral } from "@uno/sketch/checker/literals";
import { findIn, lookUp, partNamed, requireAccess } from "@uno/sketch/checker/names";
import {
  constant,
  decay,
  dereference,
  follow,
  functionPointer,
  materialise,
  storedField,
  variableNode,
} from "@uno/sketch/checker/nodes";
import { callOperator } from "@uno/sketch/checker/operators";
import { failUnknownMember } from "@uno/sketch/checker/unknown-names";
import type { Entity, Variable } from "@uno/sketch/semantics/symbols";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import { distanceToBase, type RecordType } from "@uno/sketch/semantics/types";
import { type Expression, type ExpressionOf, HEADER_LINE } from "@uno/sketch/syntax/tree";

/** What a name stands for, and the object that it is a member of. */
export interface Named {
  name: string;
  entity: Entity;
  object: TypedExpression | null;
}

export function selfPointer(c: Context): TypedExpression | null {
  return c.function?.self ? variableNode(c.function.self) : null;
}

/** `*this`, where that is an object of this class. */
function selfAs(c: Context, owner: RecordType | null): TypedExpression | null {
  const pointer = owner && selfPointer(c);
  const self = pointer && dereference(pointer);
  return self && distanceToBase(self.type, owner) >= 0 ? self : null;
}

export function resolveName(c: Context, node: ExpressionOf<"name">, isCalled: boolean): Named {
  const entity = lookUp(c, node.name, node.scope, isCalled);
  const member = entity.kind === "functions" ? entity.overloads[0] : entity;
  return { name: node.name, entity, object: "owner" in member ? selfAs(c, member.owner) : null };
}

export function resolveMember(c: Context, node: ExpressionOf<"member">): Named {
  const { name } = node;
  const object = node.arrow ? pointee(c, node) : checkExpression(c, node.target);
  const { type } = object;
  requireValue(c, object);
  // `Servo arm();` announces a function, and only fails where it is used as an object.
  const announced = object.kind === "function" && !object.target.body && object.target;
  if (
    announced &&
    announced.line !== HEADER_LINE &&
    announced.type.returns.type.kind === "record"
  ) {
    c.line = announced.line;
    fail(c, "objectWithBrackets", { name: announced.name });
  }
  if (type.kind === "pointer" && type.to.kind === "record") fail(c, "arrowNeeded", { name });
  if (type.kind === "array" && /^(?:length|size|len|count)$/i.test(name))
    fail(c, "arrayHasNoLength", { name });
  if (type.kind !== "record") fail(c, "notAnObject", { name, type: describeType(type) });
  const owner = node.scope.length > 0 ? partNamed(c, type, node.scope) : type;
  requireOpenBase(c, type, owner);
  const entity = findIn(owner.members, name) ?? failUnknownMember(c, owner, name);
  if (entity.kind === "broken") throw new CheckError(null);
  if (!owner.members.names.has(name)) requireAccess(c, { name, owner, access: owner.baseAccess });
  return { name, entity, object };
}

function pointee(c: Context, node: ExpressionOf<"member">): TypedExpression {
  const target = checkExpression(c, node.target);
  const pointer = decay(callOperator(c, "->", target) ?? target);
  if (pointer.type.kind === "record") fail(c, "dotNeeded", { name: node.name });
  return pointer.type.kind === "pointer" ? dereference(pointer) : pointer;
}

export function checkName(c: Context, node: ExpressionOf<"name">): TypedExpression {
  if (c.function && (node.name === "__func__" || node.name === "__FUNCTION__")) {
    return textLiteral(
      Array.from(c.function.symbol.name, (letter) => letter.charCodeAt(0)),
      false,
    );
  }
  return meaningOf(c, node, resolveName(c, node, false));
}

export const checkMember = (c: Context, node: ExpressionOf<"member">): TypedExpression =>
  meaningOf(c, node, resolveMember(c, node));

export function meaningOf(c: Context, node: Expression, named: Named): TypedExpression {
  const { name, entity, object } = named;
  switch (entity.kind) {
    case "variable":
      if (entity.source && node.line !== HEADER_LINE) c.unit.declarations.set(node, entity.source);
      return readVariable(c, entity);
    case "field":
      if (!object) fail(c, "objectNeeded", { name, owner: entity.owner.name });
      requireAccess(c, entity);
      return follow(storedField(materialise(object), entity), entity);
    case "enumerator":
      return constant(entity.type, entity.value);
    case "functions": {
      const target = entity.overloads[entity.overloads.length - 1];
      if (target.hasThis) fail(c, "methodNotCalled", { name });
      if (target.source && node.line !== HEADER_LINE) c.unit.declarations.set(node, target.source);
      noteUse(c, target);
      c.unit.onlyCalls.set(target, null);
      return functionPointer(target);
    }
    default:
      return fail(c, "typeAsValue", { name });
  }
}

function readVariable(c: Context, variable: Variable): TypedExpression {
  if (variable.storage === "local" && !c.function?.locals.has(variable)) {
    if (variable.constant === undefined) fail(c, "capturedVariable", { name: variable.name });
    return constant(variable.type, variable.constant);
  }
  if (!variable.isDefined) noteUse(c, variable);
  return variableNode(variable);
}
