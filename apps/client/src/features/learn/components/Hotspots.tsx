import type { LegendEntry } from "@uno/content/legend/entry";
import { BOARD_PARTS } from "@uno/content/legend/parts";
import type { ReactNode } from "react";
import { Pressable, View, type ViewStyle } from "react-native";
import { type Figure, type Mark, markOf } from "@/features/legend/figures";
import { useLanguage } from "@/lib/useStrings";

const FINGER = 44;

function styleOf({ x, y, width, height, turn }: Mark, least = 0): ViewStyle {
  const size = { width: Math.max(width, least), height: Math.max(height, least) };
  return {
    position: "absolute",
    left: x + (width - size.width) / 2,
    top: y + (height - size.height) / 2,
    ...size,
    transform: [{ rotate: `${turn}deg` }],
  };
}

interface Props {
  figure: Figure;
  onPick(part: LegendEntry): void;
}

/** Parts lie closer than a finger is wide, so a tap on a part wins over a tap near another. */
export function Hotspots({ figure, onPick }: Props): ReactNode {
  const language = useLanguage();
  const spots = BOARD_PARTS.flatMap((part) =>
    part.spots.map((spot) => ({ part, spot, mark: markOf(figure, spot) })),
  );
  return (
    <>
      {spots.map(({ part, spot, mark }) => (
        <Pressable
          key={spot}
          aria-hidden
          tabIndex={-1}
          style={styleOf(mark, FINGER)}
          onPress={() => onPick(part)}
        />
      ))}
      {spots.map(({ part, spot, mark }) => (
        <Pressable
          key={spot}
          testID={`hotspot:${spot}`}
          role="button"
          aria-label={part.name[language]}
          className="items-center justify-center rounded hover:bg-white/30 active:bg-white/50"
          style={styleOf(mark)}
          onPress={() => onPick(part)}
        >
          <View
            pointerEvents="none"
            className="border-accent-contrast h-[18px] w-[18px] rounded-full border"
          >
            <View className="border-accent-9 flex-1 rounded-full border-[3px]" />
          </View>
        </Pressable>
      ))}
    </>
  );
}
