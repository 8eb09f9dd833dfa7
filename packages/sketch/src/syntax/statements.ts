import type { Cursor } from "@uno/sketch/syntax/cursor";
import { parseDeclaration, startsDeclaration, variableFrom } from "@uno/sketch/syntax/declarations";
import { parseDeclarator } from "@uno/sketch/syntax/declarators";
import { expect, expectMemberName, expectSemicolon } from "@uno/sketch/syntax/expectations";
import { parseAssignment, parseExpression, parseValue } from "@uno/sketch/syntax/expressions";
import { missingType } from "@uno/sketch/syntax/gaps";
import { LIMITS, type Mistake, mistake, pastLimit } from "@uno/sketch/syntax/mistake";
import { parseUntilClosed } from "@uno/sketch/syntax/recovery";
import { parsePlainType, startsTypeId } from "@uno/sketch/syntax/specifiers";
import { closestName } from "@uno/sketch/syntax/spelling";
import type { Token } from "@uno/sketch/syntax/token";
import type {
  Block,
  Expression,
  Statement,
  StatementOf,
  VariableDeclaration,
} from "@uno/sketch/syntax/tree";

export function parseBlock(cursor: Cursor): Block {
  const { line } = cursor.token;
  const statements: Statement[] = [];
  const scope = cursor.openScope();
  parseUntilClosed(cursor, () => {
    if (cursor.at("else")) throw strayElse(cursor, statements);
    statements.push(parseStatement(cursor));
  });
  cursor.closeScope(scope);
  return { kind: "block", line, statements, endLine: cursor.previous.line };
}

function parseStatement(cursor: Cursor): Statement {
  const outerStart = cursor.statementStart;
  cursor.statementStart = cursor.position;
  cursor.chain = 0;
  cursor.enter();
  const statement =
    (cursor.token.kind === "keyword" && parseKeywordStatement(cursor)) ||
    parsePlainStatement(cursor);
  cursor.leave();
  cursor.statementStart = outerStart;
  return statement;
}

