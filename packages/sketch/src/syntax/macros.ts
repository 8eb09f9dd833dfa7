import { fallsApart } from "@uno/sketch/syntax/bare-sums";
import { LIMITS, Mistake, mistake, pastLimit } from "@uno/sketch/syntax/mistake";
import { copyToken, type Expansion, isWord, type Token, tokenAt } from "@uno/sketch/syntax/token";
import { tokenise } from "@uno/sketch/syntax/tokenise";

export interface Macro {
  name: string;
  /** Null when the macro takes no brackets. */
  parameters: string[] | null;
  /** The last parameter takes all remaining arguments. */
  variadic: boolean;
  body: Token[];
}

/** "Jan  6 2027" or "14:05:09". */
function timeOfCompiling(macro: "__DATE__" | "__TIME__"): string {
  const now = new Date();
  if (macro === "__TIME__") return now.toTimeString().slice(0, 8);
  return now
    .toDateString()
    .slice(4)
    .replace(/ 0(\d) /, "  $1 ");
}

/** The core's B0 to B11111111, and what the compiler itself defines. */
function builtInMacro(token: Token): Token | null {
  const { text } = token;
  let value: Token | null = null;
  if (text[0] === "B" && /^B[01]{1,8}$/.test(text))
    value = tokenAt(token, "number", `${Number(`0${text}`)}`);
  else if (text === "__LINE__") value = tokenAt(token, "number", `${token.line}`);
  else if (text === "__FILE__") value = tokenAt(token, "string", '"sketch.ino"');
  else if (text === "__DATE__" || text === "__TIME__")
    value = tokenAt(token, "string", `"${timeOfCompiling(text)}"`);
  if (value) value.expansion ??= { name: text };
  return value;
}

/** The macros in force. The core's hundreds are shared by all files rather than copied into each. */
export class MacroTable {
  /** Null where one of the core's has been undefined. */
  private readonly own = new Map<string, Macro | null>();

  constructor(private readonly core: ReadonlyMap<string, Macro> = new Map()) {}

  get(name: string): Macro | null {
    const own = this.own.get(name);
    return own === undefined ? (this.core.get(name) ?? null) : own;
  }

  set(name: string, macro: Macro | null): void {
    this.own.set(name, macro);
  }

  names(): string[] {
    return [...new Set([...this.core.keys(), ...this.own.keys()])].filter((name) => this.get(name));
  }
}

/** Replaces macros in runs of tokens, within one budget for the whole sketch. */
export class MacroExpander {
  private readonly active = new Set<Macro>();
  /** Names met inside their own macro, which never expand again. */
  private readonly spent = new Set<Token>();
  private work = 0;
  private depth = 0;

  constructor(private readonly macros: MacroTable) {}

  expand(tokens: Token[], output: Token[] = []): Token[] {
    if (++this.depth > LIMITS.nesting)
      throw pastLimit(tokens[0]?.line ?? 1, "nestedTooDeep", LIMITS.nesting);
    // Read from the end, so that a replacement can be put in front. A macro marks where its text ends.
    const input: (Token | Macro)[] = tokens.slice().reverse();
    for (let token = this.take(input); token; token = this.take(input)) {
      const macro = isWord(token) ? this.macros.get(token.text) : undefined;
      if (!macro) {
        output.push((token.kind === "name" && builtInMacro(token)) || token);
      } else if (this.active.has(macro) || this.spent.has(token)) {
        this.spent.add(token);
        output.push(token);
      } else if (!this.replace(macro, token, input, output[output.length - 1])) {
        output.push(token);
      }
    }
    this.depth--;
    return output;
  }

  private take(input: (Token | Macro)[]): Token | undefined {
    for (let item = input.pop(); item; item = input.pop()) {
      if ("kind" in item) return item;
      this.active.delete(item);
    }
    return undefined;
  }

  private spend(amount: number, line: number): void {
    this.work += amount;
    if (this.work > LIMITS.tokens) throw pastLimit(line, "macrosTooBig", LIMITS.tokens);
  }

  private replace(macro: Macro, use: Token, input: (Token | Macro)[], before?: Token): boolean {
    let args: Token[][] = [];
    if (macro.parameters) {
      const next = this.take(input);
      if (next?.text !== "(") {
        if (next) input.push(next);
        return false;
      }
      args = this.readArguments(macro, macro.parameters.length, use, input);
    }
    const expansion = use.expansion ?? { name: macro.name };
    const replacement = this.substitute(macro, use, args, expansion);
    const top = input[input.length - 1];
    const next = top && "kind" in top ? top : undefined;
    if (fallsApart(before, replacement, next)) expansion.lacksBrackets ??= macro.name;
    if (replacement.length === 0 && next?.text === ";") {
      // What is left of a switched-off `DEBUG(…);` is not a stray semicolon.
      const marked = copyToken(next);
      marked.expansion = { name: macro.name };
      input[input.length - 1] = marked;
    }
    this.active.add(macro);
    input.push(macro);
    for (let index = replacement.length - 1; index >= 0; index--) input.push(replacement[index]);
    return true;
  }

