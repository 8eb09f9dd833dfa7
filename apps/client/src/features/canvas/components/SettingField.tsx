import { controlLabel } from "@uno/content/components/catalogue";
import type { Setting } from "@uno/simulator/parts/definition";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Segmented } from "@/components/Segmented";
import { Swatch } from "@/components/Swatch";
import { changeSetting } from "@/features/canvas/actions";
import { ResistanceField } from "@/features/canvas/components/ResistanceField";
import type { ScenePart } from "@/features/canvas/geometry/scene";
import { LIGHT_COLOUR } from "@/features/parts/kit/materials";
import { useLanguage } from "@/lib/useStrings";

const SWATCHES: Record<string, string | undefined> = LIGHT_COLOUR;

export function SettingField({ item, setting }: { item: ScenePart; setting: Setting }): ReactNode {
  const language = useLanguage();
  const { part, definition } = item;
  const value = part.props[setting.id] ?? definition.defaultProps?.[setting.id];
  const change = (next: string | number): void => changeSetting(part.uid, setting.id, next);
  if (setting.kind === "resistance")
    return (
      <ResistanceField ohms={Number(value)} min={setting.min} max={setting.max} onChange={change} />
    );

  const label = controlLabel(part.defId, setting.id, language);
  const options = setting.options.map((option) => ({
    value: option,
    label: controlLabel(part.defId, `${setting.id}.${option}`, language),
  }));
  if (setting.kind === "choice")
    return <Segmented label={label} options={options} value={String(value)} onChange={change} />;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
      {options.map((option) => (
        <Swatch
          key={option.value}
          label={option.label}
          colour={SWATCHES[option.value] ?? option.value}
          chosen={option.value === value}
          onPress={() => change(option.value)}
        />
      ))}
    </View>
  );
}
