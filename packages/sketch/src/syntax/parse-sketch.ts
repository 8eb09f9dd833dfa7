import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { Declaration } from "@uno/sketch/syntax/tree";

/** A header is parsed once, and keeps its identity from one compile to the next. */
export interface Header {
  name: string;
  declarations: Declaration[];
  /** The headers that it includes itself, directly or not, each after its own includes. */
  includes: Header[];
}

/** The headers that `#include` can name. Make one and keep it: it holds what it has parsed. */
export class HeaderTable {
  /** The text of each header by its name, such as "Servo.h". "Arduino.h" is always included. */
  constructor(readonly sources: Record<string, string>) {}
}

export interface ParsedSketch {
  /** Arduino.h first, then every other header in use, each after the ones that it includes. */
  headers: Header[];
  declarations: Declaration[];
  /** With an error here the tree is not worth checking. */
  errors: Diagnostic[];
  warnings: Diagnostic[];
  /** The names of all macros, to suggest one for a misspelt name. */
  macroNames(): string[];
}

export declare function parseSketch(source: string, headers: HeaderTable): ParsedSketch;
