import type { PinRef } from "@uno/circuit/model";
import { CornersOutIcon } from "phosphor-react-native/src/icons/CornersOut";
import { MagnifyingGlassMinusIcon } from "phosphor-react-native/src/icons/MagnifyingGlassMinus";
import { MagnifyingGlassPlusIcon } from "phosphor-react-native/src/icons/MagnifyingGlassPlus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { startWire } from "@/features/canvas/actions";
import { useView, zoomStep, zoomToFit } from "@/features/canvas/stores/cameraStore";
import {
  currentCircuit,
  select,
  showPicker,
  useCanvas,
} from "@/features/canvas/stores/canvasStore";
import { canvasStrings } from "@/features/canvas/strings";
import { MarkerKey } from "@/features/markers/components/MarkerKey";
import { pinTitle } from "@/features/markers/pinTitle";
import { useIsOn } from "@/features/simulation/stores/simulationStore";
import { commonStrings } from "@/lib/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

/** The widths from which each of these fits between the buttons as they are. */
const ROOM_FOR = { prompt: 720, offer: 640, key: 640, nothing: 350 };

function WirePrompt({ from }: { from: PinRef }): ReactNode {
  const t = useStrings(canvasStrings);
  const common = useStrings(commonStrings);
  const pin = pinTitle(currentCircuit(), from, useLanguage());
  return (
    <View className="flex-1 flex-row items-center justify-end gap-2">
      <Text role="status" variant="caption" tone="accent" numberOfLines={2} className="shrink">
        {t("pending", { pin })}
      </Text>
      <Button label={t("cancelWire")} caption={common("cancel")} onPress={() => select(null)} />
    </View>
  );
}

function ZoomButtons(): ReactNode {
  const t = useStrings(canvasStrings);
  const shared = { layout: "icon", look: "quiet" } as const;
  return (
    <View className="flex-row">
      <Button
        {...shared}
        label={t("zoomOut")}
        icon={MagnifyingGlassMinusIcon}
        onPress={() => zoomStep(-1)}
      />
      <Button
        {...shared}
        label={t("zoomIn")}
        icon={MagnifyingGlassPlusIcon}
        onPress={() => zoomStep(1)}
      />
      <Button {...shared} label={t("fit")} icon={CornersOutIcon} onPress={zoomToFit} />
    </View>
  );
}

/** It keeps its height whatever it shows, so no pin moves between two taps. */
export function CanvasBar(): ReactNode {
  const t = useStrings(canvasStrings);
  const from = useCanvas(({ pending }) => pending?.from);
  const picking = useCanvas((state) => state.picking);
  const isOn = useIsOn();
  const shown = useCanvas(({ selection }) => (selection?.kind === "pin" ? selection.ref : null));
  const guest = from ? "prompt" : shown ? "offer" : isOn ? "key" : "nothing";
  const isTight = useView(({ size }) => size.width < ROOM_FOR[guest]);
  return (
    <View className="border-gray-6 bg-gray-2 h-14 flex-row items-center justify-between gap-2 border-t px-2">
      <Button
        testID="add-component"
        label={t("add")}
        icon={PlusIcon}
        layout={isTight ? "icon" : "row"}
        className={guest === "nothing" ? "shrink" : "shrink-0"}
        aria-expanded={picking}
        onPress={() => showPicker(!picking)}
      />
      {from && <WirePrompt from={from} />}
      {shown && !from && (
        <Button label={t("startWire")} className="shrink" onPress={() => startWire(shown)} />
      )}
      {guest === "key" && (
        <View className="shrink">
          <MarkerKey />
        </View>
      )}
      {!(from && isTight) && <ZoomButtons />}
    </View>
  );
}
