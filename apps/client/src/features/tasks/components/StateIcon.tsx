import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import type { ComponentProps, ReactNode } from "react";
import { Icon } from "@/components/Icon";
import type { TaskState } from "@/features/tasks/stores/taskStore";

const LOOKS: Record<TaskState, ComponentProps<typeof Icon>> = {
  notStarted: { glyph: CircleIcon, tone: "muted" },
  inProgress: { glyph: CircleHalfIcon, tone: "accent", weight: "fill" },
  solved: { glyph: CheckCircleIcon, tone: "success", weight: "fill" },
};

export function StateIcon({ state, size }: { state: TaskState; size: number }): ReactNode {
  return <Icon {...LOOKS[state]} size={size} />;
}
