import type { Expression } from "@uno/sketch/syntax/tree";
import { firstValueOf, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

const CONVERSION = /%%|%[-+ #0]*\d*(?:\.\d+)?(l?)([a-zA-Z*])/g;

/** C's texts and arrays, which do not know their own length or how long they live. */
export function checkTexts(survey: Survey): void {
  for (const call of survey.all("call")) {
    const name = survey.coreFunctionOf(call);
    if (name === "sprintf" || name === "snprintf")
      checkFormat(survey, call.args.slice(name === "sprintf" ? 1 : 2));
    if (name === "strcpy" || name === "strcat" || name === "sprintf") checkRoom(survey, call);
    if (call.callee.kind === "member" && /^print/.test(call.callee.name) && call.args.length === 1)
      checkEnd(survey, call.args[0]);
  }
  for (const { value, line } of survey.all("return")) if (value) checkReturned(survey, value, line);
  for (const variable of survey.all("variable")) {
    const text = firstValueOf(variable);
    const type = survey.facts.declaredType(variable);
    if (
      text?.kind === "string" &&
      type?.kind === "array" &&
      type.length &&
      text.bytes.length >= type.length
    )
      survey.warn(variable.line, "textOverflows", {
        needed: text.bytes.length + 1,
        length: type.length,
      });
  }
  for (const node of survey.all("sizeofValue")) checkMeasured(survey, node);
}

function checkFormat(survey: Survey, [format, ...given]: Expression[]): void {
  if (format.kind !== "string") return;
  const text = format.bytes.map((byte) => String.fromCharCode(byte)).join("");
  const conversions = [...text.matchAll(CONVERSION)].filter(([found]) => found !== "%%");
  if (conversions.some(([, , letter]) => letter === "*")) return;
  conversions.forEach(([found, long, letter], index) => {
    const type = given[index] && survey.facts.typeOf(given[index]);
    const isWhole = /[diuxX]/.test(letter);
    if (/[efg]/i.test(letter) || (isWhole && type?.kind === "float")) {
      survey.warn(format.line, "formatLacksFloats");
    } else if (isWhole && type?.kind === "integer" && type.size > 2 !== Boolean(long)) {
      const instead = `${found.replace(/l?.$/, "")}${long ? "" : "l"}${letter}`;
      survey.warn(format.line, "formatOfOtherSize", { found, instead });
    }
  });
}

function checkRoom(survey: Survey, { args: [target, text], line }: NodeOf<"call">): void {
  const type = survey.facts.typeOf(target);
  if (type?.kind !== "array" || !type.length || text.kind !== "string") return;
  const written = text.bytes.map((byte) => String.fromCharCode(byte)).join("");
  const needed = written.replace(CONVERSION, "0").length + 1;
  if (needed > type.length) survey.warn(line, "textOverflows", { needed, length: type.length });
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

function checkReturned(survey: Survey, value: Expression, line: number): void {
  const isAddress = value.kind === "unary" && value.operator === "&";
  const variable = survey.variableOf(isAddress ? value.operand : value);
  const owner = variable && survey.functionAround(variable);
  if (!variable || variable.storage || owner?.type.returns.kind !== "pointer") return;
  const { kind } = variable.type;
  if (isAddress ? kind !== "reference" : kind === "array")
    survey.warn(line, "returnsLocal", { name: variable.name });
}

function checkMeasured(survey: Survey, node: NodeOf<"sizeofValue">): void {
  const { operand } = node;
  const parameters = survey.functionAround(node)?.type.parameters ?? [];
  const parameter = parameters.find(({ name }) => operand.kind === "name" && operand.name === name);
  const parent = survey.parentOf(node);
  const isCounting = parent?.kind === "binary" && parent.operator === "/";
  // Printing the size shows just this to a class.
  const isShown = parent?.kind === "call" && parent.callee.kind === "member";
  const kind = parameter?.type.kind;
  if (parameter?.name && ((kind === "array" && !isShown) || (kind === "pointer" && isCounting)))
    survey.warn(node.line, "sizeOfParameter", { name: parameter.name });
}
