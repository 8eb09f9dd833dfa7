import type { Diagnostic, Message } from "@uno/sketch/diagnostic";

export const LIMITS = {
  sourceLength: 200_000,
  nesting: 200,
  /** Operators in one expression, or branches in one else-if ladder. */
  chain: 500,
  tokens: 1_000_000,
  errors: 20,
};

/** Thrown to abandon what is being read. Not an Error, since nobody needs its stack. */
export class Mistake {
  constructor(
    readonly diagnostic: Diagnostic,
    /** Reading on would be slow or would only add noise. */
    readonly isFatal = false,
  ) {}
}

export function mistake(line: number, code: string, values?: Message["values"]): Mistake {
  return new Mistake({ line, code, values });
}

export function pastLimit(line: number, code: string, limit: number): Mistake {
  return new Mistake({ line, code, values: { limit } }, true);
}

export function unsupported(line: number, what: string): Mistake {
  return new Mistake({ line, code: "unsupportedFeature", values: { what } }, true);
}

/** Lets any other exception, which is a bug, pass. */
export function asMistake(thrown: unknown): Mistake {
  if (thrown instanceof Mistake) return thrown;
  throw thrown;
}
