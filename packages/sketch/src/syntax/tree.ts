/** The line of every node that comes from a header. Lines of the sketch count from 1. */
export const HEADER_LINE = 0;

interface Node {
  /** Where the node starts. Text from a macro is on the line that uses the macro. */
  line: number;
}

/** `["Mode", "Fast"]` for `Mode::Fast`. A leading `::` is an empty first part. */
export type Path = string[];

// Types

export type BuiltinName =
  | "void"
  | "auto"
  | "bool"
  | "char"
  | "signed char"
  | "unsigned char"
  | "short"
  | "unsigned short"
  | "int"
  | "unsigned int"
  | "long"
  | "unsigned long"
  | "long long"
  | "unsigned long long"
  | "float"
  | "double";

export interface Qualifiers {
  isConst: boolean;
  isVolatile: boolean;
}

export interface FunctionTypeNode {
  kind: "function";
  returns: TypeNode;
  parameters: Parameter[];
  variadic: boolean;
}

export type TypeNode =
  | ({ kind: "builtin"; name: BuiltinName } & Qualifiers)
  /** A struct, class, union, enum or typedef. */
  | ({ kind: "named"; path: Path } & Qualifiers)
  | ({ kind: "typeof"; operand: Expression } & Qualifiers)
  | ({ kind: "pointer"; to: TypeNode } & Qualifiers)
  | { kind: "reference"; to: TypeNode }
  | { kind: "array"; of: TypeNode; length: Expression | null }
  | FunctionTypeNode;

export interface Parameter extends Node {
  name: string | null;
  /** As written: arrays and functions have not yet become pointers. */
  type: TypeNode;
  defaultValue: Expression | null;
}

// Expressions

export type UnaryOperator = "+" | "-" | "!" | "~" | "*" | "&";
export type ArithmeticOperator = "+" | "-" | "*" | "/" | "%" | "<<" | ">>" | "&" | "|" | "^";
export type ComparisonOperator = "==" | "!=" | "<" | "<=" | ">" | ">=";
export type BinaryOperator = ArithmeticOperator | ComparisonOperator | "&&" | "||" | ",";

export type Expression = Node & {
  parenthesised?: true;
  /** The outermost macro that this whole expression came from, such as HIGH or min. */
  macro?: string;
} & (
    | {
        kind: "integer";
        value: bigint;
        /** Decimal literals never become unsigned by themselves; the others may. */
        radix: 2 | 8 | 10 | 16;
        unsigned: boolean;
        /** How many L suffixes. */
        longs: 0 | 1 | 2;
      }
    | { kind: "float"; value: number; hasSuffixF?: true }
    /** One byte is a char. More ('ab', or a UTF-8 'ä') make an int, first byte highest. */
    | { kind: "character"; bytes: number[] }
    /** UTF-8, without the closing zero. Neighbouring literals are already joined. */
    | { kind: "string"; bytes: number[]; joinedInLine?: true }
    | { kind: "boolean"; value: boolean }
    | { kind: "nullptr" }
    | { kind: "this" }
    /** `scope` is empty for a plain name, and `["Mode"]` for `Mode::Fast`. */
    | { kind: "name"; name: string; scope: Path }
    | { kind: "unary"; operator: UnaryOperator; operand: Expression }
    | { kind: "update"; operator: "++" | "--"; prefix: boolean; operand: Expression }
    | { kind: "binary"; operator: BinaryOperator; left: Expression; right: Expression }
    /** `operator` is null for a plain `=`, and "+" for `+=`. */
    | { kind: "assign"; operator: ArithmeticOperator | null; target: Expression; value: Expression }
    | { kind: "conditional"; test: Expression; whenTrue: Expression; whenFalse: Expression }
    | { kind: "call"; callee: Expression; args: Expression[] }
    | { kind: "index"; target: Expression; index: Expression }
    /** `scope` is `["Base"]` for `object.Base::name`. */
    | { kind: "member"; target: Expression; name: string; scope: Path; arrow: boolean }
    /** `(int)x` and all four C++ casts. */
    | { kind: "cast"; type: TypeNode; operand: Expression }
    /** `int(x)`, `String(x, HEX)`, and with braces `Point{1, 2}` or `(Point){1, 2}`. */
    | { kind: "construct"; type: TypeNode; args: Expression[]; braces: boolean }
    | { kind: "sizeofType"; type: TypeNode }
    | { kind: "sizeofValue"; operand: Expression }
    /** `{1, 2}`. For `{.x = 1}`, `fields` names each item's field, or holds null. */
    | { kind: "list"; items: Expression[]; fields: (string | null)[] | null }
    /** `new T(args)`, or `new T[count]`, where `type` is that of one element. */
    | { kind: "new"; type: TypeNode; count: Expression | null; initialiser: Initialiser | null }
    | { kind: "delete"; array: boolean; operand: Expression }
    /** Captures nothing. Its return type is `auto` unless it names one. */
    | { kind: "lambda"; type: FunctionTypeNode; body: Block }
  );

