import type { Diagnostic } from "@uno/sketch/diagnostic";
import { LIMITS, pastLimit } from "@uno/sketch/syntax/mistake";
import type { Token } from "@uno/sketch/syntax/token";

/** The parser's place in the tokens, and what it must remember to read C++: which names are types. */
export class Cursor {
  readonly errors: Diagnostic[] = [];
  token: Token;
  /** Where the innermost statement or declaration began. */
  statementStart = 0;
  /** The length of the longest chain of operators in the expression being read. */
  chain = 0;
  /** How many more `{` than `}` the sketch has. */
  unclosedBraces = 0;
  /** Every variable and function declared so far, in any scope. */
  readonly valueNames = new Set<string>();
  private index = 0;
  private depth = 0;
  private namelessCount = 0;
  /** Type names that a variable in scope hides, as in `char word[8]`. */
  private readonly hiddenTypes: string[] = [];

  constructor(
    readonly tokens: Token[],
    readonly typeNames: Set<string>,
  ) {
    this.token = tokens[0];
  }

  get position(): number {
    return this.index;
  }

  get previous(): Token {
    return this.peek(-1);
  }

  peek(offset: number): Token {
    return this.tokens[Math.max(0, Math.min(this.index + offset, this.tokens.length - 1))];
  }

  moveTo(position: number): void {
    this.index = Math.min(position, this.tokens.length - 1);
    this.token = this.tokens[this.index];
  }

  advance(): Token {
    const { token } = this;
    if (token.kind !== "end") this.token = this.tokens[++this.index];
    return token;
  }

  at(text: string): boolean {
    return this.token.text === text;
  }

  accept(text: string): boolean {
    if (this.token.text !== text) return false;
    this.advance();
    return true;
  }

  /** Call around anything recursive, so that no input can overflow the stack. */
  enter(): void {
    if (++this.depth > LIMITS.nesting)
      throw pastLimit(this.token.line, "nestedTooDeep", LIMITS.nesting);
  }

  leave(): void {
    this.depth--;
  }

  /** Call for each link of a chain that is read in a loop but makes the tree deeper. */
  link(): void {
    if (++this.chain > LIMITS.chain) throw pastLimit(this.token.line, "chainTooLong", LIMITS.chain);
  }

  get nesting(): number {
    return this.depth;
  }

  unwindTo(nesting: number): void {
    this.depth = nesting;
    this.chain = 0;
  }

  isTypeName(name: string): boolean {
    return this.typeNames.has(name) && !this.hiddenTypes.includes(name);
  }

  declareValue(name: string): void {
    this.valueNames.add(name);
    if (this.isTypeName(name)) this.hiddenTypes.push(name);
  }

  /** Returns the mark to give to `closeScope`. */
  openScope(): number {
    return this.hiddenTypes.length;
  }

  closeScope(mark: number): void {
    this.hiddenTypes.length = mark;
  }

  nameForNameless(): string {
    return `(unnamed ${this.typeNames.size}.${++this.namelessCount})`;
  }

  /** Keeps one error a line: a second is nearly always an echo of the first. */
  report(error: Diagnostic): void {
    // After an error, a type may be unknown only because its declaration was skipped.
    const mayEcho = error.code === "unknownType" && this.errors.length > 0;
    if (!mayEcho && !this.errors.some((earlier) => earlier.line === error.line))
      this.errors.push(error);
  }
}
