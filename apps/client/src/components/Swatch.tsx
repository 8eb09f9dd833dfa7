import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTheme } from "@/lib/theme/useTheme";

interface Props {
  label: string;
  colour: string;
  edge?: string;
  chosen: boolean;
  onPress: () => void;
}

/** One colour of a radio group. */
export function Swatch({ label, colour, edge, chosen, onPress }: Props): ReactNode {
  const { gray } = useTheme();
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      className={`active:bg-gray-5 h-11 w-11 items-center justify-center rounded-lg border-2 ${chosen ? "border-accent-11 bg-accent-3" : "hover:bg-gray-3 border-transparent"}`}
      onPress={onPress}
    >
      <View
        className="h-7 w-7 rounded-full border-2"
        style={{ backgroundColor: colour, borderColor: edge ?? gray[9] }}
      />
    </Pressable>
  );
}
