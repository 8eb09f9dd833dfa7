import type { ReactNode } from "react";
import { Text } from "@/components/Text";
import { controlStrings } from "@/features/controls/strings";
import type { ScenePart } from "@/features/geometry/scene";
import { useIsOn } from "@/features/simulation/stores/simulationStore";
import { useStrings } from "@/lib/useStrings";

/** Says why a touch on the selected part may not have done what the learner meant. */
export function ControlTip({ item }: { item: ScenePart }): ReactNode {
  const t = useStrings(controlStrings);
  const isStopped = !useIsOn();
  const drawn = item.definition.controls?.filter(({ area }) => area) ?? [];
  const needsRun = isStopped && drawn.some(({ saved }) => !saved);
  if (!needsRun && !drawn.some((control) => "min" in control)) return null;
  return (
    <Text tone="muted" className="pb-1">
      {t(needsRun ? "runFirst" : "moveByEdge")}
    </Text>
  );
}
