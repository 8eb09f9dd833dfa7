import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { LevelIcon } from "@/features/markers/components/LevelGlyph";
import type { Level } from "@/features/markers/glyphs";
import { markerStrings } from "@/features/markers/strings";
import { projectStore } from "@/features/projects/stores/projectStore";
import { useReadableSnapshot } from "@/features/simulation/stores/simulationStore";
import { useStrings } from "@/lib/useStrings";

/** It stays true, or the key would jump each time that a knob passes its stop. */
function useShown(level: Level["level"], call: string): boolean {
  const [wasShown, setShown] = useState(() => projectStore.getState().project.code.includes(call));
  const isShown = useReadableSnapshot(
    ({ pins }) => wasShown || Object.values(pins).some((view) => view.mode && view.level === level),
  );
  if (isShown && !wasShown) setShown(true);
  return isShown;
}

function Entry({ view, children }: { view?: Level; children: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-0.5">
      <LevelIcon view={view} size={14} />
      <Text variant="label" tone="muted" selectable={false}>
        {children}
      </Text>
    </View>
  );
}

/** What the colours mean. A mixed marker is listed where the sketch calls for it, or once a pin shows it. */
export function MarkerKey(): ReactNode {
  const t = useStrings(markerStrings);
  const hasPwm = useShown("pwm", "analogWrite");
  const hasAnalog = useShown("analog", "analogRead");
  return (
    <View
      accessible
      role="img"
      aria-label={t("key")}
      className="flex-row flex-wrap items-center gap-x-2.5"
    >
      <Entry view={{ level: "high", share: 1 }}>HIGH</Entry>
      <Entry view={{ level: "low", share: 0 }}>LOW</Entry>
      <Entry>{t("floating")}</Entry>
      {hasPwm && <Entry view={{ level: "pwm", share: 0.4 }}>PWM</Entry>}
      {hasAnalog && <Entry view={{ level: "analog", share: 0.5 }}>analog</Entry>}
    </View>
  );
}
