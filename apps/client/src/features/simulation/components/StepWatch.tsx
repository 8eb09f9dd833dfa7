import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { useProject } from "@/features/projects/stores/projectStore";
import { Variables } from "@/features/simulation/components/Variables";
import {
  isFollowingLines,
  useSimulation,
  useSnapshot,
} from "@/features/simulation/stores/simulationStore";
import { simulationStrings } from "@/features/simulation/strings";
import { useStrings } from "@/lib/useStrings";

/** The line is repeated here, so that stepping makes sense with the code panel closed. */
function NextLine(): ReactNode {
  const t = useStrings(simulationStrings);
  const line = useSnapshot(({ currentLine, halted }) => (halted ? null : currentLine));
  const code = useProject(({ project }) => project.code);
  if (line === null) return null;
  return (
    <Text variant="caption" numberOfLines={1} testID="next-line" aria-live="polite">
      <Text variant="caption" tone="accent">
        {t("next", { line })}
      </Text>
      {`  ${code.split("\n", line)[line - 1]?.trim() ?? ""}`}
    </Text>
  );
}

/** The next line and the variables, while the learner follows single statements. */
export function StepWatch(): ReactNode {
  const isFollowing = useSimulation(isFollowingLines);
  const isBare = useSnapshot(({ halted, variables }) => halted !== null && variables.length === 0);
  if (!isFollowing || isBare) return null;
  return (
    <View className="border-gray-6 bg-gray-1 gap-1.5 border-t px-3 py-2">
      <NextLine />
      <Variables />
    </View>
  );
}
