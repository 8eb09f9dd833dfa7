import { CheckError, type Context, fail, unsupported } from "@uno/sketch/checker/context";
import type { Scope } from "@uno/sketch/semantics/symbols";
import type { RecordType } from "@uno/sketch/semantics/types";
import { explainBoardWord } from "@uno/sketch/syntax/board-words";
import { closestName } from "@uno/sketch/syntax/spelling";

// Why a name is not known, and what the learner may have meant.

/** The chip's registers and their bits. They are macros, so nothing else can have their names. */
export const REGISTER_NAME =
  /^((PORT|DDR|PIN)[B-D]\d?|(P|DD)[B-D]\d|(TCCR|TCNT|OCR|ICR|TIMSK|TIFR|UCSR|UBRR|UDR|PCMSK|DIDR)\d[A-CHL]?|ADC(SR[AB]|[HLW])?|ADMUX|SREG|SP[CSD]R|TW[BCSDA]R|EI(CRA|MSK|FR)|PC(ICR|IFR)|MCU[CS]R|WDTCSR|EE[CDA]R|PRR|ACSR|SMCR|CLKPR|S[EP]|(PIN|PORT)[0-7])$/;
const BARE_CHIP_NAME = /^(ISR|\w+_vect|__\w+)$/;

function namesIn(scope: Scope): string[] {
  const inherited = scope.record?.base ? namesIn(scope.record.base.members) : [];
  return [...scope.names.keys(), ...inherited].filter((name) => /^[A-Za-z]\w*$/.test(name));
}

export function failUnknownName(c: Context, name: string, isCalled: boolean): never {
  const { unknownNames, localNames, globalNames } = c.unit;
  if (unknownNames.has(name)) throw new CheckError(null);
  unknownNames.add(name);
  if (REGISTER_NAME.test(name) || BARE_CHIP_NAME.test(name)) unsupported(c, name);
  if (/^Serial[1-3]$/.test(name)) fail(c, "onlyOneSerial", { name });
  const later = globalNames.get(name);
  if (later && later >= c.line) fail(c, "declaredLater", { name, line: later });
  const elsewhere = localNames.get(name);
  if (elsewhere && c.unit.emptyLoops.has(elsewhere)) {
    c.line = elsewhere;
    fail(c, "semicolonEndsBlock", { keyword: "for" });
  }
  if (elsewhere && !isCalled) fail(c, "outOfScope", { name, line: elsewhere });

  const library = c.unit.libraryOf(name);
  if (library) fail(c, "missingInclude", { name, library });
  const slip = explainBoardWord(name, isCalled);
  if (slip) fail(c, slip.code, slip.values);

  const known = ["break", "continue", "return", "true", "false", "sizeof"];
  for (let scope: Scope | null = c.scope; scope; scope = scope.parent)
    known.push(...namesIn(scope));
  const suggestion = closestName(name, [...known, ...c.unit.macroNames()]);
  if (suggestion) fail(c, isCalled ? "misspeltFunction" : "misspeltName", { name, suggestion });
  return fail(c, isCalled ? "unknownFunction" : "unknownVariable", { name });
}

export function failUnknownMember(c: Context, record: RecordType, name: string): never {
  return failMissingMember(c, namesIn(record.members), record.name, name, record.fromHeader);
}

export function failMissingMember(
  c: Context,
  known: string[],
  owner: string,
  name: string,
  isLibrary: boolean,
): never {
  const suggestion = closestName(name, known);
  if (suggestion) fail(c, isLibrary ? "misspeltFunction" : "misspeltName", { name, suggestion });
  return fail(c, isLibrary ? "unsupportedMember" : "unknownMember", { name, owner });
}
