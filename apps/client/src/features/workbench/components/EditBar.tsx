import { emptyCircuit } from "@uno/circuit/model";
import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { ArrowUUpRightIcon } from "phosphor-react-native/src/icons/ArrowUUpRight";
import { BroomIcon } from "phosphor-react-native/src/icons/Broom";
import { CodeIcon } from "phosphor-react-native/src/icons/Code";
import { TerminalWindowIcon } from "phosphor-react-native/src/icons/TerminalWindow";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { projectActions, useProject } from "@/features/projects/stores/projectStore";
import { type Panel, showPanel, usePanels } from "@/features/workbench/stores/panelStore";
import { workbenchStrings } from "@/features/workbench/strings";
import { useStrings } from "@/lib/useStrings";

const HISTORY = {
  undo: { icon: ArrowUUpLeftIcon, steps: "past" },
  redo: { icon: ArrowUUpRightIcon, steps: "future" },
} as const;

function HistoryButton({ action }: { action: keyof typeof HISTORY }): ReactNode {
  const t = useStrings(workbenchStrings);
  const { icon, steps } = HISTORY[action];
  const disabled = useProject((state) => state[steps].length === 0);
  return (
    <Button
      label={t(`${action}.label`)}
      caption={t(`${action}.caption`)}
      icon={icon}
      layout="stacked"
      look="quiet"
      disabled={disabled}
      onPress={projectActions[action]}
    />
  );
}

function ResetButton(): ReactNode {
  const t = useStrings(workbenchStrings);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={t("reset.label")}
        caption={t("reset.caption")}
        icon={BroomIcon}
        layout="stacked"
        look="quiet"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t("reset.question")}
          text={t("reset.text")}
          confirmLabel={t("reset.confirm")}
          onConfirm={() => projectActions.editCircuit(emptyCircuit)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const PANEL_ICONS = { code: CodeIcon, serial: TerminalWindowIcon };

function PanelToggle({ panel }: { panel: Panel }): ReactNode {
  const t = useStrings(workbenchStrings);
  const open = usePanels((panels) => panels[panel]);
  return (
    <Button
      label={t(panel)}
      icon={PANEL_ICONS[panel]}
      layout="stacked"
      look={open ? "selected" : "quiet"}
      aria-expanded={open}
      onPress={() => showPanel(panel, !open)}
    />
  );
}

export function EditBar(): ReactNode {
  return (
    <View className="flex-row gap-0.5">
      <HistoryButton action="undo" />
      <HistoryButton action="redo" />
      <ResetButton />
      <PanelToggle panel="code" />
      <PanelToggle panel="serial" />
    </View>
  );
}
