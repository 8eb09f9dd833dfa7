import { LEVELS, TASKS } from "@uno/content/tasks/course";
import type { Level } from "@uno/content/tasks/task";
import { router } from "expo-router";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Emblem } from "@/features/tasks/components/Emblem";
import { StateIcon } from "@/features/tasks/components/StateIcon";
import { showBrief, useSolvedCount, useStateOf } from "@/features/tasks/stores/taskStore";
import { taskStrings } from "@/features/tasks/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

function UpNext(): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const stateOf = useStateOf();
  const next = TASKS.find((task) => stateOf(task) !== "solved");
  return (
    <View className="border-accent-6 bg-accent-2 flex-row flex-wrap items-center gap-3 rounded-xl border p-4">
      <View className="min-w-32 flex-1">
        {next && (
          <Text variant="caption" tone="muted">
            {t("upNext")}
          </Text>
        )}
        <Text variant="heading">
          {next ? `${next.id} ${next.title[language]}` : t("allSolved")}
        </Text>
      </View>
      {next && (
        <Button
          label={t("go")}
          icon={ArrowRightIcon}
          look="primary"
          onPress={() => showBrief(next)}
        />
      )}
    </View>
  );
}

function LevelCard({ level, title, summary, emblem, tasks }: Level): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const stateOf = useStateOf();
  const count = t("solvedOf", useSolvedCount(tasks));
  return (
    <Pressable
      role="button"
      testID={`level:${level}`}
      onPress={() => router.navigate(`/tasks/${level}`)}
      className="border-gray-6 bg-gray-1 hover:bg-gray-3 active:bg-gray-4 gap-3 rounded-xl border p-4 md:flex-row md:items-center md:gap-6 md:py-3"
    >
      <View className="flex-row items-center gap-3 md:flex-1">
        <Emblem defId={emblem} size={64} />
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {t("level", { level })}
          </Text>
          <Text variant="heading">{title[language]}</Text>
          <Text variant="caption" tone="muted">
            {summary[language]}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-1 md:flex-col-reverse md:items-end">
        <View className="flex-row">
          {tasks.map((task) => (
            <StateIcon key={task.id} state={stateOf(task)} size={20} />
          ))}
        </View>
        <Text variant="strong">{count}</Text>
      </View>
    </Pressable>
  );
}

export function TasksScreen(): ReactNode {
  const t = useStrings(taskStrings);
  return (
    <Screen title={t("title")} subtitle={t("solvedOf", useSolvedCount(TASKS))}>
      <UpNext />
      <View className="gap-2">
        {LEVELS.map((level) => (
          <LevelCard key={level.level} {...level} />
        ))}
      </View>
    </Screen>
  );
}
