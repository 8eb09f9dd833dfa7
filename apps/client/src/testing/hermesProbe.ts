// Works every package once and describes the outcome, so that two engines can be compared.
import { buildCircuit } from "@uno/content/circuit-plan";
import { COMPONENTS, describePart } from "@uno/content/components/catalogue";
import { explain } from "@uno/content/messages/explain";
import { readQuantity } from "@uno/content/quantity";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { run, STILL_CLOCK } from "@uno/simulator/running/run";
import { withRoutes } from "@/features/wires/withRoutes";

export function probe() {
  const examples = COMPONENTS.map(({ id, example, starterCode }) => {
    const circuit = withRoutes(buildCircuit(example));
    const simulation = run(starterCode.de, circuit, STILL_CLOCK);
    simulation.advanceTo(1500);
    simulation.step();
    simulation.stepBack();
    const { serialLog, parts, currentLine } = simulation.snapshot();
    const shown = circuit.components.map(({ uid, defId }) => describePart(defId, parts[uid], "de"));
    return { id, serialLog, shown, currentLine, paths: circuit.wires.map(({ path }) => path) };
  });
  const [error] = checkSketch("void setup() {\n  int x = 1\n}\nvoid loop() {}").errors;
  return { examples, mistake: explain(error, "de"), ohms: readQuantity("4,7 kΩ", "Ω") };
}
