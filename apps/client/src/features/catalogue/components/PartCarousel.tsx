import { buildCircuit } from "@uno/content/circuit-plan";
import type { ComponentEntry } from "@uno/content/components/entry";
import { definitionOf } from "@uno/simulator/parts/registry";
import { Image } from "expo-image";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { Pager } from "@/features/catalogue/components/Pager";
import { PinPicture } from "@/features/catalogue/components/PinPicture";
import { catalogueStrings } from "@/features/catalogue/strings";
import { PartPicture } from "@/features/parts/components/PartPicture";
import type { PictureSize } from "@/features/parts/components/Picture";
import { CircuitPicture } from "@/features/wires/components/CircuitPicture";
import { PHOTOS, type Photo } from "@/lib/photos/photos";
import { commonStrings } from "@/lib/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";
import { useWidth } from "@/lib/useWidth";

const PHOTO_BY_PART: Record<string, Photo | undefined> = PHOTOS;
const MAX_HEIGHT = 360;
const INSET = 40;

interface Slide {
  kind: "photo" | "part" | "pins" | "example";
  picture: ReactNode;
  credit?: string;
}

function slidesOf(entry: ComponentEntry, size: PictureSize): Slide[] {
  const photo = PHOTO_BY_PART[entry.id];
  const shape = definitionOf(entry.id)?.shape;
  const slides: Slide[] = [];
  if (photo?.source) {
    const picture = (
      <Image
        source={photo.source}
        contentFit="contain"
        accessibilityLabel=""
        style={{ ...size, backgroundColor: "white" }}
      />
    );
    slides.push({ kind: "photo", picture, credit: photo.credit });
  }
  slides.push({
    kind: "part",
    picture: (
      <PartPicture
        defId={entry.id}
        view={entry.atWork}
        width={size.width - INSET}
        height={size.height - INSET}
      />
    ),
  });
  if (shape && !shape.sockets) {
    slides.push({ kind: "pins", picture: <PinPicture entry={entry} shape={shape} {...size} /> });
  }
  if (entry.example.parts.length > 0) {
    slides.push({
      kind: "example",
      picture: <CircuitPicture circuit={buildCircuit(entry.example)} {...size} />,
    });
  }
  return slides;
}

/** The pictures of a part: a photo where the build has one, its drawing, its pins and its example. */
export function PartCarousel({ entry }: { entry: ComponentEntry }): ReactNode {
  const t = useStrings(catalogueStrings);
  const common = useStrings(commonStrings);
  const name = entry.name[useLanguage()];
  const [width, onLayout] = useWidth();
  const [page, setPage] = useState(0);
  const height = Math.min(MAX_HEIGHT, Math.round(width * 0.75));
  const slides = useMemo(() => slidesOf(entry, { width, height }), [entry, width, height]);
  const { kind, credit } = slides[page];
  const turnBy = (step: number) => setPage((page + step + slides.length) % slides.length);
  return (
    <View className="border-gray-6 bg-gray-1 overflow-hidden rounded-xl border">
      <View
        testID="carousel"
        onLayout={onLayout}
        className="aspect-[4/3] w-full"
        style={{ maxHeight: MAX_HEIGHT }}
      >
        {width > 0 && (
          <Pager width={width} page={page} onPage={setPage}>
            {slides.map((slide, index) => (
              <View
                key={slide.kind}
                collapsable={false}
                accessible
                role="img"
                aria-label={t("pictureOf", { caption: t(`slide.${slide.kind}`), name })}
                aria-hidden={index !== page}
                className="items-center justify-center"
                style={{ width, height }}
              >
                {slide.picture}
              </View>
            ))}
          </Pager>
        )}
      </View>
      <View className="border-gray-6 flex-row items-center gap-1 border-t p-2">
        <Button
          label={t("previous")}
          icon={CaretLeftIcon}
          layout="icon"
          onPress={() => turnBy(-1)}
        />
        <View className="flex-1 items-center" aria-live="polite">
          <Text variant="strong" className="text-center">
            {t(`slide.${kind}`)}
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {credit
              ? common("photoCredit", { credit })
              : t("slideCount", { number: page + 1, total: slides.length })}
          </Text>
        </View>
        <Button label={t("next")} icon={CaretRightIcon} layout="icon" onPress={() => turnBy(1)} />
      </View>
    </View>
  );
}
