import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

/**
 * In a browser the tabs lie behind each other, and would all be painted and reached by the Tab key.
 * `content-visibility` would slow typing in a long sketch, even on another tab.
 */
const BEHIND: object = Platform.OS === "web" ? { visibility: "hidden" } : {};

export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View style={[{ flex: 1 }, !useIsFocused() && BEHIND]}>{children}</View>;
}
