import type { LegendEntry } from "@uno/content/legend/entry";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card } from "@/components/Card";
import { Heading } from "@/components/Heading";
import { Text } from "@/components/Text";
import { Hotspots } from "@/features/learn/components/Hotspots";
import { learnStrings } from "@/features/learn/strings";
import { BoardFigure } from "@/features/legend/components/BoardFigure";
import { useLanguage, useStrings } from "@/lib/useStrings";

export function BoardCard(): ReactNode {
  const t = useStrings(learnStrings);
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const [part, setPart] = useState<LegendEntry>();
  return (
    <Card>
      {/* Room for the longest explanation, so that the picture stays under the finger. */}
      <View testID="hotspot-note" aria-live="polite" className="min-h-[92px]">
        <Heading>{part?.name[language] ?? t("explore.title")}</Heading>
        <Text>{part?.text[language] ?? t("explore.text")}</Text>
      </View>
      <BoardFigure
        marked={part?.spots ?? []}
        maxHeight={Math.max(height * 0.42, 280)}
        overlay={(figure) => <Hotspots figure={figure} onPick={setPart} />}
      />
    </Card>
  );
}
