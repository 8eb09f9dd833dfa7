import type { ReactNode } from "react";
import { Platform, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { camera, useView } from "@/features/canvas/stores/cameraStore";

const CORNER: ViewStyle = { position: "absolute", left: 0, top: 0, transformOrigin: "0px 0px" };
const WEB = Platform.OS === "web";
/** A browser then moves the finished picture instead of drawing it again. */
const OWN_LAYER: object = WEB ? { willChange: "transform" } : {};

/** Its children are laid out in canvas units, and the camera moves them. */
export function World({ children }: { children: ReactNode }): ReactNode {
  const restedScale = useView(({ rested }) => rested.scale);
  const pan = useAnimatedStyle(() => {
    const { x, y } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const zoom = useAnimatedStyle(() => {
    const { scale } = camera.get();
    const transform = [{ scale }];
    // Only during a zoom: a picture that is merely stretched would stay blurred.
    return WEB
      ? { transform, willChange: scale === restedScale ? "auto" : "transform" }
      : { transform };
  }, [restedScale]);
  return (
    <Animated.View style={[CORNER, OWN_LAYER, pan]}>
      <Animated.View style={[CORNER, zoom]}>{children}</Animated.View>
    </Animated.View>
  );
}
