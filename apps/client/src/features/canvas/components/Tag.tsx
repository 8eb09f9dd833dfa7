import type { Point } from "@uno/circuit/model";
import { type ReactNode, useState } from "react";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import { Text } from "@/components/Text";
import { toScreen } from "@/features/canvas/geometry/camera";
import { tagFrame } from "@/features/canvas/geometry/tags";
import { camera, useView } from "@/features/canvas/stores/cameraStore";
import { asText, Live } from "@/lib/live/Live";
import type { Changing } from "@/lib/live/signal";
import { useTheme } from "@/lib/theme/useTheme";

interface Props {
  /** In canvas units. */
  at: Point;
  /** Pixels between the point and the tag: above it, or below it when negative. */
  lift: number;
  /** Pixels to the right of the point. */
  shift?: number;
  /** Without it, the tag is always shown. */
  isShown?: DerivedValue<boolean>;
  children: Changing<string>;
}

/** A few words that stay by a point of the canvas, at the same size whatever the zoom. */
export function Tag({ at: { x, y }, lift, shift = 0, isShown, children }: Props): ReactNode {
  const { gray } = useTheme();
  const { width: across, height: down } = useView(({ size }) => size);
  const [width, setWidth] = useState(0);
  const place = useAnimatedStyle(() => {
    if (isShown?.get() === false) return { opacity: 0 };
    const now = camera.get();
    const spot = toScreen(now, { x, y });
    const frame = tagFrame({ spot, width, lift, shift }, now.scale, {
      width: across,
      height: down,
    });
    const isInView = spot.x > 0 && spot.x < across && spot.y > 0 && spot.y < down;
    return {
      opacity: width > 0 && isInView ? 1 : 0,
      transform: [{ translateX: frame.x }, { translateY: frame.y }],
    };
  }, [x, y, lift, shift, isShown, width, across, down]);
  return (
    <Animated.View
      aria-hidden
      testID="tag"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        {
          position: "absolute",
          left: 0,
          top: 0,
          pointerEvents: "none",
          borderRadius: 8,
          // In the dark theme, a tag is as pale as the breadboard.
          borderWidth: 1,
          borderColor: gray[1],
          backgroundColor: gray[12],
        },
        place,
      ]}
    >
      <Live
        as={Text}
        value={children}
        draw={asText}
        variant="strong"
        numberOfLines={1}
        className="px-[7px] py-0.5"
        style={{ color: gray[1] }}
      />
    </Animated.View>
  );
}
