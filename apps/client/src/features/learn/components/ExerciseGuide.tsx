import { partName } from "@uno/content/components/catalogue";
import { exerciseById } from "@uno/content/tutorial/course";
import type { Exercise } from "@uno/content/tutorial/exercise";
import {
  type Advice,
  adviceFor,
  BEGINNING,
  type Progress,
  stepCount,
} from "@uno/content/tutorial/guide";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useEffect, useMemo } from "react";
import { Button } from "@/components/Button";
import { placePart, revealPins } from "@/features/canvas/actions";
import { removeWire } from "@/features/canvas/edits";
import { highlightPins } from "@/features/canvas/stores/canvasStore";
import { Cheer } from "@/features/learn/components/Cheer";
import { GuideFrame } from "@/features/learn/components/GuideFrame";
import { NextButton } from "@/features/learn/components/NextButton";
import { useProgress } from "@/features/learn/hooks/useProgress";
import { repeatExercise, useIsDone } from "@/features/learn/stores/courseStore";
import { learnStrings } from "@/features/learn/strings";
import { pinTitle } from "@/features/markers/pinTitle";
import { favourCircuit, showPanel, usePanels } from "@/features/panels/stores/panelStore";
import { projectActions, useProject } from "@/features/projects/stores/projectStore";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";
import { unbroken } from "@/lib/unbroken";
import { useIsSmall } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

const OFFER = { layout: "stacked", look: "selected", className: "h-14 min-w-16" } as const;

/** Rings the pins and opens the panel, once for each piece of advice: the learner may close it. */
function useStage({ pins, panel, reason }: Advice): void {
  const refs = pins.join(" ");
  useEffect(() => {
    const ringed = refs ? refs.split(" ") : [];
    highlightPins("assistant", ringed);
    revealPins(ringed);
    return () => highlightPins("assistant", []);
  }, [refs]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: each step has its own reason, and opens its panel anew
  useEffect(() => {
    if (panel === "circuit") favourCircuit();
    else if (panel) showPanel(panel);
  }, [panel, reason]);
}

function Offer({ advice: { adds, place, removes } }: { advice: Advice }): ReactNode {
  const t = useStrings(learnStrings);
  const language = useLanguage();
  if (adds) {
    const label = t("addNamed", { name: partName(adds, language) });
    return (
      <Button
        {...OFFER}
        label={label}
        caption={t("add")}
        icon={PlusIcon}
        onPress={() => placePart(adds, place)}
      />
    );
  }
  if (!removes) return null;
  const remove = () => projectActions.editCircuit((circuit) => removeWire(circuit, removes));
  return (
    <Button
      {...OFFER}
      label={t("removeWire")}
      caption={t("remove")}
      icon={TrashIcon}
      onPress={remove}
    />
  );
}

function NextStep({ exercise, progress }: { exercise: Exercise; progress: Progress }): ReactNode {
  const language = useLanguage();
  const hasRoom = !useIsSmall();
  const circuit = useProject(({ project }) => project.circuit);
  const status = useSnapshot((snapshot) => snapshot.status);
  const isTyping = usePanels((panels) => panels.isTyping);
  const advice = useMemo(
    () => adviceFor(exercise, progress, { circuit, status, isTyping }),
    [exercise, progress, circuit, status, isTyping],
  );
  useStage(advice);
  const text = advice.text[language].replace(/{{(from|to)}}/g, (_, end) =>
    unbroken(pinTitle(circuit, advice.pins[end === "from" ? 0 : 1], language)),
  );
  return (
    <GuideFrame count={stepCount(exercise, progress)} text={text} reason={advice.reason[language]}>
      <Offer advice={advice} />
      {hasRoom && <RepeatButton exercise={exercise} />}
    </GuideFrame>
  );
}

function Unfinished({ exercise }: { exercise: Exercise }): ReactNode {
  const progress = useProgress(exercise);
  return progress && <NextStep exercise={exercise} progress={progress} />;
}

function RepeatButton({ exercise }: { exercise: Exercise }): ReactNode {
  const t = useStrings(learnStrings);
  return (
    <Button
      label={t("repeat")}
      icon={ArrowCounterClockwiseIcon}
      layout="stacked"
      look="quiet"
      onPress={() => repeatExercise(exercise.id)}
    />
  );
}

function Finished({ exercise }: { exercise: Exercise }): ReactNode {
  const t = useStrings(learnStrings);
  const language = useLanguage();
  const { total } = stepCount(exercise, BEGINNING);
  return (
    <GuideFrame
      count={{ done: total, total }}
      text={t("wellDone")}
      reason={exercise.lesson[language]}
      leading={<Cheer />}
    >
      <RepeatButton exercise={exercise} />
      <NextButton afterId={exercise.id} compact />
    </GuideFrame>
  );
}

/** The workbench's guided mode. */
export function ExerciseGuide(): ReactNode {
  const exercise = exerciseById(useProject(({ project }) => project.taskId));
  const isDone = useIsDone();
  if (!exercise) return null;
  const Stage = isDone(exercise.id) ? Finished : Unfinished;
  return <Stage key={exercise.id} exercise={exercise} />;
}