export type ExpressionOf<Kind extends Expression["kind"]> = Extract<Expression, { kind: Kind }>;

/** `= value`, `= {…}` and `{…}` are all a value (a "list" for the last two); `(a, b)` is arguments. */
export type Initialiser =
  { kind: "value"; value: Expression } | { kind: "arguments"; args: Expression[] };

// Declarations

export type Access = "public" | "protected" | "private";

/** One declarator: `int a, *b;` gives two. Also a field of a struct. */
export interface VariableDeclaration extends Node {
  kind: "variable";
  name: string;
  /** `["Counter"]` for `int Counter::total = 0;`. */
  scope: Path;
  /** A constexpr variable's type is const. */
  type: TypeNode;
  storage: "static" | "extern" | null;
  /** Marked `PROGMEM`, which a header defines as `__attribute__((progmem))`. */
  inFlash: boolean;
  bitWidth: Expression | null;
  /** For `b` in `auto a = 1, b = 2;` this is `a`, whose type it must share. */
  firstInList?: VariableDeclaration;
  initialiser: Initialiser | null;
}

export interface MemberInitialiser extends Node {
  /** A field, the base class, or the class itself. */
  name: string;
  initialiser: Initialiser;
}

export interface FunctionDeclaration extends Node {
  kind: "function";
  /** A constructor or destructor returns void. A conversion (`operator bool`) returns its type. */
  role: "plain" | "constructor" | "destructor" | "conversion";
  /** Also "operator+", "operator[]", the class's name, "~Name", or "operator" for a conversion. */
  name: string;
  /** `["Led"]` for `void Led::on() {}`. */
  scope: Path;
  type: FunctionTypeNode;
  isStatic: boolean;
  isConst: boolean;
  isConstexpr: boolean;
  isExplicit: boolean;
  isVirtual: boolean;
  isOverride: boolean;
  /** `= 0` */
  isPure: boolean;
  /** `= default` */
  isDefaulted: boolean;
  /** A friend is a free function, though it stands among the members. */
  isFriend: boolean;
  memberInitialisers: MemberInitialiser[];
  /** Null for a prototype. `= default` gives an empty body. */
  body: Block | null;
}

export interface RecordDeclaration extends Node {
  kind: "record";
  keyword: "struct" | "class" | "union";
  /** A nameless one gets a unique name that starts with "(". */
  name: string;
  /** Nameless and with no declarator: its fields belong to the scope around it. */
  isInline: boolean;
  bases: { path: Path; access: Access }[];
  /** Null for `struct Name;`. */
  members: { access: Access; declaration: Declaration }[] | null;
  /** Classes named by `friend class`. */
  friends: string[];
}

export interface EnumDeclaration extends Node {
  kind: "enum";
  /** A nameless one gets a unique name that starts with "(". */
  name: string;
  /** `enum class` */
  scoped: boolean;
  underlying: TypeNode | null;
  enumerators: (Node & { name: string; value: Expression | null })[];
}

/** `struct P {…} a;` gives the record and then the variable. */
export type Declaration =
  | VariableDeclaration
  | FunctionDeclaration
  | RecordDeclaration
  | EnumDeclaration
  /** `typedef` and `using`. In `typedef struct P {…} P;` only the record is given. */
  | (Node & { kind: "alias"; name: string; type: TypeNode })
  | (Node & { kind: "namespace"; name: string; declarations: Declaration[] })
  /** `using Pins::led;`, or with a null member `using namespace Pins;`. */
  | (Node & { kind: "using"; scope: Path; member: string | null })
  | (Node & { kind: "staticAssert"; test: Expression; text: string });

// Statements

export interface Block extends Node {
  kind: "block";
  statements: Statement[];
  /** The line of the closing brace. */
  endLine: number;
}

/** `if (int n = f()) …` arrives as a block that holds the declaration and an `if` on its name. */
export type Statement =
  | Block
  | (Node &
      (
        | { kind: "empty" }
        | { kind: "expression"; expression: Expression }
        | { kind: "declarations"; declarations: Declaration[] }
        | { kind: "if"; test: Expression; whenTrue: Statement; whenFalse: Statement | null }
        | { kind: "while"; test: Expression; body: Statement }
        | { kind: "do"; body: Statement; test: Expression }
        | {
            kind: "for";
            start: Statement | null;
            test: Expression | null;
            step: Expression | null;
            body: Statement;
          }
        | { kind: "forEach"; variable: VariableDeclaration; range: Expression; body: Statement }
        | { kind: "switch"; value: Expression; body: Block }
        /** Labels are statements of their own. `upTo` is the end of `case 1 ... 5:`. */
        | { kind: "case"; value: Expression; upTo: Expression | null }
        | { kind: "default" }
        | { kind: "label"; name: string }
        | { kind: "goto"; label: string }
        | { kind: "break" }
        | { kind: "continue" }
        | { kind: "return"; value: Expression | null }
      ));

export type StatementOf<Kind extends Statement["kind"]> = Extract<Statement, { kind: Kind }>;
