import type { ReactNode } from "react";
import { View } from "react-native";
import { CodeSurface } from "@/features/code/components/CodeSurface";
import { SymbolRow } from "@/features/code/components/SymbolRow";
import { useEditing } from "@/features/code/hooks/useEditing";
import { useViewport } from "@/features/code/hooks/useViewport";
import { typesByTouch } from "@/lib/keyboard";

interface Props {
  code: string;
  onChange(code: string): void;
  /** A longer sketch scrolls. */
  maxLines: number;
  testID: string;
}

/** The editor without the simulation, as a box in a page. */
export function CodeEditor({ code, onChange, maxLines, testID }: Props): ReactNode {
  const editing = useEditing(code, onChange);
  const viewport = useViewport();
  const lines = Math.min(maxLines, code.split("\n").length);
  return (
    <View
      className={`overflow-hidden rounded-lg border ${editing.isFocused ? "border-accent-8" : "border-gray-9"}`}
    >
      <View style={{ height: viewport.metrics.topOf(lines + 2) }}>
        <CodeSurface editing={editing} viewport={viewport} testID={testID} />
      </View>
      {editing.isFocused && typesByTouch() && <SymbolRow actions={editing.actions} />}
    </View>
  );
}
