import type { Variable } from "@uno/simulator/snapshot";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import { memo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";
import { simulationStrings } from "@/features/simulation/strings";
import { useStrings } from "@/lib/useStrings";

const Chip = memo(function Chip({ variable }: { variable: Variable }): ReactNode {
  const t = useStrings(simulationStrings);
  const { name, type, value, changed } = variable;
  const look = changed ? "border-accent-7 bg-accent-3" : "border-gray-6 bg-gray-2";
  return (
    <View
      role="listitem"
      aria-label={`${name} = ${value}${changed ? `, ${t("changed")}` : ""}`}
      className={`max-w-full flex-row items-center gap-1 rounded-lg border px-2 py-1 ${look}`}
    >
      {changed && <Icon glyph={SparkleIcon} size={14} tone="accent" weight="fill" />}
      <Text variant="caption" className="shrink">
        <Text variant="caption" tone="muted">
          {type}
        </Text>
        {` ${name} = ${value}`}
      </Text>
    </View>
  );
});

export function Variables(): ReactNode {
  const t = useStrings(simulationStrings);
  const variables = useSnapshot((snapshot) => snapshot.variables);
  if (variables.length === 0) {
    return (
      <Text variant="caption" tone="muted" className="py-[5px]">
        {t("noVariables")}
      </Text>
    );
  }
  return (
    <ScrollView className="max-h-[74px] grow-0 md:max-h-[106px]" tabIndex={0}>
      <View role="list" aria-label={t("variables")} className="flex-row flex-wrap gap-1">
        {variables.map((variable, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a local may have the name of a global
          <Chip key={index} variable={variable} />
        ))}
      </View>
    </ScrollView>
  );
}
