import type { Exercise, Scene } from "@uno/content/tutorial/exercise";
import { advance, BEGINNING, isFinished, type Progress } from "@uno/content/tutorial/guide";
import { useEffect } from "react";
import { create } from "zustand";
import { setDone } from "@/features/learn/stores/courseStore";
import { projectStore, useProject } from "@/features/projects/stores/projectStore";
import { simulationStore } from "@/features/simulation/stores/simulationStore";
import { usePanels } from "@/features/workbench/stores/panelStore";

/** By project id. After a restart of the app, the steps catch up with the saved circuit and code. */
const useProgressByProject = create<Record<string, Progress | undefined>>(() => ({}));

function sceneNow(): Scene {
  const { circuit, code } = projectStore.getState().project;
  const { snapshot, diagnostics } = simulationStore.getState();
  const mistakes = diagnostics?.code === code ? diagnostics.errors.length : null;
  return { circuit, code, snapshot, mistakes, isTyping: usePanels.getState().isTyping };
}

/** Watches the workbench, passes each step that it sees done, and ticks the exercise at the end. */
export function useProgress(exercise: Exercise): Progress {
  const id = useProject(({ project }) => project.id);
  useEffect(() => {
    let isOver = false;
    const look = (): void => {
      if (isOver || projectStore.getState().project.id !== id) return;
      const before = useProgressByProject.getState()[id] ?? BEGINNING;
      const after = advance(exercise, before, sceneNow());
      if (after === before) return;
      isOver = isFinished(exercise, after);
      if (isOver) setDone(exercise.id, true);
      useProgressByProject.setState({ [id]: isOver ? undefined : after });
    };
    const stops = [projectStore, simulationStore, usePanels].map((store) => store.subscribe(look));
    look();
    return () => {
      for (const stop of stops) stop();
    };
  }, [exercise, id]);
  return useProgressByProject((all) => all[id] ?? BEGINNING);
}
