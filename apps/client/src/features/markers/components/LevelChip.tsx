import type { PinRef } from "@uno/circuit/model";
import { printedName } from "@uno/circuit/pin-name";
import { board } from "@uno/simulator/parts/basics/board";
import { memo, type ReactNode } from "react";
import { Pressable } from "react-native";
import { Text } from "@/components/Text";
import { LevelIcon } from "@/features/markers/components/LevelGlyph";
import { describeLevel } from "@/features/markers/describeLevel";
import { markerStrings } from "@/features/markers/strings";
import { readablePin } from "@/features/simulation/stores/simulationStore";
import { asText, Live } from "@/lib/live/Live";
import { mapped } from "@/lib/live/signal";
import { useSignalProps } from "@/lib/live/useSignalProps";
import { useLanguage } from "@/lib/useStrings";

/** Compact leaves out the level's word where the glyph says it all. Bare is the glyph alone. */
export type ChipSize = "worded" | "compact" | "bare";

interface Props {
  /** One of the board's. */
  pin: PinRef;
  size: ChipSize;
  onPress?: (pin: PinRef) => void;
}

function Face({ pin, size }: Props): ReactNode {
  const language = useLanguage();
  const name = printedName(board.shape, pin);
  const compact = size === "compact";
  const text = mapped(readablePin(pin), (view) => {
    const level = describeLevel(view, language);
    const isNumber = view?.level === "analog" || view?.level === "pwm";
    const isWorded = isNumber || (!compact && view !== undefined);
    return isWorded ? `${name}: ${compact ? level.replace("PWM ", "") : level}` : name;
  });
  return (
    <>
      <LevelIcon view={readablePin(pin)} />
      {size !== "bare" && (
        <Live
          as={Text}
          value={text}
          draw={asText}
          variant="label"
          selectable={false}
          numberOfLines={1}
        />
      )}
    </>
  );
}

/** A pin's live level, as high as a line of code. Only its face redraws when the pin changes. */
export const LevelChip = memo(function LevelChip({ pin, size, onPress }: Props): ReactNode {
  const language = useLanguage();
  const title = markerStrings(language)("pin", { name: printedName(board.shape, pin) });
  const spoken = useSignalProps(readablePin(pin), (view) => ({
    "aria-label": `${title}: ${describeLevel(view, language)}`,
  }));
  return (
    <Pressable
      role="button"
      {...spoken}
      testID={`chip:${pin}`}
      hitSlop={12}
      onPress={() => onPress?.(pin)}
      className={`hover:bg-gray-3 active:bg-gray-5 h-5 flex-row items-center gap-1 rounded-full ${size === "bare" ? "" : "border-gray-6 bg-gray-2 border pr-1.5 pl-0.5"}`}
    >
      <Face pin={pin} size={size} />
    </Pressable>
  );
});
