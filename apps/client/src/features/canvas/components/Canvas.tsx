import { type ReactNode, useEffect, useMemo, useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { dropPendingWire, selectionBox } from "@/features/canvas/actions";
import { CanvasBar } from "@/features/canvas/components/CanvasBar";
import { CircuitLayers } from "@/features/canvas/components/CircuitLayers";
import { DialReadouts } from "@/features/canvas/components/DialReadouts";
import { Dock } from "@/features/canvas/components/Dock";
import { HoldCue } from "@/features/canvas/components/HoldCue";
import { Picker } from "@/features/canvas/components/Picker";
import { PinTags } from "@/features/canvas/components/PinTags";
import { TappedPinCard } from "@/features/canvas/components/TappedPinCard";
import { World } from "@/features/canvas/components/World";
import { createCanvasGesture } from "@/features/canvas/gestures/canvasGesture";
import { fingers } from "@/features/canvas/gestures/hands";
import { useBackButton } from "@/features/canvas/hooks/useBackButton";
import { useBrowserInput } from "@/features/canvas/hooks/useBrowserInput";
import { resizeView } from "@/features/canvas/stores/cameraStore";
import { canvasStrings } from "@/features/canvas/strings";
import { simulationActions } from "@/features/simulation/stores/simulationStore";
import { LAID_OUT_APART } from "@/lib/live/apart";
import { useStrings } from "@/lib/useStrings";

export function Canvas(): ReactNode {
  const t = useStrings(canvasStrings);
  const viewport = useRef<View>(null);
  const gesture = useMemo(createCanvasGesture, []);
  useBrowserInput(viewport);
  useBackButton();
  useEffect(() => simulationActions.beforeStart(dropPendingWire), []);
  useEffect(() => () => fingers.cancelAll(), []);
  return (
    <View className="flex-1">
      <View className="flex-1">
        <GestureDetector gesture={gesture}>
          <View
            ref={viewport}
            testID="canvas"
            role="group"
            aria-label={t("canvas")}
            tabIndex={-1}
            collapsable={false}
            style={{ flex: 1, overflow: "hidden", outlineWidth: 0 }}
            onLayout={({ nativeEvent: { layout } }) =>
              resizeView({ width: layout.width, height: layout.height }, selectionBox())
            }
          >
            <World>
              <CircuitLayers />
            </World>
          </View>
        </GestureDetector>
        <TappedPinCard />
        <View pointerEvents="none" className="absolute inset-0" style={LAID_OUT_APART}>
          <PinTags />
          <DialReadouts />
        </View>
        <Dock />
        <HoldCue />
      </View>
      <CanvasBar />
      <Picker viewport={viewport} />
    </View>
  );
}
