import type { Type } from "@uno/sketch/semantics/types";
import type { Expression } from "@uno/sketch/syntax/tree";
import { firstValueOf, type NodeOf, textOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

const CONVERSION = /%%|%[-+ #0]*(\d*)(?:\.\d+)?(l?)([a-zA-Z*])/g;

/** C's texts, which cannot be added, and know neither their length nor their room. */
export function checkTexts(survey: Survey, values: Values): void {
  for (const { bytes, line } of survey.all("character")) {
    if (bytes.length > 1) survey.warn(line, "textInSingleQuotes");
  }
  for (const text of survey.all("string")) checkLiteral(survey, text);
  for (const node of survey.binaries("+")) {
    if (survey.facts.typeOf(node)?.kind === "pointer") checkSum(survey, values, node);
  }
  for (const { args } of survey.coreCalls("sprintf")) checkFormat(survey, args.slice(1));
  for (const { args } of survey.coreCalls("snprintf")) checkFormat(survey, args.slice(2));
  for (const { args, line } of survey.coreCalls("strcpy", "strcat", "sprintf")) {
    const text = survey.sourceOf(args[1]);
    if (text.kind !== "string") continue;
    const shortest = textOf(text).replace(CONVERSION, (_, width) =>
      "0".repeat(Math.min(99, Number(width) || 1)),
    );
    checkRoom(survey, line, shortest.length, survey.facts.typeOf(args[0]));
  }
  for (const { args, line } of survey.coreCalls("dtostrf"))
    checkRoom(survey, line, Math.abs(values.only(args[1]) ?? 0), survey.facts.typeOf(args[3]));
  for (const { args, line } of survey.coreCalls("itoa", "ltoa")) {
    const lengths =
      values.only(args[2]) === 10 ? values.of(args[0])?.map((number) => `${number}`.length) : [];
    checkRoom(survey, line, Math.max(0, ...(lengths ?? [])), survey.facts.typeOf(args[1]));
  }
  for (const { args } of survey.methodCalls("", "print", "println"))
    if (args.length === 1) checkEnd(survey, args[0]);
}

function checkLiteral(survey: Survey, text: NodeOf<"string">): void {
  const { bytes, line, joinedInLine } = text;
  const parent = survey.parentOf(text);
  if (parent?.kind === "variable")
    checkRoom(survey, line, bytes.length, survey.facts.declaredType(parent));
  if (parent?.kind === "list" && joinedInLine) survey.warn(line, "textsRunTogether");
  const end = String.fromCharCode(...bytes.slice(-4));
  // "y/n" asks a question.
  if (end.endsWith("/n") && !/\b[yj]\/n/i.test(end))
    survey.warn(line, "slashForBackslash", {}, "text");
}

function checkRoom(survey: Survey, line: number, letters: number, array: Type | undefined): void {
  if (array?.kind === "array" && array.length && letters >= array.length)
    survey.warn(line, "textOverflows", { needed: letters + 1, length: array.length });
}

/** A named text may be entered part of the way in, but not beyond its end. */
function checkSum(survey: Survey, values: Values, { left, right, line }: NodeOf<"binary">): void {
  const source = survey.sourceOf(left);
  const isPassed =
    source.kind === "string" && values.of(right)?.some((skipped) => skipped > source.bytes.length);
  if (left.kind === "string" || right.kind === "string" || isPassed)
    survey.warn(line, "textPlusNumber");
}

function checkFormat(survey: Survey, [format, ...given]: Expression[]): void {
  if (format.kind !== "string") return;
  const { line } = format;
  const conversions = [...textOf(format).matchAll(CONVERSION)].filter(([found]) => found !== "%%");
  if (conversions.some(([, , , letter]) => letter === "*")) return;
  conversions.forEach(([found, , long, letter], index) => {
    const type = given[index] && survey.facts.typeOf(given[index]);
    const isWhole = /[diuxX]/.test(letter);
    if (/[efg]/i.test(letter) || (isWhole && type?.kind === "float")) {
      survey.warn(line, "formatLacksFloats");
    } else if (!type) {
      survey.warn(line, "formatLacksValue", { found });
    } else if (letter === "s" ? type.kind === "integer" : isWhole && type.kind === "array") {
      survey.warn(line, "formatOfOtherKind", { found });
    } else if (isWhole && type.kind === "integer" && type.size > 2 !== Boolean(long)) {
      const instead = `${found.replace(/l?.$/, "")}${long ? "" : "l"}${letter}`;
      survey.warn(line, "formatOfOtherSize", { found, instead });
    }
  });
}

/** `char word[] = {'h', 'i'};` has no zero to stop the printing. */
function checkEnd(survey: Survey, printed: Expression): void {
  const variable = survey.variableOf(printed);
  const list = variable && firstValueOf(variable);
  const type = survey.facts.typeOf(printed);
  if (!variable || list?.kind !== "list" || type?.kind !== "array") return;
  const isOnlyPrinted = survey.changesOf(variable).every((change) => change === printed);
  const isFull =
    list.items.length === type.length && list.items.every((item) => survey.facts.constantOf(item));
  if (isFull && isOnlyPrinted)
    survey.warn(variable.line, "textWithoutEnd", { name: variable.name });
}
