import { nextInCourse } from "@uno/content/tutorial/course";
import { router } from "expo-router";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { closeTour, openExercise, useIsDone } from "@/features/learn/stores/courseStore";
import { learnStrings } from "@/features/learn/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

function openTasks(): void {
  closeTour();
  router.navigate("/tasks");
}

/** Leads from a finished exercise to the next, and from the last to the tasks. */
export function NextButton({
  afterId,
  compact,
}: {
  afterId: string;
  compact?: boolean;
}): ReactNode {
  const t = useStrings(learnStrings);
  const language = useLanguage();
  const next = nextInCourse(useIsDone(), afterId);
  const label = next ? t("nextNamed", { title: next.title[language] }) : t("allDone.action");
  return (
    <Button
      label={label}
      caption={compact ? t(next ? "next" : "tasks") : label}
      icon={ArrowRightIcon}
      look="primary"
      layout={compact ? "stacked" : "row"}
      className={compact ? "h-14 min-w-16" : "shrink"}
      onPress={() => (next ? openExercise(next.id) : openTasks())}
    />
  );
}
