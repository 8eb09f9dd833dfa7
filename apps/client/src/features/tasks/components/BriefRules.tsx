import { type Checklist, checklist } from "@uno/content/tasks/checklist";
import type { TaskDef } from "@uno/content/tasks/task";
import type { ReactNode } from "react";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { CheckList } from "@/features/tasks/components/CheckList";
import { taskStrings } from "@/features/tasks/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

/** The brief's list of all that is checked, with a tick on the items of these ids. */
export function BriefRules({ task, ticked }: { task: TaskDef; ticked: string[] }): ReactNode {
  const t = useStrings(taskStrings);
  const list = checklist(task, useLanguage());
  const withTicks = (section: keyof Checklist) =>
    list[section].map((item) => (ticked.includes(item.id) ? { ...item, passed: true } : item));
  return (
    <Section title={t("checked")}>
      <CheckList
        list={{
          parts: withTicks("parts"),
          wiring: withTicks("wiring"),
          behaviour: withTicks("behaviour"),
        }}
      />
      <Text variant="caption" tone="muted">
        {t("fairness")}
      </Text>
    </Section>
  );
}
