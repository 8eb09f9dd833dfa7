import type { Snapshot } from "@uno/simulator/snapshot";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Path, Polyline } from "react-native-svg";
import { Text, type Tone } from "@/components/Text";
import type { Size } from "@/features/geometry/rect";
import { pointList } from "@/features/parts/kit/paths";
import { type Plot, plotOf } from "@/features/serial/plot";
import { serialStrings } from "@/features/serial/strings";
import { readableSignal, snapshotSignal } from "@/features/simulation/stores/simulationStore";
import { LAID_OUT_APART } from "@/lib/live/apart";
import { asText, Live } from "@/lib/live/Live";
import { mapped } from "@/lib/live/signal";
import { useSignal } from "@/lib/live/useSignal";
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

const plots = new WeakMap<string[], Plot>();

function plotIn({ serialLog, serialOpen }: Snapshot): Plot {
  // Half of a number would make the curve twitch.
  const plot = plots.get(serialLog) ?? plotOf(serialOpen ? serialLog.slice(0, -1) : serialLog);
  plots.set(serialLog, plot);
  return plot;
}

const PLOT = snapshotSignal(plotIn);

function keyOf({ series }: Plot, index: number): string {
  if (!series[index]) return "";
  const { name, points } = series[index];
  return `${STROKES[index].sample} ${name}${name && " "}${points[points.length - 1][1]}  `;
}

function curveOf(
  { series, steps, min, max }: Plot,
  index: number,
  { width, height }: Size,
): string {
  const corners = (series[index]?.points ?? []).map(([row, value]) => ({
    x: (row / steps) * width,
    y: MARGIN + ((max - value) / (max - min)) * (height - 2 * MARGIN),
  }));
  // The last corner comes twice, so that a single value is a dot.
  return pointList([...corners, ...corners.slice(-1)]);
}

function Curves({ count }: { count: number }): ReactNode {
  const { gray, status } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { width, height } = size;
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width={width} height={height} style={{ position: "absolute" }}>
        <Path
          d={[MARGIN, height / 2, height - MARGIN].map((y) => `M0 ${y}H${width}`).join("")}
          stroke={gray[5]}
        />
        {STROKES.slice(0, count).map(({ tone, dashes }, index) => (
          <Live
            key={tone}
            as={Polyline}
            value={PLOT}
            draw={(plot) => ({ points: curveOf(plot, index, size) })}
            fill="none"
            stroke={status[tone]}
            strokeDasharray={dashes}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

/** It renders again only for a new scale or curve. The curves and their last values follow signals. */
export function Plotter(): ReactNode {
  const t = useStrings(serialStrings);
  const count = useSignal(mapped(PLOT, (plot) => plot.series.length));
  const min = useSignal(mapped(PLOT, (plot) => plot.min));
  const max = useSignal(mapped(PLOT, (plot) => plot.max));
  if (count === 0) {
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
      className="absolute inset-0 gap-1 px-2 py-1"
      style={LAID_OUT_APART}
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
        <Curves count={count} />
      </View>
      <Text variant="label" numberOfLines={1}>
        {STROKES.slice(0, count).map(({ tone }, index) => (
          <Live
            key={tone}
            as={Text}
            value={readableSignal((snapshot) => keyOf(plotIn(snapshot), index))}
            draw={asText}
            variant="label"
            tone={tone}
          />
        ))}
      </Text>
    </View>
  );
}
