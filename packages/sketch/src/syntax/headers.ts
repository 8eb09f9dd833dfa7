import { Cursor } from "@uno/sketch/syntax/cursor";
import type { Macro } from "@uno/sketch/syntax/macros";
import { Preprocessor } from "@uno/sketch/syntax/preprocessor";
import { copyToken, type Token } from "@uno/sketch/syntax/token";
import { tokenise } from "@uno/sketch/syntax/tokenise";
import { parseFile } from "@uno/sketch/syntax/top-level";
import { type Declaration, HEADER_LINE } from "@uno/sketch/syntax/tree";

const CORE = "Arduino.h";

/** A header is parsed once, and keeps its identity from one compile to the next. */
export interface Header {
  name: string;
  declarations: Declaration[];
  /** The headers that it needs, directly or not, each after the ones that it needs itself. */
  includes: Header[];
  macros: ReadonlyMap<string, Macro>;
  /** Its own and those of its includes. */
  typeNames: ReadonlySet<string>;
}

export function typeNamesOf(headers: Header[]): Set<string> {
  const names = new Set<string>();
  for (const header of headers) for (const name of header.typeNames) names.add(name);
  return names;
}

function withoutLine(token: Token): Token {
  const copy = copyToken(token);
  copy.line = HEADER_LINE;
  return copy;
}

/** The headers that `#include` can name. Make one and keep it: it holds what it has parsed. */
export class HeaderTable {
  readonly names: string[];
  private readonly parsed = new Map<string, Header>();
  private readonly beingParsed = new Set<string>();

  /** The text of each header by its name, such as "Servo.h". "Arduino.h" is always included. */
  constructor(private readonly sources: Record<string, string>) {
    this.names = Object.keys(sources);
  }

  get(name: string): Header | undefined {
    if (!this.names.includes(name) || this.beingParsed.has(name)) return undefined;
    // The core comes first, so that what it includes does not in turn need the core.
    if (name !== CORE) this.get(CORE);
    const header = this.parsed.get(name) ?? this.parse(name);
    this.parsed.set(name, header);
    return header;
  }

  /** A preprocessor that has already included the core. */
  startFile(): Preprocessor {
    return new Preprocessor(this, this.get(CORE));
  }

  /** The header that a sketch must include to use this type, or an object such as EEPROM. */
  declaring(wanted: string): string | undefined {
    const name = wanted.replace(/\$/g, "\\$");
    const object = /^[A-Z]/.test(name) ? `|\\b[A-Z]\\w+ ${name};` : "";
    const declaration = new RegExp(`\\b(?:class|struct)\\s+${name}\\b${object}`);
    return this.names.find((header) => declaration.test(this.sources[header]));
  }

  private parse(name: string): Header {
    this.beingParsed.add(name);
    try {
      const preprocessor = this.startFile();
      const tokens = preprocessor.run(tokenise(this.sources[name]).tokens);
      const typeNames = typeNamesOf(preprocessor.headers);
      const cursor = new Cursor(tokens.map(withoutLine), typeNames);
      const declarations = parseFile(cursor);
      if (preprocessor.errors.length + cursor.errors.length > 0) {
        // Read again with its own line numbers, so that the header's author can find the place.
        const numbered = new Cursor(tokens, typeNamesOf(preprocessor.headers));
        parseFile(numbered);
        throw new Error(
          `${name}: ${JSON.stringify([...preprocessor.errors, ...numbered.errors][0])}`,
        );
      }
      return {
        name,
        declarations,
        includes: preprocessor.headers,
        macros: preprocessor.ownMacros,
        typeNames,
      };
    } finally {
      this.beingParsed.delete(name);
    }
  }
}
