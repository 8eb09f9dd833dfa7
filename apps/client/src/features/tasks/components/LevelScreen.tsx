import type { Level } from "@uno/content/tasks/task";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Emblem } from "@/features/tasks/components/Emblem";
import { StateIcon } from "@/features/tasks/components/StateIcon";
import { showBrief, useSolvedCount, useStateOf } from "@/features/tasks/stores/taskStore";
import { taskStrings } from "@/features/tasks/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

export function LevelScreen({ level, title, tasks }: Level): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const stateOf = useStateOf();
  const subtitle = `${t("level", { level })} · ${t("solvedOf", useSolvedCount(tasks))}`;
  return (
    <Screen title={title[language]} subtitle={subtitle} back="/tasks">
      <View className="-m-1 flex-row flex-wrap">
        {tasks.map((task) => {
          const name = `${task.id} ${task.title[language]}`;
          const state = stateOf(task);
          return (
            <View key={task.id} className="w-full p-1 md:w-1/2">
              <Row
                testID={`task:${task.id}`}
                title={name}
                detail={task.idea[language]}
                leading={<Emblem defId={task.requiredParts[0]} size={52} />}
                trailing={
                  <View role="img" aria-label={t(`state.${state}`)}>
                    <StateIcon state={state} size={28} />
                  </View>
                }
                className="grow"
                onPress={() => showBrief(task)}
              />
            </View>
          );
        })}
      </View>
    </Screen>
  );
}
