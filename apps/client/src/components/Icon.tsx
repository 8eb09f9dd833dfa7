import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/components/Text";
import type { Palette } from "@/lib/theme/palettes";
import { useTheme } from "@/lib/theme/useTheme";

type Weight = "regular" | "bold" | "fill";

/** An icon from phosphor-react-native/src/icons. */
export type Glyph = ComponentType<{ size?: number; color?: string; weight?: Weight }>;

const colourOf = ({ gray, accent, status }: Palette, tone: Tone): string =>
  ({ normal: gray[12], muted: gray[11], accent: accent[11], onAccent: accent.contrast, ...status })[
    tone
  ];

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  weight?: Weight;
}

export function Icon({
  glyph: Shape,
  tone = "normal",
  size = 22,
  weight = "regular",
}: Props): ReactNode {
  return (
    <View aria-hidden>
      <Shape size={size} weight={weight} color={colourOf(useTheme(), tone)} />
    </View>
  );
}
