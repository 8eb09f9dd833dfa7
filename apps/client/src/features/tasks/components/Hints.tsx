import type { TaskDef } from "@uno/content/tasks/task";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { CodeView } from "@/features/code/components/CodeView";
import { showHints, useTaskProgress } from "@/features/tasks/stores/taskStore";
import { taskStrings } from "@/features/tasks/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

export function Hints({ task }: { task: TaskDef }): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  const shown = useTaskProgress(task)?.hintsShown ?? 0;
  const total = task.hints.length;
  return (
    <Section title={t("hints")}>
      {task.hints.slice(0, shown).map(({ text, code }, at) => (
        <View
          key={text.en}
          testID="task-hint"
          className="border-accent-6 bg-accent-2 gap-2 rounded-lg border p-3"
        >
          <Text>
            <Text variant="strong">{t("hint", { number: at + 1 })}: </Text>
            {text[language]}
          </Text>
          {code && <CodeView code={code[language]} />}
        </View>
      ))}
      {shown < total && (
        <Button
          label={t("showHint", { number: shown + 1, total })}
          icon={LightbulbIcon}
          onPress={() => showHints(task, shown + 1)}
        />
      )}
    </Section>
  );
}
