import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "@/components/Icon";
import { tick } from "@/features/controls/tick";
import { LIGHT_COLOUR } from "@/features/parts/kit/materials";

const BURST_MS = 1100;
const REACH = 46;
const { red, yellow, green, blue, orange } = LIGHT_COLOUR;
const SPARKS = [red, yellow, green, blue, orange, red, yellow, green, blue, orange].map(
  (colour, index, { length }) => ({ colour, angle: (2 * Math.PI * index) / length }),
);

function Spark({
  colour,
  angle,
  time,
}: (typeof SPARKS)[number] & { time: SharedValue<number> }): ReactNode {
  const flight = useAnimatedStyle(() => ({
    opacity: 1 - time.get() ** 3,
    transform: [
      { translateX: Math.cos(angle) * REACH * time.get() },
      { translateY: Math.sin(angle) * REACH * time.get() },
    ],
  }));
  const dot = { width: 8, height: 8, borderRadius: 4, backgroundColor: colour };
  return <Animated.View style={[{ position: "absolute" }, dot, flight]} />;
}

/** A tick that throws sparks once. Where motion is reduced, it only appears. */
export function Cheer(): ReactNode {
  const time = useSharedValue(0);
  useEffect(() => {
    tick();
    time.set(withTiming(1, { duration: BURST_MS }));
  }, [time]);
  return (
    <View className="items-center justify-center" pointerEvents="none">
      {SPARKS.map((spark) => (
        <Spark key={spark.angle} {...spark} time={time} />
      ))}
      <Icon glyph={CheckCircleIcon} tone="success" weight="fill" size={36} />
    </View>
  );
}
