import { explain } from "@uno/content/messages/explain";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { memo, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { KeepsFocus } from "@/features/code/components/KeepsFocus";
import type { Problem } from "@/features/code/problems";
import { codeStrings } from "@/features/code/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

const SIGNS = { error: XCircleIcon, warning: WarningIcon };

function ProblemRow({
  problem,
  isOpen,
  onPress,
}: {
  problem: Problem;
  isOpen: boolean;
  onPress(): void;
}): ReactNode {
  const t = useStrings(codeStrings);
  const { message, hint } = explain(problem, useLanguage());
  const { severity, line } = problem;
  return (
    <Pressable
      role="button"
      testID="problem"
      aria-expanded={isOpen}
      onPress={onPress}
      className={`border-gray-5 hover:bg-gray-3 active:bg-gray-5 min-h-11 flex-row gap-2 border-b px-3 py-2.5 ${isOpen ? "bg-gray-1" : "bg-gray-2"}`}
    >
      <Icon glyph={SIGNS[severity]} tone={severity} weight="fill" />
      <View className="flex-1 gap-1">
        <Text numberOfLines={isOpen ? undefined : 1}>
          <Text variant="strong" tone={severity}>{`${t(severity, { line })}: `}</Text>
          {message}
        </Text>
        {isOpen && hint !== "" && <Text tone="muted">{hint}</Text>}
      </View>
    </Pressable>
  );
}

interface Props {
  problems: Problem[];
  /** The one that shows how to fix it. */
  openIndex: number;
  onOpen(index: number): void;
}

export const ProblemList = memo(function ProblemList({
  problems,
  openIndex,
  onOpen,
}: Props): ReactNode {
  return (
    <KeepsFocus className="border-gray-6 max-h-[48%] border-t">
      <ScrollView keyboardShouldPersistTaps="always">
        {problems.map((problem, index) => (
          <ProblemRow
            key={JSON.stringify(problem)}
            problem={problem}
            isOpen={index === openIndex}
            onPress={() => onOpen(index)}
          />
        ))}
      </ScrollView>
    </KeepsFocus>
  );
});
