import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/Text";
import { StepBar } from "@/features/learn/components/StepBar";
import { learnStrings } from "@/features/learn/strings";
import { useIsSideways } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

/** Two lines of instruction and two of reason. */
const WORDS_HEIGHT = 82;

interface Props {
  count: { done: number; total: number };
  text: string;
  reason: string;
  leading?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

/** Above the canvas it has one height whatever it says, so that no pin moves between two taps. */
export function GuideFrame({ count, text, reason, leading, children }: Props): ReactNode {
  const t = useStrings(learnStrings);
  const { fontScale } = useWindowDimensions();
  const size = useIsSideways() ? { paddingVertical: 4 } : { height: WORDS_HEIGHT * fontScale };
  return (
    <View
      testID="exercise-guide"
      role="region"
      aria-label={t("guide")}
      className="border-accent-6 bg-accent-2 shrink border-b px-3 pt-1.5 pb-0.5"
    >
      <StepBar {...count} />
      <View className="min-h-16 shrink flex-row items-center gap-2" style={size}>
        {leading}
        <ScrollView className="max-h-full flex-1" aria-live="polite">
          <Text variant="strong" testID="guide-text">
            {text}
          </Text>
          <Text variant="caption" tone="muted" testID="guide-reason">
            {reason}
          </Text>
        </ScrollView>
        {children}
      </View>
    </View>
  );
}
