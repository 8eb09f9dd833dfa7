import { useCallback, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import type { Viewport } from "@/features/code/hooks/useViewport";
import { type Problem, problemsOf } from "@/features/code/problems";
import { useSimulation } from "@/features/simulation/stores/simulationStore";

interface Problems {
  problems: Problem[];
  openIndex: number;
  isListOpen: boolean;
  open(index: number): void;
  toggleList(): void;
}

/** What the last Check found. A new Check opens the list at its first problem, and scrolls there. */
export function useProblems(viewport: Viewport, isTyping: boolean): Problems {
  const diagnostics = useSimulation((state) => state.diagnostics);
  const checks = useSimulation((state) => state.checks);
  const problems = useMemo(() => problemsOf(diagnostics), [diagnostics]);
  const [chosen, setChosen] = useState({ checks, index: 0 });
  const [foldedAt, setFoldedAt] = useState<number | null>(null);
  const height = useStore(viewport.store, (view) => view.height);
  const openIndex = chosen.checks === checks && chosen.index < problems.length ? chosen.index : 0;
  const line = problems[openIndex]?.line;

  // biome-ignore lint/correctness/useExhaustiveDependencies: a Check or a tap scrolls, but not the list following the typing
  useEffect(() => {
    if (line && height > 0) viewport.showLine(line);
  }, [checks, chosen]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: the list itself takes room from the code, which may hide the line again
  useEffect(() => {
    if (line && height > 0 && !isTyping && foldedAt !== checks) viewport.showLine(line);
  }, [height]);

  return {
    problems,
    openIndex,
    isListOpen: foldedAt !== checks,
    open: useCallback((index) => setChosen({ checks, index }), [checks]),
    toggleList: useCallback(() => setFoldedAt((at) => (at === checks ? null : checks)), [checks]),
  };
}
