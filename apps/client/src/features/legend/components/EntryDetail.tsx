import type { LegendEntry } from "@uno/content/legend/entry";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card } from "@/components/Card";
import { OpenOnWorkbench } from "@/components/OpenOnWorkbench";
import { Text } from "@/components/Text";
import { CodeView } from "@/features/code/components/CodeView";
import { BoardFigure } from "@/features/legend/components/BoardFigure";
import { legendStrings } from "@/features/legend/strings";
import { projectActions } from "@/features/projects/stores/projectStore";
import { useFormFactor } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

/** What the screen needs besides the picture. */
const ROOM_FOR_WORDS = 360;

export function EntryDetail({ entry }: { entry: LegendEntry }): ReactNode {
  const t = useStrings(legendStrings);
  const language = useLanguage();
  const wide = useFormFactor() === "desktop";
  const { height } = useWindowDimensions();
  const column = wide ? "flex-1" : "flex-none";
  const open = (): void =>
    projectActions.create({ name: entry.name[language], code: entry.example[language] });
  return (
    <Card testID="legend-detail" title={entry.name[language]}>
      <Text>{entry.text[language]}</Text>
      <View className={`gap-3 ${wide ? "flex-row" : "flex-col"}`}>
        <View className={column}>
          <BoardFigure
            key={entry.id}
            marked={entry.spots}
            first={entry.imageRef}
            maxHeight={Math.max(height - ROOM_FOR_WORDS, 200)}
            zooms
          />
        </View>
        <View className={`gap-3 ${column}`}>
          <Text variant="strong" role="heading" aria-level={3}>
            {t("example")}
          </Text>
          <CodeView code={entry.example[language]} />
          <OpenOnWorkbench prepare={open} />
        </View>
      </View>
    </Card>
  );
}
