import type { Circuit } from "@uno/circuit/model";
import type { TaskDef } from "@uno/content/tasks/task";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { CodeView } from "@/features/code/components/CodeView";
import { useProject } from "@/features/projects/stores/projectStore";
import { useTaskProgress } from "@/features/tasks/stores/taskStore";
import { taskStrings } from "@/features/tasks/strings";
import { CircuitPicture } from "@/features/wires/components/CircuitPicture";
import { useStrings } from "@/lib/useStrings";
import { useWidth } from "@/lib/useWidth";

const PICTURE_HEIGHT = 200;

function Work({
  title,
  circuit,
  code,
  testID,
}: {
  title: string;
  circuit: Circuit;
  code: string;
  testID: string;
}): ReactNode {
  const t = useStrings(taskStrings);
  const [width, onLayout] = useWidth();
  return (
    <View testID={testID} className="md:flex-1">
      <Section title={title}>
        <View
          role="img"
          aria-label={t("circuitOf", { title })}
          onLayout={onLayout}
          className="border-gray-6 bg-gray-1 overflow-hidden rounded-lg border"
          style={{ height: PICTURE_HEIGHT }}
        >
          <CircuitPicture circuit={circuit} width={width} height={PICTURE_HEIGHT} />
        </View>
        <CodeView code={code} />
      </Section>
    </View>
  );
}

/** The solution from before a repeat beside the new work, or the only solution on its own. */
export function CompareSheet({ task, onClose }: { task: TaskDef; onClose(): void }): ReactNode {
  const t = useStrings(taskStrings);
  const { solution, earlier } = useTaskProgress(task) ?? {};
  const open = useProject(({ project }) =>
    project.kind === "task" && project.taskId === task.id ? project : null,
  );
  const old = earlier ?? solution;
  const newer =
    solution && solution.solvedAt !== old?.solvedAt
      ? { circuit: solution, code: solution.code }
      : null;
  const now = earlier && (open ?? newer);
  if (!old) return null;
  return (
    <Sheet title={t(now ? "compare" : "mySolution")} wide={Boolean(now)} onClose={onClose}>
      <View className="gap-4 md:flex-row">
        <Work testID="earlier-solution" title={t("earlier")} circuit={old} code={old.code} />
        {now && (
          <Work testID="new-solution" title={t("now")} circuit={now.circuit} code={now.code} />
        )}
      </View>
    </Sheet>
  );
}
