import type { TypedExpression, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import type { Declared, Field, FunctionType, RecordType, Type } from "@uno/sketch/semantics/types";
import type {
  Access,
  Expression,
  FunctionDeclaration,
  Parameter,
  VariableDeclaration,
} from "@uno/sketch/syntax/tree";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

export interface Variable extends Declared {
  kind: "variable";
  name: string;
  line: number;
  /** "static" covers globals, static locals and static members. */
  storage: "local" | "static" | "flash";
  isDefined: boolean;
  /** Known when compiling. */
  constant: number | undefined;
  initial: TypedExpression | null;
  /** Something points to it, so it cannot live in a register. */
  isAddressed: boolean;
  isAssigned: boolean;
  isVolatile: boolean;
  /** For an array whose length is only known when running: the variable that holds its size. */
  byteCount: Variable | null;
  source: VariableDeclaration | Parameter | null;
}

export interface FunctionBody {
  /** `this` first, and last the address of the arguments that `...` stands for. */
  parameters: Variable[];
  statement: TypedStatement;
  /** The one local object that every `return` names. gcc makes it right where the caller wants it. */
  result?: Variable;
}

export interface FunctionSymbol {
  name: string;
  line: number;
  type: FunctionType;
  owner: RecordType | null;
  /** A method that gets `this` as its first argument. */
  hasThis: boolean;
  isConst: boolean;
  isExplicit: boolean;
  /** Set for a constructor that the compiler writes. It need only work where it is used. */
  generated: "implicit" | "inherited" | null;
  access: Access;
  /** Its place among its class's virtual methods, or -1. */
  slot: number;
  isPure: boolean;
  defaults: (Expression | null)[];
  /** Where its default arguments are looked up. */
  scope: Scope;
  source: FunctionDeclaration | null;
  /** Checks the body on first use. Null for a native function, or one that is only announced. */
  body: (() => FunctionBody) | null;
}

export type Entity =
  | Variable
  | Field
  | { kind: "functions"; overloads: FunctionSymbol[] }
  | { kind: "type"; declared: Declared }
  | { kind: "namespace"; members: Scope }
  | { kind: "enumerator"; type: Type; value: number }
  /** Its declaration had an error, so its uses stay quiet. */
  | { kind: "broken" };

export interface Scope {
  names: Map<string, Entity>;
  parent: Scope | null;
  /** The class whose members these are. */
  record: RecordType | null;
}

export const newScope = (parent: Scope | null, names: Scope["names"] = new Map()): Scope => ({
  names,
  parent,
  record: null,
});

export const newVariable = (
  name: string,
  line: number,
  { type, isConst, isReference, isVolatile = false }: Declared,
  source: Variable["source"] = null,
): Variable => ({
  kind: "variable",
  name,
  line,
  type,
  isConst,
  isReference,
  storage: "local",
  isDefined: true,
  constant: undefined,
  initial: null,
  isAddressed: false,
  isAssigned: false,
  isVolatile,
  byteCount: null,
  source,
});

export const qualifiedName = ({ owner, name }: FunctionSymbol): string =>
  owner ? `${owner.name}::${name}` : name;

export const newFunction = (name: string, type: FunctionType, scope: Scope): FunctionSymbol => ({
  name,
  line: HEADER_LINE,
  type,
  owner: null,
  hasThis: false,
  isConst: false,
  isExplicit: false,
  generated: null,
  access: "public",
  slot: -1,
  isPure: false,
  defaults: type.parameters.map(() => null),
  scope,
  source: null,
  body: null,
});