function parsePlainStatement(cursor: Cursor): Statement {
  const { kind, text, line } = cursor.token;
  if (text === "{") return parseBlock(cursor);
  if (cursor.accept(";")) return { kind: "empty", line };
  if (startsDeclaration(cursor))
    return { kind: "declarations", line, declarations: parseDeclaration(cursor, "block") };
  if (kind === "name") {
    const next = cursor.peek(1);
    if (next.text === ":") {
      cursor.moveTo(cursor.position + 2);
      return { kind: "label", line, name: text };
    }
    if (next.text === "," && text === "Serial")
      throw mistake(line, "wrongSymbol", { found: ",", instead: "." });
    const declares =
      next.kind === "name" && !next.startsLine && /^[=;,[]$/.test(cursor.peek(2).text);
    if (declares && !cursor.valueNames.has(text) && !cursor.valueNames.has(next.text))
      throw missingType(cursor);
  }
  const expression = parseExpression(cursor);
  expectSemicolon(cursor);
  return { kind: "expression", line, expression };
}

function parseKeywordStatement(cursor: Cursor): Statement | null {
  const { text, line } = cursor.token;
  switch (text) {
    case "if":
      return parseIf(cursor);
    case "for":
      return parseFor(cursor);
    case "while": {
      const { test, variable } = parseCondition(cursor);
      const body = parseBody(cursor);
      if (!variable) return { kind: "while", line, test, body };
      const pass = declaring(variable, {
        kind: "if",
        line,
        test,
        whenTrue: body,
        whenFalse: { kind: "break", line },
      });
      return { kind: "for", line, start: null, test: null, step: null, body: pass };
    }
    case "switch": {
      const { test, variable } = parseCondition(cursor);
      if (cursor.at(";")) throw mistake(cursor.token.line, "semicolonEndsBlock", { keyword: text });
      return declaring(variable, { kind: "switch", line, value: test, body: parseBlock(cursor) });
    }
    case "do": {
      cursor.advance();
      const body = parseBody(cursor);
      if (!cursor.at("while")) {
        if (body.kind !== "block") throw mistake(line, "missingOpeningBrace");
        const { text: name, line: at } = cursor.token;
        const instead = closestName(name, ["while"]);
        throw instead
          ? mistake(at, "misspeltKeyword", { name, instead })
          : mistake(cursor.previous.line, "doWithoutWhile");
      }
      const { test } = parseCondition(cursor);
      expectSemicolon(cursor);
      return { kind: "do", line, body, test };
    }
    case "case": {
      cursor.advance();
      if (/^[<>=]=?$/.test(cursor.token.text)) throw mistake(line, "caseNotConstant");
      const value = parseAssignment(cursor);
      const upTo = cursor.accept("...") ? parseAssignment(cursor) : null;
      expect(cursor, ":");
      return { kind: "case", line, value, upTo };
    }
    case "default":
      cursor.advance();
      expect(cursor, ":");
      return { kind: "default", line };
    case "break":
    case "continue":
      cursor.advance();
      expectSemicolon(cursor);
      return { kind: text, line };
    case "goto": {
      cursor.advance();
      const label = expectMemberName(cursor);
      expectSemicolon(cursor);
      return { kind: "goto", line, label };
    }
    case "return": {
      cursor.advance();
      const isBare = cursor.at(";") || cursor.at("}");
      const value = isBare ? null : cursor.at("{") ? parseValue(cursor) : parseExpression(cursor);
      expectSemicolon(cursor);
      return { kind: "return", line, value };
    }
    default:
      return null;
  }
}

/** The statement that an `if` or a loop controls, together with any labels before it. */
function parseBody(cursor: Cursor): Statement {
  const { text, line } = cursor.token;
  if (text === ":") throw mistake(line, "wrongSymbol", { found: ":", instead: "{" });
  if (text === ")") throw mistake(line, "extraClosing", { symbol: ")", opening: "(" });
  if (text === "&&" || text === "||") throw mistake(line, "conditionEndsEarly", { symbol: text });
  const statements = [parseStatement(cursor)];
  while (/^(?:label|case|default)$/.test(statements[statements.length - 1].kind))
    statements.push(parseStatement(cursor));
  return statements.length === 1
    ? statements[0]
    : { kind: "block", line, statements, endLine: cursor.previous.line };
}

interface Condition {
  test: Expression;
  /** Declared in the brackets, as in `if (int n = next())`. */
  variable: VariableDeclaration | null;
}

function openBrackets(cursor: Cursor): Token {
  const keyword = cursor.advance();
  if (!cursor.accept("("))
    throw mistake(keyword.line, "conditionWithoutBrackets", { keyword: keyword.text });
  return keyword;
}

function parseCondition(cursor: Cursor): Condition {
  const { line, text } = openBrackets(cursor);
  if (cursor.at(")")) throw mistake(line, "emptyCondition", { keyword: text });
  let variable: VariableDeclaration | null = null;
  if (startsTypeId(cursor, 0)) {
    variable = parseHeadVariable(cursor);
    expect(cursor, "=");
    variable.initialiser = { kind: "value", value: parseValue(cursor) };
  }
  const test: Expression = variable
    ? { kind: "name", line, name: variable.name, scope: [] }
    : parseExpression(cursor);
  expect(cursor, ")");
  return { test, variable };
}

function parseHeadVariable(cursor: Cursor): VariableDeclaration {
  const variable = variableFrom(
    parseDeclarator(cursor, parsePlainType(cursor), "required"),
    new Set(),
  );
  cursor.declareValue(variable.name);
  return variable;
}

function declaring(variable: VariableDeclaration | null, statement: Statement): Statement {
  if (!variable) return statement;
  const { line } = statement;
  return {
    kind: "block",
    line,
    statements: [{ kind: "declarations", line, declarations: [variable] }, statement],
    endLine: line,
  };
}

/** Reads a ladder of else-ifs in a loop, so that its length does not count as nesting. */
function parseIf(cursor: Cursor): Statement {
  const rungs: { step: StatementOf<"if">; variable: VariableDeclaration | null }[] = [];
  let otherwise: Statement | null = null;
  for (;;) {
    const { line } = cursor.token;
    if (rungs.length >= LIMITS.chain) throw pastLimit(line, "chainTooLong", LIMITS.chain);
    cursor.statementStart = cursor.position;
    const { test, variable } = parseCondition(cursor);
    rungs.push({
      step: { kind: "if", line, test, whenTrue: parseBody(cursor), whenFalse: null },
      variable,
    });
    if (!cursor.accept("else")) break;
    if (!cursor.at("if")) {
      otherwise = parseBody(cursor);
      break;
    }
  }
  for (const { step, variable } of rungs.reverse()) {
    step.whenFalse = otherwise;
    otherwise = declaring(variable, step);
  }
  return otherwise as Statement;
}

function parseFor(cursor: Cursor): Statement {
  const scope = cursor.openScope();
  const { line } = openBrackets(cursor);
  const head = surveyForHead(cursor);
  let loop: Statement;
  if (head === "range") {
    const variable = parseHeadVariable(cursor);
    expect(cursor, ":");
    const range = parseValue(cursor);
    expect(cursor, ")");
    loop = { kind: "forEach", line, variable, range, body: parseBody(cursor) };
  } else {
    if (head !== "counting") throw mistake(line, head);
    const start = cursor.accept(";") ? null : parsePlainStatement(cursor);
    const test = cursor.at(";") ? null : parseExpression(cursor);
    expect(cursor, ";");
    const step = cursor.at(")") ? null : parseExpression(cursor);
    if (cursor.at(";") && cursor.peek(1).text === ")") throw mistake(line, "forNeedsThreeParts");
    expect(cursor, ")");
    loop = { kind: "for", line, start, test, step, body: parseBody(cursor) };
  }
  cursor.closeScope(scope);
  return loop;
}

/** Tells the kind of a `for` from the separators in its brackets. */
function surveyForHead(
  cursor: Cursor,
): "counting" | "range" | "forWithCommas" | "forNeedsThreeParts" {
  const seen = { ";": 0, ",": 0, ":": 0 };
  for (let offset = 0, depth = 0; depth >= 0; offset++) {
    const { text, kind } = cursor.peek(offset);
    if (kind === "end" || (text === "{" && seen[":"] === 0 && cursor.peek(offset - 1).text !== "="))
      return "counting";
    if (text === "(" || text === "{") depth++;
    else if (text === ")" || text === "}") depth--;
    else if (text === ";" && depth > 0) return "counting";
    else if (depth === 0 && (text === ";" || text === "," || text === ":")) seen[text]++;
    if (seen[";"] === 2 && depth === 0) return "counting";
  }
  if (seen[":"] > 0 && seen[";"] === 0 && startsTypeId(cursor, 0)) return "range";
  return seen[","] > 0 ? "forWithCommas" : "forNeedsThreeParts";
}

/** An `else` with no `if` just before it. The cause is usually at the last `if` of the block. */
function strayElse(cursor: Cursor, before: Statement[]): Mistake {
  const { line } = cursor.token;
  if (cursor.unclosedBraces > 0) return mistake(line, "missingBraceBeforeElse");

  let index = before.length - 1;
  while (index >= 0 && before[index].kind !== "if") index--;
  let last = before[index];
  while (last?.kind === "if" && last.whenFalse?.kind === "if") last = last.whenFalse;
  if (last?.kind !== "if") return mistake(line, "elseWithoutIf");
  if (last.whenFalse) return mistake(line, "secondElse");
  if (last.whenTrue.kind === "empty") return mistake(last.whenTrue.line, "semicolonCutsOffElse");
  if (last.whenTrue.kind !== "block") return mistake(last.line, "ifNeedsBraces");
  const between = before[index + 1];
  return mistake(
    between?.line ?? line,
    between?.kind === "empty" ? "semicolonBeforeElse" : "codeBeforeElse",
  );
}
