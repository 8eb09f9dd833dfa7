import { explain } from "@uno/content/messages/explain";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useProject } from "@/features/projects/stores/projectStore";
import { Variables } from "@/features/simulation/components/Variables";
import {
  isFollowingLines,
  simulationActions,
  useSimulation,
  useSnapshot,
} from "@/features/simulation/stores/simulationStore";
import { simulationStrings } from "@/features/simulation/strings";
import { showPanel } from "@/features/workbench/stores/panelStore";
import { dismissNotice } from "@/lib/notify";
import { useLanguage, useStrings } from "@/lib/useStrings";

interface AlertProps {
  text: string;
  detail?: string;
  /** One button. */
  children?: ReactNode;
}

function Alert({ text, detail, children }: AlertProps): ReactNode {
  // A notice could lie over this alert and its button.
  useEffect(dismissNotice, []);
  return (
    <View className="border-accent-7 bg-accent-2 flex-row flex-wrap items-center justify-end gap-2 border-t px-3 py-2">
      <View role="alert" className="min-w-56 flex-1 flex-row gap-2">
        <Icon glyph={WarningIcon} tone="warning" />
        <View className="flex-1">
          <Text>{text}</Text>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

function Halt(): ReactNode {
  const t = useStrings(simulationStrings);
  const language = useLanguage();
  const halted = useSnapshot((snapshot) => snapshot.halted);
  const crashed = useSnapshot((snapshot) => snapshot.crashed);
  if (!halted) return null;
  const { message, hint } = explain(halted, language);
  return (
    <Alert text={t("line", { line: halted.line, message })} detail={hint}>
      {!crashed && <Button label={t("continue")} onPress={simulationActions.run} />}
    </Alert>
  );
}

function showMistake(): void {
  showPanel("code");
  simulationActions.check();
}

function Trouble(): ReactNode {
  const t = useStrings(simulationStrings);
  const outdated = useSimulation((state) => state.outdated);
  const lagging = useSnapshot((snapshot) => snapshot.lagging);
  if (!outdated) return lagging ? <Alert text={t("lagging")} /> : null;
  return (
    <Alert text={t("outdated")}>
      <Button label={t("showMistake")} onPress={showMistake} />
    </Alert>
  );
}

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

export function RunStatus(): ReactNode {
  const isFollowing = useSimulation(isFollowingLines);
  const isBare = useSnapshot(({ halted, variables }) => halted !== null && variables.length === 0);
  return (
    <>
      <Halt />
      <Trouble />
      {isFollowing && !isBare && (
        <View className="border-gray-6 bg-gray-1 gap-1.5 border-t px-3 py-2">
          <NextLine />
          <Variables />
        </View>
      )}
    </>
  );
}
