import type { Bench } from "@uno/simulator/electronics/bench";
import type { LivePart } from "@uno/simulator/electronics/live-part";
import type { PartDefinition } from "@uno/simulator/parts/definition";

export type Wiring = Record<string, number>;

/** The pins on which a library expects a part, and the parts that are there. */
export interface LibraryLink {
  definition: PartDefinition;
  wiring: Wiring;
  /** One bit for each I/O pin of the wiring. */
  pins: number;
  parts: LivePart[];
}

/** The part's pins that are not where the library expects them. */
export const miswiredPins = (part: LivePart, wiring: Wiring): string[] =>
  Object.keys(wiring).filter((pin) => !(part.ioPinsAt(pin) & (1 << wiring[pin])));

function sameWiring(a: Wiring, b: Wiring): boolean {
  for (const pin in a) if (a[pin] !== b[pin]) return false;
  for (const pin in b) if (!(pin in a)) return false;
  return true;
}

/** What the sketch's libraries have asked for. Libraries ask on every call, so answers are kept. */
export class LibraryLinks {
  readonly all: LibraryLink[] = [];

  find(bench: Bench, definition: PartDefinition, wiring: Wiring): LibraryLink {
    for (let at = 0; at < this.all.length; at++) {
      const link = this.all[at];
      if (link.definition === definition && sameWiring(link.wiring, wiring)) return link;
    }
    const parts = [...bench.parts.values()].filter(
      (part) => part.definition === definition && miswiredPins(part, wiring).length === 0,
    );
    const pins = Object.values(wiring).reduce((mask, pin) => mask | (1 << pin), 0);
    const link = { definition, wiring: { ...wiring }, pins, parts };
    this.all.push(link);
    return link;
  }

  /** After rewiring. */
  renew(bench: Bench): void {
    for (const { definition, wiring } of this.all.splice(0)) this.find(bench, definition, wiring);
  }
}
