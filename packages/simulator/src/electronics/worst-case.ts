import type { Branch } from "@uno/circuit/branch";
import type { WorstCase } from "@uno/circuit/ways";
import type { Bench } from "@uno/simulator/electronics/bench";
import type { LivePart } from "@uno/simulator/electronics/live-part";
import { controlRange, type Part } from "@uno/simulator/parts/definition";

/** A branch's values with each of its part's controls in turn at each end. */
function valuesAtExtremes(part: LivePart, branch: Branch<Part>): number[] {
  return (part.definition.controls ?? []).flatMap((control) => {
    const position = part.controls[control.id];
    const values = controlRange(control).map((end) => {
      part.controls[control.id] = end;
      return part.valueFor(branch);
    });
    part.controls[control.id] = position;
    return values;
  });
}

/** The circuit with every switch that can close closed, and every knob at its least resistance. */
export function worstCaseOf({ netlist, places, parts }: Bench): WorstCase {
  const values = Float64Array.from(places, ({ island, slot }) => island.values[slot]);
  const movable = new Set<Branch>();
  for (const part of parts.values()) {
    for (const branch of part.branches) {
      if (typeof branch.value === "number") continue;
      const { kind, index } = branch;
      const range = kind === "resistor" ? valuesAtExtremes(part, branch) : [];
      if (kind !== "switch" && range.every((ohm) => ohm === values[index])) continue;
      values[index] = kind === "switch" ? 1 : Math.min(values[index], ...range);
      movable.add(branch);
    }
  }
  return { netlist, values, movable };
}
