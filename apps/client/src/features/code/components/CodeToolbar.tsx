import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { ArrowsInSimpleIcon } from "phosphor-react-native/src/icons/ArrowsInSimple";
import { ArrowsOutSimpleIcon } from "phosphor-react-native/src/icons/ArrowsOutSimple";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { memo, type ReactNode } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { KeepsFocus } from "@/features/code/components/KeepsFocus";
import type { EditingActions } from "@/features/code/hooks/useEditing";
import { codeStrings } from "@/features/code/strings";
import { setCodeEnlarged, usePanels } from "@/features/panels/stores/panelStore";
import { useProject } from "@/features/projects/stores/projectStore";
import { simulationActions, useSimulation } from "@/features/simulation/stores/simulationStore";
import { typesByTouch } from "@/lib/keyboard";
import { useStrings } from "@/lib/useStrings";

interface Props {
  actions: EditingActions;
  canUndo: boolean;
  canRedo: boolean;
  isFocused: boolean;
  isListOpen: boolean;
  onToggleList(): void;
}

/** The result of the last Check. With problems, it folds their list away and back. */
function Verdict({ isFocused, isListOpen, onToggleList }: Props): ReactNode {
  const t = useStrings(codeStrings);
  const diagnostics = useSimulation((state) => state.diagnostics);
  const isCurrent = useProject(({ project }) => project.code === diagnostics?.code);
  const { errors = [], warnings = [] } = diagnostics ?? {};

  if (errors.length + warnings.length === 0) {
    if (isCurrent)
      return (
        <Text variant="strong" tone="success">
          {t("allGood")}
        </Text>
      );
    return isFocused && !typesByTouch() ? (
      <Text aria-live="off" variant="caption" tone="muted" numberOfLines={2}>
        {t("leave")}
      </Text>
    ) : null;
  }
  const tone = errors.length > 0 ? "error" : "warning";
  return (
    <Pressable
      role="button"
      aria-expanded={isListOpen}
      onPress={onToggleList}
      className="hover:bg-gray-3 active:bg-gray-5 min-h-11 flex-row items-center gap-1 self-start rounded-lg px-1"
    >
      <Text variant="strong" tone={tone} numberOfLines={1} className="shrink">
        {errors.length > 0
          ? t("errors", { count: errors.length })
          : t("warnings", { count: warnings.length })}
      </Text>
      <Icon glyph={isListOpen ? CaretDownIcon : CaretUpIcon} tone={tone} size={14} weight="bold" />
    </Pressable>
  );
}

function check(): void {
  if (typesByTouch()) Keyboard.dismiss();
  simulationActions.check();
}

export const CodeToolbar = memo(function CodeToolbar(props: Props): ReactNode {
  const { actions, canUndo, canRedo } = props;
  const t = useStrings(codeStrings);
  const isEnlarged = usePanels((panels) => panels.isCodeEnlarged);
  return (
    <KeepsFocus className="border-gray-6 flex-row items-center border-b p-1">
      <Button label={t("check")} icon={CheckIcon} onPress={check} />
      <View role="status" className="flex-1 pl-2">
        <Verdict {...props} />
      </View>
      <Button
        label={t("undo")}
        icon={ArrowCounterClockwiseIcon}
        layout="icon"
        look="quiet"
        disabled={!canUndo}
        onPress={actions.undo}
      />
      {canRedo && (
        <Button
          label={t("redo")}
          icon={ArrowClockwiseIcon}
          layout="icon"
          look="quiet"
          onPress={actions.redo}
        />
      )}
      <Button
        label={t(isEnlarged ? "shrink" : "grow")}
        icon={isEnlarged ? ArrowsInSimpleIcon : ArrowsOutSimpleIcon}
        layout="icon"
        look="quiet"
        onPress={() => setCodeEnlarged(!isEnlarged)}
      />
    </KeepsFocus>
  );
});
