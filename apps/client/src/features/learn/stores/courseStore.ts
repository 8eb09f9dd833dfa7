import { buildCircuit } from "@uno/content/circuit-plan";
import { exerciseById } from "@uno/content/tutorial/course";
import type { Exercise } from "@uno/content/tutorial/exercise";
import { router } from "expo-router";
import { create, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { learnStrings } from "@/features/learn/strings";
import type { ExerciseProgress } from "@/features/progress/progressRecords";
import { exerciseProgress } from "@/features/progress/stores/progressStore";
import type { Draft, Lesson } from "@/features/projects/project";
import { projectActions, projectStore } from "@/features/projects/stores/projectStore";
import { notify } from "@/lib/notify";
import { currentSettings } from "@/lib/settings/settingsStore";
import { stringsNow } from "@/lib/useStrings";

/** The first exercise is played in a sheet over the Learn tab. */
export const useTour = create(() => ({ isOpen: false }));

export const closeTour = (): void => useTour.setState({ isOpen: false });

/** It selects only the ids, so that a passed step draws no list again. */
function useIsAmong(counts: (record?: ExerciseProgress) => boolean): (id: string) => boolean {
  const ids = useStore(
    exerciseProgress,
    useShallow(({ records }) => Object.keys(records).filter((id) => counts(records[id]))),
  );
  return (id) => ids.includes(id);
}

export const useIsDone = (): ((id: string) => boolean) =>
  useIsAmong((record) => record?.done === true);

export const useIsBegun = (): ((id: string) => boolean) => useIsAmong(() => true);

/** Either way, the guide has no step to come back to. */
export const setDone = (id: string, done: boolean): void =>
  exerciseProgress.update(id, ({ exerciseId }) => ({ exerciseId, done }));

const lessonOf = ({ id }: Exercise): Lesson => ({ kind: "exercise", taskId: id });

function draftOf({ title, start, code }: Exercise): Draft {
  const { language } = currentSettings();
  return { name: title[language], circuit: buildCircuit(start), code: code[language] };
}

/** Goes on where the learner left it. */
export async function openExercise(id: string): Promise<void> {
  const exercise = exerciseById(id);
  useTour.setState({ isOpen: !exercise });
  if (exercise) {
    // Having a record is what marks it as begun.
    exerciseProgress.update(id, (record) => record);
    await projectActions.openLesson(lessonOf(exercise), draftOf(exercise));
  }
  router.navigate(exercise ? "/workbench" : "/learn");
}

/** A fresh project takes the place of the earlier one, which a notice offers to bring back. */
async function startAfresh(exercise: Exercise): Promise<void> {
  const progress = exerciseProgress.getState().records[exercise.id];
  await projectActions.openLesson(lessonOf(exercise), draftOf(exercise));
  const earlier = projectStore.getState().project;
  if (earlier.kind !== "exercise" || earlier.taskId !== exercise.id) return;
  projectActions.create(draftOf(exercise), lessonOf(exercise));
  const fresh = projectStore.getState().project;
  projectActions.remove(earlier.id);
  const bringBack = async (): Promise<void> => {
    projectActions.putBack(earlier);
    await projectActions.open(earlier.id);
    exerciseProgress.update(exercise.id, (record) => progress ?? record);
    await projectActions.remove(fresh.id);
  };
  const t = stringsNow(learnStrings);
  notify({ text: t("restarted"), action: { label: t("bringBack"), onPress: bringBack } });
}

export async function repeatExercise(id: string): Promise<void> {
  const exercise = exerciseById(id);
  if (exercise) await startAfresh(exercise);
  setDone(id, false);
  await openExercise(id);
}
