import { type Attempt, buildingItems } from "@uno/content/tasks/checklist";
import type { TaskDef } from "@uno/content/tasks/task";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { ColumnsIcon } from "phosphor-react-native/src/icons/Columns";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useProject } from "@/features/projects/stores/projectStore";
import { BriefRules } from "@/features/tasks/components/BriefRules";
import { CompareSheet } from "@/features/tasks/components/CompareSheet";
import { Hints } from "@/features/tasks/components/Hints";
import { ResultSheet } from "@/features/tasks/components/ResultSheet";
import { useVerify } from "@/features/tasks/hooks/useVerify";
import { showHints, useOpenTask, useTaskProgress } from "@/features/tasks/stores/taskStore";
import { taskStrings } from "@/features/tasks/strings";
import { useSettings } from "@/lib/settings/settingsStore";
import { useIsSmall } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

/** The bar keeps one height whatever it says, so that no pin moves between two taps. */
const HEIGHT = { phone: 62, larger: 98 };

type OpenSheet = "brief" | "compare" | Attempt | null;

function Bar({ task }: { task: TaskDef }): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const isPhone = useIsSmall();
  const { fontScale } = useWindowDimensions();
  const circuit = useProject(({ project }) => project.circuit);
  const assists = useSettings(({ tutorialOn }) => tutorialOn);
  const { earlier, hintsShown = 0 } = useTaskProgress(task) ?? {};
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const { isBusy, start } = useVerify(task, setSheet);
  const built = useMemo(() => buildingItems(task, circuit, language), [task, circuit, language]);
  const toDo = assists ? built.find(({ passed }) => !passed) : undefined;
  const close = (): void => setSheet(null);
  const compare = (): void => setSheet("compare");
  const hint = (): void => {
    showHints(task, hintsShown + 1);
    setSheet("brief");
  };
  return (
    <View
      testID="task-bar"
      className="border-accent-6 bg-accent-2 flex-row items-center gap-2 border-b px-3"
      style={{ height: HEIGHT[isPhone ? "phone" : "larger"] * fontScale }}
    >
      <View className="flex-1 gap-0.5">
        {!(isPhone && toDo) && (
          <Text variant="caption" numberOfLines={assists || isPhone ? 3 : 4}>
            {task.goal[language]}
          </Text>
        )}
        {(toDo || (assists && !isPhone)) && (
          <Text
            variant="caption"
            tone={toDo ? "accent" : "success"}
            numberOfLines={isPhone ? 3 : 2}
            testID="task-to-do"
            aria-live="polite"
          >
            {toDo ? t(toDo.pins ? "toDo.wire" : "toDo.part", { what: toDo.text }) : t("wired")}
          </Text>
        )}
      </View>
      <Button
        label={t("readBrief")}
        caption={t("brief")}
        icon={ClipboardTextIcon}
        layout="stacked"
        onPress={() => setSheet("brief")}
      />
      <Button
        label={t("verify")}
        icon={isBusy ? HourglassIcon : SealCheckIcon}
        layout={isPhone ? "stacked" : "row"}
        look="selected"
        aria-busy={isBusy}
        className={isPhone ? "min-w-16" : "min-h-12"}
        onPress={start}
      />
      {sheet === "brief" && (
        <Sheet
          title={`${task.id} ${task.title[language]}`}
          onClose={close}
          footer={earlier && <Button label={t("compare")} icon={ColumnsIcon} onPress={compare} />}
        >
          <Text>{task.goal[language]}</Text>
          <Hints task={task} />
          <BriefRules
            task={task}
            ticked={built.filter(({ passed }) => passed).map(({ id }) => id)}
          />
        </Sheet>
      )}
      {sheet === "compare" && <CompareSheet task={task} onClose={close} />}
      {sheet !== null && typeof sheet === "object" && (
        <ResultSheet
          task={task}
          attempt={sheet}
          onClose={close}
          onHint={hint}
          onCompare={compare}
        />
      )}
    </View>
  );
}

/** The open task on the workbench: its goal, the way to its brief, and Verify. */
export function TaskBar(): ReactNode {
  const task = useOpenTask();
  const opening = useProject((state) => state.opening);
  return task ? <Bar key={opening} task={task} /> : null;
}
