import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { selectionBox } from "@/features/canvas/actions";
import { PartInspector, WireInspector } from "@/features/canvas/components/Inspector";
import { coverView } from "@/features/canvas/stores/cameraStore";
import { showPicker, useCanvas } from "@/features/canvas/stores/canvasStore";
import { canvasStrings } from "@/features/canvas/strings";
import { ControlTray, needsPanel } from "@/features/controls/components/ControlTray";
import { findPart, sceneOf } from "@/features/geometry/scene";
import { useProject } from "@/features/projects/stores/projectStore";
import { useIsOn } from "@/features/simulation/stores/simulationStore";
import { useKeyboardCover } from "@/lib/keyboard";
import { useStrings } from "@/lib/useStrings";

/** Lies over the bottom of the canvas, and has the camera keep the circuit clear of it. */
function Cover({ children }: { children: ReactNode }): ReactNode {
  const floor = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const [lift, setLift] = useState(0);
  const keyboard = useKeyboardCover().height;
  const windowHeight = useWindowDimensions().height;
  useEffect(() => {
    if (keyboard === 0) setLift(0);
    else
      floor.current?.measureInWindow((_x, y) => setLift(Math.max(0, y + keyboard - windowHeight)));
  }, [keyboard, windowHeight]);
  useEffect(() => coverView(height + lift, selectionBox()), [height, lift]);
  useEffect(() => () => coverView(0, undefined), []);
  return (
    <>
      <View ref={floor} collapsable={false} />
      <View
        className="border-gray-6 bg-gray-1 absolute inset-x-0 max-h-[60%] border-t"
        style={{ bottom: lift }}
        onLayout={({ nativeEvent: { layout } }) => setHeight((last) => layout.height || last)}
      >
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      </View>
    </>
  );
}

function Invitation(): ReactNode {
  const t = useStrings(canvasStrings);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2 p-3">
      <Text className="shrink text-center">{t("empty.text")}</Text>
      <Button label={t("empty.action")} look="selected" onPress={() => showPicker(true)} />
    </View>
  );
}

function useDocked(): ReactNode {
  const circuit = useProject(({ project }) => project.circuit);
  const kind = useProject(({ project }) => project.kind);
  const selection = useCanvas((state) => state.selection);
  const isOn = useIsOn();
  const item = selection?.kind === "part" && findPart(circuit, selection.uid);
  if (item) return <PartInspector key={item.part.uid} item={item} />;
  const wire = selection?.kind === "wire" && circuit.wires.find(({ id }) => id === selection.id);
  if (wire) return <WireInspector wire={wire} />;
  const sensors = isOn ? sceneOf(circuit).filter(needsPanel) : [];
  if (sensors.length > 0) return <ControlTray items={sensors} />;
  const isEmpty = circuit.components.length === 1 && circuit.wires.length === 0;
  return isEmpty && !isOn && kind === "free" ? <Invitation /> : null;
}

export function Dock(): ReactNode {
  const docked = useDocked();
  return docked && <Cover>{docked}</Cover>;
}
