import type { Diagnostic } from "@uno/sketch/diagnostic";
import { holds } from "@uno/sketch/syntax/condition";
import { readDefinition } from "@uno/sketch/syntax/define";
import type { Header, HeaderTable } from "@uno/sketch/syntax/headers";
import { type Macro, MacroExpander, MacroTable } from "@uno/sketch/syntax/macros";
import {
  asMistake,
  LIMITS,
  Mistake,
  mistake,
  pastLimit,
  unsupported,
} from "@uno/sketch/syntax/mistake";
import { closestName } from "@uno/sketch/syntax/spelling";
import { isWord, type Token } from "@uno/sketch/syntax/token";

const DIRECTIVES = [
  "define",
  "include",
  "undef",
  "if",
  "ifdef",
  "ifndef",
  "elif",
  "else",
  "endif",
  "pragma",
];

/** One open `#if`. */
interface Conditional {
  line: number;
  /** A branch has been chosen, or the whole `#if` is inside a skipped one. */
  settled: boolean;
  active: boolean;
}

const spell = (tokens: Token[], gap: string) =>
  tokens
    .map((token) => (token.spaced ? gap : "") + token.text)
    .join("")
    .trim();

/** Carries out the directives of one file and expands its macros. */
export class Preprocessor {
  readonly macros: MacroTable;
  /** What this file defines itself. */
  readonly ownMacros = new Map<string, Macro>();
  readonly headers: Header[] = [];
  readonly errors: Diagnostic[] = [];
  private readonly expander: MacroExpander;
  private readonly conditionals: Conditional[] = [];

  /** It starts as if it had included `core`. */
  constructor(
    private readonly table: HeaderTable,
    core?: Header,
  ) {
    this.macros = new MacroTable(core?.macros);
    this.expander = new MacroExpander(this.macros);
    if (core) this.headers.push(core);
  }

  private include(header: Header): void {
    for (const each of [...header.includes, header]) {
      if (this.headers.includes(each)) continue;
      this.headers.push(each);
      for (const macro of each.macros.values()) this.macros.set(macro.name, macro);
    }
  }

  run(tokens: Token[]): Token[] {
    const output: Token[] = [];
    const last = tokens.length - 1;
    try {
      for (
        let start = 0, end = 1;
        start < last && this.errors.length < LIMITS.errors;
        start = end++
      ) {
        if (tokens[start].text === "#" && tokens[start].startsLine) {
          while (!tokens[end].startsLine) end++;
          if (end > start + 1) this.obey(tokens[start + 1], tokens.slice(start + 2, end));
        } else {
          while (end < last && !(tokens[end].startsLine && tokens[end].text === "#")) end++;
          if (this.isActive) this.expander.expand(tokens.slice(start, end), output);
        }
      }
      const unclosed = this.conditionals.pop();
      if (unclosed) this.errors.push({ line: unclosed.line, code: "missingEndif" });
    } catch (thrown) {
      this.errors.push(asMistake(thrown).diagnostic);
    }
    output.push(tokens[last]);
    return output;
  }

  private get isActive(): boolean {
    return this.conditionals[this.conditionals.length - 1]?.active ?? true;
  }

  private obey(directive: Token, rest: Token[]): void {
    const { text, line } = directive;
    if (text === "if" || text === "ifdef" || text === "ifndef") {
      if (this.conditionals.length >= LIMITS.nesting)
        throw pastLimit(line, "nestedTooDeep", LIMITS.nesting);
      const active = this.isActive && this.decide(directive, rest);
      this.conditionals.push({ line, settled: active || !this.isActive, active });
    } else if (text === "elif" || text === "else" || text === "endif") {
      const open = this.conditionals[this.conditionals.length - 1];
      if (!open) throw mistake(line, "directiveWithoutIf", { directive: `#${text}` });
      if (text === "endif") this.conditionals.pop();
      else open.active = !open.settled && (text === "else" || this.decide(directive, rest));
      open.settled ||= open.active;
    } else if (this.isActive) {
      try {
        this.obeyPlain(directive, rest);
      } catch (thrown) {
        this.errors.push(asMistake(thrown).diagnostic);
      }
    }
  }

  private decide(directive: Token, rest: Token[]): boolean {
    const isDefined = (name: string) => this.macros.get(name) !== null;
    if (!directive.text.endsWith("def")) return holds(directive, rest, this.expander, isDefined);
    if (!rest[0] || !isWord(rest[0]))
      throw mistake(directive.line, "badDirective", { directive: `#${directive.text}` });
    return isDefined(rest[0].text) === (directive.text === "ifdef");
  }

  private obeyPlain({ text, line }: Token, rest: Token[]): void {
    if (text === "define") {
      const macro = readDefinition(rest, line);
      this.macros.set(macro.name, macro);
      this.ownMacros.set(macro.name, macro);
    } else if (text === "include") {
      this.include(this.findHeader(rest, line));
    } else if (text === "undef") {
      this.macros.set(rest[0]?.text, null);
    } else if (text === "error") {
      throw mistake(line, "errorDirective", { text: spell(rest, " ") });
    } else if (text === "line") {
      throw unsupported(line, "#line");
    } else if (text !== "pragma" && text !== "warning") {
      const instead = closestName(text, DIRECTIVES);
      throw instead
        ? mistake(line, "misspeltKeyword", { name: `#${text}`, instead: `#${instead}` })
        : mistake(line, "looksLikeNote");
    }
  }

  private findHeader(rest: Token[], line: number): Header {
    const written = spell(rest, "");
    const match = /^<([^>]+)>|^"([^"]+)"/.exec(written);
    const name = match ? (match[1] ?? match[2]) : written.replace(/[^\w./-]/g, "");
    const header = match && this.table.get(name);
    if (header) return header;

    const known = this.table.names;
    const instead = known.includes(name)
      ? name
      : (closestName(name, known) ??
        closestName(`${name}.h`, known) ??
        known.find((each) => each === `${name}.h`));
    if (!match) throw mistake(line, "badInclude", { name: instead ?? "Servo.h" });
    throw new Mistake(
      instead
        ? { line, code: "misspeltLibrary", values: { name, instead } }
        : { line, code: "unsupportedLibrary", values: { name } },
    );
  }
}
