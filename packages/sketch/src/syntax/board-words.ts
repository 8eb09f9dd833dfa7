import type { Message } from "@uno/sketch/diagnostic";

const EVERYDAY_WORDS = new Map(
  Object.entries({
    ON: "HIGH",
    AN: "HIGH",
    EIN: "HIGH",
    OFF: "LOW",
    AUS: "LOW",
    OUT: "OUTPUT",
    AUSGANG: "OUTPUT",
    IN: "INPUT",
    EINGANG: "INPUT",
    PULLUP: "INPUT_PULLUP",
  }),
);

const EVERYDAY_FUNCTIONS = new Map(
  Object.entries({
    print: "Serial.print",
    println: "Serial.println",
    sleep: "delay",
    wait: "delay",
  }),
);

/** An unknown name that is a learner's own word for a pin, a level, a mode or a function. */
export function explainBoardWord(name: string, isCalled: boolean): Message | undefined {
  if (isCalled) {
    const instead = EVERYDAY_FUNCTIONS.get(name);
    return instead ? { code: "wrongSymbol", values: { found: name, instead } } : undefined;
  }
  if (/^A[Oo]$/.test(name)) return { code: "letterForZero", values: { name, instead: "A0" } };
  const instead = /^D(1[0-3]|\d)$/.exec(name)?.[1] ?? EVERYDAY_WORDS.get(name);
  return instead ? { code: "wrongSymbol", values: { found: name, instead } } : undefined;
}
