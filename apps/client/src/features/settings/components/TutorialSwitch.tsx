import type { ReactNode } from "react";
import { SwitchRow } from "@/components/SwitchRow";
import { settingsStrings } from "@/features/settings/strings";
import { changeSettings, useSettings } from "@/lib/settings/settingsStore";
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
