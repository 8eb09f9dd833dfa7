import type {
  ComparisonOperator,
  Declaration,
  Expression,
  Initialiser,
  Statement,
} from "@uno/sketch/syntax/tree";

export type Node = Expression | Statement | Declaration;
export type NodeOf<Kind extends Node["kind"]> = Extract<Node, { kind: Kind }>;

export const COMPARISONS: Record<ComparisonOperator, (a: number, b: number) => boolean> = {
  "<": (a, b) => a < b,
  "<=": (a, b) => a <= b,
  ">": (a, b) => a > b,
  ">=": (a, b) => a >= b,
  "==": (a, b) => a === b,
  "!=": (a, b) => a !== b,
};

export const isComparison = (
  node: Node,
): node is NodeOf<"binary"> & { operator: ComparisonOperator } =>
  node.kind === "binary" && node.operator in COMPARISONS;

export const isLoop = ({ kind }: Node): boolean =>
  kind === "for" || kind === "forEach" || kind === "while" || kind === "do";

export const firstValueOf = ({ initialiser }: NodeOf<"variable">): Expression | undefined =>
  initialiser?.kind === "value" ? initialiser.value : undefined;

function partsOf(initialiser: Initialiser | null): Expression[] {
  if (!initialiser) return [];
  return initialiser.kind === "value" ? [initialiser.value] : initialiser.args;
}

/** In the order in which they run. What `sizeof` measures never runs, and is left out. */
export function childrenOf(node: Node): readonly (Node | null)[] {
  switch (node.kind) {
    case "unary":
    case "update":
    case "cast":
    case "delete":
      return [node.operand];
    case "binary":
      return [node.left, node.right];
    case "assign":
      return [node.value, node.target];
    case "conditional":
    case "if":
      return [node.test, node.whenTrue, node.whenFalse];
    case "call":
      return [node.callee, ...node.args];
    case "index":
      return [node.target, node.index];
    case "member":
      return [node.target];
    case "construct":
      return node.args;
    case "list":
      return node.items;
    case "new":
      return [node.count, ...partsOf(node.initialiser)];
    case "lambda":
      return [node.body];
    case "variable":
      return partsOf(node.initialiser);
    case "function":
      return [
        ...node.memberInitialisers.flatMap((member) => partsOf(member.initialiser)),
        node.body,
      ];
    case "record":
      return node.members?.map((member) => member.declaration) ?? [];
    case "block":
      return node.statements;
    case "expression":
      return [node.expression];
    case "declarations":
    case "namespace":
      return node.declarations;
    case "while":
      return [node.test, node.body];
    case "do":
      return [node.body, node.test];
    case "for":
      return [node.start, node.test, node.body, node.step];
    case "forEach":
      return [node.range, node.variable, node.body];
    case "switch":
      return [node.value, node.body];
    case "case":
    case "return":
      return [node.value];
    default:
      return [];
  }
}
