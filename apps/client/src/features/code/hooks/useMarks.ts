import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useCanvas } from "@/features/canvas/stores/canvasStore";
import type { Viewport } from "@/features/code/hooks/useViewport";
import type { Mark, Marks } from "@/features/code/marks";
import type { Problem } from "@/features/code/problems";
import { useSimulation, useSnapshot } from "@/features/simulation/stores/simulationStore";

/** The lines that stand out. The running line and a selected pin's lines are also brought into view. */
export function useMarks(problems: Problem[], viewport: Viewport, isTyping: boolean): Marks {
  const currentLine = useSnapshot((snapshot) => snapshot.currentLine);
  const haltedLine = useSnapshot((snapshot) => snapshot.halted?.line);
  // At full speed the line jumps about too fast to follow, and nothing may pull the view from a typist.
  const follows = useSimulation(
    ({ snapshot, slowMotion }) => snapshot.status === "paused" || (slowMotion && !isTyping),
  );
  const height = useStore(viewport.store, (view) => view.height);
  const pin = useCanvas(({ selection }) => (selection?.kind === "pin" ? selection.ref : null));
  const pinLines = useSnapshot(
    useShallow(({ linePins }) =>
      pin
        ? Object.keys(linePins)
            .map(Number)
            .filter((line) => linePins[line].includes(pin))
        : [],
    ),
  );

  useEffect(() => {
    if (follows && currentLine && height > 0) viewport.showLine(currentLine);
  }, [follows, currentLine, height, viewport]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: only choosing a pin scrolls, not its lines changing as the sketch runs
  useEffect(() => {
    if (pinLines.length > 0 && !pinLines.some(viewport.isInView)) viewport.showLine(pinLines[0]);
  }, [pin]);

  return useMemo(() => {
    const marks = new Map<number, Mark>();
    for (const { line, severity } of problems) if (!marks.has(line)) marks.set(line, severity);
    for (const line of pinLines) if (marks.get(line) !== "error") marks.set(line, "pin");
    if (currentLine) marks.set(currentLine, "current");
    if (haltedLine) marks.set(haltedLine, "error");
    return marks;
  }, [problems, pinLines, currentLine, haltedLine]);
}
