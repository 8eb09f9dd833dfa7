import { type ReactNode, useCallback, useEffect, useMemo } from "react";
import { Platform, View } from "react-native";
import { useStore } from "zustand";
import { CodeField } from "@/features/code/components/CodeField";
import { CodeScroller } from "@/features/code/components/CodeScroller";
import { Gutter, gutterWidthFor } from "@/features/code/components/Gutter";
import { columnsOf, placeOf } from "@/features/code/editing";
import type { Editing, Selection } from "@/features/code/hooks/useEditing";
import type { Viewport } from "@/features/code/hooks/useViewport";
import { type Mark, type Marks, NO_MARKS } from "@/features/code/marks";

/** Room after the longest line, for the next letters. */
const SPARE_COLUMNS = 4;

const BANDS: Record<Mark, string> = {
  error: "bg-status-error/10",
  warning: "bg-accent-2",
  current: "bg-accent-3",
  pin: "bg-gray-3",
};

interface Props {
  editing: Editing;
  viewport: Viewport;
  testID: string;
  marks?: Marks;
  breakpoints?: readonly number[];
  onToggleBreakpoint?(line: number): void;
  /** Laid over the code, and scrolled with it. */
  children?: ReactNode;
}

/** The gutter and the code, scrolling together. Only the lines near the view are drawn. */
export function CodeSurface({
  editing,
  viewport,
  testID,
  marks = NO_MARKS,
  breakpoints,
  onToggleBreakpoint,
  children,
}: Props): ReactNode {
  const { text, placed, isFocused, actions } = editing;
  const { store, metrics } = viewport;
  const { lineCount, columns } = useMemo(() => {
    const lines = text.split("\n");
    return {
      lineCount: lines.length,
      columns: lines.reduce((most, line) => Math.max(most, columnsOf(line)), 0),
    };
  }, [text]);
  const lastLine = Math.min(lineCount, useStore(store, viewport.lastLine));
  const firstLine = Math.min(lastLine, useStore(store, viewport.firstLine));
  const height = useStore(store, (view) => view.height);

  const showCaret = useCallback(() => {
    const draft = actions.current();
    const { line, column } = placeOf(draft.text, draft.end);
    if (draft.start === draft.end) viewport.showCaret(line, column);
  }, [actions, viewport]);

  useEffect(() => {
    if (placed) showCaret();
  }, [placed, showCaret]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: only the keyboard's coming and going counts, which changes the height
  useEffect(() => {
    if (isFocused) showCaret();
  }, [height]);

  function onSelect(selection: Selection): void {
    actions.select(selection);
    // A browser follows the caret by itself.
    if (isFocused && Platform.OS !== "web") showCaret();
  }

  return (
    <CodeScroller
      viewport={viewport}
      gutter={
        <Gutter
          {...{ firstLine, lastLine, marks, breakpoints, metrics }}
          onPress={onToggleBreakpoint}
        />
      }
      gutterWidth={gutterWidthFor(lineCount, metrics)}
      width={metrics.leftOf(columns + SPARE_COLUMNS)}
      height={metrics.topOf(lineCount + 2)}
    >
      {[...marks].map(([line, mark]) => (
        <View
          key={line}
          testID={`${mark}-line:${line}`}
          className={`absolute right-0 left-0 ${BANDS[mark]}`}
          style={{ top: metrics.topOf(line), height: metrics.lineHeight }}
        />
      ))}
      <CodeField
        {...{ editing, metrics, firstLine, lastLine, testID, onSelect }}
        onBreakpointKey={
          onToggleBreakpoint &&
          (() => onToggleBreakpoint(placeOf(text, actions.current().end).line))
        }
      />
      {children}
    </CodeScroller>
  );
}
