import type { Circuit, PinRef } from "@uno/circuit/model";
import { buildCircuit } from "@uno/content/circuit-plan";
import { describePart } from "@uno/content/components/catalogue";
import type { ComponentEntry } from "@uno/content/components/entry";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { run } from "@uno/simulator/running/run";
import type { TimedInput } from "@uno/simulator/simulation";
import type { Snapshot } from "@uno/simulator/snapshot";
import { fakeClock } from "@uno/simulator/testing/fake-clock";
import { describe, expect, it } from "vitest";

const FRAME_MS = 20;

/** What an example shows at the end of its run. */
export interface Outcome {
  snapshot: Snapshot;
  /** The finished lines of the serial monitor. */
  lines: string[];
  /** A part's English accessible name, such as "LED: on". */
  says(uid: string): string;
}

export interface ExampleCheck {
  inputs?: TimedInput[];
  forMs: number;
  result(outcome: Outcome): unknown;
  expected: unknown;
  /** Without the wires on this pin the result must fail to come. Null for the bare board. */
  needs: PinRef | null;
}

export const setAt = (atMs: number, uid: string, control: string, value: number): TimedInput => ({
  atMs,
  uid,
  control,
  value,
});

/** A press of a tenth of a second. */
export const tapAt = (atMs: number, uid: string, control: string): TimedInput[] => [
  setAt(atMs, uid, control, 1),
  setAt(atMs + 100, uid, control, 0),
];

/** Runs frame by frame as the app does, and gathers every complaint on the way. */
function play(code: string, circuit: Circuit, { inputs = [], forMs }: ExampleCheck) {
  const clock = fakeClock();
  const simulation = run(code, circuit, clock);
  const complaints = new Set(
    [...simulation.errors, ...simulation.warnings].map((found) => JSON.stringify(found)),
  );
  simulation.resume();
  for (let now = 0; now < forMs; now += FRAME_MS) {
    for (const input of inputs) {
      if (input.atMs >= now && input.atMs < now + FRAME_MS) simulation.input(input);
    }
    clock.advance(FRAME_MS);
    simulation.tick();
    const { fault, halted, hints } = simulation.snapshot();
    for (const found of [fault, halted, ...hints]) if (found) complaints.add(JSON.stringify(found));
  }
  const snapshot = simulation.snapshot();
  const outcome: Outcome = {
    snapshot,
    lines: snapshot.serialLog.filter((line) => line !== ""),
    says(uid) {
      const defId = circuit.components.find((part) => part.uid === uid)?.defId ?? "";
      return describePart(defId, snapshot.parts[uid], "en");
    },
  };
  return { outcome, complaints: [...complaints] };
}

/** Runs the example of each entry of a family against its check. */
export function testExamples(
  entries: ComponentEntry[],
  checks: Record<string, ExampleCheck>,
): void {
  it("has a check for every part", () => {
    expect(Object.keys(checks).sort()).toEqual(entries.map(({ id }) => id).sort());
  });

  describe.each(entries)("the example of $id", ({ id, example, starterCode }) => {
    const check = checks[id];
    const circuit = buildCircuit(example);

    it("gives its result with no fault, hint or warning", () => {
      const { outcome, complaints } = play(starterCode.en, circuit, check);
      expect(complaints).toEqual([]);
      expect(check.result(outcome)).toEqual(check.expected);
    });

    it("compiles in German", () => {
      expect(checkSketch(starterCode.de)).toMatchObject({ errors: [], warnings: [] });
    });

    if (!check?.needs) return;
    it("fails without a needed wire", () => {
      const wires = circuit.wires.filter(
        ({ fromPin, toPin }) => fromPin !== check.needs && toPin !== check.needs,
      );
      expect(wires.length).toBeLessThan(circuit.wires.length);
      const { outcome } = play(starterCode.en, { ...circuit, wires }, check);
      expect(check.result(outcome)).not.toEqual(check.expected);
    });
  });
}
