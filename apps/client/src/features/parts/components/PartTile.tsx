import type { ComponentEntry } from "@uno/content/components/entry";
import type { ReactNode } from "react";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { Text } from "@/components/Text";
import { PartPicture } from "@/features/parts/components/PartPicture";
import { useLanguage } from "@/lib/useStrings";

/** The longest German names are wider than a tile, and all end in "sensor". */
const withBreak = (name: string): string => name.replace(/(\S{11,})(sensor)/, "$1\u00ad$2");

interface Props {
  entry: ComponentEntry;
  width: number;
  testID?: string;
  onPick: (defId: string) => void;
}

export const PartTile = memo(function PartTile({ entry, width, testID, onPick }: Props): ReactNode {
  const name = entry.name[useLanguage()];
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPick(entry.id)}
      className="border-gray-6 bg-gray-1 hover:bg-gray-3 active:bg-gray-5 grow items-center gap-1 rounded-xl border px-1 py-2"
      style={{ width }}
    >
      <View aria-hidden>
        <PartPicture
          defId={entry.id}
          view={entry.atWork}
          width={width - 20}
          height={Math.round(width * 0.62)}
        />
      </View>
      <Text variant="caption" selectable={false} className="max-w-full text-center">
        {withBreak(name)}
      </Text>
    </Pressable>
  );
});
