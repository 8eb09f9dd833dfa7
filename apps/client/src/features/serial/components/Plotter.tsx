import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { Text, type Tone } from "@/components/Text";
import { type Plot, plotOf, type Series } from "@/features/serial/plot";
import { serialStrings } from "@/features/serial/strings";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";
import { useTheme } from "@/lib/theme/useTheme";
import { useStrings } from "@/lib/useStrings";

/** Each curve has its own colour and its own dashes, and a sample of them for the key. */
const STROKES = [
  { tone: "warning", dashes: undefined, sample: "━━" },
  { tone: "success", dashes: "8 4", sample: "╍╍" },
  { tone: "info", dashes: "2 4", sample: "┅┅" },
  { tone: "error", dashes: "10 3 2 3", sample: "━╸" },
] as const satisfies { tone: Tone; dashes?: string; sample: string }[];
const MARGIN = 3;

function Curves({ plot }: { plot: Plot }): ReactNode {
  const { gray, status } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { series, steps, min, max } = plot;
  const yOf = (value: number) => MARGIN + ((max - value) / (max - min)) * (height - 2 * MARGIN);
  const pathOf = ({ points }: Series) =>
    points.map(([row, value]) => `${((row / steps) * width).toFixed(1)} ${yOf(value).toFixed(1)}`);
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width={width} height={height} style={{ position: "absolute" }}>
        {[min, (min + max) / 2, max].map((value, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: the three lines keep their places
          <Line key={index} x2={width} y1={yOf(value)} y2={yOf(value)} stroke={gray[5]} />
        ))}
        {series.map((curve, index) => (
          <Path
            key={STROKES[index].tone}
            d={`M${pathOf(curve).join("L")}h0`}
            fill="none"
            stroke={status[STROKES[index].tone]}
            strokeDasharray={STROKES[index].dashes}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

export function Plotter(): ReactNode {
  const t = useStrings(serialStrings);
  const lines = useSnapshot(({ serialLog }) => serialLog);
  const isOpen = useSnapshot(({ serialOpen }) => serialOpen);
  // Half of a number would make the curve twitch.
  const plot = plotOf(isOpen ? lines.slice(0, -1) : lines);
  const { series, min, max } = plot;
  if (series.length === 0) {
    return (
      <Text variant="caption" tone="muted" className="p-3">
        {t("plotEmpty")}
      </Text>
    );
  }
  return (
    <View
      testID="serial-plot"
      role="img"
      aria-label={t("plotOf", { min, max })}
      className="flex-1 gap-1 px-2 py-1"
    >
      <View className="flex-1 flex-row gap-1">
        <View className="min-w-7 items-end justify-between">
          <Text variant="label" tone="muted">
            {max}
          </Text>
          <Text variant="label" tone="muted">
            {min}
          </Text>
        </View>
        <Curves plot={plot} />
      </View>
      <Text variant="label" numberOfLines={1}>
        {series.map(({ name, points }, index) => (
          <Text key={STROKES[index].tone} variant="label" tone={STROKES[index].tone}>
            {`${STROKES[index].sample} ${name}${name && " "}${points[points.length - 1][1]}  `}
          </Text>
        ))}
      </Text>
    </View>
  );
}
