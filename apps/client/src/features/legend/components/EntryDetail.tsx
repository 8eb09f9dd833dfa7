import type { LegendEntry } from "@uno/content/legend/entry";
import { router } from "expo-router";
import { CircuitryIcon } from "phosphor-react-native/src/icons/Circuitry";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { CodeView } from "@/features/code/components/CodeView";
import { BoardFigure } from "@/features/legend/components/BoardFigure";
import { legendStrings } from "@/features/legend/strings";
import { projectActions } from "@/features/projects/stores/projectStore";
import { useFormFactor } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

export function EntryDetail({ entry }: { entry: LegendEntry }): ReactNode {
  const t = useStrings(legendStrings);
  const language = useLanguage();
  const wide = useFormFactor() === "desktop";
  const column = wide ? "flex-1" : "flex-none";
  const open = (): void => {
    projectActions.create({ name: entry.name[language], code: entry.example[language] });
    router.navigate("/workbench");
  };
  return (
    <Card testID="legend-detail">
      <Text variant="heading" role="heading" aria-level={2}>
        {entry.name[language]}
      </Text>
      <Text>{entry.text[language]}</Text>
      <View className={`gap-3 ${wide ? "flex-row" : "flex-col"}`}>
        <View className={column}>
          <BoardFigure key={entry.id} marked={entry.spots} first={entry.imageRef} zooms />
        </View>
        <View className={`gap-3 ${column}`}>
          <Text variant="strong" role="heading" aria-level={3}>
            {t("example")}
          </Text>
          <CodeView code={entry.example[language]} />
          <Button label={t("open")} icon={CircuitryIcon} look="primary" onPress={open} />
        </View>
      </View>
    </Card>
  );
}
