import type { ReactNode } from "react";
import { View } from "react-native";
import { CodeSurface } from "@/features/code/components/CodeSurface";
import { CodeToolbar } from "@/features/code/components/CodeToolbar";
import { PinChips } from "@/features/code/components/PinChips";
import { ProblemList } from "@/features/code/components/ProblemList";
import { SymbolRow } from "@/features/code/components/SymbolRow";
import { TypingHistory } from "@/features/code/history";
import { useClearOfKeyboard } from "@/features/code/hooks/useClearOfKeyboard";
import { useEditing } from "@/features/code/hooks/useEditing";
import { useMarks } from "@/features/code/hooks/useMarks";
import { useProblems } from "@/features/code/hooks/useProblems";
import { useViewport } from "@/features/code/hooks/useViewport";
import { projectActions, useProject } from "@/features/projects/stores/projectStore";
import { simulationActions, useSimulation } from "@/features/simulation/stores/simulationStore";
import { typesByTouch } from "@/lib/keyboard";

let kept = { opening: Number.NaN, history: new TypingHistory() };

/** Undo outlasts closing the panel, but not opening another project. */
function historyOf(opening: number): TypingHistory {
  if (kept.opening !== opening) kept = { opening, history: new TypingHistory() };
  return kept.history;
}

function SketchEditor({ history }: { history: TypingHistory }): ReactNode {
  const code = useProject(({ project }) => project.code);
  const breakpoints = useSimulation((state) => state.breakpoints);
  const editing = useEditing(code, projectActions.setCode, history);
  const { actions, isFocused } = editing;
  const viewport = useViewport();
  const { problems, openIndex, isListOpen, open, toggleList } = useProblems(viewport, isFocused);
  const marks = useMarks(problems, viewport, isFocused);
  const { ref, onLayout, covered } = useClearOfKeyboard(isFocused);

  return (
    <View ref={ref} onLayout={onLayout} className="flex-1" style={{ paddingBottom: covered }}>
      <CodeToolbar
        {...{ actions, isFocused, isListOpen }}
        canUndo={history.canUndo}
        canRedo={history.canRedo}
        onToggleList={toggleList}
      />
      <View className="flex-1">
        <CodeSurface
          {...{ editing, viewport, marks, breakpoints }}
          testID="code-input"
          onToggleBreakpoint={simulationActions.toggleBreakpoint}
        >
          <PinChips editing={editing} viewport={viewport} />
        </CodeSurface>
        {problems.length > 0 && isListOpen && (
          <ProblemList problems={problems} openIndex={openIndex} onOpen={open} />
        )}
      </View>
      {isFocused && typesByTouch() && <SymbolRow actions={actions} />}
    </View>
  );
}

export function CodePanel(): ReactNode {
  const opening = useProject((state) => state.opening);
  return <SketchEditor key={opening} history={historyOf(opening)} />;
}
