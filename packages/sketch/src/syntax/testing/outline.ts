import { parse } from "@uno/sketch/syntax/testing/parse";
import type { Expression, TypeNode } from "@uno/sketch/syntax/tree";

export function showType(type: TypeNode): string {
  const prefix = "isConst" in type && type.isConst ? "const " : "";
  switch (type.kind) {
    case "builtin":
      return prefix + type.name;
    case "named":
      return prefix + type.path.join("::");
    case "typeof":
      return `typeof ${show(type.operand)}`;
    case "pointer":
      return `${prefix}pointer to ${showType(type.to)}`;
    case "reference":
      return `reference to ${showType(type.to)}`;
    case "array":
      return `array[${type.length ? show(type.length) : ""}] of ${showType(type.of)}`;
    case "function":
      return `function(${type.parameters.map((each) => showType(each.type)).join(", ")}) giving ${showType(type.returns)}`;
  }
}

/** An expression with every bracket written out. */
export function show(node: Expression): string {
  const list = (items: Expression[]) => items.map(show).join(", ");
  switch (node.kind) {
    case "integer":
    case "float":
    case "boolean":
      return `${node.value}`;
    case "string":
      return JSON.stringify(String.fromCharCode(...node.bytes));
    case "name":
      return [...node.scope, node.name].join("::");
    case "unary":
      return `(${node.operator} ${show(node.operand)})`;
    case "update":
      return node.prefix
        ? `(${node.operator}${show(node.operand)})`
        : `(${show(node.operand)}${node.operator})`;
    case "binary":
      return `(${show(node.left)} ${node.operator} ${show(node.right)})`;
    case "assign":
      return `(${show(node.target)} ${node.operator ?? ""}= ${show(node.value)})`;
    case "conditional":
      return `(${show(node.test)} ? ${show(node.whenTrue)} : ${show(node.whenFalse)})`;
    case "call":
      return `${show(node.callee)}(${list(node.args)})`;
    case "index":
      return `${show(node.target)}[${show(node.index)}]`;
    case "member":
      return `${show(node.target)}${node.arrow ? "->" : "."}${[...node.scope, node.name].join("::")}`;
    case "cast":
      return `(<${showType(node.type)}> ${show(node.operand)})`;
    case "construct":
      return `<${showType(node.type)}>(${list(node.args)})`;
    case "list":
      return `{${list(node.items)}}`;
    default:
      return node.kind;
  }
}

/** Parses `source`, whose last declaration must be a variable, and gives its initial value. */
export function lastValue(source: string): Expression {
  const { declarations, errors } = parse(source);
  const last = declarations[declarations.length - 1];
  if (errors.length > 0 || last.kind !== "variable" || last.initialiser?.kind !== "value") {
    throw new Error(JSON.stringify(errors));
  }
  return last.initialiser.value;
}