  private readArguments(
    macro: Macro,
    needed: number,
    use: Token,
    input: (Token | Macro)[],
  ): Token[][] {
    const args: Token[][] = [[]];
    for (let depth = 0; ; ) {
      const token = this.take(input);
      if (!token) throw mistake(use.line, "missingClosing", { symbol: ")", opening: "(" });
      if (token.kind === "invalid" && token.flaw) throw new Mistake(token.flaw);
      this.spend(1, use.line);
      if (token.text === "(") depth++;
      if (token.text === ")" && depth-- === 0) break;
      if (token.text === "," && depth === 0 && !(macro.variadic && args.length === needed))
        args.push([]);
      else args[args.length - 1].push(token);
    }
    if (needed === 0 && args.length === 1 && args[0].length === 0) return [];
    if (macro.variadic && args.length === needed - 1) args.push([]);
    if (args.length === needed) return args;
    if (args.some((tokens) => tokens.some((token) => token.text === ";"))) {
      throw mistake(use.line, "missingClosing", { symbol: ")", opening: "(" });
    }
    throw mistake(use.line, "macroArgumentCount", {
      name: macro.name,
      count: needed,
      given: args.length,
    });
  }

  private substitute(
    { name, parameters, variadic, body }: Macro,
    use: Token,
    args: Token[][],
    expansion: Expansion,
  ): Token[] {
    const expanded: Token[][] = [];
    const result: Token[] = [];
    const place = (token: Token): Token => ({
      kind: token.kind,
      text: token.text,
      line: use.line,
      indent: use.indent,
      startsLine: false,
      spaced: token.spaced,
      expansion,
      flaw: token.flaw,
    });
    let pasteFrom = -1;

    for (let index = 0; index < body.length; index++) {
      const token = body[index];
      if (token.text === "##") continue;
      const pastes = body[index - 1]?.text === "##";
      const quoted = token.text === "#" ? (parameters?.indexOf(body[index + 1]?.text) ?? -1) : -1;
      const slot = parameters?.indexOf(token.text) ?? -1;
      let piece: Token[];
      if (quoted >= 0) {
        piece = [place(tokenAt(token, "string", stringify(args[quoted])))];
        this.spend(piece[0].text.length, use.line);
        index++;
      } else if (slot < 0) {
        piece = [place(token)];
      } else if (pastes || body[index + 1]?.text === "##") {
        piece = args[slot];
      } else {
        expanded[slot] ??= this.expand(args[slot]);
        piece = expanded[slot];
        if (fallsApart(body[index - 1], piece, body[index + 1])) expansion.lacksBrackets ??= name;
      }
      this.spend(piece.length + 1, use.line);

      if (!pastes) pasteFrom = result.length;
      const left = pastes && result.length > pasteFrom ? result[result.length - 1] : undefined;
      if (left?.text === "," && variadic && slot === args.length - 1) {
        // GCC's `, ##__VA_ARGS__` drops the comma when nothing follows it.
        if (piece.length === 0) result.pop();
      } else if (left && piece.length > 0) {
        this.spend(left.text.length + piece[0].text.length, use.line);
        result[result.length - 1] = place(paste(left, piece[0], use.line));
        piece = piece.slice(1);
      }
      for (const item of piece) result.push(item);
    }

    if (result.length > 0 && !this.spent.has(result[0])) {
      const first = copyToken(result[0]);
      first.startsLine = use.startsLine;
      first.spaced = use.spaced;
      result[0] = first;
    }
    return result;
  }
}

function stringify(tokens: Token[]): string {
  const text = tokens
    .map((token, index) => (token.spaced && index > 0 ? " " : "") + token.text)
    .join("");
  return `"${text.replace(/["\\]/g, "\\$&")}"`;
}

function paste(left: Token, right: Token, line: number): Token {
  const text = left.text + right.text;
  const { tokens } = tokenise(text);
  if (tokens.length !== 2 || tokens[0].kind === "invalid")
    throw mistake(line, "badDirective", { directive: `## ${text}` });
  return tokenAt(left, tokens[0].kind, tokens[0].text);
}
