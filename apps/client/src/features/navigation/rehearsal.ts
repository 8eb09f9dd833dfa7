import { buildCircuit } from "@uno/content/circuit-plan";
import { TASKS } from "@uno/content/tasks/course";
import { EXERCISES } from "@uno/content/tutorial/course";
import { verify } from "@uno/simulator/checking/verify";
import { withRoutes } from "@/features/wires/withRoutes";

const wiredExercise = EXERCISES.find(({ start }) => start.connections.length > 0) ?? EXERCISES[0];

/** A browser runs code several times slower the first time, so the router gets its first go unseen. */
export function rehearseRouting(): void {
  withRoutes(buildCircuit(wiredExercise.start));
}

/** The same for the board, the circuit and the task check. */
export function rehearseRunning(): void {
  verify(TASKS[0], buildCircuit(wiredExercise.start), wiredExercise.code.en);
}
