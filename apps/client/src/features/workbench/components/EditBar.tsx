import { emptyCircuit } from "@uno/circuit/model";
import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { ArrowUUpRightIcon } from "phosphor-react-native/src/icons/ArrowUUpRight";
import { BroomIcon } from "phosphor-react-native/src/icons/Broom";
import { CodeIcon } from "phosphor-react-native/src/icons/Code";
import { TerminalWindowIcon } from "phosphor-react-native/src/icons/TerminalWindow";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { type Panel, showPanel, usePanels } from "@/features/panels/stores/panelStore";
import { projectActions, useProject } from "@/features/projects/stores/projectStore";
import { workbenchStrings } from "@/features/workbench/strings";
import { isSideways } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

interface ToolProps {
  layout: "stacked" | "icon";
}

const HISTORY = {
  undo: { icon: ArrowUUpLeftIcon, steps: "past" },
  redo: { icon: ArrowUUpRightIcon, steps: "future" },
} as const;

function HistoryButton({
  action,
  layout,
}: ToolProps & { action: keyof typeof HISTORY }): ReactNode {
  const t = useStrings(workbenchStrings);
  const { icon, steps } = HISTORY[action];
  const disabled = useProject((state) => state[steps].length === 0);
  return (
    <Button
      label={t(`${action}.label`)}
      caption={t(`${action}.caption`)}
      icon={icon}
      layout={layout}
      look="quiet"
      disabled={disabled}
      onPress={projectActions[action]}
    />
  );
}

function ResetButton({ layout }: ToolProps): ReactNode {
  const t = useStrings(workbenchStrings);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={t("reset.label")}
        caption={t("reset.caption")}
        icon={BroomIcon}
        layout={layout}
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

function PanelToggle({ panel, layout }: ToolProps & { panel: Panel }): ReactNode {
  const t = useStrings(workbenchStrings);
  const open = usePanels((panels) => panels[panel]);
  return (
    <Button
      label={t(panel)}
      icon={PANEL_ICONS[panel]}
      layout={layout}
      look={open ? "selected" : "quiet"}
      aria-expanded={open}
      onPress={() => showPanel(panel, !open)}
    />
  );
}

/** The window widths from which the German captions fit. */
const ROOM_FOR_CAPTIONS = { alone: 360, withRunBar: 720 };

export function EditBar(): ReactNode {
  const size = useWindowDimensions();
  const layout =
    size.width < ROOM_FOR_CAPTIONS[isSideways(size) ? "withRunBar" : "alone"] ? "icon" : "stacked";
  return (
    <View className="flex-row gap-0.5">
      <HistoryButton layout={layout} action="undo" />
      <HistoryButton layout={layout} action="redo" />
      <ResetButton layout={layout} />
      <PanelToggle layout={layout} panel="code" />
      <PanelToggle layout={layout} panel="serial" />
    </View>
  );
}
