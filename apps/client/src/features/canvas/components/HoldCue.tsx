import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { HOLD_MS, type Hold } from "@/features/canvas/gestures/fingers";
import { useView } from "@/features/canvas/stores/cameraStore";
import { useCanvas } from "@/features/canvas/stores/canvasStore";
import { canvasStrings } from "@/features/canvas/strings";
import { clamp } from "@/features/geometry/rect";
import { useTheme } from "@/lib/theme/useTheme";
import { useStrings } from "@/lib/useStrings";

const WIDTH = 250;
/** Above the finger, so that the hand does not hide it. */
const LIFT = 90;

function Cue({ at, ripe }: Hold): ReactNode {
  const t = useStrings(canvasStrings);
  const { status } = useTheme();
  const across = useView(({ size }) => size.width);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: HOLD_MS.filling, easing: Easing.linear }));
  }, [progress]);
  const filling = useAnimatedStyle(() => ({ width: progress.get() * WIDTH }));
  const left = clamp(at.x - WIDTH / 2, 4, across - WIDTH - 4);
  return (
    <View
      pointerEvents="none"
      className="border-status-error bg-gray-1 absolute overflow-hidden rounded-lg border"
      style={{ left, top: at.y > LIFT ? at.y - LIFT : at.y + LIFT / 2, width: WIDTH }}
    >
      <View className="flex-row items-center justify-center gap-2 p-2">
        <Icon glyph={TrashIcon} tone="error" weight={ripe ? "fill" : "regular"} />
        <Text variant="strong" tone="error" className="shrink">
          {t(ripe ? "letGo" : "keepHolding")}
        </Text>
      </View>
      <Animated.View style={[{ height: 4, backgroundColor: status.error }, filling]} />
    </View>
  );
}

export function HoldCue(): ReactNode {
  const hold = useCanvas((state) => state.hold);
  return hold && <Cue {...hold} />;
}
