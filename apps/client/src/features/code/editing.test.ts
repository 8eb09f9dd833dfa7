import { describe, expect, it } from "vitest";
import { adopt, type Draft, placeOf, shift, type } from "@/features/code/editing";
import { TypingHistory } from "@/features/code/history";

/** One | is the caret; two mark a selection. */
function draft(marked: string): Draft {
  const text = marked.replaceAll("|", "");
  const start = marked.indexOf("|");
  return { text, start, end: Math.max(start, marked.lastIndexOf("|") - 1) };
}

describe("typing", () => {
  it.each([
    ["  a;|", "\n", "  a;\n  |"],
    ["  if (a) { // note|", "\n", "  if (a) { // note\n    |"],
    ["  case 1:|", "\n", "  case 1:\n    |"],
    ["  f() {|}", "\n", "  f() {\n    |\n  }"],
    ["  a;| b;", "\n", "  a;\n  |b;"],
    ["|  a;", "\n", "\n|  a;"],
    ['  if (a) {\n    f("{");\n    |', "}", '  if (a) {\n    f("{");\n  }|'],
    ["a[] = {1|", "}", "a[] = {1}|"],
    ["a |or| b", "&&", "a &&| b"],
  ])("%j and %j", (before, key, after) => {
    expect(type(draft(before), key)).toEqual(draft(after));
    const { text, start, end } = draft(before);
    const raw = text.slice(0, start) + key + text.slice(end);
    expect(adopt(draft(before), raw, start + key.length)).toEqual(draft(after));
    expect(adopt(draft(before), raw)).toEqual(draft(after));
  });

  it.each([
    ["rubbing out after a line break", "{\na|", "{\n", 2, "{\n|"],
    ["a paste that ends in a line break", "|", "a {\n", 4, "a {\n|"],
    ["a curly quote", "f(|)", "f(“)", 3, 'f("|)'],
    ["a long dash for --", "i-|;", "i—;", 2, "i--|;"],
    ["a paste from a web page", "|z", "\ufeffa\u00a0‘b’\r\nz", 8, "a 'b'\n|z"],
  ])("%s", (_name, before, text, caret, after) => {
    expect(adopt(draft(before), text, caret)).toEqual(draft(after));
  });
});

it.each([
  ["right", "a|b", "a  |b"],
  ["right", "|a\n\nb\n|c", "|  a\n\n  b\n|c"],
  ["left", "    a|b", "  a|b"],
  ["left", " |a\n\tb|", "|a\nb|"],
] as const)("Tab moves %s: %j", (direction, before, after) => {
  expect(shift(draft(before), direction)).toEqual(draft(after));
});

it("finds the line and column of an offset", () => {
  expect(placeOf("a\n\tbc\n", 4)).toEqual({ line: 2, column: 3 });
});

it("undoes a word at a time, and redoes until something new is typed", () => {
  const history = new TypingHistory();
  let now = draft("|");
  const press = (keys: string) => {
    for (const key of keys) {
      const next = type(now, key);
      history.record(now, next);
      now = next;
    }
  };
  press("int led");
  now = history.undo(now) ?? now;
  expect(now).toEqual(draft("int |"));
  expect(history.redo(now)).toEqual(draft("int led|"));

  now = history.undo(draft("int led|")) ?? now;
  press("x");
  expect(history.canRedo).toBe(false);
});
