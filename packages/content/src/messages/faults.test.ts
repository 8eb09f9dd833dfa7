import { buildCircuit } from "@uno/content/circuit-plan";
import { COMPONENTS } from "@uno/content/components/catalogue";
import { LANGUAGES } from "@uno/content/language";
import { explain } from "@uno/content/messages/explain";
import { findFault } from "@uno/simulator/electronics/check";
import { createElectronics } from "@uno/simulator/electronics/create";
import { tangle } from "@uno/simulator/electronics/testing/tangle";
import { PARTS } from "@uno/simulator/parts/registry";
import fc from "fast-check";
import { expect, it } from "vitest";

it("has whole sentences for every fault, hint and reason that random wiring brings up", () => {
  const kinds = PARTS.filter(({ id }) => id !== "board");
  for (let seed = 0; seed < 200; seed++) {
    const circuit = tangle(seed, kinds, 2, 5);
    const electronics = createElectronics(circuit);
    electronics.pwm(seed % 20, (seed % 3) / 2, 0, 1);
    const reasons = Object.values(electronics.views(0, true).pins).map(({ reason }) => reason);
    for (const message of [findFault(circuit) ?? [], electronics.hints(true), reasons].flat()) {
      for (const language of LANGUAGES) {
        const words = explain(message, language);
        expect(words.message).not.toBe(message.code);
        expect(JSON.stringify(words)).not.toMatch(/{{|undefined|“”|„“/);
      }
    }
  }
});

it.each(COMPONENTS)(
  "finds no fault in the example of $id, in whatever order it is wired",
  ({ example }) => {
    const circuit = buildCircuit(example);
    const { wires } = circuit;
    const orders = fc.sample(fc.shuffledSubarray(wires, { minLength: wires.length }), {
      seed: 3,
      numRuns: 3,
    });
    for (const order of orders) {
      for (let count = 1; count <= order.length; count++) {
        expect(findFault({ ...circuit, wires: order.slice(0, count) })).toBeNull();
      }
    }
  },
);
