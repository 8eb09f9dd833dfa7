import { partName } from "@uno/content/components/catalogue";
import type { Control } from "@uno/simulator/parts/definition";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { PanelControl } from "@/features/controls/components/PanelControl";
import type { ScenePart } from "@/features/geometry/scene";
import { useLanguage } from "@/lib/useStrings";

/** Those that have no place on the drawing, such as the temperature around a sensor, or need words or more room. */
const panelControlsOf = ({ definition }: ScenePart): Control[] =>
  (definition.controls ?? []).filter(({ area, labelled, keycap }) => !area || labelled || keycap);

export const needsPanel = (item: ScenePart): boolean => panelControlsOf(item).length > 0;

/** By uid, what tells a sensor from others of its kind. The only one of a kind has no number. */
export function trayNumbers(items: ScenePart[]): Map<string, number> {
  const counts = new Map<string, number>();
  const numbers = new Map<string, number>();
  for (const { part } of items.filter(needsPanel)) {
    const number = (counts.get(part.defId) ?? 0) + 1;
    counts.set(part.defId, number);
    numbers.set(part.uid, number);
  }
  for (const { part } of items) if (counts.get(part.defId) === 1) numbers.delete(part.uid);
  return numbers;
}

export function PanelControls({ item }: { item: ScenePart }): ReactNode {
  const controls = panelControlsOf(item);
  const gap = controls.some(({ keycap }) => keycap) ? "gap-x-1.5" : "gap-x-4";
  return (
    <View className={`flex-row flex-wrap items-center ${gap}`}>
      {controls.map((control) => (
        <PanelControl key={control.id} handle={{ part: item.part, control }} />
      ))}
    </View>
  );
}

/** While a sketch runs, every sensor's controls are at hand without a tap. */
export function ControlTray({ items }: { items: ScenePart[] }): ReactNode {
  const language = useLanguage();
  const numbers = trayNumbers(items);
  return (
    <View className="flex-row flex-wrap gap-x-6 px-3">
      {items.map((item) => {
        const name = partName(item.part.defId, language, numbers.get(item.part.uid));
        return (
          <View
            key={item.part.uid}
            role="group"
            aria-label={name}
            className="shrink grow basis-80 pt-2"
          >
            <Text variant="strong">{name}</Text>
            <PanelControls item={item} />
          </View>
        );
      })}
    </View>
  );
}
