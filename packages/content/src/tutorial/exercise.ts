import type { Circuit, PinRef } from "@uno/circuit/model";
import type { CircuitPlan, Place } from "@uno/content/circuit-plan";
import type { Localised } from "@uno/content/language";
import type { Role, WiringRule } from "@uno/simulator/checking/roles";
import type { Snapshot } from "@uno/simulator/snapshot";

/** What the guide sees of the workbench. */
export interface Scene {
  circuit: Circuit;
  code: string;
  snapshot: Snapshot;
  /** How many mistakes Check lists for the code as it stands. Null until it has been checked. */
  mistakes: number | null;
  /** The on-screen keyboard is up, and may hide the circuit. */
  isTyping: boolean;
}

/** `uidOf` gives the placed part that plays a role. */
export type Condition = (scene: Scene, uidOf: (role: string) => string) => boolean;

export interface TutorialStep {
  id: string;
  exerciseId: string;
  order: number;
  /** In a wiring step, {{from}} and {{to}} stand for the names of the two ringed pins. */
  text: Localised;
  /** Pins of the board to ring. A wiring step rings the ends of its wire instead. */
  highlightPins: PinRef[];
  /** By roles. The step is done for as long as the two pins are joined. */
  nextWire: WiringRule | null;
  reason: Localised;
  /** The step is done for as long as some part plays this role. */
  part?: Role & { role: string };
  /** Where the guide puts that part, if there is room. */
  place?: Place;
  /** The wire's first end is a leg, to be plugged into the breadboard. */
  plugs?: boolean;
  /** The step is done for good once these have been seen, one after the other. */
  until?: Condition[];
  /** The starting circuit has it already, so it comes up only if the learner undoes it. */
  prepared?: boolean;
  /** The panel to open. "circuit" closes them where they would crowd it. */
  panel?: "code" | "serial" | "circuit";
  /** It is done by typing. */
  types?: boolean;
  /** It can only be done while the sketch runs. */
  needsRun?: boolean;
}

export type StepDraft = Pick<TutorialStep, "text" | "reason"> &
  Partial<Omit<TutorialStep, "id" | "exerciseId" | "order">>;

/** What the list on the first screen shows. */
export interface Listing {
  id: string;
  title: Localised;
  goal: Localised;
  /** Shown when it is finished. */
  lesson: Localised;
}

export interface Exercise extends Listing {
  start: CircuitPlan;
  code: Localised;
  steps: TutorialStep[];
}

export const defineExercise = (
  draft: Omit<Exercise, "steps"> & { steps: StepDraft[] },
): Exercise => ({
  ...draft,
  steps: draft.steps.map((step, index) => ({
    id: `${draft.id}.${index + 1}`,
    exerciseId: draft.id,
    order: index + 1,
    highlightPins: [],
    nextWire: null,
    ...step,
  })),
});
