import { controlLabel } from "@uno/content/components/catalogue";
import type { Setting } from "@uno/simulator/parts/definition";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Swatch } from "@/components/Swatch";
import { changeSetting } from "@/features/canvas/actions";
import { ResistanceField } from "@/features/canvas/components/ResistanceField";
import type { ScenePart } from "@/features/geometry/scene";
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

  const labelOf = (id: string): string => controlLabel(part.defId, id, language);
  return (
    <View role="radiogroup" aria-label={labelOf(setting.id)} className="flex-row flex-wrap gap-1">
      {setting.options.map((option) => (
        <Swatch
          key={option}
          label={labelOf(`${setting.id}.${option}`)}
          colour={SWATCHES[option] ?? option}
          chosen={option === value}
          onPress={() => change(option)}
        />
      ))}
    </View>
  );
}
