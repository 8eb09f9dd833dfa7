import type { Type } from "@uno/sketch/semantics/types";
import type {
  Expression,
  FunctionDeclaration,
  Parameter,
  VariableDeclaration,
} from "@uno/sketch/syntax/tree";

export type DeclaringNode = VariableDeclaration | Parameter | FunctionDeclaration;

/** What the checker found out about the nodes of the sketch's syntax tree. */
export interface Facts {
  /** Before any conversion. An array is still an array. */
  typeOf(expression: Expression): Type | undefined;
  /** As the board computes it, so after any overflow. */
  constantOf(expression: Expression): number | undefined;
  /** What a name or member stands for, or which function a call reaches. */
  declarationOf(expression: Expression): DeclaringNode | undefined;
  /** The type that a variable or parameter has, or that a function returns. */
  declaredType(node: DeclaringNode): Type | undefined;
}
