import {
  type Attempt,
  type CheckItem,
  checklist,
  itemsOf,
  tell,
} from "@uno/content/tasks/checklist";
import { LEVELS, taskAfter } from "@uno/content/tasks/course";
import type { TaskDef } from "@uno/content/tasks/task";
import { router } from "expo-router";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { CrosshairIcon } from "phosphor-react-native/src/icons/Crosshair";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { Cheer } from "@/features/learn/components/Cheer";
import { showMistakes } from "@/features/simulation/showMistakes";
import { simulationActions } from "@/features/simulation/stores/simulationStore";
import { CheckList } from "@/features/tasks/components/CheckList";
import { pointAtPins } from "@/features/tasks/pointAt";
import { showBrief, useSolvedCount, useTaskProgress } from "@/features/tasks/stores/taskStore";
import { taskStrings } from "@/features/tasks/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

/** More would bury the rules. */
const MOST_NOTES = 2;

interface Props {
  task: TaskDef;
  attempt: Attempt;
  onClose(): void;
  onHint(): void;
  onCompare(): void;
}

/** The circuit's hints and the sketch's warnings, which often name the cause of a failure. */
function Notes({ attempt: { verdict } }: Pick<Props, "attempt">): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const notes = new Set(
    [...verdict.warnings, ...verdict.hints].map((note) => tell(note, language)),
  );
  if (notes.size === 0) return null;
  return (
    <View testID="verify-hints" className="border-accent-6 bg-accent-2 gap-1 rounded-xl border p-3">
      <Text variant="strong">{t("alsoNoticed")}</Text>
      {[...notes].slice(0, MOST_NOTES).map((note) => (
        <Text key={note}>{note}</Text>
      ))}
    </View>
  );
}

function Solved({ task, attempt, onClose, onCompare }: Props): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const { solved, total } = useSolvedCount(LEVELS[task.level - 1].tasks);
  const isRepeat = useTaskProgress(task)?.earlier !== undefined;
  const next = taskAfter(task);
  const goOn = (): void => {
    onClose();
    if (next) showBrief(next);
    else router.navigate("/tasks");
  };
  const play = (): void => {
    onClose();
    simulationActions.run();
  };
  return (
    <Sheet
      title={t("solvedTitle")}
      onClose={onClose}
      footer={
        <>
          {isRepeat && <Button label={t("compare")} onPress={onCompare} />}
          <Button label={t("tryItOut")} onPress={play} />
          <Button
            label={t(next ? "nextTask" : "allTasks")}
            icon={ArrowRightIcon}
            look="primary"
            onPress={goOn}
          />
        </>
      }
    >
      <View className="items-center gap-2 pb-2">
        <View className="h-28 justify-center" style={{ transform: [{ scale: 1.25 }] }}>
          <Cheer />
        </View>
        <Text variant="heading" className="text-center">
          {solved === total
            ? t("levelSolved", { level: task.level })
            : `${t("level", { level: task.level })}: ${t("solvedOf", { solved, total })}`}
        </Text>
        <Text tone="muted" className="text-center">
          {t("solvedText", { idea: task.idea[language] })}
        </Text>
      </View>
      <Notes attempt={attempt} />
      <CheckList list={checklist(task, language, attempt)} />
    </Sheet>
  );
}

function NotYet({ task, attempt, onClose, onHint }: Props): ReactNode {
  const t = useStrings(taskStrings);
  const list = checklist(task, useLanguage(), attempt);
  const items = itemsOf(list);
  const passed = items.filter((item) => item.passed).length;
  const actionFor = ({ pins, isCodeError }: CheckItem): ReactNode => {
    if (!pins && !isCodeError) return null;
    const show = (): void => {
      onClose();
      if (pins) pointAtPins(pins);
      else showMistakes();
    };
    return (
      <Button
        label={t("showMe")}
        icon={CrosshairIcon}
        layout="stacked"
        className="self-start"
        onPress={show}
      />
    );
  };
  return (
    <Sheet
      title={t("notYet", { passed, total: items.length })}
      onClose={onClose}
      footer={
        <>
          <Button label={t("getHint")} icon={LightbulbIcon} onPress={onHint} />
          <Button label={t("keepTrying")} look="primary" onPress={onClose} />
        </>
      }
    >
      <Notes attempt={attempt} />
      <CheckList list={list} actionFor={actionFor} />
    </Sheet>
  );
}

export function ResultSheet(props: Props): ReactNode {
  return props.attempt.verdict.passed ? <Solved {...props} /> : <NotYet {...props} />;
}
