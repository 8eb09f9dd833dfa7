import type { LegendEntry } from "@uno/content/legend/entry";
import { BOARD_PARTS } from "@uno/content/legend/parts";
import { BOARD_TOUR, type Riddle } from "@uno/content/tutorial/tour";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { Cheer } from "@/features/learn/components/Cheer";
import { Hotspots } from "@/features/learn/components/Hotspots";
import { NextButton } from "@/features/learn/components/NextButton";
import { StepBar } from "@/features/learn/components/StepBar";
import { closeTour, setDone } from "@/features/learn/stores/courseStore";
import { learnStrings } from "@/features/learn/strings";
import { BoardFigure } from "@/features/legend/components/BoardFigure";
import { useSettings } from "@/lib/settings/settingsStore";
import { useLanguage, useStrings } from "@/lib/useStrings";

const { id, title, lesson, riddles } = BOARD_TOUR;
/** After so many wrong taps, the part that is asked for is marked. */
const PATIENCE = 2;
/** What the sheet's height needs besides the picture, with the words above it or beside it. */
const ROOM_FOR_WORDS = { above: 440, beside: 150 };

function Question({ riddle }: { riddle?: Riddle }): ReactNode {
  const t = useStrings(learnStrings);
  const language = useLanguage();
  return (
    <View testID="riddle" aria-live="polite" className="min-h-[70px] flex-row items-center gap-3">
      {!riddle && <Cheer />}
      <View className="flex-1">
        <Text variant="heading">{riddle?.text[language] ?? t("wellDone")}</Text>
        <Text tone="muted">{(riddle?.clue ?? lesson)[language]}</Text>
      </View>
    </View>
  );
}

function Answer({ part, isRight }: { part: LegendEntry; isRight: boolean }): ReactNode {
  const t = useStrings(learnStrings);
  const language = useLanguage();
  return (
    <>
      <Text variant="strong" tone={isRight ? "success" : "warning"}>
        {t(isRight ? "found" : "missed", { name: part.name[language] })}
      </Text>
      <Text variant="caption">{part.text[language]}</Text>
    </>
  );
}

/** The first exercise: find one part of the board after the other. */
export function TourSheet(): ReactNode {
  const language = useLanguage();
  const helps = useSettings(({ tutorialOn }) => tutorialOn);
  const { width, height } = useWindowDimensions();
  const [{ found, misses, tapped }, setTour] = useState<{
    found: number;
    misses: number;
    tapped?: LegendEntry;
  }>({ found: 0, misses: 0 });
  const riddle: Riddle | undefined = riddles[found];

  function pick(part: LegendEntry): void {
    if (!riddle) return;
    const isRight = part.id === riddle.part;
    setTour({ found: found + Number(isRight), misses: isRight ? 0 : misses + 1, tapped: part });
    if (isRight && found + 1 === riddles.length) setDone(id, true);
  }

  const givesAway = helps && misses >= PATIENCE;
  const marked = givesAway ? BOARD_PARTS.find((part) => part.id === riddle?.part) : tapped;
  const isWide = width > height;
  const question = (
    <>
      <StepBar done={found} total={riddles.length} />
      <Question riddle={riddle} />
    </>
  );
  const board = (
    <BoardFigure
      marked={marked?.spots ?? []}
      maxHeight={Math.max(height - ROOM_FOR_WORDS[isWide ? "beside" : "above"], 220)}
      overlay={(figure) => <Hotspots figure={figure} onPick={pick} />}
    />
  );
  const outcome = (
    <View aria-live="polite" className="min-h-[78px] justify-center">
      {tapped && riddle && <Answer part={tapped} isRight={misses === 0} />}
      {!riddle && <NextButton afterId={id} />}
    </View>
  );
  return (
    <Sheet title={title[language]} wide={isWide} onClose={closeTour}>
      {isWide ? (
        <View className="flex-row gap-4">
          <View className="flex-[3]">{board}</View>
          <View className="flex-[2] gap-3">
            {question}
            {outcome}
          </View>
        </View>
      ) : (
        <>
          {question}
          {board}
          {outcome}
        </>
      )}
    </Sheet>
  );
}
