import { COURSE } from "@uno/content/tutorial/course";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import { StepBar } from "@/features/learn/components/StepBar";
import {
  openExercise,
  repeatExercise,
  useIsBegun,
  useIsDone,
} from "@/features/learn/stores/courseStore";
import { learnStrings } from "@/features/learn/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

function Badge({ number, isDone }: { number: number; isDone: boolean }): ReactNode {
  const t = useStrings(learnStrings);
  if (isDone)
    return (
      <View role="img" aria-label={t("finished")}>
        <Icon glyph={CheckCircleIcon} tone="success" weight="fill" size={32} />
      </View>
    );
  return (
    <View className="bg-gray-4 min-h-8 min-w-8 items-center justify-center rounded-full">
      <Text variant="strong">{number}</Text>
    </View>
  );
}

export function ExerciseList(): ReactNode {
  const t = useStrings(learnStrings);
  const language = useLanguage();
  const isDone = useIsDone();
  const isBegun = useIsBegun();
  const count = { done: COURSE.filter(({ id }) => isDone(id)).length, total: COURSE.length };
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between">
        <Heading>{t("exercises")}</Heading>
        <Text variant="caption" tone="muted">
          {t("count", count)}
        </Text>
      </View>
      <StepBar {...count} />
      {COURSE.map(({ id, goal, title: { [language]: title } }, index) => (
        <View key={id} className="flex-row gap-2">
          <Row
            testID={`exercise:${id}`}
            title={title}
            detail={goal[language]}
            leading={<Badge number={index + 1} isDone={isDone(id)} />}
            trailing={isBegun(id) ? false : undefined}
            className="flex-1"
            onPress={() => openExercise(id)}
          />
          {isBegun(id) && (
            <Button
              label={t("repeatNamed", { title })}
              caption={t("repeat")}
              icon={ArrowCounterClockwiseIcon}
              layout="stacked"
              className="min-w-16"
              onPress={() => repeatExercise(id)}
            />
          )}
        </View>
      ))}
    </View>
  );
}
