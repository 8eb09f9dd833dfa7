import type { PinRef } from "@uno/circuit/model";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { revealPins } from "@/features/canvas/actions";
import { select } from "@/features/canvas/stores/canvasStore";
import { CHIP_WIDTH, chipSizeFor } from "@/features/code/chipSize";
import { columnsOf, placeOf } from "@/features/code/editing";
import type { Editing } from "@/features/code/hooks/useEditing";
import type { Viewport } from "@/features/code/hooks/useViewport";
import { LevelChip } from "@/features/markers/components/LevelChip";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";
import { LAID_OUT_APART } from "@/lib/live/apart";

const MOST_CHIPS = 3;

function showPin(ref: PinRef): void {
  select({ kind: "pin", ref });
  revealPins([ref]);
}

/** Chips follow the end of their line. They may cover a comment but no code, so they shrink, and at last move into the indent. */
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
    const code = content.replace(/\s*\/\/.*/, "").trimEnd();
    const size = chipSizeFor(code, pins.length, x + width - metrics.leftOf(columnsOf(code)));
    const indent = metrics.leftOf(columnsOf(code) - columnsOf(code.trimStart()));
    const shown = size ? pins : pins.slice(0, Math.floor(indent / CHIP_WIDTH.bare));
    // On the line being typed, the text matters more.
    if (line === typedLine && lineEnd + CHIP_WIDTH.worded > width) return null;
    return (
      <View
        key={line}
        pointerEvents="box-none"
        className="absolute flex-row items-center gap-1"
        style={[
          { top: metrics.topOf(line), left: size ? x : 0, width, height: metrics.lineHeight },
          LAID_OUT_APART,
        ]}
      >
        <View style={{ width: size ? Math.max(0, lineEnd - 4) : 0, flexShrink: 1 }} />
        {shown.map((pin) => (
          <LevelChip key={pin} pin={pin} size={size ?? "bare"} onPress={showPin} />
        ))}
      </View>
    );
  });
}
