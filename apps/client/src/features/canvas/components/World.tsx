import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { camera } from "@/features/canvas/stores/cameraStore";

const CORNER: ViewStyle = { position: "absolute", left: 0, top: 0, transformOrigin: "0px 0px" };

/** Its children are laid out in canvas units, and the camera moves them. */
export function World({ children }: { children: ReactNode }): ReactNode {
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[CORNER, moved]}>{children}</Animated.View>;
}
