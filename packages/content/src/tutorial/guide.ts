import type { Circuit, PinRef } from "@uno/circuit/model";
import { type Stray, surveyOf, wireEnds } from "@uno/content/tutorial/assistant";
import { DRAW_WIRE, TAP_RUN } from "@uno/content/tutorial/building";
import type { Exercise, Scene, TutorialStep } from "@uno/content/tutorial/exercise";
import type { Status } from "@uno/simulator/snapshot";

export interface Progress {
  /** How many steps have been passed. */
  passed: number;
  /** How many conditions of the next step have been seen. */
  seen: number;
}

export const BEGINNING: Progress = { passed: 0, seen: 0 };

/** What the guide says and shows at one moment. */
export interface Advice extends Pick<TutorialStep, "text" | "reason" | "panel" | "place"> {
  /** To ring. The first two are the text's {{from}} and {{to}}. */
  pins: PinRef[];
  /** A part to offer, by its defId. */
  adds?: string;
  /** A wire to offer to remove, by its id. */
  removes?: string;
}

export const DETOURS = {
  wrongWire: {
    text: { en: "One wire does not belong.", de: "Ein Kabel gehört da nicht hin." },
    reason: {
      en: "It joins the two ringed pins. Remove it, and we go on.",
      de: "Es verbindet die zwei Ringe. Lösche es, dann geht es weiter.",
    },
  },
  wrongStrip: {
    text: {
      en: "Drag a part away: {{from}} touches {{to}}.",
      de: "Zieh ein Bauteil weg: {{from}} berührt {{to}}.",
    },
    reason: {
      en: "Both are in one strip of the breadboard, which joins them.",
      de: "Beide stecken im selben Streifen des Steckbretts. Der verbindet sie.",
    },
  },
  wrongValue: {
    text: {
      en: "Tap the resistor and choose 220 Ω.",
      de: "Tippe den Widerstand an und wähle 220 Ω.",
    },
    reason: {
      en: "With that value the LED is bright, and still safe.",
      de: "Mit diesem Wert ist die LED hell und trotzdem sicher.",
    },
  },
  notRunning: {
    text: TAP_RUN,
    reason: {
      en: "For this step the sketch must run.",
      de: "Für diesen Schritt muss der Sketch laufen.",
    },
  },
  stillTyping: {
    text: { en: "Finished typing? Tap Check.", de: "Fertig getippt? Tippe auf Prüfen." },
    reason: {
      en: "That puts the keyboard away, so that you can see what happens.",
      de: "Dann verschwindet die Tastatur, und du siehst, was passiert.",
    },
  },
} satisfies Record<string, Pick<Advice, "text" | "reason">>;

function ruleOf(exercise: Exercise, circuit: Circuit, step: TutorialStep) {
  const wiring = exercise.steps.filter(({ nextWire }) => nextWire);
  return surveyOf(exercise, circuit).match.rules[wiring.indexOf(step)];
}

/** False only for a step whose part or wire the circuit lacks. */
function isBuilt(exercise: Exercise, circuit: Circuit, step: TutorialStep): boolean {
  if (step.part) return surveyOf(exercise, circuit).match.parts[step.part.role].fits;
  return !step.nextWire || ruleOf(exercise, circuit, step).holds;
}

/** The first step up to this one that is not built. So a deleted wire is asked for again. */
const firstUnbuilt = (exercise: Exercise, circuit: Circuit, { passed }: Progress) =>
  exercise.steps.slice(0, passed + 1).find((step) => !isBuilt(exercise, circuit, step));

export const isFinished = ({ steps }: Exercise, { passed }: Progress): boolean =>
  passed >= steps.length;

/** Passes every step that the scene shows done. Gives the same object if there is none. */
export function advance(exercise: Exercise, progress: Progress, scene: Scene): Progress {
  const { match, stray } = surveyOf(exercise, scene.circuit);
  if (isFinished(exercise, progress) || stray || firstUnbuilt(exercise, scene.circuit, progress))
    return progress;
  const { passed, seen } = progress;
  const { until = [], types } = exercise.steps[passed];
  if (seen >= until.length) return advance(exercise, { passed: passed + 1, seen: 0 }, scene);
  const isSeen =
    (types || !scene.isTyping) && until[seen](scene, (role) => match.parts[role].uid ?? "");
  return isSeen ? advance(exercise, { passed, seen: seen + 1 }, scene) : progress;
}

const strayAdvice = ({ pins, wireId }: Stray): Advice => ({
  ...(wireId ? DETOURS.wrongWire : DETOURS.wrongStrip),
  pins,
  removes: wireId,
  panel: "circuit",
});

function buildingAdvice(exercise: Exercise, circuit: Circuit, step: TutorialStep): Advice {
  const { text, reason, panel, part, place } = step;
  if (part) {
    const isPlaced = surveyOf(exercise, circuit).match.parts[part.role].uid !== null;
    return isPlaced
      ? { ...DETOURS.wrongValue, panel, pins: [] }
      : { text, reason, panel, pins: [], adds: part.defId, place };
  }
  const { from, to } = ruleOf(exercise, circuit, step);
  if (!from || !to) throw new Error(`${step.id} wires a part that no earlier step adds`);
  const [start, end] = wireEnds(circuit, from, to);
  // With no hole to plug the leg into, a wire does the same job.
  if (step.plugs && end.isHole) return { text, reason, panel, pins: [from, end.ref] };
  return { text: DRAW_WIRE, reason, panel, pins: [start.ref, end.ref] };
}

/** What to do next in an exercise that is not finished. */
export function adviceFor(
  exercise: Exercise,
  progress: Progress,
  { circuit, isTyping, status }: Pick<Scene, "circuit" | "isTyping"> & { status: Status },
): Advice {
  const { stray } = surveyOf(exercise, circuit);
  const unbuilt = firstUnbuilt(exercise, circuit, progress);
  const step = unbuilt ?? exercise.steps[progress.passed];
  if (isTyping && (stray || !step.types)) return { ...DETOURS.stillTyping, pins: [] };
  if (stray) return strayAdvice(stray);
  if (unbuilt) return buildingAdvice(exercise, circuit, unbuilt);
  const { text, reason } = step.needsRun && status !== "running" ? DETOURS.notRunning : step;
  return { text, reason, panel: step.panel, pins: step.highlightPins };
}

/** For a progress bar. Steps that the starting circuit had done do not count. */
export function stepCount(
  { steps }: Exercise,
  { passed }: Progress,
): { done: number; total: number } {
  const own = steps.filter(({ prepared }) => !prepared);
  return { done: own.filter(({ order }) => order <= passed).length, total: own.length };
}
