import type { Exercise, Scene } from "@uno/content/tutorial/exercise";
import { advance, BEGINNING, isFinished, type Progress } from "@uno/content/tutorial/guide";
import { useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { setDone } from "@/features/learn/stores/courseStore";
import { usePanels } from "@/features/panels/stores/panelStore";
import type { ExerciseProgress } from "@/features/progress/progressRecords";
import { exerciseProgress } from "@/features/progress/stores/progressStore";
import { projectStore, useProject } from "@/features/projects/stores/projectStore";
import { simulationStore } from "@/features/simulation/stores/simulationStore";
import { stopAll } from "@/lib/stopAll";

/** A step that was saved for another project, or for a longer exercise, does not count. */
function progressIn(
  record: ExerciseProgress | undefined,
  exercise: Exercise,
  projectId: string,
): Progress {
  const step = record?.step;
  return step?.projectId === projectId && !isFinished(exercise, step) ? step : BEGINNING;
}

function sceneNow(): Scene {
  const { circuit, code } = projectStore.getState().project;
  const { snapshot, diagnostics } = simulationStore.getState();
  const mistakes = diagnostics?.code === code ? diagnostics.errors.length : null;
  return { circuit, code, snapshot, mistakes, isTyping: usePanels.getState().isTyping };
}

/** Watches the workbench, passes each step that it sees done, and ticks the exercise at the end. */
export function useProgress(exercise: Exercise): Progress | null {
  const projectId = useProject(({ project }) => project.id);
  const watch = useCallback(() => {
    const look = (): void => {
      const record = exerciseProgress.getState().records[exercise.id];
      if (record?.done || projectStore.getState().project.id !== projectId) return;
      const before = progressIn(record, exercise, projectId);
      const after = advance(exercise, before, sceneNow());
      if (after === before) return;
      if (isFinished(exercise, after)) setDone(exercise.id, true);
      else exerciseProgress.update(exercise.id, (it) => ({ ...it, step: { ...after, projectId } }));
    };
    const stops = [projectStore, simulationStore, usePanels, exerciseProgress].map((store) =>
      store.subscribe(look),
    );
    look();
    return stopAll(stops);
  }, [exercise, projectId]);
  useFocusEffect(watch);
  const record = useStore(exerciseProgress, ({ records }) => records[exercise.id]);
  const circuit = useProject(({ project }) => project.circuit);
  // The record lags behind a project that has just been opened, and advice needs a step still to do.
  return useMemo(() => {
    const progress = advance(exercise, progressIn(record, exercise, projectId), {
      ...sceneNow(),
      circuit,
    });
    return isFinished(exercise, progress) ? null : progress;
  }, [record, exercise, projectId, circuit]);
}
