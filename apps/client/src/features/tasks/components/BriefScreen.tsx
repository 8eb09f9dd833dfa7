import type { TaskDef } from "@uno/content/tasks/task";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { ColumnsIcon } from "phosphor-react-native/src/icons/Columns";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { OpenOnWorkbench } from "@/components/OpenOnWorkbench";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { BriefRules } from "@/features/tasks/components/BriefRules";
import { CompareSheet } from "@/features/tasks/components/CompareSheet";
import { Hints } from "@/features/tasks/components/Hints";
import { RequiredParts } from "@/features/tasks/components/RequiredParts";
import { StateIcon } from "@/features/tasks/components/StateIcon";
import { openTask, repeatTask, useTaskProgress } from "@/features/tasks/stores/taskStore";
import { taskStrings } from "@/features/tasks/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

function Goal({ task }: { task: TaskDef }): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const { state = "notStarted", solution, earlier } = useTaskProgress(task) ?? {};
  const [compares, setCompares] = useState(false);
  return (
    <Card>
      <Text variant="strong" tone="accent">
        {t("newIdea", { idea: task.idea[language] })}
      </Text>
      <Text>{task.goal[language]}</Text>
      <OpenOnWorkbench className="min-h-14" prepare={() => openTask(task)} />
      {state !== "notStarted" && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t(solution ? "repeat" : "startAgain")}
            icon={ArrowCounterClockwiseIcon}
            className="grow"
            onPress={() => repeatTask(task)}
          />
          {solution && (
            <Button
              label={t(earlier ? "compare" : "mySolution")}
              icon={ColumnsIcon}
              className="grow"
              onPress={() => setCompares(true)}
            />
          )}
        </View>
      )}
      {compares && <CompareSheet task={task} onClose={() => setCompares(false)} />}
    </Card>
  );
}

export function BriefScreen({ task }: { task: TaskDef }): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const { state = "notStarted", attempts = 0, lastResult = [] } = useTaskProgress(task) ?? {};
  const facts = [t("task", { id: task.id }), t(`state.${state}`)];
  if (state === "inProgress" && attempts > 0) facts.push(t("attempts", { count: attempts }));
  const ticked = lastResult.filter(({ passed }) => passed).map(({ rule }) => rule);
  return (
    <Screen
      title={task.title[language]}
      subtitle={facts.join(" · ")}
      back={`/tasks/${task.level}`}
      action={<StateIcon state={state} size={28} />}
    >
      <View className="gap-4 md:flex-row md:gap-6">
        <View className="gap-4 md:flex-1">
          <Goal task={task} />
          <RequiredParts task={task} />
          <Hints task={task} />
        </View>
        <View className="md:flex-1">
          <BriefRules task={task} ticked={ticked} />
        </View>
      </View>
    </Screen>
  );
}
