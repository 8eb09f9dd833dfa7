import { StyleSheet, type TextInputProps } from "react-native";
import { type CodeMetrics, PADDING } from "@/features/code/hooks/useCodeMetrics";
import type { Editing, Selection } from "@/features/code/hooks/useEditing";
import { codeStrings } from "@/features/code/strings";
import { useTheme } from "@/lib/theme/useTheme";
import { useStrings } from "@/lib/useStrings";

export interface CodeFieldProps {
  editing: Editing;
  metrics: CodeMetrics;
  /** Only these lines need their colours. */
  firstLine: number;
  lastLine: number;
  testID: string;
  onSelect(selection: Selection): void;
  /** F9, for those who cannot reach the gutter. */
  onBreakpointKey?(): void;
}

/** What the text field is told on every platform. Above all, to leave the code as it is typed. */
export function useFieldProps({
  editing: { actions },
  metrics,
  testID,
  onSelect,
}: CodeFieldProps): TextInputProps {
  const t = useStrings(codeStrings);
  const { gray } = useTheme();
  return {
    testID,
    "aria-label": t("sketch"),
    placeholder: t("placeholder"),
    placeholderTextColor: gray[10],
    multiline: true,
    autoCapitalize: "none",
    autoComplete: "off",
    autoCorrect: false,
    spellCheck: false,
    style: [
      StyleSheet.absoluteFill,
      metrics.font,
      { color: gray[12], padding: PADDING, paddingTop: PADDING },
    ],
    onFocus: () => actions.setFocused(true),
    onBlur: () => actions.setFocused(false),
    onSelectionChange: ({ nativeEvent }) => onSelect(nativeEvent.selection),
  };
}
