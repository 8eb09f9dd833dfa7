import { BASICS_ENTRIES } from "@uno/content/components/basics/entries";
import { type ExampleCheck, tapAt, testExamples } from "@uno/content/components/testing/examples";
import type { LedView } from "@uno/simulator/parts/light/led";

const switchesTheLed = (uid: string, says: string, needs: string): ExampleCheck => ({
  forMs: 400,
  result: (outcome) => [outcome.says(uid), outcome.says("led")],
  expected: [says, "LED: on"],
  needs,
});

testExamples(BASICS_ENTRIES, {
  board: {
    inputs: tapAt(600, "board", "reset"),
    forMs: 900,
    result: ({ says, lines }) => [says("board"), lines],
    expected: ["Uno board: L on", ["Hello!", "Hello!"]],
    needs: null,
  },
  breadboard: switchesTheLed("breadboard", "Breadboard", "breadboard.bn11"),
  resistor: {
    forMs: 200,
    result: ({ snapshot }) =>
      ["bright", "dim"].map((uid) => (snapshot.parts[uid] as LedView).brightness.toFixed(1)),
    expected: ["1.0", "0.1"],
    needs: "dim-resistor.2",
  },
  diode: { forMs: 200, result: ({ lines }) => lines, expected: ["4.3 V"], needs: "diode.A" },
  npn: switchesTheLed("npn", "NPN transistor: conducting", "npn.B"),
  mosfet: switchesTheLed("mosfet", "N-MOSFET: conducting", "battery.NEG"),
  battery: { forMs: 200, result: ({ lines }) => lines, expected: ["9.0 V"], needs: "battery.NEG" },
  relay: switchesTheLed("relay", "Relay module: on", "relay.VCC"),
  optocoupler: switchesTheLed("optocoupler", "Optocoupler: conducting", "optocoupler.K"),
});
