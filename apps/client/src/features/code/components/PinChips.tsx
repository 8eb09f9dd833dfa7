import type { PinRef } from "@uno/circuit/model";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { revealPins } from "@/features/canvas/actions";
import { select } from "@/features/canvas/stores/canvasStore";
import { columnsOf, placeOf } from "@/features/code/editing";
import type { Editing } from "@/features/code/hooks/useEditing";
import type { Viewport } from "@/features/code/hooks/useViewport";
import { LevelChip } from "@/features/markers/components/LevelChip";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";

const MOST_CHIPS = 3;
/** What a chip needs to spell its level out. */
const WORDED_WIDTH = 118;

function showPin(ref: PinRef): void {
  select({ kind: "pin", ref });
  revealPins([ref]);
}

/** Each chip follows the end of its line, or stays at the right edge while that is out of view. */
export function PinChips({
  editing,
  viewport,
}: {
  editing: Editing;
  viewport: Viewport;
}): ReactNode {
  const { text, placed, isFocused } = editing;
  const { store, metrics } = viewport;
  const linePins = useSnapshot((snapshot) => snapshot.linePins);
  const x = useStore(store, (view) => view.x);
  const width = useStore(store, (view) => view.width);
  const first = useStore(store, viewport.firstLine);
  const last = useStore(store, viewport.lastLine);
  const lines = useMemo(() => text.split("\n"), [text]);
  const typedLine = isFocused && placed ? placeOf(text, placed.end).line : 0;

  return lines.slice(first - 1, last).map((content, index) => {
    const line = first + index;
    const pins = linePins[line]?.slice(0, MOST_CHIPS);
    // The snapshot is a moment behind the typing, so its line may no longer hold a call.
    if (!pins || !content.includes("(")) return null;
    const lineEnd = metrics.leftOf(columnsOf(content.trimEnd()) + 1) - x;
    const codeEnd = metrics.leftOf(columnsOf(content.replace(/\s*\/\/.*/, ""))) - x;
    // On the line being typed, the text matters more.
    if (line === typedLine && lineEnd + WORDED_WIDTH > width) return null;
    return (
      <View
        key={line}
        pointerEvents="box-none"
        className="absolute flex-row items-center gap-1"
        style={{ top: metrics.topOf(line), left: x, width, height: metrics.lineHeight }}
      >
        <View style={{ width: Math.max(0, lineEnd - 4), flexShrink: 1 }} />
        {pins.map((pin) => (
          <LevelChip
            key={pin}
            pin={pin}
            compact={codeEnd + pins.length * WORDED_WIDTH > width}
            onPress={showPin}
          />
        ))}
      </View>
    );
  });
}
