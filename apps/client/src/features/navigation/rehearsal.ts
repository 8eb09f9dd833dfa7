import { PITCH } from "@uno/circuit/model";
import { buildCircuit } from "@uno/content/circuit-plan";
import { TASKS } from "@uno/content/tasks/course";
import { EXERCISES } from "@uno/content/tutorial/course";
import { verify } from "@uno/simulator/checking/verify";
import { hitTest } from "@/features/canvas/geometry/hitTest";
import { startMove } from "@/features/canvas/gestures/partMove";
import { centreOf } from "@/features/geometry/rect";
import { sceneOf } from "@/features/geometry/scene";
import { withRoutes } from "@/features/wires/withRoutes";

const wiredExercise = EXERCISES.find(({ start }) => start.connections.length > 0) ?? EXERCISES[0];

/** A browser runs code several times slower the first time, so routing and dragging get their first go unseen. */
export function rehearseCanvas(): void {
  const circuit = withRoutes(buildCircuit(wiredExercise.start));
  for (const item of sceneOf(circuit).slice(1)) {
    hitTest({ circuit, point: centreOf(item.box), scale: 1, finger: true });
    const { following, moveBy, shifted, step } = startMove(circuit, item);
    moveBy({ x: PITCH, y: -PITCH });
    step();
    following.route(shifted());
  }
}

/** The same for the board, the circuit and the task check. */
export function rehearseRunning(): void {
  verify(TASKS[0], buildCircuit(wiredExercise.start), wiredExercise.code.en);
}
