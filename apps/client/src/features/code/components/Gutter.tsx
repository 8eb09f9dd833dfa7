import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { PauseCircleIcon } from "phosphor-react-native/src/icons/PauseCircle";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { memo, type ReactNode } from "react";
import { Pressable, Text, View } from "react-native";
import type { Glyph } from "@/components/Icon";
import type { CodeMetrics } from "@/features/code/hooks/useCodeMetrics";
import type { Mark, Marks } from "@/features/code/marks";
import { codeStrings } from "@/features/code/strings";
import type { Palette } from "@/lib/theme/palettes";
import { useTheme } from "@/lib/theme/useTheme";
import { useStrings } from "@/lib/useStrings";

const SIGN_SIZE = 16;
const MARGINS = 12;
const NUMBER_SCALE = 0.85;

function lookOf(
  { gray, accent, status, level }: Palette,
  mark?: Mark,
): { ground?: string; ink: string; sign?: Glyph } {
  if (mark === "error") return { ground: level.high, ink: level.contrast, sign: XCircleIcon };
  if (mark === "current") return { ground: accent[9], ink: accent.contrast, sign: CaretRightIcon };
  if (mark === "warning") return { ground: accent[3], ink: status.warning, sign: WarningIcon };
  return mark === "pin" ? { ground: gray[5], ink: gray[12] } : { ink: gray[10] };
}

interface RowProps {
  line: number;
  mark?: Mark;
  hasBreakpoint: boolean;
  metrics: CodeMetrics;
  onPress?(line: number): void;
}

const GutterRow = memo(function GutterRow({
  line,
  mark,
  hasBreakpoint,
  metrics,
  onPress,
}: RowProps): ReactNode {
  const t = useStrings(codeStrings);
  const theme = useTheme();
  const { ground, ink, sign } = lookOf(theme, mark);
  const Sign = hasBreakpoint ? PauseCircleIcon : sign;
  const { font, lineHeight, topOf } = metrics;
  return (
    <Pressable
      testID={`gutter:${line}`}
      {...(onPress
        ? { role: "switch", "aria-label": t("breakpoint", { line }), "aria-checked": hasBreakpoint }
        : { "aria-hidden": true })}
      tabIndex={-1}
      disabled={!onPress}
      onPress={() => onPress?.(line)}
      className="hover:bg-gray-4 active:bg-gray-5 absolute right-0 left-0 flex-row items-center justify-between pr-1.5 pl-0.5"
      style={[
        { top: topOf(line), height: lineHeight },
        ground ? { backgroundColor: ground } : null,
      ]}
    >
      <View>
        {Sign && <Sign size={SIGN_SIZE} weight="fill" color={ground ? ink : theme.code.keyword} />}
      </View>
      <Text
        selectable={false}
        allowFontScaling={false}
        style={[font, { color: ink, fontSize: (font.fontSize ?? 0) * NUMBER_SCALE }]}
      >
        {line}
      </Text>
    </Pressable>
  );
});

export function gutterWidthFor(lineCount: number, { columnWidth }: CodeMetrics): number {
  const digits = Math.max(2, String(lineCount).length);
  return Math.ceil(SIGN_SIZE + digits * columnWidth * NUMBER_SCALE + MARGINS);
}

interface Props {
  firstLine: number;
  lastLine: number;
  marks: Marks;
  breakpoints?: readonly number[];
  metrics: CodeMetrics;
  onPress?(line: number): void;
}

export function Gutter({
  firstLine,
  lastLine,
  marks,
  breakpoints = [],
  metrics,
  onPress,
}: Props): ReactNode {
  const lines = Array.from({ length: lastLine - firstLine + 1 }, (_, index) => firstLine + index);
  return (
    <View className="border-gray-6 bg-gray-2 flex-1 border-r">
      {lines.map((line) => (
        <GutterRow
          key={line}
          line={line}
          mark={marks.get(line)}
          hasBreakpoint={breakpoints.includes(line)}
          metrics={metrics}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
