import type { FunctionSymbol, Scope } from "@uno/sketch/semantics/symbols";
import type { Access, BuiltinName, Initialiser } from "@uno/sketch/syntax/tree";

/** Also bool, the character types and every enum. */
export interface IntegerType {
  kind: "integer";
  name: string;
  size: 1 | 2 | 4 | 8;
  signed: boolean;
  enumeration?: { scoped: boolean; members: Scope; names: Map<number, string> };
}

/** `float` and `double` both have 32 bits, but overloads tell them apart. */
export interface FloatType {
  kind: "float";
  name: "float" | "double";
}

export interface PointerType {
  kind: "pointer";
  to: Type;
  toConst: boolean;
  toVolatile: boolean;
}

export interface ArrayType {
  kind: "array";
  of: Type;
  /** Null where it is not known when compiling. */
  length: number | null;
}

export interface Field extends Declared {
  kind: "field";
  name: string;
  line: number;
  offset: number;
  /** A bit field's place within the bytes at `offset`. */
  bits: { shift: number; width: number } | null;
  owner: RecordType;
  access: Access;
  initialiser: Initialiser | null;
}

/** A struct, class or union. Its base class, if any, lies at offset 0. */
export interface RecordType {
  kind: "record";
  name: string;
  isUnion: boolean;
  isComplete: boolean;
  /** Declared by the core or a library, not by the sketch. */
  fromHeader: boolean;
  size: number;
  base: RecordType | null;
  baseAccess: Access;
  fields: Field[];
  members: Scope;
  friends: string[];
  constructors: FunctionSymbol[];
  conversions: FunctionSymbol[];
  /** Its own, or one made for it. Null where there is nothing to do. */
  destructor: FunctionSymbol | null;
  /** The virtual methods by slot, and where an object keeps the number of its table. */
  virtuals: FunctionSymbol[];
  tableOffset: number;
  /** Methods that the compiler writes when a class leaves them out, made on first use. */
  implicit: Partial<
    Record<
      "create" | "copy" | "assign" | "make" | "makeFromBraces" | "destroy",
      FunctionSymbol | null
    >
  >;
}

export interface FunctionType {
  kind: "function";
  returns: Declared;
  parameters: Declared[];
  variadic: boolean;
}

export type Type =
  IntegerType | FloatType | PointerType | ArrayType | RecordType | FunctionType | { kind: "void" };

/** A type as a variable, field, parameter or result declares it. */
export interface Declared {
  type: Type;
  isConst: boolean;
  isReference: boolean;
  /** Like `isConst`, of an array's elements and of what a reference stands for. */
  isVolatile?: boolean;
}

const integer = (name: string, size: IntegerType["size"], signed: boolean): IntegerType => ({
  kind: "integer",
  name,
  size,
  signed,
});

export const VOID: Type = { kind: "void" };
export const BOOL = integer("bool", 1, false);
export const CHAR = integer("char", 1, true);
export const BYTE = integer("unsigned char", 1, false);
export const INT = integer("int", 2, true);
export const UNSIGNED = integer("unsigned int", 2, false);
export const LONG = integer("long", 4, true);
export const UNSIGNED_LONG = integer("unsigned long", 4, false);
export const WIDE = integer("long long", 8, true);
export const UNSIGNED_WIDE = integer("unsigned long long", 8, false);
/** The parameter type `__object`: any variable, as its address and size. */
export const OBJECT_SPAN = integer("__object", 4, false);
export const FLOAT: FloatType = { kind: "float", name: "float" };
export const DOUBLE: FloatType = { kind: "float", name: "double" };

export const BUILTIN_TYPES: Record<Exclude<BuiltinName, "auto">, Type> = {
  void: VOID,
  bool: BOOL,
  char: CHAR,
  "signed char": integer("signed char", 1, true),
  "unsigned char": BYTE,
  short: integer("short", 2, true),
  "unsigned short": integer("unsigned short", 2, false),
  int: INT,
  "unsigned int": UNSIGNED,
  long: LONG,
  "unsigned long": UNSIGNED_LONG,
  "long long": WIDE,
  "unsigned long long": UNSIGNED_WIDE,
  float: FLOAT,
  double: DOUBLE,
};

export const pointerTo = (to: Type, toConst = false, toVolatile = false): PointerType => ({
  kind: "pointer",
  to,
  toConst,
  toVolatile,
});

export const plain = (type: Type): Declared => ({ type, isConst: false, isReference: false });

/** A reference is kept as a pointer. */
export const storedType = ({ type, isConst, isVolatile, isReference }: Declared): Type =>
  isReference ? pointerTo(type, isConst, isVolatile) : type;

export function sizeOf(type: Type): number {
  switch (type.kind) {
    case "integer":
    case "record":
      return type.size;
    case "float":
      return 4;
    case "pointer":
      return 2;
    case "array":
      return (type.length ?? 0) * sizeOf(type.of);
    default:
      return 1;
  }
}

export const isNumber = (type: Type): type is IntegerType | FloatType =>
  type.kind === "integer" || type.kind === "float";

/** A value that lives in registers, as opposed to an array or an object. */
export const isScalar = (type: Type): boolean => isNumber(type) || type.kind === "pointer";

export const isSigned = (type: Type): boolean => type.kind === "integer" && type.signed;

export const isWide = (type: Type): boolean => type.kind === "integer" && type.size === 8;

/** What an array of any number of dimensions holds. */
export const elementOf = (type: Type): Type => (type.kind === "array" ? elementOf(type.of) : type);

export function destructorOf(type: Type): FunctionSymbol | null {
  const element = elementOf(type);
  return element.kind === "record" ? element.destructor : null;
}

/** How many classes lie between the two, or -1 where `type` is not a kind of `base`. */
export function distanceToBase(type: Type, base: Type): number {
  let record = type.kind === "record" ? type : null;
  for (let distance = 0; record; distance++, record = record.base) {
    if (record === base) return distance;
  }
  return -1;
}

export function sameType(a: Type, b: Type): boolean {
  if (a === b) return true;
  if (a.kind === "pointer" && b.kind === "pointer") {
    return a.toConst === b.toConst && a.toVolatile === b.toVolatile && sameType(a.to, b.to);
  }
  if (a.kind === "array" && b.kind === "array") {
    return a.length === b.length && sameType(a.of, b.of);
  }
  if (a.kind === "function" && b.kind === "function") {
    return sameDeclared(a.returns, b.returns) && sameParameters(a, b);
  }
  return false;
}

const sameDeclared = (a: Declared, b: Declared): boolean =>
  sameType(a.type, b.type) &&
  a.isReference === b.isReference &&
  (!a.isReference || (a.isConst === b.isConst && !a.isVolatile === !b.isVolatile));

export const sameParameters = (a: FunctionType, b: FunctionType): boolean =>
  a.variadic === b.variadic &&
  a.parameters.length === b.parameters.length &&
  a.parameters.every((parameter, i) => sameDeclared(parameter, b.parameters[i]));

/** The type as a learner would write it. */
export function typeName(type: Type): string {
  switch (type.kind) {
    case "pointer":
      return `${type.toConst ? "const " : ""}${type.toVolatile ? "volatile " : ""}${typeName(type.to)}*`;
    case "array":
      return `${typeName(type.of)}[${type.length ?? ""}]`;
    case "function":
      return `${typeName(type.returns.type)}()`;
    case "void":
      return "void";
    default:
      return type.name.startsWith("(") ? (type.kind === "record" ? "struct" : "enum") : type.name;
  }
}
