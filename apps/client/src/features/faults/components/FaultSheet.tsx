import type { Circuit } from "@uno/circuit/model";
import { partName } from "@uno/content/components/catalogue";
import type { Language } from "@uno/content/language";
import { explain } from "@uno/content/messages/explain";
import type { Fault } from "@uno/simulator/snapshot";
import { useIsFocused } from "expo-router";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { type Glyph, Icon } from "@/components/Icon";
import { Sheet } from "@/components/Sheet";
import { Text, type Tone } from "@/components/Text";
import { supplyKnobs } from "@/features/controls/supplyKnobs";
import { blamedWire } from "@/features/faults/remedy";
import { revealFault } from "@/features/faults/revealFault";
import { confirmFault, useFault, watchFaults } from "@/features/faults/stores/faultStore";
import { faultStrings } from "@/features/faults/strings";
import { pinTitle } from "@/features/markers/pinTitle";
import { projectActions, useProject } from "@/features/projects/stores/projectStore";
import { simulationActions } from "@/features/simulation/stores/simulationStore";
import { useLanguage } from "@/lib/useStrings";

function describeRemedy(fault: Fault, circuit: Circuit, language: Language): string {
  const t = faultStrings(language);
  const { blame } = fault;
  if ("uid" in blame) {
    const defId = circuit.components.find(({ uid }) => uid === blame.uid)?.defId ?? "";
    return t("unplugsPart", { part: partName(defId, language) });
  }
  const wire = blamedWire(fault, circuit);
  const name = (ref = ""): string => pinTitle(circuit, ref, language);
  return t("removesWire", { from: name(wire?.fromPin), to: name(wire?.toPin) });
}

function Point({
  icon,
  tone,
  lead,
  children,
}: {
  icon: Glyph;
  tone: Tone;
  lead: string;
  children?: string;
}): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon glyph={icon} tone={tone} />
      <Text className="flex-1">
        <Text variant="strong" tone={tone}>
          {`${lead}: `}
        </Text>
        {children}
      </Text>
    </View>
  );
}

function OpenSheet({ fault }: { fault: Fault }): ReactNode {
  const language = useLanguage();
  const t = faultStrings(language);
  const circuit = useProject(({ project }) => project.circuit);
  const canTakeBack = useFault((state) => state.canTakeBack);
  useEffect(() => revealFault(fault), [fault]);
  const { message, consequence, hint } = explain(fault, language);
  return (
    <Sheet
      low
      unasked
      title={message}
      footer={
        <>
          {canTakeBack && <Button label={t("takeBack")} onPress={projectActions.undo} />}
          <Button label={t("understood")} look="primary" onPress={confirmFault} />
        </>
      }
    >
      <Point icon={WarningIcon} tone="error" lead={t("consequence")}>
        {consequence}
      </Point>
      <Point icon={LightbulbIcon} tone="success" lead={t("instead")}>
        {hint}
      </Point>
      <Text variant="caption" tone="muted">
        {describeRemedy(fault, circuit, language)}
      </Text>
    </Sheet>
  );
}

/** Guards the open project's wiring, and explains a fault until it is confirmed. */
export function FaultSheet(): ReactNode {
  useEffect(watchFaults, []);
  useEffect(() => simulationActions.beforeStart(supplyKnobs), []);
  const fault = useFault((state) => state.fault);
  // The camera can only turn to the fault once the canvas is laid out.
  return useIsFocused() && fault && <OpenSheet fault={fault} />;
}
