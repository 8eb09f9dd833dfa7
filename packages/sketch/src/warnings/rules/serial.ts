import type { Expression, Statement } from "@uno/sketch/syntax/tree";
import { runsEachPass } from "@uno/sketch/warnings/flow";
import {
  childrenOf,
  isComparison,
  type Node,
  type NodeOf,
  statementsOf,
  writtenNumber,
} from "@uno/sketch/warnings/nodes";
import type { PinCall } from "@uno/sketch/warnings/pin-calls";
import { isSerialRead, serialCalls } from "@uno/sketch/warnings/serial-calls";
import type { MethodCall, Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Every usual rate is one of these, doubled or multiplied: 300, 9600, 115200, 31250, 74880. */
const BAUD_FACTORS = [300, 31_250, 74_880];
const SERIAL_PINS = [0, 1];

/** A serial port that is not open, and values that it reads or writes otherwise than meant. */
export function checkSerial(survey: Survey, values: Values, pinCalls: PinCall[]): void {
  const starts = serialCalls(survey, "begin").filter((call) => !survey.neverRuns(call));
  checkStart(survey, starts[0]);
  for (const start of starts) {
    const { args, line } = start;
    if (runsEachPass(survey, start) && serialCalls(survey, "end").length === 0)
      survey.warn(line, "serialStartedEachPass");
    const value = values.only(args[0]);
    if (value && BAUD_FACTORS.every((factor) => value % factor > 0))
      survey.warn(line, "unusualBaud", { value });
  }
  for (const { name, line, pins = [] } of starts.length > 0 ? pinCalls : []) {
    const [pin] = pins;
    if (name === "pinMode" && pins.length === 1 && SERIAL_PINS.includes(pin))
      survey.warn(line, "serialPinInUse", { pin }, pin);
  }
  for (const call of serialCalls(survey, "print", "println")) checkPrinted(survey, values, call);
  for (const { args, line } of serialCalls(survey, "write")) {
    if (args.length === 1 && survey.readerOf(args[0]) === "analogRead")
      survey.warn(line, "writeSendsByte");
  }
  if (serialCalls(survey, "read").length > 0) checkReading(survey);
}

function checkStart(survey: Survey, start: MethodCall | undefined): void {
  let firstUse: Node | undefined;
  for (const name of survey.named("Serial")) {
    const parent = survey.parentOf(name);
    if (parent === start?.callee) break;
    if (survey.neverRuns(name)) continue;
    const isTested =
      parent?.kind === "unary" ? parent.operator === "!" : parent && "test" in parent;
    if (parent?.kind === "member") firstUse ??= parent.name === "setTimeout" ? undefined : name;
    // Whoever gets the port may start it.
    else if (!isTested) return;
  }
  if (!firstUse) return;
  if (!start) survey.warn(firstUse.line, "serialNotStarted");
  else if ([start, firstUse].every((node) => survey.functionNameAround(node) === "setup"))
    survey.warn(firstUse.line, "serialStartedLate");
}

function checkPrinted(survey: Survey, values: Values, { args, line }: MethodCall): void {
  const [value, format] = args;
  if (!value || survey.facts.typeOf(value)?.kind !== "integer") return;
  if (!format) {
    if (value.kind === "binary" && value.operator === "+" && value.right.kind === "character")
      survey.warn(line, "characterAdded");
    return;
  }
  const source = survey.sourceOf(value);
  const hadDecimals =
    survey.facts.typeOf(source)?.kind === "float" ||
    (source.kind === "binary" && source.operator === "/");
  const digits = writtenNumber(format);
  if (digits === 1 || (hadDecimals && digits !== undefined && digits < 8))
    survey.warn(line, "wholeHasNoDecimals");
  else if (/Read$|^millis$/.test(survey.readerOf(format) ?? "") || (values.only(format) ?? 0) > 36)
    survey.warn(line, "printsOneValue");
}

function checkReading(survey: Survey): void {
  const isTyped = (node: Expression) => isSerialRead(survey, survey.sourceOf(node));
  const checkDigit = (node: Expression) => {
    const digit = writtenNumber(node) ?? 0;
    if (digit > 0 && digit < 10) survey.warn(node.line, "digitIsCharacter", { digit }, "serial");
  };
  for (const { left, right } of survey.binaries("==")) if (isTyped(left)) checkDigit(right);
  for (const { value, body } of survey.all("switch")) {
    for (const label of isTyped(value) ? body.statements : [])
      if (label.kind === "case") checkDigit(label.value);
  }

  for (const node of survey.all("if")) checkSecondRead(survey, node);

  const takesCharacter = (node: Statement | null | undefined) =>
    node?.kind === "if" &&
    isComparison(node.test) &&
    isSerialRead(survey, node.test.left) &&
    survey.facts.constantOf(node.test.right) !== undefined;
  for (const node of survey.all("if").filter(takesCharacter)) {
    const next = node.whenFalse ?? survey.neighbourOf(node, 1);
    if (next && takesCharacter(next)) survey.warn(next.line, "readTwice", {}, "serial");
  }
}

/** `if (Serial.available()) { a = Serial.read(); b = Serial.read(); }` */
function checkSecondRead(survey: Survey, { test, whenTrue }: NodeOf<"if">): void {
  const isAboveZero =
    isComparison(test) && test.operator === ">" && survey.facts.constantOf(test.right) === 0;
  const asked = isAboveZero ? test.left : test;
  if (!serialCalls(survey, "available").some((call) => call === asked)) return;
  const [, second] = statementsOf(whenTrue)
    .slice(0, 2)
    .filter((statement) => {
      const [stored] = childrenOf(childrenOf(statement)[0] ?? statement);
      return stored?.kind === "call" && isSerialRead(survey, stored);
    });
  if (second) survey.warn(second.line, "readTooSoon");
}
