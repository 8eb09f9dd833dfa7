import { explain } from "@uno/content/messages/explain";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useEffect } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { showMistakes } from "@/features/simulation/showMistakes";
import {
  simulationActions,
  useSimulation,
  useSnapshot,
} from "@/features/simulation/stores/simulationStore";
import { simulationStrings } from "@/features/simulation/strings";
import { dismissNotice } from "@/lib/notify";
import { useIsSmall } from "@/lib/useFormFactor";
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
  const isSmall = useIsSmall();
  return (
    <View className="border-accent-7 bg-accent-2 flex-row flex-wrap items-center justify-end gap-2 border-t px-3 py-2">
      <View role="alert" className="min-w-56 flex-1 flex-row gap-2">
        {!isSmall && <Icon glyph={WarningIcon} tone="warning" />}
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

function Trouble(): ReactNode {
  const t = useStrings(simulationStrings);
  const outdated = useSimulation((state) => state.outdated);
  const lagging = useSnapshot((snapshot) => snapshot.lagging);
  if (!outdated) return lagging ? <Alert text={t("lagging")} /> : null;
  return (
    <Alert text={t("outdated")}>
      <Button label={t("showMistake")} onPress={showMistakes} />
    </Alert>
  );
}

export const useHasRunAlert = (): boolean =>
  useSimulation(
    ({ outdated, snapshot }) => outdated || snapshot.lagging || snapshot.halted !== null,
  );

/** Why the board has halted, lags or runs an older sketch. They scroll where room is scarce. */
export function RunAlerts(): ReactNode {
  if (!useHasRunAlert()) return null;
  return (
    <ScrollView className="grow-0" tabIndex={0}>
      <Halt />
      <Trouble />
    </ScrollView>
  );
}
