import type { ReactNode } from "react";
import { SwitchRow } from "@/components/SwitchRow";
import { changeSettings, useSettings } from "@/features/settings/stores/settingsStore";
import { settingsStrings } from "@/features/settings/strings";
import { useStrings } from "@/lib/useStrings";

export function TutorialSwitch(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <SwitchRow
      title={t("tutorial.title")}
      detail={t("tutorial.detail")}
      value={useSettings(({ tutorialOn }) => tutorialOn)}
      onChange={(tutorialOn) => changeSettings({ tutorialOn })}
    />
  );
}
