import type { Variable } from "@uno/simulator/snapshot";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import { memo, type ReactNode, useDeferredValue, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";
import { simulationStrings } from "@/features/simulation/strings";
import { useFormFactor } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

/** How much stays in view before a variable that is scrolled to. */
const PEEK = 64;
/** More than fit in view. Any others follow without holding up the step. */
const DRAWN_FIRST = 16;

interface ChipProps extends Variable {
  onLayout?: (event: LayoutChangeEvent) => void;
}

const Chip = memo(function Chip({ name, type, value, changed, onLayout }: ChipProps): ReactNode {
  const t = useStrings(simulationStrings);
  const look = changed ? "border-accent-7 bg-accent-3" : "border-gray-6 bg-gray-2";
  return (
    <View
      role="listitem"
      onLayout={onLayout}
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

/** Its height is fixed, so that the circuit above it does not jump at each step. */
export function Variables(): ReactNode {
  const t = useStrings(simulationStrings);
  const variables = useSnapshot((snapshot) => snapshot.variables);
  const drawn = useDeferredValue(Number.POSITIVE_INFINITY, DRAWN_FIRST);
  const isOneRow = useFormFactor() !== "desktop";
  const scroller = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroller.current?.scrollTo(isOneRow ? { x: layout.x - PEEK } : { y: layout.y - PEEK / 2 });
  const firstChanged = variables.findIndex(({ changed }) => changed);
  return (
    <View className={isOneRow ? "h-8" : "h-[68px]"}>
      {variables.length === 0 ? (
        <Text variant="caption" tone="muted">
          {t("noVariables")}
        </Text>
      ) : (
        <ScrollView ref={scroller} horizontal={isOneRow} tabIndex={0}>
          <View
            role="list"
            aria-label={t("variables")}
            className={`flex-row items-start gap-1 ${isOneRow ? "flex-nowrap" : "flex-wrap"}`}
          >
            {variables.slice(0, drawn).map((variable, index) => (
              <Chip
                // The first that changed is mounted anew, so that it reports its place.
                // biome-ignore lint/suspicious/noArrayIndexKey: a local may have the name of a global
                key={`${index} ${index === firstChanged}`}
                {...variable}
                onLayout={index === firstChanged ? reveal : undefined}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
