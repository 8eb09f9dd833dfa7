import { type Circuit, emptyCircuit } from "@uno/circuit/model";
import { LANGUAGES } from "@uno/content/language";
import { checklist, itemsOf } from "@uno/content/tasks/checklist";
import { LEVELS, TASKS } from "@uno/content/tasks/course";
import { plainCircuit, roundaboutCircuit } from "@uno/content/tasks/testing/circuits";
import { solutionOf } from "@uno/content/tasks/testing/solutions";
import { matchWiring } from "@uno/simulator/checking/match-wiring";
import { MAX_RUN_MS } from "@uno/simulator/checking/rules";
import { verify } from "@uno/simulator/checking/verify";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { describe, expect, it } from "vitest";

it("has five levels of ten, each task with its own title and idea", () => {
  expect(LEVELS.map(({ tasks }) => tasks.length)).toEqual([10, 10, 10, 10, 10]);
  expect(new Set(TASKS.map(({ title }) => title.en)).size).toBe(50);
  expect(new Set(TASKS.map(({ idea }) => idea.en)).size).toBe(50);
});

describe.each(TASKS.map((task) => [task.id, task] as const))("task %s", (_, task) => {
  const { reference, other, mistake } = solutionOf(task);
  const rules = task.wiringRules;
  const plain = plainCircuit(task, rules);

  function attempt(circuit: Circuit, code: string) {
    const verdict = verify(task, circuit, code);
    const failed = itemsOf(checklist(task, "en", { circuit, verdict })).filter(
      ({ passed }) => !passed,
    );
    const reasons = failed.map(({ cue, text, happened }) =>
      `${cue}: ${text}. ${happened}`.replace(/\s/g, " "),
    );
    expect(verdict.passed).toBe(failed.length === 0);
    return { ...verdict, failed, reasons };
  }

  it("passes the reference solution, without a hint or a warning", () => {
    const { reasons, hints, warnings } = attempt(plain, reference);
    expect([...reasons, ...hints, ...warnings]).toEqual([]);
  });

  it("passes a solution that is built and written differently", () => {
    expect(attempt(roundaboutCircuit(task), other).reasons).toEqual([]);
  });

  it("fails the starter, which compiles", () => {
    expect(checkSketch(task.starterCode.de).errors).toEqual([]);
    const { passed, error, wiring } = attempt(plain, task.starterCode.en);
    expect([passed, error, wiring.complete]).toEqual([false, null, true]);
  });

  it("fails a wrong wire on the rule that names it", () => {
    const at = rules.findIndex(({ from, to }) => /board\.[DA]\d/.test(from + to));
    const moved = (ref: string) => ref.replace(/board\.[DA]\d+/, "board.A3");
    const wrong = rules.map((rule, index) =>
      index === at ? { from: moved(rule.from), to: moved(rule.to) } : rule,
    );
    const wires = attempt(plainCircuit(task, wrong), reference).failed.filter(({ id }) =>
      id.startsWith("wire"),
    );
    expect(wires).toMatchObject([
      { id: `wire ${rules[at].from} ${rules[at].to}`, happened: expect.stringContaining("pin A3") },
    ]);
  });

  it("needs every one of its wires", () => {
    for (const left of rules) {
      const circuit = plainCircuit(
        task,
        rules.filter((rule) => rule !== left),
      );
      expect(matchWiring(circuit, task.roles, rules).complete).toBe(false);
    }
  });

  it("fails a wrong sketch on the rule that names it", () => {
    const [find, replace, rule] = mistake;
    expect(reference).toContain(find);
    const { reasons, error } = attempt(plain, reference.replace(find, replace));
    expect(error).toBeNull();
    expect(reasons.join("\n")).toContain(rule);
  });

  it("fits into the run, and has words for all that it checks", () => {
    expect(Math.max(...task.behaviourRules.map(({ atMs }) => atMs))).toBeLessThanOrEqual(
      MAX_RUN_MS,
    );
    const circuit = emptyCircuit();
    const verdict = verify(task, circuit, task.starterCode.en);
    for (const language of LANGUAGES) {
      const items = itemsOf(checklist(task, language, { circuit, verdict }));
      const words = items.flatMap(({ cue, text, happened }) => [cue ?? "", text, happened ?? ""]);
      expect(words.join("\n")).not.toMatch(/\{\{|undefined|NaN|\b(rule|saw|cue)\./);
      expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
    }
  });
});
