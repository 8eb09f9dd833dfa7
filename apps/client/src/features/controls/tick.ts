import { impactAsync } from "expo-haptics";
import { Platform } from "react-native";

/** A small knock under the finger, where the device can make one. */
export function tick(): void {
  if (Platform.OS !== "web") impactAsync().catch(() => {});
}
