import { breadboard } from "@uno/simulator/parts/basics/breadboard";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { catalogueStrings } from "@/features/catalogue/strings";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import { Picture } from "@/features/parts/components/Picture";
import { useStrings } from "@/lib/useStrings";
import { useWidth } from "@/lib/useWidth";

const { shape } = breadboard;
const HOLES = new Map(shape.pins.map((pin) => [pin.id, pin]));
const RAIL_COLOURS: Record<string, string> = { "+": "#d9483b", "−": "#2f6fd0" };
const STRIP_COLOUR = "#2b9a57";

/** One line along each group of joined holes, gathered by colour. */
const STRIPS = new Map<string, string>();
for (const group of shape.joined ?? []) {
  const [first, last] = [HOLES.get(group[0]), HOLES.get(group[group.length - 1])];
  if (!first || !last) continue;
  const colour = RAIL_COLOURS[first.label] ?? STRIP_COLOUR;
  STRIPS.set(colour, `${STRIPS.get(colour) ?? ""}M${first.x} ${first.y}L${last.x} ${last.y}`);
}

export function JoinedHoles(): ReactNode {
  const t = useStrings(catalogueStrings);
  const [width, onLayout] = useWidth();
  const bounds = { x: 0, y: 0, width: shape.width, height: shape.height };
  return (
    <Card title={t("holes.title")}>
      <View
        accessible
        role="img"
        aria-label={t("holes.title")}
        onLayout={onLayout}
        style={{ aspectRatio: shape.width / shape.height }}
      >
        <Picture
          width={width}
          height={(width * shape.height) / shape.width}
          bounds={bounds}
          margin={1}
        >
          <PartDrawing defId={breadboard.id} />
          {[...STRIPS].map(([colour, d]) => (
            <Path
              key={colour}
              d={d}
              stroke={colour}
              strokeOpacity={0.6}
              strokeWidth={7}
              strokeLinecap="round"
            />
          ))}
        </Picture>
      </View>
      <Text>{t("holes.text")}</Text>
    </Card>
  );
}
